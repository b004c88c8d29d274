import {
  buildCategory,
  buildCheckIn,
  buildJournalEntry,
  buildTask,
  START_DATE,
} from '../../../test/builders';
import { engageJournalLock } from '../../../test/engageLocks';
import { getKeyText, syncInOrder } from '../../../test/sync/createSyncNetwork';
import { readRow, saveDrafts } from '../../../test/sync/records';
import { setUpSyncServer } from '../../../test/sync/setUpSyncServer';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { planItemTable } from '../../db/tables/planTables';
import { categoryTable, taskTable } from '../../db/tables/taskTables';
import { createId } from '../../models/record';

const MARKER = 'Zugzwang';

const createNetwork = setUpSyncServer({ LOG_LEVEL: 'debug' });

it('leaves a marker word and the key out of every request, database row and log line', async () => {
  const network = createNetwork();
  const a = await network.addDevice({ forwardsWebSockets: true });
  const b = await network.addDevice({ forwardsWebSockets: true });
  const task = buildTask({ title: MARKER, notes: MARKER });
  const planItem = { id: createId(), planId: createId(), taskId: task.id, position: 0 };
  const records = [
    [taskTable, task],
    [categoryTable, buildCategory({ name: MARKER })],
    [checkInTable, buildCheckIn({ note: MARKER, feelings: [MARKER] })],
    [journalEntryTable, buildJournalEntry({ title: MARKER, body: `<p>${MARKER}</p>` })],
    [planItemTable, { ...planItem, reason: MARKER }],
  ];
  for (const [table, record] of records) {
    await saveDrafts(a, table, record);
  }
  await a.plans.addTasks(START_DATE, [task.id]);

  await syncInOrder(a, b);

  const requests = [...a.proxy.requests, ...b.proxy.requests];
  const decodedPayloads = requests
    .flatMap(({ body }) => [...body.matchAll(/"payload":"([^"]+)"/g)])
    .map(([, payload]) => Buffer.from(payload, 'base64').toString('latin1'));
  const databaseDump = await network.server.dumpDatabase();
  const serverView = [
    JSON.stringify(requests),
    ...decodedPayloads,
    databaseDump,
    network.server.readLogs(),
  ].join('\n');
  for (const [table, { id }] of records) {
    expect(JSON.stringify(await readRow(b, table, id))).toContain(MARKER);
    expect(databaseDump).toContain(id);
  }
  const keyText = await getKeyText(a);
  for (const secret of [MARKER, keyText, keyText.replaceAll('-', '')]) {
    expect(serverView.toLowerCase()).not.toContain(secret.toLowerCase());
  }
});

it('sends no request while every toggle is off', async () => {
  const app = await createNetwork().addDevice({ toggles: {} });
  app.proxy.requests.length = 0;

  const restarted = await app.restart();
  await restarted.tasks.createTask({ title: 'Call bank' });
  restarted.device.lifecycle.enterBackground();
  restarted.device.lifecycle.enterForeground();
  await restarted.sync.syncNow();

  expect(app.proxy.requests).toEqual([]);
});

it('sends no request for a type whose toggle is off', async () => {
  const network = createNetwork();
  const a = await network.addDevice();
  const b = await network.addDevice({ toggles: { checkins: true }, forwardsWebSockets: true });
  await saveDrafts(a, journalEntryTable, buildJournalEntry());
  await saveDrafts(b, journalEntryTable, buildJournalEntry());

  await syncInOrder(a, b);

  expect(b.proxy.requests.filter(({ path }) => /tasks|plan|journal/.test(path))).toEqual([]);
});

it('stops an upload when its toggle is turned off', async () => {
  const app = await createNetwork().addDevice();
  app.proxy.setInterceptor(async (request, forward) => {
    if (request.method === 'PUT') {
      await app.sync.setToggles({ journal: false });
    }
    return forward();
  });
  await saveDrafts(
    app,
    journalEntryTable,
    ...Array.from({ length: 50 }, () => buildJournalEntry()),
  );

  await syncInOrder(app, app);

  expect(app.proxy.requests.filter(({ path }) => path === '/sync/journal')).toHaveLength(1);
});

it('sends a token only to the server that issued it', async () => {
  const network = createNetwork();
  const app = await network.addDevice();
  const { proxy: otherServer } = await network.createDevice();

  await app.sync
    .createSignInFlow()
    .requestCode({ email: network.email, serverUrl: otherServer.url });
  await app.sync.syncNow();

  expect(otherServer.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
});

describe('with a lock on and the prompt cancelled', () => {
  async function createLockedDevice() {
    const app = await createNetwork().addDevice({ toggles: {} });
    await engageJournalLock(app);
    app.device.authenticator.setMode('cancelled');
    return app;
  }

  it('does not turn journal sync on', async () => {
    const { sync } = await createLockedDevice();

    expect(await sync.setToggles({ journal: true })).toBe(false);
    expect(sync.settings.getState().toggles.journal).toBe(false);
  });

  it('does not send the journal to the first account that signs in', async () => {
    const network = createNetwork();
    const app = await network.createDevice();
    await saveDrafts(app, journalEntryTable, buildJournalEntry());
    await app.sync.setToggles({ journal: true });
    await engageJournalLock(app);
    app.device.authenticator.setMode('cancelled');

    await network.verifyEmail(app);
    await app.sync.syncNow();

    expect(app.proxy.requests.filter(({ path }) => path.includes('journal'))).toEqual([]);
  });

  it('does not reveal the recovery key', async () => {
    const { sync } = await createLockedDevice();

    expect(await sync.revealRecoveryKey()).toEqual({ status: 'declined' });
  });

  it('does not count the journal entries', async () => {
    const { sync } = await createLockedDevice();

    expect((await sync.countLocalRecords()).journal).toBeNull();
  });
});
