export interface Range {
  readonly min: number;
  readonly max: number;
  readonly step: number;
  /** What a new install starts with, and what an unreadable value becomes. */
  readonly initial: number;
}

/** The allowed value nearest to the one that was stored or entered. */
export function within(range: Range, value: number): number {
  const clamped = Math.min(range.max, Math.max(range.min, value));
  const scale = range.step < 1 ? 100 : 1;
  return Math.round(clamped * scale) / scale;
}
