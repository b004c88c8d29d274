import { buildCheckIn, buildJournalEntry, START_DATE, START_TIME } from '../../../test/builders';
import { syncInOrder } from '../../../test/sync/createSyncNetwork';
import {
  deleteRecord,
  listEarlierVersions,
  listOpenTaskIds,
  readRow,
  saveDrafts,
} from '../../../test/sync/records';
import { setUpSyncServer } from '../../../test/sync/setUpSyncServer';
import { waitUntil } from '../../../test/waitUntil';
import { eraseRecords } from '../../db/repositories/recordRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';
import { getNextOccurrenceId } from '../../models/occurrence';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../models/time';

const createNetwork = setUpSyncServer();

async function createTwoDevices(options = {}) {
  const network = createNetwork();
  return { network, a: await network.addDevice(options), b: await network.addDevice(options) };
}

async function createSharedTask(a, b, fields = {}) {
  const task = await a.tasks.createTask({ title: 'Call bank', ...fields });
  await syncInOrder(a, b);
  return task;
}

async function createSharedEntry(a, b) {
  const [entry] = await saveDrafts(a, journalEntryTable, buildJournalEntry());
  await syncInOrder(a, b);
  return entry;
}

describe('merging', () => {
  it('delivers an edit that is uploaded after the other device has synced past its time', async () => {
    const { a, b } = await createTwoDevices();
    const task = await createSharedTask(a, b);
    a.device.networkMonitor.setOnline(false);
    await a.tasks.updateTask(task.id, { title: 'Edited at 09:00' });
    b.device.clock.advance(HOUR_MS);
    await b.tasks.createTask({ title: 'Added at 10:00' });
    await b.sync.syncNow();

    a.device.clock.advance(2 * HOUR_MS);
    a.device.networkMonitor.setOnline(true);
    await syncInOrder(a, b);

    expect(await b.tasks.getTask(task.id)).toMatchObject({ title: 'Edited at 09:00' });
  });

  it('keeps an edit that follows one from a clock that is a year fast', async () => {
    const { a, b } = await createTwoDevices();
    a.device.clock.setTime(START_TIME + 365 * DAY_MS);
    const task = await createSharedTask(a, b);

    await b.tasks.updateTask(task.id, { title: 'Edited on B' });
    await syncInOrder(b, a);

    expect(await a.tasks.getTask(task.id)).toMatchObject({ title: 'Edited on B' });
  });

  it('changes only the task that a device edited during a month offline', async () => {
    const { a, b } = await createTwoDevices();
    const [edited, renamed, deleted] = [
      await createSharedTask(a, b),
      await createSharedTask(a, b),
      await createSharedTask(a, b),
    ];
    b.device.networkMonitor.setOnline(false);
    await a.tasks.updateTask(renamed.id, { title: 'Renamed on A' });
    await a.tasks.deleteTask(deleted.id);
    await a.sync.syncNow();
    b.device.clock.advance(30 * DAY_MS);
    await b.tasks.updateTask(edited.id, { title: 'Edited on B' });

    b.device.networkMonitor.setOnline(true);
    await syncInOrder(b, a);

    expect(await a.tasks.getTask(edited.id)).toMatchObject({ title: 'Edited on B' });
    expect(await a.tasks.getTask(renamed.id)).toMatchObject({ title: 'Renamed on A' });
    expect(await a.tasks.getTask(deleted.id)).toBeNull();
  });

  it('builds one plan from the tasks that two offline devices planned', async () => {
    const { a, b } = await createTwoDevices();
    const [x, y] = [await createSharedTask(a, b), await createSharedTask(a, b)];
    [a, b].forEach((app) => app.device.networkMonitor.setOnline(false));
    await a.plans.addTasks(START_DATE, [x.id]);
    await b.plans.addTasks(START_DATE, [y.id]);

    [a, b].forEach((app) => app.device.networkMonitor.setOnline(true));
    await syncInOrder(a, b, a);

    const listTaskIds = async (app) =>
      (await app.plans.listEntries(START_DATE)).map((entry) => entry.task.id);
    expect(new Set(await listTaskIds(a))).toEqual(new Set([x.id, y.id]));
    expect(await listTaskIds(b)).toEqual(await listTaskIds(a));
  });

  it('delivers the edits of both devices when a toggle is turned on again', async () => {
    const { a, b } = await createTwoDevices();
    await a.sync.setToggles({ tasks: false });
    const taskOfA = await a.tasks.createTask({ title: 'From A' });
    const taskOfB = await b.tasks.createTask({ title: 'From B' });
    await saveDrafts(a, checkInTable, buildCheckIn());
    await syncInOrder(b, a, b);
    expect(await b.tasks.getTask(taskOfA.id)).toBeNull();

    await a.sync.setToggles({ tasks: true });
    await syncInOrder(a, b);

    expect(await a.tasks.getTask(taskOfB.id)).not.toBeNull();
    expect(await b.tasks.getTask(taskOfA.id)).not.toBeNull();
  });

  it('takes the stored record when a push is stale', async () => {
    const { a, b } = await createTwoDevices();
    const task = await createSharedTask(a, b);
    b.device.clock.advance(HOUR_MS);
    a.proxy.setInterceptor(async (request, forward) => {
      if (request.method === 'PUT') {
        await b.tasks.updateTask(task.id, { title: 'Later' });
        await b.sync.syncNow();
      }
      return forward();
    });

    await a.tasks.updateTask(task.id, { title: 'Earlier' });
    await a.sync.syncNow();

    expect(await a.tasks.getTask(task.id)).toMatchObject({ title: 'Later' });
  });
});

describe('repeating tasks', () => {
  const daily = {
    dueDate: START_DATE,
    recurrence: { frequency: 'daily', interval: 1, weekdays: [], anchorDate: START_DATE },
  };

  it.each(['ab', 'ba'])(
    'neither duplicates nor reopens an occurrence that two devices complete (order %s)',
    async (order) => {
      const devices = await createTwoDevices();
      const { a, b } = devices;
      const task = await createSharedTask(a, b, daily);
      [a, b].forEach((app) => app.device.networkMonitor.setOnline(false));
      const second = await a.tasks.completeTask(task.id);
      const third = await a.tasks.completeTask(second.id);
      b.device.clock.advance(HOUR_MS);
      await b.tasks.completeTask(task.id);

      for (const name of order + order) {
        devices[name].device.networkMonitor.setOnline(true);
        await devices[name].sync.syncNow();
      }

      for (const app of [a, b]) {
        expect(await listOpenTaskIds(app)).toEqual([third.id]);
      }
    },
  );

  it('keeps an occurrence that was taken back out of Recently deleted', async () => {
    const { a, b } = await createTwoDevices();
    const task = await createSharedTask(a, b, daily);
    await a.tasks.completeTask(task.id);
    await syncInOrder(a, b);

    await a.tasks.reopenTask(task.id);
    await syncInOrder(a, b);

    expect(await readRow(b, taskTable, getNextOccurrenceId(task.id))).toMatchObject({
      deletedAt: expect.any(Number),
      trashedAt: null,
    });
  });
});

describe('journal text', () => {
  async function editOfflineOnBoth() {
    const { a, b } = await createTwoDevices();
    const entry = await createSharedEntry(a, b);
    [a, b].forEach((app) => app.device.networkMonitor.setOnline(false));
    b.device.clock.advance(MINUTE_MS);
    await saveDrafts(a, journalEntryTable, { ...entry, body: '<p>Earlier</p>' });
    await saveDrafts(b, journalEntryTable, { ...entry, body: '<p>Later</p>' });
    return { a, b, entry };
  }

  it.each([
    { order: 'aba', cause: 'sync' },
    { order: 'bab', cause: 'syncConflict' },
  ])('keeps the losing text where it was written (order $order)', async ({ order, cause }) => {
    const devices = await editOfflineOnBoth();
    const { a, b, entry } = devices;

    for (const name of order) {
      devices[name].device.networkMonitor.setOnline(true);
      await devices[name].sync.syncNow();
    }

    for (const app of [a, b]) {
      expect((await readRow(app, journalEntryTable, entry.id)).body).toBe('<p>Later</p>');
    }
    expect(await listEarlierVersions(a)).toMatchObject([{ body: '<p>Earlier</p>', cause }]);
    expect(await listEarlierVersions(b)).toEqual([]);
  });

  it('reports no conflict for a row that only a new session queued', async () => {
    const { network, a, b } = await createTwoDevices();
    const entry = await createSharedEntry(a, b);
    await a.sync.signOut();
    await saveDrafts(b, journalEntryTable, { ...entry, body: '<p>Later</p>' });
    await b.sync.syncNow();

    await network.signIn(a);
    await a.sync.syncNow();

    expect(await listEarlierVersions(a)).toMatchObject([{ cause: 'sync' }]);
  });

  it('keeps text that is typed during a slow upload, and leaves it queued', async () => {
    const { a, b } = await createTwoDevices();
    const entry = await createSharedEntry(a, b);
    a.proxy.setInterceptor(async (request, forward) => {
      if (request.method === 'PUT') {
        await saveDrafts(a, journalEntryTable, { ...entry, body: '<p>One two</p>' });
        a.proxy.setInterceptor((next, forwardNext) =>
          next.method === 'PUT' ? null : forwardNext(),
        );
      }
      return forward();
    });
    await saveDrafts(a, journalEntryTable, { ...entry, body: '<p>One</p>' });

    await syncInOrder(a, a, b);

    expect((await readRow(b, journalEntryTable, entry.id)).body).toBe('<p>One</p>');
    expect((await readRow(a, journalEntryTable, entry.id)).body).toBe('<p>One two</p>');
    expect((await a.sync.countQueue()).waitingCount).toBe(1);
  });

  it('keeps the text of a deleted entry that a later edit replaces', async () => {
    const { a, b } = await createTwoDevices();
    const entry = await createSharedEntry(a, b);
    await deleteRecord(a, journalEntryTable, entry.id);
    b.device.clock.advance(MINUTE_MS);
    await saveDrafts(b, journalEntryTable, { ...entry, body: '<p>Later</p>' });

    await syncInOrder(b, a);

    expect(await listEarlierVersions(a)).toMatchObject([{ body: entry.body }]);
  });
});

describe('deletion', () => {
  it('keeps the content from the time at which this device learns of the deletion', async () => {
    const { a, b } = await createTwoDevices();
    const entry = await createSharedEntry(a, b);
    await deleteRecord(a, journalEntryTable, entry.id);
    b.device.clock.advance(40 * DAY_MS);

    await syncInOrder(a, b);

    expect(await readRow(b, journalEntryTable, entry.id)).toMatchObject({
      body: entry.body,
      trashedAt: START_TIME + 40 * DAY_MS,
    });
  });

  it('does not return an erased record to Recently deleted', async () => {
    const { network, a, b } = await createTwoDevices();
    const entry = await createSharedEntry(a, b);
    await deleteRecord(a, journalEntryTable, entry.id);
    await a.database.runTransaction((transaction) =>
      eraseRecords(transaction, journalEntryTable, [entry.id]),
    );
    await a.sync.syncNow();

    await network.signIn(a);
    await a.sync.syncNow();

    expect(await readRow(a, journalEntryTable, entry.id)).toMatchObject({
      body: '',
      trashedAt: null,
    });
  });
});

describe('triggers', () => {
  it('delivers an edit to the other device without a manual sync', async () => {
    const { a, b } = await createTwoDevices({ forwardsWebSockets: true });

    const task = await a.tasks.createTask({ title: 'Call bank' });

    await waitUntil(async () => expect(await b.tasks.getTask(task.id)).not.toBeNull());
  });

  it('pulls on foreground when the WebSocket is blocked', async () => {
    const { a, b } = await createTwoDevices();
    b.device.lifecycle.enterBackground();
    const task = await a.tasks.createTask({ title: 'Call bank' });
    await a.sync.syncNow();

    b.device.lifecycle.enterForeground();

    await waitUntil(async () => expect(await b.tasks.getTask(task.id)).not.toBeNull());
  });

  it('writes no row when the server returns this device’s own push', async () => {
    const { a } = await createTwoDevices();
    await a.tasks.createTask({ title: 'Call bank' });
    await a.sync.syncNow();
    const changedTables = [];
    a.database.subscribe((tables) => changedTables.push(...tables));

    await a.sync.syncNow();

    expect(changedTables).not.toContain('tasks');
  });
});
