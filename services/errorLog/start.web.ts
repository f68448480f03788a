import { keepErrorLogIn, logError } from '.';

const KEY = 'errors.log';

/** Keeps the log in local storage, and adds the errors that nothing catches. */
export function startErrorLog(): void {
  keepErrorLogIn({
    read: () => localStorage.getItem(KEY) ?? '',
    write: (text) => localStorage.setItem(KEY, text),
  });
  addEventListener('error', ({ error, message }) =>
    logError('uncaught', error ?? message),
  );
  addEventListener('unhandledrejection', ({ reason }) =>
    logError('uncaught', reason),
  );
}
