import type { Reader, Transaction } from '../../db/createDatabase';
import {
  findVersion,
  keepReplacedText,
  listVersions,
} from '../../db/repositories/journalVersionRepository';
import {
  deleteRecords,
  eraseRecords,
  findRecord,
  findRows,
  saveRecords,
} from '../../db/repositories/recordRepository';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { isEntryBlank, type EntryFields, type JournalEntry } from '../../models/journalEntry';
import { isLargeDeletion, type VersionCause } from '../../models/journalVersion';
import type { Draft } from '../../models/record';
import { toCalendarDate } from '../../models/time';
import type { EntryEditorState } from '../../store/entryEditor';

const TEXT_FIELDS = ['title', 'body'] as const;

/** Returns the entry, deleted or not, unless its content is erased. */
async function findContent(transaction: Transaction, id: string): Promise<JournalEntry | null> {
  const [row] = await findRows(transaction, journalEntryTable, [id]);
  return row !== undefined && (row.deletedAt === null || row.trashedAt !== null) ? row : null;
}

/** Compares the stored entry with `base`, the entry as an editor last loaded or saved it. */
export async function findExternalChange(
  reader: Reader,
  base: Draft<JournalEntry>,
): Promise<EntryEditorState['externalChange']> {
  const stored = await findRecord(reader, journalEntryTable, base.id);
  if (stored === null) {
    return 'deleted';
  }
  return TEXT_FIELDS.some((field) => stored[field] !== base[field]) ? 'edited' : null;
}

function getVersionCause(
  stored: JournalEntry,
  base: Draft<JournalEntry>,
  changes: Partial<EntryFields>,
): VersionCause | null {
  if (TEXT_FIELDS.some((field) => field in changes && stored[field] !== base[field])) {
    return 'staleEditor';
  }
  return isLargeDeletion(stored.body, changes.body ?? stored.body) ? 'largeDeletion' : null;
}

/**
 * Writes `changes` over the stored entry, so that other fields keep what was synced since `base` was
 * read. An entry that is absent, or was deleted in the meantime, is saved as a live one.
 */
export async function saveEntryChanges(
  transaction: Transaction,
  base: Draft<JournalEntry>,
  changes: Partial<EntryFields>,
): Promise<void> {
  const stored = await findContent(transaction, base.id);
  const entry = { ...(stored ?? base), ...changes };
  const cause = stored && getVersionCause(stored, base, changes);
  if (stored !== null && cause !== null) {
    await keepReplacedText(transaction, stored, entry, cause);
  }
  const localDate = toCalendarDate(entry.writtenAt, entry.utcOffset);
  await saveRecords(transaction, journalEntryTable, [{ ...entry, localDate }]);
}

/** Keeps the text that it replaces, so a restore can be undone. */
export async function restoreVersion(transaction: Transaction, versionId: number): Promise<void> {
  const version = await findVersion(transaction, versionId);
  const stored = version && (await findContent(transaction, version.entryId));
  if (version === null || stored === null) {
    throw new RangeError(`versionId ${versionId} names no version of a stored entry`);
  }
  await keepReplacedText(transaction, stored, version, 'restore');
  await saveRecords(transaction, journalEntryTable, [
    { ...stored, title: version.title, body: version.body },
  ]);
}

/** Deletes an entry that has no content. It stays restorable only if it has earlier versions. */
export async function removeBlankEntry(transaction: Transaction, id: string): Promise<void> {
  const entry = await findRecord(transaction, journalEntryTable, id);
  if (entry === null || !isEntryBlank(entry)) {
    return;
  }
  await deleteRecords(transaction, journalEntryTable, [id]);
  const versions = await listVersions(transaction, id, null);
  if (versions.items.length === 0) {
    await eraseRecords(transaction, journalEntryTable, [id]);
  }
}
