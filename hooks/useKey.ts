import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import type { KeyControls, KeyKind } from '@/core/keying/controls';
import type { KeyEvent } from '@/core/keying/events';
import { keyLimitsOf, keyWpmOf, paddleWpmOf } from '@/core/keying/limits';
import { tierDotMs } from '@/core/keying/tiers';
import { dotMsAt } from '@/core/morse/timing';
import { outputsFor } from '@/core/outputs/outputs';
import { createInstrument } from '@/services/key/instrument';
import { watchKeyboard } from '@/services/key/keyboard';
import { tones } from '@/services/tones';
import { sendToHandWatch } from '@/store/hand';
import { changeSettings, useSaved } from '@/store/saved';

import { useForeground } from './useForeground';
import { useScreenReader } from './useScreenReader';

/** Where a key's events go. Must be the same object at every render. */
export interface KeyTarget {
  accepts(): boolean;
  /** While true, presses are sent but drive no output, and cut no sound short. */
  silent?(): boolean;
  send(event: KeyEvent): void;
}

function chooseKind(kind: KeyKind): void {
  void changeSettings({
    paddles: kind === 'paddles',
    keyButtons: kind === 'buttons',
  });
}

/** Joins a key to the outputs and the keyboard while it is on screen. */
export function useKey(target: KeyTarget, suspended = false): KeyControls {
  const settings = useSaved((saved) => saved.settings);
  const { toneStyle, frequencyHz, iambicMode, paddlesSwapped } = settings;
  const volume = settings.keySound ? settings.volume : 0;
  const { dashFromMs } = keyLimitsOf(settings);
  const screenReader = useScreenReader();
  const timedKind = settings.paddles ? 'paddles' : 'straight';
  const kind = screenReader || settings.keyButtons ? 'buttons' : timedKind;
  const dotMs =
    kind === 'paddles'
      ? dotMsAt(paddleWpmOf(settings))
      : tierDotMs(settings.tier);
  const focused = useIsFocused();
  const live = useForeground() && focused && !suspended;

  const instrument = useMemo(
    () =>
      createInstrument({
        mode: iambicMode,
        dotMs,
        swapped: paddlesSwapped,
        accepts: () => live && target.accepts(),
        outputs() {
          const now = useSaved.getState().settings;
          return target.silent?.()
            ? null
            : outputsFor(now, 'key', keyWpmOf(now));
        },
        send(event) {
          // Keying along with a prompt shows the prompt's rhythm, not the hand's.
          const ownRhythm = !target.silent?.();
          target.send(event);
          sendToHandWatch(ownRhythm ? event : { type: 'cancel' });
        },
      }),
    [target, live, iambicMode, dotMs, paddlesSwapped],
  );

  useEffect(() => {
    if (!live) return undefined;
    tones.wakeKey({ toneStyle, frequencyHz, volume });
    return tones.restKey;
  }, [live, toneStyle, frequencyHz, volume]);

  useEffect(() => {
    if (!live) return undefined;
    const unwatchCalls = tones.onInterruption(instrument.cancel);
    const unwatchKeys =
      kind === 'buttons' ? null : watchKeyboard(kind === 'paddles', instrument);
    return () => {
      unwatchCalls();
      unwatchKeys?.();
      instrument.cancel();
    };
  }, [live, kind, instrument]);

  return useMemo(
    () => ({
      kind,
      kindForced: screenReader,
      paddlesSwapped,
      dashFromMs,
      contacts: instrument,
      mark: instrument.mark,
      choose: chooseKind,
    }),
    [kind, screenReader, paddlesSwapped, dashFromMs, instrument],
  );
}
