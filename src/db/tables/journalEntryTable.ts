import { truncate, union } from 'lodash-es';
import {
  EMPTY_JOURNAL_ENTRY,
  journalEntrySchema,
  type JournalEntry,
} from '../../models/journalEntry';
import { convertHtmlToText } from '../../models/journalHtml';
import { toSearchText } from '../../models/searchText';
import { isAnyOf } from '../conditions';
import type { Transaction } from '../createDatabase';
import type { RecordTable, Stored } from '../RecordTable';
import { journalEntries, journalLinks, journalVersions } from '../schema/journal';

const MAX_EXCERPT_LENGTH = 240;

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
  if (links.length > 0) {
    await orm.insert(journalLinks).values(links);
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
      excerpt: truncate(text, { length: MAX_EXCERPT_LENGTH, omission: '…' }),
      searchText: toSearchText(`${title}\n${text}`),
    };
  },
  async updateDependents(transaction, rows) {
    await replaceLinks(transaction, rows);
    await removeErasedVersions(transaction, rows);
  },
};
