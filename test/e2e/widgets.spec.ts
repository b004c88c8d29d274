import { expect, test } from './support/fixtures';

test('the widgets do not show a plan on the day after it', async ({ openApp, page }) => {
  const app = await openApp({ sampleData: 'month' });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Widgets', exact: true }).click();
  const todayWidget = page.getByRole('group', { name: 'Today' });
  await expect(todayWidget).toContainText('Call the bank');

  // A stopped app writes no snapshot, like one that is closed.
  await app.evaluate(({ device, services }) => {
    services.startup.stop();
    device.clock.advance(24 * 3_600_000);
  });

  await expect(todayWidget).toContainText('No plan yet');
});

test.describe('beside the phone frame', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test('a mood button of the widget logs a check-in', async ({ page }) => {
    await page.goto('/');
    await page.getByText('Widgets', { exact: true }).click();
    const moodWidget = page.getByRole('group', { name: 'Mood Check-ins' });
    await expect(moodWidget).toContainText('Unlock with Plus');
    await page
      .frameLocator('iframe')
      .locator('body')
      .evaluate(() => window.evenlark.device.billing.renewSubscription());

    await moodWidget.getByRole('button', { name: 'Great' }).click();

    await expect(moodWidget).toContainText('Great');
    await expect(page.getByText('1 to import')).toBeHidden();
  });
});
