import { File, Paths } from 'expo-file-system';

import { keepErrorLogIn, logError } from '.';

/** Keeps the log in a file, and adds the errors that nothing catches. */
export function startErrorLog(): void {
  const file = new File(Paths.document, 'errors.log');
  keepErrorLogIn({
    read: () => (file.exists ? file.textSync() : ''),
    write: (text) => file.write(text),
  });
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    logError('uncaught', error);
    report(error, fatal);
  });
}
