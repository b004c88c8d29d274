import fc from 'fast-check';
import { sortBy } from 'lodash-es';
import { buildJournalEntry, buildTask, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { deleteRecord, listEarlierVersions, readRow, saveDrafts } from '../../../test/sync/records';
import {
  exportText,
  importFile,
  previewFile,
  readRecords,
} from '../../../test/transfer/importFiles';
import { recordSetArbitrary } from '../../../test/transfer/recordArbitraries';
import { COLLECTION_TABLES } from '../../db/repositories/transferRepository';
import { journalEntryTable } from '../../db/tables/journalEntryTable';
import { taskTable } from '../../db/tables/taskTables';
import { COLLECTION_NAMES } from '../../models/backup/RecordSet';
import { DAY_MS } from '../../models/time';

function buildBackup(records, version = 1) {
  return JSON.stringify({ format: 'evenlark-backup', version, exportedAt: START_TIME, records });
}

it('gives equal data after a backup and a restore on another device', async () => {
  await fc.assert(
    fc.asyncProperty(recordSetArbitrary, async (records) => {
      const [source, target] = await Promise.all([createTestApp(), createTestApp()]);
      for (const name of COLLECTION_NAMES) {
        await source.insert(COLLECTION_TABLES[name], records[name]);
      }
      await importFile(target, await exportText(source, 'backup'));
      const restored = await readRecords(target);
      for (const name of COLLECTION_NAMES) {
        expect(sortBy(restored[name], 'id')).toEqual(sortBy(records[name], 'id'));
      }
    }),
    { seed: 20270111, numRuns: 25 },
  );
});

it('changes no live record, even when the file has a newer one, and deletes none', async () => {
  const app = await createTestApp();
  const tasks = [buildTask(), buildTask({ createdAt: START_TIME + 1 })];
  await app.insert(taskTable, tasks);
  await importFile(
    app,
    buildBackup({ tasks: [{ ...tasks[0], title: 'Newer', updatedAt: START_TIME + DAY_MS }] }),
  );
  expect((await readRecords(app)).tasks).toEqual(tasks);
});

it('keeps the updatedAt of an absent record, and marks it as restored', async () => {
  const app = await createTestApp();
  const task = buildTask({ updatedAt: START_TIME - DAY_MS });
  await importFile(app, buildBackup({ tasks: [task] }));
  expect(await readRow(app, taskTable, task.id)).toMatchObject({ ...task, restoredAt: START_TIME });
});

it('rewrites a deleted entry as an edit, and keeps its newer text as an earlier version', async () => {
  const app = await createTestApp();
  const entry = buildJournalEntry();
  await app.insert(journalEntryTable, [entry]);
  const backup = await exportText(app, 'backup');
  await saveDrafts(app, journalEntryTable, { ...entry, body: '<p>Written after the backup.</p>' });
  await deleteRecord(app, journalEntryTable, entry.id);
  app.device.clock.advance(DAY_MS);
  await importFile(app, backup);
  expect((await readRecords(app)).journalEntries).toEqual([
    { ...entry, updatedAt: START_TIME + DAY_MS },
  ]);
  expect(await listEarlierVersions(app)).toMatchObject([
    { cause: 'restore', body: '<p>Written after the backup.</p>' },
  ]);
});

it('passes a restored body through the allowlist', async () => {
  const app = await createTestApp();
  await importFile(
    app,
    buildBackup({
      journalEntries: [buildJournalEntry({ body: '<p onclick="x()">Hi<script>x()</script></p>' })],
    }),
  );
  expect((await readRecords(app)).journalEntries).toMatchObject([{ body: '<p>Hi</p>' }]);
});

it('reports an invalid or deleted record, and restores the rest', async () => {
  const tasks = [buildTask({ title: '' }), buildTask(), buildTask({ deletedAt: START_TIME })];
  expect(await previewFile(await createTestApp(), buildBackup({ tasks }))).toMatchObject({
    counts: { tasks: 1 },
    warnings: [
      { code: 'invalidRecord', itemNumber: 1, value: 'tasks.title' },
      { code: 'invalidRecord', itemNumber: 3, value: 'tasks.deletedAt' },
    ],
  });
});

it('refuses a backup of a newer version', async () => {
  await expect(previewFile(await createTestApp(), buildBackup({}, 2))).rejects.toMatchObject({
    reason: 'newerBackup',
  });
});
