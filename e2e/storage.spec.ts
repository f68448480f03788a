import { button, expect, openApp, test } from './support/fixtures';
import {
  editDatabase,
  readDatabase,
  readDatabaseFile,
  writeDatabaseFile,
} from './support/storage';

const DAMAGE = {
  'This app is too old for your data': (page) =>
    editDatabase(page, 'PRAGMA user_version = 2'),
  'Your progress could not be opened': (page) =>
    writeDatabaseFile(page, Buffer.alloc(8192, 'not SQLite')),
};
for (const [title, damage] of Object.entries(DAMAGE)) {
  test(`"${title}" leaves the file as it was`, async ({ page }) => {
    await openApp(page);
    await damage(page);
    const before = await readDatabaseFile(page);
    await page.goto('/');
    await button(page, 'Try again').tap();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    expect((await readDatabaseFile(page)).equals(before)).toBe(true);
  });
}

test('a second browser tab says so, and takes over once the first is closed', async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').tap();
  await expect(button(second, 'Start lesson')).toBeVisible();
});

/** Clicks through a lesson on the Dot button, and reloads at a message to SQLite, the commit at the latest. */
function finishAndReloadAt(message) {
  const named = (name) =>
    [...document.querySelectorAll('[role=button]')].findLast((element) =>
      element.textContent.endsWith(name),
    );
  const click = async (name) => {
    while (!named(name) || named(name).disabled)
      await new Promise((resolve) => setTimeout(resolve));
    named(name).click();
    await new Promise((resolve) => setTimeout(resolve));
  };
  void (async () => {
    await click('Start lesson');
    while (!named('Dot')) await new Promise((resolve) => setTimeout(resolve));
    if (named('Skip')) await click('Skip');
    for (let prompt = 0; prompt < 20; prompt++) {
      await click('Dot');
      await click('Done');
      if (prompt < 19) await click('Next');
    }
    const post = Worker.prototype.postMessage;
    let count = 0;
    let leaving = false;
    Worker.prototype.postMessage = function (...data) {
      // Later messages are dropped, as they are when the page goes.
      if (leaving) return;
      post.apply(this, data);
      leaving = count++ === message || JSON.stringify(data).includes('COMMIT');
      if (leaving) location.reload();
    };
    await click('Next');
  })();
}

test('reloading during a save, 50 times, never leaves half a lesson', async ({
  page,
}) => {
  test.setTimeout(600_000);
  await openApp(page);
  // The defaults, but with silent Dot and Dash buttons.
  await editDatabase(
    page,
    "INSERT INTO Settings VALUES (1, 'sine', 600, 'standard', 15, 0, 1, 0.8, 5, 0, 1)",
  );
  await openApp(page);
  for (let round = 0; round < 50; round++) {
    await Promise.all([
      page.waitForEvent('load', { timeout: 60_000 }),
      page.evaluate(finishAndReloadAt, Math.floor(round * 0.8)),
    ]);
    await expect(page.getByText('Recent lessons')).toBeVisible();
    const saved = (await page.getByTestId('session').count()) > 0;
    await expect(
      page.getByRole('group', { name: `Day streak: ${saved ? 1 : 0}` }),
    ).toBeVisible();
  }
  const database = await readDatabase(page);
  const value = (sql) => database.exec(sql)[0].values[0][0];
  const sessions = value('SELECT count(*) FROM LessonSession');
  expect(sessions).toBeGreaterThan(5);
  expect(sessions).toBeLessThan(45);
  expect(value('SELECT sum(attempts) FROM CharStat')).toBe(20 * sessions);
  expect(value('PRAGMA integrity_check')).toBe('ok');
});
