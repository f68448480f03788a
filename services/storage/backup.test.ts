import * as fc from 'fast-check';
import * as v from 'valibot';

import { backupFile, parseBackup } from '@/core/backup/file';
import { TOKENS } from '@/core/morse/table';
import { SettingsSchema } from '@/core/records/settings';
import { backupOf } from '@/test/backups';
import { openSqlDatabase } from '@/test/sqlDatabase';

import { migrate } from './database';
import { createSqlRepository } from './sqlRepository';

const ignore = async () => undefined;

async function holding(backup) {
  const database = await openSqlDatabase();
  await migrate(database);
  const repository = createSqlRepository(database);
  await repository.replaceAll(backup, ignore);
  return { database, repository };
}

const list = (fields, selector) =>
  fc.uniqueArray(fc.record(fields), { selector });
const count = fc.nat(1e6);
const level = fc.integer({ min: 1, max: 35 });
const share = fc.nat(48).map((right) => right / 48);
const token = fc.constantFrom(...TOKENS);
const skill = fc.constantFrom('echo', 'read', 'send');
const kind = fc.constantFrom(
  'lesson',
  'listen',
  'send',
  'copyWords',
  'sendWords',
);
const time = fc
  .nat(4e9)
  .map((seconds) => new Date(1000 * seconds).toISOString());
const date = time.map((iso) => iso.slice(0, 10));
const measured = fc.option(count.map((ms) => ms / 7));
const attempt = fc.record({
  token,
  skill,
  answered: fc.option(token),
  answerMs: measured,
  helped: fc.boolean(),
});
const anyBackup = fc.record({
  settings: fc
    .record({
      volume: share,
      frequencyHz: fc.nat(1000),
      farnsworth: fc.boolean(),
    })
    .map((fields) => v.parse(SettingsSchema, fields)),
  progress: fc.record({
    level,
    totalXp: count,
    streak: count,
    bestStreak: count,
    lastActiveDate: fc.option(date),
    xpToday: count,
  }),
  stats: list(
    {
      char: token,
      skill,
      attempts: fc.integer({ min: 50, max: 99 }),
      correct: fc.nat(50),
      lastSeen: time,
      recent: fc.array(fc.tuple(fc.option(token), measured)),
      medianMs: measured,
      reviewedOn: fc.option(date),
      intervalDays: count,
    },
    (stat) => stat.char + stat.skill,
  ),
  bests: list(
    { level, kind, accuracy: share },
    (best) => best.kind + best.level,
  ),
  days: list({ date, sessions: count }, (day) => day.date),
  messages: list(
    {
      id: fc.uuid(),
      text: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      source: fc.constantFrom('keyed', 'typed', 'received'),
      createdAt: time,
    },
    ({ id }) => id,
  ),
  sessions: list(
    {
      id: fc.uuid(),
      kind,
      practice: fc.boolean(),
      startedAt: time,
      endedAt: fc.option(time),
      level,
      prompts: count,
      correct: count,
      accuracy: share,
      xp: count,
      errors: fc.dictionary(token, count),
      overallWpm: fc.option(fc.nat(40)),
      attempts: fc.array(attempt),
    },
    ({ id }) => id,
  ),
});

it('carries any history through a file to another database, unchanged', async () => {
  const [from, to] = [await holding(backupOf(2)), await holding(backupOf(5))];
  await fc.assert(
    fc.asyncProperty(anyBackup, async (backup) => {
      await from.repository.replaceAll(backup, ignore);
      const { text } = backupFile(
        await from.repository.readAll(ignore),
        new Date(),
      );
      await to.repository.replaceAll(
        await parseBackup(new Blob([text]), ignore),
        ignore,
      );
      expect(await to.repository.readAll(ignore)).toEqual(backup);
      expect(await to.repository.messages(99)).toEqual(
        backup.messages.toReversed(),
      );
    }),
    { numRuns: 60 },
  );
});

it('covers every table, over many pages, with progress that only rises', async () => {
  const backup = backupOf(250);
  const { database, repository } = await holding(backupOf(0));
  const [written, read] = [[], []];
  await repository.replaceAll(backup, (done) => written.push(done));
  expect(await repository.readAll((done) => read.push(done))).toEqual(backup);
  for (const shares of [written, read]) {
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  }
  const rows = (sql) => database.getAllAsync(sql, []);
  for (const { name } of await rows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  ))
    expect([
      name,
      await rows(`SELECT 1 AS found FROM ${name} LIMIT 1`),
    ]).toEqual([name, [{ found: 1 }]]);
});

it('changes nothing when any one statement of an import fails', async () => {
  const [before, after] = [backupOf(2), backupOf(60, 5)];
  const { database, repository } = await holding(before);
  let failures = 0;
  for (; ; failures++) {
    database.failAt(failures);
    const [{ status }] = await Promise.allSettled([
      repository.replaceAll(after, ignore),
    ]);
    database.failAt(Infinity);
    if (status === 'fulfilled') break;
    expect(await repository.readAll(ignore)).toEqual(before);
  }
  expect(failures).toBeGreaterThan(2);
  expect(await repository.readAll(ignore)).toEqual(after);
});
