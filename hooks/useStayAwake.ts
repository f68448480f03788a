import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `active`. A browser may refuse; that is harmless. */
export function useStayAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return undefined;
    const activated = activateKeepAwakeAsync(tag);
    activated.catch(() => undefined);
    return () => {
      activated.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    };
  }, [active, tag]);
}
