import type { RecordTable, Stored } from '../../src/db/RecordTable';
import { deleteRecords, findRows, saveRecords } from '../../src/db/repositories/recordRepository';
import { journalVersions } from '../../src/db/schema/journal';
import { isOpenTask, tasks } from '../../src/db/schema/tasks';
import type { Draft, SyncedRecord } from '../../src/models/record';
import type { TestApp } from '../createTestApp';

/** Saves `drafts` as the user's edit, at the device's time. */
export function saveDrafts<Entity extends SyncedRecord>(
  app: TestApp,
  table: RecordTable<Entity>,
  ...drafts: Draft<Entity>[]
): Promise<Entity[]> {
  return app.database.runTransaction((transaction) => saveRecords(transaction, table, drafts));
}

export function deleteRecord(app: TestApp, table: RecordTable, id: string): Promise<void> {
  return app.database.runTransaction((transaction) => deleteRecords(transaction, table, [id]));
}

/** Returns the row, which can be a tombstone. */
export async function readRow<Entity extends SyncedRecord>(
  app: TestApp,
  table: RecordTable<Entity>,
  id: string,
): Promise<Stored<Entity> | undefined> {
  const [row] = await findRows(app.database, table, [id]);
  return row;
}

export function listEarlierVersions(
  app: TestApp,
): Promise<(typeof journalVersions.$inferSelect)[]> {
  return app.database.orm.select().from(journalVersions);
}

export async function listOpenTaskIds(app: TestApp): Promise<string[]> {
  const rows = await app.database.orm.select({ id: tasks.id }).from(tasks).where(isOpenTask);
  return rows.map((row) => row.id);
}
