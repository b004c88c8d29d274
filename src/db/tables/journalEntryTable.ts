import { chunk, union } from 'lodash-es';
import {
  EMPTY_JOURNAL_ENTRY,
  journalEntrySchema,
  toExcerpt,
  type JournalEntry,
} from '../../models/journalEntry';
import { convertHtmlToText } from '../../models/journalHtml';
import { toCompactSearchText } from '../../models/searchText';
import { isAnyOf } from '../conditions';
import type { Transaction } from '../createDatabase';
import type { RecordTable, Stored } from '../RecordTable';
import { journalEntries, journalLinks, journalVersions } from '../schema/journal';

const LINKS_PER_STATEMENT = 1000;

async function replaceLinks({ orm }: Transaction, rows: Stored<JournalEntry>[]): Promise<void> {
  const entryIds = rows.map((row) => row.id);
  await orm.delete(journalLinks).where(isAnyOf(journalLinks.entryId, entryIds));
  const links = rows
    .filter((row) => row.deletedAt === null)
    .flatMap((row) =>
      union(row.linkedTaskIds, row.linkedCheckInIds).map((targetId) => ({
        targetId,
        entryId: row.id,
      })),
    );
  for (const batch of chunk(links, LINKS_PER_STATEMENT)) {
    await orm.insert(journalLinks).values(batch);
  }
}

async function removeErasedVersions(
  { orm }: Transaction,
  rows: Stored<JournalEntry>[],
): Promise<void> {
  const erasedIds = rows
    .filter((row) => row.deletedAt !== null && row.trashedAt === null)
    .map((row) => row.id);
  if (erasedIds.length > 0) {
    await orm.delete(journalVersions).where(isAnyOf(journalVersions.entryId, erasedIds));
  }
}

export const journalEntryTable: RecordTable<JournalEntry> = {
  kind: 'journalEntry',
  syncType: 'journal',
  table: journalEntries,
  schema: journalEntrySchema,
  emptyContent: EMPTY_JOURNAL_ENTRY,
  deriveColumns({ title, body }) {
    const text = convertHtmlToText(body);
    return {
      excerpt: toExcerpt(text),
      searchText: toCompactSearchText(`${title}\n${text}`),
    };
  },
  async updateDependents(transaction, rows) {
    await replaceLinks(transaction, rows);
    await removeErasedVersions(transaction, rows);
  },
};
