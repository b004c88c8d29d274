import { orderBy } from 'lodash-es';
import {
  listCheckInItems,
  listEntryItems,
  listTaskItems,
  type TimelineBounds,
} from '../../db/repositories/timelineRepository';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import type {
  TimelineCursor,
  TimelineFilter,
  TimelineItem,
  TimelineKind,
} from '../../models/timeline';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';

/** The most frequent kind comes first, because its page sets the tightest bound for the others. */
const READ_ORDER: TimelineKind[] = ['task', 'checkIn', 'entry'];

export interface TimelineService {
  /** Lists by local day, newest first. While the journal is locked, entries have no preview. */
  listItems(
    filter: TimelineFilter,
    cursor: TimelineCursor | null,
  ): Promise<Page<TimelineItem, TimelineCursor>>;
}

export function createTimelineService({
  database,
  locks,
}: ServiceContext & { locks: LockService }): TimelineService {
  const listByKind: Record<TimelineKind, (bounds: TimelineBounds) => Promise<TimelineItem[]>> = {
    checkIn: (bounds) => listCheckInItems(database, bounds),
    task: (bounds) => listTaskItems(database, bounds),
    entry: (bounds) =>
      listEntryItems(database, bounds, { includesText: !locks.store.getState().isJournalLocked }),
  };

  return {
    async listItems(filter, cursor) {
      let items: TimelineItem[] = [];
      for (const kind of filter.kind === null ? READ_ORDER : [filter.kind]) {
        // Once the page is full, no item of an earlier day can enter it.
        const earliestDate = items[PAGE_SIZE]?.date ?? null;
        const bounds = { earliestDate, latestDate: filter.latestDate, cursor };
        const kindItems = await listByKind[kind](bounds);
        items = orderBy([...items, ...kindItems], ['date', 'at', 'id'], ['desc', 'desc', 'desc']);
      }
      return buildPage(items, ({ date, at, id }) => ({ date, at, id }));
    },
  };
}
