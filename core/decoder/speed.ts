import { DASH_FROM_DOTS, DOTS_PER } from '@/core/morse/timing';

import { lengthOf, type Mark } from './marks';
import { clamp, median } from './math';

/** The rolling medians are over this many marks. */
const ROLLING_MARKS = 24;
/** Neighbouring marks whose speeds differ by this factor start a new passage. */
const NEW_SPEED = 1.3;
/** Halfway, by ratio, from one dot to three. */
const SHORT_DOTS = Math.sqrt(DOTS_PER.dash);

/** A sender's timing. */
export interface Fist {
  readonly dotMs: number;
  /** By how much echo or a heavy hand lengthens marks and shortens gaps. */
  readonly biasMs: number;
  /** A mark of this length or more is a dash. */
  readonly dashFromMs: number;
}

export function changesSpeed(before: Mark, mark: Mark): boolean {
  const ratio = mark.roughDotMs / before.roughDotMs;
  return ratio > NEW_SPEED || ratio < 1 / NEW_SPEED;
}

/** The marks round `index` that were sent at its speed. */
function passageAt(marks: readonly Mark[], index: number): readonly Mark[] {
  const joined = (i: number): boolean =>
    i > 0 && i < marks.length && !changesSpeed(marks[i - 1], marks[i]);
  let from = index;
  let to = index + 1;
  while (to - index < ROLLING_MARKS / 2 && joined(to)) to++;
  while (to - from < ROLLING_MARKS && joined(from)) from--;
  return marks.slice(from, to);
}

/**
 * The sender's timing round mark `index`. The dot is the median of the short
 * marks, corrected by the short gaps, which lose whatever echo adds to marks.
 * `roughBiasMs` only sorts short from long.
 */
export function fistAt(
  marks: readonly Mark[],
  index: number,
  roughBiasMs: number,
): Fist {
  const dots: number[] = [];
  const dashes: number[] = [];
  const gaps: number[] = [];
  passageAt(marks, index).forEach((mark, i, passage) => {
    const shortMs = SHORT_DOTS * mark.roughDotMs;
    const ms = lengthOf(mark);
    (ms - roughBiasMs < shortMs ? dots : dashes).push(ms);
    const gapMs = i > 0 ? mark.startMs - passage[i - 1].endMs : Infinity;
    if (gapMs + roughBiasMs < shortMs) gaps.push(gapMs);
  });
  const { roughDotMs } = marks[index];
  const dash = median(dashes, Infinity);
  const gap = median(gaps, roughDotMs - roughBiasMs);
  // A dash and a short gap are four dots together, whatever the bias.
  const dot = median(dots, (dash - gap) / 2);
  const dotMs = clamp(
    (dot + gap) / 2,
    roughDotMs / NEW_SPEED,
    roughDotMs * NEW_SPEED,
  );
  const biasMs = clamp(dot - dotMs, -dotMs / 2, dotMs / 2);
  // A sender with clipped dashes has the boundary moved down to between them.
  const between = Math.sqrt(dotMs * Math.max(dotMs, dash - biasMs)) * 1.05;
  return {
    dotMs,
    biasMs,
    dashFromMs: Math.min(DASH_FROM_DOTS * dotMs, between) + biasMs,
  };
}
