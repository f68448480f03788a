import { TIERS } from '@/core/keying/tiers';

import { choice, flag } from './fields';

/** How the key reads a hand. */
export const KEY_SETTINGS = {
  tier: choice(TIERS, 'standard'),
  /** Dot and Dash buttons in place of the key, even with no screen reader. */
  keyButtons: flag(false),
};
