import { defineConfig, type Project } from '@playwright/test';
import which from 'which';
import { PREVIEW_URL } from './dev/preview/previewAddress.mts';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const VITE_OPTIONS = '--config dev/preview/vite.config.mts --mode development';

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${BROWSER_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

function defineScreenshotProject(name: string, options: Project['use']): Project {
  return {
    name,
    testMatch: 'screenshots/*.shots.ts',
    use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' }, ...options },
  };
}

export default defineConfig({
  testDir: 'test',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: ['e2e/**/*.spec.ts', 'acceptance/*.spec.ts'] },
    defineScreenshotProject('light', { colorScheme: 'light' }),
    defineScreenshotProject('dark', { colorScheme: 'dark' }),
    defineScreenshotProject('small', { viewport: { width: 320, height: 568 } }),
  ],
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
    // A development build keeps React's warnings, on which the tests fail.
    env: { NODE_ENV: 'development' },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
