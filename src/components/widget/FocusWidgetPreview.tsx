import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { Text } from '../Text';
import {
  PlusWidgetFrame,
  WidgetItemDetail,
  WidgetLabel,
  WidgetMessage,
  type WidgetPreviewProps,
} from './WidgetFrame';

/** Mirrors the native Daily Focus widget. */
export function FocusWidgetPreview({ snapshot, style }: WidgetPreviewProps): ReactNode {
  const { labels } = snapshot;
  const day = snapshot.days[useToday()];
  const item = day?.items[0];

  return (
    <PlusWidgetFrame snapshot={snapshot} accessibilityLabel={labels.focusTitle} style={style}>
      <WidgetLabel label={labels.focusTitle} />
      {item === undefined ? (
        <WidgetMessage message={day?.message ?? labels.noPlan} />
      ) : (
        <>
          <View style={styles.title}>
            <Text variant="headline" numberOfLines={4}>
              {item.title}
            </Text>
          </View>
          <WidgetItemDetail item={item} overdueLabel={labels.overdue} />
        </>
      )}
    </PlusWidgetFrame>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, justifyContent: 'center' } });
