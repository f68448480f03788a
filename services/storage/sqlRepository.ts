import * as v from 'valibot';

import { SavedMessageSchema } from '@/core/records/message';
import { INITIAL_SETTINGS, SettingsSchema } from '@/core/records/settings';
import { createSerialQueue } from '@/services/serialQueue';

import { readBackup, writeBackup } from './backupTables';
import { clearCourse, readCourse, writeSession } from './courseTables';
import { inTransaction, isDamaged, type Database } from './database';
import type { Repository } from './repository';
import { putRecords, selectRecords } from './rows';

export function createSqlRepository(database: Database): Repository {
  // Overlapping transactions on the one connection would break each other.
  const queued = createSerialQueue();

  const transact = (change: () => Promise<void>): Promise<void> =>
    queued(() => inTransaction(database, change));

  const newestMessages: Repository['messages'] = (count) =>
    selectRecords(
      database,
      SavedMessageSchema,
      'SELECT * FROM SavedMessage ORDER BY seq DESC LIMIT ?',
      count,
    );

  return {
    settings: () =>
      queued(async () => {
        const [row] = await selectRecords(
          database,
          v.object({ fields: SettingsSchema }),
          'SELECT fields FROM Settings',
        );
        return row?.fields ?? INITIAL_SETTINGS;
      }),

    saveSettings: (fields) =>
      queued(() => putRecords(database, 'Settings', [{ id: 1, fields }])),

    course: () => queued(() => readCourse(database)),

    saveSession: (record) => transact(() => writeSession(database, record)),

    resetCourse: () => transact(() => clearCourse(database)),

    messages: (count) => queued(() => newestMessages(count)),

    addMessage: (message) =>
      queued(async () => {
        const [newest] = await newestMessages(1);
        if (newest?.text === message.text) return;
        await putRecords(database, 'SavedMessage', [message]);
      }),

    deleteMessage: (id) =>
      queued(async () => {
        const [deleted = null] = await selectRecords(
          database,
          v.object({ ...SavedMessageSchema.entries, seq: v.number() }),
          'DELETE FROM SavedMessage WHERE id = ? RETURNING *',
          id,
        );
        return deleted;
      }),

    restoreMessage: ({ seq, ...message }) =>
      queued(async () => {
        const [taken] = await database.getAllAsync(
          'SELECT 1 FROM SavedMessage WHERE seq = ?',
          [seq],
        );
        await putRecords(database, 'SavedMessage', [
          { ...message, seq: taken ? null : seq },
        ]);
      }),

    readAll: (onProgress) => queued(() => readBackup(database, onProgress)),

    replaceAll: (backup, onProgress) =>
      transact(() => writeBackup(database, backup, onProgress)),

    isDamaged: () => queued(() => isDamaged(database)),
  };
}
