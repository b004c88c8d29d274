import { buildTask, START_DATE } from '../../../test/builders';
import { createTestApp, type TestApp } from '../../../test/createTestApp';
import { planTasks } from '../../../test/planFixtures';
import { taskTable } from '../../db/tables/taskTables';
import { addDays } from '../../models/time';

const YESTERDAY = addDays(START_DATE, -1);
const TOMORROW = addDays(START_DATE, 1);

async function readOffer(app: TestApp, date = START_DATE) {
  const offer = await app.plans.findOffer(date);
  return offer && { kind: offer.kind, titles: offer.tasks.map((task) => task.title) };
}

it('offers the unfinished items of the last plan, in its order', async () => {
  const app = await createTestApp();
  await planTasks(app, ['Older'], addDays(START_DATE, -9));
  const [, done] = await planTasks(app, ['B', 'Done', 'A'], addDays(START_DATE, -4));
  await app.tasks.completeTask(done.id);

  expect(await readOffer(app)).toEqual({ kind: 'carryOver', titles: ['B', 'A'] });
});

it('skips a plan whose items were all removed', async () => {
  const app = await createTestApp();
  await planTasks(app, ['A'], addDays(START_DATE, -2));
  const [removed] = await planTasks(app, ['Removed'], YESTERDAY);
  await app.plans.removeTask(YESTERDAY, removed.id);

  expect(await readOffer(app)).toEqual({ kind: 'carryOver', titles: ['A'] });
});

it('does not offer a task that is in the plan or was removed from it', async () => {
  const app = await createTestApp();
  const [kept, removed] = await planTasks(app, ['Kept', 'Removed'], YESTERDAY);
  await app.plans.addTasks(START_DATE, [kept.id, removed.id]);
  await app.plans.removeTask(START_DATE, removed.id);

  expect(await readOffer(app)).toBeNull();
});

it('offers the tasks due today once the carry-over is answered', async () => {
  const app = await createTestApp();
  const [left] = await planTasks(app, ['Left'], YESTERDAY);
  await app.tasks.updateTask(left.id, { dueDate: START_DATE });
  await app.tasks.createTask({ title: 'Due', dueDate: START_DATE });

  await app.plans.declineTasks(START_DATE, [left.id]);

  expect(await readOffer(app)).toEqual({ kind: 'dueToday', titles: ['Due'] });
});

it('decides by the local date whether a timed task is due today', async () => {
  const app = await createTestApp({ timeZone: 'America/New_York' });
  await app.insert(taskTable, [
    buildTask({ title: 'Last night', dueAt: Date.parse('2027-01-10T23:30:00-05:00') }),
    buildTask({ title: 'Tonight', dueAt: Date.parse('2027-01-11T23:30:00-05:00') }),
    buildTask({ title: 'Midnight', dueAt: Date.parse('2027-01-12T00:00:00-05:00') }),
  ]);

  expect(await readOffer(app)).toEqual({ kind: 'dueToday', titles: ['Tonight'] });
});

it('remembers a declined offer after a restart', async () => {
  const app = await createTestApp();
  const [task] = await planTasks(app, ['A'], YESTERDAY);
  await app.plans.declineTasks(START_DATE, [task.id]);

  expect(await readOffer(await app.restart())).toBeNull();
});

it('offers a declined task again on its due date', async () => {
  const app = await createTestApp();
  const task = await app.tasks.createTask({ title: 'A', dueDate: TOMORROW });
  await app.plans.declineTasks(START_DATE, [task.id]);

  expect(await readOffer(app, TOMORROW)).toEqual({ kind: 'dueToday', titles: ['A'] });
});
