export function onUncaughtError(listener: (error: unknown) => void): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    listener(error);
    report(error, fatal);
  });
}
