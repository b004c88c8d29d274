import { buildTask, START_DATE, START_TIME } from '../../../test/builders';
import { createTestApp, type TestApp } from '../../../test/createTestApp';
import { findRows } from '../../db/repositories/recordRepository';
import { taskTable } from '../../db/tables/taskTables';
import { GENERATED_WRITE_OFFSET, getNextOccurrenceId } from '../../models/occurrence';
import { createId } from '../../models/record';
import type { Recurrence } from '../../models/recurrence';
import type { Task } from '../../models/task';
import { DAY_MS, HOUR_MS } from '../../models/time';

const DAILY: Recurrence = {
  frequency: 'daily',
  interval: 1,
  weekdays: [],
  anchorDate: '2027-01-01',
};

async function createSeries(fields: Partial<Task> = {}) {
  const app = await createTestApp();
  const task = buildTask({
    dueDate: START_DATE,
    recurrence: DAILY,
    updatedAt: START_TIME - DAY_MS,
    ...fields,
  });
  await app.insert(taskTable, [task]);
  return { app, tasks: app.tasks, id: task.id, nextId: getNextOccurrenceId(task.id) };
}

const listOpenTasks = async (app: TestApp) => (await app.tasks.listTasks({}, null)).items;
const findRow = async (app: TestApp, id: string) =>
  (await findRows(app.database, taskTable, [id]))[0];

describe('completing a repeating task', () => {
  it('keeps it as done, and creates the next with its reminder and an unticked checklist', async () => {
    const checklist = [{ id: createId(), title: 'Ferns', isDone: true }];
    const { app, tasks, id, nextId } = await createSeries({
      remindAt: START_TIME + HOUR_MS,
      checklist,
    });
    await tasks.completeTask(id);
    expect(await tasks.getTask(id)).toMatchObject({ status: 'done', checklist });
    expect(await listOpenTasks(app)).toMatchObject([
      {
        id: nextId,
        seriesId: id,
        dueDate: '2027-01-12',
        remindAt: START_TIME + HOUR_MS + DAY_MS,
        checklist: [{ isDone: false }],
      },
    ]);
  });

  it('creates one future occurrence when it is five days overdue', async () => {
    const { app, tasks, id } = await createSeries({ dueDate: '2027-01-06' });
    await tasks.completeTask(id);
    expect(await listOpenTasks(app)).toMatchObject([{ dueDate: '2027-01-12' }]);
  });

  it('goes from 30 January to 28 February and then to 30 March', async () => {
    const { tasks, id, nextId } = await createSeries({
      dueDate: '2027-01-30',
      recurrence: { ...DAILY, frequency: 'monthly', anchorDate: '2027-01-30' },
    });
    expect(await tasks.completeTask(id)).toMatchObject({ dueDate: '2027-02-28' });
    expect(await tasks.completeTask(nextId)).toMatchObject({ dueDate: '2027-03-30' });
  });

  it('returns to the rule’s day after one occurrence was rescheduled', async () => {
    const { tasks, id } = await createSeries({
      recurrence: { ...DAILY, frequency: 'weekly', weekdays: [1] },
    });
    await tasks.rescheduleTasks([id], '2027-01-13');
    expect(await tasks.completeTask(id)).toMatchObject({ dueDate: '2027-01-18' });
  });

  it('queues the next occurrence with an updatedAt that loses to any edit', async () => {
    const { app, tasks, id, nextId } = await createSeries();
    await tasks.completeTask(id);
    const row = await findRow(app, nextId);
    expect(row?.updatedAt).toBe(START_TIME - GENERATED_WRITE_OFFSET);
    expect(row?.localRevision).toBeGreaterThan(0);
  });

  it('gives each generated write a later updatedAt than the last', async () => {
    const { app, tasks, id, nextId } = await createSeries();
    const updateTimes: unknown[] = [];
    for (const write of [
      () => tasks.completeTask(id),
      () => tasks.reopenTask(id),
      () => tasks.completeTask(id),
    ]) {
      await write();
      updateTimes.push((await findRow(app, nextId))?.updatedAt);
    }
    expect(updateTimes).toEqual(
      [0, 1, 2].map((step) => START_TIME - GENERATED_WRITE_OFFSET + step),
    );
    expect(await listOpenTasks(app)).toMatchObject([{ id: nextId, title: 'Call bank' }]);
  });

  it('does not recreate a next occurrence that the user deleted', async () => {
    const { app, tasks, id, nextId } = await createSeries();
    await tasks.completeTask(id);
    await tasks.deleteTask(nextId);
    await tasks.reopenTask(id);
    await tasks.completeTask(id);
    expect(await listOpenTasks(app)).toEqual([]);
  });
});

describe('reopening a repeating task', () => {
  it('takes the next occurrence back, without putting it in Recently deleted', async () => {
    const { app, tasks, id, nextId } = await createSeries();
    await tasks.completeTask(id);
    await tasks.reopenTask(id);
    expect(await listOpenTasks(app)).toMatchObject([{ id }]);
    expect(await findRow(app, nextId)).toMatchObject({ title: '', trashedAt: null });
  });

  it('leaves a next occurrence that the user edited, also when it is completed again', async () => {
    const { tasks, id, nextId } = await createSeries();
    await tasks.completeTask(id);
    const edited = await tasks.updateTask(nextId, { notes: 'Ask about fees' });
    await tasks.reopenTask(id);
    await tasks.completeTask(id);
    expect(await tasks.getTask(nextId)).toEqual(edited);
  });
});

describe('skipping an occurrence', () => {
  it('creates the occurrence that a completion would, and completes nothing', async () => {
    const { tasks, id, nextId } = await createSeries();
    await tasks.skipOccurrence(id);
    expect((await tasks.listTasks({ status: 'all' }, null)).items).toMatchObject([
      { id: nextId, status: 'open', dueDate: '2027-01-12' },
    ]);
  });

  it('can be undone', async () => {
    const { app, tasks, id } = await createSeries({ notes: 'Ask about fees' });
    await tasks.undoSkip((await tasks.skipOccurrence(id)).skipped);
    expect(await listOpenTasks(app)).toMatchObject([
      { id, dueDate: START_DATE, notes: 'Ask about fees' },
    ]);
  });

  it('rejects a task that does not repeat', async () => {
    const { tasks, id } = await createSeries({ recurrence: null });
    await expect(tasks.skipOccurrence(id)).rejects.toThrow(RangeError);
  });
});
