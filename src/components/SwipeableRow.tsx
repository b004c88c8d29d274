import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDevice } from '../hooks/useDevice';
import { createStyles } from '../theme/createStyles';
import { motion } from '../theme/tokens';
import { Icon } from './Icon';
import { PressGuardContext } from './Pressable';

export interface SwipeAction {
  onTrigger: () => void;
  /** Names the accessibility action. Defaults to "Complete" or "Delete". */
  label?: string;
  icon?: LucideIcon;
}

export type SwipeAccessibilityProps = Required<
  Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>
>;

interface SwipeableRowProps {
  /** The id of the item. A recycled row returns to rest when it changes. */
  recyclingKey: string;
  /** Triggered by a swipe to the right. */
  completeAction?: SwipeAction;
  /** Triggered by a swipe to the left. */
  deleteAction?: SwipeAction;
  /** Spread the argument on the row's pressable: screen readers list the focused element's actions. */
  children: (accessibilityProps: SwipeAccessibilityProps) => ReactNode;
}

const TRIGGER_DISTANCE = 88;
const ACTIVATION_DISTANCE = 14;
/** How far the row follows the finger in a direction that has no action. */
const OVERSHOOT_RATIO = 0.1;

export function SwipeableRow({
  recyclingKey,
  completeAction,
  deleteAction,
  children,
}: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const offset = useSharedValue(0);
  const canComplete = completeAction !== undefined;
  const canDelete = deleteAction !== undefined;
  const isAtRest = useCallback(() => offset.get() === 0, [offset]);

  useEffect(() => {
    offset.set(0);
  }, [offset, recyclingKey]);

  function playThresholdHaptic(): void {
    haptics.playEffect('impact');
  }

  function triggerAction(name: string): void {
    (name === 'complete' ? completeAction : deleteAction)?.onTrigger();
  }

  const pan = usePanGesture({
    testID: `swipe-${recyclingKey}`,
    enabled: canComplete || canDelete,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      const hasAction = translationX > 0 ? canComplete : canDelete;
      const nextOffset = hasAction ? translationX : translationX * OVERSHOOT_RATIO;
      if (Math.abs(nextOffset) >= TRIGGER_DISTANCE && Math.abs(offset.get()) < TRIGGER_DISTANCE) {
        scheduleOnRN(playThresholdHaptic);
      }
      offset.set(nextOffset);
    },
    onDeactivate: ({ canceled, translationX }) => {
      'worklet';
      if (!canceled && Math.abs(translationX) >= TRIGGER_DISTANCE) {
        scheduleOnRN(triggerAction, translationX > 0 ? 'complete' : 'delete');
      }
      offset.set(withTiming(0, { duration: motion.toggleDuration }));
    },
  });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const completeStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }));
  const deleteStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  const accessibilityActions = [
    ...(completeAction ? [{ name: 'complete', label: completeAction.label ?? t('complete') }] : []),
    ...(deleteAction ? [{ name: 'delete', label: deleteAction.label ?? t('delete') }] : []),
  ];

  return (
    <View style={styles.row}>
      {completeAction && (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.underlay, styles.complete, completeStyle]}
        >
          <Icon icon={completeAction.icon ?? Check} size={22} tone="onPrimary" />
        </Animated.View>
      )}
      {deleteAction && (
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.underlay, styles.delete, deleteStyle]}
        >
          <Icon icon={deleteAction.icon ?? Trash} size={22} tone="onPrimary" />
        </Animated.View>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.content, contentStyle]}>
          <PressGuardContext value={isAtRest}>
            {children({
              accessibilityActions,
              onAccessibilityAction: ({ nativeEvent }) => triggerAction(nativeEvent.actionName),
            })}
          </PressGuardContext>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { overflow: 'hidden' },
  underlay: { justifyContent: 'center', paddingHorizontal: spacing.xxxl },
  complete: { alignItems: 'flex-start', backgroundColor: colors.success },
  delete: { alignItems: 'flex-end', backgroundColor: colors.danger },
  content: { backgroundColor: colors.card },
}));
