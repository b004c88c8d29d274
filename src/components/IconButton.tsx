import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/tones';
import { Icon } from './Icon';
import { Pressable } from './Pressable';

const toneByVariant = {
  outlined: 'default',
  plain: 'muted',
  tint: 'primary',
  primary: 'onPrimary',
} as const satisfies Record<string, Tone>;

export interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof toneByVariant;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  tone = toneByVariant[variant],
  isDisabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.target}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon icon={icon} size={19} tone={tone} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.headerButton,
    height: sizes.headerButton,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  plain: {},
  tint: { backgroundColor: colors.primaryTint },
  primary: { backgroundColor: colors.primary },
}));
