import {
  BIN_HZ,
  HOPS_PER_FRAME,
  RING_MASK,
  type Spectrogram,
} from '../dsp/spectrogram';
import type { PitchTracker } from '../track/tracker';

import { createLevels, powerOf, toneLevel, type Levels } from './levels';

/** A frame is judged once this many hops from its start on have been measured. */
const LOOK_AHEAD_HOPS = 12;

// Stretches of time, each as its first hop from the frame's, then its length.
// prettier-ignore
const SPANS = {
  tone: [[0, 1], [1, 1], [2, 2], [-1, 4], [-3, 8], [-7, 16], [-20, 32], [2, 4], [4, 8], [8, 4]],
  ridge: [[0, 1], [1, 1], [2, 2], [4, 3], [7, 5]],
  band: [[0, 3], [3, 6]],
  click: [[0, 2], [2, 1], [3, 2], [5, 4]],
};

export const FEATURE_COUNT = Object.values(SPANS).flat().length + 15;

function meanOf(ring: Float32Array, fromHop: number, count: number): number {
  const mask = RING_MASK;
  let total = 0;
  for (let hop = fromHop; hop < fromHop + count; hop++)
    total += ring[hop & mask];
  return total / count;
}

/** The power of the tone's change in amplitude and phase into `hop`. */
function changeOf({ sumRe, sumIm }: Levels, hop: number): number {
  const first = (hop - 3) & RING_MASK;
  const middle = (hop - 1) & RING_MASK;
  const last = (hop + 1) & RING_MASK;
  const re = sumRe[last] - 2 * sumRe[middle] + sumRe[first];
  const im = sumIm[last] - 2 * sumIm[middle] + sumIm[first];
  return re * re + im * im;
}

// Both scales run from about -1 to 1. Edges show best on the first, and faint
// things on the second.
function linear(amplitude: number): number {
  return Math.min(3, 2 * amplitude - 1);
}

function logarithmic(power: number): number {
  return 1 + Math.log(power + 1e-5) / 4;
}

/**
 * Describes the frame that starts at `hop` to the key detector. All is measured
 * against the tone's recent peak, so loudness itself makes no difference.
 */
function writeFeatures(
  features: number[],
  { ring, noise, floors }: Spectrogram,
  { hz, peak, gains }: PitchTracker,
  levels: Levels,
  hop: number,
): void {
  const { abs, round, sqrt } = Math;
  const { ridge, band, splash, click, release, offset } = levels;
  const next = (hop + 2) & RING_MASK;
  const { power, total } = ring[next];
  const bin = round(hz / BIN_HZ);
  const ridgeBin = round(hz / BIN_HZ + offset[next]);
  const powers = [
    toneLevel(levels, hop, 2) ** 2,
    meanOf(ridge, hop + 2, 2),
    meanOf(ridge, hop + 10, 2),
    changeOf(levels, hop + 2),
    changeOf(levels, hop + 7),
    powerOf(power, gains, ridgeBin - 6, ridgeBin - 3),
    powerOf(power, gains, ridgeBin + 3, ridgeBin + 6),
    abs(total - ridge[next]),
    meanOf(splash, hop + 1, 2),
  ];
  let at = 0;
  for (const span of SPANS.tone)
    features[at++] = linear(toneLevel(levels, hop + span[0], span[1]) / peak);
  for (const span of SPANS.ridge)
    features[at++] = linear(sqrt(meanOf(ridge, hop + span[0], span[1])) / peak);
  for (const span of SPANS.band)
    features[at++] = linear(sqrt(meanOf(band, hop + span[0], span[1])) / peak);
  for (const span of SPANS.click)
    features[at++] = linear(meanOf(click, hop + span[0], span[1]));
  for (const value of powers) features[at++] = logarithmic(value / peak ** 2);
  features[at++] = 3 * meanOf(release, hop + 1, 2);
  features[at++] = 8 * meanOf(release, hop + 3, 8);
  features[at++] = logarithmic(noise[bin] / peak ** 2);
  features[at++] = logarithmic(floors[bin] / peak ** 2);
  features[at++] = sqrt(abs(offset[next])) - 1;
  features[at] = sqrt(abs(offset[next] - offset[hop & RING_MASK])) - 1;
}

/** The detector gives the log odds of key-down for each hop, then of there being a sender. */
export const OUTPUT_COUNT = HOPS_PER_FRAME + 1;

interface FeatureSource {
  readonly levels: Levels;
  /** Describes the next frame, or returns false if that must wait for more sound. */
  writeNext(features: number[]): boolean;
}

export function createFeatureSource(
  spectra: Spectrogram,
  tracker: PitchTracker,
  fromHop: number,
): FeatureSource {
  const levels = createLevels(spectra, tracker);
  let measured = fromHop;
  let described = fromHop;
  return {
    levels,
    writeNext(features) {
      if (described + LOOK_AHEAD_HOPS > spectra.hops) return false;
      while (measured < described + LOOK_AHEAD_HOPS) levels.add(measured++);
      writeFeatures(features, spectra, tracker, levels, described);
      described += HOPS_PER_FRAME;
      return true;
    },
  };
}
