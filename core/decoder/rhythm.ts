import { dotMsAt } from '@/core/morse/timing';

import { gapCost, JUMP_COST, jumpCost, markCost } from './costs';
import type { WeighedPulse } from './weigh';

const { abs, log, max, min, round } = Math;

/** The speed that is expected, and whether a known sender stands behind it. */
export interface Expected {
  readonly dotMs: number;
  readonly firm: boolean;
}

/** Pulses `first` to `last`, read as one mark at roughly `dotMs`. */
interface Stroke {
  readonly first: number;
  readonly last: number;
  readonly dotMs: number;
}

const SHORTEST_DOT_MS = dotMsAt(44);
/** Neighbouring speeds differ by this much, as a logarithm. */
const SPEED_STEP = 0.1;
const SPEEDS = 25;

/** In nats, for moving to a neighbouring speed. */
const DRIFT_COST = 1.2;
/** Below zero, to offset what even a well-timed mark and its gap cost. */
const MARK_COST = -0.5;
/** For starting at e times the expected speed. It settles TTT against S. */
const SURPRISE_COST = { stranger: 1.3, known: 5 };
/** A reading that overrules more evidence than this is not tried. */
const BEAM = 7.9;
const MOST_SKIPPED = 5;

/** Tables of the costs, so that one logarithm serves every speed. */
const CELLS_PER_SPEED = 4;
const CELLS_PER_NEPER = CELLS_PER_SPEED / SPEED_STEP;
const LONGEST_MS = 10_000;
const SLOWEST_CELL = CELLS_PER_SPEED * SPEEDS;

function cellOf(ms: number): number {
  const bounded = min(LONGEST_MS, max(1, ms));
  return SLOWEST_CELL + round(log(bounded) * CELLS_PER_NEPER);
}

function tabulate(cost: (dots: number) => number): Float32Array {
  return Float32Array.from({ length: cellOf(LONGEST_MS) + 1 }, (_, cell) =>
    cost(Math.exp((cell - SLOWEST_CELL) / CELLS_PER_NEPER) / SHORTEST_DOT_MS),
  );
}

const MARK_COSTS = tabulate(markCost);
const GAP_COSTS = tabulate(gapCost);
const JUMP_COSTS = tabulate(jumpCost);

/** The cheapest way to each pulse at each speed, and where it came from. */
interface Lattice {
  readonly cost: Float32Array;
  readonly from: Int16Array;
}

function createLattice(pulseCount: number): Lattice {
  return {
    cost: new Float32Array(pulseCount * SPEEDS).fill(Infinity),
    from: new Int16Array(pulseCount * SPEEDS).fill(-1),
  };
}

/**
 * Tries a mark or a gap of `ms` that leads to `pulse`, at every speed. It comes
 * from the same speed at `origin` on, or with a `stride` of 0, from `origin`.
 */
function extend(
  source: Lattice,
  origin: number,
  stride: number,
  { cost, from }: Lattice,
  pulse: number,
  costs: Float32Array,
  ms: number,
  extra: number,
): void {
  const known = source.cost;
  const end = (pulse + 1) * SPEEDS;
  let cell = cellOf(ms);
  for (let at = pulse * SPEEDS; at < end; at++) {
    const total = known[origin] + costs[cell] + extra;
    if (total < cost[at]) {
      cost[at] = total;
      from[at] = origin;
    }
    origin += stride;
    cell -= CELLS_PER_SPEED;
  }
}

/** Lets the speed drift after a mark. Gives the cheapest state. */
function drift(ends: Lattice, { cost, from }: Lattice, pulse: number): number {
  const known = ends.cost;
  const first = pulse * SPEEDS;
  const last = first + SPEEDS - 1;
  let best = first;
  for (let at = first; at <= last; at++) {
    if (known[at] < known[best]) best = at;
    const near =
      at === last || (at > first && known[at - 1] < known[at + 1])
        ? at - 1
        : at + 1;
    const drifted = known[near] + DRIFT_COST;
    const stays = known[at] <= drifted;
    cost[at] = stays ? known[at] : drifted;
    from[at] = stays ? at : near;
  }
  return best;
}

/**
 * Finds the likeliest marks among the pulses, and the speed at each, by the
 * Viterbi algorithm. It may drop a pulse as noise or join pulses across a dip,
 * wherever the rhythm gains more by that than the sound objects.
 */
export function findStrokes(
  pulses: readonly WeighedPulse[],
  { dotMs, firm }: Expected,
  biasMs: number,
): { strokes: Stroke[]; cost: number } {
  const starts = createLattice(pulses.length);
  const ends = createLattice(pulses.length);
  const changed = createLattice(pulses.length);
  const expected = log(dotMs / SHORTEST_DOT_MS) / SPEED_STEP;
  const surprise = SPEED_STEP * SURPRISE_COST[firm ? 'known' : 'stranger'];
  const openings = new Float32Array(SPEEDS).map((_, speed) =>
    min(JUMP_COST, surprise * abs(speed - expected)),
  );
  let best = -1;
  pulses.forEach(({ pulse }, i) => {
    starts.cost.set(openings, i * SPEEDS);
    const tryGapFrom = (j: number): void => {
      const ms = pulse.startMs - pulses[j].pulse.endMs + biasMs;
      extend(changed, j * SPEEDS, 1, starts, i, GAP_COSTS, ms, 0);
      if (best >= j * SPEEDS && best < (j + 1) * SPEEDS) {
        extend(changed, best, 0, starts, i, JUMP_COSTS, ms, 0);
      }
    };
    let j = i - 1;
    for (let lost = 0; j >= 0 && i - j <= MOST_SKIPPED && lost < BEAM; j--) {
      tryGapFrom(j);
      lost += max(0, pulses[j].down);
    }
    if (best >= 0 && best < (j + 1) * SPEEDS) {
      tryGapFrom(Math.floor(best / SPEEDS));
    }

    let cost = MARK_COST;
    let up = 0;
    let loud = false;
    for (j = i; j >= 0 && i - j <= MOST_SKIPPED && up < BEAM; j--) {
      cost -= pulses[j].down;
      loud ||= pulses[j].pulse.loud;
      const ms = pulse.endMs - pulses[j].pulse.startMs - biasMs;
      // A mark must cross the line somewhere.
      if (loud) {
        extend(starts, j * SPEEDS, 1, ends, i, MARK_COSTS, ms, cost + up);
      }
      up += pulses[j].upBefore;
    }
    const cheapest = drift(ends, changed, i);
    if (ends.cost[cheapest] < (best < 0 ? 0 : ends.cost[best])) best = cheapest;
  });

  const cost = best < 0 ? 0 : ends.cost[best];
  const strokes: Stroke[] = [];
  while (best >= 0) {
    const start = ends.from[best];
    strokes.push({
      first: Math.floor(start / SPEEDS),
      last: Math.floor(best / SPEEDS),
      dotMs: SHORTEST_DOT_MS * Math.exp(SPEED_STEP * (best % SPEEDS)),
    });
    const before = starts.from[start];
    best = before < 0 ? -1 : changed.from[before];
  }
  return { strokes: strokes.reverse(), cost };
}
