import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { logError } from '@/services/errorLog';

const logRefusal = (error: unknown): void => logError('keepAwake', error);

/** Keeps the screen on while `active`. A browser may refuse; that is harmless. */
export function useStayAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return undefined;
    const activated = activateKeepAwakeAsync(tag);
    activated.catch(logRefusal);
    return () => {
      activated.then(() => deactivateKeepAwake(tag)).catch(logRefusal);
    };
  }, [active, tag]);
}
