import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function inForeground(): boolean {
  const state = AppState.currentState;
  return state !== 'background' && state !== 'inactive';
}

/** False in the background, and on iOS under a call screen or system dialog. */
export function useForeground(): boolean {
  return useSyncExternalStore(subscribe, inForeground);
}
