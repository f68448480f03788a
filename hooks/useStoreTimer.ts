import { useEffect } from 'react';
import type { StoreApi } from 'zustand';

export interface Due {
  readonly afterMs: number;
  fire(): void;
}

/**
 * Keeps one timer for a store's current state. It is reset inside the change
 * itself, not after a render, so a stale timer can never fire.
 */
export function useStoreTimer<State>(
  store: StoreApi<State>,
  dueIn: (state: State) => Due | null,
): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const reset = (state: State): void => {
      clearTimeout(timer);
      const due = dueIn(state);
      if (due) timer = setTimeout(due.fire, due.afterMs);
    };
    reset(store.getState());
    const unsubscribe = store.subscribe(reset);
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, dueIn]);
}
