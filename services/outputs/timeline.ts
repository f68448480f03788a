import { endOf, type Span } from '@/core/morse/timing';

/**
 * Where a timeline is, or null while it stands still. It is told the time that
 * the follower is waiting for.
 */
export type Clock = (dueMs: number) => number | null;

/** Told the index of the last span begun, and the time in the timeline. */
export type OnProgress = (index: number, atMs: number) => void;

interface Listener {
  /** `leftMs` is what remains of the span. */
  rise(leftMs: number): void;
  fall(index: number): void;
  readonly progress?: OnProgress;
}

/** An edge this near is taken now, since a timer would overshoot it by more. */
const NEAR_MS = 3;
/** How often a clock that stands still is asked again. */
const POLL_MS = 10;
/** A player's position is rough at first, so no wait trusts it for longer. */
const LONGEST_WAIT_MS = 100;
/** A timer is up to a frame late on an idle phone. */
const USUAL_LATENESS_MS = 20;

/**
 * Keeps time with no sound to follow. It waits for an app that was held up, so
 * that no mark is lost or cut short.
 */
export function freeClock(fromMs: number): Clock {
  let zeroMs: number | undefined;
  return (dueMs) => {
    const nowMs = performance.now();
    zeroMs = Math.max(
      zeroMs ?? nowMs - fromMs,
      nowMs - dueMs - USUAL_LATENESS_MS,
    );
    return nowMs - zeroMs;
  };
}

/**
 * Reports each span's edges as the clock reaches them. Every wait is measured
 * from the clock anew, so lateness never adds up. Returns the way to stop.
 */
export function followTimeline(
  spans: readonly Span[],
  clock: Clock,
  listener: Listener,
): () => void {
  let index = 0;
  let risen = false;
  let timer = setTimeout(step, 0);

  const dueMs = (): number =>
    risen ? endOf(spans[index]) : spans[index].startMs;

  function passEdges(atMs: number): void {
    while (index < spans.length && dueMs() <= atMs + NEAR_MS) {
      const leftMs = endOf(spans[index]) - atMs;
      // A span that the sound has already left behind is not shown late.
      risen = !risen && leftMs > NEAR_MS;
      if (risen) listener.rise(leftMs);
      else listener.fall(index++);
    }
    const begun = risen ? index : index - 1;
    if (begun >= 0) listener.progress?.(begun, atMs);
  }

  function step(): void {
    if (index >= spans.length) return;
    const atMs = clock(dueMs());
    if (atMs !== null) passEdges(atMs);
    if (index >= spans.length) return;
    const waitMs = atMs === null ? POLL_MS : dueMs() - atMs;
    timer = setTimeout(step, Math.min(waitMs, LONGEST_WAIT_MS));
  }

  return () => {
    index = spans.length;
    clearTimeout(timer);
  };
}
