import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { useToggleProgress } from './useToggleProgress';

export interface CheckMarkProps {
  isChecked: boolean;
  /** The id of the item in a recycled row, so that reuse does not animate. */
  recyclingKey?: string;
}

/** The picture of a checkbox, for a row that is itself the press target. */
export function CheckMark({ isChecked, recyclingKey }: CheckMarkProps): ReactNode {
  const styles = useStyles();
  const progress = useToggleProgress({ isOn: isChecked, recyclingKey });
  const ringStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() }));
  const fillStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));

  return (
    <View style={styles.box}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.ring, ringStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]}>
        <Icon icon={Check} size={14} strokeWidth={3} tone="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  box: { width: 24, height: 24 },
  ring: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.outline },
  fill: {
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
