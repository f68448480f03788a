import { readLetters, type KeyedLetter, type Press } from '../letters';
import { ratioOf, type KeyLimits } from '../limits';
import { WIDEST_KIND } from './fit';

/** A word is another hand's when this many of its presses fit neither mark. */
const MISFITS = { least: 2, share: 0.25 } as const;

/** The last press of the last word that the hand behind `limits` did not key. */
function lastForeignPress(
  presses: readonly Press[],
  limits: KeyLimits,
): Press | undefined {
  const { dotMs, dashFromMs } = limits;
  const marksMs = [dotMs, dashFromMs ** 2 / dotMs];
  let foreign: Press | undefined;
  let word: Press[] = [];
  for (const letter of readLetters(presses, limits)) {
    word.push(...letter.presses);
    if (!letter.endsWord) continue;
    const misfits = word.filter(({ durationMs }) =>
      marksMs.every((markMs) => ratioOf(durationMs, markMs) > WIDEST_KIND),
    );
    if (
      misfits.length >= Math.max(MISFITS.least, MISFITS.share * word.length)
    ) {
      foreign = word.at(-1);
    }
    word = [];
  }
  return foreign;
}

/**
 * Reads the end of a text again, with a matched hand's limits. What the buttons,
 * another hand or limits earlier than `before` made of it stays.
 */
export function rereadLetters(
  letters: readonly KeyedLetter[],
  before: KeyLimits,
  limits: KeyLimits,
): KeyedLetter[] {
  const pressesFrom = (first: number): Press[] =>
    letters.slice(first).flatMap(({ presses }) => presses);
  const foreign = lastForeignPress(pressesFrom(0), limits);
  const kept =
    1 +
    letters.findLastIndex(
      (letter) =>
        letter.limits !== before ||
        letter.presses.some((press) => press.mark || press === foreign),
    );
  return [...letters.slice(0, kept), ...readLetters(pressesFrom(kept), limits)];
}
