import type { Locator, Page } from '@playwright/test';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createTasks, expectPlanTitles } from './support/plan';

async function openPicker(page: Page): Promise<Locator> {
  await pressButton(page, 'Add to plan');
  return page.getByRole('dialog', { name: 'Add to plan' });
}

test('keeps the selection across searches', async ({ openApp, page }) => {
  const app = await openApp();
  await createTasks(app, [{ title: 'Book café' }, { title: 'Call bank' }, { title: 'Pay rent' }]);
  const picker = await openPicker(page);

  await picker.getByRole('searchbox').fill('rent');
  await expect(picker.getByRole('checkbox')).toHaveCount(1);
  await picker.getByRole('checkbox', { name: 'Pay rent' }).click();
  await picker.getByRole('searchbox').fill('CAFE');
  await picker.getByRole('checkbox', { name: 'Book café' }).click();
  await picker.getByRole('button', { name: 'Add 2 tasks' }).click();

  await expect(picker).toBeHidden();
  await expectPlanTitles(page, ['Pay rent', 'Book café']);
});

test('creates and selects one task when Create is tapped twice', async ({ openApp, page }) => {
  await openApp();
  const picker = await openPicker(page);

  await picker.getByRole('searchbox').fill(' Buy stamps ');
  await picker
    .getByRole('button', { name: 'Create “Buy stamps”' })
    .evaluate((button: HTMLElement) => {
      button.click();
      button.click();
    });
  await expect(picker.getByRole('searchbox')).toHaveValue('');
  await expect(picker.getByRole('checkbox', { name: 'Buy stamps' })).toBeChecked();
  await picker.getByRole('button', { name: 'Add 1 task' }).click();

  await expect(picker).toBeHidden();
  await expectPlanTitles(page, ['Buy stamps']);
});

test('keeps the typed title when the task cannot be created', async ({ openApp, page }) => {
  const app = await openApp();
  const picker = await openPicker(page);
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));

  await picker.getByRole('searchbox').fill('Buy stamps');
  await picker.getByRole('button', { name: 'Create “Buy stamps”' }).click();

  await expect(page.getByText(/^That didn’t work/)).toBeVisible();
  await expect(picker.getByRole('searchbox')).toHaveValue('Buy stamps');
});
