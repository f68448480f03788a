import type { MorseMark } from '@/core/morse/table';
import { DASH_FROM_DOTS, dotMsAt, wpmAt } from '@/core/morse/timing';

import { TIER_WPM, tierDotMs, type Tier } from './tiers';

/** The usual lengths of one person's presses and silences. */
export interface Hand {
  readonly dotMs: number;
  readonly dashMs: number;
  /** Between the marks of one letter. */
  readonly markGapMs: number;
  readonly letterGapMs: number;
  readonly wordGapMs: number;
}

/** Where presses and silences change their meaning. */
export interface KeyLimits {
  /** The dot that the ideal pattern is drawn with. */
  readonly dotMs: number;
  readonly dashFromMs: number;
  readonly letterFromMs: number;
  readonly wordFromMs: number;
}

/** What a silence parts. */
export type Gap = 'mark' | 'letter' | 'word';

/** The settings that decide the limits. */
export interface Keying {
  readonly tier: Tier;
  readonly paddles?: boolean;
  readonly paddleWpm?: number | null;
  readonly hand?: Hand | null;
  readonly paddleHand?: Hand | null;
}

const GAP_FROM_DOTS = { letter: 2, word: 5 } as const;

function standardLimits(dotMs: number): KeyLimits {
  return {
    dotMs,
    dashFromMs: DASH_FROM_DOTS * dotMs,
    letterFromMs: GAP_FROM_DOTS.letter * dotMs,
    wordFromMs: GAP_FROM_DOTS.word * dotMs,
  };
}

/** A hand errs in proportion to a length, so the fair limit is a ratio's middle. */
export function limitBetween(shortMs: number, longMs: number): number {
  return Math.sqrt(shortMs * longMs);
}

export function handLimits(hand: Hand): KeyLimits {
  return {
    dotMs: hand.dotMs,
    dashFromMs: limitBetween(hand.dotMs, hand.dashMs),
    letterFromMs: limitBetween(hand.markGapMs, hand.letterGapMs),
    wordFromMs: limitBetween(hand.letterGapMs, hand.wordGapMs),
  };
}

export function paddleWpmOf({ tier, paddleWpm }: Keying): number {
  return paddleWpm ?? TIER_WPM[tier];
}

/** People pause differently on paddles, so each key keeps a hand of its own. */
export function handSettingOf({ paddles }: Keying): 'hand' | 'paddleHand' {
  return paddles ? 'paddleHand' : 'hand';
}

export function keyLimitsOf(keying: Keying): KeyLimits {
  const hand = keying[handSettingOf(keying)];
  if (!keying.paddles) {
    return hand ? handLimits(hand) : standardLimits(tierDotMs(keying.tier));
  }
  const standard = standardLimits(dotMsAt(paddleWpmOf(keying)));
  if (!hand) return standard;
  // Paddles time the marks. Only the pauses are the hand's, and keep to scale.
  const { letterFromMs, wordFromMs } = handLimits(hand);
  const scale = standard.dotMs / hand.markGapMs;
  return {
    ...standard,
    letterFromMs: letterFromMs * scale,
    wordFromMs: wordFromMs * scale,
  };
}

/** The speed of a run of dots, which is what limits the light. */
export function keyWpmOf(keying: Keying): number {
  return wpmAt(keyLimitsOf(keying).dotMs);
}

/** The largest ratio between a length in one set of limits and in the other. */
export function limitsApart(a: KeyLimits, b: KeyLimits): number {
  const names = Object.keys(a) as (keyof KeyLimits)[];
  return Math.max(...names.map((name) => ratioOf(a[name], b[name])));
}

/** The larger over the smaller. */
export function ratioOf(a: number, b: number): number {
  return Math.max(a / b, b / a);
}

export function classifyPress(lengthMs: number, limits: KeyLimits): MorseMark {
  return lengthMs < limits.dashFromMs ? '.' : '-';
}

export function classifyGap(lengthMs: number, limits: KeyLimits): Gap {
  if (lengthMs >= limits.wordFromMs) return 'word';
  return lengthMs >= limits.letterFromMs ? 'letter' : 'mark';
}
