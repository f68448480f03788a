/** A phone runs one copy of the app, so the database is always ours. */
export function claimDatabase(): Promise<boolean> {
  return Promise.resolve(true);
}

/** On a phone, a failure to open leaves nothing behind. */
export function restartEngine(): void {}
