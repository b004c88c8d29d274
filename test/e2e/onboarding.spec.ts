import { expect, test } from './support/fixtures';

test('leads through three panels to Today, on the first launch only', async ({ openApp, page }) => {
  const app = await openApp({ showsOnboarding: true });
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Notice how you feel' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();

  await app.restart();

  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});
