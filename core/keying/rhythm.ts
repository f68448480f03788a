import {
  DASH_FROM_DOTS,
  endOf,
  lengthOf,
  patternSpans,
  wpmAt,
} from '@/core/morse/timing';

import type { KeyedLetter } from './keyer';
import { tierDotMs, TIERS, type Tier } from './tiers';

export type RhythmFault =
  | 'dotsReadAsDashes'
  | 'dashesReadAsDots'
  | 'lettersRunTogether'
  | 'lettersFallApart';

export interface RhythmHint {
  readonly fault: RhythmFault;
  /** The tier that would read this hand, if there is one. */
  readonly tier: Tier | null;
}

/** A habit is judged on this many presses: one slip is not worth a hint. */
const PRESSES_JUDGED = { least: 12, most: 20 } as const;
const LEAST_IN_GROUP = 3;
/** Misreading this share of a hand's dots, or of its dashes, is a habit. */
const MISSED_SHARE = 1 / 3;
/** Long and short count as two kinds when this far apart. */
const DISTINCT_RATIO = 1.7;
/** E and T are about a fifth of real text. */
const MOSTLY_SINGLE_MARKS = 0.8;
const LONGEST_PATTERN = 5;

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The speed inside the letters; the pauses between them do not count. */
export function measuredWpm(letters: readonly KeyedLetter[]): number | null {
  const keyedMs = sum(letters.map(({ presses }) => lengthOf(presses)));
  const dots = sum(
    letters.map(({ pattern }) => lengthOf(patternSpans(pattern, 1))),
  );
  return keyedMs > 0 ? wpmAt(keyedMs / dots) : null;
}

/** A hand's longer shorts and shorter longs, between which the tier's 2d must fall. */
interface Divide {
  readonly shortMs: number;
  readonly longMs: number;
}

function quantile(sorted: readonly number[], share: number): number {
  return sorted[Math.floor(sorted.length * share)];
}

function ascending(values: readonly number[]): number[] {
  return [...values].sort((a, b) => a - b);
}

/** Splits lengths at their widest step, if they are of two kinds at all. */
function divideOf(lengthsMs: readonly number[]): Divide | null {
  const sorted = ascending(lengthsMs);
  if (sorted.length < 2 * LEAST_IN_GROUP) return null;
  const stepAt = (index: number): number => sorted[index] / sorted[index - 1];
  let cut = LEAST_IN_GROUP;
  for (let index = cut; index <= sorted.length - LEAST_IN_GROUP; index++) {
    if (stepAt(index) > stepAt(cut)) cut = index;
  }
  const shortMs = quantile(sorted.slice(0, cut), 1 - MISSED_SHARE);
  const longMs = quantile(sorted.slice(cut), MISSED_SHARE);
  return longMs >= DISTINCT_RATIO * shortMs ? { shortMs, longMs } : null;
}

/** How far, as a ratio, 2d stays from both lengths. Under 1 it misreads them. */
function margin({ shortMs, longMs }: Divide, dotMs: number): number {
  const limitMs = DASH_FROM_DOTS * dotMs;
  return Math.min(limitMs / shortMs, longMs / limitMs);
}

function bestTier(divides: readonly (Divide | null)[]): Tier | null {
  const fit = (tier: Tier): number =>
    Math.min(
      ...divides.map((divide) =>
        divide ? margin(divide, tierDotMs(tier)) : Infinity,
      ),
    );
  const best = [...TIERS].sort((a, b) => fit(b) - fit(a))[0];
  return fit(best) > 1 ? best : null;
}

/** Looks at the hand by its own rhythm, and says where the tier misreads it. */
export function rhythmHint(
  keyed: readonly KeyedLetter[],
  tier: Tier,
): RhythmHint | null {
  const letters = keyed.filter(({ dotMs }) => dotMs === tierDotMs(tier));
  const presses = letters
    .flatMap((letter) => letter.presses)
    .slice(-PRESSES_JUDGED.most);
  if (presses.length < PRESSES_JUDGED.least) return null;
  const limitMs = DASH_FROM_DOTS * tierDotMs(tier);
  const marks = divideOf(presses.map((press) => press.durationMs));
  const gapsMs = presses
    .slice(1)
    .map((press, index) => press.startMs - endOf(presses[index]));
  // Letters from the Dot and Dash buttons all start at zero, and have no rhythm.
  if (gapsMs.some((gapMs) => gapMs < 0)) return null;
  const hint = (fault: RhythmFault, gaps: Divide | null): RhythmHint => {
    const best = marks || gaps ? bestTier([marks, gaps]) : null;
    return { fault, tier: best === tier ? null : best };
  };

  if (marks && marks.shortMs >= limitMs) return hint('dotsReadAsDashes', null);
  if (marks && marks.longMs < limitMs) return hint('dashesReadAsDots', null);

  const lengths = letters.map(({ pattern }) => pattern.length);
  const overlong = lengths.slice(-4).filter((n) => n > LONGEST_PATTERN);
  if (sum(overlong) >= PRESSES_JUDGED.least) {
    const gaps = divideOf(gapsMs.filter((gapMs) => gapMs < limitMs));
    return gaps
      ? hint('lettersRunTogether', gaps)
      : { fault: 'lettersRunTogether', tier: null };
  }

  const recent = lengths.slice(-PRESSES_JUDGED.least);
  const singles = recent.filter((length) => length === 1).length;
  if (singles < MOSTLY_SINGLE_MARKS * PRESSES_JUDGED.least) return null;
  const shortMs = quantile(ascending(gapsMs), 0.5);
  return hint('lettersFallApart', { shortMs, longMs: Infinity });
}
