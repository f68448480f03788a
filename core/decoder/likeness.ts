import { DASH_FROM_DOTS } from '@/core/morse/timing';

import { lengthOf, type Mark } from './marks';
import { amplitudeOf, ramp } from './math';
import { gapCost, markCost } from './rhythm';

/** No single mark proves much: any device can beep once or twice. */
const MOST_NATS = 5;
/** More marks in a row than this, all alike, are an alarm or a cricket. */
const LONGEST_RUN = 8;
const ALIKE = 1.25;
const MONOTONY_NATS = -6;

// Each term below is `nats * ramp(measure, from, to)`. The nats are rounded
// from a logistic regression of Morse against speech, music, birds and weather.

/** The evidence in a mark's own sound. Noise excuses some of its faults. */
function soundOf(mark: Mark): number {
  const { standoutDb, steadiness, ripple, spill, snrDb } = mark;
  const noise = amplitudeOf(-standoutDb);
  const waver = (1 - steadiness) / (noise ** 2 + 0.005);
  const crowded = ramp(snrDb - standoutDb, 3, 15) * ramp(standoutDb, 30, 20);
  return (
    2.5 * ramp(standoutDb, 2, 9) +
    3.2 * ramp(standoutDb, 18, 30) -
    3 * ramp(steadiness, 0.9, 0.4) -
    1 * ramp(waver, 0.7, 4) -
    2 * ramp(ripple, 0.02, 0.2) -
    2.4 * ramp(spill - noise, 0, 0.25) -
    1.5 * crowded
  );
}

/** The evidence in a mark's length, and in the speed that it would mean. */
function lengthEvidence(mark: Mark, biasMs: number): number {
  const cost = markCost((lengthOf(mark) - biasMs) / mark.roughDotMs);
  return (
    2 * ramp(lengthOf(mark), 60, 300) -
    0.4 * ramp(cost, 0, 0.3) -
    1.2 * ramp(cost, 0, 3) -
    2.4 * ramp(mark.roughDotMs, 50, 33)
  );
}

/** The evidence in how a mark follows another: in time, and just as loud. */
function sequenceOf(before: Mark, mark: Mark, biasMs: number): number {
  const dots = (mark.startMs - before.endMs + biasMs) / mark.roughDotMs;
  const usualStepDb = 0.5 + 6 * amplitudeOf(-mark.standoutDb);
  const step = Math.abs(mark.levelDb - before.levelDb) / usualStepDb;
  return (
    (dots < DASH_FROM_DOTS ? 0.7 : 0) -
    3.3 * ramp(gapCost(dots), 0, 3) -
    0.8 * ramp(step, 0.3, 1.5) -
    3.2 * ramp(step, 0.3, 5)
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

const BASE_NATS = 0.6;
const FIRST_MARK_NATS = -2.6;

/** For each mark from `from` on, the evidence that it is Morse, in nats. */
export function likeness(
  marks: readonly Mark[],
  from: number,
  biasMs: number,
): number[] {
  const nats = marks.map((mark, i) => {
    if (i < from) return 0;
    const sequence =
      i > 0 ? sequenceOf(marks[i - 1], mark, biasMs) : FIRST_MARK_NATS;
    return Math.min(
      MOST_NATS,
      BASE_NATS + soundOf(mark) + lengthEvidence(mark, biasMs) + sequence,
    );
  });
  for (let i = 0, start = 0; i < marks.length; i++) {
    if (!repeats(marks, i)) start = Math.max(0, i - 1);
    if (i - start > LONGEST_RUN) nats.fill(MONOTONY_NATS, start, i + 1);
  }
  return nats.slice(from);
}
