import { DAY_MS, localDateOf } from '@/core/course/calendar';
import {
  ANSWERS_TO_BE_FAMILIAR,
  isDue,
  masteryOf,
  recentAccuracy,
  STRONG,
} from '@/core/course/mastery';
import type { CharStat } from '@/core/records/history';

/** Relative weights: a character is drawn in proportion to their sum. */
const WEIGHT = {
  /** Not Strong yet. */
  learning: 1,
  /** When every recent answer was wrong. */
  missed: 3,
  /** When it was never asked. This fades over its first answers. */
  unfamiliar: 3,
  /** Strong, and its interval has passed. */
  due: 2,
  /** Strong, and not due. Such characters only fill the gaps. */
  resting: 0.02,
} as const;

const SLOWEST_MS = 2 * STRONG.underMs;
const LONGEST_ABSENCE_DAYS = 7;

/** How much a character needs to be asked, from its record in one skill. */
export function needOf(stat: CharStat | undefined, now: Date): number {
  if (!stat) return WEIGHT.learning + WEIGHT.unfamiliar;
  // The first release kept only the totals.
  const accuracy =
    recentAccuracy(stat) ?? stat.correct / Math.max(1, stat.attempts);
  const unfamiliar = Math.max(0, 1 - stat.attempts / ANSWERS_TO_BE_FAMILIAR);
  const state =
    masteryOf(stat) !== 'strong'
      ? 'learning'
      : isDue(stat, localDateOf(now))
        ? 'due'
        : 'resting';
  const slowness =
    Math.min(SLOWEST_MS, stat.medianMs ?? STRONG.underMs) / SLOWEST_MS;
  const absentDays = (now.getTime() - Date.parse(stat.lastSeen)) / DAY_MS || 0;
  const absence = Math.min(1, Math.abs(absentDays) / LONGEST_ABSENCE_DAYS);
  return (
    (WEIGHT[state] + WEIGHT.unfamiliar * unfamiliar) *
    (1 + WEIGHT.missed * (1 - accuracy)) *
    (0.5 + slowness) *
    (1 + 2 * absence)
  );
}
