import { expect, type Locator, type Page } from '@playwright/test';
import type { RunningApp } from './launchApp';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function openTimeline(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
}

export async function openInsights(page: Page): Promise<void> {
  await openTimeline(page);
  await getButton(page, 'Insights').click();
  await expect(page.getByRole('heading', { name: 'Your pace' })).toBeVisible();
}

export async function openNewCheckIn(app: RunningApp): Promise<void> {
  await app.evaluate(({ device }) => device.links.openUrl('evenlark://check-in'));
  await expect(app.page.getByRole('heading', { name: 'How are you feeling?' })).toBeVisible();
}
