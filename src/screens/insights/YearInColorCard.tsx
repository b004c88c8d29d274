import { times } from 'lodash-es';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoodCalendarSheet } from '../../components/checkIn/MoodCalendarSheet';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useMoodByDate } from '../../hooks/useMoodByDate';
import { addDays, addMonths, getStartOfMonth, type CalendarDate } from '../../models/time';
import { spacing } from '../../theme/tokens';
import { InsightCard } from './InsightCard';
import { MiniMonth } from './MiniMonth';
import { PeriodStepper } from './PeriodStepper';

const MONTH_COUNT = 12;

interface YearInColorCardProps {
  /** The twelve months that are shown first end with this date's month. */
  latestDate: CalendarDate;
  firstCheckInDate: CalendarDate;
  onOpenDay: (date: CalendarDate) => void;
}

/** A day's square is too small to tap, so a month opens at full size first. */
export function YearInColorCard({
  latestDate,
  firstCheckInDate,
  onOpenDay,
}: YearInColorCardProps): ReactNode {
  const { t } = useTranslation('insights');
  const formatter = useFormatter();
  const today = useToday();
  const currentMonth = getStartOfMonth(today);
  const [lastMonth, setLastMonth] = useState(getStartOfMonth(latestDate));
  const [openMonth, setOpenMonth] = useState<CalendarDate | null>(null);
  const firstMonth = addMonths(lastMonth, 1 - MONTH_COUNT);
  const laterMonth = addMonths(lastMonth, MONTH_COUNT);
  const moodByDate = useMoodByDate({
    startDate: firstMonth,
    endDate: addDays(addMonths(lastMonth, 1), -1),
  });

  return (
    <InsightCard title={t('calendar.title')} subtitle={t('calendar.subtitle')}>
      <View style={styles.months}>
        {times(MONTH_COUNT, (index) => addMonths(firstMonth, index)).map((month) => (
          <MiniMonth
            key={month}
            month={month}
            today={today}
            moodByDate={moodByDate}
            onPress={setOpenMonth}
          />
        ))}
      </View>
      <PeriodStepper
        start={{
          text: formatter.formatMonthAndYear(firstMonth),
          accessibilityLabel: t('calendar.earlier'),
          isDisabled: firstCheckInDate >= firstMonth,
          onPress: () => setLastMonth(addMonths(lastMonth, -MONTH_COUNT)),
        }}
        end={{
          text: formatter.formatMonthAndYear(lastMonth),
          accessibilityLabel: t('calendar.later'),
          isDisabled: lastMonth >= currentMonth,
          onPress: () => setLastMonth(laterMonth < currentMonth ? laterMonth : currentMonth),
        }}
      />
      {openMonth !== null && (
        <MoodCalendarSheet
          title={t('calendar.openDay')}
          initialDate={openMonth}
          onSelectDate={onOpenDay}
          onClose={() => setOpenMonth(null)}
        />
      )}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
});
