import { setTimeout as sleep } from 'node:timers/promises';

import type { CDPSession, Page } from '@playwright/test';

import type { IambicMode } from '@/core/keying/iambic';
import { signsOf } from '@/core/morse/signs';
import { marksOf, patternOf, type MorseMark } from '@/core/morse/table';
import { paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';

const now = (): number => performance.timeOrigin + performance.now();

interface Point {
  readonly x: number;
  readonly y: number;
  readonly id?: number;
}

interface Hold {
  readonly point: Point;
  readonly downMs: number;
  upMs: number;
}

interface Finger extends Point {
  touch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points?: Point[],
  ): Promise<void>;
  /** Holds and rests in turn, for these times. Each event carries its own time. */
  key(...timesMs: number[]): Promise<void>;
  pattern(pattern: string, dotMs?: number): Promise<void>;
}

async function middleOf(page: Page, testId: string): Promise<Point> {
  const view = page.locator(
    `[data-testid=${testId}]:not([aria-hidden=true] *)`,
  );
  const box = (await view.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function playHolds(cdp: CDPSession, holds: Hold[], endMs = 0) {
  const edges = holds
    .flatMap(({ point, downMs, upMs }) => [
      { type: 'touchStart' as const, point, atMs: downMs },
      { type: 'touchEnd' as const, point, atMs: upMs },
    ])
    .sort((a, b) => a.atMs - b.atMs);
  const zeroMs = now();
  const sent: Promise<unknown>[] = [];
  for (const { type, point, atMs } of edges) {
    await sleep(Math.max(0, zeroMs + atMs - now()));
    sent.push(
      cdp.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [point],
        timestamp: (zeroMs + atMs) / 1000,
      }),
    );
  }
  await Promise.all([...sent, sleep(Math.max(0, zeroMs + endMs - now()))]);
}

/** Real touch events on the key that is on screen. */
export async function fingerOnKey(page: Page): Promise<Finger> {
  const point = await middleOf(page, 'key');
  const cdp = await page.context().newCDPSession(page);
  const finger: Finger = {
    ...point,
    async touch(type, touchPoints = type === 'touchStart' ? [point] : []) {
      await cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    },
    key(...timesMs) {
      let atMs = 0;
      const holds = timesMs
        .map((ms) => ({ point, downMs: atMs, upMs: (atMs += ms) }))
        .filter((_, index) => index % 2 === 0);
      return playHolds(cdp, holds, atMs);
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

/**
 * Sends text on the paddles with two fingers, as an operator does: a paddle is
 * held for a run of its mark, and both are squeezed while the marks alternate.
 */
export async function squeezeText(
  page: Page,
  text: string,
  wpm: number,
  mode: IambicMode = 'A',
) {
  const points = {
    '.': { ...(await middleOf(page, 'paddle-dot')), id: 0 },
    '-': { ...(await middleOf(page, 'paddle-dash')), id: 1 },
  };
  const pace = paceAt(wpm);
  const spans = textSpans(text, pace);
  const holds: Hold[] = [];
  for (const sign of signsOf(text)) {
    if (sign === ' ') continue;
    const marks = marksOf(patternOf(sign));
    const startsMs = spans
      .splice(0, marks.length)
      .map(({ startMs }) => startMs);
    const during = (index: number, dots: number) =>
      startsMs[index] + dots * pace.dotMs;
    const held: Partial<Record<MorseMark, Hold>> = {};
    marks.forEach((mark, index) => {
      const repeats = marks[index - 1] === mark;
      const alternates = !repeats && marks[index - 2] === mark;
      // Mode B adds the last element of a squeeze by itself.
      const upMs = during(alternates && mode === 'B' ? index - 1 : index, 0.9);
      if (repeats || alternates) {
        held[mark]!.upMs = upMs;
      } else {
        const downMs = index === 0 ? startsMs[0] : during(index - 1, 0.5);
        holds.push((held[mark] = { point: points[mark], downMs, upMs }));
      }
    });
  }
  await playHolds(await page.context().newCDPSession(page), holds);
}
