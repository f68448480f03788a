import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { backupFile } from '@/core/backup/file';
import { backupOf } from '@/test/backups';

import { button, openTab } from './fixtures';
import { editDatabase } from './storage';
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

/** From Settings: an import's dialog and notices, then the app without a database. */
export async function visitDataScreens(
  page: Page,
  stop: (name: string) => Promise<void>,
): Promise<void> {
  await pickBackup(page, 'not a backup');
  await stop('refused import');
  await pickBackup(page, backupOf(500));
  await button(page, 'Replace').waitFor();
  await stop('import dialog');
  await tapAnew(button(page, 'Replace'));
  await button(page, 'Undo').waitFor();
  await stop('notice with Undo');
  await editDatabase(page, 'DROP TABLE Progress');
  await page.goto('/');
  await button(page, 'Try again').waitFor();
  await stop('damaged database');
  await openTab(page, 'key');
  await stop('Key with nothing being saved');
}
