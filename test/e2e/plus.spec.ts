import { expect, test } from './support/fixtures';
import { openPaywall } from './support/openPaywall';

test('shows the store price and completes a purchase', async ({ openApp, page }) => {
  await openPaywall(await openApp());
  await expect(page.getByText('$2.99 a month')).toBeVisible();

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByRole('heading', { name: 'You have Plus' })).toBeVisible();
});

test('shows a message when a purchase fails', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ device }) => device.billing.setPurchaseOutcome('failed'));
  await openPaywall(app);

  await page.getByRole('button', { name: 'Subscribe' }).click();

  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
});

test('says before purchase that the phone cannot run AI plans', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ device }) => device.planModel.setAvailability('unsupported'));

  await openPaywall(app);

  await expect(page.getByText('This phone can’t run AI plans')).toBeVisible();
});

test('enables Subscribe once a retry has loaded the price', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ device }) => device.billing.setMode('offline'));
  await openPaywall(app);
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  await app.evaluate(({ device }) => device.billing.setMode('online'));

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});
