import { MESSAGE_LIMIT, messageLength } from '@/core/records/message';

import type { Glyph } from './glyphs';
import { readTypedText } from './typedText';
import { readWrittenMorse, strayInMorse } from './writtenMorse';

/**
 * The most UTF-16 units that the field takes: room for any message in written
 * Morse, and little enough to be laid out at once.
 */
export const FIELD_LIMIT = 10_000;

/** What the text in Playback's field stands for. */
export interface Message {
  /** It was typed as dots and dashes. */
  readonly written: boolean;
  /** Counted against MESSAGE_LIMIT. Written Morse counts as its text. */
  readonly length: number;
  /** Empty when it is too long. */
  readonly glyphs: readonly Glyph[];
  /** What keeps it from being written Morse, if it nearly is. */
  readonly stray: string | null;
}

export function textOfGlyphs(glyphs: readonly Glyph[]): string {
  return glyphs.map((glyph) => glyph.text).join('');
}

/** An unknown group has no bound of its own, so each of its marks counts. */
function writtenLength(glyphs: readonly Glyph[]): number {
  return glyphs.reduce(
    (sum, { kind, text, pattern }) =>
      sum + (kind === 'unknown' ? pattern : text).length,
    0,
  );
}

/** What a terminal's log has round coloured text. */
const COLOUR_CODES = /\x1b\[[\d;]*m/g;

export function readMessage(typed: string): Message {
  const text =
    typed.length > FIELD_LIMIT ? '' : typed.replace(COLOUR_CODES, '');
  const written = readWrittenMorse(text);
  const length = written ? writtenLength(written) : messageLength(typed);
  const fits = length <= MESSAGE_LIMIT;
  return {
    written: written !== null,
    length,
    glyphs: fits ? (written ?? readTypedText(text)) : [],
    stray: fits && !written ? strayInMorse(text) : null,
  };
}

/** Written Morse that is too long to store is saved as its text, if that loses nothing. */
export function textToSave(typed: string, message: Message): string {
  const translate =
    message.written &&
    messageLength(typed) > MESSAGE_LIMIT &&
    message.glyphs.every((glyph) => glyph.kind !== 'unknown');
  return translate ? textOfGlyphs(message.glyphs) : typed;
}
