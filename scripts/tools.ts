import { spawnSync } from 'node:child_process';

/** Each tool's own script, since the shims in .bin need a shell on Windows. */
const SCRIPTS = {
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest',
  playwright: '@playwright/test/cli',
  tsx: 'tsx/cli',
} as const;

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an installed tool in this terminal. True if it succeeded. */
export function runTool(
  tool: keyof typeof SCRIPTS,
  args: readonly string[],
  settings: Readonly<Record<string, string>> = {},
): boolean {
  const script = require.resolve(SCRIPTS[tool]);
  const { status } = spawnSync(process.execPath, [script, ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...settings },
  });
  return status === 0;
}

/** Where the web app is built, and where the tests and benchmarks look. */
export const WEB_FOLDER = process.env.DIST ?? 'dist';

/** Builds the web app, or ends this process with Expo's message on screen. */
export function buildWeb(): void {
  const args = ['export', '--platform', 'web', '--output-dir', WEB_FOLDER];
  if (!runTool('expo', args)) process.exit(1);
}
