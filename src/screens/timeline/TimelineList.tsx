import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { getRowPosition } from '../../components/GroupedRow';
import { QueryState } from '../../components/QueryState';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useScreenStyles } from '../../components/useScreenStyles';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCategories } from '../../hooks/useCategories';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { findCategoryById } from '../../models/category';
import type { CalendarDate } from '../../models/time';
import type { TimelineFilter, TimelineItem } from '../../models/timeline';
import { buildTimelineRows, type TimelineRow } from './buildTimelineRows';
import { HealthCard } from './HealthCard';
import { TimelineEmptyState } from './TimelineEmptyState';
import { TimelineItemRow } from './TimelineItemRow';
import { useTimelineItems } from './useTimelineItems';

interface TimelineListProps {
  filter: TimelineFilter;
  /** Receives the day at the top of the list, or null when the list is at its start. */
  onVisibleDateChange: (date: CalendarDate | null) => void;
  onClearKind: () => void;
}

function useOpenItem(): (item: TimelineItem) => void {
  const navigation = useAppNavigation();
  const { locks } = useServices();
  const runAction = useAction();
  return useCallback(
    ({ kind, id }) => {
      if (kind === 'checkIn') {
        navigation.navigate('CheckInEditor', { checkInId: id });
      } else if (kind === 'task') {
        navigation.navigate('TaskEditor', { taskId: id });
      } else if (locks.store.getState().isJournalLocked) {
        runAction(() => locks.unlockJournal());
      } else {
        navigation.navigate('JournalEditor', { entryId: id });
      }
    },
    [locks, navigation, runAction],
  );
}

export const TimelineList = memo(function TimelineList({
  filter,
  onVisibleDateChange,
  onClearKind,
}: TimelineListProps): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation('timeline');
  const formatter = useFormatter();
  const today = useToday();
  const categories = useCategories();
  const openItem = useOpenItem();
  const { query, loadNextPage } = useTimelineItems(filter);
  const rows = useMemo(
    () => buildTimelineRows(query.data ?? [], filter.latestDate),
    [query.data, filter.latestDate],
  );

  function renderRow({ item: row }: ListRenderItemInfo<TimelineRow>): ReactElement {
    if (row.type !== 'item') {
      return row.type === 'heading' ? (
        <SectionLabel label={formatter.formatDayHeading(row.date, today)} />
      ) : (
        <Card>
          <Text tone="muted">{t(`emptyDay.${filter.kind ?? 'all'}`)}</Text>
        </Card>
      );
    }
    const categoryId = row.item.kind === 'task' ? row.item.categoryId : null;
    return (
      <TimelineItemRow
        item={row.item}
        position={getRowPosition(row.index, row.itemCount)}
        categoryName={findCategoryById(categories, categoryId)?.name}
        onPress={openItem}
      />
    );
  }

  return (
    <QueryState query={query} loadingStyle={screenStyles.gutter}>
      {() => (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={(row) => row.key}
          getItemType={(row) => (row.type === 'item' ? row.item.kind : row.type)}
          // A new item at the top must come into view instead of being inserted above it.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          onViewableItemsChanged={({ viewableItems: [first] }) =>
            onVisibleDateChange(first?.index ? first.item.date : null)
          }
          ListHeaderComponent={filter.latestDate === null ? HealthCard : undefined}
          ListEmptyComponent={<TimelineEmptyState kind={filter.kind} onClearKind={onClearKind} />}
          contentContainerStyle={screenStyles.listContent}
        />
      )}
    </QueryState>
  );
});
