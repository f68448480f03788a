import type { Span } from '@/core/morse/timing';
import type { Voice } from '@/core/tone/styles';

export interface Sound extends Voice {
  readonly volume: number;
}

export type Ending =
  | 'finished'
  /** By `stop`, another `play` or the key. */
  | 'stopped'
  /** By a call, another app's audio or unplugged headphones. */
  | 'interrupted'
  | 'failed';

/** All that the app sounds. Only one thing sounds at a time. */
export interface ToneSource {
  /** Plays tones whose timing is known. Never rejects. */
  play(spans: readonly Span[], sound: Sound): Promise<Ending>;
  /** Where the sound is in the timeline given to `play`. Null until it runs. */
  positionMs(): number | null;
  stop(): void;
  /** Readies the key's tone, or changes its sound. */
  wakeKey(sound: Sound): void;
  restKey(): void;
  /** Times are the touch's own. A cancelled touch has none. */
  keyDown(atMs: number): void;
  keyUp(atMs?: number): void;
  /**
   * Sounds the key for an exact length, as soon as the elements before it and
   * their gaps are over. Returns what withdraws it, unless it has begun.
   */
  keyElement(durationMs: number, gapAfterMs: number): () => void;
  /** Reports a call or the like while the key is awake. Returns the undo. */
  onInterruption(listener: () => void): () => void;
}
