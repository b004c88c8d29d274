import { buildTask, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { DAY_MS } from '../../models/time';
import { taskTable } from '../tables/taskTables';
import {
  deleteRecords,
  eraseRecords,
  findRecord,
  findRows,
  saveRecords,
  undeleteRecords,
} from './recordRepository';

async function createAppWithTask(fields = {}) {
  const app = await createTestApp();
  const task = buildTask(fields);
  await app.insert(taskTable, [task]);
  return {
    task,
    database: app.database,
    readRow: async () => (await findRows(app.database, taskTable, [task.id]))[0],
    apply: (operation) =>
      app.database.runTransaction((transaction) => operation(transaction, taskTable, [task.id])),
    save: (changes) =>
      app.database.runTransaction((transaction) =>
        saveRecords(transaction, taskTable, [{ ...task, ...changes }]),
      ),
  };
}

it('gives each write a higher local revision', async () => {
  const { readRow, save } = await createAppWithTask();
  const { localRevision } = await readRow();

  await save({ title: 'Renamed' });

  expect((await readRow()).localRevision).toBe(localRevision + 1);
});

it('dates an edit after a version from a fast clock', async () => {
  const updatedAt = START_TIME + 365 * DAY_MS;
  const { readRow, save } = await createAppWithTask({ updatedAt });

  await save({ title: 'Renamed' });

  expect((await readRow()).updatedAt).toBe(updatedAt + 1);
});

it('rejects an invalid draft and keeps the stored record', async () => {
  const { readRow, save } = await createAppWithTask({ title: 'Call bank' });

  await expect(save({ title: 'x'.repeat(201) })).rejects.toThrow('200');

  expect((await readRow()).title).toBe('Call bank');
});

it('hides a deleted record from findRecord', async () => {
  const { apply, database, task } = await createAppWithTask();

  await apply(deleteRecords);

  expect(await findRecord(database, taskTable, task.id)).toBeNull();
});

it('undeletes a record with its content', async () => {
  const { apply, readRow } = await createAppWithTask({ title: 'Call bank' });
  await apply(deleteRecords);

  await apply(undeleteRecords);

  expect(await readRow()).toMatchObject({ title: 'Call bank', deletedAt: null, trashedAt: null });
});

it('erases content without changing the tombstone or the queue', async () => {
  const { apply, readRow } = await createAppWithTask({ notes: 'Account 42' });
  await apply(deleteRecords);
  const { updatedAt, deletedAt, localRevision } = await readRow();

  await apply(eraseRecords);

  expect(await readRow()).toMatchObject({
    title: '',
    notes: '',
    searchText: '\n',
    updatedAt,
    deletedAt,
    localRevision,
  });
});

it('does not erase a live record', async () => {
  const { apply, readRow } = await createAppWithTask({ title: 'Call bank' });

  await apply(eraseRecords);

  expect((await readRow()).title).toBe('Call bank');
});
