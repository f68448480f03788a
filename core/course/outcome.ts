import type { Token } from '@/core/morse/table';

import { localDateOf } from './calendar';
import { statsAfter } from './charStats';
import { bestAt, type Course, type SessionRecord } from './course';
import { LAST_LEVEL } from './curriculum';
import { masteryOf, statsIn } from './mastery';
import { FORMS, type Plan } from './plan';
import { attemptsOf, passes, scoreOf, type Answer } from './scoring';
import { creditDay, streakOn } from './streak';

type Standing =
  'failed' | 'passed' | 'unlocked' | 'passedAgain' | 'allUnlocked';

export interface Outcome extends SessionRecord {
  readonly plan: Plan;
  readonly standing: Standing;
  readonly streakGrew: boolean;
  /** The characters that this exercise made Strong. */
  readonly mastered: readonly Token[];
}

interface Played {
  readonly id: string;
  readonly plan: Plan;
  readonly startedAt: Date;
  readonly endedAt: Date;
  readonly overallWpm: number;
  readonly answers: readonly Answer[];
}

function standingOf(passed: boolean, plan: Plan, reached: number): Standing {
  if (!passed) return 'failed';
  if (plan.kind !== 'lesson') return 'passed';
  if (plan.level === LAST_LEVEL) return 'allUnlocked';
  return plan.level < reached ? 'passedAgain' : 'unlocked';
}

/** An exercise belongs to the local day on which it ends. */
export function outcomeOf(played: Played, course: Course): Outcome {
  const { id, plan, startedAt, endedAt, answers } = played;
  const { kind, level } = plan;
  const { skill } = FORMS[kind];
  const practice = plan.picked !== undefined;
  const score = scoreOf(answers);
  const today = localDateOf(endedAt);
  const reached = course.progress.level;
  const standing = standingOf(passes(score.accuracy), plan, reached);
  const progress = {
    ...creditDay(course.progress, today, score.xp),
    level: standing === 'unlocked' ? level + 1 : reached,
  };
  const attempts = attemptsOf(answers, skill);
  const before = statsIn(course.stats, skill);
  const stats = [...statsAfter(before, attempts, endedAt).values()].filter(
    (stat) => stat !== before.get(stat.char),
  );
  const isBest =
    !practice && score.accuracy > (bestAt(course, level, kind) ?? -1);
  const earlierToday = course.days.find(({ date }) => date === today);
  return {
    session: {
      id,
      kind,
      practice,
      startedAt: startedAt.toISOString(),
      endedAt: endedAt.toISOString(),
      level,
      ...score,
      overallWpm: kind === 'copyWords' ? played.overallWpm : null,
    },
    attempts,
    progress,
    stats,
    best: isBest ? { level, kind, accuracy: score.accuracy } : null,
    day: { date: today, sessions: (earlierToday?.sessions ?? 0) + 1 },
    plan,
    standing,
    streakGrew: progress.streak > streakOn(course.progress, today),
    mastered: stats
      .filter((stat) => skill !== 'echo' && masteryOf(stat) === 'strong')
      .map(({ char }) => char)
      .filter((token) => masteryOf(before.get(token)) !== 'strong'),
  };
}
