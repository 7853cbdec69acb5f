import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pressButton } from './preview';

export async function openRecordsPage(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Back up or restore/);
}

/** Presses a button that shares a file, which the preview downloads. */
export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

export async function chooseBackup(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a backup');
  await (await fileChooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
