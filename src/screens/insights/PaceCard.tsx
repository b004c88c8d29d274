import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Text } from '../../components/Text';
import { useMoodNames } from '../../hooks/useMoodNames';
import { MIN_PACE_DAY_COUNT, type MoodPace } from '../../models/insights/pace';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { InsightCard, NotEnoughData } from './InsightCard';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;

export function PaceCard({ pace }: { pace: MoodPace[] }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const maxPoints = Math.max(1, ...pace.map(({ usualEffortPoints }) => usualEffortPoints ?? 0));

  return (
    <InsightCard title={t('pace.title')} subtitle={t('pace.subtitle')}>
      {pace.every(({ usualEffortPoints }) => usualEffortPoints === null) ? (
        <NotEnoughData message={t('pace.notEnough', { limit: MIN_PACE_DAY_COUNT })} />
      ) : (
        <>
          <View style={styles.columns}>
            {pace.map((moodPace) => (
              <PaceColumn key={moodPace.mood} {...moodPace} maxPoints={maxPoints} />
            ))}
          </View>
          <Text variant="caption" tone="muted">
            {t('pace.footnote')}
          </Text>
        </>
      )}
    </InsightCard>
  );
}

function PaceColumn({
  mood,
  dayCount,
  usualEffortPoints: points,
  maxPoints,
}: MoodPace & { maxPoints: number }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const color = useTheme().moodColors[mood];
  const moodName = useMoodNames()[mood];
  const days = t('dayCount', { count: dayCount });
  const label =
    points === null
      ? t('pace.missingBar', { mood: moodName, count: dayCount, limit: MIN_PACE_DAY_COUNT })
      : t('pace.bar', { mood: moodName, points, days });

  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      {points === null ? (
        <View style={[styles.bar, styles.missingBar]} />
      ) : (
        <>
          <Text variant="secondaryStrong">{points}</Text>
          <View
            style={[
              styles.bar,
              {
                height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * points) / maxPoints),
                backgroundColor: applyOpacity(color, 0.5),
              },
            ]}
          />
        </>
      )}
      <MoodFace mood={mood} size={22} />
      <Text
        variant="caption"
        tone="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {points === null
          ? t('pace.progress', { count: dayCount, limit: MIN_PACE_DAY_COUNT })
          : days}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: 26, borderRadius: spacing.sm },
  missingBar: { height: 20, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
}));
