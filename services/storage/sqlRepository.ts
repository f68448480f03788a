import * as v from 'valibot';

import { SavedMessageSchema } from '@/core/records/message';
import {
  CharStatSchema,
  ProgressSchema,
  SessionSchema,
} from '@/core/records/progress';
import { SettingsSchema } from '@/core/records/settings';
import { createSerialQueue } from '@/services/serialQueue';

import type { Database, Row, SqlValue } from './database';
import { RECENT_SESSIONS, type Course, type Repository } from './repository';

const RECENT_SESSIONS_SQL = `
  SELECT *, iif(json_valid(errors), errors, '{}') AS errorsJson,
    (SELECT max(level) FROM LessonSession) AS highestPlayed
  FROM LessonSession ORDER BY seq DESC LIMIT ${RECENT_SESSIONS}`;

export function createSqlRepository(database: Database): Repository {
  // Overlapping transactions on the one connection would break each other.
  const queued = createSerialQueue();

  const select = (sql: string, ...params: SqlValue[]): Promise<Row[]> =>
    database.getAllAsync(sql, params);

  /** Column names come from our own records' fields; values are bound. */
  async function put(table: string, rows: readonly object[]): Promise<void> {
    const columns = Object.keys(rows[0]);
    const slots = `(${columns.map(() => '?').join()})`;
    await database.runAsync(
      `REPLACE INTO ${table} (${columns.join()})
      VALUES ${rows.map(() => slots).join()}`,
      rows.flatMap((row) => Object.values(row) as SqlValue[]),
    );
  }

  async function readCourse(): Promise<Course> {
    const [[progress = {}], stats, sessions] = await Promise.all([
      select('SELECT * FROM Progress'),
      select('SELECT * FROM CharStat ORDER BY char'),
      select(RECENT_SESSIONS_SQL),
    ]);
    return {
      progress: v.parse(ProgressSchema, progress),
      stats: v.parse(v.array(CharStatSchema), stats),
      sessions: sessions.map((row) =>
        v.parse(SessionSchema, {
          ...row,
          errors: JSON.parse(String(row.errorsJson)),
        }),
      ),
      highestPlayed: Number(sessions[0]?.highestPlayed) || 0,
    };
  }

  /** Reads back before it commits, so what is shown is never behind the file. */
  const changeCourse = (change: () => Promise<void>): Promise<Course> =>
    queued(async () => {
      let course!: Course;
      await database.withTransactionAsync(async () => {
        await change();
        course = await readCourse();
      });
      return course;
    });

  return {
    settings: () =>
      queued(async () => {
        const [row = {}] = await select('SELECT * FROM Settings');
        return v.parse(SettingsSchema, row);
      }),

    saveSettings: (settings) =>
      queued(() => put('Settings', [{ id: 1, ...settings }])),

    course: () => queued(readCourse),

    saveLesson: ({ session, progress, stats }) =>
      changeCourse(async () => {
        const errors = JSON.stringify(session.errors);
        await put('LessonSession', [{ ...session, errors }]);
        await put('CharStat', stats);
        await put('Progress', [{ id: 1, ...progress }]);
      }),

    resetCourse: () =>
      changeCourse(async () => {
        for (const table of ['Progress', 'LessonSession', 'CharStat']) {
          await database.execAsync(`DELETE FROM ${table}`);
        }
      }),

    messages: (count) =>
      queued(async () => {
        const sql = 'SELECT * FROM SavedMessage ORDER BY seq DESC LIMIT ?';
        return v.parse(v.array(SavedMessageSchema), await select(sql, count));
      }),

    addMessage: (message) => queued(() => put('SavedMessage', [message])),

    deleteMessage: (id) =>
      queued(async () => {
        await database.runAsync('DELETE FROM SavedMessage WHERE id = ?', [id]);
      }),
  };
}
