import {
  deleteVersion,
  dismissNotices,
  findVersion,
  listNotices,
  listVersions,
} from '../../db/repositories/journalVersionRepository';
import { deleteRecords, findRecord, undeleteRecords } from '../../db/repositories/recordRepository';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import type {
  EntryCursor,
  EntryFilter,
  EntryLink,
  EntryLinkIds,
  EntrySummary,
  JournalEntry,
} from '../../models/journalEntry';
import type { JournalVersion, VersionCause, VersionSummary } from '../../models/journalVersion';
import type { Page } from '../../models/page';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';
import { createEntryEditor, type EntryEditor } from './createEntryEditor';
import { listEntrySummaries, loadLinks } from './entrySummaries';
import { readUnlessLocked } from './journalAccess';

/** While the journal is locked, reads find nothing. An editor that is already open keeps saving. */
export interface JournalService {
  /** Lists the newest first. */
  listEntries(
    filter: EntryFilter,
    cursor: EntryCursor | null,
  ): Promise<Page<EntrySummary, EntryCursor>>;
  getEntry(id: string): Promise<JournalEntry | null>;
  /** With a null `entry` it edits a new one. Creating an editor writes nothing. */
  createEditor(entry: JournalEntry | null): EntryEditor;
  deleteEntry(id: string): Promise<void>;
  undeleteEntry(id: string): Promise<void>;
  listLinks(linkIds: EntryLinkIds): Promise<EntryLink[]>;
  listVersions(entryId: string, cursor: number | null): Promise<Page<VersionSummary, number>>;
  getVersion(id: number): Promise<JournalVersion | null>;
  deleteVersion(id: number): Promise<void>;
  /** Returns the cause of the latest replacement that the user has not acknowledged. */
  getNotice(entryId: string): Promise<VersionCause | null>;
  dismissNotice(entryId: string): Promise<void>;
}

const EMPTY_PAGE = { items: [], nextCursor: null };

export function createJournalService(
  context: ServiceContext & { locks: LockService },
): JournalService {
  const { database, locks } = context;
  return {
    listEntries: async (filter, cursor) =>
      (await readUnlessLocked(locks, () => listEntrySummaries(database, filter, cursor))) ??
      EMPTY_PAGE,
    getEntry: (id) => readUnlessLocked(locks, () => findRecord(database, journalEntryTable, id)),
    createEditor: (entry) => createEntryEditor(context, entry),
    deleteEntry: (id) =>
      database.runTransaction((transaction) => deleteRecords(transaction, journalEntryTable, [id])),
    undeleteEntry: (id) =>
      database.runTransaction((transaction) =>
        undeleteRecords(transaction, journalEntryTable, [id]),
      ),
    async listLinks(linkIds) {
      const listLinks = await loadLinks(database, [linkIds]);
      return listLinks(linkIds);
    },
    listVersions: async (entryId, cursor) =>
      (await readUnlessLocked(locks, () => listVersions(database, entryId, cursor))) ?? EMPTY_PAGE,
    getVersion: (id) => readUnlessLocked(locks, () => findVersion(database, id)),
    deleteVersion: (id) => database.runTransaction((transaction) => deleteVersion(transaction, id)),
    async getNotice(entryId) {
      const notices = await readUnlessLocked(locks, () => listNotices(database, [entryId]));
      return notices?.[0]?.cause ?? null;
    },
    dismissNotice: (entryId) =>
      database.runTransaction((transaction) => dismissNotices(transaction, entryId)),
  };
}
