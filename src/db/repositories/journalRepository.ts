import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { JournalEntry } from '../../models/journalEntry';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import type { CalendarDate } from '../../models/time';
import { isAnyOf } from '../conditions';
import type { Reader } from '../createDatabase';
import { isLiveEntry, journalEntries, journalLinks } from '../schema/journal';

export type EntryCursor = Pick<JournalEntry, 'localDate' | 'writtenAt' | 'id'>;

/** An entry without its long columns. */
export type EntryRow = EntryCursor &
  Pick<JournalEntry, 'title' | 'linkedTaskIds' | 'linkedCheckInIds'> & { excerpt: string };

export interface EntryFilter {
  dates?: readonly CalendarDate[];
  /** The id of a task or a check-in that the entries link to. */
  targetId?: string;
}

const { id, title, excerpt, localDate, writtenAt, linkedTaskIds, linkedCheckInIds } =
  journalEntries;

function linksTo(reader: Reader, targetId: string): SQL {
  return inArray(
    id,
    reader.orm
      .select({ entryId: journalLinks.entryId })
      .from(journalLinks)
      .where(eq(journalLinks.targetId, targetId)),
  );
}

/** Lists the newest first. */
export async function listEntryRows(
  reader: Reader,
  { dates, targetId }: EntryFilter,
  cursor: EntryCursor | null,
): Promise<Page<EntryRow, EntryCursor>> {
  const rows = await reader.orm
    .select({ id, title, excerpt, localDate, writtenAt, linkedTaskIds, linkedCheckInIds })
    .from(journalEntries)
    .where(
      and(
        isLiveEntry,
        dates === undefined ? undefined : isAnyOf(localDate, dates),
        targetId === undefined ? undefined : linksTo(reader, targetId),
        cursor === null
          ? undefined
          : sql`(${localDate}, ${writtenAt}, ${id}) < (${cursor.localDate}, ${cursor.writtenAt}, ${cursor.id})`,
      ),
    )
    .orderBy(desc(localDate), desc(writtenAt), desc(id))
    .limit(PAGE_SIZE + 1);
  return buildPage(rows, (row) => ({
    localDate: row.localDate,
    writtenAt: row.writtenAt,
    id: row.id,
  }));
}
