import type { Page } from '@playwright/test';

import { button, expect, openApp, openTab } from './fixtures';

export const field = (page: Page) =>
  page.getByRole('textbox', { name: 'Message' });

export const toggle = (page: Page, name: string) =>
  page.getByRole('switch', { name, exact: true });

export async function openPlayback(page: Page, wpm = 15) {
  await openApp(page);
  await showPlayback(page, wpm);
}

/** From any tab, with the slider still at its first value. */
export async function showPlayback(page: Page, wpm: number) {
  await openTab(page, 'key');
  await button(page, 'Playback').tap();
  const slider = page.getByRole('slider', { name: 'Speed' });
  for (let step = 0; step < Math.abs(wpm - 15); step++)
    await slider.press(wpm > 15 ? 'ArrowRight' : 'ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', `${wpm} WPM`);
}

export async function play(page: Page, text: string) {
  await field(page).fill(text);
  await button(page, 'Play').tap();
}
