import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeSheet } from '../../components/DateTimeSheet';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClockValue, useToday } from '../../hooks/useClock';
import { useDevice } from '../../hooks/useDevice';
import { useFormatter } from '../../hooks/useFormatter';
import { addDays, countDaysBetween, toLocalWallTime } from '../../models/time';
import { DayPlan } from './DayPlan';
import { useSelectedDate } from './useSelectedDate';

function getDayPart(minuteOfDay: number): 'morning' | 'afternoon' | 'evening' {
  const hour = minuteOfDay / 60;
  if (hour < 4 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function TodayScreen(): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const { clock } = useDevice();
  const today = useToday();
  const dayPart = useClockValue((now) => getDayPart(toLocalWallTime(now, clock).minuteOfDay));
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const { date, selectDate } = useSelectedDate(today);

  const longDate = formatter.formatLongDate(date, today);
  const otherDayTitle =
    Math.abs(countDaysBetween(today, date)) === 1
      ? formatter.formatRelativeDay(date, today)
      : formatter.formatShortDate(date, today);
  const title = date === today ? t(`greetings.${dayPart}`) : otherDayTitle;

  return (
    <TabScreen
      title={title}
      eyebrow={longDate}
      eyebrowAction={{
        accessibilityLabel: t('daySwitcher.buttonLabel', { title, date: longDate }),
        onPress: () => setIsSwitcherOpen(true),
      }}
      actions={
        <>
          <IconButton
            icon={Search}
            accessibilityLabel={t('common:search')}
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon={Settings}
            accessibilityLabel={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <DayPlan key={date} date={date} today={today} onShowToday={() => selectDate(today)} />
      <DateTimeSheet
        isOpen={isSwitcherOpen}
        title={t('daySwitcher.title')}
        value={{ date, minuteOfDay: null }}
        timeMode="none"
        shortcuts={[
          { label: t('common:dates.yesterday'), date: addDays(today, -1) },
          { label: t('common:dates.today'), date: today },
          { label: t('common:dates.tomorrow'), date: addDays(today, 1) },
        ]}
        onConfirm={(value) => selectDate(value.date)}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </TabScreen>
  );
}
