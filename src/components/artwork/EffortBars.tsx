import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EFFORT_POINTS, type Effort } from '../../models/task';
import { createStyles } from '../../theme/createStyles';

const BAR_HEIGHTS = [7, 10, 13];

/** Decorative. The row's label names the effort, from `common:effortLabels`. */
export function EffortBars({ effort }: { effort: Effort }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height }, index < EFFORT_POINTS[effort] && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.track },
  filled: { backgroundColor: colors.textMuted },
}));
