import { DOTS_PER } from '@/core/morse/timing';

import { classifyGap, ratioOf, type Hand, type KeyLimits } from '../limits';
import { fitHand, WIDEST_KIND, type HandFit } from './fit';
import { lengthsOf, mean, shareOf, type Sample } from './samples';

/** A single character is read from its presses alone; text from its gaps too. */
export type Reading = 'character' | 'text';

/** Each fault, with the length that errs and the limit that it crosses. */
const FAULTS = [
  ['dotsReadAsDashes', 'dotMs', 'over', 'dashFromMs'],
  ['dashesReadAsDots', 'dashMs', 'under', 'dashFromMs'],
  ['lettersFallApart', 'markGapMs', 'over', 'letterFromMs'],
  ['lettersRunTogether', 'letterGapMs', 'under', 'letterFromMs'],
  ['wordsFallApart', 'letterGapMs', 'over', 'wordFromMs'],
  ['wordsRunTogether', 'wordGapMs', 'under', 'wordFromMs'],
] as const;

type RhythmFault = (typeof FAULTS)[number][0];

export interface Advice {
  readonly fault: RhythmFault;
  /** The hand to match. Null when no limits could read it. */
  readonly hand: Hand | null;
}

/** Advice as it is drawn. */
export interface HandOffer {
  readonly fault: RhythmFault;
  readonly onMatch: (() => void) | null;
}

/** A hand is judged on two SOS, and measured on more if it has not changed. */
export const PRESSES = { judged: 18, measured: 48 } as const;
const UNCHANGED = 1.15;
/** A misread length is a habit, and no slip, if its kind is this near the limit. */
const NEAR_LIMIT = 1.35;
/** Or if this share of its kind is misread. */
const OFTEN = 0.3;
/** In the first presses, a kind this close to a limit has missed it only by luck. */
const BOUND_TO_CROSS = { deviations: 1.5, atMost: 0.15 } as const;
/** Fewer gaps of a kind say nothing of it. */
const LEAST_GAPS = 3;
/** What is left between gaps of 3 and 7 dots when each varies by a quarter. */
const CLEAR_STEP = 1.4;
/** Past this ratio to its usual length, a gap is of a longer kind. */
const LONGER_KIND = 1.3;
/** No character is this long. */
const UNBROKEN_PRESSES = 12;

function fitFurtherBack(
  samples: readonly Sample[],
  recent: HandFit | null,
): HandFit | null {
  if (samples.length <= PRESSES.judged) return recent;
  const longer = fitHand(lengthsOf(samples));
  if (!recent || !longer) return recent ?? longer;
  const unchanged = (
    ['dotMs', 'dashMs', 'markGapMs', 'letterGapMs'] as const
  ).every((kind) => ratioOf(recent.hand[kind], longer.hand[kind]) < UNCHANGED);
  return unchanged ? longer : recent;
}

/** How much the hand's lengths vary, as a share of themselves. */
function deviationOf({ hand, seen }: HandFit): number {
  const squares = (['dotMs', 'dashMs', 'markGapMs'] as const).flatMap((kind) =>
    seen[kind].map((lengthMs) => (lengthMs / hand[kind] - 1) ** 2),
  );
  return Math.sqrt(mean(squares));
}

/**
 * Gaps that are all read as a longer kind may be meant so, as in "I AM A" or
 * "TEE". They are misread only if none is read as this kind, and some are longer.
 */
function mayBeMeant(
  kind: keyof Hand,
  usualMs: number,
  gapsMs: readonly number[],
  limits: KeyLimits,
): boolean {
  return (
    gapsMs.some((gapMs) => `${classifyGap(gapMs, limits)}GapMs` === kind) ||
    Math.max(...gapsMs) <
      LONGER_KIND * Math.max(usualMs, DOTS_PER.wordGap * limits.dotMs)
  );
}

/** The lengths of a kind, or none if they are too few to judge it on. */
function evidenceOf(
  { hand, seen }: HandFit,
  kind: keyof Hand,
  recentGapsMs: readonly number[],
): readonly number[] {
  // Between two SOS there is one word gap, which counts if it stands well out.
  if (kind === 'wordGapMs') {
    if (seen.letterGapMs.length < LEAST_GAPS) return [];
    return seen[kind].filter(
      (gapMs) =>
        gapMs > WIDEST_KIND * hand.letterGapMs && recentGapsMs.includes(gapMs),
    );
  }
  const few = kind.endsWith('GapMs') && seen[kind].length < LEAST_GAPS;
  return few ? [] : seen[kind];
}

/** Lengths that leave a wide space round a limit may well be of two kinds. */
function partedAt(limitMs: number, sortedMs: readonly number[]): boolean {
  const above = sortedMs.findIndex((lengthMs) => lengthMs >= limitMs);
  return above > 0 && sortedMs[above] >= CLEAR_STEP * sortedMs[above - 1];
}

function findFault(
  fit: HandFit,
  samples: readonly Sample[],
  limits: KeyLimits,
  reading: Reading,
  standing: RhythmFault | undefined,
): RhythmFault | undefined {
  const { gapsMs } = lengthsOf(samples.slice(-PRESSES.judged));
  const { deviations, atMost } = BOUND_TO_CROSS;
  const reach =
    samples.length <= PRESSES.judged
      ? Math.min(atMost, deviations * deviationOf(fit))
      : 0;
  const found = FAULTS.flatMap(([fault, kind, side, limit]) => {
    const ofGaps = limit !== 'dashFromMs';
    const seen = evidenceOf(fit, kind, gapsMs);
    if (seen.length === 0 || (ofGaps && reading === 'character')) return [];
    const over = side === 'over';
    const crosses = (lengthMs: number): boolean =>
      over ? lengthMs >= limits[limit] : lengthMs < limits[limit];
    const misread = shareOf(seen, crosses);
    const usualMs = mean(seen);
    const isHabit = (): boolean => {
      if (misread === 1 && ofGaps && over) {
        return !mayBeMeant(kind, usualMs, gapsMs, limits);
      }
      if (ofGaps && partedAt(limits[limit], seen)) return false;
      if (misread >= OFTEN) return true;
      if (misread > 0 || fault === standing) {
        return ratioOf(usualMs, limits[limit]) < NEAR_LIMIT;
      }
      const edgeMs = usualMs * (over ? 1 + reach : 1 - reach);
      return (
        seen.length > LEAST_GAPS && kind !== 'wordGapMs' && crosses(edgeMs)
      );
    };
    return isHabit() ? [{ fault, misread }] : [];
  });
  return found.sort((a, b) => b.misread - a.misread)[0]?.fault;
}

/**
 * Looks at a hand by its own rhythm, and says where the limits misread it.
 * Advice that is `standing` goes only once the hand is clear of the limit.
 */
export function adviseOn(
  samples: readonly Sample[],
  limits: KeyLimits,
  reading: Reading,
  standing: Advice | null,
): Advice | null {
  const adviceFor = (fit: HandFit | null): Advice | null => {
    const fault =
      fit && findFault(fit, samples, limits, reading, standing?.fault);
    return fault ? { fault, hand: fit.hand } : null;
  };
  const recent = fitHand(lengthsOf(samples.slice(-PRESSES.judged)));
  const readWell = recent !== null && adviceFor(recent) === null;
  const advice = readWell ? null : adviceFor(fitFurtherBack(samples, recent));
  if (advice) return advice;
  const last = samples.slice(-UNBROKEN_PRESSES);
  const unbroken =
    reading === 'text' &&
    last.length === UNBROKEN_PRESSES &&
    last.every(({ gapMs }) => gapMs < limits.letterFromMs);
  return unbroken ? { fault: 'lettersRunTogether', hand: null } : null;
}
