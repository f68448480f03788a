import { patternOf, type Token } from './table';
import { WORD_BREAK } from './timing';

/** One place in a message that someone typed or pasted. */
export interface Glyph {
  /** `unknown` is written Morse that is no token; `unsupported` has no Morse. */
  readonly kind: 'token' | 'gap' | 'unknown' | 'unsupported';
  readonly text: string;
  /** Empty where nothing is sent. */
  readonly pattern: string;
}

export const GAP: Glyph = { kind: 'gap', text: ' ', pattern: '' };

export function tokenGlyph(token: Token): Glyph {
  return { kind: 'token', text: token, pattern: patternOf(token) };
}

/** Control, zero-width and direction marks, which come unseen with pasted text. */
const INVISIBLE =
  /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0e\ufe0f\ufeff]/g;

export function visiblePart(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** The patterns to send, with one WORD_BREAK between words. */
export function codeOf(glyphs: readonly Glyph[]): string[] {
  const code: string[] = [];
  let newWord = false;
  for (const { kind, pattern } of glyphs) {
    if (kind === 'gap') newWord = code.length > 0;
    if (pattern === '') continue;
    if (newWord) code.push(WORD_BREAK);
    code.push(pattern);
    newWord = false;
  }
  return code;
}

/** For each mark that is sent, the index of the glyph that it belongs to. */
export function glyphOfEachMark(glyphs: readonly Glyph[]): number[] {
  return glyphs.flatMap(({ pattern }, index) =>
    Array<number>(pattern.length).fill(index),
  );
}
