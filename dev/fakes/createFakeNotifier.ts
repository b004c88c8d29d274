import type { Clock } from '../../src/device/Clock';
import type {
  LocalNotification,
  NotificationLabels,
  NotificationResponse,
  NotificationSettings,
  Notifier,
} from '../../src/device/Notifier';
import type { FakeContext } from './FakeContext';
import { createMemoryState, createStoredState } from './fakeState';
import { createResponder, type ResponseModeControls } from './responseMode';

export interface NotifierState extends NotificationSettings {
  /** The user's answer when `requestPermission` finds `notDetermined`. */
  promptAnswer: 'granted' | 'denied';
  /** Sorted by `fireAt`. */
  pending: LocalNotification[];
  displayed: LocalNotification[];
}

/** The calls since the app started, in order. */
export interface NotifierLog {
  scheduledIds: string[];
  cancelledIds: string[];
  firedIds: string[];
  permissionRequestCount: number;
  openedSettings: ('notifications' | 'exactAlarms')[];
  labels: NotificationLabels | null;
}

export interface FakeNotifier extends Notifier, ResponseModeControls {
  getState(): NotifierState;
  getLog(): NotifierLog;
  setPermission(permission: NotifierState['permission']): void;
  setPromptAnswer(answer: NotifierState['promptAnswer']): void;
  setAllowsExactAlarms(allowsExactAlarms: boolean): void;
  /** Acts on a displayed notification. Resolves when the handler has, or once it is queued. */
  sendResponse(id: string, action: NotificationResponse['action']): Promise<void>;
}

const IOS_MAX_PENDING_COUNT = 64;

function omitIds(notifications: LocalNotification[], ids: string[]): LocalNotification[] {
  return notifications.filter(({ id }) => !ids.includes(id));
}

export function createFakeNotifier(
  context: FakeContext,
  clock: Pick<Clock, 'getTime'>,
  maxPendingCount: number = IOS_MAX_PENDING_COUNT,
): FakeNotifier {
  const { controls, respond } = createResponder(context, 'notifier');
  const state = createStoredState<NotifierState>(context, 'notifier', {
    permission: 'notDetermined',
    promptAnswer: 'granted',
    allowsExactAlarms: true,
    pending: [],
    displayed: [],
  });
  const log = createMemoryState<NotifierLog>(context, {
    scheduledIds: [],
    cancelledIds: [],
    firedIds: [],
    permissionRequestCount: 0,
    openedSettings: [],
    labels: null,
  });
  const queuedResponses: NotificationResponse[] = [];
  let responseHandler: ((response: NotificationResponse) => Promise<void>) | null = null;

  /** Without permission a due notification is dropped, as on a phone. */
  function fireDueNotifications(): void {
    const { pending, displayed, permission } = state.get();
    const now = clock.getTime();
    const due = pending.filter(({ fireAt }) => fireAt <= now);
    if (due.length === 0) return;
    const fired = permission === 'granted' ? due : [];
    const firedIds = fired.map(({ id }) => id);
    state.update({
      pending: pending.slice(due.length),
      displayed: [...omitIds(displayed, firedIds), ...fired],
    });
    log.update({ firedIds: [...log.get().firedIds, ...firedIds] });
  }

  function addPending(notification: LocalNotification): void {
    const { id, fireAt } = notification;
    if (fireAt <= clock.getTime()) {
      throw new RangeError(`fireAt ${fireAt} of "${id}" is not after the time ${clock.getTime()}`);
    }
    const pending = [...omitIds(state.get().pending, [id]), notification];
    if (pending.length > maxPendingCount) {
      throw new RangeError(`Scheduling "${id}" exceeds maxPendingCount ${maxPendingCount}`);
    }
    state.update({ pending: pending.sort((first, second) => first.fireAt - second.fireAt) });
    log.update({ scheduledIds: [...log.get().scheduledIds, id] });
  }

  async function openSettings(page: NotifierLog['openedSettings'][number]): Promise<void> {
    log.update({ openedSettings: [...log.get().openedSettings, page] });
  }

  // Every tick of the fake clock is a change.
  context.changes.subscribe(fireDueNotifications);
  fireDueNotifications();

  return {
    ...controls,
    maxPendingCount,
    configure: async (labels) => log.update({ labels }),
    async getSettings() {
      const { permission, allowsExactAlarms } = state.get();
      return { permission, allowsExactAlarms };
    },
    async requestPermission() {
      const { permission, promptAnswer } = state.get();
      log.update({ permissionRequestCount: log.get().permissionRequestCount + 1 });
      if (permission === 'notDetermined') state.update({ permission: promptAnswer });
      return state.get().permission;
    },
    openNotificationSettings: () => openSettings('notifications'),
    openExactAlarmSettings: () => openSettings('exactAlarms'),
    schedule: (notification) => respond(() => addPending(notification)),
    listPending: () => respond(() => [...state.get().pending]),
    listDisplayed: () => respond(() => [...state.get().displayed]),
    cancel: (ids) =>
      respond(() => {
        const { pending, displayed } = state.get();
        state.update({ pending: omitIds(pending, ids), displayed: omitIds(displayed, ids) });
        log.update({ cancelledIds: [...log.get().cancelledIds, ...ids] });
      }),
    setResponseHandler(handler) {
      responseHandler = handler;
      queuedResponses.splice(0).forEach((response) => void handler(response));
      return () => {
        if (responseHandler === handler) responseHandler = null;
      };
    },
    getState: state.get,
    getLog: log.get,
    setPermission: (permission) => state.update({ permission }),
    setPromptAnswer: (promptAnswer) => state.update({ promptAnswer }),
    setAllowsExactAlarms: (allowsExactAlarms) => state.update({ allowsExactAlarms }),
    async sendResponse(id, action) {
      const { displayed } = state.get();
      const notification = displayed.find((candidate) => candidate.id === id);
      if (!notification) throw new Error(`No displayed notification has id "${id}"`);
      state.update({ displayed: omitIds(displayed, [id]) });
      if (responseHandler) await responseHandler({ action, notification });
      else queuedResponses.push({ action, notification });
    },
  };
}
