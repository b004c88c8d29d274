import Papa from 'papaparse';
import {
  buildCategory,
  buildCheckIn,
  buildJournalEntry,
  buildTask,
  START_TIME,
} from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { engageJournalLock } from '../../../test/engageLocks';
import { exportText } from '../../../test/transfer/importFiles';
import { checkInTable } from '../../db/tables/checkInTable';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { categoryTable, taskTable } from '../../db/tables/taskTables';
import { DAY_MS } from '../../models/time';

async function exportRows(app, kind) {
  return Papa.parse(await exportText(app, kind), { header: true, skipEmptyLines: true }).data;
}

it('writes a versioned backup of the live records, without local columns', async () => {
  const app = await createTestApp();
  const task = buildTask();
  await app.insert(taskTable, [task, buildTask({ deletedAt: START_TIME })]);
  expect(JSON.parse(await exportText(app, 'backup'))).toEqual({
    format: 'evenlark-backup',
    version: 1,
    exportedAt: START_TIME,
    records: {
      categories: [],
      tasks: [task],
      plans: [],
      planItems: [],
      checkIns: [],
      journalEntries: [],
    },
  });
  expect(app.device.fileAccess.listSharedFiles()).toMatchObject([
    { name: 'evenlark-2027-01-11-backup.json' },
  ]);
});

it.each(['backup', 'journal', 'tasks', 'checkIns'])(
  'exports no %s file when authentication is cancelled',
  async (kind) => {
    const app = await createTestApp();
    await engageJournalLock(app);
    app.device.authenticator.setMode('cancelled');
    expect(await app.backup.exportFile(kind)).toBe('notAuthenticated');
    expect(app.device.fileAccess.listSharedFiles()).toEqual([]);
  },
);

it('reports a dismissed share sheet', async () => {
  const app = await createTestApp();
  app.device.fileAccess.setShareResult('cancelled');
  expect(await app.backup.exportFile('backup')).toBe('cancelled');
});

it('exports the journal as Markdown, oldest first', async () => {
  const app = await createTestApp();
  await app.insert(journalEntryTable, [
    buildJournalEntry(),
    buildJournalEntry({
      title: '',
      body: '<p>Frost.</p>',
      writtenAt: START_TIME - DAY_MS,
      utcOffset: 120,
    }),
  ]);
  expect(await exportText(app, 'journal')).toMatch(
    /^# Journal\n\n## Sunday,? 10 January 2027, 11:00\n\nFrost.\n\n## A slow Sunday\n\n\*Monday.*\*\n\nWe walked to the river.\n\n$/,
  );
});

it('exports a task with its category, due time and checklist', async () => {
  const app = await createTestApp({ timeZone: 'Asia/Tokyo' });
  const category = buildCategory();
  const checklist = [{ id: category.id, title: 'Find card', isDone: true }];
  await app.insert(categoryTable, [category]);
  await app.insert(taskTable, [
    buildTask({ categoryId: category.id, dueAt: START_TIME, checklist }),
  ]);
  expect(await exportRows(app, 'tasks')).toMatchObject([
    { title: 'Call bank', category: 'Work', due: '2027-01-11 18:00', checklist: '[x] Find card' },
  ]);
});

it('exports a check-in at the wall time where it happened', async () => {
  const app = await createTestApp();
  await app.insert(checkInTable, [
    buildCheckIn({ mood: 4, utcOffset: -600, feelings: ['Calm', 'Proud'] }),
  ]);
  expect(await exportRows(app, 'checkIns')).toMatchObject([
    {
      date: '2027-01-10',
      time: '23:00',
      utc_offset_minutes: '-600',
      mood: '4',
      mood_name: 'Good',
      feelings: 'Calm | Proud',
    },
  ]);
});

it.each(['=1+1', '+1', '-1', '@home', '=A1\nmore', ' =A1'])(
  'keeps the cell %j as text',
  async (note) => {
    const app = await createTestApp();
    await app.insert(checkInTable, [buildCheckIn({ note })]);
    expect(await exportRows(app, 'checkIns')).toMatchObject([{ note: `'${note}` }]);
  },
);
