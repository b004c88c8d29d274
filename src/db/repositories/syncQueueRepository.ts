import { and, between, eq, gt, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { sortBy, sum } from 'lodash-es';
import type { SyncedRecord, SyncType } from '../../models/record';
import type { Reader, Transaction } from '../createDatabase';
import type { RecordTable, Stored } from '../RecordTable';
import { revisionCounter } from '../schema/revisionCounter';
import { refusedRecords } from '../schema/sync';
import { RECORD_TABLES } from '../tables/recordTables';
import { reserveRevisions } from './revisionRepository';

export interface QueuedRow {
  recordTable: RecordTable;
  row: Stored<SyncedRecord>;
}

export function listTablesOfType(type: SyncType): RecordTable[] {
  return RECORD_TABLES.filter((recordTable) => recordTable.syncType === type);
}

export async function getLatestRevision(reader: Reader): Promise<number> {
  const counter = await reader.orm.select().from(revisionCounter).get();
  return counter?.revision ?? 0;
}

/**
 * Repairs a database that is older than the acknowledged revisions. Any of its rows may hold an edit
 * whose revision counts as acknowledged, so all are queued again.
 */
export async function raiseRevisionCounter(
  transaction: Transaction,
  minRevision: number,
): Promise<void> {
  const missingCount = minRevision - (await getLatestRevision(transaction));
  if (missingCount > 0) {
    await reserveRevisions(transaction, missingCount);
    await requeueAllRows(transaction, () => minRevision);
  }
}

/**
 * Returns the first `limit` rows of `type` in the inclusive revision range, in revision order. A
 * row that is edited between the reads of two tables leaves the range, so none is skipped.
 */
export async function listQueuedRows(
  reader: Reader,
  type: SyncType,
  range: { firstRevision: number; lastRevision: number; limit: number },
): Promise<QueuedRow[]> {
  const rowsByTable = await Promise.all(
    listTablesOfType(type).map(async (recordTable) => {
      const { table } = recordTable;
      const rows = await reader.orm
        .select()
        .from(table)
        .where(between(table.localRevision, range.firstRevision, range.lastRevision))
        .orderBy(table.localRevision)
        .limit(range.limit);
      return (rows as unknown as Stored<SyncedRecord>[]).map((row) => ({ recordTable, row }));
    }),
  );
  return sortBy(rowsByTable.flat(), ({ row }) => row.localRevision).slice(0, range.limit);
}

async function countRows(
  reader: Reader,
  type: SyncType,
  getCondition: (table: RecordTable['table']) => SQL | undefined,
): Promise<number> {
  const tables = listTablesOfType(type).map(({ table }) => table);
  return sum(
    await Promise.all(tables.map((table) => reader.orm.$count(table, getCondition(table)))),
  );
}

export function countQueuedRows(
  reader: Reader,
  type: SyncType,
  acknowledgedRevision: number,
): Promise<number> {
  return countRows(reader, type, (table) => gt(table.localRevision, acknowledgedRevision));
}

export function countRefusedRows(
  reader: Reader,
  type: SyncType,
  acknowledgedRevision: number,
): Promise<number> {
  const revisions = reader.orm
    .select({ revision: refusedRecords.revision })
    .from(refusedRecords)
    .where(gt(refusedRecords.revision, acknowledgedRevision));
  return countRows(reader, type, (table) => inArray(table.localRevision, revisions));
}

export function countLiveRows(reader: Reader, { table }: RecordTable): Promise<number> {
  return reader.orm.$count(table, isNull(table.deletedAt));
}

/** Moves a row to the end of the queue unless it has changed, and returns the new revision. */
export async function deferRow(
  transaction: Transaction,
  { recordTable: { table }, row }: QueuedRow,
): Promise<number> {
  const revision = await reserveRevisions(transaction, 1);
  await transaction.orm
    .update(table)
    .set({ localRevision: revision })
    .where(and(eq(table.id, row.id), eq(table.localRevision, row.localRevision)));
  return revision;
}

export async function deferRefusedRow(transaction: Transaction, queued: QueuedRow): Promise<void> {
  const { orm } = transaction;
  const revision = await deferRow(transaction, queued);
  await orm.delete(refusedRecords).where(eq(refusedRecords.revision, queued.row.localRevision));
  await orm.insert(refusedRecords).values({ revision });
}

async function requeueRowsUpTo(
  transaction: Transaction,
  { table }: RecordTable,
  lastRevision: number,
): Promise<void> {
  const [extent] = await transaction.orm
    .select({ maxRowId: sql<number>`coalesce(max(rowid), 0)` })
    .from(table);
  const firstRevision = await reserveRevisions(transaction, (extent?.maxRowId ?? 0) + 1);
  await transaction.orm
    .update(table)
    .set({ localRevision: sql`${firstRevision} + rowid` })
    .where(lte(table.localRevision, lastRevision));
}

/**
 * Gives every row a new revision: first the rows that a server has acknowledged, then those with an
 * unsent edit. Returns the last revision of the first group.
 */
export async function requeueAllRows(
  transaction: Transaction,
  getLastSentRevision: (type: SyncType) => number,
): Promise<number> {
  const latestRevision = await getLatestRevision(transaction);
  for (const recordTable of RECORD_TABLES) {
    await requeueRowsUpTo(transaction, recordTable, getLastSentRevision(recordTable.syncType));
  }
  const lastResendRevision = await getLatestRevision(transaction);
  for (const recordTable of RECORD_TABLES) {
    await requeueRowsUpTo(transaction, recordTable, latestRevision);
  }
  return lastResendRevision;
}
