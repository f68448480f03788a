import { Linking } from 'react-native';

import { sessionQueue } from '@/services/sessionQueue';
import { enterPlaybackMode } from '@/services/tones/audioSession';

import type { AudioInput } from './audioInput';
import { createCapture } from './capture';
import { allowed, ask } from './permission';
import { createStudioDriver } from './studioDriver';

const capture = createCapture(createStudioDriver(), sessionQueue);

export const microphone: AudioInput = {
  allowed,
  ask,
  start: capture.start,

  stop() {
    // iOS is left in its recording mode, in which tones are faint. During a
    // call the change is refused, and the next tone makes it.
    return capture
      .stop()
      .then(() => (capture.wanted() ? undefined : enterPlaybackMode()))
      .catch(() => undefined);
  },

  openSettings: () =>
    Linking.openSettings().then(
      () => true,
      () => false,
    ),
};
