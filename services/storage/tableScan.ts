import { logError } from '@/services/errorLog';

import type { Database, Row } from './database';

const ROWS_A_PAGE = 2000;
/** More than a session can have attempts, so that an attempt's key is one number. */
const POSITIONS = 2 ** 21;
const LAST_KEY = 2 ** 42;
/** Small, so that a search past damage seldom leaps over sound rows. */
const SEARCH_GROWTH = 1.25;

/** Hands over a table's rows in order, a page at a time. */
export type TableScan = (
  database: Database,
  table: string,
  take: (rows: readonly Row[]) => void,
) => Promise<void>;

function readPage(
  database: Database,
  table: string,
  afterKey: number,
  size: number,
): Promise<Row[]> {
  // A search for `> afterKey` would start on that key's page, which may be the bad one.
  const from = afterKey + 1;
  return table === 'Attempt'
    ? database.getAllAsync(
        `SELECT *, sessionSeq * ${POSITIONS} + position AS scanKey FROM Attempt
        WHERE (sessionSeq, position) >= (?, ?)
        ORDER BY sessionSeq, position LIMIT ?`,
        [Math.floor(from / POSITIONS), from % POSITIONS, size],
      )
    : database.getAllAsync(
        `SELECT *, rowid AS scanKey FROM ${table}
        WHERE rowid >= ? ORDER BY rowid LIMIT ?`,
        [from, size],
      );
}

const lastKeyOf = (rows: readonly Row[]): number =>
  Number(rows.at(-1)?.scanKey ?? Infinity);

/** Rejects unless every row can be read. */
export const scanWhole: TableScan = async (database, table, take) => {
  for (let afterKey = 0; ;) {
    const rows = await readPage(database, table, afterKey, ROWS_A_PAGE);
    take(rows);
    if (rows.length < ROWS_A_PAGE) return;
    afterKey = lastKeyOf(rows);
  }
};

/** The first key past `brokenKey` from which reading works again. */
async function keyPastDamage(
  brokenKey: number,
  readsAfter: (key: number) => Promise<unknown>,
): Promise<number> {
  let [broken, sound] = [brokenKey, brokenKey + 1];
  while (!(await readsAfter(sound))) {
    if (sound > LAST_KEY) return Infinity;
    broken = sound;
    sound = brokenKey + Math.ceil((sound - brokenKey) * SEARCH_GROWTH);
  }
  while (sound - broken > 1) {
    const middle = Math.floor((broken + sound) / 2);
    if (await readsAfter(middle)) sound = middle;
    else broken = middle;
  }
  return sound;
}

/** Passes over damage. One bad row fails a whole query, so pages shrink towards it. */
export const scanReadable: TableScan = async (database, table, take) => {
  const tryPage = async (key: number, size = 1): Promise<Row[] | null> => {
    try {
      const rows = await readPage(database, table, key, size);
      // Garbled keys can lead backwards.
      return lastKeyOf(rows) > key ? rows : null;
    } catch (error) {
      logError(`rescue.${table}`, error);
      return null;
    }
  };
  let [afterKey, size] = [0, ROWS_A_PAGE];
  while (afterKey <= LAST_KEY) {
    const rows = await tryPage(afterKey, size);
    if (rows) {
      take(rows);
      afterKey = lastKeyOf(rows);
      size = Math.min(2 * size, ROWS_A_PAGE);
    } else if (size > 1) {
      size = Math.ceil(size / 8);
    } else {
      afterKey = await keyPastDamage(afterKey, tryPage);
    }
  }
};
