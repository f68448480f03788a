import * as v from 'valibot';

import type { Database, Row, SqlValue } from './database';

/** The columns that hold a list or a map, as JSON. */
const JSON_COLUMNS = ['fields', 'errors', 'recent'];

/** Broken JSON reads as missing, which the record's own schema then mends. */
const JsonSchema = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

export function decodeRow(row: Row): Row {
  const column = JSON_COLUMNS.find((name) => name in row);
  return column ? { ...row, [column]: v.parse(JsonSchema, row[column]) } : row;
}

function encodeValue(value: unknown): SqlValue {
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : (value as SqlValue);
}

/** The records that a query finds. A row whose key is broken is passed over. */
export async function selectRecords<Stored>(
  database: Database,
  schema: v.GenericSchema<unknown, Stored>,
  sql: string,
  ...params: SqlValue[]
): Promise<Stored[]> {
  const rows = await database.getAllAsync(sql, params);
  return rows.flatMap((row) => {
    const record = v.safeParse(schema, decodeRow(row));
    return record.success ? [record.output] : [];
  });
}

/** Column names come from our own records' fields; values are bound. */
export async function putRecords(
  database: Database,
  table: string,
  records: readonly Row[],
): Promise<void> {
  if (records.length === 0) return;
  const columns = Object.keys(records[0]);
  const slots = `(${columns.map(() => '?').join()})`;
  await database.runAsync(
    `REPLACE INTO ${table} (${columns.join()})
    VALUES ${records.map(() => slots).join()}`,
    records.flatMap((record) =>
      columns.map((name) => encodeValue(record[name])),
    ),
  );
}
