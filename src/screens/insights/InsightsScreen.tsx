import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToday } from '../../hooks/useClock';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { INSIGHT_RANGES, type InsightPeriod } from '../../models/insights/period';
import type { ScreenProps } from '../../navigation/routes';
import type { Insights } from '../../services/insights/createInsightsService';
import { spacing } from '../../theme/tokens';
import { FeelingsCard } from './FeelingsCard';
import { InfluencesCard } from './InfluencesCard';
import { MoodMixCard } from './MoodMixCard';
import { MoodTrendCard } from './MoodTrendCard';
import { PaceCard } from './PaceCard';
import { YearInColorCard } from './YearInColorCard';

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>): ReactNode {
  const { t } = useTranslation(['insights', 'checkIns']);
  const { insights: insightsService } = useServices();
  const today = useToday();
  const [period, setPeriod] = useState<InsightPeriod>({ range: 'month', periodsAgo: 0 });
  const query = useDatabaseQuery({
    key: ['insights', period, today],
    tables: ['check_ins', 'tasks'],
    read: () => insightsService.getInsights(period, today),
    keepsPreviousData: true,
  });

  function renderInsights(insights: Insights): ReactNode {
    if (insights.firstCheckInDate === null) {
      return (
        <EmptyState illustration="insights" title={t('empty.title')} message={t('empty.message')}>
          <Button
            label={t('checkIns:checkIn')}
            onPress={() => navigation.navigate('CheckInEditor')}
          />
        </EmptyState>
      );
    }
    const isYear = insights.period.range === 'year';
    const calendar = (
      <YearInColorCard
        // The calendar follows the period again whenever the period changes.
        key={insights.interval.endDate}
        latestDate={insights.interval.endDate}
        firstCheckInDate={insights.firstCheckInDate}
        onOpenDay={(date) =>
          navigation.navigate('Main', { screen: 'timeline', params: { date } }, { pop: true })
        }
      />
    );
    return (
      <>
        <SegmentedControl
          accessibilityLabel={t('range.label')}
          options={INSIGHT_RANGES.map((range) => ({ value: range, label: t(`range.${range}`) }))}
          value={period.range}
          onChange={(range) => setPeriod({ range, periodsAgo: 0 })}
        />
        <MoodTrendCard insights={insights} onChangePeriod={setPeriod} />
        {isYear && calendar}
        <InfluencesCard comparisons={insights.influences} />
        <PaceCard pace={insights.pace} />
        <FeelingsCard usages={insights.feelings} />
        <MoodMixCard moodCounts={insights.moodCounts} totalCount={insights.totals.checkInCount} />
        {!isYear && calendar}
      </>
    );
  }

  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack} contentStyle={styles.content}>
      <QueryState query={query}>{renderInsights}</QueryState>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
