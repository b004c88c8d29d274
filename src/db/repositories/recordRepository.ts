import { chunk, keyBy } from 'lodash-es';
import type { Draft, SyncedRecord } from '../../models/record';
import type { Instant } from '../../models/time';
import { isAnyOf } from '../conditions';
import type { Reader, Transaction } from '../createDatabase';
import type { RecordTable, Stored } from '../RecordTable';
import { upsertRows } from '../upsertRows';
import { reserveRevisions } from './revisionRepository';

const ROWS_PER_STATEMENT = 200;

/** Returns the rows that have these ids, tombstones included, in no particular order. */
export async function findRows<Entity extends SyncedRecord>(
  reader: Reader,
  { table }: RecordTable<Entity>,
  ids: readonly string[],
): Promise<Stored<Entity>[]> {
  const rows = await reader.orm.select().from(table).where(isAnyOf(table.id, ids));
  return rows as unknown as Stored<Entity>[];
}

/** Returns the records that have these ids and are not deleted, in no particular order. */
export async function findRecords<Entity extends SyncedRecord>(
  reader: Reader,
  recordTable: RecordTable<Entity>,
  ids: readonly string[],
): Promise<Stored<Entity>[]> {
  const rows = await findRows(reader, recordTable, ids);
  return rows.filter((row) => row.deletedAt === null);
}

export async function findRecord<Entity extends SyncedRecord>(
  reader: Reader,
  recordTable: RecordTable<Entity>,
  id: string,
): Promise<Stored<Entity> | null> {
  const [record] = await findRecords(reader, recordTable, [id]);
  return record ?? null;
}

/** Inserts or replaces `rows` exactly as given. Every write to a synced table goes through it. */
export async function writeRows<Entity extends SyncedRecord>(
  transaction: Transaction,
  recordTable: RecordTable<Entity>,
  rows: Stored<Entity>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const fullRows = batch.map((row) => ({ ...row, ...recordTable.deriveColumns?.(row) }));
    await upsertRows(transaction, recordTable.table, fullRows);
    await recordTable.updateDependents?.(transaction, batch);
  }
}

/** Writes `rows` with their own timestamps, and puts them at the end of the sync queue. */
export async function queueRows<Entity extends SyncedRecord>(
  transaction: Transaction,
  recordTable: RecordTable<Entity>,
  rows: Stored<Entity>[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const firstRevision = await reserveRevisions(transaction, rows.length);
  const queuedRows = rows.map((row, index) => ({ ...row, localRevision: firstRevision + index }));
  await writeRows(transaction, recordTable, queuedRows);
}

/** An edit is later than the version that it replaces, even when another device's clock is fast. */
function getEditTime(transaction: Transaction, previous: SyncedRecord | undefined): Instant {
  return Math.max(transaction.now, (previous?.updatedAt ?? -Infinity) + 1);
}

/**
 * Creates, replaces or undeletes records as the user's edit, and returns them. Throws a ZodError
 * when a draft is invalid.
 */
export async function saveRecords<Entity extends SyncedRecord>(
  transaction: Transaction,
  recordTable: RecordTable<Entity>,
  drafts: Draft<Entity>[],
): Promise<Entity[]> {
  const ids = drafts.map((draft) => draft.id);
  const previousRows = keyBy(await findRows(transaction, recordTable, ids), 'id');
  const records = drafts.map((draft) =>
    recordTable.schema.parse({
      ...draft,
      updatedAt: getEditTime(transaction, previousRows[draft.id]),
      deletedAt: null,
    }),
  );
  const rows = records.map((record) => ({
    ...record,
    localRevision: 0,
    trashedAt: null,
    restoredAt: null,
  }));
  await queueRows(transaction, recordTable, rows);
  return records;
}

/** Turns records into tombstones. Their content stays restorable until it is erased. */
export async function deleteRecords<Entity extends SyncedRecord>(
  transaction: Transaction,
  recordTable: RecordTable<Entity>,
  ids: readonly string[],
): Promise<void> {
  const rows = await findRecords(transaction, recordTable, ids);
  const tombstones = rows.map((row) => {
    const deletedAt = getEditTime(transaction, row);
    return {
      ...row,
      updatedAt: deletedAt,
      deletedAt,
      trashedAt: transaction.now,
      restoredAt: null,
    };
  });
  await queueRows(transaction, recordTable, tombstones);
}

async function findTrashedRows<Entity extends SyncedRecord>(
  reader: Reader,
  recordTable: RecordTable<Entity>,
  ids: readonly string[],
): Promise<Stored<Entity>[]> {
  const rows = await findRows(reader, recordTable, ids);
  return rows.filter((row) => row.trashedAt !== null);
}

/** Undoes the deletion of the records whose content is not erased. */
export async function undeleteRecords<Entity extends SyncedRecord>(
  transaction: Transaction,
  recordTable: RecordTable<Entity>,
  ids: readonly string[],
): Promise<void> {
  await saveRecords(transaction, recordTable, await findTrashedRows(transaction, recordTable, ids));
}

/** Erases the content of deleted records. The tombstones and the sync queue do not change. */
export async function eraseRecords<Entity extends SyncedRecord>(
  transaction: Transaction,
  recordTable: RecordTable<Entity>,
  ids: readonly string[],
): Promise<void> {
  const rows = await findTrashedRows(transaction, recordTable, ids);
  const tombstones = rows.map((row) => ({ ...row, ...recordTable.emptyContent, trashedAt: null }));
  await writeRows(transaction, recordTable, tombstones);
}
