import { countGraphemes } from 'unicode-segmenter/grapheme';

import { oneOf, type Unchecked } from './range';

export const MESSAGE_LIMIT = 500;

const SOURCES = ['keyed', 'typed', 'received'] as const;

export type MessageSource = (typeof SOURCES)[number];

export interface SavedMessage {
  readonly id: string;
  readonly text: string;
  readonly source: MessageSource;
  readonly createdAt: string;
}

/** Counts characters as a person sees them, so an emoji is one. */
export function messageLength(text: string): number {
  return countGraphemes(text);
}

export function checkedMessage(stored: Unchecked<SavedMessage>): SavedMessage {
  return {
    id: String(stored.id),
    text: String(stored.text),
    source: oneOf(SOURCES, stored.source, 'typed'),
    createdAt: String(stored.createdAt),
  };
}
