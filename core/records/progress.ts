import { isLocalDate, type LocalDate } from '@/core/course/calendar';
import { LAST_LEVEL } from '@/core/course/koch';
import { isCharacter } from '@/core/morse/table';

import { COUNT, within, type Range, type Unchecked } from './range';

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

const LEVEL: Range = { min: 1, max: LAST_LEVEL, step: 1, initial: 1 };
const SHARE: Range = { min: 0, max: 1, step: 0.01, initial: 0 };

export function checkedProgress(stored: Unchecked<Progress>): Progress {
  const { lastActiveDate } = stored;
  return {
    level: within(LEVEL, stored.level),
    totalXp: within(COUNT, stored.totalXp),
    streak: within(COUNT, stored.streak),
    bestStreak: within(COUNT, stored.bestStreak),
    lastActiveDate: isLocalDate(lastActiveDate) ? lastActiveDate : null,
    xpToday: within(COUNT, stored.xpToday),
  };
}

export const NO_PROGRESS: Progress = checkedProgress({});

export function checkedSession(
  stored: Unchecked<LessonSession>,
): LessonSession {
  return {
    id: String(stored.id),
    startedAt: String(stored.startedAt),
    level: within(LEVEL, stored.level),
    prompts: within(COUNT, stored.prompts),
    correct: within(COUNT, stored.correct),
    accuracy: within(SHARE, stored.accuracy),
    xp: within(COUNT, stored.xp),
    errors: Object.fromEntries(
      Object.entries(stored.errors ?? {})
        .filter(([char]) => isCharacter(char))
        .map(([char, count]) => [char, within(COUNT, count)]),
    ),
  };
}

export function checkedStat(stored: Unchecked<CharStat>): CharStat {
  const attempts = within(COUNT, stored.attempts);
  return {
    char: String(stored.char),
    attempts,
    correct: within({ ...COUNT, max: attempts }, stored.correct),
    lastSeen: String(stored.lastSeen),
  };
}
