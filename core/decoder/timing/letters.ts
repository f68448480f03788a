import type { Totals } from '../detect/edges';
import { HOP_MS } from '../dsp/spectrogram';
import { sum, TINY } from '../math';

import { DASH, DOT, GAP, LETTER_GAP, type Fist } from './fist';
import type { Mark } from './paths';

/** The marks between two letter gaps, and what was measured of them. */
export interface Letter {
  readonly marks: readonly Mark[];
  readonly pattern: string;
  readonly startsWord: boolean;
  /** It is the first of another sender, or at another speed. */
  readonly startsFist: boolean;
  readonly startMs: number;
  readonly endMs: number;
  readonly keyDownMs: number;
  readonly fist: Fist;
  /** Means over the time for which the key was down. */
  readonly logOdds: number;
  readonly presence: number;
  readonly power: number;
  readonly floor: number;
  /** How far its lengths are from the fist's, as a sum of shares. */
  readonly misfit: number;
  /** Of its most doubtful length: 0 halfway between two kinds, 1 on either. */
  readonly margin: number;
}

/** The mean over all the time for which the key was down. */
export function meanOf(
  letters: readonly Letter[],
  key: 'power' | 'floor',
): number {
  return (
    sum(letters.map((letter) => letter[key] * letter.keyDownMs)) /
    sum(letters.map(({ keyDownMs }) => keyDownMs))
  );
}

function misfitOf(marks: readonly Mark[], { logMs }: Fist): number {
  const off = (ms: number, kind: number): number =>
    Math.abs(Math.log(ms) - logMs[kind]);
  return sum(
    marks.map(
      ({ start, end, dash, gap, before }) =>
        off(end.ms - start.ms, dash ? DASH : DOT) +
        (before && gap <= LETTER_GAP ? off(start.ms - before.end.ms, gap) : 0),
    ),
  );
}

function marginOf(marks: readonly Mark[], { logMs }: Fist): number {
  const between = (ms: number, short: number, long: number): number =>
    Math.abs(
      (2 * Math.log(ms) - logMs[short] - logMs[long]) /
        (logMs[long] - logMs[short]),
    );
  return Math.min(
    ...marks.map(({ start, end, before }) =>
      Math.min(
        between(end.ms - start.ms, DOT, DASH),
        before ? between(start.ms - before.end.ms, GAP, LETTER_GAP) : 1,
      ),
    ),
  );
}

function letterEndingOn(last: Mark): Letter {
  const marks = [last];
  while (marks[0].gap === GAP && marks[0].before)
    marks.unshift(marks[0].before);
  const total = (key: keyof Totals): number =>
    sum(marks.map(({ start, end }) => end[key] - start[key]));
  const keyDownMs = total('ms');
  const hops = keyDownMs / HOP_MS;
  return {
    marks,
    pattern: marks.map(({ dash }) => (dash ? '-' : '.')).join(''),
    startsWord: marks[0].gap > LETTER_GAP,
    startsFist: last.fist.count < 2 * marks.length,
    startMs: marks[0].start.ms,
    endMs: last.end.ms,
    keyDownMs,
    fist: last.fist,
    logOdds: total('logOdds') / hops,
    presence: total('presence') / hops,
    power: total('power') / hops + TINY,
    floor: total('floor') / hops + TINY,
    misfit: misfitOf(marks, last.fist),
    margin: marginOf(marks, last.fist),
  };
}

/** The letters up to `last`, oldest first. Those in `known` are not measured again. */
export function lettersUpTo(
  last: Mark | null,
  known: readonly Letter[],
): Letter[] {
  const byLastMark = new Map(
    known.map((letter) => [letter.marks.at(-1), letter]),
  );
  const letters: Letter[] = [];
  for (let mark = last; mark;) {
    const letter = byLastMark.get(mark) ?? letterEndingOn(mark);
    letters.push(letter);
    mark = letter.marks[0].before;
  }
  return letters.reverse();
}
