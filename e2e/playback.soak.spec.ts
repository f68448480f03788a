import { gapsBetween, takeTones } from './support/audioProbe';
import { fingerOnKey } from './support/touchDriver';
import { button, expect, openTab, test } from './support/fixtures';
import {
  lightLagsMs,
  median,
  seeSignal,
  takeFlashes,
  watchScreenLight,
} from './support/lightProbe';
import { openPlayback, play, toggle } from './support/playback';

test('three minutes of light stay with the sound, and neither loses a mark where files join', async ({
  page,
}) => {
  test.setTimeout(300_000);
  const words = 46;
  await openPlayback(page);
  await watchScreenLight(page);
  await play(page, 'PARIS '.repeat(words));
  const flashes = await seeSignal(page, 240_000);
  const tones = await takeTones(page);
  expect([tones.length, flashes.length]).toEqual([14 * words, 14 * words]);
  // Over five dots, a gap is a word gap.
  expect(gapsBetween(tones).filter((ms) => ms > 400)).toHaveLength(words - 1);

  const lagsMs = lightLagsMs(flashes, tones);
  // A busy machine holds back a frame now and then. The benchmark gives the worst edge.
  const late = lagsMs.filter((ms) => Math.abs(ms) > 35);
  expect(late.length / lagsMs.length).toBeLessThan(0.03);
  expect(
    Math.abs(median(lagsMs.slice(-200)) - median(lagsMs.slice(0, 200))),
  ).toBeLessThan(10);
});

test('a lesson is finished knowing its prompts only from the light', async ({
  page,
}) => {
  await openPlayback(page);
  await watchScreenLight(page);
  await toggle(page, 'Sound').dispatchEvent('click');
  await button(page, 'Back').dispatchEvent('click');
  await openTab(page, 'learn');
  await button(page, 'Start lesson').dispatchEvent('click');
  await seeSignal(page);
  await button(page, 'Skip').dispatchEvent('click');
  const finger = await fingerOnKey(page);
  for (let prompt = 0; prompt < 20; prompt++) {
    // Level 1 has K and M, which a held-back frame cannot make alike.
    const { length } = await seeSignal(page);
    await finger.pattern({ 2: '--', 3: '-.-' }[length]);
    // The key lights the lamp too.
    await page.waitForFunction('!light.lit');
    await takeFlashes(page);
    await button(page, 'Done').dispatchEvent('click');
  }
  await expect(page.getByText('Level unlocked')).toBeVisible();
  await expect(page.getByText('100%').last()).toBeVisible();
  expect(await page.evaluate('audioProbe.media.length')).toBe(0);
});
