import { textOf } from '@/core/morse/signs';
import { marksOf, tokenOf, TOKENS } from '@/core/morse/table';
import type { CodeElement } from '@/core/morse/transcript';

import type { Chosen } from './choice';
import type { Copied, Line } from './reading';
import { GAP, lengthMs, WORD_GAP } from './timing/fist';

const SYMBOLS_KEPT = 120;
/** No revision reaches further back, so a long line costs no more to compare. */
const REVISABLE_SIGNS = 100;
/** A new line starts after a pause of this long, and of this many word gaps. */
const NEW_LINE = { ms: 5000, wordGaps: 2 };
/** A letter is unsure under any of these: Morse score, timing margin, key odds. */
const SURE = { score: 1, margin: 0.35, logOdds: 2.2 };

const READABLE = { score: -4, misfitPerMark: 0.5 };

const SPACE: Copied = { sign: ' ', unsure: false };

/** Like letters share one object, which halves what a long copy holds. */
const SURE_LETTERS = new Map(
  TOKENS.map((sign) => [sign, { sign, unsure: false }]),
);

/** What has been copied down. */
interface Copy {
  readonly lines: readonly Line[];
  readonly text: string;
  readonly symbols: readonly CodeElement[];
  /** When its last letter ended. */
  readonly endMs: number;
}

export const BLANK_COPY: Copy = { lines: [], text: '', symbols: [], endMs: 0 };

function copiedOf({ letter, score }: Chosen, line: number): Copied {
  const { marks, pattern, logOdds, margin, misfit } = letter;
  const readable =
    score > READABLE.score &&
    misfit < READABLE.misfitPerMark * (marks.length + 1) &&
    marks.some(({ headroom }) => headroom > line);
  const sign = readable ? tokenOf(pattern) : null;
  const unsure =
    sign === null ||
    score < SURE.score ||
    logOdds < SURE.logOdds ||
    margin < SURE.margin;
  return (!unsure && SURE_LETTERS.get(sign)) || { sign, unsure };
}

function sameLine(a: Line, b: Line | undefined): boolean {
  const from = Math.max(0, a.length - REVISABLE_SIGNS);
  return (
    a === b ||
    (a.length === b?.length &&
      a
        .slice(from)
        .every(
          ({ sign, unsure }, i) =>
            sign === b[from + i].sign && unsure === b[from + i].unsure,
        ))
  );
}

/** The new copy, with the old one's arrays wherever they say the same. */
export function reusing(old: Copy, copy: Copy): Copy {
  const lines = copy.lines.map((line, i) =>
    sameLine(line, old.lines[i]) ? old.lines[i] : line,
  );
  const same =
    lines.length === old.lines.length &&
    lines.every((line, i) => line === old.lines[i]);
  return {
    ...copy,
    lines: same ? old.lines : lines,
    symbols:
      copy.symbols.join('') === old.symbols.join('')
        ? old.symbols
        : copy.symbols,
  };
}

/**
 * Adds letters to a copy. One that no gap has closed yet adds only its marks,
 * and one that is garbled or under the meter's `line` leaves a "?".
 */
export function withLetters(
  copy: Copy,
  letters: readonly Chosen[],
  line: number,
): Copy {
  if (letters.length === 0) return copy;
  const symbols = [...copy.symbols];
  const added: Copied[][] = [[]];
  let { endMs } = copy;
  const write = (copied: Copied, symbol: CodeElement): void => {
    added[added.length - 1].push(copied);
    symbols.push(symbol);
  };
  const endWord = (): void => {
    if (symbols.at(-1) === ' ') write(SPACE, '/');
  };
  for (const chosen of letters) {
    const { letter, startsWord, gapAfter } = chosen;
    if (startsWord) endWord();
    symbols.push(...marksOf(letter.pattern));
    if (gapAfter === GAP) break;
    const pauseMs = Math.max(
      NEW_LINE.ms,
      NEW_LINE.wordGaps * lengthMs(letter.fist, WORD_GAP),
    );
    if (startsWord && letter.startMs - endMs >= pauseMs) added.push([]);
    write(copiedOf(chosen, line), ' ');
    if (gapAfter >= WORD_GAP) endWord();
    endMs = letter.endMs;
  }
  const [more, ...fresh] = added;
  const last = copy.lines.at(-1) ?? [];
  return {
    lines: copy.lines
      .slice(0, -1)
      .concat(
        [more.length > 0 ? last.concat(more) : last, ...fresh].filter(
          ({ length }) => length > 0,
        ),
      ),
    text: copy.text + textOf(added.flat().map(({ sign }) => sign)),
    symbols: symbols.slice(-SYMBOLS_KEPT),
    endMs,
  };
}
