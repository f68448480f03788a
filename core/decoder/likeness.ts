import { DASH_FROM_DOTS } from '@/core/morse/timing';

import { gapCost, markCost } from './costs';
import { lengthOf, type Mark } from './marks';
import { amplitudeOf, ramp } from './math';

/** More marks in a row than this, all alike, are an alarm or a cricket. */
const LONGEST_RUN = 8;
const ALIKE = 1.25;
const MONOTONY_NATS = -6;

// Each term below is `nats * ramp(measure, from, to)`. The nats began as a
// logistic regression of Morse against speech, music, birds and weather, and
// were then adjusted on the benchmark.

/** From 0 for a mark with a flat top and a clean end, to 1. */
export function blurOf({ ripple, spill, standoutDb }: Mark): number {
  const noise = amplitudeOf(-standoutDb);
  return (ramp(ripple, 0.02, 0.15) + ramp(spill - noise / 2, 0.05, 0.25)) / 2;
}

/** The evidence in a mark's own sound. Noise and echo excuse some faults. */
function soundOf(mark: Mark, alone: boolean): number {
  const { standoutDb, steadiness, snrDb } = mark;
  const noise = amplitudeOf(-standoutDb);
  const waver = (1 - steadiness) / (noise ** 2 + 0.005);
  const crowded = ramp(snrDb - standoutDb, 3, 15) * ramp(standoutDb, 30, 20);
  // Echo blurs the marks of a letter, but a blurred mark alone is a struck note.
  const blurNats = alone ? 5 : 1.4;
  return (
    2.5 * ramp(standoutDb, 2, 9) +
    2 * ramp(standoutDb, 18, 30) +
    2 * ramp(lengthOf(mark), 60, 300) -
    3 * ramp(steadiness, 0.9, 0.4) -
    1 * ramp(waver, 0.7, 4) -
    blurOf(mark) * blurNats -
    1.5 * crowded -
    4 * ramp(mark.shareDb, -11, -22)
  );
}

/** The evidence in a mark's length, and in the speed that it would mean. */
function lengthEvidence(mark: Mark, biasMs: number): number {
  const cost = markCost((lengthOf(mark) - biasMs) / mark.roughDotMs);
  return -(
    0.4 * ramp(cost, 0, 0.3) +
    1.8 * ramp(cost, 0, 3) +
    1.5 * ramp(mark.roughDotMs, 50, 33)
  );
}

/** The evidence in how a mark follows another in time. */
function sequenceOf(before: Mark, mark: Mark, biasMs: number): number {
  const isLong = (ms: number): boolean =>
    ms >= DASH_FROM_DOTS * mark.roughDotMs;
  const gapMs = mark.startMs - before.endMs + biasMs;
  const varies =
    isLong(lengthOf(mark) - biasMs) !== isLong(lengthOf(before) - biasMs);
  return (
    (isLong(gapMs) ? 0 : varies ? 2 : 0.7) -
    3.3 * ramp(gapCost(gapMs / mark.roughDotMs), 0, 3)
  );
}

const LOOK_BACK_MARKS = 4;
const SAME_KIND = 1.6;

/** What it costs a mark to be louder or softer than those before. */
function stepCost(marks: readonly Mark[], i: number): number {
  const mark = marks[i];
  let stepDb = Math.abs(mark.levelDb - marks[i - 1].levelDb);
  // In a room, dots and dashes can each have a level of their own.
  for (let at = i - 1; at >= 0 && at >= i - LOOK_BACK_MARKS; at--) {
    const ratio = lengthOf(marks[at]) / lengthOf(mark);
    if (ratio > SAME_KIND || ratio < 1 / SAME_KIND) continue;
    stepDb = Math.min(stepDb, Math.abs(mark.levelDb - marks[at].levelDb));
    break;
  }
  const usualDb = 0.5 + 6 * amplitudeOf(-mark.standoutDb);
  const step = stepDb / usualDb;
  return 0.8 * ramp(step, 0.3, 1.5) + 3.8 * ramp(step, 0.3, 5);
}

const FIRST_MARK_NATS = -2.6;

function keyingOf(
  marks: readonly Mark[],
  i: number,
  biasMs: number,
  stepWeight = 1,
): number {
  const sequence =
    i > 0
      ? sequenceOf(marks[i - 1], marks[i], biasMs) -
        stepWeight * stepCost(marks, i)
      : FIRST_MARK_NATS;
  return lengthEvidence(marks[i], biasMs) + sequence;
}

/** Puts well-keyed marks above zero, and chance ones below. */
const ORDER_NATS = 1.3;
/** Marks count by their speed against this one, so more of them gain nothing. */
const ORDER_DOT_MS = 80;
/** Low, or a reading would gain by leaving out the marks of a fading tone. */
const ORDER_STEP_WEIGHT = 0.25;

/**
 * How well marks keep time, leaving out how they sound. Cutting one pure tone
 * into more pieces cannot raise this, so it ranks readings of the same tone.
 */
export function orderOf(marks: readonly Mark[], biasMs: number): number {
  return marks.reduce((total, { roughDotMs }, i) => {
    const keying = i > 0 ? keyingOf(marks, i, biasMs, ORDER_STEP_WEIGHT) : 0;
    return total + ((ORDER_NATS + keying) * roughDotMs) / ORDER_DOT_MS;
  }, 0);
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

/**
 * No single mark proves much: any device can beep once or twice, and a tune
 * can pass for a few blurred marks.
 */
const MOST_NATS = { sharp: 5, blurred: 1 };
const BASE_NATS = 0.8;

/** For each mark from `from` on, the evidence that it is Morse, in nats. */
export function likeness(
  marks: readonly Mark[],
  from: number,
  biasMs: number,
): number[] {
  const joined = (i: number): boolean =>
    i > 0 &&
    i < marks.length &&
    marks[i].startMs - marks[i - 1].endMs + biasMs <
      DASH_FROM_DOTS * marks[i].roughDotMs;
  const nats = marks.map((mark, i) => {
    if (i < from) return 0;
    return Math.min(
      MOST_NATS.sharp - (MOST_NATS.sharp - MOST_NATS.blurred) * blurOf(mark),
      BASE_NATS +
        soundOf(mark, !joined(i) && !joined(i + 1)) +
        keyingOf(marks, i, biasMs),
    );
  });
  for (let i = 0, start = 0; i < marks.length; i++) {
    if (!repeats(marks, i)) start = Math.max(0, i - 1);
    if (i - start > LONGEST_RUN) nats.fill(MONOTONY_NATS, start, i + 1);
  }
  return nats.slice(from);
}
