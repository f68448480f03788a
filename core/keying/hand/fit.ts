import { DOTS_PER } from '@/core/morse/timing';

import { limitBetween, ratioOf, type Hand } from '../limits';
import { groupGaps } from './gaps';
import { mean, shareOf, type Lengths } from './samples';

/** A hand, and the lengths that each of its own was taken from. */
export interface HandFit {
  readonly hand: Hand;
  readonly seen: Readonly<Record<keyof Hand, readonly number[]>>;
}

const LEAST_PRESSES = 6;
const LEAST_OF_A_KIND = 2;
const LEAST_DASH_IN_DOTS = 1.9;
/** The longest of a kind over its shortest, when each varies by a quarter. */
export const WIDEST_KIND = 1.7;
/** A length further than this from its kind is a slip, and is left out. */
export const SLIP = 2;
/** A hand is steady when this share of its presses is clearly a dot or a dash. */
const STEADY_SHARE = 0.82;
const CLEAR_OF_LIMIT = 1.15;
/** Until several are seen, a word gap is taken as a little under the ideal 7:3. */
const WORD_GAP_IN_LETTER_GAPS = 2.15;
const PAUSE_IN_LETTER_GAPS = 3;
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
    dashMs < LEAST_DASH_IN_DOTS * dotMs ||
    shareOf(marksMs, clear) < STEADY_SHARE
  ) {
    return null;
  }

  const spread = Math.sqrt(
    mean([
      ...dots.map((lengthMs) => Math.log(lengthMs / dotMs) ** 2),
      ...dashes.map((lengthMs) => Math.log(lengthMs / dashMs) ** 2),
    ]),
  );
  const [markGaps, letterGaps, wordGaps] = groupGaps(
    ascending(gapsMs.filter(Number.isFinite)),
    spread,
  );
  if (markGaps.length < LEAST_OF_A_KIND) return null;
  const markGapMs = mean(markGaps);
  const letterGapMs =
    letterGaps.length > 0 ? mean(letterGaps) : DOTS_PER.letterGap * markGapMs;
  const guessMs = WORD_GAP_IN_LETTER_GAPS * letterGapMs;
  const wordGapMs = mean(
    wordGaps.length >= WORD_GAPS_TRUSTED
      ? wordGaps
      : [
          guessMs,
          ...wordGaps.filter(
            (gapMs) => gapMs < PAUSE_IN_LETTER_GAPS * letterGapMs,
          ),
        ],
  );
  return {
    hand: { dotMs, dashMs, markGapMs, letterGapMs, wordGapMs },
    seen: {
      dotMs: dots,
      dashMs: dashes,
      markGapMs: markGaps,
      letterGapMs: letterGaps,
      wordGapMs: wordGaps,
    },
  };
}
