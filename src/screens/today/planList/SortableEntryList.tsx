import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { Button } from '../../../components/Button';
import { useDevice } from '../../../hooks/useDevice';
import type { PlanEntry } from '../../../models/plan';
import { createStyles } from '../../../theme/createStyles';

// The sortable list is not virtualised, so an unusually long plan is mounted in pages.
const PAGE_ROW_COUNT = 30;

export type ScrollRef = AnimatedRef<Animated.ScrollView>;

interface SortableEntryListProps {
  entries: PlanEntry[];
  /** Must be stable. The part of a row that starts a drag is a `Sortable.Handle`. */
  renderRow: (entry: PlanEntry) => ReactNode;
  activationDelayMs: number;
  /** The list scrolls this view while a row is dragged near its edge. */
  scrollRef: ScrollRef;
  /** `taskIds` omits the rows that are not shown. */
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
  const { t } = useTranslation('today');
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  const hiddenCount = entries.length - rowLimit;
  const renderItem = useCallback<SortableGridRenderItem<PlanEntry>>(
    ({ item }) => <View style={styles.row}>{renderRow(item)}</View>,
    [renderRow, styles],
  );

  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        <Sortable.Grid
          data={entries.slice(0, rowLimit)}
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
      {hiddenCount > 0 && (
        <View style={styles.row}>
          <Button
            label={t('plan.showMore', { count: hiddenCount })}
            variant="ghost"
            onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
          />
        </View>
      )}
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
