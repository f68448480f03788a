import {
  hearFile,
  interruptSound,
  takeTones,
  waitUntilSounding,
} from './support/audioProbe';
import { fingerOnKey } from './support/touchDriver';
import { button, expect, openApp, test } from './support/fixtures';
import { answerLesson, hearPattern, startAndSkip } from './support/learner';
import { editDatabase, readDatabase } from './support/storage';
import { tapAnew } from './support/taps';

const figure = (page, name) =>
  expect(page.getByRole('group', { name, exact: true })).toBeVisible();
const shows = (page, text) =>
  expect(page.getByText(text, { exact: true }).last()).toBeVisible();

async function openWithStreakOf3(page, daysAgo) {
  await openApp(page);
  const date = `date('now', 'localtime', '-${daysAgo} days')`;
  const noon = new Date(new Date().setHours(12));
  await page.clock.setSystemTime(noon);
  await editDatabase(
    page,
    `INSERT INTO Progress VALUES (1, 1, 100, 3, 3, ${date}, 50)`,
  );
  await openApp(page);
}

test('check 1: a first launch shows level 1 and nothing earned', async ({
  page,
}) => {
  await openApp(page);
  for (const name of ['Day streak: 0', 'Total XP: 0', 'XP today: 0'])
    await figure(page, name);
  for (const text of [
    'Level 1 of 35',
    'Characters K M',
    'Your first lesson takes about 3 minutes.',
  ])
    await shows(page, text);
  await expect(page.getByTestId('session')).toHaveCount(0);
});

test('check 4: 19 of 20, learnt by ear alone, unlocks level 2 for good', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Start lesson').tap();
  for (const pattern of ['-.-', '--']) {
    expect(await hearPattern(page)).toBe(pattern);
    await button(page, 'Next').tap();
  }
  const heard = await answerLesson(page, 1);
  expect(heard.filter((pattern) => pattern === '--')).toHaveLength(10);
  for (const text of ['95%', '+210 XP', 'Level unlocked'])
    await shows(page, text);
  await button(page, /1× missed/).tap();
  expect(await hearPattern(page)).toBe(heard[0]);
  await tapAnew(button(page, 'Continue'));
  await shows(page, 'Level 2 of 35');

  await openApp(page);
  await shows(page, 'Characters K M R');
  await figure(page, 'Total XP: 210');
  await expect(page.getByTestId('session')).toHaveText(/95%.*\+210 XP/);
  await expect(button(page, 'Hear R, New')).toBeVisible();
});

test('checks 5 and 6: 15 of 20 pays 150 XP, keeps the level and extends the streak', async ({
  page,
}) => {
  await openWithStreakOf3(page, 1);
  await figure(page, 'Day streak: 3');
  await startAndSkip(page);
  await answerLesson(page, 5);
  await shows(page, '75%');
  await figure(page, 'Day streak: 4');
  await expect(page.getByText('Level unlocked')).toHaveCount(0);
  await tapAnew(button(page, 'Continue'));
  await shows(page, 'Level 1 of 35');
  for (const name of ['Day streak: 4', 'Total XP: 250', 'XP today: 150'])
    await figure(page, name);
});

test('check 7: after three days away the streak is 1', async ({ page }) => {
  await openWithStreakOf3(page, 3);
  await figure(page, 'Day streak: 0');
  await startAndSkip(page);
  await answerLesson(page);
  await tapAnew(button(page, 'Continue'));
  await figure(page, 'Day streak: 1');
});

test('a prompt sounds whole, and its verdict compares true lengths with nothing shifting', async ({
  page,
}) => {
  const places = () =>
    Promise.all(
      [
        page.getByTestId('key'),
        button(page, 'Replay'),
        page.getByTestId('bars-you'),
        page.getByTestId('answered'),
      ].map((part) => part.boundingBox()),
    );
  await openApp(page);
  await button(page, 'Start lesson').tap();
  const tones = await hearFile(page);
  expect(tones.map((tone) => Math.round(tone.durationMs / 4) * 4)).toEqual([
    240, 80, 240,
  ]);
  const during = await places();
  await button(page, 'Skip').tap();
  const pattern = await hearPattern(page);
  await expect(page.getByTestId('letter')).toHaveCount(0);
  expect(await places()).toEqual(during);

  const finger = await fingerOnKey(page);
  await (pattern === '--'
    ? finger.key(240, 80, 120)
    : finger.key(240, 80, 120, 80, 120));
  await expect(page.getByTestId('headline')).toHaveText('Wrong');
  await button(page, 'Exit lesson').tap();
  await expect(page.getByTestId('reason')).toHaveText(
    /^You keyed [ND]\. Press [23] was too short for a dash\.$/,
  );
  const widths = await page
    .locator('[data-testid=bars-you] > * > *')
    .evaluateAll((bars) =>
      bars.map((bar) => bar.getBoundingClientRect().width),
    );
  expect(widths[0] / widths[1]).toBeCloseTo(2, 1);
  await button(page, 'Keep going').tap();
  expect(await places()).toEqual(during);

  await button(page, 'Exit lesson').tap();
  await button(page, 'Leave').tap();
  await shows(page, 'Level 1 of 35');
  const database = await readDatabase(page);
  const [tables] = database.exec(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  expect(
    tables.values.flatMap(([name]) => database.exec(`SELECT * FROM ${name}`)),
  ).toEqual([]);
});

test('a call pauses the lesson, and Replay alone costs the XP', async ({
  page,
}) => {
  await openApp(page);
  await startAndSkip(page);
  await waitUntilSounding(page);
  await interruptSound(page);
  await shows(page, 'Paused');
  await page.waitForTimeout(300);
  await takeTones(page);
  await button(page, 'Resume').tap();
  const finger = await fingerOnKey(page);
  await finger.pattern(await hearPattern(page));
  await shows(page, '+10 XP');
  const second = await hearPattern(page);
  await button(page, 'Replay').tap();
  expect(await hearPattern(page)).toBe(second);
  await finger.pattern(second);
  await shows(page, '2/20');
  await shows(page, '+10 XP');
});

test('K keyed three times in the introduction, a second apart, is three right tries', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Start lesson').tap();
  await hearFile(page);
  const finger = await fingerOnKey(page);
  await finger.key(...Array(3).fill([240, 80, 80, 80, 240, 1000]).flat());
  await expect(page.getByTestId('headline')).toHaveText('Correct');
  await expect(page.getByTestId('reason')).toHaveText(/^3 right tries/);
});
