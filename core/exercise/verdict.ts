import type { Sendable, Sign } from '@/core/morse/signs';
import { patternOf, tokenOf, type Token } from '@/core/morse/table';

import { align, matches, type Column } from './alignment';

/** Why a keyed character was wrong. */
export type Mistake =
  | {
      readonly kind: 'tooLong' | 'tooShort';
      /** Counted from 1. */
      readonly press: number;
    }
  | { readonly kind: 'count'; readonly keyed: number; readonly wanted: number };

export interface Verdict {
  readonly right: boolean;
  readonly columns: readonly Column[];
  readonly mistake: Mistake | null;
}

export function withoutSpaces<S extends Sign>(
  signs: readonly S[],
): Exclude<S, ' '>[] {
  return signs.filter((sign): sign is Exclude<S, ' '> => sign !== ' ');
}

/** Spaces are not marked: a beginner's pause for thought would count as one. */
export function judgeText(
  target: readonly Sendable[],
  given: readonly Sign[],
): Verdict {
  const columns = align(withoutSpaces(target), withoutSpaces(given));
  return { right: columns.every(matches), columns, mistake: null };
}

function mistakeIn(keyed: string, wanted: string): Mistake | null {
  if (keyed.length !== wanted.length) {
    return { kind: 'count', keyed: keyed.length, wanted: wanted.length };
  }
  const index = [...keyed].findIndex((mark, i) => mark !== wanted[i]);
  if (index < 0) return null;
  const kind = keyed[index] === '-' ? 'tooLong' : 'tooShort';
  return { kind, press: index + 1 };
}

export function judgePattern(token: Token, keyed: string): Verdict {
  return {
    ...judgeText([token], [tokenOf(keyed)]),
    mistake: mistakeIn(keyed, patternOf(token)),
  };
}
