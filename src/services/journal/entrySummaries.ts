import { keyBy, uniq } from 'lodash-es';
import type { Reader } from '../../db/createDatabase';
import { listEntryRows } from '../../db/repositories/journalRepository';
import { listNotices } from '../../db/repositories/journalVersionRepository';
import { findRecords } from '../../db/repositories/recordRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { taskTable } from '../../db/tables/taskTables';
import type {
  EntryCursor,
  EntryFilter,
  EntryLink,
  EntryLinkIds,
  EntrySummary,
} from '../../models/journalEntry';
import type { Page } from '../../models/page';

/** Reads the targets of all `entries` at once, and returns a function that lists one entry's links. */
export async function loadLinks(
  reader: Reader,
  entries: EntryLinkIds[],
): Promise<(entry: EntryLinkIds) => EntryLink[]> {
  const [checkIns, tasks] = await Promise.all([
    findRecords(
      reader,
      checkInTable,
      entries.flatMap((entry) => entry.linkedCheckInIds),
    ),
    findRecords(
      reader,
      taskTable,
      entries.flatMap((entry) => entry.linkedTaskIds),
    ),
  ]);
  const checkInsById = keyBy(checkIns, 'id');
  const tasksById = keyBy(tasks, 'id');
  return ({ linkedCheckInIds, linkedTaskIds }) => [
    ...uniq(linkedCheckInIds).map((id): EntryLink => ({
      kind: 'checkIn',
      id,
      target: checkInsById[id] ?? null,
    })),
    ...uniq(linkedTaskIds).map((id): EntryLink => ({
      kind: 'task',
      id,
      target: tasksById[id] ?? null,
    })),
  ];
}

export async function listEntrySummaries(
  reader: Reader,
  filter: EntryFilter,
  cursor: EntryCursor | null,
): Promise<Page<EntrySummary, EntryCursor>> {
  const { items: rows, nextCursor } = await listEntryRows(reader, filter, cursor);
  const listLinks = await loadLinks(reader, rows);
  const notices = await listNotices(
    reader,
    rows.map((row) => row.id),
  );
  const items = rows.map(({ linkedTaskIds, linkedCheckInIds, ...row }) => ({
    ...row,
    links: listLinks({ linkedTaskIds, linkedCheckInIds }),
    hasConflict: notices.some(
      ({ entryId, cause }) => entryId === row.id && cause === 'syncConflict',
    ),
  }));
  return { items, nextCursor };
}
