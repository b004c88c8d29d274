import { keyBy } from 'lodash-es';
import type { Transaction } from '../../db/createDatabase';
import type { RecordTable, Stored } from '../../db/RecordTable';
import { keepReplacedText } from '../../db/repositories/journalVersionRepository';
import { findRows, queueRows, writeRows } from '../../db/repositories/recordRepository';
import type { JournalEntry } from '../../models/journalEntry';
import { isGeneratedWrite } from '../../models/occurrence';
import type { SyncedRecord } from '../../models/record';
import type { Instant } from '../../models/time';

type Row = Stored<SyncedRecord>;

function buildPulledRow(
  recordTable: RecordTable,
  local: Row | undefined,
  pulled: SyncedRecord,
  now: Instant,
): Row {
  const localState = { localRevision: 0, trashedAt: null, restoredAt: local?.restoredAt ?? null };
  if (pulled.deletedAt === null) {
    return { ...pulled, ...localState };
  }
  // An occurrence that was taken back is no deletion by the user, so it is not restorable.
  if (local === undefined || (recordTable.kind === 'task' && isGeneratedWrite(pulled, now))) {
    return { ...recordTable.emptyContent, ...pulled, ...localState };
  }
  const trashedAt = local.deletedAt === null ? now : local.trashedAt;
  return { ...local, ...pulled, ...localState, trashedAt };
}

/**
 * Applies each pulled record whose `updatedAt` is the same as its row's, or later. Rows above
 * `lastSentRevision` hold an edit that no server has acknowledged.
 */
export async function mergeRecords(
  transaction: Transaction,
  recordTable: RecordTable,
  pulledRecords: SyncedRecord[],
  lastSentRevision: number,
): Promise<void> {
  const ids = pulledRecords.map((record) => record.id);
  const localRows = keyBy(await findRows(transaction, recordTable, ids), 'id');
  const pulledRows: Row[] = [];
  const restoredRows: Row[] = [];

  for (const pulled of pulledRecords) {
    const local = localRows[pulled.id];
    if (local !== undefined) {
      if (pulled.updatedAt < local.updatedAt) {
        continue;
      }
      const { restoredAt } = local;
      const deletesLiveRow = pulled.deletedAt !== null && local.deletedAt === null;
      if (deletesLiveRow && restoredAt !== null && pulled.updatedAt < restoredAt) {
        restoredRows.push({ ...local, updatedAt: restoredAt });
        continue;
      }
      if (recordTable.kind === 'journalEntry' && pulled.deletedAt === null) {
        const cause = local.localRevision > lastSentRevision ? 'syncConflict' : 'sync';
        const stored = local as Stored<JournalEntry>;
        await keepReplacedText(transaction, stored, pulled as JournalEntry, cause);
      }
    }
    pulledRows.push(buildPulledRow(recordTable, local, pulled, transaction.now));
  }

  await writeRows(transaction, recordTable, pulledRows);
  await queueRows(transaction, recordTable, restoredRows);
}
