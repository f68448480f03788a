/** No lamp, the lamp unlit, the lamp lit, or the whole screen lit. */
export type ScreenLight = 'hidden' | 'dark' | 'lamp' | 'whole';

/** WCAG 2.3.1, for any large area. */
const MOST_FLASHES = { count: 3, withinMs: 1000 } as const;

/**
 * How long the whole screen must stay dark, given when it last lit. Slow Morse
 * keeps the limit by itself; a quick hand or repeated taps on Play would not.
 */
export function flashDelayMs(
  flashesMs: readonly number[],
  nowMs: number,
): number {
  const oldestMs = flashesMs.at(-MOST_FLASHES.count) ?? -Infinity;
  return Math.max(0, oldestMs + MOST_FLASHES.withinMs - nowMs);
}

export function withFlash(
  flashesMs: readonly number[],
  nowMs: number,
): number[] {
  return [...flashesMs, nowMs].slice(-MOST_FLASHES.count);
}
