import { paceAt, textSpans } from '@/core/morse/timing';

import { clickRatio, gapsBetween, isSounding, takeTones } from './support/ear';
import { squeezeText } from './support/finger';
import { button, expect, test } from './support/fixtures';
import { keyedText, openKey, whileStalling } from './support/keyTab';

const CALL = 'CQ DE K1ABC';

async function openPaddles(page, wpm = 15, mode = 'A') {
  await openKey(page);
  await button(page, 'Paddles').tap();
  for (let at = 15; at < wpm; at++)
    await button(page, 'Faster').dispatchEvent('click');
  if (mode === 'B') await button(page, /Iambic mode A/).tap();
  await expect(page.getByText(`${wpm} WPM`, { exact: true })).toBeVisible();
}

const worstError = (lengthsMs, idealMs) =>
  Math.max(...lengthsMs.map((ms, at) => Math.abs(ms - idealMs(ms, at))));

for (const mode of ['A', 'B'] as const) {
  for (const wpm of [15, 30]) {
    test(`two fingers send a call in mode ${mode} at ${wpm} WPM, stalled or not`, async ({
      page,
    }) => {
      const pace = paceAt(wpm);
      const spans = textSpans(CALL, pace);
      const heardMs = async () => {
        await page.waitForTimeout(pace.wordGapMs);
        await expect.poll(() => isSounding(page)).toBe(false);
        const tones = await takeTones(page);
        expect(Math.max(...tones.map((tone) => clickRatio(tone)))).toBeLessThan(
          1.05,
        );
        // A release that a busy thread delivers late cannot unsound an element.
        expect(tones.length).toBeGreaterThanOrEqual(spans.length);
        return tones.map(({ durationMs }) => durationMs);
      };
      const nearestMs = (ms) => pace.dotMs * (ms < 2 * pace.dotMs ? 1 : 3);
      await openPaddles(page, wpm, mode);

      await squeezeText(page, CALL, wpm, mode);
      await expect(keyedText(page)).toHaveText(CALL);
      expect(worstError(await heardMs(), nearestMs)).toBeLessThan(2);

      await whileStalling(page, 100, 130, () =>
        squeezeText(page, CALL, wpm, mode),
      );
      await expect(keyedText(page)).toHaveText(`${CALL} ${CALL}`);
      expect(worstError(await heardMs(), nearestMs)).toBeLessThan(2);
    });
  }
}

test('a held paddle keeps its rhythm through stalls', async ({ page }) => {
  await openPaddles(page, 30);
  await page.keyboard.down('[');
  await whileStalling(page, 100, 30, () =>
    page.waitForFunction('ear.tones.length > 15'),
  );
  await page.keyboard.up('[');
  const gapsMs = gapsBetween((await takeTones(page)).slice(1));
  expect(worstError(gapsMs, () => 40)).toBeLessThan(2);
});

test('the brackets and the Ctrl keys are the paddles, and swap with them', async ({
  page,
}) => {
  await openPaddles(page);
  const cdp = await page.context().newCDPSession(page);
  const tapKeys = async (...codes) => {
    for (const code of codes) {
      const downS = Date.now() / 1000;
      await cdp.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        code,
        timestamp: downS,
      });
      await cdp.send('Input.dispatchKeyEvent', {
        type: 'keyUp',
        code,
        timestamp: downS + 0.001,
      });
      await page.waitForTimeout(700);
    }
  };
  await tapKeys('BracketLeft', 'BracketRight', 'ControlLeft', 'ControlRight');
  await button(page, 'Swap sides').tap();
  await tapKeys('BracketLeft');
  await expect(keyedText(page)).toHaveText('E T E T T');
});
