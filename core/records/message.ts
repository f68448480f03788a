import { countGraphemes } from 'unicode-segmenter/grapheme';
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

/** Counts characters as a person sees them, so an emoji is one. */
export function messageLength(typed: string): number {
  return countGraphemes(typed);
}
