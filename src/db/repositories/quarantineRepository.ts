import { and, eq, inArray, ne } from 'drizzle-orm';
import type { SyncType } from '../../models/record';
import { isAnyOf } from '../conditions';
import type { Reader, Transaction } from '../createDatabase';
import { quarantinedRecords } from '../schema/sync';

export type QuarantinedRecord = typeof quarantinedRecords.$inferSelect;

/** Releases the records that have `releasedIds`, and then stores `records`. */
export async function updateQuarantine(
  { orm }: Transaction,
  type: SyncType,
  releasedIds: string[],
  records: QuarantinedRecord[],
): Promise<void> {
  await orm
    .delete(quarantinedRecords)
    .where(and(eq(quarantinedRecords.type, type), isAnyOf(quarantinedRecords.id, releasedIds)));
  if (records.length > 0) {
    await orm.insert(quarantinedRecords).values(records).onConflictDoNothing();
  }
}

/** Returns the records that a version other than `appVersion` quarantined. */
export function listRetryableRecords(
  reader: Reader,
  type: SyncType,
  appVersion: string,
  limit: number,
): Promise<QuarantinedRecord[]> {
  return reader.orm
    .select()
    .from(quarantinedRecords)
    .where(and(eq(quarantinedRecords.type, type), ne(quarantinedRecords.appVersion, appVersion)))
    .limit(limit);
}

export function countQuarantinedRecords(reader: Reader, types: SyncType[]): Promise<number> {
  return reader.orm.$count(quarantinedRecords, inArray(quarantinedRecords.type, types));
}
