import { times } from 'lodash-es';
import {
  buildCheckIn,
  buildDoneTask,
  buildJournalEntry,
  buildTask,
  START_TIME,
} from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock } from '../../../test/engageLocks';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';
import { PAGE_SIZE } from '../../models/page';
import { HOUR_MS } from '../../models/time';

async function createAppWithText(text) {
  const app = await createTestApp();
  await app.insert(taskTable, [buildTask({ title: text }), buildTask({ title: 'Other 1000' })]);
  await app.insert(checkInTable, [buildCheckIn({ note: text })]);
  await app.insert(journalEntryTable, [
    buildJournalEntry({ title: '', body: `<p>${text}</p>`, writtenAt: START_TIME - 1 }),
  ]);
  return app;
}

function listMatchedTexts({ title, detail }) {
  return [...title, ...detail].filter((part) => part.isMatch).map((part) => part.text);
}

it.each([
  ['cafe', 'Café', 'Café'],
  ['银行', '明天去银行办事', '银行'],
  ['100%', '100% done', '100%'],
  ['"a', 'Said “a word”', '“a'],
])('finds and highlights %j in every kind', async (query, text, expectedMatch) => {
  const app = await createAppWithText(text);
  const { items } = await app.search.listResults({ query }, null);
  expect(items.map((result) => [result.kind, listMatchedTexts(result)])).toEqual([
    ['task', [expectedMatch]],
    ['checkIn', [expectedMatch]],
    ['journalEntry', [expectedMatch]],
  ]);
});

it.each(['', '  ', '%', '_', "';--", '<p>', times(5000, (index) => `w${index}`).join(' ')])(
  'finds nothing, without an error, for unusual query %#',
  async (query) => {
    const app = await createAppWithText('Plain');
    expect((await app.search.listResults({ query }, null)).items).toEqual([]);
  },
);

it('requires every term, and shows the one that the title lacks', async () => {
  const app = await createTestApp();
  await app.insert(journalEntryTable, [
    buildJournalEntry({ title: 'River', body: '<p>The river again.</p><p>A heron.</p>' }),
    buildJournalEntry({ title: 'River only' }),
  ]);
  const { items } = await app.search.listResults({ query: 'river heron' }, null);
  expect(items.map(listMatchedTexts)).toEqual([['River', 'heron']]);
});

it('matches the name of a mood together with other terms', async () => {
  const app = await createTestApp();
  await app.insert(checkInTable, [
    buildCheckIn({ mood: 1, note: 'Dentist' }),
    buildCheckIn({ mood: 1, note: 'Rain' }),
    buildCheckIn({ mood: 5, note: 'Dentist' }),
  ]);
  const { items } = await app.search.listResults({ query: 'awful dentist' }, null);
  expect(items.map(listMatchedTexts)).toEqual([['Awful', 'Dentist']]);
});

it('filters by kind', async () => {
  const app = await createAppWithText('Café');
  const { items } = await app.search.listResults({ query: 'cafe', kind: 'checkIn' }, null);
  expect(items).toMatchObject([{ kind: 'checkIn' }]);
});

it('leaves out deleted records', async () => {
  const app = await createTestApp();
  await app.insert(taskTable, [buildTask({ title: 'Gone', deletedAt: START_TIME })]);
  await app.insert(journalEntryTable, [
    buildJournalEntry({ title: 'Gone', deletedAt: START_TIME }),
  ]);
  expect((await app.search.listResults({ query: 'gone' }, null)).items).toEqual([]);
});

it('pages through open tasks and then all kinds by time, each once', async () => {
  const app = await createTestApp();
  const instants = times(PAGE_SIZE + 3, (index) => START_TIME - index * 5 * HOUR_MS);
  const openTasks = instants.map((createdAt) => buildTask({ title: 'walk', createdAt }));
  const doneTasks = instants.map((at) => buildDoneTask({ title: 'walk', completedAt: at }));
  const checkIns = instants.map((at) => buildCheckIn({ note: 'walk', at: at - 1 }));
  const entries = instants.map((at) => buildJournalEntry({ title: 'walk', writtenAt: at - 2 }));
  await app.insert(taskTable, [...openTasks, ...doneTasks]);
  await app.insert(checkInTable, checkIns);
  await app.insert(journalEntryTable, entries);
  const ids = [];
  let cursor = null;
  do {
    const page = await app.search.listResults({ query: 'walk' }, cursor);
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);
  const datedRecords = instants.flatMap((_at, index) => [
    doneTasks[index],
    checkIns[index],
    entries[index],
  ]);
  expect(ids).toEqual([...openTasks, ...datedRecords].map(({ id }) => id));
});

it('returns the same page with and without matching entries while the journal is locked', async () => {
  const app = await createTestApp();
  await app.insert(taskTable, [buildTask({ title: 'secret' })]);
  const expectedPage = await app.search.listResults({ query: 'secret' }, null);
  await app.insert(
    journalEntryTable,
    times(PAGE_SIZE + 1, () => buildJournalEntry({ title: 'secret' })),
  );
  await engageJournalLock(app);
  expect(await app.search.listResults({ query: 'secret' }, null)).toEqual(expectedPage);
  expect(
    (await app.search.listResults({ query: 'secret', kind: 'journalEntry' }, null)).items,
  ).toEqual([]);
});
