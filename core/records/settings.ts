import * as v from 'valibot';

import { SENSITIVITY } from '@/core/decoder/sensitivity';

import { COURSE_SETTINGS } from './courseSettings';
import { ranged } from './fields';
import { KEY_SETTINGS } from './keySettings';
import { OUTPUT_RANGES, OUTPUT_SETTINGS } from './outputSettings';
import type { Range } from './range';

export const SETTING_RANGES = {
  ...OUTPUT_RANGES,
  sensitivity: { ...SENSITIVITY, step: 1, initial: SENSITIVITY.default },
} as const satisfies Record<string, Range>;

export const SettingsSchema = v.object({
  ...OUTPUT_SETTINGS,
  ...KEY_SETTINGS,
  ...COURSE_SETTINGS,
  sensitivity: ranged(SETTING_RANGES.sensitivity),
});

export type Settings = Readonly<v.InferOutput<typeof SettingsSchema>>;

export const INITIAL_SETTINGS: Settings = v.parse(SettingsSchema, {});
