import { DOTS_PER } from '@/core/morse/timing';
import type { CodeElement } from '@/core/morse/transcript';

import { misfit } from './costs';
import { lengthOf, type Mark } from './marks';
import { median } from './math';
import { changesSpeed, fistAt, type Fist } from './speed';

/** About halfway, by ratio, from a gap inside a letter to one after it. */
const LETTER_FROM_DOTS = 1.8;
const WORD_OVER_LETTER = DOTS_PER.wordGap / DOTS_PER.letterGap;
/** The same from a letter gap to a word gap. */
const WORD_FROM_LETTER_GAPS = 1.58;
/** No Farnsworth spacing is wider: 25 WPM letters at an overall 5 WPM. */
const WIDEST_LETTER_GAP_DOTS = 40;
const GAPS_REMEMBERED = 12;
/** After a pause this long, the spacing is learned afresh. */
const PAUSE_MS = 4500;
/** In nats: words are rarer than letters, and pauses rarer still. */
const COST = { word: 1, pause: 4, stray: 7, stretched: 1.5 };
/** Marks share one measurement of the sender's timing in runs of this many. */
const MARKS_PER_FIST = 10;

/**
 * From how many dots on a gap parts words. Letter gaps are learned apart from
 * the dot, as the shorter of two kinds of long gap, so Farnsworth reads right.
 */
export function wordGapFromDots(longGaps: readonly number[]): number {
  const costOf = (letter: number): number =>
    longGaps.reduce(
      (total, gap) =>
        total +
        Math.min(
          misfit(gap, letter),
          misfit(gap, letter * WORD_OVER_LETTER) + COST.word,
          gap > letter * WORD_OVER_LETTER ? COST.pause : COST.stray,
        ),
      Math.min(COST.stretched, misfit(letter, DOTS_PER.letterGap)),
    );
  const options = [
    ...new Set([
      DOTS_PER.letterGap,
      ...longGaps.map((gap) => Math.round(2 * gap) / 2),
    ]),
  ].filter((gap) => gap <= WIDEST_LETTER_GAP_DOTS);
  const costs = options.map(costOf);
  const likeliest = options[costs.indexOf(Math.min(...costs))];
  const letters = longGaps.filter(
    (gap) => gap < likeliest * WORD_FROM_LETTER_GAPS,
  );
  return median([...letters, likeliest], likeliest) * WORD_FROM_LETTER_GAPS;
}

interface Spelling {
  /** For each mark that was asked for: the gap before it, if any, and itself. */
  readonly symbols: readonly CodeElement[][];
  /** What the silence after the last mark has closed so far. */
  readonly closing: readonly CodeElement[];
  /** The timing of the latest marks. */
  readonly fist: Fist;
}

function gapSymbols(dots: number, wordFromDots: number): CodeElement[] {
  if (dots < LETTER_FROM_DOTS) return [];
  return dots < wordFromDots ? [' '] : [' ', '/'];
}

/** The timing at each mark, measured afresh every few marks from the last. */
function fistsOf(marks: readonly Mark[], biasMs: number): Fist[] {
  const fists = new Array<Fist>(marks.length);
  for (let i = marks.length - 1, age = 0; i >= 0; i--, age++) {
    const fresh =
      age % MARKS_PER_FIST === 0 || changesSpeed(marks[i], marks[i + 1]);
    fists[i] = fresh ? fistAt(marks, i, biasMs) : fists[i + 1];
  }
  return fists;
}

/**
 * Spells the marks from index `from` on, up to the time `untilMs`. Earlier
 * marks only lend their timing. There must be at least one mark.
 */
export function spell(
  marks: readonly Mark[],
  from: number,
  biasMs: number,
  untilMs: number,
): Spelling {
  const fists = fistsOf(marks, biasMs);
  const dotsIn = (ms: number, i: number): number =>
    (ms + fists[i].biasMs) / fists[i].dotMs;
  // Each stretch between pauses has its own spacing, learned from its own gaps.
  const stretches: number[][] = [];
  const gaps = marks.map((mark, i) => {
    const ms = i > 0 ? mark.startMs - marks[i - 1].endMs : Infinity;
    const dots = dotsIn(ms, i);
    const long = dots >= LETTER_FROM_DOTS;
    const parts = ms > PAUSE_MS || (long && changesSpeed(marks[i - 1], mark));
    if (parts) stretches.push([]);
    else if (long) stretches[stretches.length - 1].push(dots);
    return { dots: parts ? Infinity : dots, stretch: stretches.length - 1 };
  });
  const wordFrom = stretches.map((long) =>
    wordGapFromDots(long.slice(-GAPS_REMEMBERED)),
  );
  const last = marks.length - 1;
  return {
    symbols: marks.slice(from).map((mark, offset) => {
      const { dots, stretch } = gaps[from + offset];
      const dot = lengthOf(mark) < fists[from + offset].dashFromMs;
      return [...gapSymbols(dots, wordFrom[stretch]), dot ? '.' : '-'];
    }),
    closing: gapSymbols(
      dotsIn(untilMs - marks[last].endMs, last),
      wordFrom[wordFrom.length - 1],
    ),
    fist: fists[last],
  };
}
