import { charOf, type MorseMark } from './table';

/** A dot, a dash, the end of a letter or the end of a word. */
export type MorseSymbol = MorseMark | ' ' | '/';

export interface Transcript {
  readonly text: string;
  /** The marks of the letter that no gap has closed yet. */
  readonly open: string;
}

export const EMPTY_TRANSCRIPT: Transcript = { text: '', open: '' };

/** The one step from symbols to text. It never leads with or doubles a space. */
export function transcribe(
  { text, open }: Transcript,
  symbol: MorseSymbol,
): Transcript {
  if (symbol === '.' || symbol === '-') return { text, open: open + symbol };
  const closed = open === '' ? text : text + charOf(open);
  const spaced = symbol === '/' && closed !== '' && !closed.endsWith(' ');
  return { text: spaced ? `${closed} ` : closed, open: '' };
}
