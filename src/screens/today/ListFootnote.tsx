import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function ListFootnote({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" tone="muted" style={styles.footnote}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
