import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect, Haptics } from '../Haptics';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export function createHaptics(): Haptics {
  return { playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]) };
}
