import { splitGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';

import { choice, text } from './fields';

export const MESSAGE_LIMIT = 500;

export const SavedMessageSchema = v.object({
  id: text,
  text,
  source: choice(['keyed', 'typed', 'received'], 'typed'),
  createdAt: text,
});

export type SavedMessage = Readonly<v.InferOutput<typeof SavedMessageSchema>>;

export type MessageSource = SavedMessage['source'];

/** The longest emoji has 15 UTF-16 units. */
const MOST_UNITS_A_CHARACTER = 16;

/**
 * Counts characters as a person sees them, so an emoji is one. What is too long
 * for a character, such as a pile of accents, counts by its UTF-16 units. So does
 * text that is too long for any message, which is therefore never read through.
 */
export function messageLength(typed: string): number {
  if (typed.length > MESSAGE_LIMIT * MOST_UNITS_A_CHARACTER) {
    return typed.length;
  }
  let length = 0;
  for (const { length: units } of splitGraphemes(typed)) {
    length += units > MOST_UNITS_A_CHARACTER ? units : 1;
  }
  return length;
}
