import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Illustration, type IllustrationName } from './artwork/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** `compact` suits a card or a sheet. */
  size?: 'regular' | 'compact';
  /** Buttons, stacked below the message. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  size = 'regular',
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isCompact = size === 'compact';
  return (
    <View style={[styles.container, !isCompact && styles.regular]}>
      <Illustration name={illustration} width={isCompact ? 128 : 184} />
      <Text
        variant={isCompact ? 'headline' : 'heading'}
        role="heading"
        align="center"
        style={styles.text}
      >
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  regular: { flexGrow: 1, paddingVertical: spacing.xxxl },
  text: { maxWidth: 300 },
  actions: { gap: spacing.sm, minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
}));
