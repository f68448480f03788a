import {
  EMPTY_TRANSCRIPT,
  transcribe,
  type CodeElement,
  type Transcript,
} from '@/core/morse/transcript';

import type { Mark } from './marks';
import type { Fist } from './speed';
import { spell } from './spelling';

/** Marks that began longer ago than this are settled, and never read again. */
export const REVISABLE_MS = 6500;

const SYMBOLS_KEPT = 120;
const MARKS_KEPT = 24;
const WORD_END: readonly CodeElement[] = [' ', '/'];

interface Page {
  readonly transcript: Transcript;
  readonly symbols: readonly CodeElement[];
}

/** What has been copied down: in ink, and since then in pencil. */
export interface Notebook {
  readonly settled: Page;
  /** The settled page with the revisable marks added. */
  readonly shown: Page;
  /** The current sender's last settled marks, and those that came after. */
  readonly known: readonly Mark[];
  readonly recent: readonly Mark[];
  /** No mark that began before this may be written any more. */
  readonly fromMs: number;
  /** The latest timing, or null while no Morse was heard. */
  readonly fist: Fist | null;
}

const BLANK_PAGE: Page = { transcript: EMPTY_TRANSCRIPT, symbols: [] };

export const EMPTY_NOTEBOOK: Notebook = {
  settled: BLANK_PAGE,
  shown: BLANK_PAGE,
  known: [],
  recent: [],
  fromMs: -Infinity,
  fist: null,
};

/** Adds symbols, leaving out gaps that close nothing. */
function write(page: Page, added: readonly CodeElement[]): Page {
  let { transcript } = page;
  const symbols = [...page.symbols];
  for (const symbol of added) {
    if (symbol === ' ' && transcript.open === '') continue;
    if (symbol === '/' && symbols.at(-1) !== ' ') continue;
    transcript = transcribe(transcript, symbol);
    symbols.push(symbol);
  }
  return { transcript, symbols: symbols.slice(-SYMBOLS_KEPT) };
}

/**
 * Replaces the revisable marks, and settles those that began before
 * `settleBeforeMs`. The silence after the last one lasts to `quietUntilMs`.
 */
export function revise(
  notebook: Notebook,
  marks: readonly Mark[],
  biasMs: number,
  settleBeforeMs: number,
  quietUntilMs: number,
): Notebook {
  const all = [...notebook.known, ...marks];
  if (all.length === 0) {
    const { settled } = notebook;
    const fist = notebook.fromMs > -Infinity ? notebook.fist : null;
    return { ...notebook, recent: [], shown: settled, fist };
  }
  const { length } = notebook.known;
  const { symbols, closing, fist } = spell(all, length, biasMs, quietUntilMs);
  const count = marks.filter(({ startMs }) => startMs < settleBeforeMs).length;
  const settled = write(notebook.settled, symbols.slice(0, count).flat());
  return {
    settled,
    shown: write(settled, [...symbols.slice(count).flat(), ...closing]),
    known: all.slice(0, length + count).slice(-MARKS_KEPT),
    recent: marks.slice(count),
    fromMs: count > 0 ? marks[count - 1].endMs : notebook.fromMs,
    fist,
  };
}

/** Settles everything that is shown, and ends the word. */
export function closed(notebook: Notebook, fromMs: number): Notebook {
  const settled = write(notebook.shown, WORD_END);
  const known = [...notebook.known, ...notebook.recent].slice(-MARKS_KEPT);
  return { ...notebook, settled, shown: settled, known, recent: [], fromMs };
}

/** Forgets the text, but not the sender. */
export function cleared(notebook: Notebook, nowMs: number): Notebook {
  return { ...closed(notebook, nowMs), settled: BLANK_PAGE, shown: BLANK_PAGE };
}

export function lastMarkOf({ known, recent }: Notebook): Mark | undefined {
  return recent.at(-1) ?? known.at(-1);
}
