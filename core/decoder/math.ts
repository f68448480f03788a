const { log10, max, min } = Math;

/** Far below any real sound: it keeps a division or a logarithm finite. */
export const TINY = 1e-20;

export function clamp(value: number, low: number, high: number): number {
  return min(high, max(low, value));
}

/** The median, or `fallback` when there are no values. */
export function median(values: readonly number[], fallback: number): number {
  if (values.length === 0) return fallback;
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export function dbOf(amplitude: number): number {
  return 20 * log10(amplitude);
}

export function amplitudeOf(db: number): number {
  return 10 ** (db / 20);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
