import type { Page } from '@playwright/test';

import { fingerOnKey } from './finger';
import { openApp } from './fixtures';

export const keyedText = (page: Page) => page.getByTestId('keyed-text');

/** Opens the Key tab, and waits until its sound is being recorded. */
export async function openKey(page: Page) {
  await openApp(page, 'key');
  await page.waitForFunction(
    'ear.recordsKey && ear.engines[0].currentTime > 0.1',
  );
  return fingerOnKey(page);
}

/** Blocks the main thread again and again, with `freeMs` between, during `act`. */
export async function whileStalling(
  page: Page,
  stallMs: number,
  freeMs: number,
  act: () => Promise<void>,
) {
  await page.evaluate(`window.stall = setInterval(() => {
    for (const end = performance.now() + ${stallMs}; performance.now() < end; );
  }, ${stallMs + freeMs})`);
  await act();
  await page.evaluate('clearInterval(stall)');
}
