import { v4 as createUuidV4, v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';

const ID_NAMESPACE = '6f1d0c52-3b7e-4a0d-9c55-8e2a41b7d9f3';
const EARLIEST_INSTANT = Date.UTC(1000, 0, 2);
const LATEST_INSTANT = Date.UTC(9999, 11, 30);
const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const idSchema = z.uuid().lowercase();
export const instantSchema = z.int().min(EARLIEST_INSTANT).max(LATEST_INSTANT);
export const calendarDateSchema = z.iso.date();
export const utcOffsetSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);

export const syncedRecordSchema = z.object({
  id: idSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

/** A record before the write that sets its timestamps. */
export type Draft<Entity extends SyncedRecord> = Omit<Entity, 'updatedAt' | 'deletedAt'>;

/** The fields that a tombstone does not carry. */
export type Content<Entity extends SyncedRecord> = Omit<Entity, keyof SyncedRecord>;

export const SYNC_TYPES = ['tasks', 'checkins', 'plan', 'journal'] as const;
export type SyncType = (typeof SYNC_TYPES)[number];

export function createId(): string {
  return createUuidV4();
}

/** Returns the same id for the same `name` on every device. */
export function deriveId(name: string): string {
  return createUuidV5(name, ID_NAMESPACE);
}
