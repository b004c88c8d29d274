import { taskTable } from '../src/db/tables/taskTables';
import type { Task } from '../src/models/task';
import type { CalendarDate } from '../src/models/time';
import { buildTask, START_DATE } from './builders';
import type { TestApp } from './createTestApp';

/** Stores an open task for each title, adds them to the plan of `date`, and returns them. */
export async function planTasks<const Titles extends readonly string[]>(
  app: TestApp,
  titles: Titles,
  date: CalendarDate = START_DATE,
): Promise<{ [Index in keyof Titles]: Task }> {
  const tasks = titles.map((title) => buildTask({ title }));
  await app.insert(taskTable, tasks);
  await app.plans.addTasks(
    date,
    tasks.map((task) => task.id),
  );
  return tasks as { [Index in keyof Titles]: Task };
}

export async function listPlannedTitles(
  app: TestApp,
  date: CalendarDate = START_DATE,
): Promise<(string | undefined)[]> {
  return (await app.plans.listEntries(date)).map((entry) => entry.task?.title);
}
