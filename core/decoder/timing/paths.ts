import type { Edge } from '../detect/edges';

import { childOf, endCost, markCost, ROOT } from './codeTree';
import {
  DASH,
  DOT,
  GAP,
  learnLength,
  lengthCost,
  lengthMs,
  LETTER_GAP,
  WORD_GAP,
  type Fist,
} from './fist';

/** A silence that says nothing of the sender's spacing. It parts words. */
export const PAUSE = WORD_GAP + 1;

export interface Mark {
  /** Cut off, once it is too old to matter. */
  before: Mark | null;
  readonly start: Edge;
  readonly end: Edge;
  readonly dash: boolean;
  /** The kind of the gap before it. */
  readonly gap: number;
  readonly headroom: number;
  readonly fist: Fist;
}

/** One way to read the edges so far. */
export interface Path {
  /** In nats. It leaves out the evidence of the sound since `edge`. */
  readonly cost: number;
  /** Where the key last moved. */
  readonly edge: Edge;
  readonly fist: Fist;
  readonly node: number;
  readonly last: Mark | null;
  /** What the next mark will have. */
  readonly gap: number;
  headroom: number;
}

/** A way for a path to take an edge: the time since its last was of this kind. */
interface Step {
  readonly kind: number;
  readonly cost: number;
}

/** What follows a letter. A pause's length is spread evenly over its octaves. */
const COSTS = {
  letterGap: -Math.log(0.72),
  wordGap: -Math.log(0.25),
  pause: 4.2,
};
/** Even Farnsworth at 4 WPM leaves less between letters. */
const LONGEST_LETTER_GAP_MS = 2800;
const LEAST_LETTER_GAP = 1.25;

export function markSteps(
  { fist, node }: Path,
  ms: number,
  blurMs: number,
): Step[] {
  return [
    {
      kind: DOT,
      cost: markCost(node, false) + lengthCost(fist, DOT, ms, blurMs),
    },
    {
      kind: DASH,
      cost: markCost(node, true) + lengthCost(fist, DASH, ms, blurMs),
    },
  ];
}

export function gapSteps(
  { fist, node, last }: Path,
  ms: number,
  blurMs: number,
): Step[] {
  const inLetter = { kind: GAP, cost: lengthCost(fist, GAP, ms, blurMs) };
  // However unlikely its pattern, a letter is not cut at one of its own gaps.
  if (last?.gap === GAP && ms < LEAST_LETTER_GAP * lengthMs(fist, GAP))
    return [inLetter];
  const end = endCost(node);
  const asWord = COSTS.wordGap + lengthCost(fist, WORD_GAP, ms, blurMs);
  const pauses = asWord > COSTS.pause && ms > wordLimitMs(fist);
  const longest = pauses
    ? { kind: PAUSE, cost: end + COSTS.pause }
    : { kind: WORD_GAP, cost: end + asWord };
  if (ms > LONGEST_LETTER_GAP_MS) return [longest];
  return [
    inLetter,
    {
      kind: LETTER_GAP,
      cost: end + COSTS.letterGap + lengthCost(fist, LETTER_GAP, ms, blurMs),
    },
    longest,
  ];
}

/** A silence that has lasted this long has closed the letter. */
export function letterLimitMs(fist: Fist): number {
  return Math.min(
    2 * lengthMs(fist, GAP),
    Math.sqrt(lengthMs(fist, GAP) * lengthMs(fist, LETTER_GAP)),
  );
}

/** A silence that has lasted this long has closed the word. */
export function wordLimitMs(fist: Fist): number {
  return Math.min(
    LONGEST_LETTER_GAP_MS,
    Math.sqrt(lengthMs(fist, LETTER_GAP) * lengthMs(fist, WORD_GAP)),
  );
}

export function blurBetween(first: Edge, second: Edge): number {
  return Math.sqrt(first.blurMs * first.blurMs + second.blurMs * second.blurMs);
}

/** A path on which a sender starts at `edge`. */
export function startPath(
  edge: Edge,
  fist: Fist,
  cost: number,
  last: Mark | null,
): Path {
  return { cost, edge, fist, node: ROOT, last, gap: PAUSE, headroom: 0 };
}

/** The path after it takes `edge`. Here the step's cost is the whole path's. */
export function takeStep(path: Path, edge: Edge, { kind, cost }: Step): Path {
  const fist =
    kind === PAUSE
      ? path.fist
      : learnLength(
          path.fist,
          kind,
          edge.ms - path.edge.ms,
          blurBetween(path.edge, edge),
        );
  if (kind >= GAP) {
    return {
      cost,
      edge,
      fist,
      node: kind === GAP ? path.node : ROOT,
      last: path.last,
      gap: kind,
      headroom: 0,
    };
  }
  const dash = kind === DASH;
  const last = {
    before: path.last,
    start: path.edge,
    end: edge,
    dash,
    gap: path.gap,
    headroom: path.headroom,
    fist,
  };
  return {
    cost,
    edge,
    fist,
    node: childOf(path.node, dash),
    last,
    gap: GAP,
    headroom: 0,
  };
}
