import { pressButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { createTasks, TODAY } from '../e2e/support/plan';
import { DAY_MS } from '../../src/models/time';

const SAMPLE_DAY = { sampleData: 'month', startTime: '2027-01-11T10:00:00Z' } as const;

test('plan', async ({ openApp, page, capture }) => {
  await openApp(SAMPLE_DAY);
  await expect(page.getByText('Three to go')).toBeVisible();
  await capture('today');

  await pressButton(page, 'Edit');
  await capture('today-edit');
  await pressButton(page, 'Water the plants');
  await capture('today-move');
  await pressButton(page, 'Move to top');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add to plan');
  await page.getByRole('checkbox', { name: /^Plan the team offsite/ }).click();
  await capture('today-picker');
  await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).click();
  await page.getByText('That’s a lot for one day').scrollIntoViewIfNeeded();
  await capture('today-warning');

  await pressButton(page, /Choose a day$/);
  await capture('today-day-switcher');
  await pressButton(page, 'Tomorrow');
  await expect(page.getByText('No plan yet')).toBeVisible();
  await capture('today-tomorrow');
});

test('empty', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await expect(page.getByText('No plan yet')).toBeVisible();
  await capture('today-empty');

  await pressButton(page, 'Build my plan');
  await expect(page.getByText('Nothing to plan yet')).toBeVisible();
  await capture('plan-review-empty');
  await pressButton(page, 'Close');

  await app.evaluate(async ({ device, services }) => {
    device.planModel.setAvailability('unsupported');
    await services.aiPlan.refreshAvailability();
  });
  await page.getByText('Not supported on this device').scrollIntoViewIfNeeded();
  await capture('today-ai-unavailable');
});

test('new day', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_DAY);
  await app.evaluate(({ device }, durationMs) => device.clock.advance(durationMs), DAY_MS);
  await expect(page.getByText('3 left from yesterday')).toBeVisible();
  await capture('today-carry-over');

  await pressButton(page, 'Choose');
  await page.getByRole('checkbox', { name: /^Call the bank/ }).click();
  await capture('today-carry-over-choice');
  await pressButton(page, 'Add 1 to today');
  await expect(page.getByText(/due today (isn|aren)’t planned/)).toBeVisible();
  await capture('today-due-offer');

  await app.evaluate(({ services }) => services.checkIns.createCheckIn({ mood: 2 }));
  await pressButton(page, 'Build my plan');
  await expect(page.getByText('Also due')).toBeVisible();
  await capture('plan-review');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove Call the bank from plan');
  await capture('plan-review-edit');
  await pressButton(page, 'Accept');
  await capture('plan-review-replace');
});

test('AI plan', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_DAY);
  await app.evaluate(async ({ device, services }) => {
    await services.plus.purchase();
    device.planModel.setMode('unresponsive');
  });
  await pressButton(page, 'Generate AI plan');
  await expect(page.getByText('Planning your day…')).toBeVisible();
  // A screenshot is saved once it is stable, which a spinner never is.
  await page.addStyleTag({ content: '* { animation-play-state: paused !important }' });
  await capture('ai-plan-progress');
  await pressButton(page, 'Cancel');

  await app.evaluate(({ device }) => device.planModel.setMode('refusing'));
  await pressButton(page, 'Generate AI plan');
  await expect(page.getByText('Couldn’t build a plan — try again')).toBeVisible();
  await capture('ai-plan-failed');

  await app.evaluate(({ device }) => device.planModel.setMode('normal'));
  await pressButton(page, 'Try again');
  await expect(page.getByText('In this order')).toBeVisible();
  await capture('ai-plan-review');
  await pressButton(page, 'Accept');
  await pressButton(page, /^Replace/);
  await expect(page.getByText('Today’s plan')).toBeVisible();
  await capture('today-reasons');
});

test('large text', async ({ openApp, page, capture }) => {
  await openApp({ ...SAMPLE_DAY, sampleData: 'longTitles', fontScale: 2 });
  await expect(page.getByText('Three to go')).toBeVisible();
  await capture('today-large-text');
  await pressButton(page, 'Build my plan');
  await expect(page.getByText('In this order')).toBeVisible();
  await capture('plan-review-large-text');
});

test('no room left', async ({ openApp, page, capture }) => {
  const app = await openApp();
  const title = 'Go through last year’s receipts and send the tax return to the accountant';
  await createTasks(app, [{ title, effort: 'large', dueDate: TODAY }]);
  const doneIds = await createTasks(app, [{ title: 'Pay rent' }], TODAY);
  await app.evaluate(async ({ services }, taskIds) => {
    await services.tasks.completeTasks(taskIds);
    await services.checkIns.createCheckIn({ mood: 1 });
  }, doneIds);
  await pressButton(page, 'Build my plan');
  await expect(page.getByText('Nothing small enough for now')).toBeVisible();
  await capture('plan-review-nothing-fits');
});

test('long titles', async ({ openApp, page, capture }) => {
  const app = await openApp({ sampleData: 'longTitles', startTime: '2027-01-11T10:48:00Z' });
  await app.evaluate(({ services }) => services.checkIns.createCheckIn({ mood: 1 }));
  await expect(page.getByText('Awful · 10:48')).toBeVisible();
  await capture('today-long-titles');
});

test('absent task and finished plan', async ({ openApp, page, capture }) => {
  const app = await openApp();
  const taskIds = await createTasks(app, [{ title: 'Call bank' }, { title: 'Pay rent' }], TODAY);
  await app.evaluate(async ({ device, services }, [absentId = '', doneId = '']) => {
    await device.sqlDriver.execute('delete from tasks where id = ?', [absentId]);
    await services.tasks.completeTask(doneId);
  }, taskIds);
  await expect(page.getByText('Task not on this device')).toBeVisible();
  await capture('today-absent-task');
});
