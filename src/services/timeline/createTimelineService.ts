import { orderBy } from 'lodash-es';
import {
  listCheckInItems,
  listEntryItems,
  listTaskItems,
  type TimelineBounds,
} from '../../db/repositories/timelineRepository';
import { buildPage, type Page } from '../../models/page';
import {
  TIMELINE_KINDS,
  type TimelineCursor,
  type TimelineFilter,
  type TimelineItem,
  type TimelineKind,
} from '../../models/timeline';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';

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
      const kinds = filter.kind === null ? TIMELINE_KINDS : [filter.kind];
      const bounds = { latestDate: filter.latestDate, cursor };
      const itemLists = await Promise.all(kinds.map((kind) => listByKind[kind](bounds)));
      const items = orderBy(itemLists.flat(), ['date', 'at', 'id'], ['desc', 'desc', 'desc']);
      return buildPage(items, ({ date, at, id }) => ({ date, at, id }));
    },
  };
}
