import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getBodyInput, openJournal, openNewEntry, openRecentlyDeleted } from './support/journal';

function listEntries(app) {
  return app.evaluate(async ({ services: { journal } }) => {
    const { items } = await journal.listEntries({}, null);
    return Promise.all(items.map(({ id }) => journal.getEntry(id)));
  });
}

test('keeps formatted text when the app is ended in the background', async ({ openApp, page }) => {
  const app = await openApp();
  await openNewEntry(page);
  await page.keyboard.type('First <one>\n');
  await page.getByRole('checkbox', { name: 'Bold' }).click();
  await expect(getBodyInput(page)).toBeFocused();
  await page.keyboard.type('Second');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.keyboard.type('\nThird');
  await app.evaluate(({ device }) => device.lifecycle.enterBackground());
  const body = expect.stringMatching('^<p>First &lt;one&gt;</p><p><b>Second</b></p>.*Third');
  await expect.poll(() => listEntries(app)).toMatchObject([{ body }]);
  await app.restart();
  await openJournal(page);
  await getButton(page, /First <one> Second/).click();
  await expect(getBodyInput(page).locator('b').first()).toHaveText('Second');
});

test('saves a change of formatting alone', async ({ openApp, page }) => {
  const app = await openApp();
  await openNewEntry(page);
  await page.keyboard.type('Plans');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Heading' }).click();
  await expect.poll(() => listEntries(app)).toMatchObject([{ body: '<h2>Plans</h2>' }]);
});

test('writes nothing for an untouched new entry or an opened one', async ({ openApp, page }) => {
  const app = await openApp({ sampleData: 'month' });
  const entries = await listEntries(app);
  await openNewEntry(page);
  await getButton(page, 'Done').click();
  await getButton(page, /^What I want from this year/).click();
  await getBodyInput(page).getByText('Run twice a week.').click();
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'New entry')).toBeVisible();
  expect(await listEntries(app)).toEqual(entries);
});

test('keeps the text while the disk is full, and saves it once', async ({ openApp, page }) => {
  const app = await openApp();
  await openNewEntry(page);
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await page.keyboard.type('Still here');
  await getButton(page, 'Done').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByText('Your text is still here.')).toBeVisible();
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(false));
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Once');
  await getButton(page, 'Done').dblclick();
  await expect
    .poll(() => listEntries(app))
    .toMatchObject([{ title: 'Once', body: '<p>Still here</p>' }]);
});

test('links a task in both directions', async ({ openApp, page }) => {
  const app = await openApp();
  await app.evaluate(({ services }) => services.tasks.createTask({ title: 'Call bank' }));
  await openNewEntry(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Money worries');
  await getButton(page, 'Link').click();
  await getButton(page, 'Link tasks').click();
  await page.getByRole('checkbox', { name: /Call bank/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await getButton(page, 'Open Call bank').click();
  await expect(getButton(page, /^Money worries/)).toBeVisible();
});

test('shows an edit that was made through a linked task', async ({ openApp, page }) => {
  await openApp({ sampleData: 'month' });
  await openJournal(page);
  await getButton(page, /^A slow Tuesday/).click();
  await getButton(page, 'Open Clear out the hallway').click();
  await getButton(page, /^A slow Tuesday/).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('A slower Tuesday');
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^A slower Tuesday/)).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Open Clear out the hallway')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('A slower Tuesday');
});

test('restores the text from before a large deletion', async ({ openApp, page }) => {
  await openApp();
  await openNewEntry(page);
  await page.keyboard.insertText('A long thought. '.repeat(20));
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('x');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Earlier versions').click();
  await getButton(page, /Before a large deletion/).click();
  await getButton(page, 'Restore').click();
  await expect(getBodyInput(page)).toContainText('A long thought.');
});

test('brings a deleted entry back by Undo and from Recently deleted', async ({ openApp, page }) => {
  const app = await openApp();
  await openNewEntry(page);
  await page.keyboard.type('Keep me');
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete entry').click();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(getButton(page, /Keep me/)).toBeVisible();
  const [{ id }] = await listEntries(app);
  await app.evaluate(({ services }, entryId) => services.journal.deleteEntry(entryId), id);
  await openRecentlyDeleted(page);
  await getButton(page, /^Restore/).click();
  await expect(page.getByText('Nothing here')).toBeVisible();
  expect(await listEntries(app)).toHaveLength(1);
});

test('removes entries from the search results while the journal is locked', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ sampleData: 'month' });
  await openJournal(page);
  await getButton(page, 'Search journal').click();
  await page.getByRole('searchbox').fill('CAFE stacked');
  await expect(page.getByTestId('search-match')).toHaveText(['café', 'stacked']);
  await app.evaluate(async ({ services: { locks } }) => {
    await locks.updateSettings({ isJournalLockOn: true });
    locks.lockJournal();
  });
  await expect(page.getByTestId('search-match')).toHaveCount(0);
  await getButton(page, 'Unlock').click();
  await getButton(page, /^Dinner with old friends/).click();
  await expect(getBodyInput(page)).toContainText('stacked the chairs');
});
