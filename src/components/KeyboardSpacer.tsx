import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Occupies the height of the keyboard, or of the bottom safe area while the keyboard is closed. */
export function KeyboardSpacer(): ReactNode {
  const bottomInset = useSafeAreaInsets().bottom;
  // The library reports the keyboard's height as a negative translation.
  const { height: translation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(bottomInset, -translation.get()) }));
  return <Animated.View style={[{ pointerEvents: 'none' }, style]} />;
}
