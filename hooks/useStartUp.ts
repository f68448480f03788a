import { useCallback, useEffect, useState } from 'react';

import { openRepository } from '@/services/storage';
import type { OpenFault } from '@/services/storage/repository';
import { loadSaved } from '@/store/saved';

type StartUpState = 'opening' | 'ready' | OpenFault;

async function open(): Promise<StartUpState> {
  const opened = await openRepository();
  if ('fault' in opened) return opened.fault;
  return loadSaved(opened.repository).then(
    () => 'ready',
    () => 'unreadable',
  );
}

/** Opens the database and reads what the first screen needs. */
export function useStartUp(): { state: StartUpState; retry(): void } {
  const [state, setState] = useState<StartUpState>('opening');
  useEffect(() => {
    if (state === 'opening') void open().then(setState);
  }, [state]);
  return { state, retry: useCallback(() => setState('opening'), []) };
}
