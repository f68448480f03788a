import * as v from 'valibot';

import {
  firstOfItsKey,
  type Backup,
  type OnProgress,
} from '@/core/backup/backup';
import { rebuildLostSums } from '@/core/backup/rebuild';
import {
  AttemptSchema,
  CharStatSchema,
  LevelBestSchema,
  PracticeDaySchema,
  SessionSchema,
  type Attempt,
  type Session,
} from '@/core/records/history';
import { SavedMessageSchema } from '@/core/records/message';
import { NO_PROGRESS, ProgressSchema } from '@/core/records/progress';
import { INITIAL_SETTINGS, SettingsSchema } from '@/core/records/settings';

import type { Database, Row } from './database';
import { decodeRow, putRecords } from './rows';
import { scanReadable, scanWhole, type TableScan } from './tableScan';

const TABLES = [
  'Settings',
  'Progress',
  'CharStat',
  'LevelBest',
  'PracticeDay',
  'SavedMessage',
  'LessonSession',
  'Attempt',
] as const;

type Table = (typeof TABLES)[number];

/** SQLite binds at most 32,766 values to a statement. */
const ROWS_A_WRITE = 1000;

async function readTables(
  database: Database,
  scan: TableScan,
): Promise<Backup> {
  async function read<Stored>(
    table: Table,
    schema: v.GenericSchema<unknown, Stored>,
    {
      fieldsOf,
      onRecord,
    }: {
      fieldsOf?: (row: Row) => unknown;
      onRecord?: (record: Stored, row: Row) => void;
    } = {},
  ): Promise<Stored[]> {
    const records: Stored[] = [];
    await scan(database, table, (rows) => {
      for (const row of rows.map(decodeRow)) {
        const { success, output } = v.safeParse(schema, fieldsOf?.(row) ?? row);
        if (!success) continue;
        records.push(output);
        onRecord?.(output, row);
      }
    });
    return records;
  }

  // A damaged file cannot be migrated, so these two also read format 1's columns.
  const [settings = INITIAL_SETTINGS] = await read('Settings', SettingsSchema, {
    fieldsOf: (row) => row.fields ?? row,
  });
  const stats = await read('CharStat', CharStatSchema, {
    fieldsOf: (row) => ({ skill: 'echo', ...row }),
  });
  const [progress = NO_PROGRESS] = await read('Progress', ProgressSchema);
  const bests = await read('LevelBest', LevelBestSchema);
  const days = await read('PracticeDay', PracticeDaySchema);
  const messages = await read('SavedMessage', SavedMessageSchema);
  const sessions = new Map<unknown, Session & { attempts: Attempt[] }>();
  await read('LessonSession', SessionSchema, {
    onRecord: (session, { seq }) =>
      sessions.set(seq, { ...session, attempts: [] }),
  });
  await read('Attempt', AttemptSchema, {
    onRecord: (attempt, { sessionSeq }) =>
      sessions.get(sessionSeq)?.attempts.push(attempt),
  });
  return {
    settings,
    progress,
    stats: stats.filter(firstOfItsKey('stats')),
    bests: bests.filter(firstOfItsKey('bests')),
    days: days.filter(firstOfItsKey('days')),
    messages: messages.filter(firstOfItsKey('messages')),
    sessions: [...sessions.values()].filter(firstOfItsKey('sessions')),
  };
}

export async function readBackup(
  database: Database,
  onProgress: OnProgress,
): Promise<Backup> {
  const counts = TABLES.map((table) => `(SELECT count(*) FROM ${table})`);
  const [{ total }] = await database.getAllAsync(
    `SELECT ${counts.join('+')} AS total`,
    [],
  );
  let done = 0;
  return readTables(database, (_, table, take) =>
    scanWhole(database, table, (rows) => {
      take(rows);
      done += rows.length;
      if (done > 0) onProgress(done / Number(total));
    }),
  );
}

/** Whatever can still be read of a damaged file, or of one in a newer format. */
export async function rescueBackup(
  database: Database,
  onProgress: OnProgress,
): Promise<Backup> {
  // With `writable_schema`, SQLite reads a file that is shorter than its header says.
  await database.execAsync(
    'PRAGMA query_only = ON; PRAGMA writable_schema = ON; PRAGMA cell_size_check = ON',
  );
  let done = 0;
  const rescued = await readTables(database, async (_, table, take) => {
    await scanReadable(database, table, take);
    onProgress(++done / TABLES.length);
  });
  return rebuildLostSums(rescued);
}

function rowsOf(backup: Backup): Record<Table, readonly Row[]> {
  return {
    Settings: [{ id: 1, fields: backup.settings }],
    Progress: [{ id: 1, ...backup.progress }],
    CharStat: backup.stats,
    LevelBest: backup.bests,
    PracticeDay: backup.days,
    SavedMessage: backup.messages,
    LessonSession: backup.sessions.map(({ attempts, ...session }, index) => ({
      seq: index + 1,
      ...session,
    })),
    Attempt: backup.sessions.flatMap(({ attempts }, index) =>
      attempts.map((attempt, position) => ({
        sessionSeq: index + 1,
        position,
        ...attempt,
      })),
    ),
  };
}

/** Puts a backup in place of all that is stored. To be run in a transaction. */
export async function writeBackup(
  database: Database,
  backup: Backup,
  onProgress: OnProgress,
): Promise<void> {
  const rows = rowsOf(backup);
  const total = TABLES.reduce((sum, table) => sum + rows[table].length, 0);
  let done = 0;
  for (const table of TABLES) {
    await database.execAsync(`DELETE FROM ${table}`);
    for (let from = 0; from < rows[table].length; from += ROWS_A_WRITE) {
      const batch = rows[table].slice(from, from + ROWS_A_WRITE);
      await putRecords(database, table, batch);
      done += batch.length;
      onProgress(done / total);
    }
  }
}
