import { idealHand, timesOf } from '@/test/hands';

import {
  clickRatio,
  hearFile,
  isSounding,
  takeTones,
  waitUntilSounding,
} from './support/audioProbe';
import {
  button,
  expect,
  openTab,
  setBackground,
  test,
} from './support/fixtures';
import { keyedText, openKey, whileStalling } from './support/keyTab';
import { tapAnew } from './support/taps';

test('check 2: a dot and a dash make A, and light its path', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const finger = await openKey(page);
  await expect(button(page, 'Copy')).toBeDisabled();
  await finger.key(60, 80, 300, 400);
  await expect(keyedText(page)).toHaveText('A');
  const tree = page.getByRole('img', { name: 'Morse tree, path to A' });
  await expect(tree.locator('svg').last()).toHaveText('EA');
  await button(page, 'Copy').tap();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toBe('A');
  await button(page, 'Backspace').tap();
  await expect(keyedText(page)).toHaveText('');
});

test('check 3: eight dots make one "?"', async ({ page }) => {
  await (await openKey(page)).pattern('........');
  await expect(keyedText(page)).toHaveText('?');
  await expect(page.getByRole('img', { name: /no character/ })).toContainText(
    '?',
  );
});

test('5 at Fast is 5 while the thread stalls', async ({ page }) => {
  const finger = await openKey(page);
  await button(page, /Keying speed: Standard/).tap();
  await expect(button(page, /Keying speed: Fast/)).toBeVisible();
  for (const [index, stallMs] of [170, 250, 400].entries()) {
    await whileStalling(page, stallMs, 10, () => finger.pattern('.....', 60));
    await page.waitForTimeout(500);
    await expect(keyedText(page)).toHaveText('5 '.repeat(index + 1));
  }
  await expect(page.getByTestId('keyed-wpm')).toHaveText('20 WPM');
});

test('the held dot turns into a dash at 2d', async ({ page }) => {
  const finger = await openKey(page);
  const turned =
    page.evaluate(`new Promise((resolve) => addEventListener('pointerdown', ({ timeStamp }) => {
      const look = () => document.querySelector('[data-testid=held-dash]').style.opacity === '1'
        ? resolve(performance.now() - timeStamp) : requestAnimationFrame(look);
      look();
    }))`);
  await page.evaluate('0');
  await finger.touch('touchStart');
  expect(await turned).toBeGreaterThan(150);
  await finger.touch('touchEnd');
  await expect(page.getByTestId('held-dash')).toHaveCSS('opacity', '0');
});

test('a beginner’s SOS ANNA is mended by one tap, which outlasts a restart', async ({
  page,
}) => {
  const hand = { ...idealHand(170), letterGapMs: 450 };
  await (await openKey(page)).key(...timesOf('SOS ANNA', hand));
  await expect(keyedText(page)).toHaveText('TTT TTT TTT TT TT TT TT');
  await button(page, 'Match my hand').tap();
  await expect(keyedText(page)).toHaveText('SOS ANNA');
  // Writes are made in order, so the hand is stored once this one is.
  await button(page, 'Save message').tap();
  await expect(page.getByTestId('notice')).toContainText('Saved');
  await (await openKey(page)).key(...timesOf('K', hand));
  await expect(keyedText(page)).toHaveText('K');
  await button(page, /My hand 7 WPM/).tap();
  await expect(button(page, /Keying speed: Standard/)).toBeVisible();
});

test('a key that bounces sends A', async ({ page }) => {
  await (await openKey(page)).key(2, 2, 70, 3, 2, 80, 2, 2, 240, 2, 1, 200);
  await expect(keyedText(page)).toHaveText('A');
});

test('a 3 s hold sounds throughout and makes T', async ({ page }) => {
  await (await openKey(page)).key(3000, 500);
  await expect(keyedText(page)).toHaveText('T');
  const tones = await takeTones(page);
  expect(tones).toHaveLength(1);
  expect(tones[0].durationMs).toBeGreaterThan(2500);
  expect(tones[0].rms / tones[0].peak).toBeCloseTo(Math.SQRT1_2, 2);
});

const CANCELS = {
  'a cancelled touch': (_, finger) => finger.touch('touchCancel'),
  'a tab change': (page) =>
    page.getByTestId('tab-chart').dispatchEvent('click'),
  'the background': (page) => setBackground(page, true),
  'a lost window': (page) => page.evaluate("dispatchEvent(new Event('blur'))"),
};
for (const [name, cancel] of Object.entries(CANCELS)) {
  test(`silence follows ${name}, which adds nothing`, async ({ page }) => {
    const finger = await openKey(page);
    await finger.touch('touchStart');
    await waitUntilSounding(page);
    await cancel(page, finger);
    await expect.poll(() => isSounding(page)).toBe(false);
    await page.waitForTimeout(600);
    await expect(keyedText(page)).toHaveText('');
    expect(
      (await takeTones(page)).map((tone) => clickRatio(tone) < 1.1),
    ).toEqual([true]);
  });
}

test('overlapping fingers make one element, and so does one that slides off', async ({
  page,
}) => {
  const finger = await openKey(page);
  const [first, second] = [0, 1].map((id) => ({
    x: finger.x + 50 * id,
    y: finger.y,
    id,
  }));
  await finger.touch('touchStart', [first]);
  await finger.touch('touchStart', [first, second]);
  await finger.touch('touchEnd', [first]);
  await page.waitForTimeout(300);
  expect(await isSounding(page)).toBe(true);
  await finger.touch('touchEnd');
  await expect(keyedText(page)).toHaveText('T');
  await page.waitForTimeout(500);
  await finger.touch('touchStart');
  await page.waitForTimeout(200);
  await finger.touch('touchMove', [{ x: 5, y: 5 }]);
  await finger.touch('touchEnd');
  await expect(keyedText(page)).toHaveText('T T');
  expect([await isSounding(page), (await takeTones(page)).length]).toEqual([
    false,
    2,
  ]);
});

test('the space bar keys without auto-repeat, and never in a field', async ({
  page,
}) => {
  await openKey(page);
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('Space');
  await page.waitForTimeout(250);
  await page.keyboard.up('Space');
  await expect(keyedText(page)).toHaveText('T');
  await button(page, 'Playback').tap();
  await page.getByRole('textbox').pressSequentially('a b');
  await expect(page.getByRole('textbox')).toHaveValue('a b');
  expect(await takeTones(page)).toHaveLength(1);
  await expect
    .poll(() => page.evaluate('audioProbe.engines[0].state'))
    .toBe('suspended');
});

test('each style sounds the same from the key as from a file, and the toggle mutes the key', async ({
  page,
}) => {
  const finger = await openKey(page);
  const shapes = new Set();
  for (const name of ['Soft', 'Retro square', 'Triangle', 'Buzz', 'Classic']) {
    await openTab(page, 'settings');
    await page.getByRole('radio', { name }).tap();
    const [file] = await hearFile(page);
    await openTab(page, 'key');
    await page.waitForFunction("audioProbe.engines[0].state === 'running'");
    await finger.key(240, 400);
    const [key] = await takeTones(page);
    for (const measure of ['peak', 'rms', 'step'])
      expect(key[measure] / file[measure]).toBeCloseTo(1, 1);
    shapes.add(`${file.step.toFixed(2)} ${file.peak.toFixed(2)}`);
  }
  expect(shapes.size).toBe(5);
  await page.getByRole('switch', { name: 'Sound' }).tap();
  await finger.key(240, 400);
  expect(await takeTones(page)).toEqual([]);
});

test('Dot and Dash buttons key with no time limit', async ({ page }) => {
  await openKey(page);
  await page.getByRole('switch', { name: 'Dot and Dash buttons' }).tap();
  await button(page, 'Dot').tap();
  await page.waitForTimeout(1000);
  for (const name of ['Dash', 'End letter'])
    await button(page, name).press('Space');
  await expect(keyedText(page)).toHaveText('A');
  await expect(page.getByRole('status')).toHaveText('A');
});

test('three quick taps of Dash sound three whole dashes, and Copy takes the O', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openKey(page);
  await page.getByRole('switch', { name: 'Dot and Dash buttons' }).tap();
  await button(page, 'Dash').click({ clickCount: 3, delay: 30 });
  await page.waitForFunction('audioProbe.tones.length === 3');
  expect(
    (await takeTones(page)).map(({ durationMs }) => Math.round(durationMs)),
  ).toEqual([240, 240, 240]);
  await tapAnew(button(page, 'Copy'));
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toBe('O');
});

test('a mouse keys, and holds the key when it is dragged off', async ({
  page,
}) => {
  const { x, y } = await openKey(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(5, 5);
  await page.waitForTimeout(250);
  await page.mouse.up();
  await expect(keyedText(page)).toHaveText('T');
});
