import * as v from 'valibot';

import { keptApart } from '@/core/keying/hand/follow';
import { IAMBIC_MODES } from '@/core/keying/iambic';
import { TIER_WPM, TIERS } from '@/core/keying/tiers';

import { choice, flag, orNull, ranged } from './fields';
import type { Range } from './range';

export const PADDLE_WPM = {
  min: 10,
  max: 40,
  step: 1,
  initial: TIER_WPM.standard,
} as const satisfies Range;

const lengthMs = v.pipe(v.number(), v.minValue(1), v.maxValue(60_000));

const hand = v.pipe(
  v.object({
    dotMs: lengthMs,
    dashMs: lengthMs,
    markGapMs: lengthMs,
    letterGapMs: lengthMs,
    wordGapMs: lengthMs,
  }),
  v.transform(keptApart),
);

/** How the key reads a hand. */
export const KEY_SETTINGS = {
  tier: choice(TIERS, 'standard'),
  /** Dot and Dash buttons in place of the key, even with no screen reader. */
  keyButtons: flag(false),
  /** What "Match my hand" fitted. Null leaves the tier's limits in force. */
  hand: orNull(hand),
  paddles: flag(false),
  paddleHand: orNull(hand),
  /** Null follows the tier. */
  paddleWpm: orNull(ranged(PADDLE_WPM)),
  iambicMode: choice(IAMBIC_MODES, 'A'),
  /** Dashes on the left. */
  paddlesSwapped: flag(false),
};
