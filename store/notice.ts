import type { FlatNamespace, ParseKeys } from 'i18next';
import { create } from 'zustand';

/** A key in `i18n/`, such as `playback:empty`. With no namespace it is common's. */
export type TextKey = ParseKeys<['common', ...FlatNamespace[]]>;

interface Details {
  /** What the text's `{{names}}` stand for. */
  readonly values?: Readonly<Record<string, string | number>>;
  readonly action?: { readonly label: TextKey; readonly run: () => void };
  /** For one that must stay longer than its kind does. */
  readonly shownMs?: number;
}

/** A short message on whichever screen is open. */
export interface Notice extends Details {
  readonly text: TextKey;
  readonly error: boolean;
}

export const useNotice = create<{ readonly notice: Notice | null }>(() => ({
  notice: null,
}));

export function showNotice(text: TextKey, details?: Details): void {
  useNotice.setState({ notice: { ...details, text, error: false } });
}

export function showError(text: TextKey, details?: Details): void {
  useNotice.setState({ notice: { ...details, text, error: true } });
}

/** Several of a kind in a row are undone one at a time, the newest first. */
export function offerUndo(text: TextKey, undo: () => void): void {
  const { notice } = useNotice.getState();
  const earlier = notice?.text === text ? notice : null;
  const run = (): void => {
    useNotice.setState({ notice: earlier });
    undo();
  };
  showNotice(text, { action: { label: 'undo', run } });
}

/** With `text`, hides the notice only if it is that one. */
export function hideNotice(text?: TextKey): void {
  if (text && useNotice.getState().notice?.text !== text) return;
  useNotice.setState({ notice: null });
}
