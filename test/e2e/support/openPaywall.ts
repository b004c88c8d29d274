import { expect } from '@playwright/test';
import type { RunningApp } from './launchApp';

export async function openPaywall(app: RunningApp): Promise<void> {
  await app.evaluate(({ device }) => device.links.openUrl('evenlark://plus'));
  await expect(app.page.getByRole('heading', { name: 'Evenlark Plus' })).toBeVisible();
}
