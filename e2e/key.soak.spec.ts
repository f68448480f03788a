import { paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';

import { clickRatio, isSounding, takeTones } from './support/audioProbe';
import { squeezeText } from './support/touchDriver';
import { expect, test } from './support/fixtures';
import {
  keyedText,
  openKey,
  openPaddles,
  whileStalling,
} from './support/keyTab';

const CALL = 'CQ DE K1ABC';

const worstError = (lengthsMs, idealMs) =>
  Math.max(...lengthsMs.map((ms) => Math.abs(ms - idealMs(ms))));

test('1,000 edges have no click', async ({ page }) => {
  const finger = await openKey(page);
  const tones = [];
  // On a busy machine, presses that arrive together can sound as one.
  while (tones.length < 500) {
    await finger.key(
      ...Array.from({ length: 200 }, (_, i) => 18 + ((i * 7) % 11)),
    );
    tones.push(...(await takeTones(page)));
  }
  await expect.poll(() => isSounding(page)).toBe(false);
  expect(Math.max(...tones.map((tone) => clickRatio(tone)))).toBeLessThan(1.05);
});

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
