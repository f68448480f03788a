import type { InferOutput } from 'valibot';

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
  volume: ranged(OUTPUT_RANGES.volume),
  /** The key's own sound and vibration. */
  keySound: flag(true),
  vibration: flag(true),
  /** Those of what the app plays: prompts, Playback and the Chart. */
  playSound: flag(true),
  playVibration: flag(false),
  /** The lights serve both. */
  screen: flag(false),
  torch: flag(false),
  /** The user has been told that the lights flash. */
  flashAccepted: flag(false),
  /** Looking for a torch puts it out, so one that was found is remembered. */
  torchFound: flag(false),
};

export type OutputSettings = {
  readonly [Name in keyof typeof OUTPUT_SETTINGS]: InferOutput<
    (typeof OUTPUT_SETTINGS)[Name]
  >;
};

/** The change that makes what the app plays audible again. */
export function soundRestored({
  volume,
}: OutputSettings): Partial<OutputSettings> {
  return { playSound: true, volume: volume || OUTPUT_RANGES.volume.initial };
}
