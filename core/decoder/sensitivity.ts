import { amplitudeOf, clamp } from './math';

export const SENSITIVITY = { min: 1, max: 10, default: 5 } as const;

const LEAST_SENSITIVE_DB = 24;
const DB_PER_STEP = 2;

// For each step, the Morse score that opens the squelch, and the mean level that
// a tone needs over the floor. Up to the default that level is just over the
// line. Beyond it the line is down among the peaks of the noise, whose own mean
// is 9.8 dB, so the steps share out the little that can still be read.
const SCORES = [4, 4, 4, 4, 4, 3.3, 2.6, 1.9, 1.2, 0.5];
const MEANS_DB = [24.4, 22.4, 20.4, 18.4, 16.4, 16, 15.6, 15.2, 14.8, 10];
const LENIENCY_PER_STEP = 0.3;

/** What sound must have to be printed. Levels are powers, over the floor's. */
interface Demands {
  /** The meter's line, which each letter must cross. */
  readonly line: number;
  readonly meanOverFloor: number;
  /** The Morse score that opens the squelch. */
  readonly score: number;
  /** The benefit of the doubt that each letter gets. */
  readonly leniency: number;
}

/** The nearest step of the slider. */
export function stepOf(sensitivity: number): number {
  return Number.isNaN(sensitivity)
    ? SENSITIVITY.default
    : clamp(Math.round(sensitivity), SENSITIVITY.min, SENSITIVITY.max);
}

/** How far above the noise floor the line is: 24 dB at 1, 6 dB at 10. */
export function thresholdDbAt(sensitivity: number): number {
  return (
    LEAST_SENSITIVE_DB - DB_PER_STEP * (stepOf(sensitivity) - SENSITIVITY.min)
  );
}

export function demandsAt(step: number): Demands {
  const index = step - SENSITIVITY.min;
  return {
    line: amplitudeOf(thresholdDbAt(step)) ** 2,
    meanOverFloor: amplitudeOf(MEANS_DB[index]) ** 2,
    score: SCORES[index],
    leniency: LENIENCY_PER_STEP * Math.max(0, step - SENSITIVITY.default),
  };
}
