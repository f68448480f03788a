import * as v from 'valibot';

import { LAST_LEVEL } from '@/core/course/curriculum';

import { count, localDate, orNull, ranged, type Field } from './fields';

export const level: Field<number> = ranged({
  min: 1,
  max: LAST_LEVEL,
  step: 1,
  initial: 1,
});

export const ProgressSchema = v.object({
  level,
  totalXp: count,
  streak: count,
  bestStreak: count,
  lastActiveDate: orNull(localDate),
  /** The XP earned on `lastActiveDate`. */
  xpToday: count,
});

export type Progress = Readonly<v.InferOutput<typeof ProgressSchema>>;

export const NO_PROGRESS: Progress = v.parse(ProgressSchema, {});
