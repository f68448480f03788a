import { DOTS_PER, dotMsAt } from '@/core/morse/timing';

import type { WeighedPulse } from './weigh';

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

// Costs are in nats, like the evidence that they are set against.
const SPREAD = 0.2;
const DRIFT_COST = 1.2;
const JUMP_COST = 7;
const MARK_COST = -0.3;
const MISFIT_COST = 7;
const LETTER_GAP_COST = 0.3;
const ODD_GAP_COST = 1.8;
/** For starting at e times the expected speed. It settles TTT against S. */
const SURPRISE_COST = { stranger: 1.3, known: 5 };
/** A reading that overrules more evidence than this is not tried. */
const BEAM = 7.9;
const MOST_SKIPPED = 6;

export function misfit(dots: number, ideal: number, spread = SPREAD): number {
  return (Math.log(dots / ideal) / spread) ** 2 / 2;
}

/** The cost of a mark that is `dots` long. */
export function markCost(dots: number): number {
  const dash = misfit(
    dots,
    DOTS_PER.dash,
    dots > DOTS_PER.dash ? 1.3 * SPREAD : SPREAD,
  );
  const endless = Math.max(0, dots - 7) * 4;
  return Math.min(misfit(dots, 1), dash, MISFIT_COST) + endless;
}

/** The cost of a gap. Farnsworth spacing makes any long one plausible. */
export function gapCost(dots: number): number {
  return Math.min(
    misfit(dots, 1),
    misfit(dots, DOTS_PER.letterGap) + LETTER_GAP_COST,
    misfit(dots, DOTS_PER.wordGap) + 3 * LETTER_GAP_COST,
    dots > DOTS_PER.letterGap ? ODD_GAP_COST : MISFIT_COST,
  );
}

/** The cost of a gap across which the speed jumps: it should end a word. */
function jumpCost(dots: number): number {
  const short = dots < DOTS_PER.wordGap ? misfit(dots, DOTS_PER.wordGap) : 0;
  return JUMP_COST + Math.min(short, dots > 2.3 ? 4 : 9);
}

/** Tables of those costs, so that one logarithm serves every speed. */
const CELLS_PER_SPEED = 4;
const CELLS_PER_NEPER = CELLS_PER_SPEED / SPEED_STEP;
const LONGEST_MS = 10_000;
const SLOWEST_CELL = CELLS_PER_SPEED * SPEEDS;

function cellOf(ms: number): number {
  const bounded = Math.min(LONGEST_MS, Math.max(1, ms));
  return SLOWEST_CELL + Math.round(Math.log(bounded) * CELLS_PER_NEPER);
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

/** Tries a mark or a gap of `ms` from one pulse to another, at every speed. */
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
  const expected = Math.log(dotMs / SHORTEST_DOT_MS) / SPEED_STEP;
  const openings = Float32Array.from({ length: SPEEDS }, (_, speed) =>
    Math.min(
      JUMP_COST,
      (firm ? SURPRISE_COST.known : SURPRISE_COST.stranger) *
        SPEED_STEP *
        Math.abs(speed - expected),
    ),
  );
  let best = -1;
  pulses.forEach(({ pulse }, i) => {
    starts.cost.set(openings, i * SPEEDS);
    const tryGapFrom = (j: number): void => {
      const ms = pulse.startMs - pulses[j].pulse.endMs + biasMs;
      extend(changed, j * SPEEDS, 1, starts, i, GAP_COSTS, ms, 0);
      if (best >= j * SPEEDS && best < (j + 1) * SPEEDS)
        extend(changed, best, 0, starts, i, JUMP_COSTS, ms, 0);
    };
    let j = i - 1;
    for (let lost = 0; j >= 0 && i - j <= MOST_SKIPPED && lost < BEAM; j--) {
      tryGapFrom(j);
      lost += Math.max(0, pulses[j].down);
    }
    if (best >= 0 && best < (j + 1) * SPEEDS)
      tryGapFrom(Math.floor(best / SPEEDS));

    let [down, up, loud] = [0, 0, false];
    for (j = i; j >= 0 && i - j <= MOST_SKIPPED && up < BEAM; j--) {
      down += pulses[j].down;
      loud ||= pulses[j].pulse.loud;
      const ms = pulse.endMs - pulses[j].pulse.startMs - biasMs;
      if (loud)
        extend(
          starts,
          j * SPEEDS,
          1,
          ends,
          i,
          MARK_COSTS,
          ms,
          MARK_COST + up - down,
        );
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
