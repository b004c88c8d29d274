import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { StackHeader } from './StackHeader';
import type { StackScreenProps } from './StackScreen';

interface ScrollScreenProps extends StackScreenProps {
  contentStyle?: StyleProp<ViewStyle>;
}

/** For forms and settings: a scrolling body with gutters that keeps the focused field visible. */
export function ScrollScreen({
  footer,
  backdrop,
  contentStyle,
  children,
  ...headerProps
}: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen backdrop={backdrop}>
      <StackHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight : 0) + spacing.huge}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={{ paddingBottom: bottomInset }}>
          <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStyles(({ gutter }) => ({
  content: { flexGrow: 1, paddingHorizontal: gutter, paddingTop: spacing.xs },
}));
