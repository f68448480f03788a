import {
  BIN_HZ,
  BINS,
  HOP_MS,
  HOPS_PER_BLOCK,
  RING_MASK,
  type Spectrogram,
} from '../dsp/spectrogram';
import { amplitudeOf } from '../math';

import { HIGHEST_BIN, LOWEST_BIN } from './candidates';

/** How far a tone's phase turns in a hop. */
export const RADIANS_PER_HZ = (2 * Math.PI * HOP_MS) / 1000;

/** The pitch is that of the last half second or so of key-down time. */
const PITCH_HOPS = 40;
/** The first bin's head start, so that a peak of noise cannot outvote it. */
const FIRST_VOTES = 8;
/** In one hop, noise has this many times its mean power once in a thousand. */
const NOISE_PEAK = 7;
/** A steady tone stays within this many times its floor. */
const STEADY_SPREAD = 4;
/** A bin's noise does no harm up to this, against the pitch's noise and the tone. */
const HARMLESS = { overNoise: 2, ofPeak: 0.01 };
const NEAR_BINS = 16;
/** Phase is compared over 1, 2 and 4 hops. */
const LAGS = 3;
/** The longest lag loses a pitch that moves, so only a tone this near the noise gets it. */
const FAINT = { fromLag: 4, overNoise: 10 };
/** The peak rises within a dot, and sinks by 3 dB a second. */
const PEAK_ATTACK = 0.15;
const PEAK_DECAY = amplitudeOf((-3 * HOP_MS) / 1000);

export interface PitchTracker {
  readonly hz: number;
  /** The tone's recent amplitude. */
  readonly peak: number;
  /** The strongest bin in reach in the last hop: where a whistle was just then. */
  readonly ridgeBin: number;
  /** For each bin near the pitch, a gain that mutes it if its noise could drown the tone. */
  readonly gains: Float32Array;
  follow(hop: number): void;
}

/** How many bins a mark may lie from the pitch: a whistler scoops by a tenth. */
export function reachOf(hz: number): number {
  return Math.min(8, Math.round(3.5 + hz / 600));
}

/** Follows a tone from `firstBin` on, as its pitch slides or steps. */
export function createPitchTracker(
  spectra: Spectrogram,
  firstBin: number,
  firstPeak: number,
): PitchTracker {
  // For each bin: how much of the tone it held, and how its phase turned.
  const votes = new Float32Array(BINS);
  const turnRe = new Float32Array(LAGS * BINS);
  const turnIm = new Float32Array(LAGS * BINS);
  const gains = new Float32Array(BINS);
  const bars = new Float32Array(BINS);
  const tracker = {
    gains,
    hz: firstBin * BIN_HZ,
    peak: firstPeak,
    ridgeBin: firstBin,
    follow,
  };
  let home = firstBin;
  votes[home] = FIRST_VOTES;

  function vote(hop: number, bin: number, weight: number): void {
    const { re, im, power } = spectra.ring[hop & RING_MASK];
    const kept = 1 - weight / PITCH_HOPS;
    votes[bin] += weight;
    if (votes[bin] > votes[home]) home = bin;
    const faint = tracker.peak ** 2 <= FAINT.overNoise * spectra.noise[home];
    let hz = home * BIN_HZ;
    // The turn over one hop gives the pitch roughly, since noise pulls it to the
    // bin's middle where windows overlap. Longer lags put it right.
    for (let lag = 1, row = 0; row < LAGS * BINS; lag *= 2, row += BINS) {
      const last = spectra.ring[(hop - lag) & RING_MASK];
      const scale = weight / (power[bin] + last.power[bin]);
      const x = scale * last.re[bin];
      const y = scale * last.im[bin];
      turnRe[row + bin] = kept * turnRe[row + bin] + re[bin] * x + im[bin] * y;
      turnIm[row + bin] = kept * turnIm[row + bin] + im[bin] * x - re[bin] * y;
      if (lag >= FAINT.fromLag && !faint) break;
      const off =
        Math.atan2(turnIm[row + home], turnRe[row + home]) -
        hz * lag * RADIANS_PER_HZ;
      hz +=
        (off - 2 * Math.PI * Math.round(off / (2 * Math.PI))) /
        (lag * RADIANS_PER_HZ);
    }
    tracker.hz = hz;
  }

  function weighBins(): void {
    const { noise, floors } = spectra;
    const harmless =
      HARMLESS.overNoise * noise[home] + HARMLESS.ofPeak * tracker.peak ** 2;
    for (
      let bin = Math.max(0, home - NEAR_BINS);
      bin < Math.min(BINS, home + NEAR_BINS);
      bin++
    ) {
      gains[bin] = Math.min(1, harmless / noise[bin]);
      bars[bin] = (NOISE_PEAK / 2) * noise[bin] + STEADY_SPREAD * floors[bin];
    }
  }

  function follow(hop: number): void {
    if (hop % HOPS_PER_BLOCK === 0) weighBins();
    const { noise } = spectra;
    const { power } = spectra.ring[hop & RING_MASK];
    const reach = reachOf(tracker.hz);
    const low = Math.max(LOWEST_BIN, home - reach);
    const high = Math.min(HIGHEST_BIN, home + reach);
    let ridge = home;
    let most = 0;
    for (let bin = low; bin <= high; bin++) {
      if (power[bin] <= most) continue;
      const excess = gains[bin] * (power[bin] - bars[bin]);
      if (excess <= most) continue;
      most = excess;
      ridge = bin;
    }
    const amplitude = Math.sqrt(gains[ridge] * power[ridge]);
    const { peak } = tracker;
    tracker.ridgeBin = ridge;
    tracker.peak =
      amplitude > peak
        ? peak + PEAK_ATTACK * (amplitude - peak)
        : Math.max(PEAK_DECAY * peak, Math.sqrt(noise[home]));
    if (most < (NOISE_PEAK / 2) * gains[ridge] * noise[ridge]) return;
    // The skirt of a tone that is out of reach is another channel's business.
    const beyond = ridge + Math.sign(ridge - home);
    if (Math.abs(ridge - home) === reach && power[beyond] > power[ridge])
      return;
    // Softer sound counts for little, so the pitch rests between marks.
    const weight = Math.min(1, (amplitude / peak) ** 2);
    const kept = 1 - weight / PITCH_HOPS;
    for (let bin = low; bin <= high; bin++) votes[bin] *= kept;
    vote(hop, ridge, weight);
  }

  return tracker;
}
