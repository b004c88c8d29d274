import { orderBy, times } from 'lodash-es';
import {
  buildCheckIn,
  buildDoneTask,
  buildJournalEntry,
  buildTask,
  START_TIME,
} from '../../../test/builders';
import { createTestApp, type TestApp } from '../../../test/createTestApp';
import { engageJournalLock } from '../../../test/engageLocks';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';
import { PAGE_SIZE } from '../../models/page';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../models/time';
import type { TimelineFilter } from '../../models/timeline';

const EVERYTHING: TimelineFilter = { kind: null, latestDate: null };

async function listAllItems(app: TestApp, filter: Partial<TimelineFilter> = {}) {
  let page = await app.timeline.listItems({ ...EVERYTHING, ...filter }, null);
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await app.timeline.listItems({ ...EVERYTHING, ...filter }, page.nextCursor);
    items.push(...page.items);
  }
  return items;
}

/** Inserts one item of each kind at each of `instants`, and returns the ids in timeline order. */
async function insertEachKind(app: TestApp, instants: number[]) {
  const checkIns = instants.map((at) => buildCheckIn({ at }));
  const tasks = instants.map((completedAt) => buildDoneTask({ completedAt }));
  const entries = instants.map((writtenAt) => buildJournalEntry({ writtenAt }));
  await app.insert(checkInTable, checkIns);
  await app.insert(taskTable, tasks);
  await app.insert(journalEntryTable, entries);
  const keys = [checkIns, tasks, entries].flatMap((records) =>
    records.map(({ id }, index) => ({ id, at: instants[index] })),
  );
  return orderBy(keys, ['at', 'id'], ['desc', 'desc']).map(({ id }) => id);
}

it('lists the three kinds newest first', async () => {
  const app = await createTestApp();
  await app.insert(checkInTable, [buildCheckIn({ at: START_TIME - HOUR_MS })]);
  await app.insert(taskTable, [buildDoneTask()]);
  await app.insert(journalEntryTable, [buildJournalEntry({ writtenAt: START_TIME - DAY_MS })]);

  expect(await listAllItems(app)).toMatchObject([
    { kind: 'task', title: 'Call bank', date: '2027-01-11' },
    { kind: 'checkIn', date: '2027-01-11' },
    { kind: 'entry', preview: { title: 'A slow Sunday' }, date: '2027-01-10' },
  ]);
});

it.each([
  ['all share one time', times(PAGE_SIZE + 5, () => START_TIME)],
  [
    'tie in groups across days',
    times(PAGE_SIZE + 5, (index) => START_TIME - (index % 7) * 9 * HOUR_MS),
  ],
  ['fill the last page exactly', times(PAGE_SIZE, (index) => START_TIME - index * MINUTE_MS)],
])('pages without a gap or a duplicate when items %s', async (_name, instants) => {
  const app = await createTestApp();
  const expectedIds = await insertEachKind(app, instants);

  const items = await listAllItems(app);

  expect(items.map(({ id }) => id)).toEqual(expectedIds);
});

it('keeps the items of a local day together after travel', async () => {
  const app = await createTestApp();
  await app.insert(checkInTable, [
    buildCheckIn({ at: Date.parse('2027-01-05T01:00:00+09:00'), utcOffset: 540 }),
    buildCheckIn({ at: Date.parse('2027-01-04T20:00:00-08:00'), utcOffset: -480 }),
    buildCheckIn({ at: Date.parse('2027-01-05T09:00:00-08:00'), utcOffset: -480 }),
  ]);

  const items = await listAllItems(app);

  expect(items.map(({ date }) => date)).toEqual(['2027-01-05', '2027-01-05', '2027-01-04']);
});

it('leaves out open tasks and deleted records', async () => {
  const app = await createTestApp();
  const deletedAt = START_TIME;
  await app.insert(checkInTable, [buildCheckIn({ deletedAt })]);
  await app.insert(taskTable, [buildTask(), buildDoneTask({ deletedAt })]);
  await app.insert(journalEntryTable, [buildJournalEntry({ deletedAt })]);

  expect(await listAllItems(app)).toEqual([]);
});

it('starts at latestDate', async () => {
  const app = await createTestApp();
  const ids = await insertEachKind(
    app,
    times(20, (index) => START_TIME - index * DAY_MS),
  );

  const items = await listAllItems(app, { latestDate: '2027-01-09' });

  expect(items.map(({ id }) => id)).toEqual(ids.slice(6));
});

it.each(['checkIn', 'task', 'entry'] as const)('filters by the kind %s', async (kind) => {
  const app = await createTestApp();
  await insertEachKind(app, [START_TIME]);

  expect(await listAllItems(app, { kind })).toMatchObject([{ kind }]);
});

it('reads no journal text while the journal is locked', async () => {
  const app = await createTestApp();
  await app.insert(journalEntryTable, [buildJournalEntry()]);
  await engageJournalLock(app);
  const execute = jest.spyOn(app.device.sqlDriver, 'execute');

  const items = await listAllItems(app);

  const rows = await Promise.all(execute.mock.results.map(({ value }) => value as unknown));
  expect(items).toMatchObject([{ kind: 'entry', preview: null }]);
  expect(JSON.stringify(rows)).toContain(items[0]?.id);
  expect(JSON.stringify(rows)).not.toMatch(/Sunday|river/i);
});
