import { getSampleId } from '../../dev/sampleData/sampleBuilders';
import { getButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import {
  getBodyInput,
  openJournal,
  openLink,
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
  await openLink(app, `entry/${entryId}`);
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
  await getButton(page, 'Erase').click();
  await capture('journal-version-erase');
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
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await capture('journal-editor-discard');
});

test('a body that is too long', async ({ openApp, page, capture }) => {
  await openApp();
  await openNewEntry(page);
  await page.keyboard.insertText('Q&A & more. '.repeat(10_001));
  await expect(page.getByText('This entry is too long to save')).toBeVisible();
  await capture('journal-editor-too-long');
});

test('linked and deleted entries', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_OPTIONS);
  const entryId = getSampleId('entry', 'slowDay');
  await openLink(app, `task/${getSampleId('task', 'Clear out the hallway')}`);
  await getButton(page, /^A slow Sunday/).scrollIntoViewIfNeeded();
  await capture('journal-linked-entries');
  await lockJournal(app);
  await getButton(page, /^Journal is locked/).scrollIntoViewIfNeeded();
  await capture('journal-linked-entries-locked');
  await getButton(page, /^Journal is locked/).click();
  await getButton(page, /^A slow Sunday/).click();
  await getButton(page, 'More actions').click();
  await capture('journal-editor-actions');
  await getButton(page, 'Earlier versions').click();
  await expect(page.getByText('No earlier versions')).toBeVisible();
  await capture('journal-versions-empty');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await app.evaluate(({ services }, id) => services.journal.deleteEntry(id), entryId);
  await expect(getButton(page, 'Keep entry')).toBeVisible();
  await capture('journal-editor-deleted');
  await openLink(app, `entry/${entryId}`);
  await expect(page.getByText('This entry isn’t here')).toBeVisible();
  await capture('journal-unavailable');
});

test('large text', async ({ openApp, page, capture }) => {
  const app = await openApp({ ...SAMPLE_OPTIONS, sampleData: 'longTitles', fontScale: 2 });
  await openJournal(page);
  await expect(page.getByText('One year ago today')).toBeVisible();
  await capture('journal-large-text');
  await getButton(page, 'Search journal').click();
  await page.getByRole('radio', { name: 'All' }).click();
  await page.getByRole('searchbox').fill('good');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await capture('search-large-text');
  await getButton(page, 'Back').click();
  await openLink(app, `entry/${getSampleId('entry', 'slowDay')}`);
  await expect(getButton(page, 'Open Good')).toBeVisible();
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await getBodyInput(page).click();
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('A quiet day.');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('journal-editor-large-text');
  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(false));
  await getButton(page, 'Retry').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Earlier versions').click();
  await getButton(page, /Before a large deletion/).click();
  await capture('journal-version-large-text');
  await app.evaluate(
    ({ services }, id) => services.journal.deleteEntry(id),
    getSampleId('entry', 'slowDay'),
  );
  await openLink(app, 'today');
  await openRecentlyDeleted(page);
  await expect(getButton(page, 'Erase all')).toBeVisible();
  await capture('recently-deleted-large-text');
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
  await getButton(page, 'Erase all').click();
  await capture('recently-deleted-erase-all');
  await getButton(page, 'Cancel').click();
  await getButton(page, /^A slow Sunday/).click();
  await capture('recently-deleted-item');
  await getButton(page, 'Erase now').click();
  await capture('recently-deleted-erase');
  await lockJournal(app);
  await expect(getButton(page, 'Unlock')).toBeVisible();
  await capture('recently-deleted-locked');
});
