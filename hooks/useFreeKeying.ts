import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { KeyControls } from '@/core/keying/controls';
import {
  allLetters,
  lastLetters,
  litPattern,
  openPattern,
  shownLetters,
  silenceWaitMs,
  type Keyer,
} from '@/core/keying/keyer';
import { signsOfLetters, type KeyedLetter } from '@/core/keying/letters';
import { textOf, type Sign } from '@/core/morse/signs';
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
function useDrawn<Value>(select: (keyer: Keyer) => Value): Value {
  return useDeferredValue(useKeyer(select));
}

export function useLitPattern(): string {
  return useDrawn(litPattern);
}

export function useShownSigns(): readonly Sign[] {
  return useDrawn(useShallow((keyer) => signsOfLetters(shownLetters(keyer))));
}

/** What Copy and Save take: the open letter too. */
export function useWholeText(): string {
  return useKeyer((keyer) => textOf(signsOfLetters(allLetters(keyer))));
}

export function useLastLetters(count: number): readonly KeyedLetter[] {
  const { closed, presses, limits } = useDrawn(
    useShallow(({ closed, open, limits }) => ({
      closed,
      presses: open.presses,
      limits,
    })),
  );
  return useMemo(
    () => lastLetters({ closed, open: { presses }, limits }, count),
    [closed, presses, limits, count],
  );
}
