import { setAudioModeAsync } from 'expo-audio';

/**
 * Tones come from the speaker, in silent mode too, and give way to a call.
 * A field left out would be reset, so every call passes them all.
 */
export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: false,
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
