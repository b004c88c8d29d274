import type { Page } from '@playwright/test';
import { openTab } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import type { RunningApp } from '../e2e/support/launchApp';
import { leaveApp, setAuthenticatorMode, turnLocksOn } from '../e2e/support/lockActions';

async function openNewTask(page: Page, title: string) {
  await openTab(page, 'Tasks');
  await page.getByRole('button', { name: 'New task' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
}

/** The clock is frozen at 09:30. */
async function setReminderInTwoMinutes(page: Page) {
  await page.getByRole('button', { name: /^Reminder/ }).click();
  const sheet = page.getByRole('dialog', { name: 'Reminder' });
  await sheet.getByLabel('Time', { exact: true }).fill('09:32');
  await sheet.getByRole('button', { name: 'Done' }).click();
}

async function saveTask(page: Page, title: string) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
}

function listNotificationTitles(app: RunningApp, list: 'pending' | 'displayed') {
  return app.evaluate(
    ({ device }, name) => device.notifier.getState()[name].map(({ title }) => title),
    list,
  );
}

test('acceptance 3: a reminder fires, unless its task was completed first', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  for (const title of ['Call bank', 'Post letter']) {
    await openNewTask(page, title);
    await setReminderInTwoMinutes(page);
    await saveTask(page, title);
  }
  await expect.poll(() => listNotificationTitles(app, 'pending')).toHaveLength(2);

  await page.getByRole('checkbox', { name: 'Post letter' }).click();
  await expect.poll(() => listNotificationTitles(app, 'pending')).toEqual(['Call bank']);
  await app.evaluate(({ device }) => device.clock.advance(120_000));

  expect(await listNotificationTitles(app, 'displayed')).toEqual(['Call bank']);
  expect(await app.evaluate(({ device }) => device.notifier.getLog().firedIds)).toHaveLength(1);
});

test('acceptance 4: with notifications denied the editor says so, and the task saves', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.evaluate(({ device }) => device.notifier.setPromptAnswer('denied'));
  await openNewTask(page, 'Call bank');

  await setReminderInTwoMinutes(page);

  await expect(page.getByText('Notifications off — enable in Settings')).toBeVisible();
  await saveTask(page, 'Call bank');
});

test('acceptance 5: the journal asks to unlock after two minutes, and stays hidden on cancel', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ sampleData: 'month' });
  await turnLocksOn(app, { isJournalLockOn: true });
  await setAuthenticatorMode(app, 'hold');
  await leaveApp(app);

  await openTab(page, 'Journal');
  await expect
    .poll(() => app.evaluate(({ device }) => device.authenticator.getOpenPromptReason()))
    .toBe('Unlock your journal');
  await app.evaluate(({ device }) => device.authenticator.resolvePrompt('cancelled'));

  await expect(page.getByText('Unlock failed')).toBeVisible();
  await expect(page.getByText('A slow Tuesday')).toHaveCount(0);

  await setAuthenticatorMode(app, 'success');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('A slow Tuesday')).toBeVisible();
});

test('acceptance 12: a task completed in the reminders app shows as done', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await openNewTask(page, 'Call bank');
  await page.getByRole('switch', { name: 'Link to system reminders' }).click();
  await saveTask(page, 'Call bank');
  await app.evaluate(async ({ device, services }) => {
    const { items } = await services.tasks.listTasks({}, null);
    await services.plans.addTasks(
      '2027-03-10',
      items.map(({ id }) => id),
    );
    device.lifecycle.enterBackground();
    for (const { linkId } of device.systemReminders.listReminders()) {
      device.systemReminders.editExternally(linkId, { isCompleted: true });
    }
  });

  await app.restart();

  await expect(page.getByRole('checkbox', { name: 'Call bank' })).toBeChecked();
});
