import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { inRoom } from '@/bench/decoder/recording';
import { wavOf } from '@/core/tone/wav';
import { launchOptions } from '@/scripts/chromium';

import { test as base } from './fixtures';

/** PARIS at 15 WPM from 30 cm, then the empty room for a long while. */
function parisInRoom(): Uint8Array {
  const { samples, sampleRate } = inRoom('PARIS', 15, {
    leadSeconds: 1.5,
    tailSeconds: 25,
  });
  return wavOf(
    Int16Array.from(samples, (sample) => sample * 32_767),
    sampleRate,
  );
}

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

/** Chromium's microphone plays the WAV, from its start at each capture. */
export const test = base.extend({
  launchOptions: [
    async ({ browserName: _ }, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'morse-microphone-'));
      const wav = join(folder, 'paris.wav');
      writeFileSync(wav, parisInRoom());
      await provide(
        launchOptions(
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${wav}%noloop`,
        ),
      );
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
  page: async ({ page }, provide) => {
    await page.addInitScript(WATCH);
    await provide(page);
  },
});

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
