import { logError } from '@/services/errorLog';

/** Long enough for the page that a reload replaced to let go. */
const PATIENCE_MS = 1500;

let held = false;

/** Only one browser tab can have the database. False if another one does. */
export function claimDatabase(): Promise<boolean> {
  if (held) return Promise.resolve(true);
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    navigator.locks
      .request('morse.db', { signal }, () => {
        held = true;
        resolve(true);
        // The lock lasts as long as this promise, which is as long as the page.
        return new Promise(() => undefined);
      })
      .catch((error) => {
        logError('storage.claim', error);
        resolve(false);
      });
  });
}

/** expo-sqlite's worker looks for its files only once, so it takes a new page. */
export function restartEngine(): void {
  location.reload();
}
