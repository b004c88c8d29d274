import { EventEmitter } from 'node:events';
import { createFakeKeyValueStore } from '../../../../dev/fakes/createFakeKeyValueStore';
import { createFakeContext } from '../../../../dev/fakes/FakeContext';
import { createNativeStub } from '../../../../test/phone/createNativeStub';
import { waitUntil } from '../../../../test/waitUntil';
import { HOUR_MS } from '../../../models/time';

// Notifee validates the options of the other platform too when this is set.
globalThis.__DEV__ = true;

const EVENT_NAME = 'app.notifee.notification-event';
const PRESS = 1;
const ACTION_PRESS = 2;
const DELIVERED = 3;
const LABELS = {
  categoryNames: { task: 'Task reminders', checkIn: 'Check-in reminder' },
  actionTitles: { complete: 'Complete', snooze: 'Snooze' },
};
const REMINDER = {
  id: 'task-1',
  category: 'task',
  title: 'Compare <b> & <i>',
  body: 'Due 15:00',
  fireAt: Date.parse('2099-03-10T15:00:00Z'),
  taskId: '1',
};

/** Loads Notifee's own JavaScript, with its validators, over a stub of its native module. */
async function loadNotifier(os, { alarm = 1, authorizationStatus = 1, initialDetail = null } = {}) {
  const settings = { authorizationStatus, android: { alarm } };
  const pending = [];
  const stub = createNativeStub({
    createTriggerNotification: async (notification, trigger) =>
      pending.push({ notification, trigger }),
    getTriggerNotifications: async () => pending,
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    getInitialNotification: async () => initialDetail,
  });
  const nativeModule = new Proxy(stub, {
    get: (target, name) => (name === 'ANDROID_API_LEVEL' ? 34 : target[name]),
  });
  const nativeEvents = new EventEmitter();
  const headlessTasks = {};

  jest.resetModules();
  jest.doMock('react-native/Libraries/vendor/emitter/EventEmitter', () => EventEmitter);
  jest.doMock('react-native', () => ({
    Platform: { OS: os, Version: 34 },
    NativeModules: { NotifeeApiModule: nativeModule },
    NativeEventEmitter: jest.fn(() => nativeEvents),
    AppRegistry: { registerHeadlessTask: (name, getTask) => (headlessTasks[name] = getTask) },
  }));
  const { createNotifier } = jest.requireActual('./createNotifier');
  const zone = { getUtcOffset: jest.fn(() => 0) };
  const notifier = createNotifier(zone, createFakeKeyValueStore(createFakeContext()));
  await notifier.configure(LABELS);
  await notifier.schedule(REMINDER);

  const buildEvent = (type, id) => ({
    type,
    detail: { notification: pending[0].notification, pressAction: { id } },
  });
  return {
    notifier,
    stub,
    pending,
    zone,
    emitEvent: (type, id) => nativeEvents.emit(EVENT_NAME, buildEvent(type, id)),
    runHeadlessTask: (type, id) => headlessTasks[EVENT_NAME]()(buildEvent(type, id)),
  };
}

describe.each([
  ['ios', 64],
  ['android', 50],
])('on %s', (os, maxPendingCount) => {
  test('lists a scheduled notification unchanged', async () => {
    const { notifier, pending } = await loadNotifier(os);

    expect(await notifier.listPending()).toEqual([REMINDER]);
    expect(pending[0].trigger.timestamp).toBe(REMINDER.fireAt);
    expect(notifier.maxPendingCount).toBe(maxPendingCount);
  });

  test('lists only the displayed notifications that it scheduled', async () => {
    const { notifier, stub, pending } = await loadNotifier(os);
    stub.getDisplayedNotifications.mockResolvedValue([{ notification: { id: '0' } }, pending[0]]);

    expect(await notifier.listDisplayed()).toEqual([REMINDER]);
  });

  test('cancels only the given ids', async () => {
    const { notifier, stub } = await loadNotifier(os);

    await notifier.cancel([]);
    await notifier.cancel(['task-1']);

    expect(stub.cancelAllNotificationsWithIds.mock.calls.map(([ids]) => ids)).toEqual([['task-1']]);
    expect(stub.cancelAllNotifications).not.toHaveBeenCalled();
  });

  test('delivers taps and actions, and ignores other events', async () => {
    const { notifier, emitEvent } = await loadNotifier(os);
    const actions = [];
    notifier.setResponseHandler(async ({ action }) => actions.push(action));

    emitEvent(DELIVERED);
    emitEvent(ACTION_PRESS, 'snooze');
    emitEvent(PRESS, 'default');

    await waitUntil(() => actions.length >= 2);
    expect(actions).toEqual(['snooze', 'open']);
  });
});

describe('on iOS', () => {
  test('registers the actions of the task category', async () => {
    const { stub, pending } = await loadNotifier('ios');

    expect(stub.setNotificationCategories.mock.lastCall[0][0]).toMatchObject({
      id: pending[0].notification.ios.categoryId,
      actions: [
        { id: 'complete', title: 'Complete' },
        { id: 'snooze', title: 'Snooze' },
      ],
    });
  });

  test('reports the instant that a change of time zone has moved', async () => {
    const { notifier, zone } = await loadNotifier('ios');

    zone.getUtcOffset.mockReturnValue(-300);

    expect((await notifier.listPending())[0].fireAt).toBe(REMINDER.fireAt + 5 * HOUR_MS);
  });

  test.each([
    [-1, 'notDetermined'],
    [0, 'denied'],
    [2, 'granted'],
  ])('maps the authorization status %i to %s', async (authorizationStatus, permission) => {
    const { notifier } = await loadNotifier('ios', { authorizationStatus });

    expect(await notifier.getSettings()).toEqual({ permission, allowsExactAlarms: true });
  });
});

describe('on Android', () => {
  test.each([
    ['an exact alarm when allowed', 1, 3],
    ['an inexact alarm when exact alarms are refused', 0, 1],
  ])('uses %s', async (_name, alarm, alarmType) => {
    const { notifier, pending } = await loadNotifier('android', { alarm });

    expect(pending[0].trigger.alarmManager).toEqual({ type: alarmType });
    expect((await notifier.getSettings()).allowsExactAlarms).toBe(alarm === 1);
  });

  test('escapes the title, which Notifee parses as HTML', async () => {
    const { pending } = await loadNotifier('android');

    expect(pending[0].notification.title).toBe('Compare &lt;b&gt; &amp; &lt;i&gt;');
  });

  test('opens the app on a tap but not on an action', async () => {
    const { android } = (await loadNotifier('android')).pending[0].notification;

    expect(android.pressAction.launchActivity).toBe('default');
    expect(android.actions.map(({ pressAction }) => pressAction)).toEqual([
      { id: 'complete' },
      { id: 'snooze' },
    ]);
  });

  test('reports the permission as denied only after a request', async () => {
    const { notifier } = await loadNotifier('android', { authorizationStatus: 0 });

    expect((await notifier.getSettings()).permission).toBe('notDetermined');
    expect(await notifier.requestPermission()).toBe('denied');
    expect((await notifier.getSettings()).permission).toBe('denied');
  });

  test('keeps a headless task alive until a later handler has finished', async () => {
    const { notifier, runHeadlessTask } = await loadNotifier('android');
    const responses = [];
    const task = runHeadlessTask(ACTION_PRESS, 'complete');

    notifier.setResponseHandler(async (response) => {
      await new Promise(setImmediate);
      responses.push(response);
    });
    await task;

    expect(responses).toEqual([{ action: 'complete', notification: REMINDER }]);
  });

  test('delivers the launching tap once', async () => {
    const { notification } = (await loadNotifier('android')).pending[0];
    const initialDetail = { notification, pressAction: { id: 'default' } };
    const { notifier, runHeadlessTask } = await loadNotifier('android', { initialDetail });
    const handler = jest.fn();
    notifier.setResponseHandler(handler);
    await waitUntil(() => handler.mock.calls.length > 0);

    await runHeadlessTask(PRESS, 'default');

    expect(handler.mock.calls).toEqual([[{ action: 'open', notification: REMINDER }]]);
  });
});
