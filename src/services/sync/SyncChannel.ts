import type { SyncClient } from '../../api/createSyncClient';
import type { Database, Transaction } from '../../db/createDatabase';
import type { DeviceAdapters } from '../../device/DeviceAdapters';
import type { SyncType } from '../../models/record';
import type { PersistedStore } from '../../store/createPersistedStores';
import type { SyncQueueState } from '../../store/syncQueue';
import type { SyncProgress } from '../../store/syncStatus';
import type { BatchSize } from './createBatchSize';
import type { Credentials } from './createSessionStore';

/** What pulling and pushing one record type need, for the lifetime of one sync engine. */
export interface SyncChannel {
  type: SyncType;
  credentials: Credentials;
  client: SyncClient;
  database: Database;
  device: DeviceAdapters;
  queue: PersistedStore<SyncQueueState>;
  /** Aborts when the engine stops. No write may be issued after that. */
  signal: AbortSignal;
  pullSize: BatchSize;
  pushSize: BatchSize;
  /** The `updatedAt` of each record that the server has accepted and not yet returned, by id. */
  acceptedVersions: Map<string, string>;
  reportProgress(progress: SyncProgress): void;
}

export function assertRunning({ signal }: SyncChannel): void {
  if (signal.aborted) {
    throw new Error('the sync engine is stopped');
  }
}

/** Transactions commit in call order, so none of these follows a sign-out or an erasure. */
export function commitIfRunning(
  channel: SyncChannel,
  work: (transaction: Transaction) => Promise<unknown>,
): Promise<unknown> {
  assertRunning(channel);
  return channel.database.runTransaction(work);
}

export function getAcknowledgedRevision({ queue, type }: SyncChannel): number {
  return queue.getState().acknowledgedRevisions[type];
}
