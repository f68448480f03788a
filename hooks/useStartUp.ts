import { useEffect, useState } from 'react';

import { openRepository } from '@/services/storage';
import { hideNotice, showError } from '@/store/notice';
import { goWithoutStorage, loadSaved, useSaved } from '@/store/saved';

async function openStorage(): Promise<void> {
  const opened = await openRepository();
  if ('fault' in opened) goWithoutStorage(opened.fault);
  else await loadSaved(opened.repository);
}

/** True once what the first screen needs has been read, or cannot be. */
export function useStartUp(): boolean {
  const [started, setStarted] = useState(false);
  useEffect(() => void openStorage().then(() => setStarted(true)), []);
  return started;
}

export function useReopenStorage(): { opening: boolean; reopen(): void } {
  const [opening, setOpening] = useState(false);
  const reopen = async (): Promise<void> => {
    setOpening(true);
    await openStorage();
    setOpening(false);
    if (useSaved.getState().fault) showError('notices.stillClosed');
    else hideNotice();
  };
  return { opening, reopen };
}
