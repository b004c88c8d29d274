import { expect, type Locator, type Page } from '@playwright/test';
import { getButton, openTab } from './controls';
import type { RunningApp } from './launchApp';

export function getBodyInput(page: Page): Locator {
  return page.locator('[contenteditable=true]').last();
}

export async function openLink(app: RunningApp, path: string): Promise<void> {
  await app.evaluate(({ device }, url) => device.links.openUrl(url), `evenlark://${path}`);
}

export async function openJournal(page: Page): Promise<void> {
  await openTab(page, 'Journal');
}

export async function openNewEntry(page: Page): Promise<void> {
  await openJournal(page);
  await getButton(page, 'New entry').click();
  await expect(getBodyInput(page)).toBeFocused();
}

export async function openRecentlyDeleted(page: Page): Promise<void> {
  await openTab(page, 'Today');
  await getButton(page, 'Settings').click();
  await getButton(page, /^Recently deleted/).click();
}
