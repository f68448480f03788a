import { endOf } from '@/core/morse/timing';

import type { KeyEvent } from './events';
import { rereadLetters } from './hand/reread';
import {
  NOTHING_KEYED,
  stepKeyedAnswer,
  type AnswerEdit,
  type KeyedAnswer,
} from './keyedAnswer';
import { readPattern, type KeyedLetter } from './letters';
import { classifyGap, limitsApart, type Gap, type KeyLimits } from './limits';

/** A hand needs this long to get from Backspace back to the key. */
const REACH_MS = 2000;

/** Free keying: text of any length, which silences part into letters and words. */
export interface Keyer {
  readonly limits: KeyLimits;
  readonly closed: readonly KeyedLetter[];
  /** The last letter. Only the next press, or a button, closes it for good. */
  readonly open: KeyedAnswer;
  /** What the silence now being timed began with. */
  readonly silenceSince: 'press' | 'backspace' | null;
  /**
   * How far a timer has seen that silence go. After a press it only changes
   * what is shown: the next press's own timestamp decides what the silence was.
   */
  readonly shownGap: Gap;
}

export type KeyerEvent =
  | KeyEvent
  | AnswerEdit
  | { readonly type: 'silence' | 'clear' }
  /** Puts cleared text back in front. */
  | { readonly type: 'restore'; readonly letters: readonly KeyedLetter[] }
  /** New limits, for the next letter, the open one too, or the text before it too. */
  | {
      readonly type: 'limits';
      readonly limits: KeyLimits;
      readonly from: 'next' | 'open' | 'text';
    };

export function newKeyer(limits: KeyLimits): Keyer {
  return {
    limits,
    closed: [],
    open: NOTHING_KEYED,
    silenceSince: null,
    shownGap: 'mark',
  };
}

export function openPattern({ open, limits }: Keyer): string {
  return readPattern(open.presses, limits);
}

function openLetter(keyer: Keyer): KeyedLetter[] {
  const {
    open: { presses },
    limits,
  } = keyer;
  const pattern = openPattern(keyer);
  return pattern ? [{ pattern, presses, limits, endsWord: false }] : [];
}

function endingWord(
  letters: readonly KeyedLetter[],
  endsWord: boolean,
): readonly KeyedLetter[] {
  const last = letters.at(-1);
  return last ? [...letters.slice(0, -1), { ...last, endsWord }] : letters;
}

/** Writes a silence into the text. */
function withGap(keyer: Keyer, gap: Gap): Keyer {
  if (gap === 'mark') return { ...keyer, shownGap: gap };
  const letters = [...keyer.closed, ...openLetter(keyer)];
  const closed = gap === 'word' ? endingWord(letters, true) : letters;
  return { ...keyer, closed, open: NOTHING_KEYED, shownGap: 'mark' };
}

function closingGap({ shownGap }: Keyer): Gap {
  return shownGap === 'mark' ? 'letter' : shownGap;
}

/** The text as it stands on screen. */
export function shownLetters(keyer: Keyer): readonly KeyedLetter[] {
  return withGap(keyer, keyer.shownGap).closed;
}

/** The text with the letter that is still open. */
export function allLetters(keyer: Keyer): readonly KeyedLetter[] {
  return withGap(keyer, closingGap(keyer)).closed;
}

function lastLetter(keyer: Keyer): KeyedLetter | undefined {
  return openLetter(keyer)[0] ?? keyer.closed.at(-1);
}

/** The last letter stays lit on the tree until the next one is begun. */
export function litPattern(keyer: Keyer): string {
  return keyer.open.downAtMs === null
    ? (lastLetter(keyer)?.pattern ?? '')
    : openPattern(keyer);
}

/** How long from now until the silence should show as the next kind of gap. */
export function silenceWaitMs(keyer: Keyer): number | null {
  const { open, silenceSince, shownGap } = keyer;
  const { letterFromMs, wordFromMs } = keyer.limits;
  if (open.downAtMs !== null || !silenceSince || shownGap === 'word') {
    return null;
  }
  if (silenceSince === 'backspace') return REACH_MS + wordFromMs;
  return shownGap === 'mark' ? letterFromMs : wordFromMs - letterFromMs;
}

function beginPress(keyer: Keyer, atMs: number): Keyer {
  const { limits, silenceSince } = keyer;
  const last = lastLetter(keyer)?.presses.at(-1);
  const timed = last !== undefined && silenceSince === 'press';
  const next = withGap(
    keyer,
    timed ? classifyGap(atMs - endOf(last), limits) : closingGap(keyer),
  );
  // A gap that was not keyed must keep its meaning if the text is read again.
  const nextGap: Gap = next.closed.at(-1)?.endsWord ? 'word' : 'letter';
  const open = timed ? next.open : { ...next.open, nextGap };
  return {
    ...next,
    open: stepKeyedAnswer(open, { type: 'down', atMs }, limits),
  };
}

/** Takes back the last letter, with any space that only the pause since added. */
function backspace(keyer: Keyer): Keyer {
  const { closed } = withGap(keyer, 'letter');
  return {
    ...newKeyer(keyer.limits),
    closed: closed.at(-1)?.endsWord
      ? endingWord(closed, false)
      : closed.slice(0, -1),
    silenceSince: keyer.silenceSince && 'backspace',
  };
}

function reread(keyer: Keyer, limits: KeyLimits): Keyer {
  const { closed } = withGap(keyer, 'letter');
  const letters = rereadLetters(closed, keyer.limits, limits);
  const stillOpen = keyer.open.presses.length > 0 ? letters.pop() : undefined;
  return stillOpen
    ? {
        ...keyer,
        limits,
        closed: letters,
        open: { ...keyer.open, presses: stillOpen.presses },
      }
    : {
        ...keyer,
        limits,
        closed: endingWord(letters, closed.at(-1)?.endsWord ?? false),
      };
}

export function stepKeyer(keyer: Keyer, event: KeyerEvent): Keyer {
  const { open, limits } = keyer;
  switch (event.type) {
    case 'down':
      return open.downAtMs === null ? beginPress(keyer, event.atMs) : keyer;
    case 'up':
    case 'cancel': {
      const next = stepKeyedAnswer(open, event, limits);
      const silenceSince = event.type === 'up' ? 'press' : keyer.silenceSince;
      return next === open ? keyer : { ...keyer, open: next, silenceSince };
    }
    case 'mark': {
      const next = withGap(keyer, keyer.shownGap);
      const marked = stepKeyedAnswer(next.open, event, limits);
      return { ...next, open: marked, silenceSince: null };
    }
    case 'silence': {
      if (silenceWaitMs(keyer) === null) return keyer;
      const first = keyer.shownGap === 'mark' && keyer.silenceSince === 'press';
      return { ...keyer, shownGap: first ? 'letter' : 'word' };
    }
    case 'endLetter':
      return { ...withGap(keyer, closingGap(keyer)), silenceSince: null };
    case 'space':
      return { ...withGap(keyer, 'word'), silenceSince: null };
    case 'backspace':
      return backspace(keyer);
    case 'clear':
      return newKeyer(limits);
    case 'restore':
      return { ...keyer, closed: [...event.letters, ...keyer.closed] };
    case 'limits':
      if (limitsApart(limits, event.limits) === 1) return keyer;
      if (event.from === 'text') return reread(keyer, event.limits);
      return {
        ...(event.from === 'open' ? keyer : withGap(keyer, closingGap(keyer))),
        limits: event.limits,
      };
  }
}
