import { endOf, type Span } from '@/core/morse/timing';

/** The lengths in some presses, in the order in which they were keyed. */
export interface Lengths {
  readonly marksMs: readonly number[];
  readonly gapsMs: readonly number[];
}

/** A silence this long is a pause for thought, and says nothing of a hand. */
export const PAUSE_MS = 3600;

/** A press, and the silence before it: infinite after a pause. */
export interface Sample extends Span {
  readonly gapMs: number;
}

export function sampleOf(
  press: Span,
  previous: Span | undefined,
  pauseMs: number,
): Sample {
  const { startMs, durationMs } = press;
  const gapMs = previous ? startMs - endOf(previous) : Infinity;
  return { startMs, durationMs, gapMs: gapMs < pauseMs ? gapMs : Infinity };
}

export function lengthsOf(samples: readonly Sample[]): Lengths {
  return {
    // No length is zero, since they are compared as ratios.
    marksMs: samples.map(({ durationMs }) => Math.max(1, durationMs)),
    gapsMs: samples.slice(1).map(({ gapMs }) => gapMs),
  };
}

export function mean(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

export function shareOf(
  values: readonly number[],
  counts: (value: number) => boolean,
): number {
  return values.filter(counts).length / values.length;
}
