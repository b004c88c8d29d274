import { expect, test } from './support/fixtures';
import type { RunningApp } from './support/launchApp';

function createProbeTable(app: RunningApp) {
  return app.evaluate(({ device }) => device.sqlDriver.execute('CREATE TABLE probe (id)', []));
}

function hasProbeTable(app: RunningApp) {
  return app.evaluate(async ({ device }) => {
    const rows = await device.sqlDriver.execute("PRAGMA table_info('probe')", []);
    return rows.length > 0;
  });
}

test('keeps the database across a restart', async ({ openApp }) => {
  const app = await openApp();
  await createProbeTable(app);

  await app.restart();

  expect(await hasProbeTable(app)).toBe(true);
});

test('gives a second device its own database', async ({ openApp }) => {
  await createProbeTable(await openApp());

  const secondApp = await openApp({ deviceName: 'b' });

  expect(await hasProbeTable(secondApp)).toBe(false);
});

test('shows the dev panel beside a phone-sized app in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  await expect(page.getByRole('complementary', { name: 'Dev panel' })).toBeVisible();
  const appRoot = page.frameLocator('iframe').locator('#root');
  expect(await appRoot.boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('reaches the sync server from the page', async ({ openApp, syncServer }) => {
  const app = await openApp({ syncServer });

  const status = await app.evaluate(async ({ device }) => {
    const response = await fetch(`${device.configuration.syncServerUrl}/health`);
    return response.status;
  });

  expect(status).toBe(200);
});
