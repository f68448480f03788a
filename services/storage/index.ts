import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';

import type { Backup, OnProgress } from '@/core/backup/backup';
import { logError } from '@/services/errorLog';
import { readSmallFile, writeSmallFile } from '@/services/files/smallFile';

import { rescueBackup } from './backupTables';
import { migrate, type Database } from './database';
import { claimDatabase, restartEngine } from './engine';
import type { Opened, Repository } from './repository';
import { createSqlRepository } from './sqlRepository';
import { withCauses } from './statements';

const FIRST_FILE = 'morse.db';
/** Names the database files, one a line. The last is in use, and the rest are set aside. */
const FILE_LIST = 'databases.txt';
/** A browser has room for six, of which a fresh start needs two. */
const MOST_FILES = 4;

let connection: SQLiteDatabase | null = null;
let engineFailed = false;

function fileNames(): string[] {
  return (readSmallFile(FILE_LIST) || FIRST_FILE).split('\n');
}

async function disconnect(): Promise<void> {
  const closing = connection?.closeAsync();
  connection = null;
  await closing?.catch((error) => logError('storage.close', error));
}

/** Closes first, or expo-sqlite would hand back the connection that failed. */
async function connect(name = fileNames().at(-1)!): Promise<Database> {
  await disconnect();
  engineFailed = true;
  connection = await openDatabaseAsync(name);
  engineFailed = false;
  return withCauses(connection);
}

function deleteFile(name: string): Promise<void> {
  return deleteDatabaseAsync(name).catch((error) =>
    logError('storage.delete', error),
  );
}

export async function openRepository(): Promise<Opened> {
  try {
    if (!(await claimDatabase())) return { fault: 'inUse' };
    if (engineFailed) restartEngine();
    const database = await connect();
    return (await migrate(database))
      ? { repository: createSqlRepository(database) }
      : { fault: 'newerVersion' };
  } catch (error) {
    logError('storage.open', error);
    return { fault: 'unreadable' };
  }
}

/** What can be read of a database that would not open. The file is not changed. */
export async function rescueDatabase(onProgress: OnProgress): Promise<Backup> {
  return rescueBackup(await connect(), onProgress);
}

/** Fills a new file, and only then takes it into use. The old one stays as it is. */
export async function startFresh(
  backup: Backup,
  onProgress: OnProgress,
): Promise<Repository> {
  const name = `morse-${Date.now()}.db`;
  const names = [...fileNames(), name];
  try {
    const database = await connect(name);
    await migrate(database);
    const repository = createSqlRepository(database);
    await repository.replaceAll(backup, onProgress);
    writeSmallFile(FILE_LIST, names.slice(-MOST_FILES).join('\n'));
    await Promise.all(names.slice(0, -MOST_FILES).map(deleteFile));
    return repository;
  } catch (error) {
    await disconnect();
    await deleteFile(name);
    throw error;
  }
}
