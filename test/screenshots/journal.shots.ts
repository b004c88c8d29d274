import { getSampleId } from '../../dev/sampleData/sampleBuilders';
import { expect, test } from '../e2e/support/fixtures';
import {
  getBodyInput,
  getButton,
  openJournal,
  openNewEntry,
  openRecentlyDeleted,
} from '../e2e/support/journal';

const SAMPLE_OPTIONS = { sampleData: 'month', startTime: '2027-01-11T10:00:00Z' } as const;

function lockJournal(app) {
  return app.evaluate(async ({ services: { locks } }) => {
    await locks.updateSettings({ isJournalLockOn: true });
    locks.lockJournal();
  });
}

test('journal and editor', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_OPTIONS);
  await openJournal(page);
  await expect(page.getByText('One year ago today')).toBeVisible();
  await capture('journal');
  await getButton(page, /^A slow Sunday/).click();
  await expect(getButton(page, 'Open Good')).toBeVisible();
  await capture('journal-editor');
  await app.evaluate(
    ({ services }, id) => services.tasks.deleteTask(id),
    getSampleId('task', 'Clear out the hallway'),
  );
  await getButton(page, 'Edit links').click();
  await capture('journal-links');
  await getButton(page, 'Link check-ins').click();
  await expect(page.getByRole('checkbox', { name: /Grateful/ }).first()).toBeVisible();
  await capture('journal-check-in-picker');
  await page
    .getByRole('dialog', { name: 'Link check-ins' })
    .getByRole('button', { name: 'Done' })
    .click();
  await getButton(page, /change date$/).click();
  await capture('journal-date');
});

test('earlier versions', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_OPTIONS);
  const entryId = getSampleId('entry', 'offsite');
  await app.evaluate(({ device }, id) => device.links.openUrl(`evenlark://entry/${id}`), entryId);
  await expect(getBodyInput(page)).toContainText('Worth trying');
  await app.evaluate(async ({ services: { journal } }, id) => {
    const editor = journal.createEditor(await journal.getEntry(id));
    editor.changeFields({ body: '<p>Book the boat house, and <b>ask about lunch</b>.</p>' });
    await editor.save();
  }, entryId);
  await expect(getButton(page, 'Show latest')).toBeVisible();
  await capture('journal-editor-outdated');
  await getBodyInput(page).getByText('Finish early.').click();
  await page.keyboard.press('End');
  await page.keyboard.type(' Really.');
  await expect(getButton(page, 'View')).toBeVisible();
  await capture('journal-editor-notice');
  await getButton(page, 'View').click();
  await capture('journal-versions');
  await getButton(page, /Book the boat house/).click();
  await capture('journal-version');
});

test('empty journal and failed save', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await openJournal(page);
  await expect(page.getByText('No entries yet')).toBeVisible();
  await capture('journal-empty');
  await openNewEntry(page);
  await capture('journal-editor-new');
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await page.keyboard.type('A day worth remembering.');
  await page
    .getByRole('textbox', { name: 'Title' })
    .fill('A title that goes on and on. '.repeat(5));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('journal-editor-failed');
});

test('search', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_OPTIONS);
  await openJournal(page);
  await getButton(page, 'Search journal').click();
  await page.getByRole('radio', { name: 'All' }).click();
  await capture('search-start');
  await page.getByRole('searchbox').fill('wa');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await capture('search-results');
  await lockJournal(app);
  await page.getByRole('searchbox').fill('kettle');
  await expect(page.getByText('No matches')).toBeVisible();
  await capture('search-locked');
});

test('recently deleted', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_OPTIONS);
  await openRecentlyDeleted(page);
  await expect(page.getByText('Nothing here')).toBeVisible();
  await capture('recently-deleted-empty');
  await app.evaluate(
    async ({ services, device }, [taskId, categoryId, checkInId, entryId]) => {
      await services.tasks.deleteTask(taskId);
      await services.categories.deleteCategory(categoryId);
      device.clock.advance(3 * 86_400_000);
      await services.checkIns.deleteCheckIn(checkInId);
      await services.journal.deleteEntry(entryId);
    },
    [
      getSampleId('task', 'Call the bank'),
      getSampleId('category', 'Work'),
      getSampleId('checkIn', 'today'),
      getSampleId('entry', 'slowDay'),
    ],
  );
  await expect(getButton(page, /^A slow Sunday/)).toBeVisible();
  await capture('recently-deleted');
  await getButton(page, /^A slow Sunday/).click();
  await capture('recently-deleted-item');
  await lockJournal(app);
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await capture('recently-deleted-locked');
});
