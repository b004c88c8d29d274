import { ZodError } from 'zod';
import { buildDoneTask, buildTask, START_DATE, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { taskTable } from '../../db/tables/taskTables';
import { createId } from '../../models/record';
import { DAY_MS, HOUR_MS } from '../../models/time';
import { PastReminderError, TaskNotFoundError } from './taskErrors';

describe('setStepDone', () => {
  const checklist = ['Tickets', 'Boots'].map((title) => ({ id: createId(), title, isDone: false }));

  it('keeps both of two concurrent changes', async () => {
    const { tasks } = await createTestApp();
    const task = await tasks.createTask({ title: 'Pack', checklist });
    await Promise.all(checklist.map(({ id }) => tasks.setStepDone(task.id, { id, isDone: true })));
    expect((await tasks.getTask(task.id))?.checklist).toMatchObject([
      { title: 'Tickets', isDone: true },
      { title: 'Boots', isDone: true },
    ]);
  });

  it('does not undelete a task', async () => {
    const { tasks } = await createTestApp();
    const task = await tasks.createTask({ title: 'Pack', checklist });
    await tasks.deleteTask(task.id);
    await tasks.setStepDone(task.id, { id: checklist[0].id, isDone: true });
    expect(await tasks.getTask(task.id)).toBeNull();
  });
});

describe('createTask', () => {
  it.each(['  ', 'x'.repeat(201)])('rejects a title outside 1 to 200 characters', async (title) => {
    const { tasks } = await createTestApp();
    await expect(tasks.createTask({ title })).rejects.toThrow(ZodError);
  });

  it('rejects a remindAt in the past', async () => {
    const { tasks } = await createTestApp();
    await expect(
      tasks.createTask({ title: 'Call bank', remindAt: START_TIME - 1 }),
    ).rejects.toThrow(PastReminderError);
  });

  it('stores one task when it is called twice with one id', async () => {
    const { tasks } = await createTestApp();
    const fields = { id: createId(), title: 'Call bank' };
    await Promise.all([tasks.createTask(fields), tasks.createTask(fields)]);
    expect((await tasks.listTasks({}, null)).items).toHaveLength(1);
  });

  it('keeps a task that is due today out of Overdue until midnight', async () => {
    const { tasks, device } = await createTestApp({
      timeZone: 'America/New_York',
      startTime: Date.parse('2027-01-11T10:00-05:00'),
    });
    await tasks.createTask({ title: 'Call bank', dueDate: START_DATE });
    device.clock.advance(14 * HOUR_MS - 1);
    expect(await tasks.countOpenTasks({})).toEqual({ today: 1 });
    device.clock.advance(1);
    expect(await tasks.countOpenTasks({})).toEqual({ overdue: 1 });
  });
});

describe('captureTask', () => {
  const capture = { fields: { title: 'Call bank' }, categoryName: 'Money', planDate: START_DATE };

  it('creates the category and the plan item with the task', async () => {
    const { tasks, categories, plans } = await createTestApp();
    const task = await tasks.captureTask(capture);
    expect(await categories.listCategories()).toMatchObject([
      { id: task.categoryId, name: 'Money' },
    ]);
    expect(await plans.listEntries(START_DATE)).toMatchObject([{ taskId: task.id }]);
  });

  it('creates no category when the task is invalid', async () => {
    const { tasks, categories } = await createTestApp();
    await expect(tasks.captureTask({ ...capture, fields: { title: '' } })).rejects.toThrow(
      ZodError,
    );
    expect(await categories.listCategories()).toEqual([]);
  });

  it('succeeds on a retry after the disk was full', async () => {
    const { tasks, device } = await createTestApp();
    device.sqlDriver.setDiskFull(true);
    await expect(tasks.captureTask(capture)).rejects.toThrow();
    device.sqlDriver.setDiskFull(false);
    await tasks.captureTask(capture);
    expect((await tasks.listTasks({}, null)).items).toHaveLength(1);
  });
});

describe('updateTask', () => {
  async function createAppWithFiredReminder() {
    const app = await createTestApp();
    const task = buildTask({ dueDate: '2027-01-08', remindAt: START_TIME - 3 * DAY_MS - HOUR_MS });
    await app.insert(taskTable, [task]);
    return { tasks: app.tasks, task };
  }

  it('saves a title when the reminder has already fired', async () => {
    const { tasks, task } = await createAppWithFiredReminder();
    expect(await tasks.updateTask(task.id, { title: 'Call the bank' })).toMatchObject({
      title: 'Call the bank',
      remindAt: task.remindAt,
    });
  });

  it('rejects a newly set remindAt in the past', async () => {
    const { tasks, task } = await createAppWithFiredReminder();
    await expect(tasks.updateTask(task.id, { remindAt: START_TIME - 1 })).rejects.toThrow(
      PastReminderError,
    );
  });

  it('accepts a past remindAt that only followed the due date', async () => {
    const { tasks, task } = await createAppWithFiredReminder();
    const changes = { dueDate: START_DATE, remindAt: START_TIME - HOUR_MS };
    expect(await tasks.updateTask(task.id, changes)).toMatchObject(changes);
  });

  it('keeps a completion and an edit that were made in the meantime', async () => {
    const { tasks, task } = await createAppWithFiredReminder();
    await tasks.completeTask(task.id);
    await tasks.updateTask(task.id, { priority: 'high' });
    expect(await tasks.updateTask(task.id, { notes: 'Ask about fees' })).toMatchObject({
      status: 'done',
      priority: 'high',
    });
  });

  it('writes nothing without changes', async () => {
    const { tasks, task } = await createAppWithFiredReminder();
    await tasks.updateTask(task.id, {});
    expect(await tasks.getTask(task.id)).toMatchObject({ updatedAt: task.updatedAt });
  });

  it('does not revive a deleted task', async () => {
    const { tasks, task } = await createAppWithFiredReminder();
    await tasks.deleteTask(task.id);
    await expect(tasks.updateTask(task.id, { title: 'Call the bank' })).rejects.toThrow(
      TaskNotFoundError,
    );
  });
});

describe('completion', () => {
  it('records the local date and offset', async () => {
    const { tasks } = await createTestApp({ timeZone: 'Pacific/Honolulu' });
    const { id } = await tasks.createTask({ title: 'Call bank' });
    await tasks.completeTask(id);
    expect(await tasks.getTask(id)).toMatchObject({
      status: 'done',
      completedAt: START_TIME,
      completedDate: '2027-01-10',
      completedUtcOffset: -600,
    });
  });

  it('clears completedAt on reopening', async () => {
    const app = await createTestApp();
    const task = buildDoneTask();
    await app.insert(taskTable, [task]);
    await app.tasks.reopenTask(task.id);
    expect(await app.tasks.getTask(task.id)).toMatchObject({
      status: 'open',
      completedAt: null,
      completedDate: null,
    });
  });

  it('restores the original completion when a reopening is undone', async () => {
    const app = await createTestApp();
    const task = buildDoneTask({ completedAt: START_TIME - DAY_MS });
    await app.insert(taskTable, [task]);
    await app.tasks.reopenTask(task.id);
    await app.tasks.completeTask(task.id, task);
    expect(await app.tasks.getTask(task.id)).toMatchObject({
      completedAt: task.completedAt,
      completedDate: task.completedDate,
    });
  });

  it('reports only the tasks that were open, so that Undo reopens no other', async () => {
    const app = await createTestApp();
    const [openTask, doneTask] = [buildTask(), buildDoneTask()];
    await app.insert(taskTable, [openTask, doneTask]);
    expect(await app.tasks.completeTasks([openTask.id, doneTask.id])).toEqual([openTask.id]);
  });
});

describe('rescheduleTasks', () => {
  it('is undone without undoing a later edit', async () => {
    const { tasks } = await createTestApp();
    const task = await tasks.createTask({
      title: 'Call bank',
      dueAt: START_TIME + HOUR_MS,
      remindAt: START_TIME + HOUR_MS,
    });
    const schedules = await tasks.rescheduleTasks([task.id], null);
    await tasks.updateTask(task.id, { title: 'Call the bank' });
    await tasks.restoreSchedules(schedules);
    expect(await tasks.getTask(task.id)).toMatchObject({
      title: 'Call the bank',
      dueAt: task.dueAt,
      remindAt: task.remindAt,
    });
  });
});
