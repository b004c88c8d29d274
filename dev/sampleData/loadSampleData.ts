import { chunk } from 'lodash-es';
import type { Services } from '../../src/createServices';
import type { Transaction } from '../../src/db/createDatabase';
import type { RecordTable } from '../../src/db/RecordTable';
import { saveRecords } from '../../src/db/repositories/recordRepository';
import { checkInTable } from '../../src/db/tables/checkInTable';
import { journalEntryTable } from '../../src/db/tables/journalEntryTable';
import { planItemTable, planTable } from '../../src/db/tables/planTables';
import { categoryTable, taskTable } from '../../src/db/tables/taskTables';
import type { Draft, SyncedRecord } from '../../src/models/record';
import { generateSampleData, type SampleSize } from './generateSampleData';

export interface LoadOptions {
  size: SampleSize;
  seed?: number;
  /** Receives the written fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

type BatchWriter = (transaction: Transaction) => Promise<unknown>;

const DEFAULT_SEED = 1;
const BATCH_SIZE = 2000;

function createBatchWriters<Entity extends SyncedRecord>(
  table: RecordTable<Entity>,
  drafts: Draft<Entity>[],
): BatchWriter[] {
  return chunk(drafts, BATCH_SIZE).map(
    (batch) => (transaction) => saveRecords(transaction, table, batch),
  );
}

/** Adds a sample to the existing records, in one transaction so that screens refresh once. */
export async function loadSampleData(
  { database, device: { clock } }: Pick<Services, 'database' | 'device'>,
  { size, seed = DEFAULT_SEED, onProgress }: LoadOptions,
): Promise<void> {
  const data = generateSampleData({ size, seed, now: clock.getTime(), zone: clock });
  const writers = [
    ...createBatchWriters(categoryTable, data.categories),
    ...createBatchWriters(taskTable, data.tasks),
    ...createBatchWriters(planTable, data.plans),
    ...createBatchWriters(planItemTable, data.planItems),
    ...createBatchWriters(checkInTable, data.checkIns),
    ...createBatchWriters(journalEntryTable, data.journalEntries),
  ];
  await database.runTransaction(async (transaction) => {
    for (const [index, writeBatch] of writers.entries()) {
      await writeBatch(transaction);
      onProgress?.((index + 1) / writers.length);
    }
  });
}
