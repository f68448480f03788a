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
    // As in a browser, finalizing a failed statement fails without a reason.
    async prepareAsync(sql) {
      let rows;
      return {
        async executeAsync(params) {
          rows = await database.getAllAsync(sql, params);
          return { getAllAsync: async () => rows };
        },
        async finalizeAsync() {
          if (!rows) throw new Error('Error finalizing statement');
        },
      };
    },
  };
  return database;
}
