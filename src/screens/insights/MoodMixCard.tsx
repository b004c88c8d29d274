import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Text } from '../../components/Text';
import { useMoodNames } from '../../hooks/useMoodNames';
import type { MoodCount } from '../../models/insights/moodTotals';
import { MOODS } from '../../models/mood';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { InsightCard, NotEnoughData } from './InsightCard';

interface MoodMixCardProps {
  moodCounts: MoodCount[];
  totalCount: number;
}

export function MoodMixCard({ moodCounts, totalCount }: MoodMixCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const { moodColors } = useTheme();
  const moodNames = useMoodNames();

  if (totalCount === 0) {
    return (
      <InsightCard title={t('mix.title')}>
        <NotEnoughData message={t('mix.notEnough')} />
      </InsightCard>
    );
  }
  return (
    <InsightCard
      title={t('mix.title')}
      subtitle={t('mix.subtitle', { checkIns: t('checkInCount', { count: totalCount }) })}
    >
      <View style={styles.bar}>
        {moodCounts.map(({ mood, checkInCount }) => (
          <View key={mood} style={{ flex: checkInCount, backgroundColor: moodColors[mood] }} />
        ))}
      </View>
      <View style={styles.legend}>
        {MOODS.map((mood) => {
          const count = moodCounts.find((moodCount) => moodCount.mood === mood)?.checkInCount ?? 0;
          return (
            <View
              key={mood}
              accessible
              role="img"
              aria-label={t('mix.share', {
                mood: moodNames[mood],
                checkIns: t('checkInCount', { count }),
              })}
              style={styles.share}
            >
              <MoodFace mood={mood} size={22} />
              <Text variant="secondaryStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {count}
              </Text>
            </View>
          );
        })}
      </View>
    </InsightCard>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  bar: { flexDirection: 'row', gap: 2, height: 14, overflow: 'hidden', borderRadius: radii.pill },
  legend: { flexDirection: 'row' },
  share: { flex: 1, alignItems: 'center', gap: spacing.xs },
}));
