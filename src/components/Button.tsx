import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { getToneColor, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const toneByVariant = {
  primary: 'onPrimary',
  secondary: 'default',
  tint: 'primary',
  ghost: 'primary',
  danger: 'onPrimary',
  dangerGhost: 'danger',
} as const satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof toneByVariant;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = toneByVariant[variant];

  return (
    <Pressable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />}
      {icon && !isLoading && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant="bodyStrong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: 10, gap: 6 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceMuted },
  tint: { backgroundColor: colors.primaryTint },
  ghost: {},
  danger: { backgroundColor: colors.danger },
  dangerGhost: {},
  label: { flexShrink: 1 },
}));
