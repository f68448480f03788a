import { readFileSync } from 'node:fs';

import { backupOf } from '@/test/backups';

import { pickBackup } from './support/backup';
import { fingerOnKey } from './support/touchDriver';
import { button, expect, openApp, openTab } from './support/fixtures';
import { hearPattern } from './support/learner';
import { test } from './support/microphone';
import {
  editDatabase,
  readDatabaseFile,
  writeDatabaseFile,
} from './support/storage';
import { doubleTap, tapAnew } from './support/taps';

const PAGE = 4096;
const UNREADABLE = 'Your progress could not be opened';
const MORE_MESSAGES = `
  WITH RECURSIVE counted(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counted WHERE n < 60)
  INSERT INTO SavedMessage (id, text, source, createdAt)
  SELECT n, 'number ' || n || hex(zeroblob(200)), 'typed', '' FROM counted`;

const heading = (page, name) => page.getByRole('heading', { name });

/** Leaves the app closed, with a learner at level 2 in its file. */
async function soundFile(page) {
  await openApp(page);
  await writeDatabaseFile(page, readFileSync('test/fixtures/version-1.db'));
  await openApp(page);
  await editDatabase(page, MORE_MESSAGES);
  return readDatabaseFile(page);
}

async function tryOtherTabs(page) {
  const saysUnsaved = () =>
    expect(
      page.locator(':text("Nothing is being saved"):not([aria-hidden=true] *)'),
    ).toBeVisible();
  await openTab(page, 'key');
  await (await fingerOnKey(page)).pattern('.-.');
  await expect(page.getByTestId('keyed-text')).toHaveText('R');
  await saysUnsaved();
  await button(page, 'Save message').tap();
  await expect(page.getByTestId('notice')).toContainText('Not saved');

  await button(page, 'Playback').tap();
  await page.getByRole('textbox').fill('A');
  await button(page, 'Play').tap();
  expect(await hearPattern(page)).toBe('.-');
  await saysUnsaved();
  await button(page, 'Back').tap();

  await openTab(page, 'chart');
  await button(page, /^Hear N/).tap();
  expect(await hearPattern(page)).toBe('-.');
  await saysUnsaved();

  await openTab(page, 'receive');
  await tapAnew(page.getByTestId('mic'));
  await expect(page.getByTestId('received-text')).toContainText('PA', {
    timeout: 30_000,
  });
  await saysUnsaved();
  await openTab(page, 'learn');
}

for (const [kind, title, level, damage] of [
  [
    'truncated',
    UNREADABLE,
    2,
    (page, file) => writeDatabaseFile(page, file.subarray(0, -2 * PAGE - 99)),
  ],
  [
    'garbled',
    UNREADABLE,
    1,
    (page, file) => writeDatabaseFile(page, file.fill('not SQLite')),
  ],
  [
    'newer',
    'This app is too old for your data',
    2,
    (page) => editDatabase(page, 'PRAGMA user_version = 99'),
  ],
]) {
  test(`with a ${kind} database the other tabs work, and it survives a fresh start`, async ({
    page,
  }) => {
    await damage(page, await soundFile(page));
    const before = await readDatabaseFile(page);
    await page.goto('/');
    await expect(heading(page, title)).toBeVisible();
    await tryOtherTabs(page);
    await tapAnew(button(page, 'Try again'));
    await expect(page.getByTestId('notice')).toContainText('still cannot');

    for (const name of ['Start fresh…', 'Start fresh'])
      await doubleTap(button(page, name), 250);
    await expect(button(page, 'Start lesson')).toBeVisible();
    await openApp(page);
    await expect(page.getByText(`Level ${level} of 35`)).toBeVisible();
    expect((await readDatabaseFile(page)).equals(before)).toBe(true);
  });
}

test('damage that start-up does not read is found, logged, and mended by an import', async ({
  page,
  context,
}) => {
  const file = await soundFile(page);
  const start = PAGE * Math.floor(file.lastIndexOf('number 60') / PAGE);
  await writeDatabaseFile(page, file.fill(0xff, start, start + PAGE));
  await page.goto('/');
  await expect(heading(page, UNREADABLE)).toBeVisible();
  await pickBackup(page, backupOf(40));
  await expect(
    page.getByLabel('XP. Readable: 360. In the file: 8,400'),
  ).toBeVisible();
  await tapAnew(button(page, 'Replace'));
  await expect(page.getByText('Level 3 of 35')).toBeVisible();

  await openApp(page, 'settings');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await tapAnew(button(page, 'Copy error log'));
  await expect(page.getByTestId('notice')).toContainText('Copied');
  const log = await page.evaluate('navigator.clipboard.readText()');
  expect(log).toContain('malformed');
  expect(log).not.toContain('number');
});

test('a second browser tab says so, and takes over once the first is closed', async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await expect(button(second, 'Start fresh…')).toBeHidden();
  await page.close();
  await button(second, 'Try again').tap();
  await expect(button(second, 'Start lesson')).toBeVisible();
});

test('Try again works once something else has let go of the file', async ({
  page,
  context,
}) => {
  await soundFile(page);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const files = await Array.fromAsync(
      (await root.getDirectoryHandle('expo-sqlite')).values(),
    );
    globalThis.writers = await Promise.all(
      files.map((file) => file.createWritable({ keepExistingData: true })),
    );
  });
  const app = await context.newPage();
  await app.goto('/');
  await expect(heading(app, UNREADABLE)).toBeVisible();
  await page.evaluate('Promise.all(writers.map((writer) => writer.abort()))');
  await button(app, 'Try again').tap();
  await expect(app.getByText('Level 2 of 35')).toBeVisible();
});
