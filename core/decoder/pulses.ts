import type { Band } from './band';
import { FRAME_MS } from './reading';

/** A stretch where the level rose and fell again. It may or may not be Morse. */
export interface Pulse {
  readonly startMs: number;
  readonly endMs: number;
  /** The first and last frame between its edges, as indexes into the band. */
  readonly first: number;
  readonly last: number;
  /** Its typical amplitude, and the noise's at that time. */
  readonly level: number;
  readonly noise: number;
  /** Whether it crossed the line. */
  readonly loud: boolean;
  /** Whether it was still sounding at the end of the band. */
  readonly open: boolean;
}

/** A dip to this share of the peaks on both sides parts two pulses. */
const DIP = 0.75;
/** Wobbles of less than this many noise amplitudes part nothing. */
const WOBBLE = 0.3;
/** A pulse this near to the line may still be part of a mark that crosses it. */
const NEAR_LINE = 0.75;
/** A pulse's level is the mean of its frames above this share of its peak. */
const PLATEAU = 0.65;

/** Where the level crosses `edge` on its way from frame `inside` outwards. */
function crossing(
  level: Float32Array,
  inside: number,
  step: number,
  edge: number,
): number {
  const outer = level[inside + step];
  if (!(outer < edge)) return inside + step / 2;
  return inside + (step * (level[inside] - edge)) / (level[inside] - outer);
}

function pulseAt(
  band: Band,
  line: Float32Array,
  before: number,
  peak: number,
  after: number,
): Pulse {
  const { level, floor, noiseGain, from, smoothing } = band;
  const top = level[peak];
  let total = 0;
  let count = 0;
  for (let i = before; i <= after; i++) {
    if (level[i] < PLATEAU * top) continue;
    total += level[i];
    count++;
  }
  const plateau = total / count;
  const open = level[after] > plateau / 2 && after === level.length - 1;
  const rise = (plateau + level[before]) / 2;
  const fall = (plateau + level[after]) / 2;
  let first = before;
  let last = after;
  while (first < peak && level[first] < rise) first++;
  while (last > peak && level[last] < fall) last--;
  // An average lags behind the sound by half of its length.
  const origin = from - (smoothing - 1) / 2;
  return {
    startMs: FRAME_MS * (origin + crossing(level, first, -1, rise)),
    endMs: FRAME_MS * (origin + crossing(level, last, 1, fall)),
    first,
    last,
    level: plateau,
    noise: floor[peak] * noiseGain,
    loud: top > floor[peak] * line[peak],
    open,
  };
}

/**
 * Cuts the level at its dips. Each pulse's edges lie between frames, halfway
 * up its own height, so neither fading nor echo under it moves them much.
 * `line` is the threshold at each frame, as a multiple of the floor.
 */
export function findPulses(band: Band, line: Float32Array): Pulse[] {
  const { level, floor, noiseGain } = band;
  const pulses: Pulse[] = [];
  const add = (before: number, peak: number, after: number): void => {
    if (
      level[peak] >
      floor[peak] * Math.max(NEAR_LINE * line[peak], noiseGain)
    ) {
      pulses.push(pulseAt(band, line, before, peak, after));
    }
  };
  let before = 0;
  let peak = 0;
  let dip = -1;
  for (let i = 1; i < level.length; i++) {
    const value = level[i];
    const wobble = WOBBLE * noiseGain * floor[i];
    if (dip < 0) {
      if (value > level[peak]) peak = i;
      else if (value < DIP * level[peak] - wobble) dip = i;
    } else if (value < level[dip]) {
      dip = i;
    } else if (level[dip] < DIP * value - wobble) {
      add(before, peak, dip);
      before = dip;
      peak = i;
      dip = -1;
    }
  }
  add(before, peak, level.length - 1);
  return pulses;
}
