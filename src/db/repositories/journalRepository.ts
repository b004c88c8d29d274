import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { EntryCursor, EntryFilter, JournalEntry } from '../../models/journalEntry';
import { buildPage, PAGE_SIZE, type Page } from '../../models/page';
import { isAnyOf } from '../conditions';
import type { Reader } from '../createDatabase';
import { isLiveEntry, journalEntries, journalLinks } from '../schema/journal';

/** An entry without its long columns. */
type EntryRow = EntryCursor &
  Pick<JournalEntry, 'title' | 'linkedTaskIds' | 'linkedCheckInIds'> & { excerpt: string };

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
