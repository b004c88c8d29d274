import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';

interface ScreenProps {
  /** Drawn behind the content, across the whole screen. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The background and a centred column below the status bar. It adds no gutter. */
export function Screen({ backdrop, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      {backdrop}
      <View style={[styles.safeArea, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={styles.column}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, gutter, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth + 2 * gutter },
}));
