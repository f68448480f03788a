import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { WaveFile } from 'wavefile';

import { decode, type Sound } from '@/bench/decoder/stream';
import { SAMPLE_RATES } from '@/core/decoder/resampler';

const FULL_SCALE = 32_768;

function parseWav(bytes: Uint8Array): WaveFile {
  try {
    return new WaveFile(bytes);
  } catch (cause) {
    throw new Error('not a WAV file, or a damaged one', { cause });
  }
}

function readSound(path: string): Sound {
  const wav = parseWav(readFileSync(path));
  const { numChannels, sampleRate } = wav.fmt as {
    numChannels: number;
    sampleRate: number;
  };
  if (numChannels !== 1 || wav.bitDepth !== '16') {
    throw new Error(
      `expected mono 16-bit PCM, found ${numChannels} channel(s) of ${wav.bitDepth}-bit`,
    );
  }
  const { min, max } = SAMPLE_RATES;
  if (sampleRate < min || sampleRate > max) {
    throw new Error(`expected ${min} to ${max} Hz, found ${sampleRate} Hz`);
  }
  const samples = new Float32Array(wav.getSamples()).map(
    (value) => value / FULL_SCALE,
  );
  return { samples, sampleRate };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s decode -- FILE.wav...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    // npm runs scripts from the project's root, and notes where it was called.
    const { text, wpm } = decode(
      readSound(resolve(process.env.INIT_CWD ?? '', file)),
    );
    console.log(
      `{"text": ${JSON.stringify(text)}, "wpm": ${wpm === null ? null : Number(wpm.toFixed(1))}}`,
    );
  } catch (error) {
    console.error(`Cannot decode ${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
