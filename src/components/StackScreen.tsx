import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardSpacer } from './KeyboardSpacer';
import { Screen } from './Screen';
import { ScreenFooter } from './ScreenFooter';
import { StackHeader, type StackHeaderProps } from './StackHeader';

export interface StackScreenProps extends StackHeaderProps {
  /** Stays above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  backdrop?: ReactNode;
  children: ReactNode;
}

/** For a body that scrolls by itself, such as a list. It has no gutter and shrinks for the keyboard. */
export function StackScreen({
  footer,
  backdrop,
  children,
  ...headerProps
}: StackScreenProps): ReactNode {
  return (
    <Screen backdrop={backdrop}>
      <StackHeader {...headerProps} />
      <View style={styles.body}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      <KeyboardSpacer />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
