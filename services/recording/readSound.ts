import {
  streamAudioData,
  type AudioStreamError,
  type StreamAudioDataOptions,
} from '@siteed/expo-audio-studio';
import { Platform } from 'react-native';

import { mixDown } from '@/core/reception/recording';
import { logError } from '@/services/errorLog';

import type { SoundReader } from './soundReader';

const CONVERSION = Platform.select<Partial<StreamAudioDataOptions>>({
  // Samples cross to JavaScript one by one there, so the fewest that hold every
  // pitch are best. It ignores `channels`, and mixes down to two at most.
  ios: { targetSampleRate: 16_000 },
  // Its resampler would fold high noise onto the tone, and unless it is asked
  // for one channel it drops all but the first two.
  android: { channels: 1 },
});

/** What iOS and Android say of a file in which they find no sound to decode. */
const NOT_SOUND: readonly AudioStreamError['code'][] = [
  'ERR_AUDIO_STREAM_UNSUPPORTED_FORMAT',
  'ERR_AUDIO_STREAM_DECODE_FAILED',
];

export const readSound: SoundReader = async ({ uri }, signal, onChunk) => {
  let totalS = 0;
  try {
    await streamAudioData(
      { fileUri: uri, signal, ...CONVERSION },
      {
        onProgress: ({ durationMs }) => (totalS = durationMs / 1000),
        onChunk: ({ samples, channels, sampleRate }) =>
          onChunk({ samples: mixDown(samples, channels), sampleRate, totalS }),
      },
    );
    return null;
  } catch (error) {
    const { code } = error as AudioStreamError;
    // Only the code, because the library's message can hold the file's name.
    logError('recording.read', code);
    return NOT_SOUND.includes(code) ? 'notSound' : 'unreadable';
  }
};
