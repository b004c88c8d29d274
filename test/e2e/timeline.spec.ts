import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openInsights, openTimeline } from './support/moodScreens';

test('keeps a check-in under its own day and time after travel', async ({ openApp, page }) => {
  const app = await openApp({ startTime: '2027-03-04T04:30:00Z', timeZone: 'America/New_York' });
  await app.evaluate(async ({ services, device }) => {
    await services.checkIns.logMood(4);
    device.clock.advance(48 * 3_600_000);
    device.clock.setTimeZone('Europe/Berlin');
  });

  await openTimeline(page);

  await expect(page.getByRole('heading', { name: /Wednesday,? 3 March/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Good 23:30' })).toBeVisible();
});

test('jumps between days and weeks, and filters by kind', async ({ openApp, page }) => {
  await openApp({ sampleData: 'month' });
  await openTimeline(page);

  await page.getByRole('button', { name: /go to a day/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: / 3 March/ })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('radio', { name: / 1 March/ }).click();
  await expect(page.getByRole('heading', { name: / 1 March/ })).toBeInViewport();

  await page
    .getByRole('radio', { name: / 26 February/ })
    .dragTo(page.getByRole('radio', { name: / 2 March/ }), { steps: 8 });
  await expect(page.getByRole('heading', { name: / 22 February/ })).toBeInViewport();

  await getButton(page, 'Back to today').click();
  await expect(page.getByRole('button', { name: /Ran before breakfast/ })).toBeVisible();
  await getButton(page, 'Filter by kind').click();
  await page.getByRole('radio', { name: 'Completed tasks' }).click();
  await expect(page.getByRole('button', { name: /Send the invoice/ }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /Ran before breakfast/ })).toBeHidden();
});

test('opens a completed task and a journal entry', async ({ openApp, page }) => {
  await openApp({ sampleData: 'month' });
  await openTimeline(page);

  await page
    .getByRole('button', { name: /^Send the invoice.*Completed/ })
    .first()
    .click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Send the invoice');
  await getButton(page, 'Close').click();

  await page.getByRole('button', { name: /We walked to the river/ }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(/^A slow /);
});

test('loads older pages, and the week strip follows the list', async ({ openApp, page }) => {
  await openApp({ sampleData: 'month' });
  await openTimeline(page);
  await page.getByRole('button', { name: /Ran before breakfast/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByRole('radio', { name: / 1\d February/, checked: true })).toBeVisible({
      timeout: 250,
    });
  }).toPass();
});

test('hides journal text while locked, and unlocks on a tap', async ({ openApp, page }) => {
  const app = await openApp({ sampleData: 'month' });
  await openTimeline(page);
  await expect(page.getByText('We walked to the river')).toBeVisible();

  await app.evaluate(async ({ services }) => {
    await services.locks.updateSettings({ isJournalLockOn: true });
    services.locks.lockJournal();
  });
  await expect(page.getByText('We walked to the river')).toHaveCount(0);
  await page
    .getByRole('button', { name: /Locked entry/ })
    .first()
    .click();

  await expect(page.getByText('We walked to the river')).toBeVisible();
});

test('describes the charts in text, and opens a day from the year calendar', async ({
  openApp,
  page,
}) => {
  await openApp({ sampleData: 'month' });
  await openInsights(page);
  await expect(page.getByRole('img', { name: /^Mood from 9 Feb to Today/ })).toBeVisible();
  await page.getByRole('radio', { name: 'Week' }).click();
  await getButton(page, 'Earlier period').click();
  await expect(page.getByRole('img', { name: /^Mood from 25 Feb to 3 Mar/ })).toBeVisible();

  await page.getByRole('button', { name: /^February 2027: / }).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: / 17 February/ })
    .click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: / 17 February/ })).toBeInViewport();
  await expect(page.getByRole('radio', { name: / 17 February/ })).toBeChecked();
});
