import { expect, test } from '../e2e/support/fixtures';

test('onboarding', async ({ openApp, page, capture }) => {
  await openApp({ showsOnboarding: true });
  await expect(page.getByRole('heading', { name: 'A day that fits' })).toBeVisible();
  await capture('onboarding-tasks');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Notice how you feel' })).toBeInViewport({
    ratio: 1,
  });
  await capture('onboarding-check-ins');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('heading', { name: 'Write, just for you' })).toBeInViewport({
    ratio: 1,
  });
  await capture('onboarding-journal');
});

test('database from a later release', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await app.evaluate(({ device }) => device.sqlDriver.execute('pragma user_version = 999', []));
  await app.restart();
  await expect(page.getByText('Please update Evenlark')).toBeVisible();
  await capture('startup-database-too-new');
});
