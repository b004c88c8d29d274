import { getButton, openTab } from '../e2e/support/controls';
import { expect, test } from '../e2e/support/fixtures';
import { signIn } from '../e2e/support/signIn';

test('acceptance 6: with journal sync off, only the check-in reaches a second device', async ({
  openApp,
  page,
  syncServer,
}) => {
  const first = await openApp({ syncServer });
  const keyText = await signIn(first, syncServer, { toggles: { checkins: true } });
  const second = await openApp({ syncServer, deviceName: 'b' });
  await signIn(second, syncServer, { keyText, toggles: { checkins: true, journal: true } });

  await page.bringToFront();
  await openTab(page, 'Journal');
  await getButton(page, 'Write your first entry').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('A private thought');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: /A private thought/ })).toBeVisible();
  await openTab(page, 'Today');
  await getButton(page, 'Check in').click();
  await page.getByRole('radio', { name: 'Good', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Ran before breakfast');
  await getButton(page, 'Save').click();

  await second.page.bringToFront();
  await openTab(second.page, 'Timeline');
  await expect(second.page.getByText('Ran before breakfast')).toBeVisible();
  await first.evaluate(({ services }) => services.sync.syncNow());
  await second.evaluate(({ services }) => services.sync.syncNow());
  await openTab(second.page, 'Journal');
  await expect(second.page.getByText('No entries yet')).toBeVisible();
});

test('acceptance 7: an offline edit pauses sync, and arrives after reconnecting', async ({
  openApp,
  page,
  syncServer,
}) => {
  const first = await openApp({ syncServer });
  await first.evaluate(({ services }) => services.tasks.createTask({ title: 'Call bank' }));
  const keyText = await signIn(first, syncServer, { toggles: { tasks: true } });
  const second = await openApp({ syncServer, deviceName: 'b' });
  await signIn(second, syncServer, { keyText, toggles: { tasks: true } });
  await openTab(second.page, 'Tasks');

  await page.bringToFront();
  await first.evaluate(({ device }) => device.networkMonitor.setOnline(false));
  await openTab(page, 'Tasks');
  await page.getByRole('button', { name: /^Call bank/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Email the bank');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Email the bank/ })).toBeVisible();
  await expect(page.getByText('Sync paused')).toBeVisible();
  await expect(second.page.getByRole('button', { name: /^Call bank/ })).toBeVisible();

  await first.evaluate(({ device }) => device.networkMonitor.setOnline(true));

  await expect(page.getByText('Sync paused')).toBeHidden();
  await expect(second.page.getByRole('button', { name: /^Email the bank/ })).toBeVisible();
});
