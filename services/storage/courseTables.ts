import { KEPT, type Course, type SessionRecord } from '@/core/course/course';
import {
  CharStatSchema,
  LevelBestSchema,
  PracticeDaySchema,
  SessionSchema,
} from '@/core/records/history';
import { NO_PROGRESS, ProgressSchema } from '@/core/records/progress';

import type { Database } from './database';
import { putRecords, selectRecords } from './rows';

const COURSE_TABLES = [
  'Progress',
  'LessonSession',
  'Attempt',
  'CharStat',
  'LevelBest',
  'PracticeDay',
];

/** Reads only sums and the ends of lists, so a long history costs nothing. */
export async function readCourse(database: Database): Promise<Course> {
  const [[progress = NO_PROGRESS], stats, bests, sessions, copies, days] =
    await Promise.all([
      selectRecords(database, ProgressSchema, 'SELECT * FROM Progress'),
      selectRecords(
        database,
        CharStatSchema,
        'SELECT * FROM CharStat ORDER BY char, skill',
      ),
      selectRecords(
        database,
        LevelBestSchema,
        'SELECT * FROM LevelBest ORDER BY level, kind',
      ),
      selectRecords(
        database,
        SessionSchema,
        'SELECT * FROM LessonSession ORDER BY seq DESC LIMIT ?',
        KEPT.sessions,
      ),
      selectRecords(
        database,
        SessionSchema,
        `SELECT * FROM LessonSession WHERE kind = 'copyWords'
        ORDER BY seq DESC LIMIT ?`,
        KEPT.copies,
      ),
      selectRecords(
        database,
        PracticeDaySchema,
        'SELECT * FROM PracticeDay ORDER BY date DESC LIMIT ?',
        KEPT.days,
      ),
    ]);
  return { progress, stats, bests, sessions, copies, days };
}

/** To be run in a transaction. A session that is there already is left alone. */
export async function writeSession(
  database: Database,
  { session, attempts, progress, stats, best, day }: SessionRecord,
): Promise<void> {
  const [{ stored, seq }] = await database.getAllAsync(
    `SELECT EXISTS (SELECT 1 FROM LessonSession WHERE id = ?) AS stored,
      1 + coalesce((SELECT max(seq) FROM LessonSession), 0) AS seq`,
    [session.id],
  );
  if (stored) return;
  await putRecords(database, 'LessonSession', [{ seq, ...session }]);
  await putRecords(
    database,
    'Attempt',
    attempts.map((attempt, position) => ({
      sessionSeq: seq,
      position,
      ...attempt,
    })),
  );
  await putRecords(database, 'CharStat', stats);
  await putRecords(database, 'LevelBest', best ? [best] : []);
  await putRecords(database, 'PracticeDay', [day]);
  await putRecords(database, 'Progress', [{ id: 1, ...progress }]);
}

/** To be run in a transaction. */
export function clearCourse(database: Database): Promise<void> {
  return database.execAsync(
    COURSE_TABLES.map((table) => `DELETE FROM ${table};`).join(''),
  );
}
