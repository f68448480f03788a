import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { KeyControls } from '@/core/keying/controls';
import type { KeyEvent } from '@/core/keying/events';
import { tierDotMs } from '@/core/keying/tiers';
import type { MorseMark } from '@/core/morse/table';
import { patternSpans } from '@/core/morse/timing';
import { watchScreenReader } from '@/services/screenReader';
import { watchSpaceBar } from '@/services/spaceBar';
import { tones } from '@/services/tones';
import { startVibration, stopVibration } from '@/services/vibration';
import { changeSettings, useSaved } from '@/store/saved';

import { useForeground } from './useForeground';

/** Where a key's events go. Must be the same object at every render. */
export interface KeyTarget {
  accepts(): boolean;
  send(event: KeyEvent): void;
}

type Holder = 'touch' | 'spaceBar';

interface Contact {
  down(holder: Holder, atMs: number): void;
  up(holder: Holder, atMs: number): void;
  cancel(): void;
}

/** Touch and space bar close one contact, so an overlap is one element. */
function createContact(target: KeyTarget): Contact {
  const holders = new Set<Holder>();
  const open = (event: KeyEvent): void => {
    tones.keyUp();
    stopVibration();
    target.send(event);
  };
  return {
    down(holder, atMs) {
      if (holders.has(holder) || !target.accepts()) return;
      if (holders.add(holder).size > 1) return;
      // Sound first: nothing that renders may come between finger and tone.
      tones.keyDown();
      if (useSaved.getState().settings.vibration) startVibration();
      target.send({ type: 'down', atMs });
    },
    up(holder, atMs) {
      if (holders.delete(holder) && holders.size === 0)
        open({ type: 'up', atMs });
    },
    cancel() {
      if (holders.size === 0) return;
      holders.clear();
      open({ type: 'cancel' });
    },
  };
}

function sendMark(target: KeyTarget, mark: MorseMark): void {
  const { settings } = useSaved.getState();
  if (!target.accepts()) return;
  if (settings.keySound) {
    void tones.play(patternSpans(mark, tierDotMs(settings.tier)), settings);
  }
  target.send({ type: 'mark', mark });
}

/** Joins a key to sound, vibration and the space bar while it is on screen. */
export function useKey(target: KeyTarget, suspended = false): KeyControls {
  const settings = useSaved((saved) => saved.settings);
  const { toneStyle, frequencyHz, keySound, vibration } = settings;
  const volume = keySound ? settings.volume : 0;
  const [screenReader, setScreenReader] = useState(false);
  const buttons = screenReader || settings.keyButtons;
  const focused = useIsFocused();
  const live = useForeground() && focused && !suspended;
  const contact = useMemo(() => createContact(target), [target]);

  useEffect(() => watchScreenReader(setScreenReader), []);

  useEffect(() => {
    if (!live) return undefined;
    tones.wakeKey({ toneStyle, frequencyHz, volume });
    const unwatch = tones.onInterruption(contact.cancel);
    return () => {
      unwatch();
      tones.restKey();
    };
  }, [live, toneStyle, frequencyHz, volume, contact]);

  useEffect(() => {
    if (!live || buttons) return undefined;
    const unwatch = watchSpaceBar({
      down: (atMs) => contact.down('spaceBar', atMs),
      up: (atMs) => contact.up('spaceBar', atMs),
      cancel: contact.cancel,
    });
    return () => {
      unwatch();
      contact.cancel();
    };
  }, [live, buttons, contact]);

  return useMemo(
    () => ({
      buttons,
      buttonsForced: screenReader,
      sound: keySound,
      vibration,
      down: (atMs) => live && contact.down('touch', atMs),
      up: (atMs) => contact.up('touch', atMs),
      cancel: contact.cancel,
      mark: (mark) => sendMark(target, mark),
      toggle: (name) =>
        void changeSettings({ [name]: !useSaved.getState().settings[name] }),
    }),
    [buttons, screenReader, keySound, vibration, live, contact, target],
  );
}
