import assert from 'node:assert/strict';
import fc from 'fast-check';
import { isEqual, maxBy, range } from 'lodash-es';
import type { RecordTable } from '../../src/db/RecordTable';
import { deleteRecords, findRecord, findRows } from '../../src/db/repositories/recordRepository';
import { checkInTable } from '../../src/db/tables/checkInTable';
import { journalEntryTable } from '../../src/db/tables/journalEntryTable';
import { planItemTable } from '../../src/db/tables/planTables';
import { categoryTable, taskTable } from '../../src/db/tables/taskTables';
import { deriveId, SYNC_TYPES, type SyncedRecord } from '../../src/models/record';
import { DAY_MS, HOUR_MS } from '../../src/models/time';
import { pickContent } from '../../src/services/sync/recordCipher';
import { buildCategory, buildCheckIn, buildJournalEntry, buildTask, START_TIME } from '../builders';
import type { SyncServer } from '../server/startSyncServer';
import { ALL_TOGGLES, createSyncNetwork, syncInOrder, type SyncDevice } from './createSyncNetwork';
import { listEarlierVersions, readRow, saveDrafts } from './records';

const DEVICE_COUNT = 3;
const RECORDS_PER_KIND = 2;

interface Subject {
  id: string;
  table: RecordTable;
  build(text: string): SyncedRecord;
}

/** A record as any device may hold it: the content of a tombstone does not sync. */
interface Version extends SyncedRecord {
  content: object | null;
}

const KINDS: Omit<Subject, 'id'>[] = [
  { table: taskTable, build: (title) => buildTask({ title }) },
  { table: categoryTable, build: (name) => buildCategory({ name }) },
  { table: checkInTable, build: (note) => buildCheckIn({ note }) },
  { table: journalEntryTable, build: (title) => buildJournalEntry({ title }) },
  {
    table: planItemTable,
    build: (reason) => ({
      ...buildTask(),
      planId: deriveId('plan'),
      taskId: deriveId('task'),
      position: 0,
      reason,
    }),
  },
];
const SUBJECTS: Subject[] = KINDS.flatMap((kind) =>
  range(RECORDS_PER_KIND).map((index) => ({ ...kind, id: deriveId(kind.table.kind + index) })),
);

const subjectIndex = fc.nat(SUBJECTS.length - 1);
const defineAction = <Fields>(
  weight: number,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
): fc.WeightedArbitrary<Fields> => ({ weight, arbitrary: fc.record<Fields>(fields) });

const actionArbitrary = fc.oneof(
  defineAction(10, { name: fc.constant('edit'), subjectIndex }),
  defineAction(4, { name: fc.constant('delete'), subjectIndex }),
  defineAction(6, { name: fc.constant('sync') }),
  defineAction(2, { name: fc.constant('startSync') }),
  defineAction(2, { name: fc.constant('toggle'), type: fc.constantFrom(...SYNC_TYPES) }),
  defineAction(3, {
    name: fc.constant('setClock'),
    skewMs: fc.constantFrom(0, 1, 2, HOUR_MS, -HOUR_MS, 365 * DAY_MS, -365 * DAY_MS),
  }),
  defineAction(3, {
    name: fc.constant('dropMessage'),
    method: fc.constantFrom('GET', 'PUT'),
    reachesServer: fc.boolean(),
  }),
  defineAction(1, { name: fc.constant('switchNetwork') }),
  defineAction(1, { name: fc.constant('switchKeyValueFailure') }),
  defineAction(2, { name: fc.constant('restart') }),
);
const stepsArbitrary = fc.array(
  fc.record({ deviceIndex: fc.nat(DEVICE_COUNT - 1), action: actionArbitrary }),
  { minLength: 20, maxLength: 80, size: 'max' },
);

type Step = (typeof stepsArbitrary extends fc.Arbitrary<infer Steps> ? Steps : never)[number];

/** One device, and what the user wrote on it. */
interface Participant {
  app: SyncDevice;
  versions: Version[];
  /** The latest title written on this device, by entry id. */
  journalTitles: Map<string, string>;
}

function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  assert(item !== undefined, `index=${index} is out of range`);
  return item;
}

function toVersion(table: RecordTable, record: SyncedRecord): Version {
  const { id, updatedAt, deletedAt } = record;
  return {
    id,
    updatedAt,
    deletedAt,
    content: deletedAt === null ? pickContent(table, record) : null,
  };
}

async function editRecord(participant: Participant, subject: Subject, text: string): Promise<void> {
  const { id, table } = subject;
  const saved = await saveDrafts(participant.app, table, { ...subject.build(text), id });
  participant.versions.push(toVersion(table, getItem(saved, 0)));
  if (table.kind === 'journalEntry') {
    participant.journalTitles.set(id, text);
  }
}

function deleteIfLive({ app, versions }: Participant, { id, table }: Subject): Promise<void> {
  // One transaction, so that a concurrent pull cannot change the row that is recorded.
  return app.database.runTransaction(async (transaction) => {
    if ((await findRecord(transaction, table, id)) !== null) {
      await deleteRecords(transaction, table, [id]);
      versions.push(toVersion(table, getItem(await findRows(transaction, table, [id]), 0)));
    }
  });
}

async function restartApp(participant: Participant): Promise<void> {
  // A launch erases the deleted entries that have expired, which a clock jump can cause.
  for (const id of participant.journalTitles.keys()) {
    if ((await findRecord(participant.app.database, journalEntryTable, id)) === null) {
      participant.journalTitles.delete(id);
    }
  }
  participant.app = await participant.app.restart();
}

async function runAction(
  participant: Participant,
  action: Step['action'],
  text: string,
): Promise<unknown> {
  const { device, proxy, sync } = participant.app;
  const { keyValueStore, networkMonitor } = device;
  switch (action.name) {
    case 'edit':
      return editRecord(participant, getItem(SUBJECTS, action.subjectIndex), text);
    case 'delete':
      return deleteIfLive(participant, getItem(SUBJECTS, action.subjectIndex));
    case 'sync':
      return sync.syncNow();
    case 'startSync':
      return void sync.syncNow();
    case 'toggle':
      keyValueStore.setMode('normal');
      return sync.setToggles({ [action.type]: !sync.settings.getState().toggles[action.type] });
    case 'setClock':
      return device.clock.setTime(START_TIME + action.skewMs);
    case 'dropMessage':
      return proxy.setInterceptor(async (request, forward) => {
        if (request.method !== action.method) {
          return forward();
        }
        proxy.setInterceptor(null);
        return action.reachesServer ? forward().then(() => null) : null;
      });
    case 'switchNetwork':
      return networkMonitor.setOnline(!networkMonitor.isOnline());
    case 'switchKeyValueFailure':
      return keyValueStore.setMode(keyValueStore.getMode() === 'failing' ? 'normal' : 'failing');
    case 'restart':
      keyValueStore.setMode('normal');
      return restartApp(participant);
  }
}

async function removeFaults({ device, proxy, sync }: SyncDevice): Promise<void> {
  proxy.setInterceptor(null);
  device.keyValueStore.setMode('normal');
  device.networkMonitor.setOnline(true);
  await sync.setToggles(ALL_TOGGLES);
}

async function assertLatestVersion(participants: Participant[], subject: Subject): Promise<void> {
  const { id, table } = subject;
  const rows = await Promise.all(participants.map(({ app }) => readRow(app, table, id)));
  const [version, ...otherVersions] = rows.map((row) => row && toVersion(table, row));
  otherVersions.forEach((other) => assert.deepEqual(other, version));

  const writes = participants.flatMap(({ versions }) => versions).filter((one) => one.id === id);
  const latestTime = maxBy(writes, 'updatedAt')?.updatedAt;
  assert.equal(version?.updatedAt, latestTime, `${table.kind} id=${id} lost its latest edit`);
  assert(version === undefined || writes.some((write) => isEqual(write, version)));
}

async function assertNoLostWriting({ app, journalTitles }: Participant): Promise<void> {
  const earlierTitles = (await listEarlierVersions(app)).map((version) => version.title);
  for (const [id, title] of journalTitles) {
    const row = await readRow(app, journalEntryTable, id);
    assert([row?.title, ...earlierTitles].includes(title), `entry id=${id} lost title=${title}`);
  }
}

async function runSteps(server: SyncServer, steps: Step[]): Promise<void> {
  const network = createSyncNetwork(server);
  try {
    const participants: Participant[] = [];
    while (participants.length < DEVICE_COUNT) {
      const app = await network.addDevice({ forwardsWebSockets: participants.length === 0 });
      participants.push({ app, versions: [], journalTitles: new Map() });
    }
    for (const [stepIndex, { deviceIndex, action }] of steps.entries()) {
      await runAction(getItem(participants, deviceIndex), action, `Edit ${stepIndex}`);
    }

    const apps = participants.map(({ app }) => app);
    await Promise.all(apps.map(removeFaults));
    await syncInOrder(...apps, ...apps);
    for (const subject of SUBJECTS) {
      await assertLatestVersion(participants, subject);
    }
    for (const participant of participants) {
      await assertNoLostWriting(participant);
      assert.equal((await participant.app.sync.countQueue()).waitingCount, 0);
    }
  } finally {
    await network.stop();
  }
}

/**
 * Runs three devices through the random edits and faults of `seed`. Throws, naming the seed, unless
 * they converge on the latest edit of every record and keep every journal text.
 */
export function checkConvergence(server: SyncServer, seed: number): Promise<void> {
  const property = fc.asyncProperty(stepsArbitrary, (steps) => runSteps(server, steps));
  // Shrinking would sign in three more devices for each candidate.
  return fc.assert(property, { seed, numRuns: 1, endOnFailure: true, unbiased: true });
}
