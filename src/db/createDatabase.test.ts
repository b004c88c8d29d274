import { buildTask } from '../../test/builders';
import { createTestApp } from '../../test/createTestApp';
import { findRecord, saveRecords } from './repositories/recordRepository';
import { taskTable } from './tables/taskTables';

it('rolls back every write of a failed transaction', async () => {
  const { database } = await createTestApp();
  const task = buildTask();

  const attempt = database.runTransaction(async (transaction) => {
    await saveRecords(transaction, taskTable, [task]);
    throw new Error('Interrupted');
  });

  await expect(attempt).rejects.toThrow('Interrupted');
  expect(await findRecord(database, taskTable, task.id)).toBeNull();
});

it('does not show an uncommitted write to a concurrent read', async () => {
  const { database } = await createTestApp();
  const task = buildTask();
  let concurrentRead;

  const attempt = database.runTransaction(async (transaction) => {
    await saveRecords(transaction, taskTable, [task]);
    concurrentRead = findRecord(database, taskTable, task.id);
    throw new Error('Interrupted');
  });

  await expect(attempt).rejects.toThrow('Interrupted');
  expect(await concurrentRead).toBeNull();
});

it('tells subscribers which tables a commit changed', async () => {
  const app = await createTestApp();
  const listener = jest.fn();
  app.database.subscribe(listener);

  await app.insert(taskTable, [buildTask()]);

  expect(listener).toHaveBeenCalledWith(new Set(['revision_counter', 'tasks']));
});

it('accepts writes again after the disk was full', async () => {
  const app = await createTestApp();
  const task = buildTask();
  app.device.sqlDriver.setDiskFull(true);
  await expect(app.insert(taskTable, [task])).rejects.toThrow();
  app.device.sqlDriver.setDiskFull(false);

  await app.insert(taskTable, [task]);

  expect(await findRecord(app.database, taskTable, task.id)).toMatchObject(task);
});
