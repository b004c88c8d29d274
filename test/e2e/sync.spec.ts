import { openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { EMAIL, signIn } from './support/signIn';

const press = (page, name) => page.getByRole('button', { name }).last().click();
const getHeading = (page, name) => page.getByRole('heading', { name });
const countTasks = (app) =>
  app.evaluate(async ({ services }) => (await services.sync.countLocalRecords()).tasks);

async function verifyEmail(page, server) {
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await press(page, 'Send code');
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  const code = await server.readSignInCode(EMAIL);
  await page.getByLabel('6-digit code').fill(`Your code is ${code}`);
}

test('turning a toggle on leads through sign-in and the recovery key', async ({
  openApp,
  page,
  syncServer,
}) => {
  const app = await openApp({ syncServer });
  await press(page, 'Settings');
  await page.getByRole('switch', { name: 'Check-ins', exact: true }).click();
  await verifyEmail(page, syncServer);

  await press(page, 'Copy');
  expect(await app.evaluate(({ device }) => device.sharing.getCopiedText())).toHaveLength(39);
  await press(page, 'Close');
  await press(page, 'Save your recovery key');
  await press(page, 'I’ve saved my key');

  await expect(page.getByText('Encrypted · synced just now')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save your recovery key' })).toBeHidden();
  await expect(page.getByRole('switch', { name: 'Check-ins', exact: true })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Tasks', exact: true })).not.toBeChecked();
});

test('a new phone gets its tasks from onboarding', async ({ openApp, page, syncServer }) => {
  const oldPhone = await openApp({ syncServer, deviceName: 'b' });
  await oldPhone.evaluate(({ services }) => services.tasks.createTask({ title: 'Call bank' }));
  const keyText = await signIn(oldPhone, syncServer, { toggles: { tasks: true, journal: true } });
  await openApp({ syncServer, showsOnboarding: true });

  await press(page, 'I already use Evenlark');
  await verifyEmail(page, syncServer);
  await page.getByLabel('Recovery key').fill(keyText.toLowerCase().replaceAll('-', ' '));
  await press(page, 'Unlock');
  await expect(page.getByRole('switch', { name: /^Journal/ })).not.toBeChecked();
  await press(page, 'Start syncing');

  await openTab(page, 'Tasks');
  await expect(page.getByRole('button', { name: /^Call bank/ })).toBeVisible();
});

test('a lost key erases the cloud copy only after a typed confirmation', async ({
  openApp,
  page,
  syncServer,
}) => {
  const app = await openApp({ syncServer });
  await signIn(app, syncServer, { toggles: { tasks: true } });
  await app.evaluate(({ device }) => device.secretStore.removeAllSecrets());
  await app.restart();
  await press(page, 'Sign in');
  await verifyEmail(page, syncServer);

  await press(page, 'I lost my key');
  await press(page, /^Back$/);
  await expect(getHeading(page, 'Enter your recovery key')).toBeVisible();
  await press(page, 'I lost my key');
  await press(page, 'I have no other phone');
  await expect(page.getByRole('button', { name: 'Erase cloud copy' })).toBeDisabled();
  await page.getByLabel('Type ERASE to confirm').fill('erase');
  await press(page, 'Erase cloud copy');
  await expect(page.getByText('The cloud copy is erased.')).toBeVisible();
  await verifyEmail(page, syncServer);

  await expect(getHeading(page, 'Save your recovery key')).toBeVisible();
});

test('a signed-out phone resumes with a resent code', async ({ openApp, page, syncServer }) => {
  const app = await openApp({ syncServer });
  await signIn(app, syncServer, { toggles: { tasks: true } });
  await app.evaluate(({ services }) => services.sync.signOut());
  await press(page, 'Sign in');
  await press(page, 'Send code');
  await expect(page.getByText(/You can send a new code in 30/)).toBeVisible();
  await syncServer.readSignInCode(EMAIL);

  await app.evaluate(({ device }) => device.clock.advance(30_000));
  await press(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await syncServer.readSignInCode(EMAIL));

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(page.getByText('Sync paused')).toBeHidden();
});

test('deleting the account keeps this phone’s data', async ({ openApp, page, syncServer }) => {
  const app = await openApp({ syncServer });
  await app.evaluate(({ services }) => services.tasks.createTask({ title: 'Call bank' }));
  await signIn(app, syncServer, { toggles: { tasks: true } });
  await press(page, 'Settings');
  await press(page, EMAIL);

  await press(page, 'Delete account and cloud copy');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in to sync' })).toBeVisible();
  expect(await countTasks(app)).toBe(1);
});

test('deleting all data returns to onboarding', async ({ openApp, page }) => {
  const app = await openApp({ sampleData: 'month' });
  await press(page, 'Settings');
  await press(page, 'Delete all data');
  await expect(getHeading(page, 'Delete all data')).toBeVisible();

  await press(page, 'Delete all data');
  await press(page, 'Delete everything');

  await expect(page.getByRole('button', { name: 'I already use Evenlark' })).toBeVisible();
  await app.restart();
  expect(await countTasks(app)).toBe(0);
});

test('with sync off, the app sends no request', async ({ openApp, page }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  const app = await openApp({ sampleData: 'month' });

  await press(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Sign in to sync' })).toBeVisible();
  await app.evaluate(({ services }) => services.sync.syncNow());

  const { hostname } = new URL(page.url());
  const isAppAsset = (url) =>
    url.protocol === 'data:' || (url.hostname === hostname && !url.pathname.startsWith('/api/'));
  expect(urls.filter((url) => !isAppAsset(new URL(url)))).toEqual([]);
});
