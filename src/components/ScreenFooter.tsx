import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { useToastClearance } from './overlay/useToastClearance';

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactNode {
  const styles = useStyles();
  const setToastClearance = useToastClearance();
  return (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent: { layout } }) => {
        setToastClearance(layout.height);
        onHeightChange?.(layout.height);
      }}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, gutter, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
}));
