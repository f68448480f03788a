import { create } from 'zustand';

import {
  allLetters,
  newKeyer,
  stepKeyer,
  type Keyer,
  type KeyerEvent,
} from '@/core/keying/keyer';
import { signsOfLetters } from '@/core/keying/letters';
import { keyLimitsOf } from '@/core/keying/limits';
import { textOf } from '@/core/morse/signs';

import { hideNotice, offerUndo } from './notice';
import { useSaved } from './saved';

export const useKeyer = create<Keyer>(() =>
  newKeyer(keyLimitsOf(useSaved.getState().settings)),
);

export function sendToKeyer(event: KeyerEvent): void {
  useKeyer.setState((keyer) => stepKeyer(keyer, event), true);
}

useSaved.subscribe(({ settings }) =>
  sendToKeyer({ type: 'limits', limits: keyLimitsOf(settings), from: 'next' }),
);

/** A stray press leaves Undo in place, but real keying gets the tree back. */
const LETTERS_THAT_END_UNDO = 2;

useKeyer.subscribe(({ closed, open }) => {
  if (open.downAtMs !== null && closed.length >= LETTERS_THAT_END_UNDO) {
    hideNotice('notices.cleared');
  }
});

/** What Copy and Save take: the open letter too. */
export function keyedText(): string {
  return textOf(signsOfLetters(allLetters(useKeyer.getState())));
}

export function clearKeyer(): void {
  const letters = allLetters(useKeyer.getState());
  sendToKeyer({ type: 'clear' });
  offerUndo('notices.cleared', () => sendToKeyer({ type: 'restore', letters }));
}
