import { join } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { captureScreen } from './captureScreen';
import { collectConsoleProblems } from './collectConsoleProblems';
import { launchApp, type AppOptions, type RunningApp } from './launchApp';
import { startProxiedSyncServer, type ProxiedSyncServer } from './startProxiedSyncServer';

const SCREENSHOT_DIRECTORY = join(__dirname, '../../../screenshots');
/** Includes the first compilation of the server. */
const SERVER_START_TIMEOUT_MS = 300_000;

interface Fixtures {
  /** Must be empty when the test ends. */
  consoleProblems: string[];
  /** Opens the app in `page`, or in a new page when `deviceName` is set. */
  openApp: (options?: AppOptions) => Promise<RunningApp>;
  /** The real server, on a database of its own. Pass it to `openApp`. */
  syncServer: ProxiedSyncServer;
  /** Writes `page` to screenshots/<project>/<name>.png, and checks its accessibility. */
  capture: (name: string) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  consoleProblems: [
    async ({ context }, use) => {
      const problems = collectConsoleProblems(context);
      await use(problems);
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
  openApp: async ({ page, context }, use) => {
    await use(async (options = {}) =>
      launchApp(options.deviceName ? await context.newPage() : page, options),
    );
  },
  syncServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await startProxiedSyncServer();
      await use(server);
      await server.stop();
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],
  capture: async ({ page }, use, { project }) => {
    await use((name) =>
      captureScreen(page, join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`)),
    );
  },
});

export { expect };
