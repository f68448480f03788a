import { NO_COURSE } from '@/core/course/course';
import { INITIAL_SETTINGS } from '@/core/records/settings';
import { finishLesson } from '@/test/lessons';
import { createMemoryRepository } from '@/test/memoryRepository';
import { openSqlDatabase } from '@/test/sqlDatabase';

import { migrate } from './database';
import { createSqlRepository } from './sqlRepository';

const message = (id, text = id) => ({
  id,
  text,
  source: 'typed',
  createdAt: '2027-01-06T12:00:00.000Z',
});
const CHANGED = {
  ...INITIAL_SETTINGS,
  toneStyle: 'buzz',
  farnsworth: true,
  vibration: false,
  volume: 0.35,
};
const everything = async (repository) => [
  await repository.settings(),
  await repository.course(),
  await repository.messages(99),
];

async function openSql(bytes) {
  const database = await openSqlDatabase(bytes);
  expect(await migrate(database)).toBe(true);
  return { database, repository: createSqlRepository(database) };
}

describe.each([
  ['in memory', async () => createMemoryRepository()],
  ['in SQLite', async () => (await openSql()).repository],
])('the repository %s', (_, open) => {
  it('starts with the defaults', async () => {
    expect(await everything(await open())).toMatchObject([
      {
        toneStyle: 'sine',
        frequencyHz: 600,
        tier: 'standard',
        playbackWpm: 15,
        farnsworth: false,
        vibration: true,
        volume: 0.8,
        sensitivity: 5,
        keySound: true,
        keyButtons: false,
      },
      NO_COURSE,
      [],
    ]);
  });

  it('keeps a whole lesson, once however often it is saved', async () => {
    const repository = await open();
    const record = finishLesson({ kind: 'copyWords', wrong: 1 });
    const { session, progress, stats, best, day } = record;
    await Promise.all([1, 2].map(() => repository.saveSession(record)));
    expect(await repository.course()).toEqual({
      progress,
      stats,
      sessions: [session],
      copies: [session],
      bests: [best],
      days: [day],
    });
  });

  it('lists the last 10 sessions in the order played, whatever the clock said', async () => {
    const repository = await open();
    for (let i = 0; i < 12; i++) {
      await repository.saveSession(
        finishLesson({
          id: `${i}`,
          level: i === 0 ? 4 : 1,
          startedAt: new Date(2027, 0, 20 - i),
        }),
      );
    }
    const { sessions, bests } = await repository.course();
    expect(sessions.map(({ id }) => id).join()).toBe('11,10,9,8,7,6,5,4,3,2');
    expect(bests.map(({ level }) => level).sort()).toEqual([1, 4]);
  });

  it('keeps messages unchanged, newest first, and deletes one', async () => {
    const repository = await open();
    const awkward = message(
      'c',
      `'); DROP TABLE SavedMessage; -- "ñ" ? $1 \n\t👍🏽 `,
    );
    for (const item of [message('a'), message('b', '007'), awkward])
      await repository.addMessage(item);
    expect(await repository.messages(2)).toEqual([
      awkward,
      message('b', '007'),
    ]);
    await repository.deleteMessage('b');
    expect(await repository.messages(9)).toEqual([awkward, message('a')]);
  });

  it('makes one row of the same text saved twice in a row', async () => {
    const repository = await open();
    const saves = ['SOS', 'SOS', 'CQ', 'SOS'].map((text, id) =>
      message(`${id}`, text),
    );
    await Promise.all(saves.map(repository.addMessage));
    expect(await repository.messages(9)).toEqual([
      saves[3],
      saves[2],
      saves[0],
    ]);
  });

  it('puts a deleted message back in its place, and over no other', async () => {
    const repository = await open();
    const ids = async () => (await repository.messages(9)).map(({ id }) => id);
    for (const id of 'abc') await repository.addMessage(message(id));
    await repository.restoreMessage(await repository.deleteMessage('b'));
    expect(await ids()).toEqual(['c', 'b', 'a']);
    const newest = await repository.deleteMessage('c');
    expect(await repository.deleteMessage('c')).toBeNull();
    await repository.addMessage(message('d'));
    await repository.restoreMessage(newest);
    expect((await ids()).sort()).toEqual([...'abcd']);
  });

  it('resets the course, and keeps settings and messages', async () => {
    const repository = await open();
    await repository.saveSettings(CHANGED);
    await repository.addMessage(message('a'));
    const before = await everything(repository);
    await repository.saveSession(finishLesson());
    await repository.resetCourse();
    expect(await everything(repository)).toEqual(before);
    expect(before[0]).toEqual(CHANGED);
  });
});

describe('SQLite', () => {
  it.each([
    [
      'saveSession',
      finishLesson({ id: 'two', wrong: 4, before: { totalXp: 5 } }),
    ],
    ['resetCourse', undefined],
    ['saveSettings', CHANGED],
    ['addMessage', message('b')],
    ['deleteMessage', 'a'],
  ])(
    'changes nothing when any statement of %s fails',
    async (write, argument) => {
      const { database, repository } = await openSql();
      await repository.saveSession(finishLesson());
      await repository.addMessage(message('a'));
      const before = await everything(repository);
      // It succeeds only once the failure is set past its last statement.
      for (let index = 0; ; index++) {
        database.failAt(index);
        const error = await repository[write](argument).then(
          () => null,
          String,
        );
        if (!error && index > 0) break;
        expect(error).toContain('disk I/O error');
        expect(await everything(repository)).toEqual(before);
      }
      database.failAt(Infinity);
      expect(await everything(repository)).not.toEqual(before);
    },
  );

  it('leaves no half-made schema when a migration fails', async () => {
    const database = await openSqlDatabase();
    database.failAt(4);
    await expect(migrate(database)).rejects.toThrow();
    expect(database.sqlite.exec('SELECT name FROM sqlite_master')).toEqual([]);
    expect(await migrate(database)).toBe(true);
  });

  it('does not touch a database from a newer version', async () => {
    const { database } = await openSql();
    database.sqlite.exec('PRAGMA user_version = 99');
    const before = database.sqlite.export();
    expect(await migrate(database)).toBe(false);
    expect(database.sqlite.export()).toEqual(before);
  });

  it('brings stored values back into range', async () => {
    const { database, repository } = await openSql();
    database.sqlite.exec(`
      INSERT INTO Settings VALUES (1, '{"toneStyle":"kazoo","frequencyHz":99999,"tier":7,
        "playbackWpm":-3,"farnsworth":"x","vibration":"x","volume":2.5,"sensitivity":0.4}');
      INSERT INTO Progress VALUES (1, 99, -5, 'many', 2.6, 'soon', 1e999);
      INSERT INTO CharStat (char, attempts, correct, lastSeen, recent)
        VALUES ('K', 2, 9, 'never', '[oops'), ('??', 1, 1, '', '[]');
      INSERT INTO LessonSession VALUES (1, 'a', 'x', 0, 20, 3, 7, -1, '{oops', 'nap', 0, NULL, NULL);
      INSERT INTO LessonSession VALUES (2, 'b', 'x', 1, 48, 43, 43.0 / 48, 1, '{"K":"x","??":2}', 'send', 0, NULL, NULL);
      INSERT INTO SavedMessage VALUES (1, 'a', 'hi', 'pigeon', 'x');`);
    expect(await everything(repository)).toMatchObject([
      {
        ...INITIAL_SETTINGS,
        frequencyHz: 1000,
        playbackWpm: 5,
        volume: 1,
        sensitivity: 1,
      },
      {
        progress: {
          level: 35,
          totalXp: 0,
          streak: 0,
          bestStreak: 3,
          lastActiveDate: null,
        },
        stats: [{ attempts: 2, correct: 2 }],
        sessions: [
          { accuracy: 43 / 48, errors: { K: 0 } },
          { level: 1, accuracy: 1, xp: 0, errors: {} },
        ],
      },
      [{ source: 'typed' }],
    ]);
  });
});
