export const DOUBLE_TAP_MS = 400;
/** How far apart the two taps of a hasty thumb land, in dp. */
const SAME_PLACE = 32;

/** What a browser's elements and React Native's views have in common. */
export interface TouchedView {
  readonly parentElement: TouchedView | null;
  contains(other: unknown): boolean;
  getBoundingClientRect(): Readonly<
    Record<'left' | 'top' | 'right' | 'bottom', number>
  >;
}

interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Touch extends Point {
  readonly atMs: number;
  /** The control under the finger, or else whatever view is there. */
  readonly view: TouchedView;
}

/** A stray touch is one meant for a control that is no longer under the finger. */
interface DoubleTapGuard {
  /** Whether this touch is stray. Asking changes nothing. */
  isStray(touch: Touch): boolean;
  /** A finger lands. Returns whether it is stray. */
  down(touch: Touch): boolean;
  up(touch: Touch): void;
  /** A browser aims its click anew, at what is there once the finger has lifted. */
  isStrayClick(click: Touch): boolean;
}

function covers(view: TouchedView, { x, y }: Point): boolean {
  const { left, top, right, bottom } = view.getBoundingClientRect();
  return x >= left && x < right && y >= top && y < bottom;
}

function near(a: Point, b: Point): boolean {
  return Math.hypot(a.x - b.x, a.y - b.y) <= SAME_PLACE;
}

/**
 * True if the first touch's view has left its place, or the second's is part of
 * something laid over it. Neighbours that were there all along are neither.
 */
function cameUnderFinger(first: Touch, second: Touch): boolean {
  if (second.view === first.view || !near(first, second)) return false;
  if (!covers(first.view, first)) return true;
  let layer: TouchedView | null = second.view;
  while (layer && !layer.contains(first.view)) {
    if (covers(layer, first)) return true;
    layer = layer.parentElement;
  }
  return false;
}

export function createDoubleTapGuard(): DoubleTapGuard {
  /** The last touch that was let through. */
  let meant: Touch | null = null;
  let repeated = false;
  let guardedUntilMs = -Infinity;
  let stray: Touch | null = null;

  const isStray = (touch: Touch): boolean =>
    meant !== null &&
    touch.atMs < guardedUntilMs &&
    cameUnderFinger(meant, touch);

  return {
    isStray,
    down(touch) {
      stray = isStray(touch) ? touch : null;
      if (stray) return true;
      repeated = touch.view === meant?.view;
      meant = touch;
      guardedUntilMs = -Infinity;
      return false;
    },
    up(touch) {
      // Someone who was keying goes on keying, so the guard lasts until they stop.
      const guards = meant && near(meant, touch) && (!stray || repeated);
      if (guards) guardedUntilMs = touch.atMs + DOUBLE_TAP_MS;
    },
    isStrayClick: (click) => (stray ? near(stray, click) : isStray(click)),
  };
}
