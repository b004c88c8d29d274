import { expect, type Page } from '@playwright/test';
import type { NewTask } from '../../../src/services/tasks/taskWrites';
import { pressButton } from './controls';
import type { RunningApp } from './launchApp';

/** The date of the fixtures' default start time. */
export const TODAY = '2027-03-10';

/** Creates the tasks and, with `planDate`, adds them to that plan. Returns their ids. */
export function createTasks(
  app: RunningApp,
  tasks: NewTask[],
  planDate?: string,
): Promise<string[]> {
  return app.evaluate(
    async ({ services }, options) => {
      const taskIds: string[] = [];
      for (const fields of options.tasks) {
        taskIds.push((await services.tasks.createTask(fields)).id);
      }
      if (options.planDate !== undefined) {
        await services.plans.addTasks(options.planDate, taskIds);
      }
      return taskIds;
    },
    { tasks, planDate },
  );
}

/** Compares the visual order, because the sortable list positions its rows absolutely. */
export async function expectPlanTitles(page: Page, expectedTitles: string[]): Promise<void> {
  await expect
    .poll(() =>
      page
        .getByRole('checkbox')
        .evaluateAll((checkboxes) =>
          checkboxes
            .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
            .map((checkbox) => checkbox.getAttribute('aria-label')),
        ),
    )
    .toEqual(expectedTitles);
}

export async function addToPlan(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Add to plan');
  const picker = page.getByRole('dialog', { name: 'Add to plan' });
  await picker.getByRole('checkbox', { name: title }).click();
  await picker.getByRole('button', { name: /^Add/ }).click();
  await expect(picker).toBeHidden();
}
