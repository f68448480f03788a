import { DOTS_PER } from '@/core/morse/timing';

import { limitBetween, ratioOf, type Hand } from '../limits';
import { mean, shareOf, type Lengths } from './samples';

/** A hand, and the lengths that each of its own was taken from. */
export interface HandFit {
  readonly hand: Hand;
  readonly seen: Readonly<Record<keyof Hand, readonly number[]>>;
}

const LEAST_PRESSES = 6;
const LEAST_OF_A_KIND = 2;
/** Two lengths this far apart are of different kinds. */
const DISTINCT = { marks: 1.9, letterGap: 1.6, wordGap: 1.45 } as const;
/** Lengths within this ratio of their middle are of one kind. */
const ALIKE = 1.4;
/** The longest of a kind over its shortest, when each varies by a quarter. */
export const WIDEST_KIND = 1.7;
/**
 * The lesser step is enough among many gaps with no longer kind in sight, as
 * when two SOS have a short word gap between them.
 */
const STEP_BETWEEN_KINDS = { clear: 1.4, likely: 1.28, likelyFrom: 5 } as const;
/** A length further than this from its kind is a slip, and is left out. */
export const SLIP = 2;
/** A hand is steady when this share of its presses is clearly a dot or a dash. */
const STEADY_SHARE = 0.82;
const CLEAR_OF_LIMIT = 1.15;
/** Until several are seen, a word gap is taken as a little under the ideal 7:3. */
const WORD_GAP_IN_LETTER_GAPS = 2.15;
const WORD_GAPS_TRUSTED = 3;

function ascending(values: readonly number[]): number[] {
  return [...values].sort((a, b) => a - b);
}

function median(sorted: readonly number[]): number {
  return sorted[Math.floor(sorted.length / 2)];
}

function near(values: readonly number[], to: number, ratio: number): number[] {
  return values.filter((value) => ratioOf(value, to) <= ratio);
}

/** How badly one length describes these. A slip costs no more for being wild. */
function scatter(sorted: readonly number[]): number {
  const middle = median(sorted);
  return sorted.reduce(
    (total, value) => total + Math.log(Math.min(SLIP, ratioOf(value, middle))),
    0,
  );
}

/** Each length over the one before it. */
function stepsOf(sorted: readonly number[]): number[] {
  return sorted.map((ms, at) => ms / sorted[Math.max(0, at - 1)]);
}

/** Parts presses into short and long, where two lengths describe them best. */
function splitMarks(sorted: readonly number[]): number[][] {
  let best = { cost: Infinity, kinds: [[], []] as number[][] };
  stepsOf(sorted).forEach((step, cut) => {
    const fewest = Math.min(cut, sorted.length - cut);
    if (step < CLEAR_OF_LIMIT || fewest < LEAST_OF_A_KIND) return;
    const kinds = [sorted.slice(0, cut), sorted.slice(cut)];
    const cost = scatter(kinds[0]) + scatter(kinds[1]);
    if (cost < best.cost) best = { cost, kinds };
  });
  return best.kinds.map((kind) => near(kind, median(kind), SLIP));
}

/** The larger side of the widest step, if that is wide enough to part two kinds. */
function withoutStrays(sorted: number[], leastStep: number): number[] {
  const steps = stepsOf(sorted);
  const cut = steps.indexOf(Math.max(...steps));
  if (steps[cut] < leastStep) return sorted;
  return cut >= sorted.length / 2 ? sorted.slice(0, cut) : sorted.slice(cut);
}

/** The shortest kind among some gaps that is more than a stray or two. */
function shortestKind(sorted: readonly number[]): number[] {
  for (const shortest of sorted) {
    const first = sorted.filter(
      (ms) => ms >= shortest && ms <= shortest * WIDEST_KIND,
    );
    if (first.length <= sorted.length / 4) continue;
    const longest = first[first.length - 1];
    const next = sorted.find((ms) => ms > longest) ?? Infinity;
    const nextInSight =
      next > ALIKE * longest && next < DOTS_PER.letterGap * longest;
    const kind = near(sorted, mean(first), ALIKE);
    const { clear, likely, likelyFrom } = STEP_BETWEEN_KINDS;
    return withoutStrays(
      kind,
      nextInSight || kind.length < likelyFrom ? clear : likely,
    );
  }
  return [];
}

/** Null unless the presses show a steady hand, with both dots and dashes. */
export function fitHand({ marksMs, gapsMs }: Lengths): HandFit | null {
  if (marksMs.length < LEAST_PRESSES) return null;
  const [dots, dashes] = splitMarks(ascending(marksMs));
  const [dotMs, dashMs] = [mean(dots), mean(dashes)];
  const dashFromMs = limitBetween(dotMs, dashMs);
  const clear = (lengthMs: number): boolean =>
    ratioOf(lengthMs, dashFromMs) > CLEAR_OF_LIMIT &&
    ratioOf(lengthMs, lengthMs < dashFromMs ? dotMs : dashMs) < SLIP;
  if (
    Math.min(dots.length, dashes.length) < LEAST_OF_A_KIND ||
    dashMs < DISTINCT.marks * dotMs ||
    shareOf(marksMs, clear) < STEADY_SHARE
  ) {
    return null;
  }

  const gaps = ascending(gapsMs.filter(Number.isFinite));
  const kindAbove = (leastMs: number): number[] =>
    shortestKind(gaps.filter((gapMs) => gapMs > leastMs));
  const markGaps = kindAbove(0);
  if (markGaps.length < LEAST_OF_A_KIND) return null;
  const markGapMs = mean(markGaps);
  const letterGaps = kindAbove(DISTINCT.letterGap * markGapMs);
  const letterGapMs =
    letterGaps.length > 0 ? mean(letterGaps) : DOTS_PER.letterGap * markGapMs;
  const wordGaps = kindAbove(DISTINCT.wordGap * letterGapMs);
  const guessMs = WORD_GAP_IN_LETTER_GAPS * letterGapMs;
  const wordGapMs = mean(
    wordGaps.length >= WORD_GAPS_TRUSTED
      ? wordGaps
      : [guessMs, ...wordGaps.filter((gapMs) => gapMs < ALIKE * guessMs)],
  );
  return {
    hand: { dotMs, dashMs, markGapMs, letterGapMs, wordGapMs },
    seen: {
      dotMs: dots,
      dashMs: dashes,
      markGapMs: markGaps,
      letterGapMs: near(gaps, letterGapMs, DISTINCT.wordGap),
      wordGapMs: wordGaps,
    },
  };
}
