import { patternOf, tokenOf, type Token } from '@/core/morse/table';
import { patternKeyed, type Span } from '@/core/morse/timing';

/** Why an answer was wrong. */
export type Mistake =
  | {
      readonly kind: 'tooLong' | 'tooShort';
      /** Counted from 1. */
      readonly press: number;
    }
  | { readonly kind: 'count'; readonly keyed: number; readonly wanted: number };

export interface Verdict {
  readonly char: Token;
  /** Null when the answer was right. */
  readonly mistake: Mistake | null;
  /** The other character that a wrong answer spelled, if any. */
  readonly keyedInstead: string | null;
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

/** Only the presses count: a pause inside an answer never splits it. */
export function judge(
  char: Token,
  presses: readonly Span[],
  dotMs: number,
): Verdict {
  const keyed = patternKeyed(presses, dotMs);
  const spelled = tokenOf(keyed);
  return {
    char,
    mistake: mistakeIn(keyed, patternOf(char)),
    keyedInstead: spelled === char ? null : spelled,
  };
}
