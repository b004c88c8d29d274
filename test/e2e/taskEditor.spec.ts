import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { RunningApp } from './support/launchApp';
import { getTaskRow, openTasksTab } from './support/taskGestures';

async function startNewTask(page: Page, title: string): Promise<void> {
  await openTasksTab(page);
  await page.getByRole('button', { name: 'New task' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

async function openTaskWithSteps(app: RunningApp): Promise<void> {
  await app.evaluate(({ services }) =>
    services.tasks.createTask({
      title: 'Pack',
      checklist: ['Tickets', 'Boots'].map((title) => ({
        id: crypto.randomUUID(),
        title,
        isDone: false,
      })),
    }),
  );
  await openTasksTab(app.page);
  await getTaskRow(app.page, 'Pack').click();
}

test('saves a checked step without Save, and closes without asking', async ({ openApp, page }) => {
  await openTaskWithSteps(await openApp());
  await page.getByRole('checkbox', { name: 'Boots' }).click();
  await expect(page.getByText('Checklist · 1 of 2')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(getTaskRow(page, 'Pack')).toHaveAccessibleName(/1 of 2 steps done/);
});

test('keeps a checked step when the other edits are discarded', async ({ openApp, page }) => {
  await openTaskWithSteps(await openApp());
  await page.getByRole('button', { name: 'Remove Tickets' }).click();
  await page.getByRole('checkbox', { name: 'Boots' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(getTaskRow(page, 'Pack')).toHaveAccessibleName(/1 of 2 steps done/);
});

test('unchecks a step that cannot be saved', async ({ openApp, page }) => {
  const app = await openApp();
  await openTaskWithSteps(app);
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await page.getByRole('checkbox', { name: 'Boots' }).click();
  await expect(page.getByText(/^That didn’t work/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Boots' })).not.toBeChecked();
});

test('stores one task when Save is tapped twice', async ({ openApp, page }) => {
  await openApp();
  await startNewTask(page, 'Call bank');
  await page.getByRole('button', { name: 'Save' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(page.getByRole('heading', { name: 'No date · 1' })).toBeVisible();
});

test('keeps the input and offers Retry when the disk is full', async ({ openApp, page }) => {
  const app = await openApp();
  await startNewTask(page, 'Call bank');
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/^Couldn’t save that/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call bank');

  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(false));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getTaskRow(page, 'Call bank')).toBeVisible();
});

test('names the title’s limit, and asks before discarding', async ({ openApp, page }) => {
  await openApp();
  await startNewTask(page, 'x'.repeat(201));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Keep this to 200 characters or fewer.')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('rejects a reminder whose time passed before Save', async ({ openApp, page }) => {
  const app = await openApp();
  await startNewTask(page, 'Call bank');
  await page.getByRole('button', { name: /^Reminder/ }).click();
  await page.getByRole('button', { name: 'In 1 hour' }).click();
  await app.evaluate(({ device }) => device.clock.advance(2 * 3_600_000));
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Reminder must be in the future')).toBeVisible();
});

test('repeats a task with a checklist, and skips an occurrence', async ({ openApp, page }) => {
  await openApp();
  await startNewTask(page, 'Water plants');
  await page.getByRole('button', { name: 'Add a step' }).click();
  await expect(page.getByRole('textbox', { name: 'Step 1' })).toBeFocused();
  await page.keyboard.insertText('Ferns\nBasil\n');
  await page.getByRole('checkbox', { name: 'Ferns' }).click();
  await page.getByRole('button', { name: /^Repeat/ }).click();
  await page.getByRole('radio', { name: 'Every day' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  const row = getTaskRow(page, 'Water plants');
  await expect(row).toHaveAccessibleName(/Today, .*Repeats, 1 of 2 steps done/);

  await page.getByRole('checkbox', { name: 'Water plants' }).click();
  await expect(row).toHaveAccessibleName(/Tomorrow, .*Repeats, 0 of 2 steps done/);

  await row.click();
  await page.getByRole('button', { name: 'Skip this one' }).click();
  await expect(row).toHaveAccessibleName(/, Fri,/);
});

test('keeps an edit that arrives while the editor is open', async ({ openApp, page }) => {
  const app = await openApp();
  const { id } = await app.evaluate(({ services }) =>
    services.tasks.createTask({ title: 'Call bank' }),
  );
  await openTasksTab(page);
  await getTaskRow(page, 'Call bank').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Call the bank');
  await app.evaluate(
    ({ services }, taskId) => services.tasks.updateTask(taskId, { priority: 'high' }),
    id,
  );
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getTaskRow(page, 'Call the bank')).toHaveAccessibleName(/High priority/);
});

test('offers to save a task that was deleted while it was open', async ({ openApp, page }) => {
  const app = await openApp();
  const { id } = await app.evaluate(({ services }) =>
    services.tasks.createTask({ title: 'Call bank' }),
  );
  await openTasksTab(page);
  await getTaskRow(page, 'Call bank').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask about fees');
  await app.evaluate(({ services }, taskId) => services.tasks.deleteTask(taskId), id);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Save as a new task' }).click();
  await expect(getTaskRow(page, 'Call bank')).toHaveAccessibleName(/Has notes/);
});

test('deletes a task after a confirmation', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ services }) => services.tasks.createTask({ title: 'Call bank' }));
  await openTasksTab(page);
  await getTaskRow(page, 'Call bank').click();
  await page.getByRole('button', { name: 'Delete task' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No tasks yet')).toBeVisible();
});
