import { AppState, Platform } from 'react-native';

/** A phone runs no timers in the background, so nothing may be left to one. */
export function timersFrozen(): boolean {
  return Platform.OS !== 'web' && AppState.currentState === 'background';
}
