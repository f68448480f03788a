import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { sessionQueue } from '@/services/sessionQueue';

/** Tones come from the speaker, in silent mode too, and give way to a call. */
export async function enterPlaybackMode(): Promise<void> {
  // Android behaves so already, and there setting a mode would switch an
  // incoming call to the speaker.
  if (Platform.OS === 'android') return;
  await sessionQueue(() =>
    // A field left out would be reset, so every call passes them all.
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      allowsRecording: false,
      shouldPlayInBackground: false,
    }),
  );
}
