import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { GAP, tokenGlyph, visiblePart, type Glyph } from './glyphs';
import { isProsignName, isToken, prosignNamed } from './table';

/** The forms that Unicode does not take apart, by what is sent for them. */
const OTHER_FORMS = {
  "'": '‘’‚‛‹›′´`ʼ',
  '"': '“”„‟«»″',
  '-': '‐‑‒–—―−',
  D: 'Đđ',
  H: 'Ħħ',
  I: 'ı',
  L: 'Łł',
  O: 'Øø',
  X: '×',
};

const PLAIN_FORMS = new Map(
  Object.entries(OTHER_FORMS).flatMap(([plain, forms]) =>
    [...forms].map((form) => [form, plain]),
  ),
);

/** The ellipsis, ligatures and full-width forms. Others, such as ², would change their meaning. */
const TYPESET = /[…\ufb00-\ufb06\uff01-\uff5e]/g;
const LATIN_LETTER = /([a-z])[\u0300-\u036f]*/gi;
const PROSIGN = /(<[a-z]{2,3}>)/i;

function plainForm(grapheme: string): string {
  return (
    PLAIN_FORMS.get(grapheme) ??
    grapheme
      .replace(TYPESET, (form) => form.normalize('NFKD'))
      .normalize('NFD')
      .replace(LATIN_LETTER, (_, base: string) => base.toUpperCase())
  );
}

function graphemeGlyphs(grapheme: string): Glyph[] {
  if (isToken(grapheme)) return [tokenGlyph(grapheme)];
  const seen = visiblePart(grapheme);
  if (seen !== '' && seen.trim() === '') return [GAP];
  const plain = [...plainForm(seen)];
  return plain.every(isToken)
    ? plain.map(tokenGlyph)
    : [{ kind: 'unsupported', text: grapheme, pattern: '' }];
}

function partGlyphs(part: string, bracketed: boolean): Glyph[] {
  const name = bracketed ? part.toUpperCase() : '';
  return isProsignName(name)
    ? [tokenGlyph(prosignNamed(name))]
    : [...splitGraphemes(part)].flatMap(graphemeGlyphs);
}

/** Reads text as people type and paste it. A run of white space is one gap. */
export function readTypedText(typed: string): Glyph[] {
  return typed
    .split(PROSIGN)
    .flatMap((part, index) => partGlyphs(part, index % 2 === 1))
    .filter(
      (glyph, index, all) => glyph !== GAP || (all[index - 1] ?? GAP) !== GAP,
    );
}
