import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

const now = (): number => performance.timeOrigin + performance.now();

interface Finger {
  readonly x: number;
  readonly y: number;
  touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points?: { x: number; y: number; id?: number }[],
  ): Promise<void>;
  /** Holds and rests in turn, for these times. Each event carries its own time. */
  key(...timesMs: number[]): Promise<void>;
  pattern(pattern: string, dotMs?: number): Promise<void>;
}

/** Real touch events on the key that is on screen. */
export async function fingerOnKey(page: Page): Promise<Finger> {
  const key = page.locator('[data-testid=key]:not([aria-hidden=true] *)');
  const box = (await key.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  const cdp = await page.context().newCDPSession(page);
  const finger: Finger = {
    x,
    y,
    async touch(type, touchPoints = type === 'touchStart' ? [{ x, y }] : []) {
      await cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    },
    async key(...timesMs) {
      const sent: Promise<unknown>[] = [];
      let atMs = now();
      for (let edge = 0; edge <= timesMs.length; edge++) {
        const down = edge % 2 === 0;
        await sleep(Math.max(0, atMs - now()));
        if (down && edge === timesMs.length) break;
        sent.push(
          cdp.send('Input.dispatchTouchEvent', {
            type: down ? 'touchStart' : 'touchEnd',
            touchPoints: down ? [{ x, y }] : [],
            timestamp: atMs / 1000,
          }),
        );
        atMs += timesMs[edge];
      }
      await Promise.all(sent);
    },
    pattern: (pattern, dotMs = 80) =>
      finger.key(
        ...[...pattern]
          .flatMap((mark) => [mark === '.' ? dotMs : 3 * dotMs, dotMs])
          .slice(0, -1),
      ),
  };
  return finger;
}
