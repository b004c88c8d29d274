import { createStore } from 'zustand/vanilla';
import { findReminderTasks, saveSnooze } from '../../db/repositories/reminderRepository';
import type {
  NotificationAction,
  NotificationResponse,
  NotificationSettings,
} from '../../device/Notifier';
import type { Unsubscribe } from '../../device/Unsubscribe';
import { createFormatter } from '../../i18n/createFormatter';
import { MINUTE_MS, SECOND_MS } from '../../models/time';
import type { ReadonlyStore } from '../../store/createPersistedStores';
import { reminderSettingsDefinition, type CheckInReminder } from '../../store/reminders';
import { combineSubscriptions } from '../combineSubscriptions';
import { createReconciler } from '../createReconciler';
import type { DeepLinkService } from '../deepLinks/createDeepLinkService';
import type { LockService } from '../locks/createLockService';
import type { ServiceContext } from '../ServiceContext';
import { subscribeToSelection } from '../subscribeToSelection';
import type { TaskService } from '../tasks/createTaskService';
import type { FailedAction } from './planNotifications';
import { reconcileNotifications } from './reconcileNotifications';

export const SNOOZE_MINUTE_COUNT = 10;
/** A notification must still be in the future when the reconciliation schedules it. */
const FAILURE_NOTICE_DELAY_MS = 10 * SECOND_MS;

interface ReminderDependencies extends ServiceContext {
  deepLinks: DeepLinkService;
  locks: LockService;
  tasks: TaskService;
}

export interface ReminderService {
  /** The system's settings, as of the latest reconciliation. */
  store: ReadonlyStore<NotificationSettings>;
  settings: ReadonlyStore<CheckInReminder>;
  /** Shows the system's prompt if it was never shown. It never rejects. */
  requestPermissionIfNeeded(): Promise<void>;
  updateCheckInReminder(change: Partial<CheckInReminder>): Promise<void>;
  /** Resolves once the notifications agree with the database. It never rejects. */
  reconcile(): Promise<void>;
  start(): Unsubscribe;
}

export function createReminderService(dependencies: ReminderDependencies): ReminderService {
  const { database, deepLinks, device, i18n, locks, persistedStores, tasks } = dependencies;
  const { clock, lifecycle, notifier } = device;
  const formatter = createFormatter(device.locale, i18n.t);
  const settings = persistedStores.create(reminderSettingsDefinition);
  const store = createStore<NotificationSettings>(() => ({
    permission: 'notDetermined',
    allowsExactAlarms: true,
  }));
  let isConfigured = false;
  /** In memory, because the usual cause of a failed action is that nothing can be stored. */
  let failedActions: FailedAction[] = [];
  let permissionRequest: Promise<void> | null = null;
  /** When the nearest notification fires, and the UTC offset that it was planned with. */
  let schedule = { nextFireAt: Infinity, utcOffset: 0 };

  async function configureNotifier(): Promise<void> {
    await notifier.configure({
      categoryNames: {
        task: i18n.t('reminders:notification.taskChannel'),
        checkIn: i18n.t('reminders:notification.checkInChannel'),
      },
      actionTitles: {
        complete: i18n.t('reminders:notification.complete'),
        snooze: i18n.t('reminders:notification.snooze'),
      },
    });
    isConfigured = true;
  }

  async function reconcile(): Promise<void> {
    const systemSettings = await notifier.getSettings();
    store.setState(systemSettings);
    if (!isConfigured) {
      await configureNotifier();
    }
    const { usesExactAlarms, ...checkInReminder } = settings.getState();
    const { hidesContentOutsideApp: isContentHidden, isAppLocked } = locks.store.getState();
    const now = clock.getTime();
    failedActions = failedActions.filter(({ fireAt }) => fireAt > now);
    const reschedulesAll = usesExactAlarms !== systemSettings.allowsExactAlarms;
    const [nearest] = await reconcileNotifications(
      notifier,
      {
        ...checkInReminder,
        reader: database,
        i18n,
        formatter,
        zone: clock,
        now,
        isContentHidden,
        failedActions,
      },
      { reschedulesAll },
    );
    schedule = { nextFireAt: nearest?.fireAt ?? Infinity, utcOffset: clock.getUtcOffset(now) };
    if (reschedulesAll) {
      await settings.update({ usesExactAlarms: systemSettings.allowsExactAlarms });
    }
    // The first reminder can also arrive by sync or import, where no form asks for permission.
    const canPrompt = lifecycle.getState() === 'active' && !isAppLocked;
    if (nearest !== undefined && systemSettings.permission === 'notDetermined' && canPrompt) {
      void requestPermissionIfNeeded();
    }
  }

  const reconciler = createReconciler(
    dependencies,
    ['tasks', 'check_ins', 'reminder_snoozes'],
    reconcile,
  );

  async function requestPermission(): Promise<void> {
    let { permission } = await notifier.getSettings();
    if (permission === 'notDetermined') {
      permission = await notifier.requestPermission();
      // iOS can refuse to schedule before the user has answered.
      await reconciler.run();
    }
    store.setState({ permission });
  }

  function requestPermissionIfNeeded(): Promise<void> {
    permissionRequest ??= requestPermission()
      .catch(() => undefined)
      .finally(() => {
        permissionRequest = null;
      });
    return permissionRequest;
  }

  function snoozeTask(taskId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const [task] = await findReminderTasks(transaction, [taskId]);
      if (task !== undefined && task.remindAt !== null) {
        const fireAt = transaction.now + SNOOZE_MINUTE_COUNT * MINUTE_MS;
        await saveSnooze(transaction, { taskId, remindAt: task.remindAt, fireAt });
      }
    });
  }

  async function applyAction(taskId: string, action: NotificationAction): Promise<void> {
    try {
      await (action === 'complete' ? tasks.completeTask(taskId) : snoozeTask(taskId));
    } catch {
      failedActions.push({ taskId, action, fireAt: clock.getTime() + FAILURE_NOTICE_DELAY_MS });
    }
  }

  async function handleResponse({ action, notification }: NotificationResponse): Promise<void> {
    const { taskId } = notification;
    if (taskId === null) {
      deepLinks.openLink({ target: 'check-in' });
    } else if (action === 'open') {
      deepLinks.openLink({ target: 'task', id: taskId });
    } else {
      await applyAction(taskId, action);
      // Android can leave a notification on screen after one of its actions.
      await notifier.cancel([notification.id]).catch(() => undefined);
    }
    // With the app closed, the process may end as soon as this resolves.
    await reconciler.run();
  }

  function reconcileWhenOutdated(): void {
    const now = clock.getTime();
    if (now >= schedule.nextFireAt || clock.getUtcOffset(now) !== schedule.utcOffset) {
      void reconciler.run();
    }
  }

  return {
    store,
    settings,
    requestPermissionIfNeeded,
    updateCheckInReminder: (change) => settings.update(change),
    reconcile: reconciler.run,
    start: () =>
      combineSubscriptions([
        reconciler.start(),
        settings.subscribe(() => void reconciler.run()),
        subscribeToSelection(locks.store, (state) => state.hidesContentOutsideApp, reconciler.run),
        clock.subscribe(reconcileWhenOutdated),
        notifier.setResponseHandler(handleResponse),
      ]),
  };
}
