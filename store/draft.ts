import { create } from 'zustand';

/** Playback's text, which is kept when the screen is left. */
interface Draft {
  readonly text: string;
  /** What was typed until a saved message took its place. */
  readonly replaced: string | null;
  readonly typed: boolean;
}

export const useDraft = create<Draft>(() => ({
  text: '',
  replaced: null,
  typed: false,
}));

export function typeDraft(text: string): void {
  useDraft.setState({ text, typed: true, replaced: null });
}

export function loadDraft(text: string): void {
  useDraft.setState((draft) => {
    const loses =
      draft.typed && draft.text.trim() !== '' && draft.text !== text;
    return {
      text,
      typed: false,
      replaced: loses ? draft.text : draft.replaced,
    };
  });
}
