import { sql } from 'drizzle-orm';
import { buildJournalEntry, START_DATE, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock } from '../../../test/engageLocks';
import { saveDrafts } from '../../../test/sync/records';
import { setUpSyncServer } from '../../../test/sync/setUpSyncServer';
import { waitUntil } from '../../../test/waitUntil';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { HOUR_MS } from '../../models/time';

const createNetwork = setUpSyncServer();

async function listNonEmptyTables({ database: { orm } }) {
  const tables = await orm.values(sql`select name from sqlite_schema where type = 'table'`);
  const names = [];
  for (const [name] of tables) {
    if ((await orm.values(sql`select 1 from ${sql.identifier(name)} limit 1`)).length > 0) {
      names.push(name);
    }
  }
  return names;
}

async function createSyncedDevice() {
  const network = createNetwork();
  const app = await network.addDevice();
  app.device.notifier.setPermission('granted');
  const task = await app.tasks.createTask({ title: 'Call bank', remindAt: START_TIME + HOUR_MS });
  await app.plans.addTasks(START_DATE, [task.id]);
  await saveDrafts(app, journalEntryTable, buildJournalEntry({ linkedTaskIds: [task.id] }));
  await app.preferences.update({ hasFinishedOnboarding: true });
  await app.sync.syncNow();
  return { network, app, task };
}

it('wipes the database, settings, keychain, notifications and widget data', async () => {
  const { app } = await createSyncedDevice();
  const { keyValueStore, notifier, secretStore, widgetStore } = app.device;
  await waitUntil(() => {
    expect(notifier.getState().pending).toHaveLength(1);
    expect(JSON.stringify(widgetStore.getSnapshot())).toContain('Call bank');
  });

  await app.dataErasure.eraseAllData({ erasesSyncedCopies: false });

  expect(await listNonEmptyTables(app)).toEqual(['revision_counter']);
  expect(keyValueStore.getAllItems()).toEqual({});
  expect(secretStore.getAllSecrets()).toEqual({});
  expect(notifier.getState().pending).toEqual([]);
  expect(JSON.stringify(widgetStore.getSnapshot())).not.toContain('Call bank');
  expect(app.sync.store.getState()).toMatchObject({ account: null, pauseReason: null });
});

it('leaves kept copies readable with the recovery key', async () => {
  const { network, app, task } = await createSyncedDevice();
  await app.dataErasure.eraseAllData({ erasesSyncedCopies: false });

  await network.signIn(app);
  await app.sync.setToggles({ tasks: true });
  await app.sync.syncNow();

  expect(await app.tasks.getTask(task.id)).not.toBeNull();
});

it('erases the synced copies on request', async () => {
  const { network, app, task } = await createSyncedDevice();

  await app.dataErasure.eraseAllData({ erasesSyncedCopies: true });

  expect(await network.server.dumpDatabase()).not.toContain(task.id);
});

it.each([
  { name: 'is unreachable', response: null, reason: 'unreachable' },
  { name: 'rejects the session', response: { status: 401 }, reason: 'unauthorized' },
  { name: 'is a captive portal', response: { status: 200 }, reason: 'serverFailure' },
])('wipes nothing when the server $name', async ({ response, reason }) => {
  const { app, task } = await createSyncedDevice();
  app.proxy.setInterceptor(async () => response);

  const erasure = app.dataErasure.eraseAllData({ erasesSyncedCopies: true });

  await expect(erasure).rejects.toMatchObject({ reason });
  expect(await app.tasks.getTask(task.id)).not.toBeNull();
  expect((await app.sync.revealRecoveryKey()).status).toBe('shown');
});

it('finishes on retry when storage fails after the server has erased the account', async () => {
  const { app } = await createSyncedDevice();
  app.device.keyValueStore.setMode('failing');
  await expect(app.dataErasure.eraseAllData({ erasesSyncedCopies: true })).rejects.toThrow();

  app.device.keyValueStore.setMode('normal');
  await app.dataErasure.eraseAllData({ erasesSyncedCopies: true });

  expect(await listNonEmptyTables(app)).toEqual(['revision_counter']);
});

it('stores nothing from a pull that was in progress', async () => {
  const { network, app } = await createSyncedDevice();
  const other = await network.createDevice();
  await network.signIn(other);
  let erasure;
  other.proxy.setInterceptor(async (_request, forward) => {
    const response = await forward();
    erasure ??= other.dataErasure.eraseAllData({ erasesSyncedCopies: false });
    return response;
  });

  await other.sync.setToggles(app.sync.settings.getState().toggles);
  await other.sync.syncNow();
  await erasure;

  expect(await listNonEmptyTables(other)).toEqual(['revision_counter']);
});

it('wipes nothing when the user cancels the lock prompt', async () => {
  const app = await createTestApp();
  const task = await app.tasks.createTask({ title: 'Call bank' });
  await engageJournalLock(app);
  app.device.authenticator.setMode('cancelled');

  expect(await app.dataErasure.eraseAllData({ erasesSyncedCopies: false })).toBe(false);
  expect(await app.tasks.getTask(task.id)).not.toBeNull();
});
