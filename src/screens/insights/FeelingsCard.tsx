import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Text } from '../../components/Text';
import { useMoodNames } from '../../hooks/useMoodNames';
import { getAverageMood } from '../../models/insights/moodTotals';
import { roundToMood } from '../../models/mood';
import type { TagUsage } from '../../models/tags';
import { spacing } from '../../theme/tokens';
import { InsightCard, NotEnoughData } from './InsightCard';
import { useCollapsedList } from './useCollapsedList';

export function FeelingsCard({ usages }: { usages: TagUsage[] }): ReactNode {
  const { t } = useTranslation('insights');
  const moodNames = useMoodNames();
  const { visibleItems, toggleButton } = useCollapsedList(usages);

  return (
    <InsightCard title={t('feelings.title')} subtitle={t('feelings.subtitle')}>
      {usages.length === 0 && <NotEnoughData message={t('feelings.notEnough')} />}
      {visibleItems.map((usage) => {
        const mood = roundToMood(getAverageMood(usage));
        return (
          <View key={usage.tag} accessible style={styles.row}>
            <MoodFace mood={mood} size={24} />
            <View style={styles.texts}>
              <Text variant="bodyMedium" style={styles.text}>
                {usage.tag}
              </Text>
              <Text variant="secondary" tone="muted" style={styles.text}>
                {t('feelings.detail', {
                  checkIns: t('checkInCount', { count: usage.checkInCount }),
                  mood: moodNames[mood],
                })}
              </Text>
            </View>
          </View>
        );
      })}
      {toggleButton}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
