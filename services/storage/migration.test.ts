import { readFileSync } from 'node:fs';

import { localDateOf } from '@/core/course/calendar';
import { finishLesson } from '@/test/lessons';
import { openSqlDatabase } from '@/test/sqlDatabase';

import { migrate } from './database';
import { createSqlRepository } from './sqlRepository';

const openFormat1 = () =>
  openSqlDatabase(readFileSync('test/fixtures/version-1.db'));

/** The version, the schema and every row. */
function dump({ sqlite }) {
  const [schema] = sqlite.exec('SELECT type, name, sql FROM sqlite_master');
  const tables = schema.values.filter(([type]) => type === 'table');
  return [
    sqlite.exec('PRAGMA user_version'),
    schema,
    tables.map(([, name]) => sqlite.exec(`SELECT * FROM ${name}`)),
  ];
}

it('opens format 1 with all that release 1.0.0 read from it', async () => {
  const [settings, { progress, stats, sessions, highestPlayed }, messages] =
    JSON.parse(readFileSync('test/fixtures/version-1.json', 'utf8'));
  const database = await openFormat1();
  await migrate(database);
  const repository = createSqlRepository(database);
  expect(await repository.settings()).toMatchObject(settings);
  expect(await repository.messages(99)).toMatchObject(messages);
  const course = await repository.course();
  expect(course).toMatchObject({
    progress,
    stats: stats.map((stat) => ({ ...stat, skill: 'echo' })),
    sessions: sessions.map((session) => ({ ...session, kind: 'lesson' })),
    bests: [{ level: highestPlayed, kind: 'lesson', accuracy: 0.95 }],
  });
  expect(
    course.days.flatMap((day) => Array(day.sessions).fill(day.date)),
  ).toEqual(sessions.map(({ startedAt }) => localDateOf(new Date(startedAt))));

  await repository.saveSession(finishLesson({ course }));
  expect((await repository.course()).stats).toMatchObject([
    { char: 'K', attempts: 30, correct: 26 },
    { char: 'M', attempts: 30, correct: 28 },
  ]);
});

it('leaves format 1 intact when any statement of the migration fails', async () => {
  const database = await openFormat1();
  const before = dump(database);
  let failures = 0;
  for (; ; failures++) {
    database.failAt(failures);
    const error = await migrate(database).then(() => null, String);
    if (!error) break;
    expect(error).toMatch(/disk I.O error|cannot rollback/);
    expect(dump(database)).toEqual(before);
  }
  expect(failures).toBeGreaterThan(10);
  expect(dump(database)[0][0].values).toEqual([[2]]);
});

it('opens format 2 with every record that it was filled from', async () => {
  const { app, version, exportedAt, ...records } = JSON.parse(
    readFileSync('test/fixtures/backup-1.json', 'utf8'),
  );
  const database = await openSqlDatabase(
    readFileSync('test/fixtures/version-2.db'),
  );
  expect(await migrate(database)).toBe(true);
  expect(
    await createSqlRepository(database).readAll(async () => undefined),
  ).toMatchObject(records);
});
