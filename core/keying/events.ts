import type { MorseMark } from '@/core/morse/table';

/** What the key reports. Times are the input events' own, all on one clock. */
export type KeyEvent =
  | { readonly type: 'down' | 'up'; readonly atMs: number }
  /** The press in progress is void. */
  | { readonly type: 'cancel' }
  /** A Dot or Dash button, which has no timing. */
  | { readonly type: 'mark'; readonly mark: MorseMark };
