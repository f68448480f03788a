import { sum } from '../math';
import { demandsAt } from '../sensitivity';
import { meanOf, type Letter } from '../timing/letters';

import { isBeeper } from './beepers';

/** Any device can beep once or twice. */
const LEAST_MARKS = 3;
/** Morse seldom starts or stops in the middle of a word. */
const MID_WORD_COST = 4;
/** A tone is the same sender's if it is plainly keyed, within 3 dB, and soon after. */
const SAME_SENDER = { presence: 2, logPower: 0.7, gapMs: 2800 };

/** A run of letters that is taken for Morse. */
export interface Passage {
  readonly letters: readonly Letter[];
  readonly scores: readonly number[];
}

interface Run {
  readonly from: number;
  readonly to: number;
}

/** The runs of letters whose scores repay `openingCost`, by a two-state Viterbi search. */
function runsOf(
  { letters, scores }: Passage,
  openingCost: number,
  leniency: number,
): Run[] {
  // Each state keeps the places at which its best path opened and closed.
  let [shut, open] = [0, -Infinity];
  let [shutPlaces, openPlaces]: number[][] = [[], []];
  letters.forEach(({ startsWord }, index) => {
    const cost = startsWord ? 0 : MID_WORD_COST;
    if (shut - cost - openingCost > open) {
      open = shut - cost - openingCost;
      openPlaces = [...shutPlaces, index];
    } else if (open - cost > shut) {
      shut = open - cost;
      shutPlaces = [...openPlaces, index];
    }
    open += scores[index] + leniency;
  });
  const places = open > shut ? [...openPlaces, letters.length] : shutPlaces;
  return places.flatMap((from, i) =>
    i % 2 ? [] : [{ from, to: places[i + 1] }],
  );
}

/** Whether a letter has the sound of one next to it that was sent, whatever its timing. */
function soundsLike(letter: Letter | undefined, sent: Letter): boolean {
  return (
    letter !== undefined &&
    letter.presence > SAME_SENDER.presence &&
    Math.abs(Math.log(letter.power / sent.power)) < SAME_SENDER.logPower &&
    Math.max(letter.startMs - sent.endMs, sent.startMs - letter.endMs) <
      SAME_SENDER.gapMs
  );
}

/** Takes in what the same sender keyed too badly to score, so that it does not vanish. */
function widened(runs: readonly Run[], letters: readonly Letter[]): Run[] {
  const joined: Run[] = [];
  for (let { from, to } of runs) {
    while (soundsLike(letters[from - 1], letters[from])) from--;
    while (soundsLike(letters[to], letters[to - 1])) to++;
    const last = joined.at(-1);
    if (last && last.to >= from)
      joined[joined.length - 1] = { from: last.from, to };
    else joined.push({ from, to });
  }
  return joined;
}

/**
 * The parts of what a channel `heard` that are printed at a sensitivity. It has
 * `ended` if it has since been quiet for longer than a beeper rests.
 */
export function passagesOf(
  heard: Passage,
  sensitivity: number,
  ended: boolean,
): Passage[] {
  const { score, leniency, meanOverFloor } = demandsAt(sensitivity);
  const isMorse = (letters: readonly Letter[], over: boolean): boolean =>
    sum(letters.map(({ marks }) => marks.length)) >= LEAST_MARKS &&
    meanOf(letters, 'power') >= meanOverFloor * meanOf(letters, 'floor') &&
    !isBeeper(letters, over);
  return widened(runsOf(heard, score, leniency), heard.letters).flatMap(
    ({ from, to }) => {
      const run = heard.letters.slice(from, to);
      // What came first in another rhythm must not ride in on the Morse that follows.
      const change = run.findIndex(
        (letter, index) => index > 0 && letter.startsFist,
      );
      const first =
        change > 0 && !isMorse(run.slice(0, change), true) ? change : 0;
      const letters = run.slice(first);
      return isMorse(letters, ended)
        ? [{ letters, scores: heard.scores.slice(from + first, to) }]
        : [];
    },
  );
}
