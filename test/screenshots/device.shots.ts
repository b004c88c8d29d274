import type { Page } from '@playwright/test';
import { openTab } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { leaveApp, setAuthenticatorMode, turnLocksOn } from '../e2e/support/lockActions';

const SAMPLE_DAY = { sampleData: 'month', startTime: '2027-01-11T10:00:00Z' } as const;

async function openSettings(page: Page, rowName?: RegExp) {
  await page.getByRole('button', { name: 'Settings' }).click();
  if (rowName) {
    await page.getByRole('button', { name: rowName }).click();
  }
}

test('lock screens', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await app.evaluate(async ({ device, services }) => {
    await services.locks.updateSettings({ isAppLockOn: true, isJournalLockOn: true });
    device.authenticator.setMode('hold');
  });
  await app.restart();
  await expect(page.getByText('Evenlark is locked')).toBeVisible();
  await capture('lock-app');

  await app.evaluate(({ device }) => device.authenticator.resolvePrompt('failed'));
  await expect(page.getByText('Unlock failed')).toBeVisible();
  await capture('lock-app-failed');

  await page.getByRole('button', { name: 'Retry' }).click();
  await app.evaluate(({ device }) => {
    device.authenticator.resolvePrompt('success');
    device.authenticator.setMode('cancelled');
  });
  await openTab(page, 'Journal');
  await expect(page.getByText('Your journal is locked')).toBeVisible();
  await capture('lock-journal');

  await page.getByRole('button', { name: 'Quick add' }).click();
  await page.getByRole('button', { name: 'Write' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await capture('lock-journal-editor');

  await app.evaluate(({ device }) => device.authenticator.setMode('unavailable'));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('The lock is off')).toBeVisible();
  await capture('lock-off');
});

test('lock and connection settings', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await openSettings(page);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'Journal lock' }).click();
  await expect(page.getByRole('button', { name: 'Lock journal now' })).toBeVisible();
  await capture('settings-locks');

  await app.evaluate(async ({ device, services }) => {
    await services.locks.updateSettings({ isAppLockOn: false, isJournalLockOn: false });
    device.authenticator.setMode('unavailable');
    device.notifier.setPermission('denied');
    device.systemReminders.setAccess('denied');
    device.lifecycle.enterBackground();
    device.lifecycle.enterForeground();
  });
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  await capture('settings-unavailable');
});

test('notification settings', async ({ openApp, page, capture }) => {
  const app = await openApp();
  await openSettings(page, /^Notifications/);
  await expect(page.getByText('Get reminded on time')).toBeVisible();
  await capture('notifications-not-set-up');

  await app.evaluate(({ device }) => device.notifier.setAllowsExactAlarms(false));
  await page.getByRole('switch', { name: 'Daily check-in reminder' }).click();
  await expect(page.getByText('Reminders may arrive late')).toBeVisible();
  await capture('notifications-inexact');

  await app.evaluate(({ device, services }) => {
    device.notifier.setPermission('denied');
    return services.reminders.reconcile();
  });
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await capture('notifications-denied');
});

test('widget settings', async ({ openApp, page, capture }) => {
  const app = await openApp(SAMPLE_DAY);
  await openSettings(page, /^Widgets/);
  await expect(page.getByText('Unlock with Plus')).toHaveCount(2);
  await capture('widgets-free');

  await app.evaluate(({ device }) => device.billing.renewSubscription());
  await expect(page.getByText('Unlock with Plus')).toHaveCount(0);
  await capture('widgets-plus');

  await app.evaluate(({ services }) => services.locks.updateSettings({ isAppLockOn: true }));
  await expect(page.getByText('Titles and moods are hidden')).toBeVisible();
  await capture('widgets-hidden');
});

test('notification and widget settings with large text', async ({ openApp, page, capture }) => {
  const app = await openApp({ ...SAMPLE_DAY, fontScale: 2 });
  await app.evaluate(({ device }) => {
    device.billing.renewSubscription();
    device.notifier.setAllowsExactAlarms(false);
  });
  await openSettings(page, /^Notifications/);
  await page.getByRole('switch', { name: 'Daily check-in reminder' }).click();
  await capture('notifications-large-text');
  await page.getByText('Sounds and banners').scrollIntoViewIfNeeded();
  await capture('notifications-end-large-text');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Widgets/ }).click();
  await expect(page.getByRole('group', { name: 'Today' })).toBeVisible();
  await capture('widgets-large-text');
  await page.getByRole('group', { name: 'Mood Check-ins' }).scrollIntoViewIfNeeded();
  await capture('widgets-plus-large-text');
});

test('locks with large text', async ({ openApp, page, capture }) => {
  const app = await openApp({ fontScale: 2 });
  await turnLocksOn(app, { isAppLockOn: true, isJournalLockOn: true });
  await openSettings(page);
  await page.getByRole('switch', { name: 'Journal lock' }).scrollIntoViewIfNeeded();
  await capture('settings-locks-large-text');
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await leaveApp(app);
  await expect(page.getByText('Unlock failed')).toBeVisible();
  await capture('lock-app-large-text');

  await setAuthenticatorMode(app, 'success');
  await page.getByRole('button', { name: 'Retry' }).click();
  await setAuthenticatorMode(app, 'cancelled');
  await openTab(page, 'Journal');
  await expect(page.getByText('Your journal is locked')).toBeVisible();
  await capture('lock-journal-large-text');
});
