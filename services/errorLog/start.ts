import { readSmallFile, writeSmallFile } from '@/services/files/smallFile';

import { keepErrorLogIn, logError } from '.';
import { onUncaughtError } from './uncaught';

const FILE = 'errors.log';

/** Keeps the log on the device, and adds the errors that nothing catches. */
export function startErrorLog(): void {
  keepErrorLogIn({
    read: () => readSmallFile(FILE),
    write: (text) => writeSmallFile(FILE, text),
  });
  onUncaughtError((error) => logError('uncaught', error));
}
