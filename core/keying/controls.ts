import type { MorseMark } from '@/core/morse/table';

/** What a finger presses: the straight key, or one of the two paddles. */
export type Lever = 'key' | 'left' | 'right';

/** What stands in the key's place. */
export type KeyKind = 'straight' | 'paddles' | 'buttons';

/** A holder is a finger or a keyboard key. Times are the input events' own. */
export interface Contacts {
  down(lever: Lever, holder: string | number, atMs: number): void;
  up(lever: Lever, holder: string | number, atMs: number): void;
  cancel(): void;
  /** Reports each time that a lever goes down or up. Returns the undo. */
  watch(lever: Lever, onChange: (held: boolean) => void): () => void;
}

/** What the drawn key is given: its state, and where its touches go. */
export interface KeyControls {
  readonly kind: KeyKind;
  /** A screen reader is on, so the Dot and Dash buttons cannot be left. */
  readonly kindForced: boolean;
  readonly paddlesSwapped: boolean;
  readonly dashFromMs: number;
  readonly contacts: Contacts;
  mark(mark: MorseMark): void;
  choose(kind: KeyKind): void;
}

export function paddleMark(lever: Lever, swapped: boolean): MorseMark {
  return (lever === 'left') === swapped ? '-' : '.';
}
