import { SENSITIVITY } from '@/core/decoder/sensitivity';
import { TIERS, type Tier } from '@/core/keying/tiers';
import { TONE_STYLES, type Voice } from '@/core/tone/styles';

import { oneOf, within, type Range, type Unchecked } from './range';

export interface Settings extends Voice {
  readonly tier: Tier;
  readonly playbackWpm: number;
  readonly farnsworth: boolean;
  readonly vibration: boolean;
  readonly volume: number;
  readonly sensitivity: number;
  /** Whether the key itself sounds. Prompts and playback always do. */
  readonly keySound: boolean;
  /** Dot and Dash buttons in place of the key, even with no screen reader. */
  readonly keyButtons: boolean;
}

export const SETTING_RANGES = {
  frequencyHz: { min: 400, max: 1000, step: 10, initial: 600 },
  playbackWpm: { min: 5, max: 40, step: 1, initial: 15 },
  volume: { min: 0, max: 1, step: 0.05, initial: 0.8 },
  sensitivity: { ...SENSITIVITY, step: 1, initial: SENSITIVITY.default },
} as const satisfies Record<string, Range>;

/** SQLite has no booleans, and returns 0 or 1. */
function flag(value: unknown, initial: boolean): boolean {
  return Boolean(oneOf([true, false, 1, 0], value, initial));
}

export function checkedSettings(stored: Unchecked<Settings>): Settings {
  return {
    toneStyle: oneOf(TONE_STYLES, stored.toneStyle, 'sine'),
    frequencyHz: within(SETTING_RANGES.frequencyHz, stored.frequencyHz),
    tier: oneOf(TIERS, stored.tier, 'standard'),
    playbackWpm: within(SETTING_RANGES.playbackWpm, stored.playbackWpm),
    farnsworth: flag(stored.farnsworth, false),
    vibration: flag(stored.vibration, true),
    volume: within(SETTING_RANGES.volume, stored.volume),
    sensitivity: within(SETTING_RANGES.sensitivity, stored.sensitivity),
    keySound: flag(stored.keySound, true),
    keyButtons: flag(stored.keyButtons, false),
  };
}

export const INITIAL_SETTINGS: Settings = checkedSettings({});
