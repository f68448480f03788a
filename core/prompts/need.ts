import { DAY_MS, localDateOf } from '@/core/course/calendar';
import {
  ANSWERS_TO_BE_FAMILIAR,
  isDue,
  masteryOf,
  recentAccuracy,
  STRONG,
} from '@/core/course/mastery';
import type { CharStat } from '@/core/records/history';

/** Relative weights: a character is drawn in proportion to its need. */
const WEIGHT = {
  /** Not Strong yet. */
  learning: 1,
  /** So many times more, when every recent answer was wrong. */
  missed: 3,
  /** Added at first, and fading over its first answers. */
  unfamiliar: 3,
  /** Strong, and its interval has passed. */
  due: 2,
  /** Strong, and not due. Such characters only fill the gaps. */
  resting: 0.02,
} as const;

/** More than any record comes to in one sitting. */
const NEVER_ASKED = 40;

const SLOWEST_MS = 2 * STRONG.underMs;
const LONGEST_ABSENCE_DAYS = 7;

/** How much a character needs to be asked, from its record in one skill. */
export function needOf(stat: CharStat | undefined, now: Date): number {
  if (!stat) return NEVER_ASKED;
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
