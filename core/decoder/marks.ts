import type { Band } from './band';
import { dbOf, TINY } from './math';
import type { Pulse } from './pulses';
import { findStrokes, type Expected } from './rhythm';
import { purityOf, type Purity, type WeighedPulse } from './weigh';

/** A key-down stretch, with what is known of how it sounded. */
export interface Mark extends Purity {
  readonly startMs: number;
  readonly endMs: number;
  /** The dot length of the rhythm round it, to within about 10%. */
  readonly roughDotMs: number;
  readonly levelDb: number;
  /** Its level over that of the steady noise. */
  readonly snrDb: number;
  /** Its power against all the sound but hiss: 0 when it is alone. */
  readonly shareDb: number;
  /** How far its level strays from flat, as a share, beyond the noise. */
  readonly ripple: number;
  /** The level that is left just after it, as a share of its own. */
  readonly spill: number;
}

/** Within this many frames a keyed tone is gone, but a struck note is not. */
const SPILL_FRAMES = 4;
/** Echo takes a while to build up, so a mark is judged after this share of it. */
const SETTLING_SHARE = 0.25;
/** Even hiss has at most this many times its power in one frame of a band. */
const HISS_BANDS = 120;
/** In nats: a reading that needs less bias is a little likelier. */
const BIAS_COST_PER_MS = 0.1;

export function lengthOf({ startMs, endMs }: Mark): number {
  return endMs - startMs;
}

function lowestAfter({ level }: Band, frame: number): number {
  let lowest = level[frame];
  for (let i = frame + 1; i <= frame + SPILL_FRAMES; i++) {
    if (level[i] < lowest) lowest = level[i];
  }
  return lowest;
}

function markOver(
  band: Band,
  head: Pulse,
  tail: Pulse,
  roughDotMs: number,
): Mark {
  const slope = Math.min(
    1 + (band.smoothing >> 1),
    (tail.last - head.first) >> 1,
  );
  const last = tail.last - slope;
  const settling = Math.floor(SETTLING_SHARE * (last - head.first));
  const first = Math.min(last, head.first + Math.max(slope, settling));
  let total = TINY;
  let squares = TINY;
  let all = 0;
  for (let i = first; i <= last; i++) {
    total += band.level[i];
    squares += band.level[i] * band.level[i];
    all += band.total[i];
  }
  const count = last - first + 1;
  const level = total / count;
  const hiss = HISS_BANDS * band.smoothing * head.noise ** 2;
  const variance = squares / count - level ** 2 - head.noise ** 2 / 2;
  const { standoutDb, steadiness } = purityOf(
    band,
    head.first + settling,
    tail.last - Math.sign(settling),
  );
  return {
    startMs: head.startMs,
    endMs: tail.endMs,
    roughDotMs,
    levelDb: dbOf(level),
    snrDb: dbOf(level / head.noise),
    shareDb: dbOf(squares / Math.max(squares, all - count * hiss)) / 2,
    ripple: Math.sqrt(Math.max(0, variance)) / level,
    spill: lowestAfter(band, tail.last) / level,
    standoutDb,
    steadiness,
  };
}

/** The likeliest marks, under whichever of `biasesMs` explains them best. */
export function findMarks(
  band: Band,
  pulses: readonly WeighedPulse[],
  expected: Expected,
  biasesMs: readonly number[],
): { marks: Mark[]; biasMs: number } {
  const { strokes, biasMs } = biasesMs
    .map((bias) => {
      const found = findStrokes(pulses, expected, bias);
      const cost = found.cost + BIAS_COST_PER_MS * Math.abs(bias);
      return { strokes: found.strokes, biasMs: bias, cost };
    })
    .reduce((best, next) => (next.cost < best.cost ? next : best));
  const marks = strokes.map(({ first, last, dotMs }) =>
    markOver(band, pulses[first].pulse, pulses[last].pulse, dotMs),
  );
  return { marks, biasMs };
}
