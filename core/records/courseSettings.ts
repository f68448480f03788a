import * as v from 'valibot';

import { FARNSWORTH_WPM } from '@/core/morse/timing';

import { choice, flag, orNull, ranged, token } from './fields';
import type { Range } from './range';

export const SPEED_RANGES = {
  wpm: { min: 10, max: 40, step: 1, initial: 15 },
  overallWpm: { min: 4, max: 40, step: 1, initial: FARNSWORTH_WPM },
} as const satisfies Record<string, Range>;

const SpeedSchema = v.object({
  /** The speed inside a character. */
  wpm: ranged(SPEED_RANGES.wpm),
  /** The speed with the pauses counted. */
  overallWpm: ranged(SPEED_RANGES.overallWpm),
});

export type Speed = Readonly<v.InferOutput<typeof SpeedSchema>>;

export const PRACTICE_KINDS = [
  'listen',
  'send',
  'copyWords',
  'sendWords',
] as const;

/** How the exercises run. Null stands until the learner first chooses. */
export const COURSE_SETTINGS = {
  wordsSpeed: orNull(SpeedSchema),
  practiceKind: choice(PRACTICE_KINDS, 'listen'),
  practiceTokens: orNull<readonly v.InferOutput<typeof token>[]>(
    v.array(token),
  ),
  practiceSpeed: orNull(SpeedSchema),
  /** The learner says that a screen reader is on, where the app cannot tell. */
  screenReader: flag(false),
};
