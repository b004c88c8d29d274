import { getButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openTimeline } from '../e2e/support/moodScreens';

test('acceptance 11: the health card shows the reading, or says that there is none', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await app.evaluate(({ device }) => {
    const at = Date.UTC(2027, 2, 10, 7, 45);
    device.health.setReading({ valence: 0.3, label: 'slightlyPleasant', kind: 'momentary', at });
  });
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: /^Health/ }).click();
  await getButton(page, 'Back').click();

  await openTimeline(page);
  await expect(page.getByText('Slightly pleasant')).toBeVisible();
  await expect(page.getByText('7:45')).toBeVisible();

  await app.evaluate(({ device }) => {
    device.lifecycle.enterBackground();
    device.health.setAccess('denied');
    device.lifecycle.enterForeground();
  });
  await expect(page.getByText('No State of Mind reading')).toBeVisible();
  await expect(page.getByText('Slightly pleasant')).toBeHidden();
});
