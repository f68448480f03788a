import type { Page } from '@playwright/test';

import { fingerOnKey } from './touchDriver';
import { button, expect, openApp } from './fixtures';

export const keyedText = (page: Page) => page.getByTestId('keyed-text');

/** Opens the Key tab, and waits until its sound is being recorded. */
export async function openKey(page: Page) {
  await openApp(page, 'key');
  await page.waitForFunction(
    'audioProbe.recordsKey && audioProbe.engines[0].currentTime > 0.1',
  );
  return fingerOnKey(page);
}

export async function openPaddles(page: Page, wpm = 15, mode = 'A') {
  await openKey(page);
  await button(page, 'Paddles').tap();
  for (let at = 15; at < wpm; at++)
    await button(page, 'Faster').dispatchEvent('click');
  if (mode === 'B') await button(page, /Iambic mode A/).tap();
  await expect(page.getByText(`${wpm} WPM`, { exact: true })).toBeVisible();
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
