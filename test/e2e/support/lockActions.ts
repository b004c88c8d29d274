import { expect, type Page } from '@playwright/test';
import type { AuthenticatorMode } from '../../../dev/fakes/createFakeAuthenticator';
import type { LockSettings } from '../../../src/store/locks';
import type { RunningApp } from './launchApp';

/** Leaves the locks open, and makes the user cancel every later prompt. */
export function turnLocksOn(app: RunningApp, settings: Partial<LockSettings>): Promise<void> {
  return app.evaluate(async ({ device, services }, change) => {
    await services.locks.updateSettings(change);
    device.authenticator.setMode('cancelled');
  }, settings);
}

/** Sends the app to the background for two minutes, and brings it back. */
export function leaveApp(app: RunningApp): Promise<void> {
  return app.evaluate(({ device }) => {
    device.lifecycle.enterBackground();
    device.clock.advance(120_000);
    device.lifecycle.enterForeground();
  });
}

export function setAuthenticatorMode(app: RunningApp, mode: AuthenticatorMode): Promise<void> {
  return app.evaluate(({ device }, nextMode) => device.authenticator.setMode(nextMode), mode);
}

/** Checks both what is drawn and what a screen reader is given. */
export async function expectNoTrace(page: Page, text: string | RegExp): Promise<void> {
  const root = page.locator('#root');
  await expect(root).not.toContainText(text, { useInnerText: true });
  expect(await root.ariaSnapshot()).not.toMatch(text);
}
