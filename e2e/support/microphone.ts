import type { Page } from '@playwright/test';

import { withMicrophone, type Sound } from '@/bench/app/soundFiles';
import { inRoom } from '@/bench/decoder/recording';

import { test as base } from './fixtures';

/** Keeps each track that the page is given, and can have the next request fail. */
const WATCH = `(() => {
  const watch = (window.microphone = { tracks: [], failsWith: null });
  const { mediaDevices } = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async (constraints) => {
    if (watch.failsWith) throw new DOMException('', watch.failsWith);
    const stream = await getUserMedia(constraints);
    watch.tracks.push(...stream.getTracks());
    return stream;
  };
})()`;

/** Tests whose microphone hears this sound, from its start at each capture. */
export const testHearing = (sound: () => Sound) =>
  base.extend({
    launchOptions: [
      ({ browserName: _ }, provide) => withMicrophone(sound(), provide),
      { scope: 'worker' },
    ],
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    page: async ({ page }, provide) => {
      await page.addInitScript(WATCH);
      await provide(page);
    },
  });

/** PARIS at 15 WPM from 30 cm, then the empty room for a long while. */
export const test = testHearing(() =>
  inRoom('PARIS', 15, { leadSeconds: 1.5, tailSeconds: 25 }),
);

/** The settings of each capture that is still open. */
export function openCaptures(page: Page): Promise<MediaTrackSettings[]> {
  return page.evaluate(() =>
    window.microphone.tracks
      .filter((track) => track.readyState === 'live')
      .map((track) => track.getSettings()),
  );
}

/** `name` is that of the DOMException, or null to work again. */
export async function failCaptures(page: Page, name: string | null) {
  await page.evaluate((value) => (window.microphone.failsWith = value), name);
}

/** What the browser does when the microphone is unplugged. */
export async function unplug(page: Page) {
  await page.evaluate(() => {
    const track = window.microphone.tracks.at(-1);
    track.stop();
    track.dispatchEvent(new Event('ended'));
  });
}
