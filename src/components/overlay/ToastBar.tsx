import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { createStyles } from '../../theme/createStyles';
import { motion } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { useAnnounce } from '../useAnnounce';
import type { Toast } from './overlayStore';
import { useAccessibleTimeout } from './useAccessibleTimeout';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 7000;

interface ToastBarProps {
  toast: Toast;
  onHide: () => void;
}

export function ToastBar({ toast, onHide }: ToastBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { message, tone, actions = [] } = toast;
  const hasActions = actions.length > 0;
  const progress = useSharedValue(0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ translateY: (1 - progress.get()) * 12 }],
  }));
  useAnnounce(message);
  useAccessibleTimeout(
    onHide,
    hasActions || tone === 'danger' ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
  );

  useEffect(() => {
    progress.set(withSpring(1, motion.spring));
  }, [progress]);

  return (
    <Animated.View role="status" style={[styles.bar, enterStyle]}>
      <View style={styles.content}>
        {tone === 'danger' && <CircleAlert size={18} color={colors.inversePrimary} />}
        <Text variant="bodyMedium" numberOfLines={3} style={styles.message}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Pressable
            key={label}
            style={styles.action}
            onPress={() => {
              onHide();
              onPress();
            }}
          >
            <Text variant="bodyStrong" style={styles.actionLabel}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 6px 20px #00000033',
  },
  content: {
    flexGrow: 1,
    flexBasis: '42%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 14,
  },
  message: { flex: 1, color: colors.onInverse },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', maxWidth: '100%' },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm },
  actionLabel: { color: colors.inversePrimary },
}));
