import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { playFiles, type FilePlayback } from './filePlayback';
import { keyToneOff, keyToneOn, restKeyTone, wakeKeyTone } from './keyTone';
import type { ToneSource } from './toneSource';

/** Stop's fade ends within the next file's lead. The key cannot wait so long. */
const FADE_MS = { stop: 120, key: 24 } as const;

let playing: FilePlayback | null = null;

export const tones: ToneSource = {
  async play(spans, sound) {
    playing?.stop(FADE_MS.stop);
    const playback = playFiles(spans, sound);
    playing = playback;
    const ending = await playback.ending;
    if (playing === playback) playing = null;
    return ending;
  },

  stop: () => playing?.stop(FADE_MS.stop),

  wakeKey: wakeKeyTone,
  restKey: restKeyTone,

  keyDown() {
    keyToneOn();
    playing?.stop(FADE_MS.key);
  },

  keyUp: keyToneOff,

  onInterruption(listener) {
    const subscription = AudioManager.addSystemEventListener(
      'interruption',
      ({ type }) => {
        // On Android our own file takes the audio focus from the key. While
        // it plays, a real interruption shows as that file's ending.
        const ownFile = Platform.OS === 'android' && playing !== null;
        if (type === 'began' && !ownFile) listener();
      },
    );
    return () => subscription?.remove();
  },
};
