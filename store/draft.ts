import { create } from 'zustand';

import { FIELD_LIMIT } from '@/core/morse/message';

/** Playback's text, which is kept when the screen is left. */
interface Draft {
  readonly text: string;
  /** What was typed until a saved message took its place. */
  readonly replaced: string | null;
  readonly typed: boolean;
  /** The last edit was too long for the field, and was not made. */
  readonly refused: boolean;
  readonly repeat: boolean;
}

export const useDraft = create<Draft>(() => ({
  text: '',
  replaced: null,
  typed: false,
  refused: false,
  repeat: false,
}));

export function typeDraft(text: string): void {
  useDraft.setState(
    text.length > FIELD_LIMIT
      ? { refused: true }
      : { text, typed: true, replaced: null, refused: false },
  );
}

export function loadDraft(text: string): void {
  useDraft.setState((draft) => {
    const loses =
      draft.typed && draft.text.trim() !== '' && draft.text !== text;
    return {
      text,
      typed: false,
      replaced: loses ? draft.text : draft.replaced,
      refused: false,
    };
  });
}

export function toggleRepeat(): void {
  useDraft.setState((draft) => ({ repeat: !draft.repeat }));
}
