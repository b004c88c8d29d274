import { getButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { chooseFile, openTransferScreen } from '../e2e/support/transferScreens';
import { buildDaylioCsv, buildDayOneJson, generateDaylioCsv } from '../transfer/sourceFiles';

test('import with moods to match', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await openTransferScreen(page, 'Import or restore');
  await capture('import-intro');
  await page.getByRole('button', { name: /^Day One/ }).click();
  await capture('import-instructions');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const extraRows = [
    '2026-03-01,,,6:00,sleepy,,,',
    '2026-03-02,,,6:00,over the moon,,,',
    ...Array(5).fill('spring,,,6:00,good,,,'),
  ];
  await chooseFile(
    page,
    'daylio_export_2027_03_10.csv',
    [generateDaylioCsv(1200), ...extraRows].join('\n'),
  );
  await page.getByRole('radio', { name: 'Great' }).first().click();
  await capture('import-preview');
  await page.getByRole('radio', { name: 'Low' }).last().click();
  await page.getByRole('button', { name: /^Unreadable date/ }).click();
  await capture('import-warnings');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await getButton(page, 'Import').click();
  await expect(page.getByText('Couldn’t save, so nothing was added')).toBeVisible();
  await capture('import-failed');
});

test('import with media', async ({ openApp, page, capture }) => {
  await openApp();
  await openTransferScreen(page, 'Import or restore');
  const journal = buildDayOneJson([
    { photos: [{}, {}] },
    { creationDate: '2019-05-01T10:00:00Z', timeZone: 'Atlantis' },
    { text: '' },
  ]);
  await chooseFile(page, 'Journal.json', journal);
  await expect(getButton(page, 'Import')).toBeVisible();
  await capture('import-preview-media');
  await getButton(page, 'Import').click();
  await expect(getButton(page, 'Open Journal')).toBeVisible();
  await capture('import-result');
  await chooseFile(page, 'Journal.json', journal);
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await capture('import-nothing-new');
  await chooseFile(page, 'moods.csv', buildDaylioCsv('03/04/2025,,,9:00,good,,,'));
  await expect(page.getByText('Can’t import this file')).toBeVisible();
  await capture('import-refused');
});

test('import in progress', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await openTransferScreen(page, 'Import or restore');
  await app.evaluate(({ services }) => {
    services.imports.previewFile = ({ onProgress }) => new Promise(() => onProgress(0.42));
  });
  await getButton(page, 'Choose a file').click();
  await capture('import-progress');
});

test('export', async ({ openApp, page, capture }) => {
  await openApp();
  await openTransferScreen(page, 'Back up or export');
  await capture('export');
});
