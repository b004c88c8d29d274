import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LarkMark } from '../../components/artwork/LarkMark';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

interface LockScreenLayoutProps {
  title: string;
  message: string;
  /** The controls at the bottom. */
  children: ReactNode;
}

export function LockScreenLayout({ title, message, children }: LockScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxl;
  // With large text, the full-size mark would push the button off a small screen.
  const markSize = useWindowDimensions().fontScale > COMPACT_FONT_SCALE ? 48 : 96;
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.hero}>
          <View style={styles.mark}>
            <LarkMark size={markSize} />
          </View>
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text tone="muted" align="center" style={styles.message}>
            {message}
          </Text>
        </View>
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, gutter, radii }) => ({
  content: { flexGrow: 1, paddingHorizontal: gutter },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xxl,
  },
  mark: {
    padding: spacing.xl,
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  message: { maxWidth: 300 },
}));
