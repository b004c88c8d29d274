import { START_DATE } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { leaveApp } from '../../../test/engageLocks';
import { waitUntil } from '../../../test/waitUntil';
import type { Task } from '../../models/task';
import { addDays } from '../../models/time';

const TOMORROW = addDays(START_DATE, 1);
const DAILY: Partial<Task> = {
  recurrence: { frequency: 'daily', interval: 1, weekdays: [], anchorDate: START_DATE },
};

async function createAppWithLink(fields: Partial<Task> = {}) {
  const app = await createTestApp();
  const task = await app.tasks.createTask({ title: 'Call bank', dueDate: START_DATE, ...fields });
  await app.systemReminders.setLinked(task.id, { isLinked: true });
  await app.systemReminders.reconcile();
  const remindersApp = app.device.systemReminders;
  return { app, task, remindersApp, linkId: remindersApp.listReminders()[0].linkId };
}

describe('linking', () => {
  it('creates one reminder with the title and the due date', async () => {
    const { app, task, remindersApp } = await createAppWithLink();

    await app.systemReminders.setLinked(task.id, { isLinked: true });

    expect(remindersApp.listReminders()).toMatchObject([
      { title: 'Call bank', dueDate: START_DATE, isCompleted: false },
    ]);
  });

  it('rejects and stores no link when access is denied', async () => {
    const app = await createTestApp();
    const task = await app.tasks.createTask({ title: 'Call bank' });
    app.device.systemReminders.setPromptAnswer('denied');

    await expect(app.systemReminders.setLinked(task.id, { isLinked: true })).rejects.toThrow(
      'denied',
    );
    expect(await app.systemReminders.isLinked(task.id)).toBe(false);
  });

  it('leaves no reminder behind when the link cannot be stored', async () => {
    const app = await createTestApp();
    const task = await app.tasks.createTask({ title: 'Call bank' });
    app.device.sqlDriver.setDiskFull(true);

    await expect(app.systemReminders.setLinked(task.id, { isLinked: true })).rejects.toThrow();
    expect(app.device.systemReminders.listReminders()).toEqual([]);
  });

  it('removes the reminder when the task is unlinked', async () => {
    const { app, task, remindersApp } = await createAppWithLink();

    await app.systemReminders.setLinked(task.id, { isLinked: false });

    expect(remindersApp.listReminders()).toEqual([]);
    expect(await app.systemReminders.isLinked(task.id)).toBe(false);
  });
});

describe('changes in the app', () => {
  it('carry the title and the due date over', async () => {
    const { app, task, remindersApp } = await createAppWithLink();

    await app.tasks.updateTask(task.id, { title: 'Call Sam', dueDate: TOMORROW });

    await waitUntil(() =>
      expect(remindersApp.listReminders()).toMatchObject([
        { title: 'Call Sam', dueDate: TOMORROW },
      ]),
    );
  });

  it('do not rewrite the reminder when none of its fields changed', async () => {
    const { app, task, remindersApp, linkId } = await createAppWithLink();
    remindersApp.editExternally(linkId, { title: 'Renamed' });

    await app.tasks.updateTask(task.id, { notes: 'Ask about fees' });
    await app.systemReminders.reconcile();

    expect(remindersApp.listReminders()).toMatchObject([{ title: 'Renamed' }]);
  });

  it('complete and reopen the reminder', async () => {
    const { app, task, remindersApp } = await createAppWithLink();

    await app.tasks.completeTask(task.id);
    await waitUntil(() => expect(remindersApp.listReminders()[0].isCompleted).toBe(true));

    await app.tasks.reopenTask(task.id);
    await waitUntil(() => expect(remindersApp.listReminders()[0].isCompleted).toBe(false));
  });

  it('remove the reminder of a deleted task, and bring it back on Undo', async () => {
    const { app, task, remindersApp } = await createAppWithLink();

    await app.tasks.deleteTask(task.id);
    await waitUntil(() => expect(remindersApp.listReminders()).toEqual([]));

    await app.tasks.undeleteTask(task.id);
    await waitUntil(() =>
      expect(remindersApp.listReminders()).toMatchObject([{ title: 'Call bank' }]),
    );
  });

  it('pass the link to the next occurrence after a skip', async () => {
    const { app, task, remindersApp } = await createAppWithLink(DAILY);

    await app.tasks.skipOccurrence(task.id);

    await waitUntil(() =>
      expect(remindersApp.listReminders()).toMatchObject([{ dueDate: TOMORROW }]),
    );
  });

  it('wait while disconnected, and carry over on reconnection', async () => {
    const { app, task, remindersApp } = await createAppWithLink();
    await app.systemReminders.disconnect();
    await app.tasks.completeTask(task.id);
    await app.systemReminders.reconcile();
    expect(remindersApp.listReminders()[0].isCompleted).toBe(false);

    await app.systemReminders.connect();

    await waitUntil(() => expect(remindersApp.listReminders()[0].isCompleted).toBe(true));
  });
});

describe('changes in the reminders app', () => {
  it('complete and reopen the task on foreground', async () => {
    const { app, task, remindersApp, linkId } = await createAppWithLink();

    for (const status of ['done', 'open']) {
      remindersApp.editExternally(linkId, { isCompleted: status === 'done' });
      leaveApp(app.device);
      await waitUntil(async () =>
        expect(await app.tasks.getTask(task.id)).toMatchObject({ status }),
      );
      await app.systemReminders.reconcile();
    }
  });

  it('are not overwritten by an edit of the task', async () => {
    const { app, task, remindersApp, linkId } = await createAppWithLink();
    remindersApp.editExternally(linkId, { isCompleted: true });

    await app.tasks.updateTask(task.id, { title: 'Call Sam' });
    await app.systemReminders.reconcile();

    expect(await app.tasks.getTask(task.id)).toMatchObject({ status: 'done' });
    expect(remindersApp.listReminders()).toMatchObject([{ title: 'Call Sam', isCompleted: true }]);
  });

  it('link the next occurrence of a repeating task that they complete', async () => {
    const { app, remindersApp, linkId } = await createAppWithLink(DAILY);

    remindersApp.editExternally(linkId, { isCompleted: true });
    leaveApp(app.device);

    await waitUntil(() =>
      expect(remindersApp.listReminders()).toMatchObject([
        { dueDate: START_DATE, isCompleted: true },
        { dueDate: TOMORROW, isCompleted: false },
      ]),
    );
  });

  it('clear the link of a deleted reminder and keep the task', async () => {
    const { app, task, remindersApp, linkId } = await createAppWithLink();

    remindersApp.deleteExternally(linkId);
    await app.systemReminders.reconcile();

    expect(await app.systemReminders.isLinked(task.id)).toBe(false);
    expect(await app.tasks.getTask(task.id)).toEqual(task);
  });

  it.each(['revoked access', 'a failed lookup'])('keep the link after %s', async (cause) => {
    const { app, task, remindersApp } = await createAppWithLink();

    if (cause === 'revoked access') remindersApp.setAccess('denied');
    else remindersApp.setMode('failing');
    await app.systemReminders.reconcile();

    expect(await app.systemReminders.isLinked(task.id)).toBe(true);
  });
});
