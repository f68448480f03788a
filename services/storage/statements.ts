import type { SQLiteDatabase } from 'expo-sqlite';

import type { Database, Row, SqlValue } from './database';

/**
 * expo-sqlite's own shorthands lose why a statement failed: finalizing it fails
 * too, and in a browser that error says only "Error finalizing statement".
 */
export function withCauses(connection: SQLiteDatabase): Database {
  async function query(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = await connection.prepareAsync(sql);
    const rows = statement
      .executeAsync<Row>(params)
      .then((result) => result.getAllAsync());
    await rows.then(
      () => statement.finalizeAsync(),
      () => Promise.allSettled([statement.finalizeAsync()]),
    );
    return rows;
  }
  return {
    execAsync: (sql) => connection.execAsync(sql),
    runAsync: query,
    getAllAsync: query,
  };
}
