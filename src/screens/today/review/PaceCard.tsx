import { compact } from 'lodash-es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LarkMark } from '../../../components/artwork/LarkMark';
import { MoodFace } from '../../../components/artwork/MoodFace';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useMoodNames } from '../../../hooks/useMoodNames';
import { getDailyEffort, MOOD_WITHOUT_CHECK_IN, type Pace } from '../../../models/planner';
import { createStyles } from '../../../theme/createStyles';
import { EffortTotal, EffortWarning } from '../EffortTotal';
import type { ProposalSource } from '../routes';

const ARTWORK_SIZE = 44;

interface PaceCardProps {
  pace: Pace;
  source: ProposalSource;
  effortPoints: number;
}

/** Says how large the proposal is, and why. */
export function PaceCard({ pace, source, effortPoints }: PaceCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['today', 'aiPlan']);
  const moodNames = useMoodNames();
  const { mood, usualEffort, completedEffort } = pace;

  function describeBudget(): string {
    const points = t('pace.points', { count: getDailyEffort(pace) });
    if (mood === null) {
      return t('pace.withoutMood', { points });
    }
    const values = { points, mood: moodNames[mood] };
    return t(usualEffort === null ? 'pace.initial' : 'pace.learned', values);
  }

  const explanation = compact([
    describeBudget(),
    completedEffort > 0 && t('pace.completed', { points: completedEffort }),
    source === 'ai' && t('aiPlan:madeOnDevice'),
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
              {t('pace.titles', { returnObjects: true })[mood ?? MOOD_WITHOUT_CHECK_IN]}
            </Text>
            <EffortTotal points={effortPoints} />
          </View>
        </View>
        <Text variant="secondary">{explanation}</Text>
      </Card>
      <EffortWarning points={effortPoints} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: 10 },
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
}));
