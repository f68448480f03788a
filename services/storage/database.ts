import { logError } from '@/services/errorLog';

import { MIGRATIONS } from './schema';

export type SqlValue = string | number | boolean | null;
export type Row = Readonly<Record<string, unknown>>;

/** The part of expo-sqlite's database that we use. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** SQLite's words for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite drops the codes on web. */
const DAMAGE = /malformed|not a database/;

/** Tells a damaged file from a failure that may pass, such as a full disk. */
export async function isDamaged(database: Database): Promise<boolean> {
  try {
    const [row] = await database.getAllAsync('PRAGMA quick_check(1)', []);
    return row.quick_check !== 'ok';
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
  await database.withTransactionAsync(() =>
    database.execAsync(
      `${MIGRATIONS.slice(version).join('')}
      PRAGMA user_version = ${MIGRATIONS.length};`,
    ),
  );
  return true;
}
