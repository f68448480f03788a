import { backupFile } from '@/core/backup/file';
import { backupOf } from '@/test/backups';

import { exportText, pickBackup } from './support/backup';
import { button, expect, openApp, test } from './support/fixtures';
import { tapAnew } from './support/taps';

/** Notes the values that each job's progress bar has in a drawn frame. */
function watchProgress() {
  globalThis.drawn = {};
  requestAnimationFrame(function look() {
    const bar = document.querySelector('[aria-modal] [role=progressbar]');
    if (bar) (drawn[bar.ariaLabel] ??= new Set()).add(bar.ariaValueNow);
    requestAnimationFrame(look);
  });
}

test('10,000 sessions with 200,000 attempts import and export, with progress shown', async ({
  page,
}) => {
  const valuesDrawn = (job) => page.evaluate((name) => drawn[name].size, job);
  const undated = (json) => json.replace(/"exportedAt":".*?"/, '');
  const { text } = backupFile(backupOf(10_000), new Date());
  await page.addInitScript(watchProgress);
  await openApp(page, 'settings');
  await pickBackup(page, text);
  await button(page, 'Replace').waitFor({ timeout: 0 });
  await tapAnew(button(page, 'Replace'));
  await button(page, 'Undo').waitFor({ timeout: 0 });
  expect(await valuesDrawn('Checking the file')).toBeGreaterThan(2);
  expect(await valuesDrawn('Saving')).toBeGreaterThan(10);

  await openApp(page, 'settings');
  expect(undated(await exportText(page)) === undated(text)).toBe(true);
  expect(await valuesDrawn('Exporting')).toBeGreaterThan(10);
});

test('closing the app in the middle of a large import changes nothing', async ({
  page,
}) => {
  const before = backupOf(30);
  await openApp(page, 'settings');
  for (const backup of [before, backupOf(10_000)]) {
    await pickBackup(page, backup);
    await button(page, 'Replace').waitFor({ timeout: 0 });
    await tapAnew(button(page, 'Replace'));
  }
  // By then the transaction has outgrown SQLite's cache, and reached the file.
  await Promise.all([
    page.waitForEvent('load', { timeout: 0 }),
    page.getByRole('progressbar', { name: 'Saving' }).evaluate((bar) => {
      const watch = new MutationObserver(() => {
        if (bar.ariaValueNow < 80) return;
        Worker.prototype.postMessage = () => undefined;
        location.reload();
      });
      watch.observe(bar, { attributes: true });
    }),
  ]);
  await page.getByTestId('tab-settings').tap();
  expect(JSON.parse(await exportText(page))).toMatchObject(before);
});
