import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { useSystemReminders } from '../../reminders/useSystemReminders';

export function SystemRemindersRow(): ReactNode {
  const { t } = useTranslation('reminders');
  const { device, systemReminders } = useServices();
  const { access, isConnected } = useSystemReminders();
  const { runAction } = useExclusiveAction();

  if (access === 'denied') {
    return (
      <ListRow
        icon={ListTodo}
        title={t('system.title')}
        subtitle={t('system.denied')}
        subtitleTone="warning"
        onPress={() => runAction(() => device.links.openSystemSettings())}
      />
    );
  }
  const isOn = isConnected && access === 'granted';
  const connection = isOn ? 'connected' : 'disconnected';
  return (
    <SwitchRow
      icon={ListTodo}
      title={t('system.title')}
      subtitle={t(`system.${access === 'unsupported' ? access : connection}`)}
      isOn={isOn}
      isDisabled={access === 'unsupported'}
      onChange={() =>
        runAction(() => (isOn ? systemReminders.disconnect() : systemReminders.connect()))
      }
    />
  );
}
