import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { isToken } from './table';

/** One character as a person sees it, or one run of white space. */
export interface Glyph {
  readonly kind: 'playable' | 'unsupported' | 'gap';
  readonly text: string;
}

/** Zero-width and direction marks, which come along unseen with pasted text. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

function glyphOf(grapheme: string): Glyph | null {
  const seen = grapheme.replace(INVISIBLE, '');
  if (seen === '') return null;
  if (seen.trim() === '') return { kind: 'gap', text: ' ' };
  // Only a to z: the upper case of "ı" would pass for I.
  const upper = seen.replace(/[a-z]/, (letter) => letter.toUpperCase());
  return isToken(upper)
    ? { kind: 'playable', text: upper }
    : { kind: 'unsupported', text: grapheme };
}

export function glyphsOf(typed: string): Glyph[] {
  const glyphs: Glyph[] = [];
  for (const grapheme of splitGraphemes(typed)) {
    const glyph = glyphOf(grapheme);
    const repeatsGap = (glyphs.at(-1)?.kind ?? 'gap') === 'gap';
    if (glyph && !(glyph.kind === 'gap' && repeatsGap)) glyphs.push(glyph);
  }
  return glyphs;
}

/** What will sound: table characters, with one space between words. */
export function playableText(glyphs: readonly Glyph[]): string {
  return glyphs
    .filter((glyph) => glyph.kind !== 'unsupported')
    .map((glyph) => glyph.text)
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}
