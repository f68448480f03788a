export function onUncaughtError(listener: (error: unknown) => void): void {
  addEventListener('error', ({ error, message }) => listener(error ?? message));
  addEventListener('unhandledrejection', ({ reason }) => listener(reason));
}
