import * as v from 'valibot';

import { SavedMessageSchema } from '@/core/records/message';
import { INITIAL_SETTINGS, SettingsSchema } from '@/core/records/settings';
import { createSerialQueue } from '@/services/serialQueue';

import { clearCourse, readCourse, writeSession } from './courseTables';
import type { Database } from './database';
import type { Repository } from './repository';
import { putRecords, selectRecords } from './rows';

export function createSqlRepository(database: Database): Repository {
  // Overlapping transactions on the one connection would break each other.
  const queued = createSerialQueue();

  const transact = (change: () => Promise<void>): Promise<void> =>
    queued(() => database.withTransactionAsync(change));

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

    messages: (count) =>
      queued(() =>
        selectRecords(
          database,
          SavedMessageSchema,
          'SELECT * FROM SavedMessage ORDER BY seq DESC LIMIT ?',
          count,
        ),
      ),

    addMessage: (message) =>
      queued(() => putRecords(database, 'SavedMessage', [message])),

    deleteMessage: (id) =>
      queued(async () => {
        await database.runAsync('DELETE FROM SavedMessage WHERE id = ?', [id]);
      }),
  };
}
