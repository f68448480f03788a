import { expect, openApp, test } from './support/fixtures';
import { editDatabase, readDatabase } from './support/storage';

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
  // The defaults, but with silent Dot and Dash buttons, and verdicts that wait.
  await editDatabase(
    page,
    `INSERT INTO Settings VALUES (1, '{"keySound":false,"keyButtons":true,"screenReader":true}')`,
  );
  await openApp(page);
  for (let round = 0; round < 50; round++) {
    await Promise.all([
      page.waitForEvent('load', { timeout: 60_000 }),
      page.evaluate(finishAndReloadAt, Math.floor(round * 0.8)),
    ]);
    await expect(page.getByText('Recent sessions')).toBeVisible();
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
