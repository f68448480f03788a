import FFT from 'fft.js';

import { FRAME_MS } from './reading';
import { createResampler, WORK_RATE } from './resampler';

/** 32 ms: short enough for a dot at 40 WPM. */
const WINDOW = 256;
const HOP = (WORK_RATE * FRAME_MS) / 1000;

export const BIN_HZ = WORK_RATE / WINDOW;
export const BINS = WINDOW / 2;

/** How much of the past is kept for reading again: 8 s. */
export const HISTORY_FRAMES = 400;

/** Spectra are kept in a ring whose size is a power of two, so a mask wraps it. */
const RING_SIZE = 512 * BINS;
export const RING_MASK = RING_SIZE - 1;

/** The bins under 250 Hz. */
const RUMBLE_BINS = 8;
/** The power in all the bins of a tone, over that of the tone. */
export const HANN_SPREAD = 1.5;

/** A Hann window, scaled so that a full-scale sine has amplitude 1. */
const TAPER = Float32Array.from(
  { length: WINDOW },
  (_, i) => (4 / WINDOW) * Math.sin((Math.PI * i) / WINDOW) ** 2,
);

/** The latest spectra. Bin `b` of frame `f` is at `rowOf(f) + b`. The same bin is `(at + BINS) & RING_MASK` a frame later. */
export interface Spectra {
  readonly re: Float32Array;
  readonly im: Float32Array;
  readonly power: Float32Array;
  /** Each frame's power in all, leaving out rumble. It is at `rowOf(f) / BINS`. */
  readonly totals: Float32Array;
}

export function binOf(hz: number): number {
  return Math.round(hz / BIN_HZ);
}

export function rowOf(frame: number): number {
  return (frame * BINS) & RING_MASK;
}

interface Spectrogram extends Spectra {
  /** Calls `onFrame` after each spectrum that the samples complete. */
  push(
    samples: Float32Array,
    nextFrame: number,
    onFrame: (frame: number) => void,
  ): void;
}

export function createSpectrogram(sampleRate: number): Spectrogram {
  const resample = createResampler(sampleRate);
  const fft = new FFT(WINDOW);
  const spectrum: number[] = fft.createComplexArray();
  const tapered = new Array<number>(WINDOW).fill(0);
  const pending = new Float32Array(WINDOW);
  const re = new Float32Array(RING_SIZE);
  const im = new Float32Array(re.length);
  const power = new Float32Array(re.length);
  const totals = new Float32Array(RING_SIZE / BINS);
  let filled = WINDOW - HOP;

  function transform(row: number): void {
    for (let i = 0; i < WINDOW; i++) tapered[i] = pending[i] * TAPER[i];
    fft.realTransform(spectrum, tapered);
    let total = 0;
    for (let at = row, i = 0; i < WINDOW; at++, i += 2) {
      const x = spectrum[i];
      const y = spectrum[i + 1];
      re[at] = x;
      im[at] = y;
      const own = (power[at] = x * x + y * y);
      if (i >= 2 * RUMBLE_BINS) total += own;
    }
    totals[row / BINS] = total / HANN_SPREAD;
  }

  return {
    re,
    im,
    power,
    totals,
    push(samples, nextFrame, onFrame) {
      let frame = nextFrame;
      let rest = resample(samples);
      while (filled + rest.length >= WINDOW) {
        pending.set(rest.subarray(0, WINDOW - filled), filled);
        rest = rest.subarray(WINDOW - filled);
        transform(rowOf(frame));
        pending.copyWithin(0, HOP);
        filled = WINDOW - HOP;
        onFrame(frame++);
      }
      pending.set(rest, filled);
      filled += rest.length;
    },
  };
}
