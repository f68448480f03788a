import { DOTS_PER } from '@/core/morse/timing';

const { log, max, min } = Math;

// What each length, in dots, costs a reading. Costs are in nats, like the
// evidence that they are set against.

/** How far lengths stray from the ideal, as a logarithm. */
const SPREAD = 0.22;
/** Senders hold a dash too long more often than they cut it short. */
const LONG_DASH_SPREAD = 1.3 * SPREAD;
/** No length costs more than this, until a mark becomes a steady tone. */
const MISFIT_COST = 7;
const STEADY_TONE = { fromDots: 7, costPerDot: 4 };
const GAP_COST = { letter: 0.3, word: 0.9, anyLong: 1.8 };
export const JUMP_COST = 7;
/** On top of that, for a jump in speed after a letter, or inside one. */
const EARLY_JUMP = { afterLetter: 4, inLetter: 9, letterFromDots: 2.3 };

export function misfit(dots: number, ideal: number, spread = SPREAD): number {
  return (log(dots / ideal) / spread) ** 2 / 2;
}

export function markCost(dots: number): number {
  const spread = dots > DOTS_PER.dash ? LONG_DASH_SPREAD : SPREAD;
  return (
    min(misfit(dots, 1), misfit(dots, DOTS_PER.dash, spread), MISFIT_COST) +
    max(0, dots - STEADY_TONE.fromDots) * STEADY_TONE.costPerDot
  );
}

/** Farnsworth spacing makes any long gap plausible. */
export function gapCost(dots: number): number {
  return min(
    misfit(dots, 1),
    misfit(dots, DOTS_PER.letterGap) + GAP_COST.letter,
    misfit(dots, DOTS_PER.wordGap) + GAP_COST.word,
    dots > DOTS_PER.letterGap ? GAP_COST.anyLong : MISFIT_COST,
  );
}

/** The cost of a gap across which the speed jumps: it should end a word. */
export function jumpCost(dots: number): number {
  const { afterLetter, inLetter, letterFromDots } = EARLY_JUMP;
  const short = dots < DOTS_PER.wordGap ? misfit(dots, DOTS_PER.wordGap) : 0;
  return JUMP_COST + min(short, dots > letterFromDots ? afterLetter : inLetter);
}
