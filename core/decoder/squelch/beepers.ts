import { DOTS_PER } from '@/core/morse/timing';

import { median, sum } from '../math';
import { GAP, LETTER_GAP, WORD_GAP } from '../timing/fist';
import type { Letter } from '../timing/letters';
import type { Mark } from '../timing/paths';

/** A beeper repeats itself sooner than this. */
export const BEEPER_REST_MS = 2500;
/** People repeat one character up to this often, as in 55555 or VVV VVV. */
const MOST_REPEATS = 6;
/** The longest run of like marks in Morse is the error sign, give or take. */
const MOST_MARKS = 10;
const LEAST_DASH_RATIO = 1.8;
const CHIRP_BEAT_MS = 700;
/** How far gaps lie from the standard, on average and as a share. */
const GAP_ERROR = { machine: 0.1, hand: 0.4 };

const STANDARD_DOTS = {
  [GAP]: 1,
  [LETTER_GAP]: DOTS_PER.letterGap,
  [WORD_GAP]: DOTS_PER.wordGap,
};

function durationOf({ start, end }: Mark): number {
  return end.ms - start.ms;
}

/** Whether there are dots and dashes both, and not just a beep that was cut short. */
function hasTwoLengths(marks: readonly Mark[]): boolean {
  const dashes = marks.filter(({ dash }) => dash).length;
  const changes = marks.slice(1).some((mark, i) => {
    const ratio = durationOf(mark) / durationOf(marks[i]);
    return (
      mark.dash !== marks[i].dash &&
      Math.max(ratio, 1 / ratio) > LEAST_DASH_RATIO
    );
  });
  return changes && Math.min(dashes, marks.length - dashes) > marks.length / 15;
}

/**
 * For marks of one length, the error of the worst kind of gap. It times them
 * from start to start, which echo cannot change.
 */
function gapError(marks: readonly Mark[]): number {
  const markDots = marks[0].dash ? DOTS_PER.dash : 1;
  const ownDotMs = median(marks.map(durationOf), NaN) / markDots;
  const kinds = [GAP, LETTER_GAP, WORD_GAP].map((kind) =>
    marks.slice(1).flatMap(({ start, gap }, i) => {
      const ms = start.ms - marks[i].start.ms;
      const counts =
        Math.min(gap, WORD_GAP) === kind &&
        (kind < WORD_GAP || ms < BEEPER_REST_MS);
      return counts ? [ms / (markDots + STANDARD_DOTS[kind])] : [];
    }),
  );
  const dotMs = median(kinds.flat(), ownDotMs);
  const off = (ms: number): number => Math.abs(Math.log(ms / dotMs));
  return (
    off(ownDotMs) / 3 +
    Math.max(
      ...kinds.map(
        (dotsMs) => sum(dotsMs.map(off)) / Math.max(1, dotsMs.length),
      ),
    )
  );
}

/** How often the commonest letter comes. The first and last may be parts of it. */
function repeatsIn(letters: readonly Letter[]): number {
  const counts = new Map<string, number>();
  for (const { pattern } of letters)
    counts.set(pattern, (counts.get(pattern) ?? 0) + 1);
  const [[commonest, count]] = [...counts].sort((a, b) => b[1] - a[1]);
  const parts = [letters[0], letters[letters.length - 1]].filter(
    ({ pattern }) => pattern !== commonest && commonest.includes(pattern),
  );
  return count > 1 ? count + parts.length : count;
}

/** How many bursts come on one quick, steady beat. Echo may spell each differently. */
function chirpsIn(marks: readonly Mark[]): number {
  const gapsMs = marks.map(({ start }, i) =>
    i > 0 ? start.ms - marks[i - 1].end.ms : 0,
  );
  const restMs = 0.7 * Math.max(...gapsMs);
  const startsMs = marks
    .filter((_, i) => i === 0 || gapsMs[i] > restMs)
    .map(({ start }) => start.ms);
  if (startsMs.length === marks.length) return 0;
  const beatsMs = startsMs.slice(1).map((ms, i) => ms - startsMs[i]);
  const beatMs = median(beatsMs, Infinity);
  const onBeat = beatsMs.filter(
    (ms) => Math.abs(ms / beatMs - 1) < GAP_ERROR.machine,
  );
  return beatMs < CHIRP_BEAT_MS && onBeat.length > 0.9 * beatsMs.length
    ? startsMs.length
    : 0;
}

/**
 * Whether clean beeps are too monotonous for a message, as an alarm's, a
 * keypad's or a cricket's are. One repeated character passes only once it has
 * `ended`, because a beeper goes on.
 */
export function isBeeper(letters: readonly Letter[], ended: boolean): boolean {
  const marks = letters.flatMap((letter) => letter.marks);
  if (chirpsIn(marks) > (ended ? MOST_REPEATS : 0)) return true;
  const repeats = repeatsIn(letters);
  const monotonous = repeats > 0.75 * letters.length;
  const words =
    1 + letters.slice(1).filter(({ startsWord }) => startsWord).length;
  const inGroups = words > 1 && words <= letters.length / 2;
  const endless = repeats > MOST_REPEATS && !inGroups;
  if (hasTwoLengths(marks)) return monotonous && endless;
  if (letters.some((letter) => letter.marks.length > MOST_MARKS)) return true;

  const error = gapError(marks);
  // Beepers seldom have dashes, and then no more than three in a row.
  const telling = marks[0].dash && (!monotonous || letters[0].marks.length > 3);
  if (!ended && !telling && (monotonous || letters.length <= 3)) return true;
  if (monotonous) {
    const limit = GAP_ERROR[letters.length > 2 ? 'machine' : 'hand'];
    return endless || words > 2 || error > limit;
  }
  return (
    error >
    GAP_ERROR[
      marks.length >= 2 * letters.length &&
      letters.length < 10 &&
      (ended || telling)
        ? 'hand'
        : 'machine'
    ]
  );
}
