import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_MS } from '@/core/touch/doubleTap';

const PRESS_MS = 30;

/** Taps a control that has come where the last tap was, late enough to be no double tap. */
export async function tapAnew(control: Locator) {
  await sleep(DOUBLE_TAP_MS);
  await control.tap();
}

/** Each event carries its own time, so a busy machine cannot stretch the gaps. */
export async function tapRepeatedly(
  page: Page,
  points: { x: number; y: number }[],
  apartMs: number,
  afterEach?: (tap: number) => Promise<void>,
) {
  const cdp = await page.context().newCDPSession(page);
  const startMs = Date.now();
  const send = async (
    type: 'touchStart' | 'touchEnd',
    afterMs: number,
    touchPoints: typeof points,
  ) => {
    await sleep(Math.max(0, startMs + afterMs - Date.now()));
    const timestamp = (startMs + afterMs) / 1000;
    await cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp,
    });
  };
  for (const [tap, point] of points.entries()) {
    await send('touchStart', tap * apartMs, [point]);
    await send('touchEnd', tap * apartMs + PRESS_MS, []);
    await afterEach?.(tap);
  }
  await cdp.detach();
}

/** Two taps on the middle of a control, the second a little off as a thumb's is. */
export async function doubleTap(control: Locator, apartMs: number) {
  await Promise.all([sleep(DOUBLE_TAP_MS), control.scrollIntoViewIfNeeded()]);
  const box = (await control.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await tapRepeatedly(
    control.page(),
    [
      { x, y },
      { x: x + 5, y: y + 4 },
    ],
    apartMs,
  );
}
