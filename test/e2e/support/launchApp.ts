import type { Page } from '@playwright/test';
import type { LoadOptions } from '../../../dev/sampleData/loadSampleData';
import type { ProxiedSyncServer } from './startProxiedSyncServer';

/** A Wednesday morning, when London is on UTC. */
const DEFAULT_START_TIME = '2027-03-10T09:30:00Z';
const DEFAULT_TIME_ZONE = 'Europe/London';

type PreviewGlobals = Window['evenlark'];

export interface AppOptions {
  /** Each name has its own storage. */
  deviceName?: string;
  showsOnboarding?: boolean;
  sampleData?: LoadOptions['size'];
  /** ISO 8601. The clock is frozen at this time; null uses the running system clock. */
  startTime?: string | null;
  timeZone?: string;
  fontScale?: number;
  syncServer?: ProxiedSyncServer;
}

export interface RunningApp {
  page: Page;
  /** Runs `callback` in the page. It can use its parameters only, not variables of the test. */
  evaluate<Result, Argument = undefined>(
    callback: (globals: PreviewGlobals, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result>;
  /** Ends the app and starts it on the same storage, optionally from the link `initialUrl`. */
  restart(options?: { initialUrl?: string }): Promise<void>;
}

function buildPageUrl(options: AppOptions, initialUrl: string | undefined): string {
  const { deviceName, fontScale, startTime = DEFAULT_START_TIME, syncServer } = options;
  const timeZone = options.timeZone ?? DEFAULT_TIME_ZONE;
  const parameters = { device: deviceName, startTime, timeZone, fontScale, initialUrl };
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(parameters)) {
    if (value) {
      query.set(name, String(value));
    }
  }
  return `${syncServer?.previewUrl ?? ''}/?${query.toString()}`;
}

export async function launchApp(page: Page, options: AppOptions): Promise<RunningApp> {
  const app: RunningApp = {
    page,
    async evaluate(callback, argument) {
      const globalsHandle = await page.waitForFunction(() => window.evenlark);
      // Playwright's parameter type cannot be resolved for a generic argument.
      return globalsHandle.evaluate(callback as never, argument);
    },
    async restart({ initialUrl } = {}) {
      await page.goto(buildPageUrl(options, initialUrl));
      await app.evaluate(({ services }) => services.startup.waitUntilSettled());
    },
  };

  await app.restart();
  if (options.sampleData) {
    await app.evaluate(({ loadSampleData }, size) => loadSampleData({ size }), options.sampleData);
  }
  if (!options.showsOnboarding) {
    await app.evaluate(({ services }) =>
      services.preferences.update({ hasFinishedOnboarding: true }),
    );
  }
  return app;
}
