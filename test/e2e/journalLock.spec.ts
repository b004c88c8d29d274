import type { Page } from '@playwright/test';
import { getSampleId } from '../../dev/sampleData/sampleBuilders';
import { openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import type { RunningApp } from './support/launchApp';
import { expectNoTrace, leaveApp, setAuthenticatorMode, turnLocksOn } from './support/lockActions';

const ENTRY_ID = getSampleId('entry', 'slowDay');
const LINKED_TASK_ID = getSampleId('task', 'Clear out the hallway');
const ENTRY_TEXT = /A slow Tuesday|nobody looked at a phone/;

function openLink(app: RunningApp, path: string) {
  return app.evaluate(({ device }, url) => device.links.openUrl(url), `evenlark://${path}`);
}

let app: RunningApp;

test.beforeEach(async ({ openApp }) => {
  app = await openApp({ sampleData: 'month' });
  await turnLocksOn(app, { isJournalLockOn: true });
});

test('an open entry is hidden from the background on, and keeps what was typed', async ({
  page,
}) => {
  await openLink(app, `entry/${ENTRY_ID}`);
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.fill('A slow Tuesday, revised');

  await app.evaluate(({ device }) => device.lifecycle.enterBackground());
  await expectNoTrace(page, ENTRY_TEXT);
  await leaveApp(app);
  await expect(page.getByText('Unlock failed')).toBeVisible();
  await expectNoTrace(page, ENTRY_TEXT);

  await setAuthenticatorMode(app, 'success');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(titleField).toHaveValue('A slow Tuesday, revised');
});

test('a sheet of the editor is hidden with it', async ({ page }) => {
  await openLink(app, `entry/${ENTRY_ID}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await leaveApp(app);

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a link to an entry opens the lock, which can be closed', async ({ page }) => {
  await leaveApp(app);

  await openLink(app, `entry/${ENTRY_ID}`);

  await expect(page.getByText('Your journal is locked')).toBeVisible();
  await expectNoTrace(page, ENTRY_TEXT);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

async function expectLockToRemoveEntryText(page: Page) {
  await expect(page.getByText(ENTRY_TEXT).first()).toBeVisible();
  await leaveApp(app);
  await expect(
    page
      .getByText(/locked|unlock/i)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await expectNoTrace(page, ENTRY_TEXT);
}

test('the lock removes an entry from the search results', async ({ page }) => {
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByPlaceholder('Search everything').fill('nobody looked');

  await expectLockToRemoveEntryText(page);
  await expect(page.getByText('No matches')).toBeVisible();
});

test('the lock removes an entry’s text from the Timeline', async ({ page }) => {
  await openTab(page, 'Timeline');

  await expectLockToRemoveEntryText(page);
});

test('the lock removes the linked entries from a task', async ({ page }) => {
  await openLink(app, `task/${LINKED_TASK_ID}`);

  await expectLockToRemoveEntryText(page);
});

test('the lock removes an entry from Recently deleted', async ({ page }) => {
  await app.evaluate(({ services }, id) => services.journal.deleteEntry(id), ENTRY_ID);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Recently deleted' }).click();

  await expectLockToRemoveEntryText(page);
});
