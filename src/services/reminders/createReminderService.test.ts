import { range } from 'lodash-es';
import {
  buildCheckIn,
  buildDoneTask,
  buildTask,
  START_DATE,
  START_TIME,
} from '../../../test/builders';
import { createTestApp, type TestApp } from '../../../test/createTestApp';
import { leaveApp } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import { checkInTable } from '../../db/tables/checkInTable';
import { taskTable } from '../../db/tables/taskTables';
import type { DeepLink } from '../../models/deepLink';
import type { Task } from '../../models/task';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../models/time';
import { MAX_REPEAT_COUNT } from './planNotifications';

const REMIND_AT = START_TIME + HOUR_MS;
const DAILY: Partial<Task> = {
  dueDate: START_DATE,
  recurrence: { frequency: 'daily', interval: 1, weekdays: [], anchorDate: START_DATE },
};

async function createAppWithReminder(fields: Partial<Task> = {}) {
  const app = await createTestApp();
  app.device.notifier.setPermission('granted');
  const task = await app.tasks.createTask({ title: 'Call bank', remindAt: REMIND_AT, ...fields });
  await app.reminders.reconcile();
  return { app, task, notifier: app.device.notifier };
}

function listPendingTimes(app: TestApp) {
  return app.device.notifier.getState().pending.map(({ fireAt }) => fireAt);
}

function respondToDisplayed(app: TestApp, action: 'open' | 'complete' | 'snooze') {
  const { notifier } = app.device;
  return notifier.sendResponse(notifier.getState().displayed[0].id, action);
}

function collectLinks(app: TestApp) {
  const links: DeepLink[] = [];
  app.deepLinks.setHandler((link) => links.push(link));
  return links;
}

describe('task reminders', () => {
  it('schedules the title and the due time, and never the notes', async () => {
    const { notifier } = await createAppWithReminder({ dueAt: REMIND_AT, notes: 'secret' });

    expect(notifier.getState().pending).toMatchObject([
      { title: 'Call bank', body: 'Due 10:00', fireAt: REMIND_AT },
    ]);
  });

  it('reschedules after an edit', async () => {
    const { app, task } = await createAppWithReminder();

    await app.tasks.updateTask(task.id, { remindAt: REMIND_AT + HOUR_MS });

    await waitUntil(() => expect(listPendingTimes(app)).toEqual([REMIND_AT + HOUR_MS]));
  });

  it.each(['completeTask', 'deleteTask'] as const)('cancels after %s', async (method) => {
    const { app, task } = await createAppWithReminder();

    await app.tasks[method](task.id);

    await waitUntil(() => expect(listPendingTimes(app)).toEqual([]));
  });

  it('rewrites nothing after an unrelated edit or a restart', async () => {
    const { app: firstApp, task, notifier } = await createAppWithReminder(DAILY);
    await firstApp.tasks.updateTask(task.id, { priority: 'high' });
    await firstApp.reminders.reconcile();

    const app = await firstApp.restart();
    await app.reminders.reconcile();

    expect(notifier.getLog().scheduledIds).toHaveLength(MAX_REPEAT_COUNT);
    expect(app.device.notifier.getLog()).toMatchObject({ scheduledIds: [], cancelledIds: [] });
  });

  it('keeps the displayed notification when the title is edited after it fired', async () => {
    const { app, task, notifier } = await createAppWithReminder();
    app.device.clock.advance(2 * HOUR_MS);

    await app.tasks.updateTask(task.id, { title: 'Call the bank' });
    await app.reminders.reconcile();

    expect(notifier.getState().displayed).toHaveLength(1);
  });

  it('schedules the nearest within the cap, and the rest as those fire', async () => {
    const app = await createTestApp();
    const times = range(1, 81).map((index) => START_TIME + index * MINUTE_MS);
    await app.insert(taskTable, times.map((remindAt) => buildTask({ remindAt })).reverse());
    await app.reminders.reconcile();
    expect(listPendingTimes(app)).toEqual(times.slice(0, 64));

    app.device.clock.advance(20 * MINUTE_MS);

    await waitUntil(() => expect(listPendingTimes(app)).toEqual(times.slice(20)));
  });

  it('makes room for a nearer reminder when the cap is reached', async () => {
    const app = await createTestApp({ maxPendingCount: 1 });
    await app.tasks.createTask({ title: 'Later', remindAt: REMIND_AT + HOUR_MS });
    await app.reminders.reconcile();

    await app.tasks.createTask({ title: 'Sooner', remindAt: REMIND_AT });

    await waitUntil(() => expect(listPendingTimes(app)).toEqual([REMIND_AT]));
  });

  it('schedules again, once, when exact alarms are refused', async () => {
    const { app, notifier } = await createAppWithReminder();

    notifier.setAllowsExactAlarms(false);
    leaveApp(app.device);
    await app.reminders.reconcile();
    await app.reminders.reconcile();

    expect(notifier.getLog().scheduledIds).toHaveLength(2);
    expect(app.reminders.store.getState().allowsExactAlarms).toBe(false);
  });

  it('keeps an inexact alarm that is late', async () => {
    const { app, notifier } = await createAppWithReminder();
    const { pending } = notifier.getState();
    notifier.listPending = () => Promise.resolve(pending);

    app.device.clock.advance(HOUR_MS + 5 * MINUTE_MS);
    await app.reminders.reconcile();

    expect(notifier.getLog().cancelledIds).toEqual([]);
  });

  it('removes the pending and the displayed notifications of a task completed elsewhere', async () => {
    const { app, task, notifier } = await createAppWithReminder(DAILY);
    app.device.clock.advance(2 * HOUR_MS);
    expect(notifier.getState().displayed).toHaveLength(1);

    await app.insert(taskTable, [buildDoneTask({ id: task.id, remindAt: REMIND_AT, ...DAILY })]);

    await waitUntil(() =>
      expect(notifier.getState()).toMatchObject({ pending: [], displayed: [] }),
    );
  });

  it('reminds of an open daily task on each day while the app is closed', async () => {
    const { app, task, notifier } = await createAppWithReminder(DAILY);
    app.startup.stop();

    app.device.clock.advance(3 * DAY_MS);

    expect(notifier.getState().displayed).toMatchObject([
      { fireAt: REMIND_AT, body: 'Due today' },
      { fireAt: REMIND_AT + DAY_MS, body: 'Still open' },
      { fireAt: REMIND_AT + 2 * DAY_MS, body: 'Still open' },
    ]);
    expect((await app.tasks.listTasks({}, null)).items).toMatchObject([{ id: task.id }]);
  });

  it('repairs the schedule on foreground after the notifier failed', async () => {
    const app = await createTestApp();
    app.device.notifier.setMode('failing');
    await app.tasks.createTask({ title: 'Call bank', remindAt: REMIND_AT });
    await app.reminders.reconcile();

    app.device.notifier.setMode('normal');
    leaveApp(app.device);

    await waitUntil(() => expect(listPendingTimes(app)).toEqual([REMIND_AT]));
  });
});

describe('the permission', () => {
  it('is requested once, with the first reminder', async () => {
    const app = await createTestApp();
    await app.reminders.reconcile();
    expect(app.device.notifier.getLog().permissionRequestCount).toBe(0);

    await app.tasks.createTask({ title: 'Call bank', remindAt: REMIND_AT });

    await waitUntil(() => expect(app.reminders.store.getState().permission).toBe('granted'));
    await app.reminders.requestPermissionIfNeeded();
    expect(app.device.notifier.getLog().permissionRequestCount).toBe(1);
  });

  it('is read again on foreground', async () => {
    const { app, notifier } = await createAppWithReminder();

    notifier.setPermission('denied');
    leaveApp(app.device);

    await waitUntil(() => expect(app.reminders.store.getState().permission).toBe('denied'));
  });
});

describe('responses', () => {
  it('opens the task on a tap', async () => {
    const { app, task } = await createAppWithReminder();
    const links = collectLinks(app);
    app.device.clock.advance(HOUR_MS);

    await respondToDisplayed(app, 'open');

    expect(links).toEqual([{ target: 'task', id: task.id }]);
  });

  it('schedules the next occurrence before Complete resolves in the background', async () => {
    const { app, task, notifier } = await createAppWithReminder(DAILY);
    app.device.lifecycle.enterBackground();
    app.device.clock.advance(HOUR_MS);

    await respondToDisplayed(app, 'complete');

    const [next] = (await app.tasks.listTasks({}, null)).items;
    expect(await app.tasks.getTask(task.id)).toMatchObject({ status: 'done' });
    expect(notifier.getState().pending[0]).toMatchObject({
      taskId: next.id,
      fireAt: REMIND_AT + DAY_MS,
    });
  });

  it('snoozes without changing the task or its series, also across a restart', async () => {
    const { app: firstApp, task } = await createAppWithReminder(DAILY);
    firstApp.device.clock.advance(HOUR_MS);

    await respondToDisplayed(firstApp, 'snooze');
    const app = await firstApp.restart();
    await app.reminders.reconcile();

    expect(await app.tasks.getTask(task.id)).toEqual(task);
    expect(listPendingTimes(app).slice(0, 2)).toEqual([
      REMIND_AT + 10 * MINUTE_MS,
      REMIND_AT + DAY_MS,
    ]);
  });

  it.each(['complete', 'snooze'] as const)('reports a %s that cannot be saved', async (action) => {
    const { app, notifier } = await createAppWithReminder();
    app.device.clock.advance(HOUR_MS);
    app.device.sqlDriver.setDiskFull(true);

    await respondToDisplayed(app, action);
    app.device.clock.advance(MINUTE_MS);
    await app.reminders.reconcile();

    expect(notifier.getState().displayed).toMatchObject([
      { category: 'task', title: 'Call bank', body: expect.stringContaining(`Couldn’t ${action}`) },
    ]);
  });

  it('drops a snooze when the reminder is moved', async () => {
    const { app, task } = await createAppWithReminder();
    app.device.clock.advance(HOUR_MS);
    await respondToDisplayed(app, 'snooze');

    await app.tasks.updateTask(task.id, { remindAt: REMIND_AT + DAY_MS });

    await waitUntil(() => expect(listPendingTimes(app)).toEqual([REMIND_AT + DAY_MS]));
  });
});

describe('with the app lock on', () => {
  it('hides the titles, and withdraws those that are displayed', async () => {
    const { app, notifier } = await createAppWithReminder(DAILY);
    app.device.clock.advance(HOUR_MS);

    await app.locks.updateSettings({ isAppLockOn: true });

    await waitUntil(() => expect(JSON.stringify(notifier.getState())).not.toContain('Call bank'));
    expect(notifier.getState().pending[0].title).toBe('Task reminder');
  });

  it('shows the titles when the user allows it', async () => {
    const { app, notifier } = await createAppWithReminder();

    await app.locks.updateSettings({ isAppLockOn: true, showsContentOutsideApp: true });
    await app.reminders.reconcile();

    expect(notifier.getState().pending[0].title).toBe('Call bank');
  });
});

describe('the check-in reminder', () => {
  const EVENING = START_TIME + 11 * HOUR_MS;

  async function createAppWithCheckInReminder() {
    const app = await createTestApp();
    app.device.notifier.setPermission('granted');
    await app.reminders.updateCheckInReminder({ isCheckInReminderOn: true });
    await app.reminders.reconcile();
    return app;
  }

  it('opens the check-in editor', async () => {
    const app = await createAppWithCheckInReminder();
    const links = collectLinks(app);
    app.device.clock.setTime(EVENING);

    await respondToDisplayed(app, 'open');

    expect(links).toEqual([{ target: 'check-in' }]);
  });

  it('skips a day that has a check-in', async () => {
    const app = await createAppWithCheckInReminder();

    await app.insert(checkInTable, [buildCheckIn()]);

    await waitUntil(() => expect(listPendingTimes(app)[0]).toBe(EVENING + DAY_MS));
  });

  it('follows the wall clock into another time zone', async () => {
    const app = await createAppWithCheckInReminder();

    app.device.clock.setTimeZone('America/New_York');

    await waitUntil(() => expect(listPendingTimes(app)[0]).toBe(EVENING + 5 * HOUR_MS));
  });

  it('is cancelled when it is turned off', async () => {
    const app = await createAppWithCheckInReminder();

    await app.reminders.updateCheckInReminder({ isCheckInReminderOn: false });

    await waitUntil(() => expect(listPendingTimes(app)).toEqual([]));
  });
});
