import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getBodyInput, openJournal, openNewEntry } from './support/journal';
import { signIn } from './support/signIn';

async function appendOffline(app, text) {
  await app.evaluate(({ device }) => device.networkMonitor.setOnline(false));
  await getButton(app.page, /^Shared start/).click();
  await getBodyInput(app.page).click();
  await app.page.keyboard.press('ControlOrMeta+End');
  await app.page.keyboard.type(text);
  await getButton(app.page, 'Done').click();
  await expect(getButton(app.page, new RegExp(text))).toBeVisible();
}

function reconnect(app) {
  return app.evaluate(({ device, services }) => {
    device.networkMonitor.setOnline(true);
    return services.sync.syncNow();
  });
}

test('reports an unsent edit that sync replaced, and restores it', async ({
  openApp,
  page,
  syncServer,
}) => {
  const toggles = { journal: true };
  const firstApp = await openApp({ syncServer });
  const keyText = await signIn(firstApp, syncServer, { toggles });
  await openNewEntry(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Shared start');
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Shared start/)).toBeVisible();
  await reconnect(firstApp);
  const secondApp = await openApp({ syncServer, deviceName: 'b' });
  await signIn(secondApp, syncServer, { toggles, keyText });
  await openJournal(secondApp.page);
  await secondApp.evaluate(({ device }) => device.clock.advance(60_000));

  await appendOffline(firstApp, 'Earlier edit');
  await appendOffline(secondApp, 'Later edit');
  await reconnect(secondApp);
  await reconnect(firstApp);

  await getButton(page, /Changed on another device, Later edit/).click();
  await expect(page.getByText('Sync replaced your edit')).toBeVisible();
  await getButton(page, 'View').click();
  await getButton(page, /replaced before it was sent/).click();
  await getButton(page, 'Restore').click();
  await expect(getBodyInput(page)).toHaveText('Earlier edit');
  await expect(page.getByText('Sync replaced your edit')).toHaveCount(0);
});
