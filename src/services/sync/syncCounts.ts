import { sum } from 'lodash-es';
import type { Reader } from '../../db/createDatabase';
import { countQuarantinedRecords } from '../../db/repositories/quarantineRepository';
import {
  countLiveRows,
  countQueuedRows,
  countRefusedRows,
} from '../../db/repositories/syncQueueRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { planTable } from '../../db/tables/planTables';
import { taskTable } from '../../db/tables/taskTables';
import type { SyncType } from '../../models/record';
import type { SyncQueueState } from '../../store/syncQueue';

export interface QueueCounts {
  /** Includes the refused rows. */
  waitingCount: number;
  refusedCount: number;
  quarantinedCount: number;
}

/** The number of tasks, check-ins, plans and journal entries on this device; null when locked. */
export type LocalCounts = Record<SyncType, number | null>;

export async function countQueue(
  reader: Reader,
  types: SyncType[],
  { acknowledgedRevisions }: SyncQueueState,
): Promise<QueueCounts> {
  const sumOverTypes = async (count: typeof countQueuedRows): Promise<number> =>
    sum(await Promise.all(types.map((type) => count(reader, type, acknowledgedRevisions[type]))));
  return {
    waitingCount: await sumOverTypes(countQueuedRows),
    refusedCount: await sumOverTypes(countRefusedRows),
    quarantinedCount: await countQuarantinedRecords(reader, types),
  };
}

export async function countLocalRecords(
  reader: Reader,
  { isJournalLocked }: { isJournalLocked: boolean },
): Promise<LocalCounts> {
  return {
    tasks: await countLiveRows(reader, taskTable),
    checkins: await countLiveRows(reader, checkInTable),
    plan: await countLiveRows(reader, planTable),
    journal: isJournalLocked ? null : await countLiveRows(reader, journalEntryTable),
  };
}
