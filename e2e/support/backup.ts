import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { backupFile } from '@/core/backup/file';

import { button } from './fixtures';
import { tapAnew } from './taps';

export async function exportText(page: Page): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    tapAnew(button(page, 'Export…')),
  ]);
  return readFile(await download.path(), 'utf8');
}

/** Presses Import…, and picks a file that holds this text or backup. */
export async function pickBackup(
  page: Page,
  content: string | Parameters<typeof backupFile>[0],
  press = tapAnew,
): Promise<void> {
  const text =
    typeof content === 'string'
      ? content
      : backupFile(content, new Date()).text;
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(button(page, 'Import…')),
  ]);
  await chooser.setFiles({
    name: 'copy of it.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(text),
  });
}
