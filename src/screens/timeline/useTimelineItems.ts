import { useEffect } from 'react';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import type { TimelineCursor, TimelineFilter, TimelineItem } from '../../models/timeline';
import { subscribeToSelection } from '../../services/subscribeToSelection';

export function useTimelineItems(
  filter: TimelineFilter,
): ReturnType<typeof usePagedQuery<TimelineItem, TimelineCursor>> {
  const { timeline, locks } = useServices();
  const pagedQuery = usePagedQuery<TimelineItem, TimelineCursor>({
    key: ['timeline', filter],
    tables: ['check_ins', 'tasks', 'journal_entries'],
    readPage: (cursor) => timeline.listItems(filter, cursor),
  });
  const { refetch } = pagedQuery.query;

  // The lock is not in the key: a new key would drop the loaded pages and the scroll position.
  useEffect(
    () => subscribeToSelection(locks.store, (state) => state.isJournalLocked, refetch),
    [locks, refetch],
  );

  return pagedQuery;
}
