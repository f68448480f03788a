import type {
  Attempt,
  CharStat,
  ExerciseKind,
  LevelBest,
  PracticeDay,
  Session,
} from '@/core/records/history';
import { NO_PROGRESS, type Progress } from '@/core/records/progress';

/** How much of each growing list the screens need. */
export const KEPT = { sessions: 10, copies: 30, days: 112 } as const;

/** Where a learner stands. Its size is bounded, however long the history. */
export interface Course {
  readonly progress: Progress;
  readonly stats: readonly CharStat[];
  readonly bests: readonly LevelBest[];
  /** Newest first, like the two lists below. */
  readonly sessions: readonly Session[];
  /** The sessions of copied Words. */
  readonly copies: readonly Session[];
  readonly days: readonly PracticeDay[];
}

export const NO_COURSE: Course = {
  progress: NO_PROGRESS,
  stats: [],
  bests: [],
  sessions: [],
  copies: [],
  days: [],
};

/** Everything that a finished exercise writes, as one unit. */
export interface SessionRecord {
  readonly session: Session;
  readonly attempts: readonly Attempt[];
  readonly progress: Progress;
  /** The new sums of the characters that were asked. */
  readonly stats: readonly CharStat[];
  /** Null unless the session set a new best. */
  readonly best: LevelBest | null;
  readonly day: PracticeDay;
}

/** Null if the exercise was never finished at that level. */
export function bestAt(
  { bests }: Course,
  level: number,
  kind: ExerciseKind,
): number | null {
  const best = bests.find((row) => row.level === level && row.kind === kind);
  return best?.accuracy ?? null;
}

/** Puts `added` first, each in place of the row with its key. */
function replacing<Row>(
  rows: readonly Row[],
  added: readonly Row[],
  keyOf: (row: Row) => string,
): Row[] {
  const keys = new Set(added.map(keyOf));
  return [...added, ...rows.filter((row) => !keys.has(keyOf(row)))];
}

export function courseAfter(course: Course, record: SessionRecord): Course {
  const { session, progress, stats, best, day } = record;
  const withSession = (list: 'sessions' | 'copies'): Session[] =>
    replacing(course[list], [session], ({ id }) => id).slice(0, KEPT[list]);
  return {
    progress,
    stats: replacing(course.stats, stats, (row) => row.skill + row.char),
    bests: replacing(
      course.bests,
      best ? [best] : [],
      (row) => row.kind + row.level,
    ),
    sessions: withSession('sessions'),
    copies:
      session.kind === 'copyWords' ? withSession('copies') : course.copies,
    days: replacing(course.days, [day], ({ date }) => date)
      .sort((a, b) => (a.date < b.date ? 1 : -1))
      .slice(0, KEPT.days),
  };
}
