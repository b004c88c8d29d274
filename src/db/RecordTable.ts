import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ZodType } from 'zod';
import type { Content, SyncedRecord, SyncType } from '../models/record';
import type { Instant } from '../models/time';
import type { Transaction } from './createDatabase';

/** The columns of a synced row that never leave this device. */
export interface LocalState {
  /** The row's position in the sync queue; 0 for a pulled row. */
  localRevision: number;
  /** When this device learned of the deletion. Null for a live row and once the content is erased. */
  trashedAt: Instant | null;
  /** When a backup file restored the row. */
  restoredAt: Instant | null;
}

export type Stored<Entity extends SyncedRecord> = Entity & LocalState;

export type RecordKind = 'category' | 'task' | 'plan' | 'planItem' | 'checkIn' | 'journalEntry';

/** Describes one synced table to the code that is common to all of them. */
export interface RecordTable<Entity extends SyncedRecord = SyncedRecord> {
  kind: RecordKind;
  syncType: SyncType;
  table: SQLiteTable & Record<keyof Stored<SyncedRecord>, SQLiteColumn>;
  /** Validates a live record, and strips the local and derived columns. */
  schema: ZodType<Entity>;
  /** The content of a row that is erased, or that is known only from its tombstone. */
  emptyContent: Content<Entity>;
  /** Returns the columns that are computed from the content, such as `searchText`. */
  deriveColumns?(record: Entity): Record<string, string | number | null>;
  /** Maintains dependent tables in the transaction that wrote `rows`. */
  updateDependents?(transaction: Transaction, rows: Stored<Entity>[]): Promise<void>;
}
