import { buildCheckIn, buildJournalEntry, START_DATE, START_TIME } from '../../../test/builders';
import { createTestApp, type TestApp } from '../../../test/createTestApp';
import { leaveApp } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import { deleteRecords, findRecords } from '../../db/repositories/recordRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import type { WidgetCheckIn } from '../../device/WidgetStore';
import { createId } from '../../models/record';
import type { Task } from '../../models/task';
import { addDays, DAY_MS, HOUR_MS } from '../../models/time';

const TOMORROW = addDays(START_DATE, 1);

async function planTasks(app: TestApp, fieldsList: Partial<Task>[], date = START_DATE) {
  const tasks = [];
  for (const fields of fieldsList) {
    tasks.push(await app.tasks.createTask({ title: 'Call bank', ...fields }));
  }
  await app.plans.addTasks(
    date,
    tasks.map(({ id }) => id),
  );
  return tasks;
}

async function getSnapshot(app: TestApp) {
  await app.widgets.reconcile();
  return app.device.widgetStore.getSnapshot();
}

function addWidgetCheckIn(app: TestApp, fields: Partial<WidgetCheckIn> = {}) {
  const checkIn: WidgetCheckIn = {
    id: createId(),
    mood: 4,
    at: START_TIME,
    utcOffset: 0,
    ...fields,
  };
  app.device.widgetStore.addCheckIn(checkIn);
  return checkIn;
}

function findCheckIns(app: TestApp, checkIns: WidgetCheckIn[]) {
  return findRecords(
    app.database,
    checkInTable,
    checkIns.map(({ id }) => id),
  );
}

describe('the snapshot', () => {
  it('holds the first three open items in plan order', async () => {
    const app = await createTestApp();
    const tasks = await planTasks(
      app,
      ['A', 'B', 'C', 'D', 'E'].map((title) => ({ title })),
    );

    await app.tasks.completeTask(tasks[1].id);

    await waitUntil(() =>
      expect(app.device.widgetStore.getSnapshot()?.days[START_DATE]).toMatchObject({
        progress: '1 of 5 done',
        items: [
          { title: 'A', url: `evenlark://task/${tasks[0].id}` },
          { title: 'C' },
          { title: 'D' },
        ],
      }),
    );
  });

  it('words the due date for the day that holds the item', async () => {
    const app = await createTestApp();
    const [task] = await planTasks(app, [{ dueDate: TOMORROW }]);
    await app.plans.addTasks(TOMORROW, [task.id]);
    const overdueAt = Date.UTC(2027, 0, 13);

    expect((await getSnapshot(app))?.days).toMatchObject({
      [START_DATE]: { items: [{ detail: 'Due tomorrow', overdueAt }] },
      [TOMORROW]: { items: [{ detail: 'Due today', overdueAt }] },
    });
  });

  it('has nothing for the next day when only today is planned', async () => {
    const app = await createTestApp();
    await planTasks(app, [{}]);

    expect(Object.keys((await getSnapshot(app))?.days ?? {})).toEqual([START_DATE]);
  });

  it('moves on at midnight while the app is open', async () => {
    const app = await createTestApp();
    await planTasks(app, [{}]);
    await app.widgets.reconcile();

    app.device.clock.advance(DAY_MS);

    await waitUntil(() => expect(app.device.widgetStore.getSnapshot()?.days).toEqual({}));
  });

  it('holds no notes and no journal text', async () => {
    const app = await createTestApp();
    await planTasks(app, [{ notes: 'secret' }]);
    await app.insert(checkInTable, [buildCheckIn({ note: 'secret', feelings: ['secret'] })]);
    await app.insert(journalEntryTable, [buildJournalEntry({ title: 'secret' })]);

    expect(JSON.stringify(await getSnapshot(app))).not.toContain('secret');
  });

  it('holds no title and no mood while the app lock hides them', async () => {
    const app = await createTestApp();
    await planTasks(app, [{}]);
    await app.insert(checkInTable, [buildCheckIn()]);
    await app.widgets.reconcile();

    await app.locks.updateSettings({ isAppLockOn: true });

    await waitUntil(() =>
      expect(app.device.widgetStore.getSnapshot()).toMatchObject({
        isContentHidden: true,
        latestCheckIn: null,
        days: { [START_DATE]: { items: [], message: '1 task to go. Open Evenlark to see it.' } },
      }),
    );
  });

  it('follows the Plus entitlement', async () => {
    const app = await createTestApp();
    const getAccessEnd = () => app.device.widgetStore.getSnapshot()?.plusAccessEndsAt;

    app.device.billing.renewSubscription();
    await waitUntil(() => expect(getAccessEnd()).toBeGreaterThan(START_TIME));

    app.device.billing.expireSubscription();
    await waitUntil(() => expect(getAccessEnd()).toBeNull());
  });

  it('is not written again when a commit leaves it equal', async () => {
    const app = await createTestApp();
    await app.widgets.reconcile();
    const writeCount = app.device.widgetStore.getWriteCount();

    await app.tasks.createTask({ title: 'Not planned' });
    await app.widgets.reconcile();

    expect(app.device.widgetStore.getWriteCount()).toBe(writeCount);
  });

  it('is written again after a failed write', async () => {
    const app = await createTestApp();
    app.device.widgetStore.setMode('failing');
    await planTasks(app, [{}]);
    await app.widgets.reconcile();
    expect(app.widgets.store.getState().hasFailed).toBe(true);

    app.device.widgetStore.setMode('normal');

    expect((await getSnapshot(app))?.days).toHaveProperty(START_DATE);
  });

  it('is written again after all data is removed', async () => {
    const app = await createTestApp();
    await app.widgets.reconcile();

    await app.widgets.removeAllData();

    expect(await getSnapshot(app)).not.toBeNull();
  });
});

describe('check-ins from the widget', () => {
  it('are imported on foreground under the date where they happened', async () => {
    const app = await createTestApp();
    const checkIn = addWidgetCheckIn(app, { at: START_TIME - 5 * HOUR_MS, utcOffset: -300 });

    leaveApp(app.device);

    await waitUntil(() => expect(app.device.widgetStore.getCheckIns()).toEqual([]));
    expect(await findCheckIns(app, [checkIn])).toMatchObject([
      { ...checkIn, origin: 'widget', localDate: '2027-01-10' },
    ]);
  });

  it('are stored once, each with its time, when the app ends during the import', async () => {
    const firstApp = await createTestApp();
    const checkIns = [1, 2].map((hours) =>
      addWidgetCheckIn(firstApp, { at: START_TIME - hours * HOUR_MS }),
    );
    firstApp.device.widgetStore.removeCheckIns = () => Promise.reject(new Error('Terminated'));
    await firstApp.widgets.reconcile();
    const firstRows = await findCheckIns(firstApp, checkIns);

    const app = await firstApp.restart();
    await app.widgets.reconcile();

    expect(new Set(firstRows.map(({ at }) => at))).toEqual(new Set(checkIns.map(({ at }) => at)));
    expect(await findCheckIns(app, checkIns)).toEqual(firstRows);
    expect(app.device.widgetStore.getCheckIns()).toEqual([]);
  });

  it('do not come back after the user deleted them', async () => {
    const app = await createTestApp();
    const checkIn = addWidgetCheckIn(app);
    await app.widgets.reconcile();
    await app.database.runTransaction((transaction) =>
      deleteRecords(transaction, checkInTable, [checkIn.id]),
    );

    addWidgetCheckIn(app, checkIn);
    await app.widgets.reconcile();

    expect(await findCheckIns(app, [checkIn])).toEqual([]);
  });

  it('stay in the widget store while the disk is full', async () => {
    const app = await createTestApp();
    app.device.sqlDriver.setDiskFull(true);
    const checkIn = addWidgetCheckIn(app);

    await app.widgets.reconcile();

    expect(app.device.widgetStore.getCheckIns()).toEqual([checkIn]);
  });

  it('are imported although another one is invalid', async () => {
    const app = await createTestApp();
    addWidgetCheckIn(app, { id: 'not-a-uuid' });
    const checkIn = addWidgetCheckIn(app);

    await app.widgets.reconcile();

    expect(await findCheckIns(app, [checkIn])).toHaveLength(1);
  });
});
