import { openTab, pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { addToPlan, createTasks, expectPlanTitles } from '../e2e/support/plan';

test('acceptance 1: a fresh install shows the empty plan and no tasks', async ({
  openApp,
  page,
}) => {
  await openApp({ showsOnboarding: true });
  await pressButton(page, 'Skip');

  await expect(page.getByText('No plan yet — add tasks or build one.')).toBeVisible();
  await openTab(page, 'Tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();
});

test('acceptance 2: a large task appears in Tasks, and gives the plan an effort of 3', async ({
  openApp,
  page,
}) => {
  await openApp();
  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await page.getByRole('textbox', { name: 'Title' }).fill('Call bank');
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('radio', { name: 'Large' }).click();
  await pressButton(page, 'Save');
  await expect(
    page.getByRole('button', { name: 'Call bank, High priority, Large effort' }),
  ).toBeVisible();

  await openTab(page, 'Today');
  await addToPlan(page, 'Call bank');

  await expect(page.getByText('Effort 3 of 10')).toBeVisible();
});

test('acceptance 8: "Generate AI plan" opens the paywall for a free user', async ({
  openApp,
  page,
}) => {
  await openApp();

  await pressButton(page, 'Generate AI plan');

  await expect(page.getByRole('heading', { name: 'Evenlark Plus' })).toBeVisible();
});

test('acceptance 9: the prompt holds no journal text and no check-in note', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await createTasks(app, [{ title: 'Call bank', notes: 'The secret PIN' }]);
  const isEntrySaved = await app.evaluate(async ({ services }) => {
    await services.plus.purchase();
    await services.checkIns.createCheckIn({ mood: 2, feelings: ['Tired'], note: 'My secret' });
    const editor = services.journal.createEditor(null);
    editor.changeFields({ title: 'A secret', body: '<p>Another secret</p>' });
    return editor.save();
  });
  expect(isEntrySaved).toBe(true);

  await pressButton(page, 'Generate AI plan');
  await expect(page.getByText('In this order')).toBeVisible();

  const prompts = JSON.stringify(
    await app.evaluate(({ device }) => device.planModel.listPrompts()),
  );
  expect(prompts).toContain('Call bank');
  expect(prompts).toContain('Tired');
  expect(prompts).not.toMatch(/secret/i);
});

test('acceptance 10: after Plus expires the AI plan stays, and generation and the widget lock', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await createTasks(app, [{ title: 'Call bank', priority: 'high' }, { title: 'Pay rent' }]);
  await app.evaluate(({ services }) => services.plus.purchase());
  await pressButton(page, 'Generate AI plan');
  await pressButton(page, 'Accept');
  await expectPlanTitles(page, ['Call bank', 'Pay rent']);

  await app.evaluate(({ device }) => device.billing.expireSubscription());
  await app.restart();

  await expect(page.getByText('High priority, best done while you are fresh.')).toBeVisible();
  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove Pay rent from plan');
  await pressButton(page, 'Done');
  await expectPlanTitles(page, ['Call bank']);

  await pressButton(page, 'Generate AI plan');
  await expect(page.getByRole('heading', { name: 'Evenlark Plus' })).toBeVisible();
  await pressButton(page, 'Close');

  const snapshot = await app.evaluate(({ device }) => device.widgetStore.getSnapshot());
  expect(snapshot).toMatchObject({ plusAccessEndsAt: null });
  await pressButton(page, 'Settings');
  await pressButton(page, /^Widgets/);
  await expect(page.getByText('Unlock with Plus')).toHaveCount(2);
});
