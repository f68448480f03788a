import FFT from 'fft.js';

import { FRAME_MS } from '../reading';

import { estimateNoise, trackFloors } from './floor';
import { createResampler, WORK_RATE } from './resampler';

/** A spectrum is taken every hop. Hop `n` is centred on `n * HOP_MS`. */
export const HOPS_PER_FRAME = 2;
export const HOP_MS = FRAME_MS / HOPS_PER_FRAME;
/** The later stages run once a block: every 100 ms. */
export const HOPS_PER_BLOCK = 10;

/** The last 10 s are kept in rings. `hop & RING_MASK` is a hop's place. */
export const RING_HOPS = 1024;
export const RING_MASK = RING_HOPS - 1;

/** 21 ms: short enough for a dot at 40 WPM. */
const WINDOW = 256;
const HOP = (WORK_RATE * HOP_MS) / 1000;

export const BIN_HZ = WORK_RATE / WINDOW;
/** Up to 5200 Hz: the highest pitch, and the bins beside it. */
export const BINS = 112;

/** The power in all the bins of a tone, over that of the tone. */
export const HANN_SPREAD = 1.5;

/** A Hann window, scaled so that a full-scale sine has amplitude 1. */
const TAPER = Float32Array.from(
  { length: WINDOW },
  (_, i) => (2 / WINDOW) * Math.sin((Math.PI * i) / WINDOW) ** 2,
);

/** One hop's bins. Phases are those at the middle of the window. */
export interface Spectrum {
  readonly re: Float32Array;
  readonly im: Float32Array;
  readonly power: Float32Array;
  /** The power of all the sound. */
  total: number;
}

export interface Spectrogram {
  /** How many spectra there have been. */
  readonly hops: number;
  readonly ring: readonly Spectrum[];
  /** For each bin, the power that it hardly falls under, steady tones included. */
  readonly floors: Float32Array;
  /** For each bin, the mean power of the noise alone. */
  readonly noise: Float32Array;
  /** Calls `onBlock` after each block that the samples complete. */
  push(samples: Float32Array, onBlock: () => void): void;
}

/** Packs two windows, a hop apart, as the two parts of one complex signal. */
function pack(samples: Float32Array, packed: Float64Array): void {
  const [taper, size, hop] = [TAPER, WINDOW, HOP];
  for (let i = 0; i < size; i++) {
    // Swapping the halves moves time zero to the middle.
    const at = (2 * i) ^ size;
    const gain = taper[i];
    packed[at] = samples[i] * gain;
    packed[at + 1] = samples[i + hop] * gain;
  }
}

/** Parts the transform of `pack` by its symmetry. */
function unpack(both: Float64Array, first: Spectrum, second: Spectrum): void {
  const { re: re1, im: im1, power: power1 } = first;
  const { re: re2, im: im2, power: power2 } = second;
  let total1 = 0;
  let total2 = 0;
  for (let bin = 1, mirror = 2 * WINDOW - 2; bin < BINS; bin++, mirror -= 2) {
    const a = both[2 * bin];
    const b = both[2 * bin + 1];
    const c = both[mirror];
    const d = both[mirror + 1];
    const x1 = (re1[bin] = a + c);
    const y1 = (im1[bin] = b - d);
    const x2 = (re2[bin] = b + d);
    const y2 = (im2[bin] = c - a);
    total1 += power1[bin] = x1 * x1 + y1 * y1;
    total2 += power2[bin] = x2 * x2 + y2 * y2;
  }
  first.total = total1 / HANN_SPREAD;
  second.total = total2 / HANN_SPREAD;
}

function emptyRing(): Spectrum[] {
  const all = new Float32Array(3 * BINS * RING_HOPS);
  let at = 0;
  const row = (): Float32Array => all.subarray(at, (at += BINS));
  return Array.from({ length: RING_HOPS }, () => ({
    re: row(),
    im: row(),
    power: row(),
    total: 0,
  }));
}

export function createSpectrogram(sampleRate: number): Spectrogram {
  const resample = createResampler(sampleRate);
  const fft = new FFT(WINDOW);
  const packed = new Float64Array(2 * WINDOW);
  const transformed = new Float64Array(2 * WINDOW);
  const pending = new Float32Array(WINDOW + HOP);
  const ring = emptyRing();
  const floors = new Float32Array(BINS);
  const noise = new Float32Array(BINS);
  const addToFloors = trackFloors(floors);
  const spectrogram = { hops: 0, ring, floors, noise, push };
  let filled = WINDOW - HOP;

  function addFrame(): void {
    const first = ring[spectrogram.hops++ & RING_MASK];
    const second = ring[spectrogram.hops++ & RING_MASK];
    pack(pending, packed);
    fft.transform(transformed, packed);
    unpack(transformed, first, second);
    addToFloors(second.power);
  }

  function push(samples: Float32Array, onBlock: () => void): void {
    let rest = resample(samples);
    while (filled + rest.length >= pending.length) {
      pending.set(rest.subarray(0, pending.length - filled), filled);
      rest = rest.subarray(pending.length - filled);
      addFrame();
      pending.copyWithin(0, HOPS_PER_FRAME * HOP);
      filled = WINDOW - HOP;
      if (spectrogram.hops % HOPS_PER_BLOCK > 0) continue;
      estimateNoise(floors, noise);
      onBlock();
    }
    pending.set(rest, filled);
    filled += rest.length;
  }

  return spectrogram;
}
