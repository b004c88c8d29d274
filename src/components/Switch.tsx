import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createStyles } from '../theme/createStyles';
import { useToggleProgress } from './useToggleProgress';

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_INSET = 2;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_INSET;

/** The picture of a switch. `SwitchRow` makes the whole row its press target. */
export function Switch({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const progress = useToggleProgress({ isOn });
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));

  return (
    <View style={styles.track}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  fill: { borderRadius: radii.pill, backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 2px #00000026',
  },
}));
