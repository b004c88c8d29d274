import type { Locator, Page } from '@playwright/test';
import { DAY_MS, MINUTE_MS } from '../../src/models/time';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { RunningApp } from './support/launchApp';
import { addToPlan, createTasks, expectPlanTitles, TODAY } from './support/plan';

const THREE_TASKS = [{ title: 'First' }, { title: 'Second' }, { title: 'Third' }];

/** Moves the pointer from the centre of `target`. */
async function dragBy(page: Page, target: Locator, offset: { x?: number; y?: number }) {
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  await page.mouse.move(x + width / 2 + (offset.x ?? 0), y + height / 2 + (offset.y ?? 0), {
    steps: 6,
  });
}

/** Presses `target` until the list lifts its row, which dims the row of `otherTitle`. */
async function liftRow(page: Page, target: Locator, otherTitle: string) {
  // The list ignores presses until it has measured its rows and positioned them absolutely.
  await expect(
    page.locator('[style*="position: absolute"][style*="z-index"]').filter({ has: target }),
  ).toBeVisible();
  await target.hover();
  await page.mouse.down();
  await expect(
    page.locator('[style*="opacity: 0.6"]').filter({ hasText: otherTitle }),
  ).toBeVisible();
}

async function expectFirstStoredTitle(app: RunningApp, title: string) {
  await expect
    .poll(() => app.evaluate(({ services }, date) => services.plans.listEntries(date), TODAY))
    .toMatchObject([{ task: { title } }, {}, {}]);
}

test('moves a completed task to the end, and back when it is unchecked', async ({
  openApp,
  page,
}) => {
  await createTasks(await openApp(), THREE_TASKS, TODAY);

  await page.getByRole('checkbox', { name: 'First' }).click();
  await expect(page.getByText('Two to go')).toBeVisible();
  await expectPlanTitles(page, ['Second', 'Third', 'First']);

  await page.getByRole('checkbox', { name: 'First' }).click();
  await expectPlanTitles(page, ['First', 'Second', 'Third']);
});

test('reorders with a long press and a drag, and keeps the order', async ({ openApp, page }) => {
  const app = await openApp();
  await createTasks(app, THREE_TASKS, TODAY);
  const row = page.getByRole('button', { name: /^Third/ });

  await liftRow(page, row, 'First');
  await dragBy(page, row, { y: -115 });
  await expectPlanTitles(page, ['Third', 'First', 'Second']);
  await page.mouse.up();

  await expectFirstStoredTitle(app, 'Third');
  await expect(page.getByText('Three to go')).toBeVisible();
  await app.restart();
  await expectPlanTitles(page, ['Third', 'First', 'Second']);
});

test('reorders with a handle and with the menu while editing', async ({ openApp, page }) => {
  const app = await openApp();
  const [firstId] = await createTasks(app, THREE_TASKS, TODAY);
  await pressButton(page, 'Edit');
  const handle = page.getByTestId(`drag-handle-${firstId}`);

  await liftRow(page, handle, 'Third');
  await dragBy(page, handle, { y: 58 });
  const getRowTop = async (name: string) =>
    (await page.getByRole('button', { name, exact: true }).boundingBox())?.y ?? NaN;
  await expect
    .poll(async () => (await getRowTop('First')) - (await getRowTop('Second')))
    .toBeGreaterThan(50);
  await page.mouse.up();
  await expectFirstStoredTitle(app, 'Second');
  await pressButton(page, 'Third');
  await pressButton(page, 'Move to top');
  await pressButton(page, 'Done');

  await expectPlanTitles(page, ['Third', 'Second', 'First']);
});

test('removes an item with a swipe, and Undo returns it', async ({ openApp, page }) => {
  await createTasks(await openApp(), THREE_TASKS, TODAY);
  const row = page.getByRole('button', { name: /^Second/ });

  await row.hover();
  const box = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box?.x ?? 0, (box?.y ?? 0) + (box?.height ?? 0) / 2, { steps: 3 });
  await page.mouse.up();
  await expectPlanTitles(page, ['First', 'Third']);

  await pressButton(page, 'Undo');
  await expectPlanTitles(page, ['First', 'Second', 'Third']);
});

test('warns above 10 effort points, not at 10', async ({ openApp, page }) => {
  const app = await openApp();
  const largeTasks = THREE_TASKS.map((task) => ({ ...task, effort: 'large' as const }));
  await createTasks(app, [...largeTasks, { title: 'Tenth point' }], TODAY);
  await createTasks(app, [{ title: 'Eleventh point' }]);
  const warning = page.getByText('That’s a lot for one day');
  await expect(page.getByText('Effort 10 of 10')).toBeVisible();
  await expect(warning).toBeHidden();

  await addToPlan(page, 'Eleventh point');

  await expect(warning).toBeVisible();
});

test('changes the date at midnight, and adds to the new plan', async ({ openApp, page }) => {
  const app = await openApp({ startTime: `${TODAY}T23:58:00Z` });
  await createTasks(app, [{ title: 'Before midnight' }], TODAY);
  await createTasks(app, [{ title: 'After midnight' }]);
  await expectPlanTitles(page, ['Before midnight']);

  await app.evaluate(({ device }, durationMs) => device.clock.advance(durationMs), 4 * MINUTE_MS);
  await expect(page.getByText(/Thursday,? 11 March/)).toBeVisible();
  await addToPlan(page, 'After midnight');
  await expectPlanTitles(page, ['After midnight']);

  await pressButton(page, /Choose a day$/);
  await pressButton(page, 'Yesterday');
  await expectPlanTitles(page, ['Before midnight']);
});

test('plans tomorrow the evening before', async ({ openApp, page }) => {
  const app = await openApp({ startTime: `${TODAY}T21:00:00Z` });
  await createTasks(app, [{ title: 'Pack' }]);

  await pressButton(page, /Choose a day$/);
  await pressButton(page, 'Tomorrow');
  await addToPlan(page, 'Pack');
  await pressButton(page, 'Back to today');
  await expectPlanTitles(page, []);

  await app.evaluate(({ device }, durationMs) => device.clock.advance(durationMs), DAY_MS / 2);
  await expectPlanTitles(page, ['Pack']);
});

test('returns from another day to today on the link of a widget', async ({ openApp, page }) => {
  const app = await openApp();
  await createTasks(app, [{ title: 'Call bank' }], TODAY);

  // The second link is equal to the first, and must still apply.
  for (const day of ['Tomorrow', 'Yesterday']) {
    await pressButton(page, /Choose a day$/);
    await pressButton(page, day);
    await expectPlanTitles(page, []);

    await app.evaluate(({ device }) => device.links.openUrl('evenlark://today'));

    await expectPlanTitles(page, ['Call bank']);
  }
});

test('carries chosen items over in their order, then offers the tasks due today', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await createTasks(app, THREE_TASKS, '2027-03-09');
  await createTasks(app, [{ title: 'Due', dueDate: TODAY }]);

  await pressButton(page, 'Choose');
  await page.getByRole('checkbox', { name: 'Third' }).click();
  await page.getByRole('checkbox', { name: 'Second' }).click();
  await pressButton(page, 'Add 2 to today');
  await pressButton(page, 'Add it');

  await expectPlanTitles(page, ['Second', 'Third', 'Due']);
  await expect(page.getByRole('button', { name: /^Leave/ })).toBeHidden();
});

test('shows a very long plan in pages', async ({ openApp, page }) => {
  const tasks = Array.from({ length: 32 }, (_value, index) => ({ title: `Task ${index}` }));
  await createTasks(await openApp(), tasks, TODAY);
  await expect(page.getByText('32 to go')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(30);

  await pressButton(page, 'Show more (2)');

  await expect(page.getByRole('checkbox')).toHaveCount(32);
});
