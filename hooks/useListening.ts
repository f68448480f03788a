import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { needsPermission, type InputFault } from '@/core/reception/input';
import { logError } from '@/services/errorLog';
import { microphone } from '@/services/microphone';
import type { InputListener } from '@/services/microphone/audioInput';
import { microphoneListener, setPhase, useReceiver } from '@/store/receiver';

/** Stands for the latest tap, so that an earlier one's answers are ignored. */
let current: InputListener | null = null;
let stopped = Promise.resolve();

async function start(): Promise<void> {
  const listener = (current = { ...microphoneListener, failed: stop });
  setPhase('asking');
  const refusal = await microphone.ask().catch((error): InputFault => {
    logError('microphone.ask', error);
    return 'denied';
  });
  if (current !== listener) return;
  if (refusal) return stop(refusal);
  setPhase('opening');
  const fault = await microphone.start(listener);
  if (current !== listener) return;
  if (fault) return stop(fault);
  setPhase('on');
}

function stop(fault: InputFault | null = null): Promise<void> {
  if (current) {
    current = null;
    setPhase('off', fault);
    stopped = microphone.stop();
  }
  return stopped;
}

/** Takes a refusal off the screen once the system settings have lifted it. */
async function recheckPermission(): Promise<void> {
  const refused = (): boolean => needsPermission(useReceiver.getState().fault);
  if (!refused()) return;
  const allowed = await microphone
    .allowed()
    .catch((error) => logError('microphone.allowed', error));
  if (allowed && refused()) setPhase('off');
}

/**
 * Not `useForeground`: the permission dialog makes iOS inactive and puts
 * Android in the background, and neither may cancel the tap that caused it.
 */
function onAppState(state: string): void {
  if (state === 'active') void recheckPermission();
  const { phase } = useReceiver.getState();
  if (state === 'background' && phase !== 'asking') void stop();
}

interface Listening {
  toggle(): void;
  /** Resolves once the last of the sound has been decoded. */
  stop(): Promise<void>;
  openSettings(): Promise<boolean>;
}

const LISTENING: Listening = {
  toggle: () => void (current ? stop() : start()),
  stop,
  openSettings: () => microphone.openSettings(),
};

/** Joins the Receive tab to the microphone for as long as it is in view. */
export function useListening(): Listening {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    void recheckPermission();
    const subscription = AppState.addEventListener('change', onAppState);
    return () => {
      subscription.remove();
      void stop();
    };
  }, [focused]);
  return LISTENING;
}
