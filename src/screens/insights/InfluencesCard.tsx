import { orderBy, round } from 'lodash-es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import {
  MIN_COMPARISON_CHECK_IN_COUNT,
  type TagComparison,
} from '../../models/insights/tagComparison';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { InsightCard, NotEnoughData } from './InsightCard';
import { useCollapsedList } from './useCollapsedList';

const SIGNS = { higher: '+', lower: '−', same: '' } as const;

/** `comparisons` has the largest difference first. */
export function InfluencesCard({ comparisons }: { comparisons: TagComparison[] }): ReactNode {
  const { t } = useTranslation('insights');
  const { visibleItems, toggleButton } = useCollapsedList(comparisons);
  // At least one step of the scale, so that a small difference looks small.
  const fullScale = Math.max(1, Math.abs(comparisons[0]?.moodDifference ?? 0));

  return (
    <InsightCard title={t('influences.title')} subtitle={t('influences.subtitle')}>
      {comparisons.length === 0 ? (
        <NotEnoughData
          message={t('influences.notEnough', { limit: MIN_COMPARISON_CHECK_IN_COUNT })}
        />
      ) : (
        <>
          {orderBy(visibleItems, 'moodDifference', 'desc').map((comparison) => (
            <ComparisonRow key={comparison.tag} comparison={comparison} fullScale={fullScale} />
          ))}
          {toggleButton}
          <Text variant="caption" tone="muted">
            {t('influences.footnote')}
          </Text>
        </>
      )}
    </InsightCard>
  );
}

function getDirection(difference: number): keyof typeof SIGNS {
  if (difference === 0) {
    return 'same';
  }
  return difference > 0 ? 'higher' : 'lower';
}

interface ComparisonRowProps {
  comparison: TagComparison;
  /** The difference that fills half of the track. */
  fullScale: number;
}

function ComparisonRow({ comparison, fullScale }: ComparisonRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  const { tag, withCount, withoutCount, moodDifference } = comparison;
  const magnitude = round(Math.abs(moodDifference), 1);
  const direction = getDirection(magnitude * Math.sign(moodDifference));
  const difference = useFormatter().formatNumber(magnitude, 1);
  const summary = t(`influences.${direction}`, { tag, difference });

  return (
    <View
      accessible
      role="img"
      aria-label={`${summary} ${t('influences.counts', { withCount, withoutCount })}`}
      style={styles.row}
    >
      <View style={styles.names}>
        <Text variant="bodyMedium" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {tag}
        </Text>
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('checkInCount', { count: withCount })}
        </Text>
      </View>
      <View style={styles.track}>
        {direction !== 'same' && (
          <View
            style={[
              styles.bar,
              styles[direction],
              { width: `${(50 * Math.abs(moodDifference)) / fullScale}%` },
            ]}
          />
        )}
      </View>
      <Text
        variant="secondary"
        tone="muted"
        align="right"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.value}
      >
        {SIGNS[direction] + difference}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, moodColors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  names: { width: '32%' },
  track: { flex: 1, height: 10, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  bar: { position: 'absolute', height: '100%', minWidth: 6, borderRadius: radii.pill },
  higher: { left: '50%', backgroundColor: moodColors[5] },
  lower: { right: '50%', backgroundColor: moodColors[2] },
  value: { minWidth: 38 },
}));
