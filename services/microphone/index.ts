import { Linking } from 'react-native';

import { logError } from '@/services/errorLog';
import { sessionQueue } from '@/services/sessionQueue';
import { enterPlaybackMode } from '@/services/tones/audioSession';

import type { AudioInput } from './audioInput';
import { createCapture } from './capture';
import { allowed, ask } from './permission';
import { createStudioDriver } from './studioDriver';

const capture = createCapture(createStudioDriver(), sessionQueue);

/** iOS is left in its recording mode, in which tones are faint. */
async function leaveRecordingMode(): Promise<void> {
  if (capture.wanted()) return;
  // During a call the change is refused, and the next tone makes it.
  await enterPlaybackMode().catch((error) =>
    logError('microphone.release', error),
  );
}

export const microphone: AudioInput = {
  allowed,
  ask,
  start: capture.start,

  stop: () => capture.stop().then(leaveRecordingMode),

  openSettings: () =>
    Linking.openSettings().then(
      () => true,
      (error) => {
        logError('microphone.settings', error);
        return false;
      },
    ),
};
