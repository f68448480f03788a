import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface Served {
  readonly url: string;
  close(): void;
}

/** Serves an exported web build on this machine only. Port 0 takes a free one. */
export async function serve(folder: string, port = 0): Promise<Served> {
  const server = createServer(sirv(folder, { etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
