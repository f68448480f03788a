import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import {
  localDateOf,
  msUntilMidnight,
  type LocalDate,
} from '@/core/course/calendar';

function subscribe(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const refresh = (): void => {
    clearTimeout(timer);
    timer = setTimeout(refresh, msUntilMidnight(new Date()));
    onChange();
  };
  refresh();
  const subscription = AppState.addEventListener('change', refresh);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Today's date, fresh at midnight and on return to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribe, () => localDateOf(new Date()));
}
