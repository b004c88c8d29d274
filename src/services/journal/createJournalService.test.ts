import { times } from 'lodash-es';
import { buildCheckIn, buildJournalEntry, buildTask, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock } from '../../../test/engageLocks';
import { keepReplacedText } from '../../db/repositories/journalVersionRepository';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';
import { listAnniversaryDates } from '../../models/journalEntry';
import { PAGE_SIZE } from '../../models/page';
import { createId } from '../../models/record';
import { HOUR_MS, toUtcMidnight } from '../../models/time';

async function createAppWithConflict() {
  const app = await createTestApp();
  const targetId = createId();
  const entry = buildJournalEntry({ linkedTaskIds: [targetId] });
  await app.insert(journalEntryTable, [entry]);
  await app.database.runTransaction((transaction) =>
    keepReplacedText(transaction, { ...entry, body: '<p>Unsent</p>' }, entry, 'syncConflict'),
  );
  return { app, entry, targetId };
}

it('pages through entries, the newest first', async () => {
  const app = await createTestApp();
  const entries = times(PAGE_SIZE + 5, (index) =>
    buildJournalEntry({ writtenAt: START_TIME - index * HOUR_MS }),
  );
  await app.insert(journalEntryTable, entries);
  const firstPage = await app.journal.listEntries({}, null);
  const secondPage = await app.journal.listEntries({}, firstPage.nextCursor);
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
    entries.map(({ id }) => id),
  );
});

it('resolves links, and marks a deleted or absent target as unavailable', async () => {
  const app = await createTestApp();
  const checkIn = buildCheckIn();
  const deletedTask = buildTask({ deletedAt: START_TIME });
  await app.insert(checkInTable, [checkIn]);
  await app.insert(taskTable, [deletedTask]);
  const links = await app.journal.listLinks({
    linkedCheckInIds: [checkIn.id],
    linkedTaskIds: [deletedTask.id, createId()],
  });
  expect(links).toMatchObject([{ target: { id: checkIn.id } }, { target: null }, { target: null }]);
});

it('lists only the live entries that link to a target', async () => {
  const app = await createTestApp();
  const targetId = createId();
  await app.insert(journalEntryTable, [
    buildJournalEntry({ title: 'Linked', linkedTaskIds: [targetId] }),
    buildJournalEntry({ linkedTaskIds: [targetId], deletedAt: START_TIME }),
    buildJournalEntry(),
  ]);
  expect((await app.journal.listEntries({ targetId }, null)).items).toMatchObject([
    { title: 'Linked' },
  ]);
});

it.each([
  ['2027-02-28', ['2026-02-28', '2024-02-29']],
  ['2028-02-28', ['2027-02-28', '2026-02-28']],
  ['2028-02-29', ['2024-02-29']],
])('lists on %s the entries of %j', async (today, expectedDates) => {
  const app = await createTestApp();
  const dates = ['2027-02-28', '2026-02-28', '2026-03-01', '2024-02-29'];
  await app.insert(
    journalEntryTable,
    dates.map((date) => buildJournalEntry({ writtenAt: toUtcMidnight(date) })),
  );
  const { items } = await app.journal.listEntries({ dates: listAnniversaryDates(today) }, null);
  expect(items.map((entry) => entry.localDate)).toEqual(expectedDates);
});

it('reports an unsent edit that sync replaced', async () => {
  const { app, entry } = await createAppWithConflict();
  expect(await app.journal.getNotice(entry.id)).toBe('syncConflict');
  expect((await app.journal.listEntries({}, null)).items).toMatchObject([{ hasConflict: true }]);
});

it('keeps the version when its notice is dismissed', async () => {
  const { app, entry } = await createAppWithConflict();
  await app.journal.dismissNotice(entry.id);
  expect(await app.journal.getNotice(entry.id)).toBeNull();
  expect((await app.journal.listVersions(entry.id, null)).items).toMatchObject([
    { excerpt: 'Unsent' },
  ]);
});

it('erases the versions with their entry', async () => {
  const { app, entry } = await createAppWithConflict();
  await app.journal.deleteEntry(entry.id);
  await app.recentlyDeleted.eraseItem({ kind: 'journalEntry', id: entry.id });
  expect((await app.journal.listVersions(entry.id, null)).items).toEqual([]);
});

it('reveals no entry, linked entry or version while the journal is locked', async () => {
  const { app, entry, targetId } = await createAppWithConflict();
  const [version] = (await app.journal.listVersions(entry.id, null)).items;
  await engageJournalLock(app);
  const emptyPage = { items: [], nextCursor: null };
  expect(await app.journal.listEntries({}, null)).toEqual(emptyPage);
  expect(await app.journal.listEntries({ targetId }, null)).toEqual(emptyPage);
  expect(await app.journal.listVersions(entry.id, null)).toEqual(emptyPage);
  expect(await app.journal.getEntry(entry.id)).toBeNull();
  expect(await app.journal.getVersion(version.id)).toBeNull();
});

it('withholds a read during which the journal locks', async () => {
  const { app, entry } = await createAppWithConflict();
  await app.locks.updateSettings({ isJournalLockOn: true });
  const read = app.journal.getEntry(entry.id);
  app.locks.lockJournal();
  expect(await read).toBeNull();
});
