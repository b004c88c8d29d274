import type { Page } from '@playwright/test';

export async function openTransferScreen(
  page: Page,
  rowName: 'Import or restore' | 'Back up or export',
): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: rowName }).click();
}

/** Picks a file through the browser's own dialog. */
export async function chooseFile(page: Page, name: string, content: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /^Choose (a|another) file$/ }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
