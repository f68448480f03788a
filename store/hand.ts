import { create } from 'zustand';

import type { KeyEvent } from '@/core/keying/events';
import { adviseOn, type Reading } from '@/core/keying/hand/advice';
import {
  handToSave,
  newHandWatch,
  watchHand,
  type HandWatch,
} from '@/core/keying/hand/watch';
import { handSettingOf, keyLimitsOf, type Hand } from '@/core/keying/limits';

import { sendToKeyer } from './keyer';
import { offerUndo } from './notice';
import { changeSettings, useSaved } from './saved';

export const useHandWatch = create<HandWatch>(() => newHandWatch('text'));

// Presses are judged under the limits that they were made for.
useSaved.subscribe(({ settings }, { settings: before }) => {
  const setting = handSettingOf(settings);
  const turnedOff = before[setting] !== null && settings[setting] === null;
  const changed = (['tier', 'paddles', 'paddleWpm'] as const).some(
    (name) => settings[name] !== before[name],
  );
  if (changed || turnedOff) {
    useHandWatch.setState(({ reading }) => newHandWatch(reading));
  } else if (settings[setting] !== before[setting]) {
    useHandWatch.setState({ advice: null, followed: null });
  }
});

function saveHand(hand: Hand, from: 'open' | 'text'): void {
  const { settings } = useSaved.getState();
  const change = { [handSettingOf(settings)]: hand };
  const limits = keyLimitsOf({ ...settings, ...change });
  sendToKeyer({ type: 'limits', limits, from });
  void changeSettings(change);
}

export function readHandAs(reading: Reading): void {
  const limits = keyLimitsOf(useSaved.getState().settings);
  useHandWatch.setState((watch) =>
    watch.reading === reading
      ? watch
      : { reading, advice: adviseOn(watch.samples, limits, reading, null) },
  );
}

export function sendToHandWatch(event: KeyEvent): void {
  const { settings } = useSaved.getState();
  const watch = watchHand(useHandWatch.getState(), event, settings);
  useHandWatch.setState(watch);
  const moved = handToSave(watch, settings);
  if (moved) saveHand(moved, 'open');
}

/** Fits the limits to the hand that was seen, and reads the Key tab's text again. */
export function matchHand(): void {
  const hand = useHandWatch.getState().advice?.hand;
  if (hand) saveHand(hand, 'text');
}

export function unmatchHand(): void {
  const { settings } = useSaved.getState();
  const setting = handSettingOf(settings);
  void changeSettings({ [setting]: null });
  offerUndo('key:hand.turnedOff', () =>
    changeSettings({ [setting]: settings[setting] }),
  );
}
