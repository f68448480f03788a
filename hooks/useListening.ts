import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { microphone } from '@/services/microphone';
import { applySensitivity, useReceiver, type Receiver } from '@/store/receiver';
import { useSaved } from '@/store/saved';

import {
  recheckPermission,
  startListening,
  stopListening,
} from './listeningActions';
import { useStayAwake } from './useStayAwake';

interface Listening extends Receiver {
  readonly sensitivity: number;
  toggle(): void;
  openSettings(): Promise<boolean>;
}

function toggle(): void {
  if (useReceiver.getState().phase === 'off') void startListening();
  else stopListening();
}

/**
 * Not `useForeground`: the permission dialog makes iOS inactive and puts
 * Android in the background, and neither may cancel the tap that caused it.
 */
function onAppState(state: string): void {
  if (state === 'active') void recheckPermission();
  const { phase } = useReceiver.getState();
  if (state === 'background' && phase !== 'asking') stopListening();
}

/** Joins the Receive tab to the microphone for as long as it is in view. */
export function useListening(): Listening {
  // Shallow, because the store is set for every chunk even when nothing changed.
  const receiver = useReceiver(useShallow((state) => state));
  const sensitivity = useSaved((saved) => saved.settings.sensitivity);
  const focused = useIsFocused();

  useStayAwake(receiver.phase === 'on');
  useEffect(() => applySensitivity(sensitivity), [sensitivity]);

  useEffect(() => {
    if (!focused) return undefined;
    void recheckPermission();
    const subscription = AppState.addEventListener('change', onAppState);
    return () => {
      subscription.remove();
      stopListening();
    };
  }, [focused]);

  return {
    ...receiver,
    sensitivity,
    toggle,
    openSettings: () => microphone.openSettings(),
  };
}
