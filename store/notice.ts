import { create } from 'zustand';

import type { NoticeKind } from '@/core/records/notice';

interface NoticeState {
  /** A new object each time, so that the same notice can show twice. */
  readonly notice: { readonly kind: NoticeKind } | null;
}

export const useNotice = create<NoticeState>(() => ({ notice: null }));

export function showNotice(kind: NoticeKind): void {
  useNotice.setState({ notice: { kind } });
}

export function hideNotice(): void {
  useNotice.setState({ notice: null });
}
