import { DASH_FROM_DOTS } from '@/core/morse/timing';

import { lengthOf, type Mark } from './marks';
import { amplitudeOf, ramp } from './math';
import { gapCost, markCost } from './rhythm';

/** More marks in a row than this, all alike, are an alarm or a cricket. */
const LONGEST_RUN = 8;
const ALIKE = 1.25;
const MONOTONY_NATS = -6;

// Each term below is `nats * ramp(measure, from, to)`. The nats are rounded
// from a logistic regression of Morse against speech, music, birds and weather.

/** The evidence in a mark's own sound. Noise and echo excuse some faults. */
function soundOf(mark: Mark): number {
  const { standoutDb, steadiness, ripple, spill, snrDb } = mark;
  const noise = amplitudeOf(-standoutDb);
  const waver = (1 - steadiness) / (noise ** 2 + 0.005);
  const crowded = ramp(snrDb - standoutDb, 3, 15) * ramp(standoutDb, 30, 20);
  const blurred = ramp(ripple, 0.02, 0.2) + ramp(spill - noise, 0, 0.25);
  return (
    2.5 * ramp(standoutDb, 2, 9) +
    2.5 * ramp(standoutDb, 18, 30) +
    2 * ramp(lengthOf(mark), 60, 300) -
    3 * ramp(steadiness, 0.9, 0.4) -
    1 * ramp(waver, 0.7, 4) -
    blurred * (1.6 - 0.8 * ramp(standoutDb, 20, 30)) -
    1.5 * crowded
  );
}

/** The evidence in a mark's length, and in the speed that it would mean. */
function lengthEvidence(mark: Mark, biasMs: number): number {
  const cost = markCost((lengthOf(mark) - biasMs) / mark.roughDotMs);
  return -(
    0.4 * ramp(cost, 0, 0.3) +
    1.8 * ramp(cost, 0, 3) +
    2.4 * ramp(mark.roughDotMs, 50, 33)
  );
}

/** The evidence in how a mark follows another: in time, and just as loud. */
function sequenceOf(before: Mark, mark: Mark, biasMs: number): number {
  const isLong = (ms: number): boolean =>
    ms >= DASH_FROM_DOTS * mark.roughDotMs;
  const gapMs = mark.startMs - before.endMs + biasMs;
  const varies =
    isLong(lengthOf(mark) - biasMs) !== isLong(lengthOf(before) - biasMs);
  const usualStepDb = 0.5 + 6 * amplitudeOf(-mark.standoutDb);
  const step = Math.abs(mark.levelDb - before.levelDb) / usualStepDb;
  return (
    (isLong(gapMs) ? 0 : varies ? 2 : 0.7) -
    3.3 * ramp(gapCost(gapMs / mark.roughDotMs), 0, 3) -
    0.8 * ramp(step, 0.3, 1.5) -
    2.8 * ramp(step, 0.3, 5)
  );
}

const FIRST_MARK_NATS = -2.6;

function keyingOf(marks: readonly Mark[], i: number, biasMs: number): number {
  const sequence =
    i > 0 ? sequenceOf(marks[i - 1], marks[i], biasMs) : FIRST_MARK_NATS;
  return lengthEvidence(marks[i], biasMs) + sequence;
}

/** Puts well-keyed marks above zero, and chance ones below. */
const ORDER_NATS = 1.5;

/**
 * How well marks keep time, leaving out how they sound. Cutting one pure tone
 * into more pieces cannot raise this, so it ranks readings of the same tone.
 */
export function orderOf(marks: readonly Mark[], biasMs: number): number {
  return marks.reduce(
    (total, _, i) =>
      total + ORDER_NATS + (i > 0 ? keyingOf(marks, i, biasMs) : 0),
    0,
  );
}

function alike(a: number, b: number): boolean {
  return a < b * ALIKE && b < a * ALIKE;
}

/** Whether mark `i` and the gap before it repeat the pair before them. */
function repeats(marks: readonly Mark[], i: number): boolean {
  const gapBefore = (at: number): number =>
    marks[at].startMs - marks[at - 1].endMs;
  return (
    i > 0 &&
    alike(lengthOf(marks[i]), lengthOf(marks[i - 1])) &&
    (i === 1 || alike(gapBefore(i), gapBefore(i - 1)))
  );
}

/** No single mark proves much: any device can beep once or twice. */
const MOST_NATS = 5;
const BASE_NATS = 0.6;

/** For each mark from `from` on, the evidence that it is Morse, in nats. */
export function likeness(
  marks: readonly Mark[],
  from: number,
  biasMs: number,
): number[] {
  const nats = marks.map((mark, i) => {
    if (i < from) return 0;
    return Math.min(
      MOST_NATS,
      BASE_NATS + soundOf(mark) + keyingOf(marks, i, biasMs),
    );
  });
  for (let i = 0, start = 0; i < marks.length; i++) {
    if (!repeats(marks, i)) start = Math.max(0, i - 1);
    if (i - start > LONGEST_RUN) nats.fill(MONOTONY_NATS, start, i + 1);
  }
  return nats.slice(from);
}
