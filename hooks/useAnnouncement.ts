import { useEffect } from 'react';

import { announce } from '@/services/screenReader';

/** Has a screen reader say `text` when it appears. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
