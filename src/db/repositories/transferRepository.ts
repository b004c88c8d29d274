import { isNull } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { CollectionName } from '../../models/backup/RecordSet';
import { isAnyOf } from '../conditions';
import type { Reader } from '../createDatabase';
import type { RecordTable } from '../RecordTable';
import { checkIns } from '../schema/checkIns';
import { journalEntries } from '../schema/journal';
import { plans } from '../schema/plans';
import { tasks } from '../schema/tasks';
import { checkInTable } from '../tables/checkInTable';
import { journalEntryTable } from '../tables/journalEntryTable';
import { planItemTable, planTable } from '../tables/planTables';
import { categoryTable, taskTable } from '../tables/taskTables';

export const COLLECTION_TABLES: Record<CollectionName, RecordTable> = {
  categories: categoryTable,
  tasks: taskTable,
  plans: planTable,
  planItems: planItemTable,
  checkIns: checkInTable,
  journalEntries: journalEntryTable,
};

const CHRONOLOGICAL_ORDER: Partial<Record<CollectionName, SQLiteColumn[]>> = {
  tasks: [tasks.createdAt],
  plans: [plans.date],
  checkIns: [checkIns.localDate, checkIns.at],
  journalEntries: [journalEntries.localDate, journalEntries.writtenAt],
};

/** Returns the ids of the live records, oldest first. */
export async function listRecordIds(reader: Reader, name: CollectionName): Promise<string[]> {
  const { table } = COLLECTION_TABLES[name];
  const rows = await reader.orm
    .select({ id: table.id })
    .from(table)
    .where(isNull(table.deletedAt))
    .orderBy(...(CHRONOLOGICAL_ORDER[name] ?? []), table.id);
  return rows.map((row) => row.id as string);
}

export type RowState = 'live' | 'deleted';

/** An id without a row is absent from the result. */
export async function findRowStates(
  reader: Reader,
  name: CollectionName,
  ids: readonly string[],
): Promise<Map<string, RowState>> {
  const { table } = COLLECTION_TABLES[name];
  const rows = await reader.orm
    .select({ id: table.id, deletedAt: table.deletedAt })
    .from(table)
    .where(isAnyOf(table.id, ids));
  return new Map(
    rows.map((row) => [row.id as string, row.deletedAt === null ? 'live' : 'deleted']),
  );
}
