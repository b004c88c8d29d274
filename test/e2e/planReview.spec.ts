import { expect, test } from './support/fixtures';
import { createTasks, expectPlanTitles, pressButton, TODAY } from './support/plan';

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
  await expect(page.getByText('Effort 4 of 10')).toBeVisible();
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
