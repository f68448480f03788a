import type { Token } from '@/core/morse/table';
import type { Attempt, CharStat } from '@/core/records/history';

import { localDateOf, type LocalDate } from './calendar';
import { isDue, masteryOf, medianAnswerMs, type StatsByToken } from './mastery';

const ANSWERS_KEPT = 10;

/** The days that a Strong character rests, after each review without a miss. */
const INTERVALS_DAYS = [1, 3, 7, 16, 35, 75];

/** A character that had to be shown was not known, however it was then keyed. */
function recalled({ answered, helped, skill }: Attempt): Token | null {
  return helped && skill === 'send' ? null : answered;
}

export function wasMissed(attempt: Attempt): boolean {
  return recalled(attempt) !== attempt.token;
}

function scheduleReview(
  stat: CharStat,
  missed: boolean,
  today: LocalDate,
): CharStat {
  if (masteryOf(stat) !== 'strong') {
    return { ...stat, reviewedOn: null, intervalDays: 0 };
  }
  if (stat.reviewedOn && !missed && !isDue(stat, today)) return stat;
  const restedDays = missed ? 0 : stat.intervalDays;
  const intervalDays =
    INTERVALS_DAYS.find((days) => days > restedDays) ?? restedDays;
  return { ...stat, reviewedOn: today, intervalDays };
}

function statAfter(
  before: CharStat | undefined,
  attempt: Attempt,
  lastSeen: string,
): CharStat {
  const { token, skill, answered, answerMs } = attempt;
  const recent: CharStat['recent'] = [
    ...(before?.recent.slice(1 - ANSWERS_KEPT) ?? []),
    [recalled(attempt), answerMs],
  ];
  return {
    char: token,
    skill,
    attempts: (before?.attempts ?? 0) + 1,
    correct: (before?.correct ?? 0) + Number(answered === token),
    lastSeen,
    recent,
    medianMs: medianAnswerMs(recent) ?? before?.medianMs ?? null,
    reviewedOn: before?.reviewedOn ?? null,
    intervalDays: before?.intervalDays ?? 0,
  };
}

/** One skill's sums, with these attempts added. */
export function statsAfter(
  before: StatsByToken,
  attempts: readonly Attempt[],
  now: Date,
): StatsByToken {
  const stats = new Map(before);
  const [lastSeen, today] = [now.toISOString(), localDateOf(now)];
  for (const attempt of attempts) {
    const stat = statAfter(stats.get(attempt.token), attempt, lastSeen);
    stats.set(attempt.token, scheduleReview(stat, wasMissed(attempt), today));
  }
  return stats;
}
