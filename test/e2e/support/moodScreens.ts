import { expect, type Page } from '@playwright/test';
import { getButton, openTab } from './controls';
import type { RunningApp } from './launchApp';

export async function openTimeline(page: Page): Promise<void> {
  await openTab(page, 'Timeline');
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
