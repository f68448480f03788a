import { readFileSync } from 'node:fs';

import { patternsOf, textOfTones } from '@/test/readTones';

import { hearFile, takeTones } from './support/audioProbe';
import { fingerOnKey } from './support/touchDriver';
import { button, expect, openApp, test } from './support/fixtures';
import {
  editDatabase,
  readDatabase,
  writeDatabaseFile,
} from './support/storage';
import { tapAnew } from './support/taps';

const shows = (page, text) =>
  expect(page.getByText(text, { exact: true }).last()).toBeVisible();
const hear = async (page, dotMs) => textOfTones(await hearFile(page), dotMs);

async function openAtLevel(page, level, settings = {}) {
  await openApp(page);
  await editDatabase(
    page,
    `INSERT INTO Progress VALUES (1, ${level}, 0, 0, 0, NULL, 0);
    INSERT INTO Settings VALUES (1, '${JSON.stringify(settings)}')`,
  );
  await openApp(page);
}

test('Listen is finished by ear alone, and a miss plays both characters', async ({
  page,
}) => {
  await openAtLevel(page, 4);
  await page.getByTestId('start-listen').tap();
  await expect(page.getByTestId('answer-A')).toBeDisabled();
  const heard = [await hear(page)];
  await expect(page.getByTestId('letter')).toHaveCount(0);
  const slip = heard[0] === 'K' ? 'M' : 'K';
  await page.getByTestId(`answer-${slip}`).tap();
  await expect(page.getByTestId('letter')).toHaveText(heard[0]);
  await expect(page.getByTestId('tapped')).toHaveText(slip);
  await page.waitForFunction(
    `audioProbe.tones.length >= ${patternsOf(heard[0] + slip).join('').length}`,
  );
  expect(await hear(page)).toBe(heard[0] + slip);
  while (heard.length < 20) {
    heard.push(await hear(page));
    await page.getByTestId(`answer-${heard.at(-1)}`).tap();
  }
  expect(heard.slice(1, 6)).toContain(heard[0]);
  for (const text of ['95%', '+210 XP']) await shows(page, text);
  await tapAnew(button(page, 'Continue'));
  await shows(page, 'Level 4 of 35');
  await expect(button(page, 'Listen, level 4, gold, best 95%')).toBeVisible();
  await expect(page.getByTestId('session')).toHaveText(/Listen, level 4/);
  const [attempts] = (await readDatabase(page)).exec(
    "SELECT token FROM Attempt WHERE skill = 'read' AND answerMs >= 0 ORDER BY position",
  );
  expect(attempts.values.flat()).toEqual(heard);
});

test('Words are copied by ear alone on a real keyboard, call signs and phrases too', async ({
  page,
}) => {
  await openAtLevel(page, 35, { wordsSpeed: { wpm: 25, overallWpm: 22 } });
  await page.getByTestId('start-words').tap();
  const tasks = new Set();
  for (let index = 0; index < 10; index++) {
    const text = await hear(page, 48);
    tasks.add(await page.getByTestId('headline').textContent());
    await page.keyboard.type(`${text.toLowerCase()}#x`);
    await page.keyboard.press('Backspace');
    await expect(page.getByTestId('typed')).toHaveText(text);
    await page.keyboard.press('Enter');
    await shows(page, `${index + 1}/10`);
    await page.keyboard.press('Enter');
  }
  expect([...tasks].sort()).toEqual(
    ['call sign', 'group', 'phrase', 'word'].map((name) => `Type the ${name}`),
  );
  for (const text of ['100%', '+220 XP']) await shows(page, text);
});

test('Send is finished from the screen alone, and Show me costs the XP', async ({
  page,
}) => {
  await openAtLevel(page, 4);
  await page.getByTestId('start-send').tap();
  const finger = await fingerOnKey(page);
  const target = page.locator('[data-testid=bars-target] > * > *');
  for (let index = 0; index < 20; index++) {
    const text = await page.getByTestId('prompt-text').textContent();
    const [pattern] = patternsOf(text);
    await expect(target).toHaveCount(0);
    if (index === 0) {
      await tapAnew(button(page, 'Show me'));
      expect(await hear(page)).toBe(text);
      await expect(target).toHaveCount(pattern.length);
    }
    await finger.pattern(pattern);
    await button(page, 'Done').tap();
    await shows(page, `${index + 1}/20`);
  }
  for (const text of ['100%', '+210 XP']) await shows(page, text);
  expect(
    (await takeTones(page)).filter(({ source }) => source === 'file'),
  ).toEqual([]);
});

test('Practice plays picked punctuation at a picked speed, and remembers both', async ({
  page,
}) => {
  await openApp(page);
  await button(page, 'Practice').tap();
  await tapAnew(button(page, 'None'));
  await page.getByTestId('pick-?').tap();
  await shows(page, 'Pick at least 2 characters.');
  await expect(button(page, 'Start practice')).toBeDisabled();
  await page.getByTestId('pick-<SK>').tap();
  for (let wpm = 15; wpm < 20; wpm++)
    await page
      .getByRole('slider', { name: 'Character speed' })
      .press('ArrowRight');
  await tapAnew(button(page, 'Start practice'));
  const tones = await hearFile(page);
  expect(tones[0].durationMs).toBeCloseTo(60, -1);
  await page.getByTestId(`answer-${textOfTones(tones, 60)}`).tap();
  await shows(page, '+10 XP');

  await openApp(page);
  await button(page, 'Practice').tap();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([
    'SK',
    '?',
  ]);
  await shows(page, '20 WPM');
});

test('the path opens at the current level, and scrolls to both ends', async ({
  page,
}) => {
  await openAtLevel(page, 23);
  await button(page, 'Path').tap();
  await expect(page.getByTestId('level-23')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Lesson, level 24, locked')).toBeDisabled();
  await page.getByTestId('level-23').hover();
  for (const [distance, id] of [
    [9000, 'challenge-35'],
    [-9000, 'level-1'],
  ]) {
    await expect(async () => {
      await page.mouse.wheel(0, distance);
      await expect(page.getByTestId(id)).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 15_000 });
  }
});

test('someone from release 1.0.0 keeps their medal, and is pointed to Listen', async ({
  page,
}) => {
  await openApp(page);
  await writeDatabaseFile(page, readFileSync('test/fixtures/version-1.db'));
  await openApp(page);
  await shows(page, 'Learn to recognise K M by ear.');
  await expect(button(page, 'Hear M, New')).toBeVisible();
  await button(page, 'Progress').tap();
  await expect(page.getByText(/keyed back 34 of 40/)).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Path').tap();
  await expect(button(page, 'Lesson, level 1, gold, best 95%')).toBeVisible();
  await expect(
    button(page, 'Listen, level 1').getByTestId('halo'),
  ).toBeAttached();
});

test('Start lesson is on the first screenful of a small phone, at the last level too', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAtLevel(page, 35);
  await expect(button(page, 'Listen, level 34')).toBeVisible();
  await expect(button(page, 'Start lesson')).toBeInViewport({ ratio: 1 });
});
