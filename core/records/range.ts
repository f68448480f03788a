export interface Range {
  readonly min: number;
  readonly max: number;
  readonly step: number;
  /** What a new install starts with, and what an unreadable value becomes. */
  readonly initial: number;
}

export const COUNT: Range = {
  min: 0,
  max: Number.MAX_SAFE_INTEGER,
  step: 1,
  initial: 0,
};

/** The allowed value nearest to whatever was stored or entered. */
export function within(range: Range, value: unknown): number {
  if (typeof value !== 'number' || Number.isNaN(value)) return range.initial;
  const clamped = Math.min(range.max, Math.max(range.min, value));
  const scale = range.step < 1 ? 100 : 1;
  return Math.round(clamped * scale) / scale;
}

export function oneOf<T>(options: readonly T[], value: unknown, initial: T): T {
  return options.find((option) => option === value) ?? initial;
}

/** A record as storage returns it: any field may hold anything. */
export type Unchecked<T> = { readonly [Field in keyof T]?: unknown };
