import type { WireRecord } from '../../api/createSyncClient';
import {
  countQueuedRows,
  deferRefusedRow,
  deferRow,
  getLatestRevision,
  listQueuedRows,
  type QueuedRow,
} from '../../db/repositories/syncQueueRepository';
import { hasSyncReason } from '../../models/SyncError';
import { createYielder } from '../createYielder';
import { encryptRecord } from './recordCipher';
import {
  assertRunning,
  commitIfRunning,
  getAcknowledgedRevision,
  type SyncChannel,
} from './SyncChannel';

interface BatchItem extends QueuedRow {
  wireRecord: WireRecord;
}

async function readBatch(channel: SyncChannel, lastRevision: number): Promise<BatchItem[]> {
  const { credentials, database, device, pushSize, type } = channel;
  const queuedRows = await listQueuedRows(database, type, {
    firstRevision: getAcknowledgedRevision(channel) + 1,
    lastRevision,
    limit: pushSize.getRecordCount(),
  });
  const batch: BatchItem[] = [];
  const yieldIfDue = createYielder(device.clock);
  let byteCount = 0;
  for (const queued of queuedRows) {
    const wireRecord = encryptRecord(credentials, queued.recordTable, queued.row);
    byteCount += wireRecord.payload.length;
    if (batch.length > 0 && byteCount > pushSize.getByteCount()) {
      break;
    }
    batch.push({ ...queued, wireRecord });
    await yieldIfDue();
  }
  return batch;
}

async function acknowledgeBatch(channel: SyncChannel, batch: BatchItem[]): Promise<void> {
  const revision = Math.max(...batch.map((item) => item.row.localRevision));
  assertRunning(channel);
  await channel.queue.update(({ acknowledgedRevisions }) => ({
    acknowledgedRevisions: { ...acknowledgedRevisions, [channel.type]: revision },
  }));
}

/** Returns the number of stale records. A record that the server refuses blocks no other. */
async function sendBatch(
  channel: SyncChannel,
  batch: BatchItem[],
  options: { hasMore: boolean },
): Promise<number> {
  const { acceptedVersions, client, pushSize, type } = channel;
  const onlyItem = batch.length === 1 ? batch[0] : undefined;
  try {
    const wireRecords = batch.map((item) => item.wireRecord);
    const { staleIds } = await pushSize.measureRequest({
      recordCount: batch.length,
      send: () => client.pushRecords(type, wireRecords),
      hasMore: () => options.hasMore,
    });
    await acknowledgeBatch(channel, batch);
    wireRecords.forEach(({ id, updatedAt }) => acceptedVersions.set(id, updatedAt));
    staleIds.forEach((id) => acceptedVersions.delete(id));
    return staleIds.length;
  } catch (error) {
    if (onlyItem !== undefined && hasSyncReason(error, 'timeout')) {
      // The record may be too large for this link, so the next run sends the others first.
      await commitIfRunning(channel, (transaction) => deferRow(transaction, onlyItem));
    }
    if (!hasSyncReason(error, 'refused')) {
      throw error;
    }
  }

  if (onlyItem !== undefined) {
    await commitIfRunning(channel, (transaction) => deferRefusedRow(transaction, onlyItem));
    return 0;
  }
  let staleCount = 0;
  for (const item of batch) {
    staleCount += await sendBatch(channel, [item], { hasMore: false });
  }
  return staleCount;
}

/** Pushes the rows that are queued now, in revision order, and counts the stale ones. */
export async function pushRecords(channel: SyncChannel): Promise<{ staleCount: number }> {
  const { database, type } = channel;
  const lastRevision = await getLatestRevision(database);
  const totalCount = await countQueuedRows(database, type, getAcknowledgedRevision(channel));
  let doneCount = 0;
  let staleCount = 0;

  for (;;) {
    const batch = await readBatch(channel, lastRevision);
    if (batch.length === 0) {
      return { staleCount };
    }
    doneCount += batch.length;
    const hasMore = doneCount < totalCount;
    staleCount += await sendBatch(channel, batch, { hasMore });
    if (hasMore) {
      channel.reportProgress({ direction: 'upload', type, doneCount, totalCount });
    }
  }
}
