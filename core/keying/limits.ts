import { DASH_FROM_DOTS } from '@/core/morse/timing';

import { tierDotMs, type Tier } from './tiers';

/** Where presses and silences change their meaning. */
export interface KeyLimits {
  /** The dot that the ideal pattern is drawn with. */
  readonly dotMs: number;
  readonly dashFromMs: number;
  readonly letterFromMs: number;
  readonly wordFromMs: number;
}

export function keyLimitsOf({ tier }: { readonly tier: Tier }): KeyLimits {
  const dotMs = tierDotMs(tier);
  return {
    dotMs,
    dashFromMs: DASH_FROM_DOTS * dotMs,
    letterFromMs: 2 * dotMs,
    wordFromMs: 5 * dotMs,
  };
}
