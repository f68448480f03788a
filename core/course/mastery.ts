import type { Token } from '@/core/morse/table';
import type { CharStat, Skill } from '@/core/records/history';

import { daysBetween, type LocalDate } from './calendar';
import { COURSE_CHARACTERS } from './curriculum';
import { passes } from './scoring';

export const MASTERIES = ['new', 'weak', 'fair', 'strong'] as const;

export type Mastery = (typeof MASTERIES)[number];

export const STRONG = { leastAnswers: 8, underMs: 1500 } as const;
const WEAK_UNDER = 0.7;

/** Eight right answers in one sitting are soon forgotten, so more are asked. */
export const ANSWERS_TO_BE_FAMILIAR = 20;

export type StatsByToken = ReadonlyMap<Token, CharStat>;

export function statsIn(
  stats: readonly CharStat[],
  skill: Skill,
): StatsByToken {
  return new Map(
    stats
      .filter((stat) => stat.skill === skill)
      .map((stat) => [stat.char, stat]),
  );
}

/** The share of the recent answers that were right. */
export function recentAccuracy(stat: CharStat | undefined): number | null {
  if (!stat || stat.recent.length === 0) return null;
  const right = stat.recent.filter(([answered]) => answered === stat.char);
  return right.length / stat.recent.length;
}

/** Null if none of the answers was timed. */
export function medianAnswerMs(recent: CharStat['recent']): number | null {
  const times = recent.flatMap(([, ms]) => ms ?? []).sort((a, b) => a - b);
  if (times.length === 0) return null;
  const middle = (times.length - 1) / 2;
  return (times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2;
}

export function masteryOf(stat: CharStat | undefined): Mastery {
  const accuracy = recentAccuracy(stat);
  if (!stat || accuracy === null) return 'new';
  if (accuracy < WEAK_UNDER) return 'weak';
  const strong =
    stat.recent.length >= STRONG.leastAnswers &&
    passes(accuracy) &&
    (medianAnswerMs(stat.recent) ?? 0) < STRONG.underMs;
  return strong ? 'strong' : 'fair';
}

/** A review dated in the future came from a wrong clock, and does not count. */
export function isDue(stat: CharStat | undefined, today: LocalDate): boolean {
  if (!stat?.reviewedOn) return false;
  const days = daysBetween(stat.reviewedOn, today);
  return days < 0 || days >= stat.intervalDays;
}

/** The letters and digits that are not Strong yet. */
export function leftToMaster(
  stats: readonly CharStat[],
  skill: Skill,
): Token[] {
  const byToken = statsIn(stats, skill);
  return COURSE_CHARACTERS.filter(
    (token) => masteryOf(byToken.get(token)) !== 'strong',
  );
}
