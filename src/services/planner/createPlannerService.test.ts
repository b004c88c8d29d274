import fc from 'fast-check';
import { range, uniq } from 'lodash-es';
import {
  buildCheckIn,
  buildDoneTask,
  buildTask,
  START_DATE,
  START_TIME,
} from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { planTasks } from '../../../test/planFixtures';
import { checkInTable } from '../../db/tables/checkInTable';
import { taskTable } from '../../db/tables/taskTables';
import { MOODS, type Mood } from '../../models/mood';
import { getPlanTotals } from '../../models/plan';
import { getEffortBudget } from '../../models/planner';
import { EFFORTS, PRIORITIES, type Task } from '../../models/task';
import { addDays, DAY_MS, HOUR_MS } from '../../models/time';
import type { PlanProposal } from './planProposal';

async function proposeFor(tasks: Task[], mood: Mood | null = null, date = START_DATE) {
  const app = await createTestApp();
  await app.insert(taskTable, tasks);
  await app.insert(checkInTable, mood === null ? [] : [buildCheckIn({ mood })]);
  return app.planner.proposePlan(date);
}

function listRows(entries: PlanProposal['entries']) {
  return entries.map(({ task, reason }) => [task.title, reason]);
}

function buildSmallTasks(count: number) {
  return range(count).map(() => buildTask());
}

describe('ranking', () => {
  it('ranks by due date, then priority, then age, and says why', async () => {
    const tasks = [
      buildTask({ title: 'New' }),
      buildTask({ title: 'Old', createdAt: START_TIME - 20 * DAY_MS }),
      buildTask({ title: 'Important', priority: 'high', dueDate: addDays(START_DATE, 30) }),
      buildTask({ title: 'Soon', dueDate: addDays(START_DATE, 2) }),
      buildTask({ title: 'Today', dueAt: START_TIME + HOUR_MS }),
      buildTask({ title: 'Late', dueDate: addDays(START_DATE, -3) }),
    ];

    expect(listRows((await proposeFor(tasks)).entries)).toEqual([
      ['Late', 'Goes early, to get it off your mind'],
      ['Today', 'Worth finishing before the day ends'],
      ['Soon', 'A head start will help'],
      ['Important', 'You marked it high priority'],
      ['Old', 'On your list for 20 days'],
      ['New', 'A quick win'],
    ]);
  });

  it('compares due dates with the planned day, not with today', async () => {
    const tomorrow = addDays(START_DATE, 1);

    const { entries } = await proposeFor([buildTask({ dueDate: tomorrow })], null, tomorrow);

    expect(listRows(entries)).toEqual([['Call bank', 'Worth finishing before the day ends']]);
  });

  it('leaves a repeating task out until its day', async () => {
    const task = buildTask({
      dueDate: addDays(START_DATE, 1),
      recurrence: { frequency: 'daily', interval: 1, anchorDate: START_DATE },
    });

    expect(await proposeFor([task])).toMatchObject({ entries: [], hasCandidates: false });
  });

  it('lists the due tasks that do not fit under alsoDue', async () => {
    const tasks = [
      buildTask({ title: 'First', effort: 'medium', priority: 'high', dueDate: START_DATE }),
      buildTask({ title: 'Too large', effort: 'large', dueDate: START_DATE }),
      buildTask({ title: 'Not due', effort: 'large' }),
      buildTask({ title: 'Small' }),
    ];

    const { entries, alsoDue } = await proposeFor(tasks, 1);

    expect(entries.map(({ task }) => task.title)).toEqual(['First', 'Small']);
    expect(listRows(alsoDue)).toEqual([['Too large', 'Worth finishing before the day ends']]);
  });
});

describe('budget', () => {
  it.each([
    [null, 6],
    [1, 3],
    [2, 4],
    [3, 6],
    [4, 8],
    [5, 9],
  ] as const)('fills the default for mood %s: %i points', async (mood, expectedEffort) => {
    const { entries } = await proposeFor(buildSmallTasks(12), mood);

    expect(getPlanTotals(entries).effortPoints).toBe(expectedEffort);
  });

  it.each([
    [2, 2],
    [0, 1],
    [14, 10],
  ])('follows a usual effort of %i with %i points', async (usualEffort, expectedEffort) => {
    const app = await createTestApp();
    const pastTimes = range(1, 6).map((dayCount) => START_TIME - dayCount * DAY_MS);
    await app.insert(
      checkInTable,
      [START_TIME, ...pastTimes].map((at) => buildCheckIn({ mood: 4, at })),
    );
    await app.insert(taskTable, [
      buildDoneTask({ completedAt: START_TIME - 30 * DAY_MS }),
      ...pastTimes.flatMap((completedAt) =>
        range(usualEffort).map(() => buildDoneTask({ completedAt })),
      ),
      ...buildSmallTasks(12),
    ]);

    const { entries } = await app.planner.proposePlan(START_DATE);

    expect(getPlanTotals(entries).effortPoints).toBe(expectedEffort);
  });

  it('follows the latest check-in of the day, not an earlier one', async () => {
    const app = await createTestApp();
    await app.insert(checkInTable, [
      buildCheckIn({ mood: 5, at: START_TIME - HOUR_MS }),
      buildCheckIn({ mood: 2 }),
    ]);

    expect((await app.planner.proposePlan(START_DATE)).pace.mood).toBe(2);
    expect((await app.planner.proposePlan(addDays(START_DATE, 1))).pace.mood).toBeNull();
  });

  it('subtracts the completed items of the plan', async () => {
    const app = await createTestApp();
    const doneTasks = await planTasks(app, ['A', 'B']);
    await app.tasks.completeTasks(doneTasks.map((task) => task.id));
    await app.insert(taskTable, buildSmallTasks(12));

    expect((await app.planner.proposePlan(START_DATE)).entries).toHaveLength(4);
  });
});

describe('invariants', () => {
  const taskArbitrary = fc
    .record({
      id: fc.uuid({ version: 4 }),
      priority: fc.constantFrom(...PRIORITIES),
      effort: fc.constantFrom(...EFFORTS),
      createdAt: fc.integer({ min: 0, max: 2 }).map((weeks) => START_TIME - weeks * 7 * DAY_MS),
      state: fc.constantFrom('open', 'open', 'done', 'deleted'),
      due: fc.oneof(
        fc.constant({}),
        fc.integer({ min: -5, max: 5 }).map((days) => ({ dueDate: addDays(START_DATE, days) })),
        fc.integer({ min: -99, max: 99 }).map((hours) => ({ dueAt: START_TIME + hours * HOUR_MS })),
      ),
    })
    .map(({ state, due, ...fields }) =>
      (state === 'done' ? buildDoneTask : buildTask)({
        ...fields,
        ...due,
        deletedAt: state === 'deleted' ? START_TIME : null,
      }),
    );

  function assertProperty(
    predicate: (proposal: PlanProposal, tasks: Task[], mood: Mood | null) => unknown,
  ) {
    return fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(taskArbitrary, { maxLength: 20, size: 'max', selector: (task) => task.id }),
        fc.constantFrom(null, ...MOODS),
        async (tasks, mood) => {
          await predicate(await proposeFor(tasks, mood), tasks, mood);
        },
      ),
      { seed: 7, numRuns: 25 },
    );
  }

  function listTaskIds({ entries, alsoDue }: PlanProposal) {
    return [...entries, ...alsoDue].map((entry) => entry.taskId);
  }

  it('proposes open tasks only', () =>
    assertProperty((proposal, tasks) => {
      const openTasks = tasks.filter((task) => task.status === 'open' && task.deletedAt === null);
      expect(openTasks.map((task) => task.id)).toEqual(
        expect.arrayContaining(listTaskIds(proposal)),
      );
    }));

  it('lists no task twice', () =>
    assertProperty((proposal) => {
      expect(uniq(listTaskIds(proposal))).toEqual(listTaskIds(proposal));
    }));

  it('stays within the budget', () =>
    assertProperty(({ entries, pace }) => {
      expect(getPlanTotals(entries).effortPoints).toBeLessThanOrEqual(getEffortBudget(pace));
    }));

  it('lists every open task that is due', () =>
    assertProperty((proposal, tasks) => {
      const dueTasks = tasks.filter(
        ({ status, deletedAt, dueDate, dueAt }) =>
          status === 'open' &&
          deletedAt === null &&
          (dueAt ?? Date.parse(dueDate ?? '9999')) < Date.parse(START_DATE) + DAY_MS,
      );
      expect(listTaskIds(proposal)).toEqual(expect.arrayContaining(dueTasks.map(({ id }) => id)));
    }));

  it('gives the same plan for the same tasks in any stored order', () =>
    assertProperty(async (proposal, tasks, mood) => {
      const other = await proposeFor([...tasks].reverse(), mood);
      expect(listTaskIds(other)).toEqual(listTaskIds(proposal));
    }));
});
