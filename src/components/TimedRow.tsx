import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface TimedRowProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  leading: ReactNode;
  title: string;
  time?: string;
  subtitle?: string;
  /** The user's own text, below the subtitle. */
  excerpt?: string;
  /** Decoration at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row for something that happened at a time, such as a check-in or a completed task. */
export function TimedRow({
  leading,
  title,
  time,
  subtitle,
  excerpt,
  trailing,
  onPress,
  ...accessibilityProps
}: TimedRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="bodyMedium" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {time ? (
            <Text variant="secondary" tone="muted">
              {time}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {excerpt ? (
          <Text variant="secondary" numberOfLines={3}>
            {excerpt}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );

  return onPress ? (
    <Pressable
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  texts: { flex: 1, minHeight: sizes.iconTile, justifyContent: 'center' },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
  trailing: { alignSelf: 'center' },
}));
