import { readFileSync } from 'node:fs';

import { backupFile } from '@/core/backup/file';
import { backupOf } from '@/test/backups';

import { exportText, pickBackup } from './support/backup';
import { button, expect, openApp, openTab, test } from './support/fixtures';
import { writeDatabaseFile } from './support/storage';
import { tapAnew } from './support/taps';

const stored = async (page) => ({
  ...JSON.parse(await exportText(page)),
  exportedAt: null,
});

test('a profile of release 1.0.0 moves to a fresh one, and is whole after a restart', async ({
  page,
  browser,
  origin,
}) => {
  await openApp(page);
  await writeDatabaseFile(page, readFileSync('test/fixtures/version-1.db'));
  await openApp(page, 'settings');
  const file = await stored(page);
  const [settings, { progress, stats, sessions }, messages] = JSON.parse(
    readFileSync('test/fixtures/version-1.json', 'utf8'),
  );
  expect(file).toMatchObject({
    settings,
    progress,
    stats,
    sessions: sessions.toReversed(),
    messages: messages.toReversed(),
  });

  const fresh = await browser.newPage({ baseURL: origin });
  await openApp(fresh, 'settings');
  const edited = JSON.stringify(file, null, 4).replaceAll('\n', '\r\n');
  await pickBackup(fresh, `\ufeff${edited}`);
  await expect(
    fresh.getByLabel('XP. Here now: 0. In the file: 360'),
  ).toBeVisible();
  await tapAnew(button(fresh, 'Replace'));
  await expect(fresh.getByTestId('notice')).toContainText('Imported');
  await openApp(fresh);
  await expect(fresh.getByText('Level 2 of 35')).toBeVisible();
  await openTab(fresh, 'settings');
  expect(await stored(fresh)).toEqual(file);
  await fresh.close();
});

test('a refused, a cancelled and an undone import each leave everything as it was', async ({
  page,
}) => {
  await openApp(page);
  await writeDatabaseFile(page, readFileSync('test/fixtures/version-1.db'));
  await openApp(page, 'settings');
  const before = await stored(page);
  const notice = page.getByTestId('notice');
  const { text } = backupFile(backupOf(30), new Date());
  for (const [content, cause] of [
    [text.slice(0, -9), 'cut short'],
    ['{"name":"something else"}', 'not a backup'],
    [text.replace('"version":1', '"version":2'), 'newer version'],
    [text.replace('"xp":210', '"xp":"lots"'), 'sessions[0].xp'],
  ]) {
    await pickBackup(page, content);
    await expect(notice).toContainText(cause);
  }
  await pickBackup(page, text);
  await tapAnew(button(page, 'Cancel'));
  expect(await stored(page)).toEqual(before);

  await pickBackup(page, text);
  await tapAnew(button(page, 'Replace'));
  await expect(page.getByTestId('session')).toHaveCount(10);
  await tapAnew(button(page, 'Undo'));
  await expect(notice).toContainText('as it was');
  expect(await stored(page)).toEqual(before);
});
