import AlarmClockCheck from 'lucide-react-native/icons/alarm-clock-check';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Smile from 'lucide-react-native/icons/smile';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { SNOOZE_MINUTE_COUNT } from '../../services/reminders/createReminderService';
import type { CheckInReminder } from '../../store/reminders';
import { useTheme } from '../../theme/useTheme';
import { PermissionNotice } from './PermissionNotice';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactNode {
  const { t } = useTranslation('reminders');
  const { colorScheme } = useTheme();
  const { device, locks, reminders } = useServices();
  const { locale, notifier, TimePicker } = device;
  const { isCheckInReminderOn, checkInMinuteOfDay } = useStore(reminders.settings);
  const isContentHidden = useStore(locks.store, (state) => state.hidesContentOutsideApp);
  const isGranted = useStore(reminders.store, (state) => state.permission === 'granted');
  const runAction = useAction();

  function updateCheckInReminder(change: Partial<CheckInReminder>): void {
    runAction(() => reminders.updateCheckInReminder(change));
  }

  return (
    <ScrollScreen title={t('settings.title')} onBack={navigation.goBack}>
      <PermissionNotice />
      <SectionLabel label={t('settings.checkInLabel')} />
      <RowGroup>
        <SwitchRow
          icon={Smile}
          title={t('settings.checkIn')}
          subtitle={t('settings.checkInDetail')}
          isOn={isCheckInReminderOn}
          onChange={(isOn) => updateCheckInReminder({ isCheckInReminderOn: isOn })}
        />
        {isCheckInReminderOn && (
          <ListRow
            icon={Clock}
            title={t('settings.checkInTime')}
            accessory={
              <TimePicker
                minuteOfDay={checkInMinuteOfDay}
                onChange={(minute) => updateCheckInReminder({ checkInMinuteOfDay: minute })}
                accessibilityLabel={t('settings.checkInTimeLabel')}
                uses24HourClock={locale.uses24HourClock}
                colorScheme={colorScheme}
              />
            }
          />
        )}
      </RowGroup>
      <SectionLabel label={t('settings.tasksLabel')} />
      <RowGroup>
        <ListRow icon={Bell} title={t('settings.tasks')} subtitle={t('settings.tasksDetail')} />
        <ListRow
          icon={AlarmClockCheck}
          title={t('settings.actions')}
          subtitle={t('settings.actionsDetail', { minuteCount: SNOOZE_MINUTE_COUNT })}
        />
        {isContentHidden && (
          <ListRow
            icon={EyeOff}
            title={t('settings.hidden')}
            subtitle={t('settings.hiddenDetail')}
          />
        )}
      </RowGroup>
      {isGranted && (
        <>
          <SectionLabel label={t('settings.phoneLabel')} />
          <RowGroup>
            <ListRow
              icon={Volume2}
              title={t('settings.phoneSettings')}
              onPress={() => runAction(() => notifier.openNotificationSettings())}
            />
          </RowGroup>
        </>
      )}
    </ScrollScreen>
  );
}
