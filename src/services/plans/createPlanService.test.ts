import { buildDoneTask, buildTask, START_DATE, START_TIME } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { listPlannedTitles, planTasks } from '../../../test/planFixtures';
import { findRecord } from '../../db/repositories/recordRepository';
import { planItemTable, planTable } from '../../db/tables/planTables';
import { taskTable } from '../../db/tables/taskTables';
import { getPlanId, getPlanItemId, getPlanTotals } from '../../models/plan';
import { createId } from '../../models/record';

describe('addTasks', () => {
  it('appends tasks in the given order', async () => {
    const app = await createTestApp();
    await planTasks(app, ['B', 'A']);
    await planTasks(app, ['C']);

    expect(await listPlannedTitles(app)).toEqual(['B', 'A', 'C']);
  });

  it('adds a task at most once', async () => {
    const app = await createTestApp();
    const [planned] = await planTasks(app, ['A', 'B']);
    const task = await app.tasks.createTask({ title: 'C' });

    await app.plans.addTasks(START_DATE, [planned.id, task.id, task.id]);

    expect(await listPlannedTitles(app)).toEqual(['A', 'B', 'C']);
  });

  it('ignores done, deleted and unknown tasks', async () => {
    const app = await createTestApp();
    const tasks = [buildDoneTask(), buildTask({ deletedAt: START_TIME })];
    await app.insert(taskTable, tasks);

    await app.plans.addTasks(START_DATE, [...tasks.map((task) => task.id), createId()]);

    expect(await app.plans.listEntries(START_DATE)).toEqual([]);
  });

  it('appends a task that was removed earlier', async () => {
    const app = await createTestApp();
    const [first] = await planTasks(app, ['A', 'B']);
    await app.plans.removeTask(START_DATE, first.id);

    await app.plans.addTasks(START_DATE, [first.id]);

    expect(await listPlannedTitles(app)).toEqual(['B', 'A']);
  });
});

describe('listEntries', () => {
  it('omits a deleted task until it is undeleted', async () => {
    const app = await createTestApp();
    const [first] = await planTasks(app, ['A', 'B']);

    await app.tasks.deleteTask(first.id);
    expect(await listPlannedTitles(app)).toEqual(['B']);

    await app.tasks.undeleteTask(first.id);
    expect(await listPlannedTitles(app)).toEqual(['A', 'B']);
  });

  it('lists an item whose task is not on this device, and leaves it out of the totals', async () => {
    const app = await createTestApp();
    const taskId = createId();
    await app.insert(planItemTable, [
      {
        id: getPlanItemId(START_DATE, taskId),
        planId: getPlanId(START_DATE),
        taskId,
        position: 0,
        reason: null,
        updatedAt: START_TIME,
        deletedAt: null,
      },
    ]);

    const entries = await app.plans.listEntries(START_DATE);

    expect(entries).toEqual([{ taskId, reason: null, task: null }]);
    expect(getPlanTotals(entries).totalCount).toBe(0);
  });

  it('totals 1, 2 and 3 points, completed tasks included', async () => {
    const app = await createTestApp();
    const [small, medium, large] = await planTasks(app, ['A', 'B', 'C']);
    await app.tasks.updateTask(medium.id, { effort: 'medium' });
    await app.tasks.updateTask(large.id, { effort: 'large' });
    await app.tasks.completeTask(small.id);

    expect(getPlanTotals(await app.plans.listEntries(START_DATE))).toEqual({
      completedCount: 1,
      totalCount: 3,
      effortPoints: 6,
    });
  });
});

describe('removeTask', () => {
  it('keeps the task', async () => {
    const app = await createTestApp();
    const [task] = await planTasks(app, ['A']);

    await app.plans.removeTask(START_DATE, task.id);

    expect(await listPlannedTitles(app)).toEqual([]);
    expect(await app.tasks.getTask(task.id)).not.toBeNull();
  });

  it('is undone by restoreTask, at the same index', async () => {
    const app = await createTestApp();
    const [, second] = await planTasks(app, ['A', 'B', 'C']);
    await app.plans.removeTask(START_DATE, second.id);

    await app.plans.restoreTask(START_DATE, second.id);

    expect(await listPlannedTitles(app)).toEqual(['A', 'B', 'C']);
  });
});

describe('reorderTasks', () => {
  it('keeps the indexes of the items that it does not name', async () => {
    const app = await createTestApp();
    const [first, , third, fourth] = await planTasks(app, ['A', 'B', 'C', 'D']);

    await app.plans.reorderTasks(START_DATE, [fourth.id, first.id, third.id, createId()]);

    expect(await listPlannedTitles(app)).toEqual(['D', 'B', 'A', 'C']);
  });

  it('does not write an item that stays', async () => {
    const app = await createTestApp();
    const [first, second, third] = await planTasks(app, ['A', 'B', 'C']);
    const readItem = () =>
      findRecord(app.database, planItemTable, getPlanItemId(START_DATE, first.id));
    const itemBefore = await readItem();

    await app.plans.reorderTasks(START_DATE, [first.id, third.id, second.id]);

    expect(await readItem()).toEqual(itemBefore);
  });
});

describe('acceptProposal', () => {
  async function acceptOverExistingPlan(mode: 'replace' | 'merge') {
    const app = await createTestApp();
    const [done, , shared] = await planTasks(app, ['Done', 'Open', 'Shared']);
    await app.tasks.completeTask(done.id);
    const added = await app.tasks.createTask({ title: 'New' });
    const items = [
      { taskId: added.id, reason: 'First' },
      { taskId: shared.id, reason: 'Second' },
    ];
    await app.plans.acceptProposal(START_DATE, { source: 'ai', items, mode });
    const entries = await app.plans.listEntries(START_DATE);
    return { app, rows: entries.map(({ task, reason }) => [task?.title, reason]) };
  }

  it('replaces the open items and keeps the completed ones', async () => {
    const { rows } = await acceptOverExistingPlan('replace');

    expect(rows).toEqual([
      ['Done', null],
      ['New', 'First'],
      ['Shared', 'Second'],
    ]);
  });

  it('merges after the existing items, which keep their order', async () => {
    const { rows } = await acceptOverExistingPlan('merge');

    expect(rows).toEqual([
      ['Done', null],
      ['Open', null],
      ['Shared', 'Second'],
      ['New', 'First'],
    ]);
  });

  it('records the source, which a later manual edit keeps', async () => {
    const { app } = await acceptOverExistingPlan('merge');

    await planTasks(app, ['Later']);

    const plan = await findRecord(app.database, planTable, getPlanId(START_DATE));
    expect(plan?.source).toBe('ai');
  });

  it('drops a task that was completed during the review', async () => {
    const app = await createTestApp();
    const task = await app.tasks.createTask({ title: 'A' });
    const { entries } = await app.planner.proposePlan(START_DATE);
    await app.tasks.completeTask(task.id);

    await app.plans.acceptProposal(START_DATE, { source: 'manual', items: entries, mode: 'merge' });

    expect(await listPlannedTitles(app)).toEqual([]);
  });
});
