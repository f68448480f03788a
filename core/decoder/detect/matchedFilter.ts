import { HOP_MS, RING_MASK } from '../dsp/spectrogram';

import type { Totals } from './edges';
import { toneLevel, type Levels } from './levels';

/** The noise power that each hop adds to a long sum in phase, over the floor. */
const NOISE_PER_HOP = 22.5;
/** A tone is steady if a long sum in phase keeps this share of a short one's power. */
const STEADY = { shortHops: 4, longHops: 12, share: 0.75 };
/** Over this many times a hop's noise, the network needs no help. */
const FAINT = 4;
/** The tone is that of the last second or so of key-down time. */
const KEPT_PER_HOP = 0.99;
/** The pitch is known well enough for pieces this long. Each join regains its phase's cost. */
const PIECE = { hops: 16, joinNats: 1.5, most: 12 };

/** In nats, how much likelier the sound is if the key was down all that time. */
export type MarkEvidence = (start: Totals, end: Totals) => number;

interface MatchedFilter {
  /** Takes each hop in turn, with the network's opinion of it. */
  learn(hop: number, down: boolean): void;
  readonly evidenceOf: MarkEvidence;
}

/** The logarithm of the Bessel function I0. */
function logI0(x: number): number {
  return x < 2
    ? Math.log(1 + x ** 2 / 4 + x ** 4 / 64)
    : x - Math.log(2 * Math.PI * x) / 2;
}

function noiseAt({ floor }: Levels, hop: number): number {
  return NOISE_PER_HOP * floor[hop & RING_MASK];
}

/** The log likelihood ratio of a tone of known amplitude and unknown phase. */
function toneNats(
  levels: Levels,
  amplitude: number,
  fromHop: number,
  hops: number,
): number {
  const pieces = Math.ceil(hops / PIECE.hops);
  const first = Math.round(hops / pieces);
  const scale = (amplitude * first) / noiseAt(levels, fromHop + first);
  const own =
    logI0(2 * scale * toneLevel(levels, fromHop, first)) - scale * amplitude;
  if (pieces === 1) return own;
  return (
    own +
    PIECE.joinNats +
    toneNats(levels, amplitude, fromHop + first, hops - first)
  );
}

/**
 * The network judges one moment at a time. A faint, steady tone shows far better
 * when a whole mark is added up in phase, once the timing has proposed its ends.
 */
export function createMatchedFilter(levels: Levels): MatchedFilter {
  const { shortHops, longHops } = STEADY;
  // Fading sums over key-down hops. The last two are of long marks only.
  let [count, power, shortPower, longPower] = [0, 0, 0, 0];
  let downHops = 0;
  let helps = false;

  const powerUpTo = (hop: number, hops: number): number =>
    toneLevel(levels, hop + 1 - hops, hops) ** 2 - noiseAt(levels, hop) / hops;

  return {
    learn(hop, down) {
      downHops = down ? downHops + 1 : 0;
      if (downHops < shortHops) return;
      count = KEPT_PER_HOP * count + 1;
      power = KEPT_PER_HOP * power + powerUpTo(hop, shortHops);
      if (downHops >= longHops) {
        shortPower =
          KEPT_PER_HOP * shortPower + powerUpTo(hop - shortHops, shortHops);
        longPower = KEPT_PER_HOP * longPower + powerUpTo(hop, longHops);
      }
      helps =
        power > 0 &&
        power < FAINT * count * noiseAt(levels, hop) &&
        longPower > STEADY.share * shortPower;
    },
    evidenceOf(start, end) {
      const heard = end.evidence - start.evidence;
      const fromHop = Math.ceil(start.ms / HOP_MS);
      const hops = Math.ceil(end.ms / HOP_MS) - fromHop;
      if (!helps || hops < 1 || hops > PIECE.most * PIECE.hops) return heard;
      const nats = toneNats(levels, Math.sqrt(power / count), fromHop, hops);
      return (heard + nats) / 2;
    },
  };
}
