import { MINUTE_MS } from '../../src/models/time';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createTasks, expectPlanTitles, TODAY } from './support/plan';

test('builds a plan for a low mood, which the user edits and accepts', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await createTasks(app, [
    { title: 'Report', effort: 'large', priority: 'high', dueDate: TODAY },
    { title: 'Taxes', effort: 'large', dueDate: TODAY },
    { title: 'Post letter' },
  ]);
  await app.evaluate(({ services }) => services.checkIns.createCheckIn({ mood: 2 }));

  await pressButton(page, 'Build my plan');
  await expect(page.getByText('2 tasks · 4 effort points')).toBeVisible();
  await pressButton(page, 'Add Taxes');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove Report from plan');
  await pressButton(page, 'Taxes');
  await pressButton(page, 'Move up');
  await pressButton(page, 'Accept');

  await expectPlanTitles(page, ['Taxes', 'Post letter']);
  await expect(page.getByText('A quick win')).toBeVisible();
});

test('asks whether to replace or merge, and Discard changes nothing', async ({ openApp, page }) => {
  const app = await openApp();
  await createTasks(app, [{ title: 'Planned' }], TODAY);
  await createTasks(app, [{ title: 'Due', dueDate: TODAY }]);

  await pressButton(page, 'Build my plan');
  await pressButton(page, 'Discard');
  await expectPlanTitles(page, ['Planned']);

  await pressButton(page, 'Build my plan');
  await pressButton(page, 'Accept');
  await pressButton(page, /^Merge/);
  await expectPlanTitles(page, ['Planned', 'Due']);
});

test('offers Accept only once the proposal has a task', async ({ openApp, page }) => {
  const app = await openApp();
  await createTasks(app, [{ title: 'Taxes', effort: 'large', dueDate: TODAY }]);
  const doneIds = await createTasks(app, [{ title: 'Report', effort: 'large' }], TODAY);
  await app.evaluate(async ({ services }, taskIds) => {
    await services.tasks.completeTasks(taskIds);
    await services.checkIns.createCheckIn({ mood: 2 });
  }, doneIds);

  await pressButton(page, 'Build my plan');
  await expect(page.getByText('Nothing small enough for now')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden();
  await pressButton(page, 'Add Taxes');
  await pressButton(page, 'Accept');

  await expectPlanTitles(page, ['Taxes', 'Report']);
});

test('stores a proposal that is accepted after midnight in the new plan', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ startTime: `${TODAY}T23:58:00Z` });
  await createTasks(app, [{ title: 'Call bank' }]);
  await pressButton(page, 'Build my plan');
  await expect(page.getByText('In this order')).toBeVisible();

  await app.evaluate(({ device }, durationMs) => device.clock.advance(durationMs), 4 * MINUTE_MS);
  await pressButton(page, 'Accept');

  await expect(page.getByText(/Thursday,? 11 March/)).toBeVisible();
  await expectPlanTitles(page, ['Call bank']);
});

test('plans another day, and names it in the review', async ({ openApp, page }) => {
  await createTasks(await openApp(), [{ title: 'Pack' }]);
  await pressButton(page, /Choose a day$/);
  await pressButton(page, 'Tomorrow');

  await pressButton(page, 'Build my plan');
  await expect(page.getByText('Tomorrow, in this order')).toBeVisible();
  await pressButton(page, 'Accept');

  await expect(page.getByText('One planned')).toBeVisible();
});

test('cancels a generation, and recovers from a failed one', async ({ openApp, page }) => {
  const app = await openApp();
  await createTasks(app, [{ title: 'Call bank' }]);
  await app.evaluate(async ({ device, services }) => {
    await services.plus.purchase();
    device.planModel.setMode('unresponsive');
  });

  await pressButton(page, 'Generate AI plan');
  await expect(page.getByText('Planning your day…')).toBeVisible();
  await pressButton(page, 'Cancel');

  await app.evaluate(({ device }) => device.planModel.setMode('empty'));
  await pressButton(page, 'Generate AI plan');
  await expect(page.getByText('Couldn’t build a plan — try again')).toBeVisible();
  await pressButton(page, 'Build without AI');
  await pressButton(page, 'Accept');
  await expectPlanTitles(page, ['Call bank']);
});

test('shows on the button why the model is unavailable', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ services }) => services.plus.purchase());

  for (const [availability, reason] of [
    ['unsupported', 'Not supported on this device'],
    ['systemOff', 'Turn on system AI'],
    ['language', 'Language not supported'],
    ['downloading', 'The AI model is still downloading'],
  ] as const) {
    await app.evaluate(
      ({ device }, value) => device.planModel.setAvailability(value),
      availability,
    );
    const button = page.getByRole('button', { name: 'Generate AI plan' });
    await button.click();
    await expect(button).toContainText(reason);
  }
});
