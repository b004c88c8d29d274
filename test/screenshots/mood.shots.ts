import type { Page } from '@playwright/test';
import { getButton } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { openInsights, openNewCheckIn, openTimeline } from '../e2e/support/moodScreens';

const START_TIME = '2027-01-11T10:00:00Z';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.parentElement?.parentElement?.parentElement?.scrollIntoView());
}

test('check-in editor', async ({ openApp, page, capture }) => {
  const app = await openApp({ startTime: START_TIME });
  await openNewCheckIn(app);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Choose a mood')).toBeVisible();
  await capture('check-in-no-mood');

  await page.getByRole('radio', { name: 'Good', exact: true }).click();
  for (const name of ['Calm', 'Hopeful', 'Sleep', 'Exercise']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('textbox', { name: 'Note' }).fill('Ran before breakfast. Head feels clear.');
  await capture('check-in');

  await getButton(page, 'More feelings').click();
  await expect(page.getByRole('dialog', { name: 'All feelings' })).toBeVisible();
  await capture('check-in-feelings');
  await page.getByRole('dialog').getByRole('textbox').fill('Co');
  await capture('check-in-own-feeling');
  await getButton(page, 'Done').click();

  await page.getByRole('button', { name: /change date and time/ }).click();
  await expect(page.getByRole('dialog', { name: 'When was this?' })).toBeVisible();
  await capture('check-in-time');
  await getButton(page, 'Done').click();

  await app.evaluate(({ device }) => device.sqlDriver.setDiskFull(true));
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('check-in-save-failed');
});

test('one-tap check-in that is deleted before it opens', async ({ openApp, page, capture }) => {
  const app = await openApp({ startTime: START_TIME });
  await getButton(page, 'Log mood: Good').click();
  await app.evaluate(async ({ services: { checkIns } }) => {
    const checkIn = await checkIns.getLatestCheckInOn('2027-01-11');
    await checkIns.deleteCheckIn(checkIn?.id ?? '');
  });
  await getButton(page, 'Add details').click();
  await expect(page.getByText('This check-in isn’t here')).toBeVisible();
  await capture('check-in-missing');
  await getButton(page, 'Close').click();

  await getButton(page, 'Log mood: Good').click();
  await expect(getButton(page, 'Add details')).toBeVisible();
  await capture('check-in-one-tap');
});

test('health on an unsupported phone', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await app.evaluate(({ device, services }) => {
    device.health.setAccess('unsupported');
    return services.health.refreshReading();
  });
  await getButton(page, 'Settings').click();
  await page.getByText('It needs Apple Health').scrollIntoViewIfNeeded();
  await capture('health-unsupported');
});

test('timeline', async ({ openApp, page, capture }) => {
  const app = await openApp({ sampleData: 'month', startTime: START_TIME });
  await app.evaluate(async ({ device, services }) => {
    const at = Date.UTC(2027, 0, 11, 7, 45);
    device.health.setReading({ valence: 0.3, label: 'slightlyPleasant', kind: 'momentary', at });
    await services.health.connect();
  });
  await openTimeline(page);
  await expect(page.getByText('Slightly pleasant')).toBeVisible();
  await capture('timeline');

  await page.getByRole('button', { name: /Ran before breakfast/ }).click();
  await expect(getButton(page, 'Delete check-in')).toBeVisible();
  await capture('check-in-edit');
  await getButton(page, 'Close').click();

  await page.getByRole('button', { name: /go to a day/ }).click();
  await expect(page.getByRole('dialog', { name: 'Go to a day' })).toBeVisible();
  await capture('timeline-calendar');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: / 7 January/ })
    .click();

  await getButton(page, 'Filter by kind').click();
  await expect(page.getByRole('dialog', { name: 'Show' })).toBeVisible();
  await capture('timeline-filter');
  await page.getByRole('radio', { name: 'Journal entries' }).click();
  await app.evaluate(async ({ services }) => {
    await services.locks.updateSettings({ isJournalLockOn: true });
    services.locks.lockJournal();
  });
  await expect(page.getByText('Locked entry').first()).toBeVisible();
  await capture('timeline-locked');
});

test('timeline and insights without data', async ({ openApp, page, capture }) => {
  const app = await openApp({ startTime: START_TIME });
  await app.evaluate(({ services }) => services.health.connect());
  await openTimeline(page);
  await expect(page.getByText('Your days will gather here')).toBeVisible();
  await capture('timeline-empty');

  await getButton(page, 'Insights').click();
  await expect(page.getByText('Patterns start with a check-in')).toBeVisible();
  await capture('insights-empty');

  await app.evaluate(({ services }) => services.checkIns.createCheckIn({ mood: 4 }));
  await expect(page.getByText('Not enough yet').first()).toBeVisible();
  await capture('insights-not-enough');
});

test('insights', async ({ openApp, page, capture }) => {
  test.slow(true, 'loads ten years of sample data');
  await openApp({ sampleData: 'tenYears', startTime: START_TIME });
  await openInsights(page);
  await capture('insights');
  await scrollToHeading(page, 'Your pace');
  await capture('insights-pace');

  await page.getByRole('radio', { name: 'Week' }).click();
  await capture('insights-week');
  await page.getByRole('radio', { name: 'Year' }).click();
  await capture('insights-year');
});

test('mood screens with large text', async ({ openApp, page, capture }) => {
  await openApp({ sampleData: 'month', startTime: START_TIME, fontScale: 2 });
  await openTimeline(page);
  await capture('timeline-large-text');
  await page.getByRole('button', { name: /Ran before breakfast/ }).click();
  await expect(getButton(page, 'Delete check-in')).toBeVisible();
  await capture('check-in-large-text');
  await getButton(page, 'Close').click();
  await openInsights(page);
  await capture('insights-large-text');
});
