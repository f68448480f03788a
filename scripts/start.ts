import { once } from 'node:events';
import { createServer } from 'node:net';

import open from 'open';

import { serve } from './serve';
import { buildWeb, WEB_FOLDER } from './tools';

/** Fixed, because a browser keeps one database for each address and port. */
const PORT = Number(process.env.MORSE_PORT ?? 8473);

/** Asked first, so that a copy that is running does not lose its files. */
async function checkPortIsFree(): Promise<void> {
  const probe = createServer().listen(PORT, '127.0.0.1');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
}

async function start(): Promise<void> {
  await checkPortIsFree();
  buildWeb();
  const { url } = await serve(WEB_FOLDER, PORT);
  console.log(`\nThe app is at ${url}\nPress Ctrl+C to stop it.`);
  if (process.env.BROWSER === 'none') return;
  await open(url).catch(() => console.log('Open that address in a browser.'));
}

start().catch((error: NodeJS.ErrnoException) => {
  if (error.code !== 'EADDRINUSE') throw error;
  console.error(
    `Port ${PORT} is in use. If the app is running already, it is at ` +
      `http://127.0.0.1:${PORT}\nOtherwise stop what uses the port, or set ` +
      'MORSE_PORT to another. Progress is kept apart for each port.',
  );
  process.exitCode = 1;
});
