import {
  clickRatio,
  hearFile,
  isSounding,
  takeTones,
  waitUntilSounding,
} from './support/ear';
import { fingerOnKey } from './support/finger';
import {
  button,
  expect,
  openApp,
  openTab,
  setBackground,
  test,
} from './support/fixtures';

const keyedText = (page) => page.getByTestId('keyed-text');

async function openKey(page) {
  await openApp(page, 'key');
  await page.waitForFunction('ear.engines[0]?.currentTime > 0.3');
  return fingerOnKey(page);
}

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
    await page.evaluate(`window.stall = setInterval(() => {
      for (const end = performance.now() + ${stallMs}; performance.now() < end; );
    }, ${stallMs + 10})`);
    await finger.pattern('.....', 60);
    await page.evaluate('clearInterval(stall)');
    await page.waitForTimeout(500);
    await expect(keyedText(page)).toHaveText('5 '.repeat(index + 1));
  }
  await expect(page.getByTestId('keyed-wpm')).toHaveText('20 WPM');
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`the held dot turns into a dash at 2d, motion ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    const finger = await openKey(page);
    const turned =
      page.evaluate(`new Promise((resolve) => addEventListener('touchstart', ({ timeStamp }) => {
      const look = () => document.querySelector('[data-testid=held-dash]').style.opacity === '1'
        ? resolve(performance.now() - timeStamp) : requestAnimationFrame(look);
      look();
    }))`);
    await finger.key(1500);
    expect(await turned).toBeGreaterThan(140);
    await expect(page.getByTestId('held-dash')).toHaveCSS('opacity', '0');
  });
}

test('a 10 s hold sounds throughout and makes T', async ({ page }) => {
  await (await openKey(page)).key(10_000, 500);
  await expect(keyedText(page)).toHaveText('T');
  const tones = await takeTones(page);
  expect(tones).toHaveLength(1);
  expect(tones[0].durationMs).toBeGreaterThan(9500);
  expect(tones[0].rms / tones[0].peak).toBeCloseTo(Math.SQRT1_2, 2);
});

test('200 quick presses make 200 tones with no click', async ({ page }) => {
  const finger = await openKey(page);
  await finger.key(
    ...Array.from({ length: 400 }, (_, i) => 45 + ((i * 7) % 30)),
  );
  await page.waitForTimeout(1000);
  const tones = await takeTones(page);
  expect(tones).toHaveLength(200);
  expect(Math.max(...tones.map((tone) => clickRatio(tone)))).toBeLessThan(1.1);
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
    .poll(() => page.evaluate('ear.engines[0].state'))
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
    await page.waitForFunction("ear.engines[0].state === 'running'");
    await finger.key(240, 400);
    const [key] = await takeTones(page);
    for (const measure of ['peak', 'rms', 'step'])
      expect(key[measure] / file[measure]).toBeCloseTo(1, 1);
    shapes.add(`${file.step.toFixed(2)} ${file.peak.toFixed(2)}`);
  }
  expect(shapes.size).toBe(5);
  await page.getByRole('switch', { name: 'Key sound' }).tap();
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
