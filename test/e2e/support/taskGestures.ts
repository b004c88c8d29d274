import type { Locator, Page } from '@playwright/test';
import { openTab } from './controls';

const LONG_PRESS_MS = 700;
const SWIPE_DISTANCE = 130;

export function getTaskRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title},`) });
}

export async function openTasksTab(page: Page): Promise<void> {
  await openTab(page, 'Tasks');
}

export async function openTaskMenu(page: Page, title: string): Promise<void> {
  await getTaskRow(page, title).click({ delay: LONG_PRESS_MS });
}

export async function swipeTaskRow(
  page: Page,
  title: string,
  direction: 'left' | 'right',
): Promise<void> {
  const row = getTaskRow(page, title);
  await row.hover();
  const box = await row.boundingBox();
  if (box === null) {
    throw new Error(`The row with title "${title}" has no bounding box`);
  }
  const distance = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 8 });
  await page.mouse.up();
}
