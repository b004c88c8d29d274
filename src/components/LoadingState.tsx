import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { RowGroup } from './RowGroup';

// Most queries finish sooner than this, and then no skeleton is ever seen.
const APPEARANCE_DELAY_MS = 250;
const TITLE_WIDTHS = ['62%', '78%', '48%', '70%'] as const;

export function LoadingState({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, style, fadeStyle]}
    >
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  container: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceMuted,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 11, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '32%', height: 9 },
}));
