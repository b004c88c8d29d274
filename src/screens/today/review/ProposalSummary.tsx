import { compact } from 'lodash-es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LarkMark } from '../../../components/artwork/LarkMark';
import { MoodFace } from '../../../components/artwork/MoodFace';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useMoodNames } from '../../../hooks/useMoodNames';
import { getPlanTotals, type PlanEntry } from '../../../models/plan';
import { getDailyEffort, getPaceLevel, type Pace } from '../../../models/planner';
import { createStyles } from '../../../theme/createStyles';
import { EffortWarning } from '../EffortWarning';

const ARTWORK_SIZE = 44;

interface ProposalSummaryProps {
  pace: Pace;
  entries: PlanEntry[];
}

/** Says how large the proposal is, and why. */
export function ProposalSummary({ pace, entries }: ProposalSummaryProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('today');
  const moodNames = useMoodNames();
  const { mood, usualEffort, completedEffort } = pace;
  const { totalCount, effortPoints } = getPlanTotals(entries);
  const dailyEffort = getDailyEffort(pace);

  function describeBudget(): string {
    const values = { dailyEffort: t('pace.points', { count: dailyEffort }) };
    if (mood === null) {
      return t('pace.withoutMood', values);
    }
    return t(usualEffort === null ? 'pace.initial' : 'pace.learned', {
      ...values,
      mood: moodNames[mood],
    });
  }

  const explanation = compact([
    describeBudget(),
    completedEffort > 0 &&
      (completedEffort < dailyEffort
        ? t('pace.completed', { count: completedEffort })
        : t('pace.exceeded')),
  ]).join(' ');

  return (
    <View style={styles.container}>
      <Card variant="tint" style={styles.card}>
        <View style={styles.header}>
          {mood === null ? (
            <LarkMark size={ARTWORK_SIZE} />
          ) : (
            <MoodFace mood={mood} size={ARTWORK_SIZE} />
          )}
          <View style={styles.titles}>
            <Text variant="headline" role="heading">
              {t('pace.titles', { returnObjects: true })[getPaceLevel(pace)]}
            </Text>
            <Text variant="secondary" tone="muted">
              {t('pace.total', {
                tasks: t('pace.taskCount', { count: totalCount }),
                points: t('pace.effortPoints', { count: effortPoints }),
              })}
            </Text>
          </View>
        </View>
        <Text variant="secondary">{explanation}</Text>
      </Card>
      {/* Completed items stay in the plan, so they count towards its limit. */}
      <EffortWarning points={effortPoints + completedEffort} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: 10 },
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
