import { tokenOf } from '@/core/morse/table';

import { clamp, median, sum } from '../math';
import { meanOf, type Letter } from '../timing/letters';
import { PAUSE } from '../timing/paths';
import WEIGHTS from '../weights.json';

/** A letter is compared with this many on either side. */
const NEIGHBOURS = 3;

/** What tells a sender's letter from one that other sound happened to spell. */
export function traitsOf(
  letters: readonly Letter[],
  index: number,
): Record<string, number> {
  const { abs, log, max, min, sqrt } = Math;
  const { marks, pattern, logOdds, presence, power, floor, misfit, fist } =
    letters[index];
  const others = [
    ...letters.slice(max(0, index - NEIGHBOURS), index),
    ...letters.slice(index + 1, index + 1 + NEIGHBOURS),
  ];
  const powers = others.map((other) => other.power);
  const size = sqrt(min(marks.length, 6));
  const sender = letters.slice(
    max(0, index - 4 * NEIGHBOURS),
    index + 1 + NEIGHBOURS,
  );
  const underOthers = clamp(log(meanOf(sender, 'power') / power), 0, 5);
  const next = letters.at(index + 1);
  return {
    letter: 1,
    size,
    keyOdds: size * logOdds,
    presence,
    presenceRound:
      (presence + sum(others.map((other) => other.presence))) /
      (1 + others.length),
    blur: log(
      sum(marks.map(({ start, end }) => start.blurMs + end.blurMs)) /
        marks.length /
        10,
    ),
    overFloor: clamp(log(power / floor) - 4, 0, 4),
    misfit: misfit / size,
    jitter: 10 * sqrt(fist.unevenness),
    mixed: Number(pattern.includes('.') && pattern.includes('-')),
    unknown: Number(tokenOf(pattern) === null),
    alone:
      Number(marks[0].gap === PAUSE && (!next || next.marks[0].gap === PAUSE)) /
      size,
    newFist: Number(letters[index].startsFist),
    unevenLevel: min(3, abs(log(power / median(powers, power)))),
    afterPause: Number(index > 0 && marks[0].gap === PAUSE) / size,
    underOthers,
    shortAndUnder: underOthers / marks.length,
  };
}

const FITTED = Object.entries(WEIGHTS.morseScore);

/** The log odds that a letter was sent as Morse. */
function morseScore(letters: readonly Letter[], index: number): number {
  const traits = traitsOf(letters, index);
  return FITTED.reduce(
    (total, entry) => total + entry[1] * traits[entry[0]],
    0,
  );
}

/** Every letter's score. Those whose neighbours are as they were in `old` keep theirs. */
export function morseScores(
  letters: readonly Letter[],
  old: readonly Letter[],
  oldScores: readonly number[],
): number[] {
  const changed = letters.findIndex((letter, index) => letter !== old[index]);
  const kept = (changed < 0 ? letters.length : changed) - NEIGHBOURS;
  return letters.map((_, index) =>
    index < kept ? oldScores[index] : morseScore(letters, index),
  );
}
