import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { createStyles } from '../../theme/createStyles';
import { Text } from '../Text';
import {
  WidgetFrame,
  WidgetItemDetail,
  WidgetLabel,
  WidgetMessage,
  type WidgetPreviewProps,
} from './WidgetFrame';

/** Mirrors the native Today widget in its medium size. */
export function TodayWidgetPreview({ snapshot, style }: WidgetPreviewProps): ReactNode {
  const styles = useStyles();
  const { labels } = snapshot;
  const day = snapshot.days[useToday()];
  const items = day?.items ?? [];

  return (
    <WidgetFrame accessibilityLabel={labels.todayTitle} style={style}>
      <View style={styles.header}>
        <WidgetLabel label={labels.todayTitle} />
        <Text variant="secondary" tone="muted">
          {day?.progress}
        </Text>
      </View>
      {items.length === 0 && <WidgetMessage message={day?.message ?? labels.noPlan} />}
      {items.map((item) => (
        <View key={item.url} accessible style={styles.row}>
          <View style={styles.circle} />
          <Text variant="bodyMedium" numberOfLines={1} style={styles.title}>
            {item.title}
          </Text>
          <WidgetItemDetail item={item} overdueLabel={labels.overdue} />
        </View>
      ))}
    </WidgetFrame>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: 32,
  },
  circle: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  // With large text the detail wraps, instead of taking the title's width.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
}));
