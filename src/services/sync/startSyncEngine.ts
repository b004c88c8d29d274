import { getTableName } from 'drizzle-orm';
import { debounce, memoize } from 'lodash-es';
import { createSyncClient } from '../../api/createSyncClient';
import { subscribeToEvents } from '../../api/subscribeToEvents';
import { listTablesOfType } from '../../db/repositories/syncQueueRepository';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { SyncType } from '../../models/record';
import { hasSyncReason, SyncError } from '../../models/SyncError';
import type { TableName } from '../../models/tableName';
import type { PersistedStore } from '../../store/createPersistedStores';
import type { SyncQueueState } from '../../store/syncQueue';
import { IDLE_ACTIVITY, type SyncActivity, type SyncFailure } from '../../store/syncStatus';
import { combineSubscriptions } from '../combineSubscriptions';
import type { ServiceContext } from '../ServiceContext';
import { createBatchSize } from './createBatchSize';
import type { Credentials } from './createSessionStore';
import { createSyncScheduler } from './createSyncScheduler';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import type { SyncChannel } from './SyncChannel';

const DEBOUNCE_MS = 200;
const MAX_DEBOUNCE_MS = 2000;

export interface EngineOptions {
  credentials: Credentials;
  types: SyncType[];
  queue: PersistedStore<SyncQueueState>;
  onActivity(change: Partial<SyncActivity>): void;
  onUnauthorized(): void;
}

export interface SyncEngine {
  syncNow(): Promise<void>;
  /** Aborts the current request. The engine issues no request and no write after this call. */
  stop(): void;
}

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof SyncError)) {
    return 'storage';
  }
  return error.reason === 'unreachable' || error.reason === 'timeout' ? 'connection' : 'server';
}

/** Only a write that queues a row takes a revision. A refusal takes one too, and is no edit. */
function hasLocalEdit(changedTables: ReadonlySet<TableName>, type: SyncType): boolean {
  return (
    changedTables.has('revision_counter') &&
    !changedTables.has('refused_records') &&
    listTablesOfType(type).some(({ table }) => changedTables.has(getTableName(table) as TableName))
  );
}

async function syncChannel(channel: SyncChannel): Promise<void> {
  await pullRecords(channel);
  const { staleCount } = await pushRecords(channel);
  if (staleCount > 0) {
    await pullRecords(channel);
  }
}

/** Keeps `types` in sync for one session: after local edits, on foreground and on server events. */
export function startSyncEngine(
  { database, device }: ServiceContext,
  options: EngineOptions,
): SyncEngine {
  const { credentials, types, queue, onActivity } = options;
  const controller = new AbortController();
  const { signal } = controller;
  const client = createSyncClient(credentials, device.clock, signal);
  const getChannel = memoize((type: SyncType): SyncChannel => ({
    type,
    credentials,
    client,
    database,
    device,
    queue,
    signal,
    pullSize: createBatchSize(device.clock, type),
    pushSize: createBatchSize(device.clock, type),
    acceptedVersions: new Map(),
    reportProgress(progress) {
      if (!signal.aborted) {
        onActivity({ progress, failure: null });
      }
    },
  }));
  const scheduler = createSyncScheduler({
    signal,
    syncType: (type) => syncChannel(getChannel(type)),
    onStart: () => onActivity({ isSyncing: true }),
    onSuccess() {
      onActivity(IDLE_ACTIVITY);
      // The time is only displayed, so a failure to store it does not pause sync.
      queue.update({ lastSyncedAt: device.clock.getTime() }).catch(() => undefined);
    },
    onFailure(error) {
      if (hasSyncReason(error, 'unauthorized')) {
        options.onUnauthorized();
      } else {
        onActivity({ ...IDLE_ACTIVITY, failure: classifyFailure(error) });
      }
    },
  });
  const syncNow = (): Promise<void> => scheduler.syncNow(types);

  const editedTypes = new Set<SyncType>();
  const syncEditedTypes = debounce(
    () => {
      scheduler.requestSync([...editedTypes]);
      editedTypes.clear();
    },
    DEBOUNCE_MS,
    { maxWait: MAX_DEBOUNCE_MS },
  );

  function handleCommit(changedTables: ReadonlySet<TableName>): void {
    for (const type of types.filter((candidate) => hasLocalEdit(changedTables, candidate))) {
      editedTypes.add(type);
      syncEditedTypes();
    }
    if (device.lifecycle.getState() === 'background') {
      // Timers may not fire in the background.
      syncEditedTypes.flush();
    }
  }

  let closeSocket: Unsubscribe | null = null;
  function handleLifecycleChange(): void {
    if (device.lifecycle.getState() === 'background') {
      closeSocket?.();
      closeSocket = null;
      syncEditedTypes.flush();
    } else if (closeSocket === null) {
      closeSocket = subscribeToEvents(credentials, {
        // Events that were sent before the socket opened are lost.
        onOpen: () => void syncNow(),
        onChange: (type) => scheduler.requestSync(types.filter((enabled) => enabled === type)),
        // This detects a revoked session, and polls on a network that blocks WebSockets.
        onClose: () => scheduler.requestSync(types),
      });
      void syncNow();
    }
  }

  const unsubscribe = combineSubscriptions([
    database.subscribe(handleCommit),
    device.lifecycle.subscribe(handleLifecycleChange),
  ]);
  handleLifecycleChange();
  if (device.lifecycle.getState() === 'background') {
    void syncNow();
  }

  return {
    syncNow,
    stop() {
      controller.abort();
      unsubscribe();
      syncEditedTypes.cancel();
      closeSocket?.();
    },
  };
}
