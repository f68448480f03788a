import type { Page } from '@playwright/test';
import { createMp3Encoder, createOggEncoder } from 'wasm-media-encoders';
import { WaveFile } from 'wavefile';

import { button } from './fixtures';

interface Sound {
  readonly samples: Float32Array;
  readonly sampleRate: number;
}

/** The sound is on the last channel alone. */
export function wavFile(
  sound: Sound,
  { channels = 1, rate = sound.sampleRate, depth = '16' } = {},
) {
  const wav = new WaveFile();
  const silent = new Array(channels - 1).fill(
    new Float32Array(sound.samples.length),
  );
  wav.fromScratch(channels, sound.sampleRate, '32f', [
    ...silent,
    sound.samples,
  ]);
  if (rate !== sound.sampleRate) wav.toSampleRate(rate, { LPF: false });
  wav.toBitDepth(depth);
  return Buffer.from(wav.toBuffer());
}

/** The sound, so many times over. */
export async function encodedFile(
  format: 'mp3' | 'ogg',
  { samples, sampleRate }: Sound,
  times = 1,
) {
  const encoder = await (format === 'mp3'
    ? createMp3Encoder()
    : createOggEncoder());
  encoder.configure({
    sampleRate,
    channels: 1,
    ...(format === 'mp3' && { bitrate: 32 }),
  });
  // The encoder reuses its buffer, so each part is copied.
  const parts = Array.from({ length: times }, () =>
    Buffer.from(encoder.encode([samples])),
  );
  return Buffer.concat([...parts, encoder.finalize()]);
}

export async function openRecording(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Open a recording').tap();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
