import { expect, test } from '../e2e/support/fixtures';
import { openPaywall } from '../e2e/support/openPaywall';

test('purchase', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await openPaywall(app);
  await capture('paywall');
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText('No Plus subscription was found')).toBeVisible();
  await capture('paywall-nothing-to-restore');
  for (const outcome of ['failed', 'pending', 'success']) {
    await app.evaluate(({ device }, value) => device.billing.setPurchaseOutcome(value), outcome);
    await page.getByRole('button', { name: 'Subscribe' }).click();
    await capture(`paywall-${outcome}`);
  }
});

for (const mode of ['slow', 'offline', 'unavailable']) {
  test(`store ${mode}`, async ({ openApp, capture }) => {
    const app = await openApp();
    await app.evaluate(({ device }, value) => {
      device.billing.setMode(value);
      device.planModel.setAvailability('unsupported');
    }, mode);
    await openPaywall(app);
    await capture(`paywall-store-${mode}`);
  });
}

test('documents', async ({ openApp, page, capture }) => {
  await openPaywall(await openApp());
  await page.getByRole('button', { name: 'Privacy' }).click();
  await capture('privacy');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Terms' }).click();
  await capture('terms');
});
