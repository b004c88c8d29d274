import { expect, test } from '../e2e/support/fixtures';
import { getTaskRow, openTaskMenu, openTasksTab } from '../e2e/support/taskGestures';

test('task list', async ({ openApp, page, capture }) => {
  const app = await openApp({ sampleData: 'month' });
  await app.evaluate(({ services }) =>
    services.tasks.createTask({
      title: 'Stretch',
      dueDate: '2027-03-10',
      recurrence: { frequency: 'daily', interval: 1, weekdays: [], anchorDate: '2027-03-10' },
    }),
  );
  await openTasksTab(page);
  await expect(getTaskRow(page, 'Stretch')).toBeAttached();
  await capture('tasks');

  await openTaskMenu(page, 'Stretch');
  await capture('tasks-menu');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox').first().click();
  await capture('tasks-selection');
  await page.getByRole('toolbar').getByRole('button', { name: 'Reschedule' }).click();
  await capture('tasks-reschedule');
  await page.getByRole('button', { name: 'Pick a date' }).click();
  await capture('tasks-reschedule-calendar');
  await page.getByRole('radio', { name: /\b17 March/ }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await capture('tasks-undo');
});

test('task filters', async ({ openApp, page, capture }) => {
  await openApp({ sampleData: 'month' });
  await openTasksTab(page);
  await page.getByRole('button', { name: 'Category', exact: true }).click();
  await capture('tasks-filter');
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.getByRole('button', { name: 'Status: Open' }).click();
  await page.getByRole('radio', { name: 'Completed' }).click();
  await expect(page.getByRole('heading', { name: 'Completed' })).toBeVisible();
  await capture('tasks-completed');
  await page.getByRole('searchbox', { name: 'Search tasks' }).fill('zeppelin');
  await expect(page.getByText('No matching tasks')).toBeVisible();
  await capture('tasks-no-results');
});

test('task list with long titles and large text', async ({ openApp, page, capture }) => {
  await openApp({ sampleData: 'longTitles', fontScale: 2 });
  await openTasksTab(page);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('tasks-large-text');
  await page
    .getByRole('button', { name: /effort/ })
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await capture('task-editor-large-text');
});

test('empty task states', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await openTasksTab(page);
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await capture('tasks-empty');
  await page.getByRole('button', { name: 'Categories' }).click();
  await expect(page.getByText('No categories yet')).toBeVisible();
  await capture('categories-empty');
  await app.evaluate(({ device }) =>
    device.links.openUrl('evenlark://task/6f1d0c52-3b7e-4a0d-9c55-8e2a41b7d9f3'),
  );
  await expect(page.getByText('This task isn’t here')).toBeVisible();
  await capture('task-missing');
});

test('task editor', async ({ openApp, page, capture }) => {
  const app = await openApp({ sampleData: 'month' });
  await app.evaluate(({ device }) => device.notifier.setPermission('denied'));
  await openTasksTab(page);
  await page.getByRole('button', { name: 'New task' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await capture('task-editor-new');

  await page.getByRole('button', { name: /^Due\s*None/ }).click();
  await capture('task-editor-due');
  await page.getByRole('button', { name: 'Tomorrow', exact: true }).click();
  await page.getByRole('button', { name: /^Reminder/ }).click();
  await capture('task-editor-reminder');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Repeat/ }).click();
  await capture('task-editor-repeat');
  await page.getByRole('button', { name: 'Custom' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('button', { name: 'Increase' }).click();
  await capture('task-editor-custom-repeat');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Give this task a title.')).toBeVisible();
  await capture('task-editor-errors');
});

test('task editor with a stored task', async ({ openApp, page, capture }) => {
  const app = await openApp({ sampleData: 'month' });
  await app.evaluate(async ({ device, services }) => {
    const task = await services.tasks.createTask({
      title: 'Pack for the weekend',
      notes: 'The train leaves at 8:40 from platform 2.',
      priority: 'medium',
      dueDate: '2027-03-12',
      recurrence: { frequency: 'weekly', interval: 1, weekdays: [5], anchorDate: '2027-03-12' },
      checklist: ['Tickets', 'Walking boots', 'Phone charger'].map((title, index) => ({
        id: crypto.randomUUID(),
        title,
        isDone: index === 0,
      })),
    });
    device.links.openUrl(`evenlark://task/${task.id}`);
  });
  await expect(page.getByRole('textbox', { name: 'Step 3' })).toBeVisible();
  await capture('task-editor');
  await page.getByRole('button', { name: 'Delete task' }).scrollIntoViewIfNeeded();
  await capture('task-editor-end');
  await page.getByRole('button', { name: 'Delete task' }).click();
  await capture('task-editor-delete');
});

test('categories', async ({ openApp, page, capture }) => {
  await openApp({ sampleData: 'month' });
  await openTasksTab(page);
  await page.getByRole('button', { name: 'Categories' }).click();
  await expect(page.getByRole('button', { name: /^Home/ })).toBeVisible();
  await capture('categories');
  await page.getByRole('button', { name: /^Home/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('work');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('You already have a category with this name.')).toBeVisible();
  await capture('category-editor');
});

test('task picker', async ({ openApp, page, capture }) => {
  await openApp({ sampleData: 'month' });
  await page.getByRole('button', { name: 'Add to plan', exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search or create a task' }).fill('re');
  await expect(page.getByRole('button', { name: 'Create “re”' })).toBeVisible();
  await capture('task-picker-search');
});

test('quick add with large text', async ({ openApp, page, capture }) => {
  await openApp({ fontScale: 2 });
  await page.getByRole('button', { name: 'Quick add' }).click();
  await page.getByRole('textbox', { name: 'Task title' }).fill('Gym every Mon and Thu 7am #health');
  await capture('quick-add-large-text');
});

test('quick add', async ({ openApp, page, capture }) => {
  await openApp({ sampleData: 'month' });
  await page.getByRole('button', { name: 'Quick add' }).click();
  await capture('quick-add');
  await page
    .getByRole('textbox', { name: 'Task title' })
    .fill('Call bank tomorrow 3pm #money !high');
  await page.getByRole('checkbox', { name: 'Tomorrow’s plan' }).click();
  await capture('quick-add-parsed');
  await page.getByRole('button', { name: 'Add task' }).click();
  await expect(page.getByText(/^Added/)).toBeVisible();
  await capture('quick-add-added');
});
