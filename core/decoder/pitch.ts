import { clamp, TINY } from './math';
import { BIN_HZ, BINS, rowOf, type Spectra } from './spectrogram';

const { log, max, min } = Math;

const PITCH_HZ = { min: 300, max: 3400 } as const;

const FIRST_BIN = Math.floor(PITCH_HZ.min / BIN_HZ);
const LAST_BIN = Math.ceil(PITCH_HZ.max / BIN_HZ);

/** A tone's own skirt ends this many bins away. */
export const SKIRT_BINS = 3;

/** A bin counts while it has this many times the power of those beside it. */
const STANDS_OUT = 2.5;
/** The share of a score that is left after a frame: it lasts about 2 s. */
const MEMORY = 0.99;
/** How fast a bin's lowest power creeps up: 15 dB a second. */
const LOW_RISE = 1.07;
const SILENT_POWER = 1e-11;
/** Noise alone seldom scores this much. */
const LEAST_SCORE = 7;
/** One frame adds at most this, so that lasting counts for more than loudness. */
const MOST_GAIN = 4;
const NOMINEES = 4;

/** Holds a pitch to the range that is searched, with half a bin to spare. */
export function withinRange(hz: number): number {
  return clamp(hz, PITCH_HZ.min - BIN_HZ / 2, PITCH_HZ.max + BIN_HZ / 2);
}

interface PitchFinder {
  add(frame: number): void;
  /** The likeliest pitches of a keyed tone, best first. */
  pitches(): number[];
}

/**
 * Scores each bin for being a narrow peak that comes and goes. That only
 * nominates: whether a pitch carries Morse is decided by reading it.
 */
export function createPitchFinder({ power }: Spectra): PitchFinder {
  const scores = new Float32Array(BINS);
  /** Which neighbour shares the peak: from -1 (below) to 1 (above). */
  const lean = new Float32Array(BINS);
  const lows = new Float32Array(BINS).fill(1);

  return {
    add(frame) {
      const row = rowOf(frame);
      for (let bin = FIRST_BIN; bin <= LAST_BIN; bin++) {
        const at = row + bin;
        const own = power[at];
        const risen = lows[bin] * LOW_RISE + SILENT_POWER;
        const low = own < risen ? own : risen;
        lows[bin] = low;
        scores[bin] *= MEMORY;
        const around =
          (power[at - SKIRT_BINS] + power[at + SKIRT_BINS]) / 2 + low;
        if (own <= STANDS_OUT * around || own < SILENT_POWER) continue;
        if (own < power[at - 1] || own < power[at + 1]) continue;
        const gain = min(MOST_GAIN, log(own / around / STANDS_OUT));
        const share = gain / (scores[bin] + gain + TINY);
        scores[bin] += gain;
        lean[bin] +=
          share * ((power[at + 1] - power[at - 1]) / own - lean[bin]);
      }
    },
    pitches() {
      const peaks: { bin: number; score: number }[] = [];
      for (let bin = FIRST_BIN; bin <= LAST_BIN; bin++) {
        const below = scores[bin - 1];
        const above = scores[bin + 1];
        if (scores[bin] < below || scores[bin] <= above) continue;
        const score = scores[bin] + max(below, above);
        if (score >= LEAST_SCORE) peaks.push({ bin, score });
      }
      return peaks
        .sort((a, b) => b.score - a.score)
        .slice(0, NOMINEES)
        .map(({ bin }) => BIN_HZ * (bin + lean[bin] / 2));
    },
  };
}
