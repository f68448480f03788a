import type { MorseMark } from '@/core/morse/table';

/** What the drawn key is given: its state, and where its touches go. */
export interface KeyControls {
  /** Dot and Dash buttons stand in for the key. */
  readonly buttons: boolean;
  /** A screen reader is on, so they cannot be switched off. */
  readonly buttonsForced: boolean;
  readonly sound: boolean;
  readonly vibration: boolean;
  down(atMs: number): void;
  up(atMs: number): void;
  cancel(): void;
  mark(mark: MorseMark): void;
  toggle(setting: 'keySound' | 'vibration' | 'keyButtons'): void;
}
