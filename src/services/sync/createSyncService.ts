import { createStore } from 'zustand/vanilla';
import { raiseRevisionCounter } from '../../db/repositories/syncQueueRepository';
import type { Unsubscribe } from '../../device/Unsubscribe';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import { syncQueueDefinition, type SyncQueueState } from '../../store/syncQueue';
import {
  listEnabledTypes,
  syncSettingsDefinition,
  type SyncSettings,
  type SyncToggles,
} from '../../store/syncSettings';
import {
  IDLE_ACTIVITY,
  type PauseReason,
  type SyncAccount,
  type SyncActivity,
  type SyncStatus,
} from '../../store/syncStatus';
import { combineSubscriptions } from '../combineSubscriptions';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';
import { subscribeToForeground } from '../subscribeToForeground';
import { createAccountActions, type AccountActions } from './createAccountActions';
import { createSessionStore, type SessionState } from './createSessionStore';
import { createSignInFlow, type SignInFlow } from './createSignInFlow';
import { startSyncEngine, type SyncEngine } from './startSyncEngine';
import { countLocalRecords, countQueue, type LocalCounts, type QueueCounts } from './syncCounts';

export interface SyncService extends AccountActions {
  store: ReadonlyStore<SyncStatus>;
  settings: ReadonlyStore<SyncSettings>;
  queue: ReadonlyStore<SyncQueueState>;
  /** Must precede every other write at launch, because it raises the revision counter. */
  start(): Unsubscribe;
  /** Returns false, and changes nothing, when the user declines to confirm turning Journal on. */
  setToggles(changes: Partial<SyncToggles>): Promise<boolean>;
  /** Resolves when the enabled types are synced or sync is paused. It never rejects. */
  syncNow(): Promise<void>;
  createSignInFlow(): SignInFlow;
  /** Counts the enabled types only. */
  countQueue(): Promise<QueueCounts>;
  countLocalRecords(): Promise<LocalCounts>;
  /** Reads the session from the database and the keychain again. */
  reloadSession(): Promise<void>;
}

function describeAccount({ session, credentials }: SessionState): SyncAccount | null {
  if (session === null || session.isAccountDeleted) {
    return null;
  }
  const { email, serverUrl, keyId } = session;
  return { email, serverUrl, keyId, isSignedIn: credentials !== null };
}

export function createSyncService(context: ServiceContext & { locks: LockService }): SyncService {
  const { database, device, i18n, locks, persistedStores } = context;
  const settings = persistedStores.create(syncSettingsDefinition);
  const queue = persistedStores.create(syncQueueDefinition);
  const sessions = createSessionStore(context, queue);
  const store = createStore<SyncStatus>(() => ({
    account: null,
    pauseReason: null,
    isSyncing: false,
    progress: null,
  }));
  let activity = IDLE_ACTIVITY;
  let engine: SyncEngine | null = null;

  function getPauseReason(): PauseReason | null {
    const { isLoaded, credentials } = sessions.getState();
    if (listEnabledTypes(settings.getState()).length === 0) {
      return null;
    }
    if (!isLoaded) {
      return activity.failure;
    }
    if (credentials === null) {
      return 'signedOut';
    }
    return device.networkMonitor.isOnline() ? activity.failure : 'offline';
  }

  function publishActivity(change: Partial<SyncActivity>): void {
    activity = { ...activity, ...change };
    const { isSyncing, progress } = activity;
    store.setState({ isSyncing, progress, pauseReason: getPauseReason() });
  }

  function reportStorageFailure(): void {
    publishActivity({ ...IDLE_ACTIVITY, failure: 'storage' });
  }

  function stopEngine(): void {
    engine?.stop();
    engine = null;
  }

  /** An engine exists only while there is something to sync, so otherwise no request is possible. */
  function restartEngine(): void {
    stopEngine();
    publishActivity(IDLE_ACTIVITY);
    const { credentials } = sessions.getState();
    const types = listEnabledTypes(settings.getState());
    if (credentials !== null && types.length > 0 && device.networkMonitor.isOnline()) {
      engine = startSyncEngine(context, {
        credentials,
        types,
        queue,
        onActivity: publishActivity,
        onUnauthorized: () => void sessions.endSession().catch(reportStorageFailure),
      });
    }
  }

  async function initialize(): Promise<void> {
    const minRevision = Math.max(...Object.values(queue.getState().acknowledgedRevisions));
    await database.runTransaction((transaction) => raiseRevisionCounter(transaction, minRevision));
    await sessions.load();
  }

  /** A failure, such as a locked keychain, is retried on foreground and by `syncNow`. */
  async function initializeIfSignedOut(): Promise<void> {
    if (sessions.getState().credentials === null) {
      await initialize().catch(reportStorageFailure);
    }
  }

  function start(): Unsubscribe {
    void initializeIfSignedOut();
    return combineSubscriptions([
      sessions.subscribe((state) => {
        store.setState({ account: describeAccount(state) });
        restartEngine();
      }),
      settings.subscribe((state, previous) => {
        if (state.toggles !== previous.toggles) {
          restartEngine();
        }
      }),
      device.networkMonitor.subscribe(restartEngine),
      subscribeToForeground(device.lifecycle, () => void initializeIfSignedOut()),
      stopEngine,
    ]);
  }

  async function setToggles(changes: Partial<SyncToggles>): Promise<boolean> {
    const enablesJournal = changes.journal === true && !settings.getState().toggles.journal;
    if (enablesJournal && !(await locks.confirmIdentity(i18n.t('sync:identity.syncJournal')))) {
      return false;
    }
    await settings.update(({ toggles }) => ({ toggles: { ...toggles, ...changes } }));
    return true;
  }

  return {
    ...createAccountActions(context, sessions, settings),
    store,
    settings,
    queue,
    start,
    setToggles,
    async syncNow() {
      await initializeIfSignedOut();
      await engine?.syncNow();
    },
    createSignInFlow: () => createSignInFlow(context, sessions, settings),
    countQueue: () => countQueue(database, listEnabledTypes(settings.getState()), queue.getState()),
    countLocalRecords: () => countLocalRecords(database, locks.store.getState()),
    reloadSession: sessions.load,
  };
}
