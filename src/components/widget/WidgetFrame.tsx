import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useClockValue } from '../../hooks/useClock';
import type { WidgetPlanItem, WidgetSnapshot } from '../../models/widgetSnapshot';
import { createStyles } from '../../theme/createStyles';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

/** The height of a widget, and the width of a small one, on a typical phone. */
export const WIDGET_SIZE = 158;

export interface WidgetPreviewProps {
  snapshot: WidgetSnapshot;
  style?: StyleProp<ViewStyle>;
}

interface WidgetFrameProps extends Pick<WidgetPreviewProps, 'style'> {
  accessibilityLabel: string;
  children: ReactNode;
}

export function WidgetFrame({ accessibilityLabel, style, children }: WidgetFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={accessibilityLabel} style={[styles.frame, style]}>
      {children}
    </View>
  );
}

/** Draws `children` while the snapshot grants Plus, and the locked state otherwise. */
export function PlusWidgetFrame({
  snapshot,
  children,
  ...frameProps
}: WidgetFrameProps & WidgetPreviewProps): ReactNode {
  const styles = useStyles();
  const hasPlus = useClockValue((now) => now < (snapshot.plusAccessEndsAt ?? -Infinity));
  return (
    <WidgetFrame {...frameProps}>
      {hasPlus ? (
        children
      ) : (
        <>
          <WidgetLabel label={frameProps.accessibilityLabel} />
          <View style={styles.locked}>
            <IconTile icon={Lock} />
            <Text variant="bodyStrong">{snapshot.labels.unlockWithPlus}</Text>
          </View>
        </>
      )}
    </WidgetFrame>
  );
}

export function WidgetLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="label" tone="primary">
      {label}
    </Text>
  );
}

export function WidgetMessage({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <Text variant="bodyMedium" tone="muted">
        {message}
      </Text>
    </View>
  );
}

export function WidgetItemDetail(props: { item: WidgetPlanItem; overdueLabel: string }): ReactNode {
  const { item, overdueLabel } = props;
  const isOverdue = useClockValue((now) => now >= (item.overdueAt ?? Infinity));
  return (
    <Text
      variant={isOverdue ? 'secondaryStrong' : 'secondary'}
      tone={isOverdue ? 'danger' : 'muted'}
    >
      {isOverdue ? overdueLabel : item.detail}
    </Text>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: {
    minHeight: WIDGET_SIZE,
    gap: spacing.xs,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  locked: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, paddingTop: spacing.sm },
  message: { flexGrow: 1, justifyContent: 'center' },
}));
