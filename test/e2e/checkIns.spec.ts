import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { RunningApp } from './support/launchApp';
import { openNewCheckIn, openTimeline } from './support/moodScreens';

function listCheckIns(app: RunningApp) {
  return app.evaluate(async ({ services }) => (await services.checkIns.listCheckIns(null)).items);
}

test('logs a mood with one tap, undoes it, and adds details', async ({ openApp, page }) => {
  const app = await openApp();
  await getButton(page, 'Log mood: Low').click();
  await getButton(page, 'Undo').click();
  await expect.poll(() => listCheckIns(app)).toEqual([]);

  await getButton(page, 'Log mood: Good').dblclick();
  await getButton(page, 'Add details').click();
  await expect(page.getByRole('radio', { name: 'Good' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Calm' }).click();
  await getButton(page, 'Save').click();

  await expect.poll(() => listCheckIns(app)).toMatchObject([{ mood: 4, feelings: ['Calm'] }]);
});

test('saves one check-in on a double tap, and suggests its own tag again', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await openNewCheckIn(app);
  await page.getByRole('radio', { name: 'Great' }).click();
  await getButton(page, 'Add an influence').click();
  await page.getByRole('dialog').getByRole('textbox').fill('c'.repeat(41));
  await expect(page.getByText('Keep this to 40 characters or fewer.')).toBeVisible();
  await page.getByRole('dialog').getByRole('textbox').fill(' Choir ');
  await getButton(page, 'Done').click();

  await getButton(page, 'Save').dblclick();

  await expect(getButton(page, 'Save')).toBeHidden();
  expect(await listCheckIns(app)).toMatchObject([{ mood: 5, influences: ['Choir'] }]);
  await openNewCheckIn(app);
  await expect(page.getByRole('checkbox', { name: 'Choir' })).not.toBeChecked();
});

test('keeps the input when the note is too long or the disk is full', async ({ openApp, page }) => {
  const app = await openApp();
  const note = page.getByRole('textbox', { name: 'Note' });
  await openNewCheckIn(app);
  await page.getByRole('radio', { name: 'Okay' }).click();
  await note.fill('a'.repeat(1001));
  await getButton(page, 'Save').click();
  await expect(page.getByText('Keep this to 1000 characters or fewer.')).toBeVisible();

  await note.fill('Slow start');
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(note).toHaveValue('Slow start');

  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(false));
  await getButton(page, 'Retry').click();
  await expect.poll(() => listCheckIns(app)).toMatchObject([{ mood: 3, note: 'Slow start' }]);
});

test('moves a check-in to an earlier time, but not to a future one', async ({ openApp, page }) => {
  const app = await openApp();
  await openNewCheckIn(app);
  await page.getByRole('radio', { name: 'Okay' }).click();
  await page.getByRole('button', { name: /change date and time/ }).click();
  await page.getByLabel('Time', { exact: true }).fill('21:15');
  await getButton(page, 'Done').click();
  await expect(page.getByText('isn’t in the future')).toBeVisible();

  await page.getByRole('radio', { name: / 9 March/ }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listCheckIns(app))
    .toMatchObject([{ at: Date.UTC(2027, 2, 9, 21, 15), localDate: '2027-03-09' }]);
});

test('deletes a check-in with Undo', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ services }) =>
    services.checkIns.createCheckIn({ mood: 2, note: 'Long day' }),
  );
  const row = page.getByRole('button', { name: /Long day/ });
  await openTimeline(page);
  await row.click();

  await getButton(page, 'Delete check-in').click();
  await expect(page.getByText('Your days will gather here')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(row).toBeVisible();
});

test('opens a linked entry from the editor, and keeps the unsaved note', async ({
  openApp,
  page,
}) => {
  await openApp({ sampleData: 'month' });
  const note = page.getByRole('textbox', { name: 'Note' });
  await openTimeline(page);
  await page
    .getByRole('button', { name: /Grateful · Family/ })
    .first()
    .click();
  await note.fill('By the river');

  await page.getByRole('button', { name: /^A slow Tuesday/ }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('A slow Tuesday');
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();

  await expect(note).toHaveValue('By the river');
});

test('hides the linked entries while the journal is locked', async ({ openApp, page }) => {
  const app = await openApp({ sampleData: 'month' });
  await openTimeline(page);
  await page
    .getByRole('button', { name: /Grateful · Family/ })
    .first()
    .click();
  await expect(getButton(page, 'Delete check-in')).toBeVisible();
  await expect(page.getByRole('button', { name: /^A slow Tuesday/ })).toBeVisible();

  await app.evaluate(async ({ services }) => {
    await services.locks.updateSettings({ isJournalLockOn: true });
    services.locks.lockJournal();
  });

  await expect(page.getByText('A slow Tuesday')).toHaveCount(0);
});

test('shows a message when the check-in to edit is deleted', async ({ openApp, page }) => {
  const app = await openApp();
  await getButton(page, 'Log mood: Low').click();
  await expect(getButton(page, 'Add details')).toBeVisible();
  const [checkIn] = await listCheckIns(app);
  await app.evaluate(({ services }, id) => services.checkIns.deleteCheckIn(id), checkIn?.id ?? '');

  await getButton(page, 'Add details').click();

  await expect(page.getByText('This check-in isn’t here')).toBeVisible();
});
