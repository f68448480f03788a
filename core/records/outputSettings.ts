import { TONE_STYLES } from '@/core/tone/styles';

import { choice, flag, ranged } from './fields';
import type { Range } from './range';

export const OUTPUT_RANGES = {
  frequencyHz: { min: 400, max: 1000, step: 10, initial: 600 },
  playbackWpm: { min: 5, max: 40, step: 1, initial: 15 },
  volume: { min: 0, max: 1, step: 0.05, initial: 0.8 },
} as const satisfies Record<string, Range>;

/** How the app signals. */
export const OUTPUT_SETTINGS = {
  toneStyle: choice(TONE_STYLES, 'sine'),
  frequencyHz: ranged(OUTPUT_RANGES.frequencyHz),
  playbackWpm: ranged(OUTPUT_RANGES.playbackWpm),
  farnsworth: flag(false),
  vibration: flag(true),
  volume: ranged(OUTPUT_RANGES.volume),
  /** Whether the key itself sounds. Prompts and playback always do. */
  keySound: flag(true),
};
