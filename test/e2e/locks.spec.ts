import { expect, test } from './support/fixtures';
import { expectNoTrace, leaveApp, setAuthenticatorMode, turnLocksOn } from './support/lockActions';

test('a locked launch mounts no screen, and opens its link after Retry', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  const task = await app.evaluate(({ services }) =>
    services.tasks.createTask({ title: 'Call bank' }),
  );
  await turnLocksOn(app, { isAppLockOn: true });

  await app.restart({ initialUrl: `evenlark://task/${task.id}` });
  await expect(page.getByText('Unlock failed')).toBeVisible();
  await expect(page.getByTestId('lock-gate-content')).toBeEmpty();

  await setAuthenticatorMode(app, 'success');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Call bank');
});

test('text typed in a sheet is hidden by the lock and survives it', async ({ openApp, page }) => {
  const app = await openApp();
  await turnLocksOn(app, { isAppLockOn: true });
  await page.getByRole('button', { name: 'Quick add' }).click();
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill('Buy a ring');

  await leaveApp(app);
  await expect(page.getByText('Evenlark is locked')).toBeVisible();
  await expectNoTrace(page, 'Buy a ring');

  await setAuthenticatorMode(app, 'success');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(field).toHaveValue('Buy a ring');
});

test('the app opens and says that the lock is off once the passcode is gone', async ({
  openApp,
  page,
}) => {
  const app = await openApp();
  await turnLocksOn(app, { isAppLockOn: true });
  await setAuthenticatorMode(app, 'unavailable');

  await app.restart();
  await expect(page.getByText('The lock is off')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Journal lock' })).toBeDisabled();
});
