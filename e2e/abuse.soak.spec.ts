import { seededRandom } from '@/test/random';

import { isSounding } from './support/audioProbe';
import { button, expect, openApp, setBackground } from './support/fixtures';
import { openCaptures, test } from './support/microphone';

/** The middle of a control that a finger could reach, picked by a number from 0 to 1. */
function pickControl([selector, pick]) {
  const points = [...document.querySelectorAll(selector)].flatMap((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const point = { x: x + width / 2, y: y + height / 2 };
    return element.contains(document.elementFromPoint(point.x, point.y))
      ? [point]
      : [];
  });
  return points[Math.floor(pick * points.length)];
}

const CONTROLS =
  '[role=button],[role=switch],[role=radio],[role=slider],textarea';
const BACKS =
  '[aria-label=Back],[aria-label^=Exit],[role=dialog] [role=button]';

/** Chance alone would spend most of its steps inside one exercise. */
const STARTS = [
  ['learn', 'Start lesson'],
  ['key'],
  ['key', 'Playback'],
  ['receive'],
  ['chart'],
  ['settings'],
  ['learn'],
];
const STEPS_A_START = 70;

async function backToLearn(page) {
  await expect(async () => {
    for (const name of [/^Leave/, 'Cancel', 'Back', /^Exit/, 'Continue']) {
      if (await button(page, name).isVisible())
        await button(page, name).dispatchEvent('click', {}, { timeout: 1000 });
    }
    await page.getByTestId('tab-learn').tap({ timeout: 1000 });
    await expect(button(page, 'Start lesson')).toBeVisible({ timeout: 1000 });
  }).toPass();
}

test('2,000 random taps, holds, tab changes, backs and backgroundings break nothing', async ({
  page,
}) => {
  test.setTimeout(900_000);
  await openApp(page);
  const random = seededRandom(2000);
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, point) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  const anywhere = () => ({ x: 390 * random(), y: 844 * random() });
  const find = (selector) => page.evaluate(pickControl, [selector, random()]);
  const background = async () => {
    await setBackground(page, true);
    await setBackground(page, false);
  };
  const press = async (point, meanwhile, end = 'touchEnd') => {
    if (!point) return;
    await touch('touchStart', point);
    await meanwhile?.();
    await touch(end);
  };
  const hold = async (meanwhile, end) =>
    press(
      (await find('[data-testid=key],[data-testid=mic]')) ?? anywhere(),
      meanwhile,
      end,
    );
  const tapControl = async () => press(await find(CONTROLS));
  const changeTab = async () => press(await find('[role=tab]'));
  const actions = [
    ...Array(6).fill(tapControl),
    changeTab,
    changeTab,
    () => press(anywhere()),
    () => hold(() => page.waitForTimeout(250 * random())),
    () => hold(undefined, 'touchCancel'),
    () => hold(background),
    async () => press(await find(BACKS)),
    () =>
      page.keyboard.press(['Escape', 'Space', 'e'][Math.floor(3 * random())]),
    background,
  ];
  const seen = new Set();
  for (let step = 0; step < 2000; step++) {
    if (step % STEPS_A_START === 0) {
      const [tab, name] = STARTS[(step / STEPS_A_START) % STARTS.length];
      await backToLearn(page);
      await page.getByTestId(`tab-${tab}`).dispatchEvent('click');
      if (name) await button(page, name).dispatchEvent('click');
    }
    if (step % 5 === 0)
      (await page.getByRole('heading').allTextContents()).forEach((title) =>
        seen.add(title),
      );
    await actions[Math.floor(random() * actions.length)]();
  }

  expect([...seen]).toEqual(
    expect.arrayContaining([
      'Lesson',
      'Key',
      'Receive',
      'Chart',
      'Settings',
      'Playback',
    ]),
  );
  expect(seen).not.toContain('Something went wrong');
  // What may rightly still sound or listen is ended by going back to Learn.
  await backToLearn(page);
  await expect.poll(() => openCaptures(page)).toEqual([]);
  await page.waitForFunction(
    "audioProbe.media.every((media) => media.paused) && audioProbe.engines.every(({ state }) => state === 'suspended')",
  );
  expect(await isSounding(page)).toBe(false);
});
