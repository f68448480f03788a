import { readFileSync } from 'node:fs';

import { backupFile, parseBackup } from '@/core/backup/file';
import { backupOf } from '@/test/backups';
import expected from '@/test/fixtures/version-1.json';
import { seededRandom } from '@/test/random';
import { openSqlDatabase } from '@/test/sqlDatabase';

import { openRepository, rescueDatabase, startFresh } from '.';

const mockDisk = { databases: new Map(), small: new Map(), full: false };

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name) {
    const { openSqlDatabase: open } = jest.requireActual('@/test/sqlDatabase');
    const database = await open(
      Uint8Array.from(mockDisk.databases.get(name) ?? []),
    );
    database.closeAsync = async () =>
      void mockDisk.databases.set(name, Buffer.from(database.sqlite.export()));
    return database;
  },
  deleteDatabaseAsync: async (name) => void mockDisk.databases.delete(name),
}));

jest.mock('@/services/files/smallFile', () => ({
  readSmallFile: (name) => mockDisk.small.get(name) ?? '',
  writeSmallFile(name, text) {
    if (mockDisk.full) throw new Error('disk full');
    mockDisk.small.set(name, text);
  },
}));

const PAGE = 4096;
const ignore = async () => undefined;
const whole = backupOf(200, 200);
let sound;

beforeAll(async () => {
  await (await openRepository()).repository.replaceAll(whole, ignore);
  await openRepository();
  sound = mockDisk.databases.get('morse.db');
});

async function install(bytes) {
  // Opening another file closes the one that the last test left open.
  mockDisk.small.set('databases.txt', 'other');
  await openRepository();
  Object.assign(mockDisk, {
    databases: new Map([['morse.db', bytes]]),
    small: new Map(),
    full: false,
  });
}

function withoutPageAt(offset) {
  const start = offset - (offset % PAGE);
  return Buffer.from(sound).fill('garbled', start, start + PAGE);
}

async function edited(sql) {
  const { sqlite } = await openSqlDatabase(Uint8Array.from(sound));
  sqlite.exec(sql);
  return Buffer.from(sqlite.export());
}

/** The records whose ids are still somewhere in a row's bytes. */
const survivors = (records, bytes, next) =>
  records.filter((record) => bytes.includes(record.id + record[next]));
const ids = (records) => records.map(({ id }) => id);

it('rescues every session and message on either side of a garbled page', async () => {
  for (const mark of ['session-100202', 'message-100CQ']) {
    const bytes = withoutPageAt(sound.lastIndexOf(mark));
    await install(bytes);
    expect(await (await openRepository()).repository.isDamaged()).toBe(true);
    const rescued = await rescueDatabase(ignore);
    expect(rescued).toEqual({
      ...whole,
      sessions: survivors(whole.sessions, bytes, 'startedAt'),
      messages: survivors(whole.messages, bytes, 'text'),
    });
    expect(rescued.sessions.length + rescued.messages.length).toBeLessThan(400);
  }
});

it('rescues what lies before the cut in a truncated file', async () => {
  await install(sound.subarray(0, sound.length - 10 * PAGE - 100));
  const rescued = await rescueDatabase(ignore);
  expect({ ...rescued, sessions: ids(rescued.sessions) }).toEqual({
    ...whole,
    sessions: ids(whole.sessions),
  });
  expect(rescued.sessions[50]).toEqual(whole.sessions[50]);
  expect(rescued.sessions[199].attempts).toEqual([]);
});

it('works out lost sums again from the sessions', async () => {
  await install(
    await edited(
      'DROP TABLE Progress; DROP TABLE CharStat; DROP TABLE LevelBest',
    ),
  );
  const { progress, stats, bests } = await rescueDatabase(ignore);
  expect(progress).toMatchObject({ level: 11, totalXp: 42_000 });
  expect(stats[0]).toMatchObject({
    char: 'K',
    skill: 'echo',
    attempts: 1000,
    correct: 900,
  });
  expect(bests).toHaveLength(20);
});

it('rescues a file of the first release', async () => {
  await install(readFileSync('test/fixtures/version-1.db'));
  const rescued = await rescueDatabase(ignore);
  const migrated = await (await openRepository()).repository.readAll(ignore);
  expect(rescued.settings).toMatchObject(expected[0]);
  expect({ ...rescued, bests: new Set(rescued.bests) }).toEqual({
    ...migrated,
    bests: new Set(migrated.bests),
  });
});

it('ends with something that can be stored and exported, whatever bytes are changed', async () => {
  const random = seededRandom(9);
  for (let round = 0; round < 3; round++) {
    const bytes = Buffer.from(sound);
    for (let change = 0; change < 400; change++)
      bytes[PAGE + Math.floor(random() * (bytes.length - PAGE))] =
        256 * random();
    await install(bytes);
    const repository = await startFresh(await rescueDatabase(ignore), ignore);
    const { text } = backupFile(await repository.readAll(ignore), new Date());
    const { sessions } = await parseBackup(new Blob([text]), ignore);
    expect(sessions.length).toBeGreaterThan(0);
  }
});

describe('a fresh start', () => {
  it.each([
    ['unreadable', async () => Buffer.alloc(2 * PAGE, 'not SQLite'), 0],
    ['newerVersion', () => edited('PRAGMA user_version = 99'), 42_000],
  ])(
    'leaves a file that is %s as it was, and opens the new one from then on',
    async (fault, damage, totalXp) => {
      const bytes = await damage();
      await install(bytes);
      expect(await openRepository()).toEqual({ fault });
      await startFresh(await rescueDatabase(ignore), ignore);
      const { repository } = await openRepository();
      expect((await repository.course()).progress.totalXp).toBe(totalXp);
      expect(await repository.isDamaged()).toBe(false);
      expect(mockDisk.databases.get('morse.db').equals(bytes)).toBe(true);
    },
  );

  it('stays with the old file if it cannot finish', async () => {
    await install(Buffer.alloc(2 * PAGE, 'not SQLite'));
    mockDisk.full = true;
    await expect(startFresh(backupOf(1), ignore)).rejects.toThrow('disk full');
    expect([...mockDisk.databases.keys()]).toEqual(['morse.db', 'other']);
    expect(await openRepository()).toEqual({ fault: 'unreadable' });
  });
});
