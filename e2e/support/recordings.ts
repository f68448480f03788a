import { createOggEncoder } from 'wasm-media-encoders';
import { WaveFile } from 'wavefile';

import type { Sound } from '@/bench/app/soundFiles';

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

export async function oggFile({ samples, sampleRate }: Sound) {
  const encoder = await createOggEncoder();
  encoder.configure({ sampleRate, channels: 1 });
  return Buffer.concat([
    Buffer.from(encoder.encode([samples])),
    encoder.finalize(),
  ]);
}
