import { NOISE_OVER_FLOOR } from '../dsp/floor';
import {
  BIN_HZ,
  HANN_SPREAD,
  RING_HOPS,
  RING_MASK,
  type Spectrogram,
} from '../dsp/spectrogram';
import { LOWEST_BIN } from '../track/candidates';
import { RADIANS_PER_HZ, reachOf, type PitchTracker } from '../track/tracker';

import { createClicks, splashOf, type Clicks } from './clicks';

/** Makes up what a tone between two bins loses under a Hann window. */
const SCALLOP_GAIN = 0.71;
/** Against one bin's noise: that of two hops added in phase, and the ridge's peaks. */
const FRAME_NOISE = 0.6;
const RIDGE_NOISE = 10;

/** What was measured round one pitch: a ring for each measure, by hop. */
export interface Levels extends Clicks {
  /** The running sum of the tone, mixed down to 0 Hz. */
  readonly sumRe: Float64Array;
  readonly sumIm: Float64Array;
  /** The power round the strongest bin in reach, and its distance in bins. */
  readonly ridge: Float32Array;
  readonly offset: Float32Array;
  /** The power in all the bins in reach. */
  readonly band: Float32Array;
  /** The power that a key's click throws beside the pitch. */
  readonly splash: Float32Array;
  /** The power that the meter shows, and the floor of the noise in its band. */
  readonly metered: Float32Array;
  readonly floor: Float32Array;
  /** Measures the next hop. */
  add(hop: number): void;
}

/** The amplitude of `count` hops added in phase: the more, the narrower the band. */
export function toneLevel(
  { sumRe, sumIm }: Levels,
  fromHop: number,
  count: number,
): number {
  const before = (fromHop - 1) & RING_MASK;
  const last = (fromHop + count - 1) & RING_MASK;
  const re = sumRe[last] - sumRe[before];
  const im = sumIm[last] - sumIm[before];
  return Math.sqrt(re * re + im * im) / count;
}

/** The power of the bins from `low` to `high`, leaving out rumble. */
export function powerOf(
  power: Float32Array,
  gains: Float32Array,
  low: number,
  high: number,
): number {
  const end = high < power.length ? high + 1 : power.length;
  let total = 0;
  for (let at = low > 2 ? low : 2; at < end; at++)
    total += gains[at] * power[at];
  return total / HANN_SPREAD;
}

export function createLevels(
  { ring, noise }: Spectrogram,
  tracker: PitchTracker,
): Levels {
  const sumRe = new Float64Array(RING_HOPS);
  const sumIm = new Float64Array(RING_HOPS);
  const ridge = new Float32Array(RING_HOPS);
  const offset = new Float32Array(RING_HOPS);
  const band = new Float32Array(RING_HOPS);
  const splash = new Float32Array(RING_HOPS);
  const { click, release, addClick } = createClicks(splash, sumRe, sumIm);
  const metered = new Float32Array(RING_HOPS);
  const floor = new Float32Array(RING_HOPS);
  const levels = {
    sumRe,
    sumIm,
    ridge,
    offset,
    band,
    splash,
    click,
    release,
    metered,
    floor,
    add,
  };
  let phase = 0;

  function add(hop: number): void {
    const { cos, sin } = Math;
    tracker.follow(hop);
    const { hz, ridgeBin, gains } = tracker;
    const at = hop & RING_MASK;
    const before = (hop - 1) & RING_MASK;
    const { re, im, power } = ring[at];
    const place = Math.max(LOWEST_BIN - 1, hz / BIN_HZ);
    const bin = Math.floor(place);
    const nearest = Math.round(place);
    const reach = reachOf(hz);
    const part = place - bin;
    const gain = 1 + SCALLOP_GAIN * part * (1 - part);
    const x = gain * ((1 - part) * re[bin] + part * re[bin + 1]);
    const y = gain * ((1 - part) * im[bin] + part * im[bin + 1]);
    const turn = hz * RADIANS_PER_HZ;
    phase = (phase + turn) % (2 * Math.PI);
    sumRe[at] = sumRe[before] + x * cos(phase) + y * sin(phase);
    sumIm[at] = sumIm[before] + y * cos(phase) - x * sin(phase);
    ridge[at] = powerOf(power, gains, ridgeBin - 1, ridgeBin + 1);
    offset[at] = ridgeBin - place;
    band[at] = powerOf(power, gains, nearest - reach, nearest + reach);
    splash[at] = splashOf(
      ring[at],
      ring[before],
      gains,
      nearest,
      cos(turn),
      sin(turn),
    );
    addClick(hop, tracker.peak);
    metered[at] = Math.max(
      toneLevel(levels, hop - 1, 2) ** 2,
      ridge[at] - RIDGE_NOISE * noise[ridgeBin],
    );
    floor[at] = (FRAME_NOISE * noise[bin]) / NOISE_OVER_FLOOR;
  }

  return levels;
}
