import { maxBy, minBy, times } from 'lodash-es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useMoodNames } from '../../hooks/useMoodNames';
import { getAverageMood } from '../../models/insights/moodTotals';
import { MIN_TREND_DAY_COUNT } from '../../models/insights/moodTrend';
import type { InsightPeriod } from '../../models/insights/period';
import { roundToMood } from '../../models/mood';
import { addDays, getWeekday } from '../../models/time';
import type { Insights } from '../../services/insights/createInsightsService';
import { spacing } from '../../theme/tokens';
import { InsightCard, NotEnoughData } from './InsightCard';
import { MoodChart } from './MoodChart';
import { PeriodStepper } from './PeriodStepper';

interface MoodTrendCardProps {
  insights: Insights;
  onChangePeriod: (period: InsightPeriod) => void;
}

export function MoodTrendCard({ insights, onChangePeriod }: MoodTrendCardProps): ReactNode {
  const { t } = useTranslation(['insights', 'common']);
  const formatter = useFormatter();
  const moodNames = useMoodNames();
  const today = useToday();
  const { period, interval, totals, dailyMoods, firstCheckInDate } = insights;
  const highestDay = maxBy(dailyMoods, 'averageMood');
  const lowestDay = minBy(dailyMoods, 'averageMood');
  const average =
    totals.checkInCount > 0 ? formatter.formatNumber(getAverageMood(totals), 1) : null;
  const start = formatter.formatShortDate(interval.startDate, today);
  const end =
    period.periodsAgo === 0
      ? t('common:dates.today')
      : formatter.formatShortDate(interval.endDate, today);
  const weekdayNames = times(7, (index) =>
    formatter.formatWeekday(getWeekday(addDays(interval.startDate, index)), 'narrow'),
  );

  return (
    <InsightCard
      title={t('mood.title')}
      trailing={
        average && (
          <View accessible style={styles.average}>
            <Text variant="numeral">{average}</Text>
            <Text variant="secondary" tone="muted">
              {t('mood.average')}
            </Text>
          </View>
        )
      }
    >
      {average && highestDay && lowestDay && dailyMoods.length >= MIN_TREND_DAY_COUNT ? (
        <MoodChart
          points={insights.trend}
          range={period.range}
          axisLabels={period.range === 'week' ? weekdayNames : []}
          accessibilityLabel={t('mood.summary', {
            start,
            end,
            average,
            checkIns: t('checkInCount', { count: totals.checkInCount }),
            highestMood: moodNames[roundToMood(highestDay.averageMood)],
            highestDate: formatter.formatShortDate(highestDay.date, today),
            lowestMood: moodNames[roundToMood(lowestDay.averageMood)],
            lowestDate: formatter.formatShortDate(lowestDay.date, today),
          })}
        />
      ) : (
        <NotEnoughData message={t('mood.notEnough')} />
      )}
      <PeriodStepper
        start={{
          text: start,
          accessibilityLabel: t('mood.earlier'),
          isDisabled: firstCheckInDate === null || firstCheckInDate >= interval.startDate,
          onPress: () => onChangePeriod({ ...period, periodsAgo: period.periodsAgo + 1 }),
        }}
        end={{
          text: end,
          accessibilityLabel: t('mood.later'),
          isDisabled: period.periodsAgo === 0,
          onPress: () => onChangePeriod({ ...period, periodsAgo: period.periodsAgo - 1 }),
        }}
      />
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  average: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
