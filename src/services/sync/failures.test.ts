import { range } from 'lodash-es';
import { buildCheckIn, buildJournalEntry, buildTask } from '../../../test/builders';
import { syncInOrder } from '../../../test/sync/createSyncNetwork';
import { listOpenTaskIds, readRow, saveDrafts } from '../../../test/sync/records';
import { setUpSyncServer } from '../../../test/sync/setUpSyncServer';
import { waitUntil } from '../../../test/waitUntil';
import { REQUEST_TIMEOUT_MS } from '../../api/createSyncClient';
import { quarantinedRecords } from '../../db/schema/sync';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';

const createNetwork = setUpSyncServer();

const getPauseReason = (app) => app.sync.store.getState().pauseReason;
const getWaitingCount = async (app) => (await app.sync.countQueue()).waitingCount;
const listPushes = (app) =>
  app.proxy.requests
    .filter((request) => request.method === 'PUT' && request.path.startsWith('/sync'))
    .map((request) => JSON.parse(request.body).records);
const failPushes = (app, response, matches = (_request) => true) =>
  app.proxy.setInterceptor(async (request, forward) =>
    request.method === 'PUT' && matches(request) ? response : forward(),
  );

describe('paused sync', () => {
  it.each([
    { name: 'a 500', response: { status: 500 }, reason: 'server' },
    {
      name: 'a 429',
      response: { status: 429, headers: { 'retry-after': '60' } },
      reason: 'server',
    },
    { name: 'a captive portal', response: { status: 200, body: '<html>' }, reason: 'server' },
    { name: 'a gateway timeout', response: { status: 504 }, reason: 'connection' },
    { name: 'a closed connection', response: null, reason: 'connection' },
  ])('keeps the queue after $name', async ({ response, reason }) => {
    const app = await createNetwork().addDevice();
    failPushes(app, response);
    await app.tasks.createTask({ title: 'Call bank' });

    await app.sync.syncNow();

    expect(getPauseReason(app)).toBe(reason);
    expect(await getWaitingCount(app)).toBe(1);
  });

  it('resumes by itself when the server recovers', async () => {
    const app = await createNetwork().addDevice();
    failPushes(app, { status: 503 });
    await app.tasks.createTask({ title: 'Call bank' });
    await app.sync.syncNow();

    app.proxy.setInterceptor(null);

    await waitUntil(() => expect(getPauseReason(app)).toBeNull());
    expect(await getWaitingCount(app)).toBe(0);
  });

  it('asks for sign-in after a 401, and then sends the queue', async () => {
    const network = createNetwork();
    const [a, b] = [await network.addDevice(), await network.addDevice()];
    await b.sync.signOutOtherDevices();
    const task = await a.tasks.createTask({ title: 'Call bank' });
    await a.sync.syncNow();
    await waitUntil(() => expect(getPauseReason(a)).toBe('signedOut'));

    await network.signIn(a);
    await syncInOrder(a, b);

    expect(await b.tasks.getTask(task.id)).not.toBeNull();
  });

  it('learns of a revoked session from the WebSocket', async () => {
    const network = createNetwork();
    const a = await network.addDevice({ forwardsWebSockets: true });
    const b = await network.addDevice();

    await b.sync.signOutOtherDevices();

    await waitUntil(() => expect(getPauseReason(a)).toBe('signedOut'));
  });

  it('moves no cursor when the disk is full', async () => {
    const network = createNetwork();
    const [a, b] = [await network.addDevice(), await network.addDevice()];
    const task = await a.tasks.createTask({ title: 'Call bank' });
    b.device.sqlDriver.setDiskFull(true);
    await syncInOrder(a, b);
    expect(getPauseReason(b)).toBe('storage');

    b.device.sqlDriver.setDiskFull(false);
    await b.sync.syncNow();

    expect(await b.tasks.getTask(task.id)).not.toBeNull();
  });
});

describe('restored storage', () => {
  async function raiseAcknowledgedRevision(app) {
    const acknowledgedRevisions = { tasks: 900, checkins: 0, plan: 0, journal: 0 };
    app.startup.stop();
    await app.device.keyValueStore.setItem(
      'syncQueue',
      JSON.stringify({ acknowledgedRevisions, lastSyncedAt: null }),
    );
  }

  async function restartWithFailingCounter(app) {
    await raiseAcknowledgedRevision(app);
    await app.device.sqlDriver.execute(
      `create trigger fail_write before insert on revision_counter
       begin select raise(abort, 'database or disk is full'); end`,
      [],
    );
    const restarted = await app.restart();
    await waitUntil(() => expect(getPauseReason(restarted)).toBe('storage'));
    return restarted;
  }

  it('asks for sign-in and keeps the queue when the keychain is missing', async () => {
    const app = await createNetwork().addDevice();
    app.device.networkMonitor.setOnline(false);
    await app.tasks.createTask({ title: 'Call bank' });
    await app.device.secretStore.removeAllSecrets();

    const restarted = await app.restart();
    await restarted.sync.syncNow();

    expect(getPauseReason(restarted)).toBe('signedOut');
    expect(await getWaitingCount(restarted)).toBe(1);
  });

  it('resumes on foreground when the keychain was unreadable at launch', async () => {
    const app = await createNetwork().addDevice();
    app.device.secretStore.setMode('failing');
    const { device, sync } = await app.restart();
    await sync.syncNow();
    expect(sync.store.getState().pauseReason).toBe('signedOut');

    device.secretStore.setMode('normal');
    device.lifecycle.enterBackground();
    device.lifecycle.enterForeground();

    await waitUntil(() => expect(sync.store.getState().pauseReason).toBeNull());
  });

  it('queues new edits when the database is older than the acknowledged revision', async () => {
    const app = await createNetwork().addDevice();
    await raiseAcknowledgedRevision(app);
    const restarted = await app.restart();

    await restarted.tasks.createTask({ title: 'Call bank' });
    await restarted.sync.syncNow();

    expect(listPushes(restarted).flat()).toHaveLength(1);
  });

  it('pauses, and resumes on retry, when the revision counter cannot be raised', async () => {
    const app = await createNetwork().addDevice();
    const restarted = await restartWithFailingCounter(app);

    await restarted.device.sqlDriver.execute('drop trigger fail_write', []);
    await restarted.tasks.createTask({ title: 'Call bank' });
    await restarted.sync.syncNow();

    expect(getPauseReason(restarted)).toBeNull();
    expect(listPushes(restarted).flat()).toHaveLength(1);
  });

  it('asks about an account change when the session failed to load at launch', async () => {
    const network = createNetwork();
    const app = await network.addDevice();
    await app.tasks.createTask({ title: 'Call bank' });
    const restarted = await restartWithFailingCounter(app);

    const flow = await network.verifyEmail(restarted, `other.${network.email}`);

    expect(flow.store.getState()).toMatchObject({
      step: 'accountChange',
      previousEmail: network.email,
    });
  });

  it('treats unreadable sync settings as off', async () => {
    const app = await createNetwork().addDevice();
    await app.device.keyValueStore.setItem('syncSettings', '{"toggles":');

    const restarted = await app.restart();

    expect(Object.values(restarted.sync.settings.getState().toggles)).not.toContain(true);
  });
});

describe('a failing record', () => {
  it.each([400, 413])('blocks no other record when the server answers %i', async (status) => {
    const network = createNetwork();
    const [a, b] = [await network.addDevice(), await network.addDevice()];
    const tasks = range(3).map(() => buildTask());
    failPushes(a, { status }, (request) => request.body.includes(tasks[1].id));
    await saveDrafts(a, taskTable, ...tasks);

    await syncInOrder(a, b);

    expect(new Set(await listOpenTaskIds(b))).toEqual(new Set([tasks[0].id, tasks[2].id]));
    expect(await a.sync.countQueue()).toMatchObject({ waitingCount: 1, refusedCount: 1 });
    expect(getPauseReason(a)).toBeNull();
  });

  it('is sent again by a later sync', async () => {
    const app = await createNetwork().addDevice();
    failPushes(app, { status: 413 });
    await app.tasks.createTask({ title: 'Call bank' });
    await app.sync.syncNow();

    app.proxy.setInterceptor(null);
    await app.sync.syncNow();

    expect(await app.sync.countQueue()).toMatchObject({ waitingCount: 0, refusedCount: 0 });
  });

  it('blocks no other record when it is too large for the link', async () => {
    const network = createNetwork();
    const [a, b] = [await network.addDevice(), await network.addDevice()];
    const large = buildJournalEntry({ body: `<p>${'字'.repeat(199_000)}</p>` });
    const small = buildJournalEntry();
    failPushes(a, { status: 504 }, (request) => request.body.length > 100_000);
    await saveDrafts(a, journalEntryTable, large, small);

    await syncInOrder(a, a, b);

    expect(await readRow(b, journalEntryTable, small.id)).toBeDefined();
    a.proxy.setInterceptor(null);
    await syncInOrder(a, b);
    expect((await readRow(b, journalEntryTable, large.id)).body).toBe(large.body);
  });

  it('blocks no other type', async () => {
    const network = createNetwork();
    const [a, b] = [await network.addDevice(), await network.addDevice()];
    failPushes(a, { status: 500 }, (request) => request.path === '/sync/tasks');
    await a.tasks.createTask({ title: 'Call bank' });
    const [checkIn] = await saveDrafts(a, checkInTable, buildCheckIn());

    await syncInOrder(a, a, b);

    expect(await readRow(b, checkInTable, checkIn.id)).toBeDefined();
  });

  it('is quarantined when the server alters it, until a readable version arrives', async () => {
    const network = createNetwork();
    const [a, b] = [await network.addDevice(), await network.addDevice()];
    const [altered, intact] = await saveDrafts(a, taskTable, buildTask(), buildTask());
    b.proxy.setInterceptor(async (_request, forward) => {
      const response = await forward();
      const body = response.body.replace(
        '"deletedAt":null',
        '"deletedAt":"2027-01-11T09:00:00.000Z"',
      );
      return { ...response, body };
    });
    await syncInOrder(a, b);
    expect(await listOpenTaskIds(b)).toEqual([intact.id]);
    expect((await b.sync.countQueue()).quarantinedCount).toBe(1);

    b.proxy.setInterceptor(null);
    await a.tasks.updateTask(altered.id, { title: 'Edited' });
    await syncInOrder(a, b);

    expect((await b.sync.countQueue()).quarantinedCount).toBe(0);
  });

  it('leaves the quarantine when a newer app version can read it', async () => {
    const network = createNetwork();
    const a = await network.addDevice();
    const task = await a.tasks.createTask({ title: 'Call bank' });
    await a.sync.syncNow();
    const b = await network.addDevice({ toggles: {} });
    const [[record]] = listPushes(a);
    await b.database.orm
      .insert(quarantinedRecords)
      .values({ ...record, type: 'tasks', appVersion: '0.9.0' });
    b.proxy.setInterceptor(async () => ({ status: 503 }));

    await b.sync.setToggles({ tasks: true });
    await b.sync.syncNow();

    expect(await b.tasks.getTask(task.id)).not.toBeNull();
    expect((await b.sync.countQueue()).quarantinedCount).toBe(0);
  });
});

describe('request sizes', () => {
  it('halves the batch after each timeout', async () => {
    const app = await createNetwork().addDevice();
    failPushes(app, { status: 504 }, (request) => JSON.parse(request.body).records.length > 10);
    await saveDrafts(app, taskTable, ...range(40).map(() => buildTask()));

    await syncInOrder(app, app, app);

    const batchSizes = listPushes(app).map((records) => records.length);
    expect(batchSizes.slice(0, 3)).toEqual([40, 20, 10]);
  });

  it.each([
    { name: 'a gateway timeout', response: { status: 504 } },
    { name: 'a network error at the timeout, as Android reports it', response: null },
  ])('halves the page after $name', async ({ response }) => {
    const app = await createNetwork().addDevice({ toggles: { tasks: true } });
    const limits = [];
    app.proxy.setInterceptor(async (request) => {
      limits.push(/limit=(\d+)/.exec(request.path)[1]);
      app.device.clock.advance(REQUEST_TIMEOUT_MS);
      return response;
    });

    await syncInOrder(app, app, app);

    expect(limits.slice(0, 3)).toEqual(['100', '50', '25']);
  });

  it('reports the progress of a transfer that takes several requests', async () => {
    const network = createNetwork();
    const [a, b] = [await network.addDevice(), await network.addDevice()];
    const reports = [];
    [a, b].forEach((app) => app.sync.store.subscribe(({ progress }) => reports.push(progress)));
    await saveDrafts(a, taskTable, ...range(150).map(() => buildTask()));

    await syncInOrder(a, b);

    expect(reports).toContainEqual({
      direction: 'upload',
      type: 'tasks',
      doneCount: 100,
      totalCount: 150,
    });
    expect(reports).toContainEqual({ direction: 'download', type: 'tasks', doneCount: 100 });
    expect(b.sync.store.getState().progress).toBeNull();
    expect(await listOpenTaskIds(b)).toHaveLength(150);
  });
});
