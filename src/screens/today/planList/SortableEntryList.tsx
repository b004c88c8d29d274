import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { useDevice } from '../../../hooks/useDevice';
import type { PlanEntry } from '../../../models/plan';
import { createStyles } from '../../../theme/createStyles';

export type ScrollRef = AnimatedRef<Animated.ScrollView>;

interface SortableEntryListProps {
  entries: PlanEntry[];
  /** Must be stable. The part of a row that starts a drag is a `Sortable.Handle`. */
  renderRow: (entry: PlanEntry) => ReactNode;
  activationDelayMs: number;
  /** The list scrolls this view while a row is dragged near its edge. */
  scrollRef: ScrollRef;
  onReorder: (taskIds: string[]) => void;
}

function getEntryKey(entry: PlanEntry): string {
  return entry.taskId;
}

export function SortableEntryList({
  entries,
  renderRow,
  activationDelayMs,
  scrollRef,
  onReorder,
}: SortableEntryListProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useDevice();
  const renderItem = useCallback<SortableGridRenderItem<PlanEntry>>(
    ({ item }) => <View style={styles.row}>{renderRow(item)}</View>,
    [renderRow, styles],
  );

  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        <Sortable.Grid
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={renderItem}
          customHandle
          dragActivationDelay={activationDelayMs}
          scrollableRef={scrollRef}
          overDrag="none"
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={0.6}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => haptics.playEffect('impact')}
          onOrderChange={() => haptics.playEffect('selection')}
          onDragEnd={({ indexToKey, fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) {
              onReorder(indexToKey);
            }
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // Every row has a divider and the card clips the first, so that no row depends on its index.
  rows: { marginTop: -1 },
  row: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
}));
