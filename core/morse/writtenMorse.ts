import { codeOf, GAP, tokenGlyph, visiblePart, type Glyph } from './glyphs';
import { UNKNOWN_MARK } from './signs';
import { tokenOf } from './table';

const DOT = /[·•∙⋅●・]/g;
const DASH = /[_‐‒–−―▬]/g;
const WORD_SEPARATOR = /[\s/|]{2,}|[/|]|[^\S ]/;
const NOT_MORSE = /[^.\-\s/|]/gu;

/** Fewer marks than this, or more strays a mark, and text is plainly prose. */
const NEARLY_MORSE = { marks: 6, straysEach: 0.25 } as const;

/** NFKC makes three dots of "…", and plain spaces of no-break and thin ones. */
function withPlainMarks(typed: string): string {
  // Autocorrect makes "—" of "--", and leaves a third hyphen as it was.
  const emDash = typed.includes('-') ? '--' : '-';
  return visiblePart(typed)
    .normalize('NFKC')
    .replace(DOT, '.')
    .replace(DASH, '-')
    .replaceAll('—', emDash);
}

function groupGlyph(pattern: string): Glyph {
  const token = tokenOf(pattern);
  return token
    ? tokenGlyph(token)
    : { kind: 'unknown', text: UNKNOWN_MARK, pattern };
}

function countMarks(plain: string): number {
  return plain.match(/[.-]/g)?.length ?? 0;
}

/** Null unless the text is made only of dots, dashes and separators. */
export function readWrittenMorse(typed: string): Glyph[] | null {
  const plain = withPlainMarks(typed);
  if (plain.search(NOT_MORSE) >= 0 || countMarks(plain) === 0) return null;
  return plain
    .trim()
    .split(WORD_SEPARATOR)
    .filter((word) => word !== '')
    .flatMap((word) => [GAP, ...word.split(' ').map(groupGlyph)])
    .slice(1);
}

/** The first of the few characters that keep text from being written Morse. */
export function strayInMorse(typed: string): string | null {
  const plain = withPlainMarks(typed);
  const marks = countMarks(plain);
  const strays = plain.match(NOT_MORSE) ?? [];
  const nearly =
    marks >= NEARLY_MORSE.marks &&
    strays.length <= marks * NEARLY_MORSE.straysEach;
  return (nearly && strays[0]) || null;
}

/** Plain dots and hyphens, with a space between letters and " / " between words. */
export function writeMorse(glyphs: readonly Glyph[]): string {
  return codeOf(glyphs).join(' ');
}
