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

/**
 * Describes the frame that starts at `hop` to the key detector. All is measured
 * against the tone's recent peak, so loudness itself makes no difference.
 */
function writeFeatures(
  features: Float32Array,
  { ring, noise, floors }: Spectrogram,
  { hz, peak, gains }: PitchTracker,
  levels: Levels,
  hop: number,
): void {
  const { abs, log, min, round, sqrt } = Math;
  const { ridge, band, splash, click, release, offset } = levels;
  // Both scales run from about -1 to 1. Edges show best on the first, and faint
  // things on the second.
  const linear = (amplitude: number): number =>
    min(3, (2 * amplitude) / peak - 1);
  const logarithmic = (power: number): number =>
    1 + log(power / (peak * peak) + 1e-5) / 4;
  let at = 0;
  function over(
    spans: number[][],
    measure: (from: number, hops: number) => number,
  ): void {
    for (let i = 0; i < spans.length; i++)
      features[at++] = measure(hop + spans[i][0], spans[i][1]);
  }
  over(SPANS.tone, (from, hops) => linear(toneLevel(levels, from, hops)));
  over(SPANS.ridge, (from, hops) => linear(sqrt(meanOf(ridge, from, hops))));
  over(SPANS.band, (from, hops) => linear(sqrt(meanOf(band, from, hops))));
  over(SPANS.click, (from, hops) => 2 * meanOf(click, from, hops) - 1);
  const { power, total } = ring[(hop + 2) & RING_MASK];
  const bin = round(hz / BIN_HZ);
  const off = offset[(hop + 2) & RING_MASK];
  const ridgeBin = round(hz / BIN_HZ + off);
  features[at++] = logarithmic(toneLevel(levels, hop, 2) ** 2);
  features[at++] = logarithmic(meanOf(ridge, hop + 2, 2));
  features[at++] = logarithmic(meanOf(ridge, hop + 10, 2));
  features[at++] = logarithmic(changeOf(levels, hop + 2));
  features[at++] = logarithmic(changeOf(levels, hop + 7));
  features[at++] = logarithmic(
    powerOf(power, gains, ridgeBin - 6, ridgeBin - 3),
  );
  features[at++] = logarithmic(
    powerOf(power, gains, ridgeBin + 3, ridgeBin + 6),
  );
  features[at++] = logarithmic(abs(total - ridge[(hop + 2) & RING_MASK]));
  features[at++] = logarithmic(meanOf(splash, hop + 1, 2));
  features[at++] = 3 * meanOf(release, hop + 1, 2);
  features[at++] = 8 * meanOf(release, hop + 3, 8);
  features[at++] = logarithmic(noise[bin]);
  features[at++] = logarithmic(floors[bin]);
  features[at++] = sqrt(abs(off)) - 1;
  features[at] = sqrt(abs(off - offset[hop & RING_MASK])) - 1;
}

/** The detector gives the log odds of key-down for each hop, then of there being a sender. */
export const OUTPUT_COUNT = HOPS_PER_FRAME + 1;

interface FeatureSource {
  readonly levels: Levels;
  /** Describes the next frame, or returns false if that must wait for more sound. */
  writeNext(features: Float32Array): boolean;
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
