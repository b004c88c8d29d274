import { expect, test } from './support/fixtures';
import { getTaskRow, openTaskMenu, openTasksTab, swipeTaskRow } from './support/taskGestures';

test('completes and deletes by swiping, each with Undo', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ services }) => services.tasks.createTask({ title: 'Call bank' }));
  await openTasksTab(page);

  await swipeTaskRow(page, 'Call bank', 'right');
  await expect(page.getByText('Completed “Call bank”')).toBeVisible();
  await expect(page.getByText('All clear')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await swipeTaskRow(page, 'Call bank', 'left');
  await expect(page.getByText('Deleted “Call bank”')).toBeVisible();
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getTaskRow(page, 'Call bank')).toBeVisible();
});

test('searches, filters and offers the completed matches', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(async ({ services: { tasks } }) => {
    await tasks.createTask({ title: 'Call bank', priority: 'high' });
    await tasks.createTask({ title: 'Water plants' });
    await tasks.completeTask((await tasks.createTask({ title: 'Book the café' })).id);
  });
  await openTasksTab(page);

  await page.getByRole('searchbox', { name: 'Search tasks' }).fill('CAFE');
  await page.getByRole('button', { name: 'Include completed tasks' }).click();
  await expect(getTaskRow(page, 'Book the café')).toBeVisible();

  await page.getByRole('button', { name: 'Priority', exact: true }).click();
  await page.getByRole('radio', { name: 'High priority' }).click();
  await page.getByRole('button', { name: 'Clear search and filters' }).click();
  await expect(page.getByRole('searchbox', { name: 'Search tasks' })).toHaveValue('');
  await expect(getTaskRow(page, 'Water plants')).toBeVisible();
});

test('reschedules from the Overdue header, a row and a selection', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(async ({ services: { tasks } }) => {
    await tasks.createTask({ title: 'Call bank', dueDate: '2027-03-08' });
    await tasks.createTask({ title: 'Water plants', dueDate: '2027-03-09' });
  });
  await openTasksTab(page);

  await page.getByRole('button', { name: 'Reschedule' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Today/ })
    .click();
  await expect(page.getByRole('heading', { name: 'Today · 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('heading', { name: 'Overdue · 2' })).toBeVisible();

  await openTaskMenu(page, 'Call bank');
  await page.getByRole('button', { name: /^Next week/ }).click();
  await expect(getTaskRow(page, 'Call bank')).toHaveAccessibleName(/, Mon,/);

  await page.getByRole('button', { name: 'Select tasks' }).click();
  await page.getByRole('checkbox', { name: /^Call bank/ }).click();
  await page.getByRole('checkbox', { name: /^Water plants/ }).click();
  await page.getByRole('toolbar').getByRole('button', { name: 'Reschedule' }).click();
  await page.getByRole('button', { name: 'No date' }).click();
  await expect(page.getByRole('heading', { name: 'No date · 2' })).toBeVisible();
});

test('adds tasks one after another from typed text', async ({ openApp, page }) => {
  await openApp();
  await page.getByRole('button', { name: 'Quick add' }).click();
  const input = page.getByRole('textbox', { name: 'Task title' });
  await expect(input).toBeFocused();

  await input.fill('Call bank tomorrow 3pm #money !high');
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByRole('checkbox', { name: 'Today’s plan' }).click();
  await page.getByRole('button', { name: 'Add task' }).dblclick();
  await expect(page.getByText('Added “Call bank” to today’s plan')).toBeVisible();

  await input.fill('Watch Friday');
  await page.getByRole('button', { name: 'Fri, keep as text' }).click();
  await input.press('Enter');
  await expect(input).toHaveValue('');
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(getTaskRow(page, 'Call bank')).toHaveAccessibleName(
    'Call bank, money, Tomorrow, 15:00, High priority, Large effort, Has a reminder',
  );
  await expect(getTaskRow(page, 'Watch Friday')).toHaveAccessibleName('Watch Friday, Small effort');
});

test('keeps the quick-add text when the sheet closes', async ({ openApp, page }) => {
  await openApp();
  await page.getByRole('button', { name: 'Quick add' }).click();
  await page.getByRole('textbox', { name: 'Task title' }).fill('Call ba');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Quick add' }).click();
  await expect(page.getByRole('textbox', { name: 'Task title' })).toHaveValue('Call ba');
});

test('creates, refuses a duplicate of, and deletes a category', async ({ openApp, page }) => {
  await openApp();
  await openTasksTab(page);
  await page.getByRole('button', { name: 'Categories' }).click();
  for (const name of ['Work', ' work ']) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('button', { name: 'New category' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('button', { name: 'Save' }).click();
  }
  await expect(page.getByText('You already have a category with this name.')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: /^Work/ }).click();
  await page.getByRole('button', { name: 'Delete category' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No categories yet')).toBeVisible();
});
