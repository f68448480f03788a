import initSqlJs from 'sql.js';

/** Real SQLite behind the calls that we make on expo-sqlite. */
export async function openSqlDatabase(bytes?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(bytes);
  let countdown = Infinity;
  const statement = async (run) => {
    await Promise.resolve();
    if (countdown-- === 0) throw new Error('disk I/O error');
    return run();
  };
  const database = {
    sqlite,
    /** Makes one statement fail: the next is 0. */
    failAt: (index) => void (countdown = index),
    async execAsync(script) {
      for (const sql of script.split(';').filter((part) => part.trim()))
        await statement(() => sqlite.exec(sql));
    },
    runAsync: (sql, params) => statement(() => sqlite.run(sql, params)),
    getAllAsync: (sql, params) =>
      statement(() => {
        const [{ columns, values } = { columns: [], values: [] }] = sqlite.exec(
          sql,
          params,
        );
        return values.map((row) =>
          Object.fromEntries(columns.map((name, i) => [name, row[i]])),
        );
      }),
    // As in expo-sqlite, this does nothing to keep transactions apart.
    async withTransactionAsync(task) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK');
        throw error;
      }
    },
  };
  return database;
}
