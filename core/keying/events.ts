import type { MorseMark } from '@/core/morse/table';

/** What the key reports. Times are the input events' own, all on one clock. */
export type KeyEvent =
  | { readonly type: 'down' | 'up'; readonly atMs: number }
  /**
   * The press in progress is void. So is any that began at or after `fromMs`:
   * paddles take back what they sent before a late release was known.
   */
  | { readonly type: 'cancel'; readonly fromMs?: number }
  /** A Dot or Dash button, which has no timing. */
  | { readonly type: 'mark'; readonly mark: MorseMark };

const SHORTEST_BREAK_MS = 8;

/** A break in contact this short joins the presses on either side of it. */
export function isBounce(breakMs: number): boolean {
  return breakMs < SHORTEST_BREAK_MS;
}
