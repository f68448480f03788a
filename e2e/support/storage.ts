import type { Page } from '@playwright/test';
import initSqlJs, { type Database } from 'sql.js';

/** Reads, or replaces, the SQLite file in the browser's private file system. */
async function swapFile(page: Page, replacement?: Uint8Array): Promise<Buffer> {
  // Any page of the origin that is not the app will do.
  await page.goto(new URL('/metadata.json', page.url()).href);
  const base64 = await page.evaluate(
    async (next) => {
      const HEADER = 4096;
      const root = await navigator.storage.getDirectory();
      const folder = await root.getDirectoryHandle('expo-sqlite');
      for await (const entry of folder.values()) {
        const handle = entry as FileSystemFileHandle;
        const file = await handle.getFile();
        if (!(await file.slice(0, 512).text()).includes('morse.db\0')) continue;
        if (next === undefined) {
          return new Uint8Array(
            await file.slice(HEADER).arrayBuffer(),
          ).toBase64();
        }
        const header = await file.slice(0, HEADER).arrayBuffer();
        const writer = await handle.createWritable();
        await writer.write(new Blob([header, Uint8Array.fromBase64(next)]));
        await writer.close();
        return '';
      }
      throw new Error('The app has not made its database yet.');
    },
    replacement && Buffer.from(replacement).toString('base64'),
  );
  return Buffer.from(base64, 'base64');
}

/** Closes the app and returns its database file. */
export function readDatabaseFile(page: Page): Promise<Buffer> {
  return swapFile(page);
}

export async function writeDatabaseFile(
  page: Page,
  bytes: Uint8Array,
): Promise<void> {
  await swapFile(page, bytes);
}

export async function readDatabase(page: Page): Promise<Database> {
  return new (await initSqlJs()).Database(await readDatabaseFile(page));
}

/** Closes the app, which must have been opened once, and runs SQL on its file. */
export async function editDatabase(page: Page, sql: string): Promise<void> {
  const database = await readDatabase(page);
  database.exec(sql);
  await writeDatabaseFile(page, database.export());
}
