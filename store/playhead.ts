import { create } from 'zustand';

/** Where Playback is in its message. Both are null until the first mark. */
interface Playhead {
  /** The index of the glyph being sent. */
  readonly glyph: number | null;
  readonly leftMs: number | null;
}

export const usePlayhead = create<Playhead>(() => ({
  glyph: null,
  leftMs: null,
}));

export function rewindPlayhead(): void {
  usePlayhead.setState(usePlayhead.getInitialState());
}
