import type { Channel } from './channel';
import { dbOf, sum } from './math';
import { demandsAt } from './sensitivity';
import { LETTER_GAP, WORD_GAP } from './timing/fist';
import type { Letter } from './timing/letters';

/** Each doubling of a passage's score is worth this much loudness. */
const DB_PER_DOUBLING = 5;

/** A letter that is to be printed. */
export interface Chosen {
  readonly letter: Letter;
  readonly score: number;
  readonly channel: Channel;
  readonly pitchHz: number;
  readonly startsWord: boolean;
  /** The kind of gap that it has had after it so far. */
  readonly gapAfter: number;
}

function offersOf(
  channel: Channel,
  sensitivity: number,
  fromMs: number,
): Chosen[][] {
  const latest = channel.heard.letters.at(-1);
  return channel.passagesAt(sensitivity).flatMap(({ letters, scores }) => {
    const first = letters.findIndex(({ startMs }) => startMs >= fromMs);
    if (first < 0) return [];
    const last = letters.at(-1);
    const lastGap = last === latest ? channel.gap : WORD_GAP;
    return [
      letters.slice(first).map((letter, i) => ({
        letter,
        score: scores[first + i],
        channel,
        pitchHz: channel.pitchHz,
        startsWord: letter.startsWord || first + i === 0,
        gapAfter: letter === last ? lastGap : LETTER_GAP,
      })),
    ];
  });
}

function scoreOf(offer: readonly Chosen[]): number {
  return sum(offer.map(({ score }) => score));
}

function rankOf(offer: readonly Chosen[]): number {
  const power = sum(offer.map(({ letter }) => letter.power)) / offer.length;
  return (
    dbOf(Math.sqrt(power)) +
    DB_PER_DOUBLING * Math.log2(Math.max(1, scoreOf(offer)))
  );
}

/**
 * What to print from `fromMs` on. Where channels have Morse at the same time,
 * from two senders or from one's harmonics, the louder and surer one is read.
 */
export function chooseLetters(
  channels: readonly Channel[],
  sensitivity: number,
  fromMs: number,
): Chosen[] {
  const [best = [], ...others] = channels
    .flatMap((channel) => offersOf(channel, sensitivity, fromMs))
    .sort((a, b) => rankOf(b) - rankOf(a));
  const taken = [best];
  others.forEach((offer) => {
    const free = offer.filter(({ letter }) =>
      taken.every(
        (run) =>
          letter.endMs < run[0].letter.startMs ||
          letter.startMs > run[run.length - 1].letter.endMs,
      ),
    );
    const wasFirst = free[0] === offer[0];
    if (
      wasFirst ||
      (free.length > 1 && scoreOf(free) > demandsAt(sensitivity).score)
    )
      taken.push(free);
  });
  return taken.flat().sort((a, b) => a.letter.startMs - b.letter.startMs);
}
