import { createContext, use, type ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { DISABLED_OPACITY, motion } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** `scale` suits buttons and cards. `highlight` suits rows, and is cheaper in long lists. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

type FeedbackProps = Omit<PressableProps, 'feedback'>;

/** Lets an ancestor reject presses, as a row does while it is displaced by a swipe. */
export const PressGuardContext = createContext<() => boolean>(() => true);

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const PRESSED_OPACITY_DROP = 0.2;
// Without a delay, a row flashes at the start of every scroll and swipe.
const HIGHLIGHT_DELAY_MS = 60;

export function Pressable({
  feedback = 'scale',
  role = 'button',
  onPress,
  ...pressableProps
}: PressableProps): ReactNode {
  const Component = feedback === 'scale' ? ScalingPressable : HighlightingPressable;
  const canPress = use(PressGuardContext);

  function handlePress(event: GestureResponderEvent): void {
    if (canPress()) {
      onPress?.(event);
    }
  }

  return <Component role={role} {...pressableProps} onPress={handlePress} />;
}

function ScalingPressable({ style, ...pressableProps }: FeedbackProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const restingOpacity =
    pressableProps.disabled && !pressableProps['aria-busy'] ? DISABLED_OPACITY : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - PRESSED_OPACITY_DROP * Math.max(0, pressProgress.get())),
    transform: [{ scale: 1 - (1 - motion.pressScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...pressableProps}
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, pressStyle]}
    />
  );
}

function HighlightingPressable({ style, ...pressableProps }: FeedbackProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativePressable
      unstable_pressDelay={HIGHLIGHT_DELAY_MS}
      {...pressableProps}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.surfaceMuted }]}
    />
  );
}
