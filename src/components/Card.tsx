import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Pressable } from './Pressable';

export interface CardProps {
  variant?: 'outlined' | 'tint';
  onPress?: () => void;
  /** Replaces the text of a pressable card for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'outlined',
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  if (onPress === undefined) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Pressable onPress={() => onPress()} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  tint: { backgroundColor: colors.primaryTint },
}));
