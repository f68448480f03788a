import { openDatabaseAsync } from 'expo-sqlite';

import { claimDatabase } from './claim';
import { migrate } from './database';
import type { Opened } from './repository';
import { createSqlRepository } from './sqlRepository';

export async function openRepository(): Promise<Opened> {
  try {
    if (!(await claimDatabase())) return { fault: 'inUse' };
    const database = await openDatabaseAsync('morse.db');
    return (await migrate(database))
      ? { repository: createSqlRepository(database) }
      : { fault: 'newerVersion' };
  } catch {
    return { fault: 'unreadable' };
  }
}
