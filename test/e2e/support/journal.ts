import { expect, type Locator, type Page } from '@playwright/test';
import type { RunningApp } from './launchApp';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getBodyInput(page: Page): Locator {
  return page.locator('[contenteditable=true]').last();
}

export async function openLink(app: RunningApp, path: string): Promise<void> {
  await app.evaluate(({ device }, url) => device.links.openUrl(url), `evenlark://${path}`);
}

export async function openJournal(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Journal' }).click();
}

export async function openNewEntry(page: Page): Promise<void> {
  await openJournal(page);
  await getButton(page, 'New entry').click();
  await expect(getBodyInput(page)).toBeFocused();
}

export async function openRecentlyDeleted(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, 'Settings').click();
  await getButton(page, /^Recently deleted/).click();
}
