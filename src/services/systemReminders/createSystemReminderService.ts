import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import {
  buildPendingLink,
  deleteLink,
  findLink,
  listActiveLinks,
  listChangedLinks,
} from '../../db/repositories/reminderLinkRepository';
import type { RemindersAccess } from '../../device/SystemReminders';
import type { Unsubscribe } from '../../device/Unsubscribe';
import { DAY_MS } from '../../models/time';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import {
  systemReminderSettingsDefinition,
  type SystemReminderSettings,
} from '../../store/systemReminders';
import { combineSubscriptions } from '../combineSubscriptions';
import { createReconciler } from '../createReconciler';
import { subscribeToForeground } from '../subscribeToForeground';
import { reconcileLink, type LinkDependencies } from './reconcileLink';

/** How long after a completion the reminders app is still checked for a reopening. */
const COMPLETED_LINK_POLL_PERIOD_MS = 30 * DAY_MS;

export interface SystemReminderService {
  store: ReadonlyStore<{ access: RemindersAccess }>;
  settings: ReadonlyStore<SystemReminderSettings>;
  /** Asks for access if it was never asked for, and resolves with whether it is granted. */
  connect(): Promise<boolean>;
  /** Pauses the reconciliation. The links and their reminders stay. */
  disconnect(): Promise<void>;
  refreshAccess(): Promise<void>;
  isLinked(taskId: string): Promise<boolean>;
  /** Creates or removes the task's reminder. Rejects, and changes nothing, when that fails. */
  setLinked(taskId: string, options: { isLinked: boolean }): Promise<void>;
  /** Reads the reminders app, and resolves once every link is reconciled. */
  reconcile(): Promise<void>;
  start(): Unsubscribe;
}

export function createSystemReminderService(dependencies: LinkDependencies): SystemReminderService {
  const { database, device, persistedStores } = dependencies;
  const store = createStore<{ access: RemindersAccess }>(() => ({ access: 'notDetermined' }));
  const settings = persistedStores.create(systemReminderSettingsDefinition);
  const linkMutex = new Mutex();
  /** The reminders app can change only while this app is away, so a commit does not poll it. */
  let shouldPoll = true;

  async function refreshAccess(): Promise<void> {
    store.setState({ access: await device.systemReminders.getAccess() });
  }

  async function reconcileLinks(): Promise<void> {
    const isPolling = shouldPoll;
    shouldPoll = false;
    if (isPolling) {
      await refreshAccess();
    }
    if (!settings.getState().isConnected || store.getState().access !== 'granted') {
      return;
    }
    const links = await (isPolling
      ? listActiveLinks(database, device.clock.getTime() - COMPLETED_LINK_POLL_PERIOD_MS)
      : listChangedLinks(database));
    for (const link of links) {
      // A link that fails stays unreconciled for the next run, and must not block the others.
      await reconcileLink(dependencies, link).catch(() => undefined);
    }
  }

  const reconciler = createReconciler(dependencies, ['tasks', 'reminder_links'], () =>
    linkMutex.runExclusive(reconcileLinks),
  );

  function reconcile(): Promise<void> {
    shouldPoll = true;
    return reconciler.run();
  }

  async function connect(): Promise<boolean> {
    const access = await device.systemReminders.requestAccess();
    store.setState({ access });
    if (access === 'granted' && !settings.getState().isConnected) {
      await settings.update({ isConnected: true });
      void reconcile();
    }
    return access === 'granted';
  }

  async function setLinked(taskId: string, { isLinked }: { isLinked: boolean }): Promise<void> {
    const link = await findLink(database, taskId);
    if (isLinked && link === null) {
      if (!(await connect())) {
        throw new Error(`Cannot link taskId ${taskId}: access is ${store.getState().access}`);
      }
      await reconcileLink(dependencies, buildPendingLink(taskId));
    }
    if (!isLinked && link !== null) {
      if (link.linkId !== null) {
        await device.systemReminders.remove(link.linkId);
      }
      await database.runTransaction((transaction) => deleteLink(transaction, taskId));
    }
  }

  return {
    store,
    settings,
    connect,
    disconnect: () => settings.update({ isConnected: false }),
    refreshAccess,
    isLinked: async (taskId) => (await findLink(database, taskId)) !== null,
    setLinked: (taskId, options) => linkMutex.runExclusive(() => setLinked(taskId, options)),
    reconcile,
    start: () =>
      combineSubscriptions([
        subscribeToForeground(device.lifecycle, () => void reconcile()),
        reconciler.start(),
      ]),
  };
}
