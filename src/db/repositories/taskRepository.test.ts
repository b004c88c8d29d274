import fc from 'fast-check';
import { sortBy } from 'lodash-es';
import { createMemorySqlDriver } from '../../../dev/sqlite/createMemorySqlDriver';
import {
  buildCategory,
  buildDoneTask,
  buildTask,
  START_DATE,
  START_TIME,
} from '../../../test/builders';
import { createTestApp, type TestApp } from '../../../test/createTestApp';
import type { SqlDriver } from '../../device/SqlDriver';
import { createId } from '../../models/record';
import { PRIORITIES, type Task } from '../../models/task';
import {
  getDeadline,
  getTaskSortKey,
  UNCATEGORISED,
  type TaskCursor,
  type TaskFilter,
} from '../../models/taskList';
import { addDays, DAY_MS, HOUR_MS } from '../../models/time';
import { categoryTable, taskTable } from '../tables/taskTables';

async function listAllTasks(app: TestApp, filter: TaskFilter) {
  const tasks: Task[] = [];
  let cursor: TaskCursor | null = null;
  do {
    const page = await app.tasks.listTasks(filter, cursor);
    tasks.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return tasks;
}

async function listTitles(tasks: Task[], filter: TaskFilter) {
  const app = await createTestApp();
  await app.insert(taskTable, tasks);
  return (await listAllTasks(app, filter)).map((task) => task.title);
}

/** Returns the query plans of the statements that `read` runs. */
async function explainQueries(read: (app: TestApp) => Promise<unknown>) {
  const driver = await createMemorySqlDriver();
  const execute = jest.fn<ReturnType<SqlDriver['execute']>, Parameters<SqlDriver['execute']>>(
    (sql, params) => driver.execute(sql, params),
  );
  await read(await createTestApp({ sqlDriver: { execute } }));
  const pageQueries = execute.mock.calls.filter(([sql]) =>
    /from "tasks".* order by "tasks"."(?:due|completed)_date".* limit/s.test(sql),
  );
  return Promise.all(
    pageQueries.map(async ([sql, params]) =>
      (await driver.execute(`explain query plan ${sql}`, params)).map((row) => row[3]).join('; '),
    ),
  );
}

const LIVE_CATEGORY = buildCategory();

const DUE_TASKS = [
  buildTask({ title: 'undated' }),
  buildTask({ title: 'next week', dueDate: addDays(START_DATE, 7) }),
  buildTask({ title: 'today', dueDate: START_DATE }),
  buildTask({ title: 'urgent today', dueDate: START_DATE, priority: 'high' }),
  buildTask({ title: 'this evening', dueAt: START_TIME + 9 * HOUR_MS }),
  buildTask({ title: 'an hour ago', dueAt: START_TIME - HOUR_MS }),
  buildTask({ title: 'yesterday', dueDate: addDays(START_DATE, -1) }),
  buildDoneTask({ title: 'done' }),
  buildTask({ title: 'deleted', deletedAt: START_TIME }),
];

describe('listTasks', () => {
  it.each<[TaskFilter, string[]]>([
    [
      {},
      ['yesterday', 'an hour ago', 'this evening', 'urgent today', 'today', 'next week', 'undated'],
    ],
    [{ status: 'done' }, ['done']],
    [{ priority: 'high' }, ['urgent today']],
    [{ due: 'overdue' }, ['yesterday', 'an hour ago']],
    [{ due: 'week' }, ['an hour ago', 'this evening', 'urgent today', 'today']],
    [{ due: 'none', status: 'all' }, ['undated', 'done']],
  ])('applies the filter %j', async (filter, expectedTitles) => {
    expect(await listTitles(DUE_TASKS, filter)).toEqual(expectedTitles);
  });

  it.each([
    ['cafe', ['Café']],
    ['银行', ['明天去银行办事']],
    ['100%', ['100% done']],
    ['"a', []],
    ['_', []],
    ['PASSPORT pack', ['Pack']],
  ])('searches for %s', async (query, expectedTitles) => {
    const tasks = ['Café', '明天去银行办事', '100% done', '100 days'].map((title) =>
      buildTask({ title }),
    );
    const checklist = [{ id: createId(), title: 'Passport', isDone: false }];
    expect(
      await listTitles([...tasks, buildTask({ title: 'Pack', checklist })], { query }),
    ).toEqual(expectedTitles);
  });

  it('lists the tasks of every category that shares the chosen one’s name', async () => {
    const app = await createTestApp();
    const [first, second] = [buildCategory(), buildCategory({ name: 'work' })];
    await app.insert(categoryTable, [first, second]);
    await app.insert(taskTable, [
      buildTask({ categoryId: first.id }),
      buildTask({ categoryId: second.id }),
      buildTask(),
    ]);
    expect(await listAllTasks(app, { categoryId: first.id })).toHaveLength(2);
  });

  it('lists a task whose category is absent as uncategorised', async () => {
    expect(
      await listTitles([buildTask({ categoryId: createId() })], { categoryId: UNCATEGORISED }),
    ).toEqual(['Call bank']);
  });

  it('returns each task once and in order across pages', async () => {
    const app = await createTestApp({ timeZone: 'Asia/Kolkata' });
    const dueArbitrary = fc.oneof(
      fc.constant({}),
      fc
        .integer({ min: -2, max: 2 })
        .map((dayCount) => ({ dueDate: addDays(START_DATE, dayCount) })),
      fc
        .integer({ min: -8, max: 8 })
        .map((step) => ({ dueAt: START_TIME + 9.5 * HOUR_MS + step * 6 * HOUR_MS })),
    );
    const openTasks = fc
      .sample(fc.tuple(dueArbitrary, fc.constantFrom(...PRIORITIES)), {
        seed: 20270111,
        numRuns: 400,
      })
      .map(([due, priority]) => buildTask({ ...due, priority }));
    const doneTasks = Array.from({ length: 90 }, (_, index) =>
      buildDoneTask({ completedAt: START_TIME - (index % 4) * DAY_MS }),
    );
    await app.insert(taskTable, [...openTasks, ...doneTasks]);

    const expected = [
      ...sortBy(openTasks, [(task) => getDeadline(task, app.device.clock), getTaskSortKey]),
      ...sortBy(doneTasks, ['completedAt', 'id']).reverse(),
    ];
    expect((await listAllTasks(app, { status: 'all' })).map(({ id }) => id)).toEqual(
      expected.map(({ id }) => id),
    );
  });

  it('reads every page of open tasks in index order', async () => {
    const plans = await explainQueries(async (app) => {
      for (const cursor of [null, ...DUE_TASKS.filter((task) => task.status === 'open')]) {
        await app.tasks.listTasks({}, cursor);
      }
    });
    expect(plans.length).toBeGreaterThan(DUE_TASKS.length);
    expect(
      plans.filter((plan) => !/^SEARCH tasks USING INDEX tasks_open_by_due[^;]*$/.test(plan)),
    ).toEqual([]);
  });

  it.each<TaskFilter>([
    { categoryId: createId() },
    { categoryId: UNCATEGORISED },
    { priority: 'high' },
    { due: 'today' },
    { due: 'none' },
  ])('does not scan the completed tasks for the filter %j', async (filter) => {
    const plans = await explainQueries((app) =>
      app.tasks.listTasks({ ...filter, status: 'done' }, null),
    );
    expect(plans.join()).toContain('INDEX tasks_done_by_');
    expect(plans.join()).not.toContain('SCAN tasks');
  });

  it.each<[TaskFilter, (task: Task) => boolean]>([
    [{ categoryId: UNCATEGORISED }, (task) => task.categoryId !== LIVE_CATEGORY.id],
    [{ due: 'today' }, (task) => task.dueDate === START_DATE || task.dueAt === START_TIME],
    [{ due: 'overdue' }, () => false],
  ])('pages through the completed tasks that match %j', async (filter, isExpected) => {
    const app = await createTestApp();
    const deletedCategory = buildCategory({ deletedAt: START_TIME });
    await app.insert(categoryTable, [LIVE_CATEGORY, deletedCategory]);
    const categoryIds = [null, LIVE_CATEGORY.id, deletedCategory.id, createId()];
    const schedules = [
      { dueDate: START_DATE },
      { dueAt: START_TIME },
      { dueDate: addDays(START_DATE, -1) },
    ];
    const tasks = Array.from({ length: 150 }, (_, index) =>
      buildDoneTask({
        ...schedules[index % schedules.length],
        categoryId: categoryIds[index % categoryIds.length],
        completedAt: START_TIME - index * HOUR_MS,
      }),
    );
    await app.insert(taskTable, tasks);

    const listedTasks = await listAllTasks(app, { ...filter, status: 'done' });

    expect(listedTasks.map(({ id }) => id)).toEqual(tasks.filter(isExpected).map(({ id }) => id));
  });
});

describe('section queries', () => {
  it('counts the open tasks of each section', async () => {
    const app = await createTestApp();
    await app.insert(taskTable, DUE_TASKS);
    expect(await app.tasks.countOpenTasks({})).toEqual({
      overdue: 2,
      today: 3,
      upcoming: 1,
      noDate: 1,
    });
  });

  it('lists only the overdue tasks that match the filter', async () => {
    const app = await createTestApp();
    await app.insert(taskTable, DUE_TASKS);
    expect(await app.tasks.listOverdueTaskIds({ due: 'today' })).toEqual([DUE_TASKS[5]?.id]);
  });
});
