import { textOfTones } from '@/test/readTones';

import {
  clickRatio,
  gapsBetween,
  hearFile,
  interruptSound,
  isSounding,
  takeTones,
  waitUntilSounding,
} from './support/audioProbe';
import { fingerOnKey } from './support/touchDriver';
import {
  button,
  expect,
  openApp,
  setBackground,
  test,
} from './support/fixtures';
import { seeSignal, watchScreenLight } from './support/lightProbe';
import { field, openPlayback, play, toggle } from './support/playback';
import { editDatabase } from './support/storage';
import { tapAnew } from './support/taps';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const rows = (page) => page.getByTestId('message');

function expectNear(measured, expected, toleranceMs = 3) {
  expect(measured).toHaveLength(expected.length);
  measured.forEach((ms, i) =>
    expect(Math.abs(ms - expected[i])).toBeLessThan(toleranceMs),
  );
}

test('check 8: SOS at 20 WPM sounds 9 tones in 1.62 s', async ({ page }) => {
  await openPlayback(page, 20);
  await play(page, 'SOS');
  const tones = await hearFile(page);
  expectNear(
    tones.map((tone) => tone.durationMs),
    [60, 60, 60, 180, 180, 180, 60, 60, 60],
  );
  expectNear(
    [tones[8].startMs + tones[8].durationMs - tones[0].startMs],
    [1620],
  );
  await expect(button(page, 'Stop')).toBeDisabled();

  await play(page, 'ee\n\te');
  expectNear(gapsBetween(await hearFile(page)), [180, 420]);
  await page.getByRole('switch', { name: 'Farnsworth spacing' }).tap();
  await button(page, 'Play').tap();
  expectNear(gapsBetween(await hearFile(page)), [891, 2078]);
});

test('check 9: a saved message outlives a restart, and a swipe deletes it', async ({
  page,
}) => {
  await openApp(page, 'key');
  await (await fingerOnKey(page)).pattern('-.-');
  await button(page, 'Save message').tap();
  await expect(page.getByTestId('notice')).toContainText('Saved');
  await openPlayback(page);
  await expect(rows(page)).toHaveText(/^KKeyed/);
  await rows(page).scrollIntoViewIfNeeded();
  const { x, y, width } = await rows(page).boundingBox();
  const cdp = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    const touchPoints = [{ x: x + width - 80 - 18 * step, y: y + 20 }];
    await cdp.send('Input.dispatchTouchEvent', {
      type: step ? 'touchMove' : 'touchStart',
      touchPoints,
    });
  }
  await cdp.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(page.getByText('No saved messages yet.')).toBeVisible();
  await expect(field(page)).toHaveValue('');
  await openPlayback(page);
  await expect(page.getByText('No saved messages yet.')).toBeVisible();
});

test('quotes and SQL are saved and loaded unchanged, and loading loses no typing', async ({
  page,
}) => {
  const awkward = `'); DROP TABLE SavedMessage; --\n"<b>{{x}}</b>" $t(copy) 👍🏽 `;
  await openPlayback(page);
  for (const [index, text] of [awkward, 'second'].entries()) {
    await field(page).fill(text);
    await button(page, 'Save message').dblclick();
    await expect(rows(page)).toHaveCount(index + 1);
  }
  await openPlayback(page);
  await field(page).fill('unsaved');
  await expect(rows(page)).toHaveCount(2);
  await rows(page).last().getByRole('button').first().tap();
  await expect(field(page)).toHaveValue(awkward);
  await tapAnew(button(page, 'Bring back what I typed'));
  await expect(field(page)).toHaveValue('unsaved');
  await button(page, 'Delete message').last().tap();
  await expect(rows(page)).toHaveText([/^second/]);
});

test('a long list scrolls down to its oldest message', async ({ page }) => {
  await openApp(page);
  await editDatabase(
    page,
    `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 60)
    INSERT INTO SavedMessage SELECT i, i, 'number ' || i, 'received', '2027-01-01' FROM n`,
  );
  await openPlayback(page);
  await expect(async () => {
    await rows(page).last().scrollIntoViewIfNeeded();
    await page.mouse.move(100, 500);
    await page.mouse.wheel(0, 600);
    await expect(page.getByText('number 1', { exact: true })).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('pasted text is struck through, or refused with the reason, and never cut', async ({
  page,
}) => {
  await openPlayback(page);
  await field(page).fill('“Señor” #ß👍🏽');
  await expect(page.getByTestId('skipped')).toHaveText(['#', 'ß', '👍🏽']);
  await expect(page.getByTestId('skipped').first()).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await expect(page.getByTestId('code-preview')).toContainText('E •N –•O –––');
  for (const text of ['   ', 'ß', 'e'.repeat(10_000)]) {
    await field(page).fill(text);
    await expect(button(page, 'Play')).toBeDisabled();
  }
  await expect(page.getByRole('alert')).toContainText('Remove 9500');
  await expect(button(page, 'Save message')).toBeDisabled();
  expect(await field(page).inputValue()).toHaveLength(10_000);
});

test('a huge paste is refused, and leaves what was typed', async ({ page }) => {
  await openPlayback(page);
  for (const huge of [
    'PARIS '.repeat(175_000),
    `e${'\u0301'.repeat(20_000)}`,
  ]) {
    await field(page).fill('cq');
    await page.evaluate((text) => navigator.clipboard.writeText(text), huge);
    await field(page).press('ControlOrMeta+V');
    await expect(page.getByRole('alert')).toContainText('far too long');
    await expect(field(page)).toHaveValue('cq');
    await field(page).clear();
    await expect(page.getByRole('alert')).toHaveCount(0);
  }
});

test('punctuation is copied as Morse, which pastes back and is followed as it plays', async ({
  page,
}) => {
  await openPlayback(page, 30);
  await field(page).fill('g4/p 1.2 <sk>');
  await button(page, 'Copy as Morse').tap();
  await expect(page.getByTestId('notice')).toContainText('Copied');
  await field(page).clear();
  await field(page).press('ControlOrMeta+V');
  await expect(field(page)).toHaveValue(
    '--. ....- -..-. .--. / .---- .-.-.- ..--- / ...-.-',
  );
  await expect(page.getByTestId('translation')).toHaveText('G4/P 1.2 <SK>');
  await page.evaluate(() => {
    const lit = (window.lit = new Set());
    new MutationObserver(() => {
      const cell = document.querySelector('[data-testid=sounding]');
      if (cell) lit.add(cell.textContent.split('\n')[0]);
    }).observe(document.body, { subtree: true, attributes: true });
  });
  await button(page, 'Play').tap();
  await expect(button(page, 'Play')).toBeDisabled();
  await expect(page.getByTestId('play-time')).toHaveText(/^0:0\d left$/);
  expect(textOfTones(await hearFile(page), 40)).toBe('G4/P1.2<SK>');
  expect(await page.evaluate('[...lit].join("")')).toBe('G4/P1.2<SK>');
});

test('the letter that sounds is kept in sight', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPlayback(page, 5);
  await play(page, `E${'#'.repeat(200)}0`);
  await expect(page.getByTestId('sounding')).toContainText('0');
  await expect(page.getByTestId('sounding')).toBeInViewport({ ratio: 0.9 });
});

test('Repeat sends the message again, a word apart, until it is switched off', async ({
  page,
}) => {
  await openPlayback(page, 20);
  await toggle(page, 'Repeat').tap();
  await play(page, 'T');
  await page.waitForFunction('audioProbe.tones.length >= 4');
  await toggle(page, 'Repeat').tap();
  await expect(button(page, 'Stop')).toBeDisabled();
  // Over five dots, a gap is a word gap.
  expect(Math.min(...gapsBetween(await takeTones(page)))).toBeGreaterThan(300);
});

for (const [wpm, least, most] of [
  [7, 1, 1],
  [8, 0.01, 0.03],
]) {
  test(`at ${wpm} WPM the light fills at most ${100 * most}% of the screen`, async ({
    page,
  }) => {
    await openPlayback(page, wpm);
    await watchScreenLight(page);
    await play(page, 'R');
    const flashes = await seeSignal(page);
    expect(textOfTones(flashes, 1200 / wpm)).toBe('R');
    expect(flashes.filter(({ area }) => area < least || area > most)).toEqual(
      [],
    );
  });
}

test('Stop ends a tone without a click', async ({ page }) => {
  await openPlayback(page, 5);
  await field(page).fill('00');
  const ratios = [];
  for (let attempt = 0; attempt < 8; attempt++) {
    await button(page, 'Play').tap();
    await waitUntilSounding(page);
    await button(page, 'Stop').dispatchEvent('click');
    const tones = await hearFile(page);
    expect(tones).toHaveLength(1);
    ratios.push(...tones.map((tone) => clickRatio(tone)));
  }
  expect(Math.max(...ratios)).toBeLessThan(1.1);
});

const ENDINGS = {
  'a call': (page) => interruptSound(page),
  'the background': async (page) => {
    await setBackground(page, true);
    await setBackground(page, false);
  },
  'leaving the screen': (page) => button(page, 'Back').tap(),
};
for (const [name, end] of Object.entries(ENDINGS)) {
  test(`${name} stops playback for good`, async ({ page }) => {
    await openPlayback(page);
    await play(page, 'PARIS PARIS');
    await waitUntilSounding(page);
    await end(page);
    await page.waitForFunction(
      "audioProbe.media.every((media) => !media.hasAttribute('src'))",
    );
    await page.waitForTimeout(300);
    await takeTones(page);
    await page.waitForTimeout(1500);
    expect([await takeTones(page), await isSounding(page)]).toEqual([
      [],
      false,
    ]);
  });
}
