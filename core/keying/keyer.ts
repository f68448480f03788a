import type { MorseMark } from '@/core/morse/table';
import { endOf, markOf, withIdealMark, type Span } from '@/core/morse/timing';
import {
  EMPTY_TRANSCRIPT,
  transcribe,
  type Transcript,
} from '@/core/morse/transcript';

import type { KeyEvent } from './events';

/** The silence, in dots, that closes a letter and that adds a space. */
const CLOSES_AFTER_DOTS = { letter: 2, word: 5 } as const;

const LETTERS_KEPT = 16;

/** What a silence amounts to: nothing yet, a closed letter or a space. */
type Gap = '' | ' ' | '/';

export interface KeyedLetter {
  readonly pattern: string;
  readonly presses: readonly Span[];
  /** The tier's dot when it was keyed. */
  readonly dotMs: number;
}

export interface Keyer {
  readonly dotMs: number;
  /** Up to the last release. The silence after it is not written in yet. */
  readonly transcript: Transcript;
  /** The last few letters, the open one included. */
  readonly letters: readonly KeyedLetter[];
  readonly downAtMs: number | null;
  /** Null when no silence is being timed. */
  readonly upAtMs: number | null;
  /**
   * How far a timer has seen that silence go. It only changes what is shown:
   * the next press's own timestamp decides what the silence was.
   */
  readonly shownGap: Gap;
}

export type KeyerEvent =
  | KeyEvent
  | { readonly type: 'silence' | 'endLetter' | 'space' | 'backspace' | 'clear' }
  | { readonly type: 'speed'; readonly dotMs: number };

export function newKeyer(dotMs: number): Keyer {
  return {
    dotMs,
    transcript: EMPTY_TRANSCRIPT,
    letters: [],
    downAtMs: null,
    upAtMs: null,
    shownGap: '',
  };
}

function gapSinceRelease({ downAtMs, upAtMs, dotMs, shownGap }: Keyer): Gap {
  if (downAtMs === null || upAtMs === null) return shownGap;
  const dots = (downAtMs - upAtMs) / dotMs;
  if (dots >= CLOSES_AFTER_DOTS.word) return '/';
  return dots >= CLOSES_AFTER_DOTS.letter ? ' ' : '';
}

function withGap(transcript: Transcript, gap: Gap): Transcript {
  return gap === '' ? transcript : transcribe(transcript, gap);
}

/** The text and the open letter as they stand on screen. */
export function shownTranscript(keyer: Keyer): Transcript {
  return withGap(keyer.transcript, gapSinceRelease(keyer));
}

/** The last letter stays lit on the tree until the next one is begun. */
export function litPattern(keyer: Keyer): string {
  return keyer.downAtMs === null
    ? (keyer.letters.at(-1)?.pattern ?? '')
    : shownTranscript(keyer).open;
}

/** How long from now until the silence should show as the next kind of gap. */
export function silenceWaitMs(keyer: Keyer): number | null {
  const { downAtMs, upAtMs, shownGap, dotMs } = keyer;
  if (downAtMs !== null || upAtMs === null || shownGap === '/') return null;
  const { letter, word } = CLOSES_AFTER_DOTS;
  return dotMs * (shownGap === '' ? letter : word - letter);
}

/** Writes in the silence so far, and stops timing it. */
function settled(keyer: Keyer, gap: Gap): Keyer {
  const transcript = withGap(shownTranscript(keyer), gap);
  return { ...keyer, transcript, downAtMs: null, upAtMs: null, shownGap: '' };
}

function withMark(
  keyer: Keyer,
  mark: MorseMark,
  pressesAfter: (before: readonly Span[]) => Span[],
): Keyer {
  const next = settled(keyer, '');
  const transcript = transcribe(next.transcript, mark);
  const earlier = keyer.letters.slice(-LETTERS_KEPT);
  const before = next.transcript.open === '' ? undefined : earlier.pop();
  const presses = pressesAfter(before?.presses ?? []);
  const letter = { pattern: transcript.open, presses, dotMs: keyer.dotMs };
  return { ...next, transcript, letters: [...earlier, letter] };
}

function released(keyer: Keyer, startMs: number, atMs: number): Keyer {
  const press = { startMs, durationMs: atMs - startMs };
  const mark = markOf(press.durationMs, keyer.dotMs);
  return {
    ...withMark(keyer, mark, (before) => [...before, press]),
    upAtMs: endOf(press),
  };
}

/** Takes back the last letter, with any space that only the pause since added. */
function backspaced(keyer: Keyer): Keyer {
  const { signs, open } = keyer.transcript;
  const erasesSpace = open === '' && signs.at(-1) === ' ';
  return {
    ...newKeyer(keyer.dotMs),
    transcript: { signs: open === '' ? signs.slice(0, -1) : signs, open: '' },
    letters: erasesSpace ? keyer.letters : keyer.letters.slice(0, -1),
  };
}

export function stepKeyer(keyer: Keyer, event: KeyerEvent): Keyer {
  const { downAtMs, dotMs } = keyer;
  switch (event.type) {
    case 'down':
      return { ...keyer, downAtMs: downAtMs ?? event.atMs };
    case 'up':
      return downAtMs === null ? keyer : released(keyer, downAtMs, event.atMs);
    case 'cancel':
      return downAtMs === null ? keyer : { ...keyer, downAtMs: null };
    case 'mark':
      return withMark(keyer, event.mark, (before) =>
        withIdealMark(before, event.mark, dotMs),
      );
    case 'silence':
      if (silenceWaitMs(keyer) === null) return keyer;
      return { ...keyer, shownGap: keyer.shownGap === '' ? ' ' : '/' };
    case 'endLetter':
      return settled(keyer, ' ');
    case 'space':
      return settled(keyer, '/');
    case 'backspace':
      return backspaced(keyer);
    case 'clear':
      return newKeyer(dotMs);
    case 'speed':
      if (event.dotMs === dotMs) return keyer;
      return { ...settled(keyer, ' '), dotMs: event.dotMs };
  }
}
