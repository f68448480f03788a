import type { Sign } from '@/core/morse/signs';
import { tokenOf, type MorseMark } from '@/core/morse/table';
import { endOf, type Span } from '@/core/morse/timing';

import { classifyGap, classifyPress, type Gap, type KeyLimits } from './limits';

/** What a button or an edit has settled is not read from the times. */
export interface Press extends Span {
  readonly mark?: MorseMark;
  readonly gapBefore?: Gap;
}

export interface KeyedLetter {
  readonly pattern: string;
  readonly presses: readonly Press[];
  /** What it was read with. */
  readonly limits: KeyLimits;
  readonly endsWord: boolean;
}

export function readPattern(
  presses: readonly Press[],
  limits: KeyLimits,
): string {
  return presses
    .map(({ mark, durationMs }) => mark ?? classifyPress(durationMs, limits))
    .join('');
}

export function readLetters(
  presses: readonly Press[],
  limits: KeyLimits,
): KeyedLetter[] {
  const letters: KeyedLetter[] = [];
  let first = 0;
  presses.forEach((press, index) => {
    const next = presses[index + 1];
    const gap = next
      ? (next.gapBefore ?? classifyGap(next.startMs - endOf(press), limits))
      : 'letter';
    if (gap === 'mark') return;
    const own = presses.slice(first, index + 1);
    const pattern = readPattern(own, limits);
    letters.push({ pattern, presses: own, limits, endsWord: gap === 'word' });
    first = index + 1;
  });
  return letters;
}

export function sameLetters(
  a: readonly KeyedLetter[],
  b: readonly KeyedLetter[],
): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ pattern, presses, endsWord }, at) =>
        pattern === b[at].pattern &&
        presses === b[at].presses &&
        endsWord === b[at].endsWord,
    )
  );
}

export function signsOfLetters(letters: readonly KeyedLetter[]): Sign[] {
  const signs: Sign[] = [];
  for (const { pattern, endsWord } of letters) {
    signs.push(tokenOf(pattern));
    if (endsWord) signs.push(' ');
  }
  return signs;
}
