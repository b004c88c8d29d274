import { eq } from 'drizzle-orm';
import type { SyncType } from '../../models/record';
import type { Reader, Transaction } from '../createDatabase';
import { quarantinedRecords, refusedRecords, syncCursors, syncSession } from '../schema/sync';

export type StoredSession = typeof syncSession.$inferSelect;

export async function findSession(reader: Reader): Promise<StoredSession | null> {
  return (await reader.orm.select().from(syncSession).get()) ?? null;
}

/** Stores `session`, and discards the cursors and failures of the previous one. */
export async function replaceSession({ orm }: Transaction, session: StoredSession): Promise<void> {
  for (const table of [syncSession, syncCursors, quarantinedRecords, refusedRecords]) {
    await orm.delete(table);
  }
  await orm.insert(syncSession).values(session);
}

export async function getCursor(reader: Reader, type: SyncType): Promise<number> {
  const row = await reader.orm.select().from(syncCursors).where(eq(syncCursors.type, type)).get();
  return row?.cursor ?? 0;
}

export async function saveCursor(
  { orm }: Transaction,
  type: SyncType,
  cursor: number,
): Promise<void> {
  await orm
    .insert(syncCursors)
    .values({ type, cursor })
    .onConflictDoUpdate({ target: syncCursors.type, set: { cursor } });
}
