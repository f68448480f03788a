import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator } from '@playwright/test';

import { DOUBLE_TAP_MS } from '@/core/touch/doubleTap';

const PRESS_MS = 30;

/** Taps a control that has come where the last tap was, late enough to be no double tap. */
export async function tapAnew(control: Locator) {
  await sleep(DOUBLE_TAP_MS);
  await control.tap();
}

/**
 * Two taps on the middle of a control, the second a little off as a thumb's is.
 * Each event carries its own time, so a busy machine cannot stretch the gap.
 */
export async function doubleTap(control: Locator, apartMs: number) {
  await Promise.all([sleep(DOUBLE_TAP_MS), control.scrollIntoViewIfNeeded()]);
  const { x, y, width, height } = (await control.boundingBox())!;
  const cdp = await control.page().context().newCDPSession(control.page());
  const startMs = Date.now();
  const send = async (type, afterMs, touchPoints) => {
    await sleep(Math.max(0, startMs + afterMs - Date.now()));
    const timestamp = (startMs + afterMs) / 1000;
    await cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp,
    });
  };
  for (const tap of [0, 1]) {
    const point = { x: x + width / 2 + 5 * tap, y: y + height / 2 + 4 * tap };
    await send('touchStart', tap * apartMs, [point]);
    await send('touchEnd', tap * apartMs + PRESS_MS, []);
  }
  await cdp.detach();
}
