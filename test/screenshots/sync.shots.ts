import { expect, test } from '../e2e/support/fixtures';
import { EMAIL, signIn } from '../e2e/support/signIn';

const TOGGLES = { tasks: true, checkins: true, plan: true };

const press = (page, name) => page.getByRole('button', { name }).last().click();
const expectHeading = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

async function enterCode(page, server, email = EMAIL) {
  await expectHeading(page, 'Check your email');
  await page.getByLabel('6-digit code').fill(await server.readSignInCode(email));
}

test.setTimeout(180_000);

test('first sign-in', async ({ openApp, page, capture, syncServer }) => {
  await openApp({ syncServer });
  await press(page, 'Settings');
  await page.getByRole('switch', { name: /^Journal Only/ }).scrollIntoViewIfNeeded();
  await capture('sync-settings-off');
  await press(page, 'Sign in to sync');
  await expectHeading(page, 'Sign in to sync');
  await capture('sync-email');

  await press(page, 'Advanced');
  await page.getByRole('switch', { name: 'Use my own server' }).click();
  await press(page, 'Send code');
  await expect(page.getByText('Enter the address of your sync server.')).toBeVisible();
  await capture('sync-email-own-server');

  await page.getByRole('switch', { name: 'Use my own server' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await press(page, 'Send code');
  await page.getByLabel('6-digit code').fill('482');
  await capture('sync-code');
  const code = await syncServer.readSignInCode(EMAIL);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await capture('sync-code-wrong');

  await enterCode(page, syncServer);
  await expect(page.getByRole('button', { name: 'Copy' })).toBeVisible();
  await capture('sync-save-key');
  await press(page, 'I’ve saved my key');
  await expectHeading(page, 'What should sync?');
  await capture('sync-choose-types');
  await press(page, 'Start syncing');
  await expect(page.getByText('Encrypted · synced just now')).toBeVisible();
  await capture('sync-settings-on');
});

test('a new phone', async ({ openApp, page, capture, syncServer }) => {
  await signIn(await openApp({ syncServer, deviceName: 'b' }), syncServer, { toggles: {} });
  await openApp({ syncServer, showsOnboarding: true });
  await press(page, 'I already use Evenlark');
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await press(page, 'Send code');
  await enterCode(page, syncServer);
  await expectHeading(page, 'Enter your recovery key');
  await capture('sync-enter-key');
  await page.getByLabel('Recovery key').fill('7K2M-9QXA-40TB-HH3D-WZ81-C5RN-YE6P-0JVG');
  await press(page, 'Unlock');
  await expect(page.getByText('That key has a typo.')).toBeVisible();
  await capture('sync-enter-key-typo');
  await press(page, 'I lost my key');
  await capture('sync-lost-key');
  await press(page, 'I have no other phone');
  await expect(page.getByText('Daily plans', { exact: true })).toBeVisible();
  await capture('sync-erase-cloud');
});

test('the account', async ({ openApp, page, capture, syncServer }) => {
  const app = await openApp({ syncServer, sampleData: 'month' });
  await signIn(app, syncServer, { toggles: TOGGLES });
  await app.evaluate(async ({ device, services }) => {
    device.networkMonitor.setOnline(false);
    await services.tasks.createTask({ title: 'Buy stamps' });
  });
  await expect(page.getByText('Sync paused')).toBeVisible();
  await capture('sync-banner-offline');

  await press(page, 'Settings');
  await press(page, 'Delete all data');
  await page.getByRole('radio', { name: 'Keep the synced copies' }).click();
  await capture('delete-all-synced');
  await press(page, 'Continue');
  await expect(page.getByText('1 change hasn’t been synced')).toBeVisible();
  await capture('delete-all-keep-copies');
  await press(page, /^Back$/);
  await page.getByRole('radio', { name: 'Delete the synced copies too' }).click();
  await page.route('**/api/account', (route) => route.abort());
  await press(page, 'Delete all data');
  await press(page, 'Delete everything');
  await expect(page.getByText('Nothing on this phone was deleted')).toBeVisible();
  await capture('delete-all-unreachable');
  await press(page, 'Cancel');
  await press(page, /^Back$/);

  await page.route('**/api/sync/tasks', (route) => route.fulfill({ status: 413 }));
  await app.evaluate(({ device }) => device.networkMonitor.setOnline(true));
  await press(page, EMAIL);
  await expect(page.getByText('1 change wasn’t accepted')).toBeVisible();
  await capture('sync-account-refused');
  await page.unrouteAll();
  await press(page, 'Sync now');
  await expect(page.getByText('None', { exact: true })).toBeVisible();
  await capture('sync-account');
  await press(page, 'Show recovery key');
  await expect(page.getByRole('button', { name: 'Copy', exact: true })).toBeVisible();
  await capture('sync-recovery-key');
  await press(page, 'Done');
  await press(page, 'Delete account and cloud copy');
  await capture('sync-delete-account');
  await press(page, 'Cancel');

  await app.evaluate(({ services }) => services.sync.signOut());
  await capture('sync-account-signed-out');
  await press(page, /^Back$/);
  await press(page, /^Back$/);
  await capture('sync-banner-signed-out');
  await press(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Email' }).fill('work@example.com');
  await press(page, 'Send code');
  await enterCode(page, syncServer, 'work@example.com');
  await expect(page.getByText('Daily plans', { exact: true })).toBeVisible();
  await capture('sync-account-change');
});

test('first sync', async ({ openApp, page, capture, syncServer }) => {
  const app = await openApp({ syncServer, sampleData: 'month' });
  await signIn(app, syncServer, { toggles: {} });
  // Only the first batch gets a response.
  await page.route('**/api/sync/tasks', () => undefined);
  await page.route('**/api/sync/tasks', (route) => route.continue(), { times: 1 });
  await app.evaluate(({ services }) => services.sync.setToggles({ tasks: true }));
  await expect(page.getByText('Syncing Tasks')).toBeVisible();
  await capture('sync-banner-progress');
});

test('deleting all data without an account', async ({ openApp, page, capture }) => {
  await openApp({ sampleData: 'month' });
  await press(page, 'Settings');
  await press(page, 'Delete all data');
  await expect(page.getByText('Daily plans', { exact: true })).toBeVisible();
  await capture('delete-all');
});

test('large text', async ({ openApp, page, capture, syncServer }) => {
  await openApp({ syncServer, showsOnboarding: true, fontScale: 2 });
  await press(page, 'I already use Evenlark');
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await press(page, 'Send code');
  await page.getByLabel('6-digit code').fill('48291');
  await capture('sync-code-large-text');
  await enterCode(page, syncServer);
  await page.getByRole('button', { name: 'Copy' }).scrollIntoViewIfNeeded();
  await capture('sync-save-key-large-text');
});
