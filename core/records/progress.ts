import * as v from 'valibot';

import { isLocalDate, type LocalDate } from '@/core/course/calendar';
import { LAST_LEVEL } from '@/core/course/koch';
import { isToken } from '@/core/morse/table';

import { count, orNull, ranged, text } from './fields';

export interface Progress {
  readonly level: number;
  readonly totalXp: number;
  readonly streak: number;
  readonly bestStreak: number;
  readonly lastActiveDate: LocalDate | null;
  /** The XP earned on `lastActiveDate`. */
  readonly xpToday: number;
}

export interface LessonSession {
  readonly id: string;
  readonly startedAt: string;
  readonly level: number;
  readonly prompts: number;
  readonly correct: number;
  /** From 0 to 1. */
  readonly accuracy: number;
  readonly xp: number;
  /** How often each character was missed. */
  readonly errors: Readonly<Record<string, number>>;
}

export interface CharStat {
  readonly char: string;
  readonly attempts: number;
  readonly correct: number;
  readonly lastSeen: string;
}

const level = ranged({ min: 1, max: LAST_LEVEL, step: 1, initial: 1 });

export const ProgressSchema = v.object({
  level,
  totalXp: count,
  streak: count,
  bestStreak: count,
  lastActiveDate: orNull(v.custom<LocalDate>(isLocalDate)),
  xpToday: count,
});

export const NO_PROGRESS: Progress = v.parse(ProgressSchema, {});

export const SessionSchema = v.object({
  id: text,
  startedAt: text,
  level,
  prompts: count,
  correct: count,
  accuracy: ranged({ min: 0, max: 1, step: 0.01, initial: 0 }),
  xp: count,
  errors: v.pipe(
    v.record(v.string(), count),
    v.transform((errors) =>
      Object.fromEntries(
        Object.entries(errors).filter(([char]) => isToken(char)),
      ),
    ),
  ),
});

export const CharStatSchema = v.pipe(
  v.object({ char: text, attempts: count, correct: count, lastSeen: text }),
  v.transform((stat) => ({
    ...stat,
    correct: Math.min(stat.correct, stat.attempts),
  })),
);
