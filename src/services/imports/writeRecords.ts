import { chunk } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import type { Stored } from '../../db/RecordTable';
import { keepReplacedText } from '../../db/repositories/journalVersionRepository';
import { findRows, queueRows, saveRecords } from '../../db/repositories/recordRepository';
import { COLLECTION_TABLES } from '../../db/repositories/transferRepository';
import {
  COLLECTION_NAMES,
  countRecords,
  mapCollections,
  type CollectionName,
  type RecordCounts,
} from '../../models/backup/RecordSet';
import type { ParsedImport } from '../../models/imports/ParsedImport';
import type { JournalEntry } from '../../models/journalEntry';
import type { SyncedRecord } from '../../models/record';
import type { ProgressReporter } from './progress';

/** Building one statement is synchronous, so the batch size bounds how long the interface waits. */
const RECORDS_PER_BATCH = 100;

type Row = Stored<SyncedRecord>;

/** Rewrites deleted rows as the user's edit, so that sync undeletes them on every device. */
async function restoreDeletedRows(
  transaction: Transaction,
  name: CollectionName,
  records: SyncedRecord[],
  storedRows: Map<string, Row>,
): Promise<void> {
  if (name === 'journalEntries') {
    for (const entry of records as JournalEntry[]) {
      await keepReplacedText(
        transaction,
        storedRows.get(entry.id) as Stored<JournalEntry>,
        entry,
        'restore',
      );
    }
  }
  await saveRecords(transaction, COLLECTION_TABLES[name], records);
}

/** Returns the number of records written. Rows are read again, as sync can run during the preview. */
async function writeBatch(
  transaction: Transaction,
  name: CollectionName,
  records: SyncedRecord[],
  { isRestore }: { isRestore: boolean },
): Promise<number> {
  const table = COLLECTION_TABLES[name];
  const rows = await findRows(
    transaction,
    table,
    records.map((record) => record.id),
  );
  const storedRows = new Map(rows.map((row) => [row.id, row]));
  const restoredAt = isRestore ? transaction.now : null;
  const newRows = records
    .filter(({ id }) => !storedRows.has(id))
    .map((record) => ({ ...record, localRevision: 0, trashedAt: null, restoredAt }));
  await queueRows(transaction, table, newRows);

  const deletedRecords = records.filter(
    ({ id }) => isRestore && (storedRows.get(id)?.deletedAt ?? null) !== null,
  );
  if (deletedRecords.length > 0) {
    await restoreDeletedRows(transaction, name, deletedRecords, storedRows);
  }
  return newRows.length + deletedRecords.length;
}

/**
 * Never changes a live row. Each statement is asynchronous, so the interface runs between batches
 * without a timer, which a phone would suspend in the background with the transaction open.
 */
export async function writeRecords(
  transaction: Transaction,
  { source, records }: Pick<ParsedImport, 'source' | 'records'>,
  reportProgress: ProgressReporter,
): Promise<RecordCounts> {
  const writtenCounts = mapCollections(() => 0);
  const totalCount = countRecords(records);
  let processedCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (const batch of chunk<SyncedRecord>(records[name], RECORDS_PER_BATCH)) {
      writtenCounts[name] += await writeBatch(transaction, name, batch, {
        isRestore: source === 'backup',
      });
      processedCount += batch.length;
      reportProgress(processedCount / totalCount);
    }
  }
  return writtenCounts;
}
