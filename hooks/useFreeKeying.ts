import { startTransition, useEffect, useState } from 'react';

import type { KeyControls } from '@/core/keying/controls';
import {
  litPattern,
  openPattern,
  shownLetters,
  silenceWaitMs,
  type Keyer,
} from '@/core/keying/keyer';
import { sameLetters, type KeyedLetter } from '@/core/keying/letters';
import { textOf } from '@/core/morse/signs';
import { tokenOf } from '@/core/morse/table';
import { announce } from '@/services/screenReader';
import { sendToKeyer, useKeyer } from '@/store/keyer';

import { useKey, type KeyTarget } from './useKey';
import { useStoreTimer, type Due } from './useStoreTimer';

const TARGET: KeyTarget = {
  accepts: () => true,
  send: sendToKeyer,
};

function silenceDue(keyer: Keyer): Due | null {
  const afterMs = silenceWaitMs(keyer);
  const fire = (): void => sendToKeyer({ type: 'silence' });
  return afterMs === null ? null : { afterMs, fire };
}

/** Runs the Key tab's key, and the timer that shows its silences. */
export function useFreeKeying(): KeyControls {
  useStoreTimer(useKeyer, silenceDue);
  return useKey(TARGET);
}

/** Closes the letter by hand, and reads it out. */
export function closeLetter(type: 'endLetter' | 'space'): void {
  const pattern = openPattern(useKeyer.getState());
  sendToKeyer({ type });
  if (pattern !== '') announce(textOf([tokenOf(pattern)]));
}

/**
 * One value from the keyer, so that a press draws only what it changed, and in
 * a render that gives way to the next press.
 */
function useDrawn<Value>(
  select: (keyer: Keyer) => Value,
  same: (a: Value, b: Value) => boolean,
): Value {
  const [value, setValue] = useState(() => select(useKeyer.getState()));
  useEffect(() => {
    let drawn = select(useKeyer.getState());
    return useKeyer.subscribe((keyer) => {
      const next = select(keyer);
      if (same(drawn, next)) return;
      drawn = next;
      startTransition(() => setValue(next));
    });
  }, [select, same]);
  return value;
}

export function useLitPattern(): string {
  return useDrawn(litPattern, Object.is);
}

export function useShownLetters(): readonly KeyedLetter[] {
  return useDrawn(shownLetters, sameLetters);
}
