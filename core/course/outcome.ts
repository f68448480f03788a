import type {
  CharStat,
  LessonSession,
  Progress,
} from '@/core/records/progress';

import { localDateOf } from './calendar';
import { LAST_LEVEL } from './koch';
import { statFor } from './mastery';
import { passes, scoreOf, type Answer } from './scoring';
import { creditDay, streakOn } from './streak';

/** Everything that a finished lesson writes, as one unit. */
export interface LessonRecord {
  readonly session: LessonSession;
  readonly progress: Progress;
  /** The new totals of the characters that were asked. */
  readonly stats: readonly CharStat[];
}

export type Standing = 'failed' | 'unlocked' | 'passedAgain' | 'courseComplete';

export interface Outcome extends LessonRecord {
  readonly standing: Standing;
  readonly streakGrew: boolean;
}

interface PlayedLesson {
  readonly id: string;
  readonly startedAt: Date;
  readonly endedAt: Date;
  readonly level: number;
  readonly answers: readonly Answer[];
}

function standingOf(passed: boolean, level: number, reached: number): Standing {
  if (!passed) return 'failed';
  if (level === LAST_LEVEL) return 'courseComplete';
  return level < reached ? 'passedAgain' : 'unlocked';
}

function statsAfter(
  { answers, endedAt }: PlayedLesson,
  before: readonly CharStat[],
): CharStat[] {
  return [...new Set(answers.map(({ char }) => char))].map((char) => {
    const score = scoreOf(answers.filter((answer) => answer.char === char));
    const old = statFor(before, char);
    return {
      char,
      attempts: (old?.attempts ?? 0) + score.prompts,
      correct: (old?.correct ?? 0) + score.correct,
      lastSeen: endedAt.toISOString(),
    };
  });
}

/** A lesson belongs to the local day on which it ends. */
export function outcomeOf(
  lesson: PlayedLesson,
  before: Progress,
  stats: readonly CharStat[],
): Outcome {
  const { id, level, startedAt } = lesson;
  const score = scoreOf(lesson.answers);
  const today = localDateOf(lesson.endedAt);
  const standing = standingOf(passes(score.accuracy), level, before.level);
  const progress = {
    ...creditDay(before, today, score.xp),
    level: standing === 'unlocked' ? level + 1 : before.level,
  };
  return {
    session: { id, startedAt: startedAt.toISOString(), level, ...score },
    progress,
    stats: statsAfter(lesson, stats),
    standing,
    streakGrew: progress.streak > streakOn(before, today),
  };
}
