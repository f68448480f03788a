import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { paceAt, textSpans } from '@/core/morse/timing';
import { renderPcm } from '@/core/tone/synthesis';
import { wavOf } from '@/core/tone/wav';
import { launchOptions } from '@/scripts/chromium';

import { test as base } from './fixtures';

const RATE = 48_000;

/** PARIS at 15 WPM with echo and noise, then the empty room for a long while. */
function parisInRoom(): Uint8Array {
  const spans = textSpans('PARIS', paceAt(15)).map((span) => ({
    ...span,
    startMs: span.startMs + 1500,
  }));
  const dry = renderPcm(
    spans,
    30_000,
    { toneStyle: 'sine', frequencyHz: 600 },
    RATE,
  );
  const wet = new Float32Array(dry.length);
  for (let i = 0; i < wet.length; i++)
    wet[i] =
      0.1 * dry[i] + 0.35 * (wet[i - 1427] ?? 0) + 0.25 * (wet[i - 2113] ?? 0);
  return wavOf(
    Int16Array.from(wet, (s) => s + 600 * (Math.random() - 0.5)),
    RATE,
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
