import type { Sign } from './signs';
import { tokenOf, type MorseMark } from './table';

/** A dot, a dash, the end of a letter or the end of a word. */
export type CodeElement = MorseMark | ' ' | '/';

interface Transcript {
  readonly signs: readonly Sign[];
  /** The marks of the letter that no gap has closed yet. */
  readonly open: string;
}

export const EMPTY_TRANSCRIPT: Transcript = { signs: [], open: '' };

/** The one step from elements to text. It never leads with or doubles a space. */
export function transcribe(
  { signs, open }: Transcript,
  element: CodeElement,
): Transcript {
  if (element === '.' || element === '-')
    return { signs, open: open + element };
  const closed = open === '' ? signs : [...signs, tokenOf(open)];
  const spaced = element === '/' && closed.length > 0 && closed.at(-1) !== ' ';
  return { signs: spaced ? [...closed, ' '] : closed, open: '' };
}
