import { DAY_MS } from '../../src/models/time';
import { openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openNewEntry } from './support/journal';
import { addToPlan, expectPlanTitles } from './support/plan';
import { signIn } from './support/signIn';

async function addTasks(page, titles) {
  await pressButton(page, 'Quick add');
  const input = page.getByRole('textbox', { name: 'Task title' });
  for (const title of titles) {
    await input.fill(title);
    await input.press('Enter');
    await expect(input).toHaveValue('');
  }
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function completeTask(page, title) {
  await page.getByRole('checkbox', { name: title, exact: true }).click();
  await expect(page.getByText(`Completed “${title}”`)).toBeVisible();
}

async function writeEntry(page, title) {
  await openNewEntry(page);
  await page.keyboard.type('It went well.');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: title })).toBeVisible();
}

test('keeps a day of tasks, plan, check-in and writing across a restart', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ showsOnboarding: true });
  await pressButton(page, 'Skip');
  await addTasks(page, ['Call bank', 'Pay rent']);
  await addToPlan(page, 'Call bank');
  await addToPlan(page, 'Pay rent');
  await completeTask(page, 'Call bank');
  await pressButton(page, 'Log mood: Good');
  await writeEntry(page, 'First day');

  await app.restart();

  await expectPlanTitles(page, ['Pay rent', 'Call bank']);
  await openTab(page, 'Timeline');
  for (const name of [/^Call bank/, /^Good/, /^First day/]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test('plans on one device and completes on another for four days', async ({
  openApp,
  page,
  syncServer,
}) => {
  test.slow();
  const toggles = { tasks: true, checkins: true, plan: true, journal: true };
  const first = await openApp({ syncServer });
  const keyText = await signIn(first, syncServer, { toggles });
  const second = await openApp({ syncServer, deviceName: 'b' });
  await signIn(second, syncServer, { keyText, toggles });
  await addTasks(page, ['Stretch every day']);

  for (let dayNumber = 1; dayNumber <= 4; dayNumber += 1) {
    await pressButton(page, dayNumber % 2 === 0 ? 'Log mood: Low' : 'Log mood: Good');
    await addTasks(page, [`Errand ${dayNumber} today`]);
    await pressButton(page, 'Build my plan');
    await pressButton(page, 'Accept');
    await completeTask(second.page, 'Stretch');
    await completeTask(second.page, `Errand ${dayNumber}`);
    await expect(page.getByText('All done')).toBeVisible();
    for (const app of [first, second]) {
      await app.evaluate(({ device }, durationMs) => device.clock.advance(durationMs), DAY_MS);
    }
  }

  await openTab(second.page, 'Timeline');
  await pressButton(second.page, 'Insights');
  await expect(second.page.getByText('3.0', { exact: true })).toBeVisible();
});
