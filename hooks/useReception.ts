import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { logError } from '@/services/errorLog';
import { pickFile } from '@/services/files/pickFile';
import type { PickedFile } from '@/services/files/pickedFile';
import { streamRecording } from '@/services/recording';
import { showError } from '@/store/notice';
import {
  applySensitivity,
  beginRecording,
  useReceiver,
  type Receiver,
} from '@/store/receiver';
import { changeSettings, useSaved } from '@/store/saved';

import { useListening } from './useListening';
import { useStayAwake } from './useStayAwake';

/** Android files some Ogg sound under the second. */
const SOUND_TYPES = ['audio/*', 'application/ogg'];

/** The recording that is being read, or was read last. */
let recording: { readonly file: PickedFile; cancel(): void } | undefined;

async function read(file: PickedFile): Promise<void> {
  if (useReceiver.getState().status === 'reading') return;
  const listener = beginRecording(file.name);
  const { outcome, cancel } = streamRecording(file, listener);
  recording = { file, cancel };
  listener.end(await outcome);
}

function pickRecording(): Promise<PickedFile | null> {
  return pickFile(SOUND_TYPES).catch((error) => {
    logError('recording.pick', error);
    showError('receive:status.unreadable.body');
    return null;
  });
}

function setSensitivity(sensitivity: number): void {
  const raised = sensitivity > useSaved.getState().settings.sensitivity;
  applySensitivity(sensitivity);
  void changeSettings({ sensitivity });
  if (raised && recording && useReceiver.getState().status === 'tooFaint')
    void read(recording.file);
}

interface Reception extends Receiver {
  readonly sensitivity: number;
  /** Raising it also reads a recording again that was too faint. */
  setSensitivity(sensitivity: number): void;
  toggleMicrophone(): void;
  openSettings(): Promise<boolean>;
  openRecording(): void;
  cancelRecording(): void;
}

/** The Receive tab, with its two sources of sound, of which one runs at a time. */
export function useReception(): Reception {
  // Shallow, because the store is set for every chunk even when nothing changed.
  const receiver = useReceiver(useShallow((state) => state));
  const sensitivity = useSaved((saved) => saved.settings.sensitivity);
  const listening = useListening();

  useStayAwake(receiver.phase === 'on' || receiver.status === 'reading');
  useEffect(() => applySensitivity(sensitivity), [sensitivity]);

  return {
    ...receiver,
    sensitivity,
    setSensitivity,
    toggleMicrophone: listening.toggle,
    openSettings: listening.openSettings,
    async openRecording() {
      const file = await pickRecording();
      if (!file) return;
      await listening.stop();
      await read(file);
    },
    cancelRecording: () => recording?.cancel(),
  };
}
