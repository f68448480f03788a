import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME =
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** The CHROMIUM setting, else one on PATH, else the one Playwright installs. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder: string) => NAMES.map((name) => join(folder, name)));
  return [
    process.env.CHROMIUM,
    ...onPath,
    MAC_CHROME,
    chromium.executablePath(),
  ].find((path) => path !== undefined && existsSync(path));
}

export function launchOptions(...args: string[]): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-quic', ...args] };
}
