import { readFile } from 'node:fs/promises';
import { buildDaylioCsv, generateDaylioCsv } from '../transfer/sourceFiles';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { chooseFile, openTransferScreen } from './support/transferScreens';

const MOODS_FILE = buildDaylioCsv(
  '2027-03-09,,,8:15 pm,rad,rowing,,Won the heat',
  'someday,,,9:00 am,good,,,',
  '2027-03-08,,,7:00 am,sleepy,,,',
);

test('an imported file shows in Timeline and Insights', async ({ openApp, page }) => {
  await openApp();
  await openTransferScreen(page, 'Import or restore');
  await chooseFile(page, 'moods.csv', MOODS_FILE);
  await expect(page.getByText('8 Mar 2027 to 9 Mar 2027')).toBeVisible();
  await expect(page.getByRole('button', { name: /Unreadable date/ })).toContainText('Line 3');
  await expect(getButton(page, 'Match 1 more mood')).toBeDisabled();

  await page
    .getByRole('radiogroup', { name: 'sleepy' })
    .getByRole('radio', { name: 'Low' })
    .click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Open Timeline').click();
  await expect(page.getByText('Won the heat')).toBeVisible();

  await getButton(page, 'Insights').click();
  await expect(page.getByText('3.5', { exact: true })).toBeVisible();
});

test('Cancel during a large import adds nothing', async ({ openApp, page }) => {
  const app = await openApp({ startTime: null });
  await openTransferScreen(page, 'Import or restore');
  await chooseFile(page, 'moods.csv', generateDaylioCsv(20_000));
  await getButton(page, 'Import').click();
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');

  await getButton(page, 'Cancel').click();

  await expect(page.getByText('Cancelled. Nothing was added.')).toBeVisible();
  expect(await app.evaluate(({ services }) => services.checkIns.listCheckIns(null))).toMatchObject({
    items: [],
  });
});

test('an exported backup restores on another device', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ services }) => services.tasks.createTask({ title: 'Oil the gate' }));
  await openTransferScreen(page, 'Back up or export');
  await expect(page.getByText('Exported files are not encrypted')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export a backup').click(),
  ]);

  const { page: otherPage } = await openApp({ deviceName: 'b' });
  await openTransferScreen(otherPage, 'Import or restore');
  await chooseFile(
    otherPage,
    download.suggestedFilename(),
    await readFile(await download.path(), 'utf8'),
  );
  await getButton(otherPage, 'Restore').click();
  await getButton(otherPage, 'Open Today').click();
  await otherPage.getByRole('tab', { name: 'Tasks' }).click();

  await expect(otherPage.getByRole('checkbox', { name: 'Oil the gate' })).toBeVisible();
});
