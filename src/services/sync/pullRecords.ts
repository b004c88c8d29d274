import type { WireRecord } from '../../api/createSyncClient';
import {
  listRetryableRecords,
  updateQuarantine,
  type QuarantinedRecord,
} from '../../db/repositories/quarantineRepository';
import { listTablesOfType } from '../../db/repositories/syncQueueRepository';
import { getCursor, saveCursor } from '../../db/repositories/syncSessionRepository';
import { createYielder } from '../createYielder';
import { mergeRecords } from './mergeRecords';
import { decryptRecord, type DecryptedRecord } from './recordCipher';
import { commitIfRunning, getAcknowledgedRevision, type SyncChannel } from './SyncChannel';

/** Merges `wireRecords`, quarantines the unreadable ones and saves `cursor`, all atomically. */
async function applyPage(
  channel: SyncChannel,
  wireRecords: WireRecord[],
  cursor: number,
): Promise<void> {
  const { acceptedVersions, credentials, device, type } = channel;
  const { appVersion } = device.configuration;
  const decryptedRecords: DecryptedRecord[] = [];
  const unreadableRecords: QuarantinedRecord[] = [];
  const yieldIfDue = createYielder(device.clock);
  for (const wireRecord of wireRecords) {
    // The server returns this device's own pushes too, and those need no decryption.
    const isOwnPush = acceptedVersions.get(wireRecord.id) === wireRecord.updatedAt;
    acceptedVersions.delete(wireRecord.id);
    if (isOwnPush) {
      continue;
    }
    const decrypted = decryptRecord(credentials, type, wireRecord);
    if (decrypted === null) {
      unreadableRecords.push({ ...wireRecord, type, appVersion });
    } else {
      decryptedRecords.push(decrypted);
    }
    await yieldIfDue();
  }

  const lastSentRevision = Math.max(
    getAcknowledgedRevision(channel),
    credentials.lastResendRevision,
  );
  await commitIfRunning(channel, async (transaction) => {
    for (const recordTable of listTablesOfType(type)) {
      const records = decryptedRecords
        .filter((decrypted) => decrypted.recordTable === recordTable)
        .map((decrypted) => decrypted.record);
      await mergeRecords(transaction, recordTable, records, lastSentRevision);
    }
    const ids = wireRecords.map((record) => record.id);
    await updateQuarantine(transaction, type, ids, unreadableRecords);
    await saveCursor(transaction, type, cursor);
  });
}

async function retryQuarantinedRecords(channel: SyncChannel, cursor: number): Promise<void> {
  const { database, device, type, pullSize } = channel;
  for (;;) {
    const { appVersion } = device.configuration;
    const limit = pullSize.getRecordCount();
    const records = await listRetryableRecords(database, type, appVersion, limit);
    if (records.length === 0) {
      return;
    }
    await applyPage(channel, records, cursor);
  }
}

/** Applies every record that the server stored after this device's cursor. */
export async function pullRecords(channel: SyncChannel): Promise<void> {
  const { client, database, type, pullSize } = channel;
  let cursor = await getCursor(database, type);
  let doneCount = 0;
  await retryQuarantinedRecords(channel, cursor);

  for (;;) {
    const recordCount = pullSize.getRecordCount();
    const page = await pullSize.measureRequest({
      recordCount,
      send: () => client.pullRecords(type, cursor, recordCount),
      hasMore: (response) => response.hasMore,
    });
    if (page.records.length === 0) {
      return;
    }
    await applyPage(channel, page.records, page.cursor);
    if (!page.hasMore) {
      return;
    }
    cursor = page.cursor;
    doneCount += page.records.length;
    channel.reportProgress({ direction: 'download', type, doneCount });
  }
}
