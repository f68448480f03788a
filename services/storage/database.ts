import { logError } from '@/services/errorLog';

import { MIGRATIONS } from './schema';

export type SqlValue = string | number | boolean | null;
export type Row = Readonly<Record<string, unknown>>;

/** The part of expo-sqlite's database that we use. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, params: SqlValue[]): Promise<Row[]>;
}

/** If SQLite has rolled back by itself, as on a full disk, expo-sqlite's version loses why. */
export async function inTransaction(
  database: Database,
  change: () => Promise<void>,
): Promise<void> {
  try {
    await database.execAsync('BEGIN');
    await change();
    await database.execAsync('COMMIT');
  } catch (error) {
    await database
      .execAsync('ROLLBACK')
      .catch((refusal) => logError('storage.rollback', refusal));
    throw error;
  }
}

/** SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite drops the codes on web. */
const DAMAGE = /malformed|not a database/;

/** Tells a damaged file from a failure that may pass, such as a full disk. */
export async function isDamaged(database: Database): Promise<boolean> {
  try {
    const [row] = await database.getAllAsync('PRAGMA quick_check(1)', []);
    if (row.quick_check === 'ok') return false;
    logError('storage.check', row.quick_check);
    return true;
  } catch (error) {
    logError('storage.check', error);
    return DAMAGE.test(String(error));
  }
}

/** Brings the schema up to date. False if a newer app wrote this database. */
export async function migrate(database: Database): Promise<boolean> {
  const [row] = await database.getAllAsync('PRAGMA user_version', []);
  const version = Number(row.user_version);
  if (version >= MIGRATIONS.length) return version === MIGRATIONS.length;
  // A rollback journal works alike on phones and in the browser; WAL does not.
  await database.execAsync('PRAGMA journal_mode = DELETE');
  await inTransaction(database, () =>
    database.execAsync(
      `${MIGRATIONS.slice(version).join('')}
      PRAGMA user_version = ${MIGRATIONS.length};`,
    ),
  );
  return true;
}
