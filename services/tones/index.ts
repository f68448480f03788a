import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { playFiles, type FilePlayback } from './filePlayback';
import { queueKeyTone, restKeyTone, setKeyTone, wakeKeyTone } from './keyTone';
import type { ToneSource } from './toneSource';

/** How long a sound may take to end: it must be gone before the next begins. */
const ENDS_WITHIN_MS = { stop: 500, nextFile: 120, key: 24 } as const;

let latest: FilePlayback | null = null;
let playing = false;

export const tones: ToneSource = {
  async play(spans, sound) {
    latest?.stop(ENDS_WITHIN_MS.nextFile);
    const playback = playFiles(spans, sound);
    latest = playback;
    playing = true;
    const ending = await playback.ending;
    if (latest === playback) playing = false;
    return ending;
  },

  positionMs: () => latest?.positionMs() ?? null,

  stop: () => latest?.stop(ENDS_WITHIN_MS.stop),

  wakeKey: wakeKeyTone,
  restKey: restKeyTone,

  keyDown(atMs) {
    setKeyTone(true, atMs);
    latest?.stop(ENDS_WITHIN_MS.key);
  },

  keyUp: (atMs) => setKeyTone(false, atMs),

  keyElement(durationMs, gapAfterMs) {
    const withdraw = queueKeyTone(durationMs, gapAfterMs);
    latest?.stop(ENDS_WITHIN_MS.key);
    return withdraw;
  },

  onInterruption(listener) {
    const subscription = AudioManager.addSystemEventListener(
      'interruption',
      ({ type }) => {
        // On Android our own file takes the audio focus from the key. While
        // it plays, a real interruption shows as that file's ending.
        const ownFile = Platform.OS === 'android' && playing;
        if (type === 'began' && !ownFile) listener();
      },
    );
    return () => subscription?.remove();
  },
};
