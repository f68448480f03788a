import {
  AudioStudioModule,
  type RecordingConfig,
  type RecordingInterruptionEvent,
  type RecordingInterruptionReason,
} from '@siteed/expo-audio-studio';
import { Platform } from 'react-native';

import type { InputFault } from '@/core/reception/input';

import { CHUNK_MS } from './audioInput';
import type { Driver } from './capture';

/** The library's native module, which it exports without a type. */
interface Recorder {
  startRecording(config: RecordingConfig): Promise<unknown>;
  stopRecording(): Promise<unknown>;
  addListener(
    event: 'AudioData',
    listener: (event: { pcmFloat32: Float32Array | number[] }) => void,
  ): { remove(): void };
  addListener(
    event: 'onRecordingInterrupted',
    listener: (event: RecordingInterruptionEvent) => void,
  ): { remove(): void };
}

/**
 * The hardware's own rate. iOS makes its buffer 1024 samples long at the rate
 * asked for, and keeps it afterwards, so a lower rate would delay the key.
 */
const SAMPLE_RATE = 48_000;

const CONFIG: RecordingConfig = {
  sampleRate: SAMPLE_RATE,
  channels: 1,
  // The conversion to float32 assumes 16 bits, whatever was recorded.
  encoding: 'pcm_16bit',
  streamFormat: 'float32',
  interval: CHUNK_MS,
  bufferDurationSeconds: 0.1,
  // By default the recording is written to disk.
  output: { primary: { enabled: false }, compressed: { enabled: false } },
  // Else it records in the background, and overrides the session below.
  keepAwake: false,
  enableProcessing: false,
  autoResumeAfterInterruption: false,
  deviceDisconnectionBehavior: 'pause',
  android: { audioFocusStrategy: 'interactive' },
  ios: {
    // Measurement turns voice processing off. With no Bluetooth option, the
    // phone's own microphone listens even while earbuds are connected.
    audioSession: {
      category: 'PlayAndRecord',
      mode: 'Measurement',
      categoryOptions: ['DefaultToSpeaker'],
    },
  },
};

const INTERRUPTIONS: Partial<Record<RecordingInterruptionReason, InputFault>> =
  {
    audioFocusLoss: 'interrupted',
    phoneCall: 'interrupted',
    deviceDisconnected: 'lost',
    deviceSwitchFailed: 'lost',
  };

/** iOS gives one code for every other refusal, of which a call is the usual one. */
const REFUSALS: Readonly<Record<string, InputFault | undefined>> = {
  PERMISSION_DENIED: 'denied',
  INITIALIZATION_FAILED: 'missing',
  BUFFER_SIZE_ERROR: 'missing',
};

/** Android opens the stream with a WAV header, which would be heard as a click. */
const ANDROID_HEADER_SAMPLES = 22;

/** iOS ends the session on another thread, after the stop has resolved. */
const IOS_RELEASE_MS = 200;

export function createStudioDriver(): Driver {
  const recorder: Recorder = AudioStudioModule;
  let subscriptions: { remove(): void }[] = [];

  return {
    async open(listener) {
      let header = Platform.OS === 'android' ? ANDROID_HEADER_SAMPLES : 0;
      subscriptions = [
        recorder.addListener('AudioData', ({ pcmFloat32 }) => {
          listener.samples(
            new Float32Array(pcmFloat32).subarray(header),
            SAMPLE_RATE,
          );
          header = 0;
        }),
        recorder.addListener('onRecordingInterrupted', ({ reason }) => {
          const fault = INTERRUPTIONS[reason];
          if (fault) listener.failed(fault);
        }),
      ];
      await recorder.startRecording(CONFIG);
    },

    async close() {
      try {
        await recorder.stopRecording();
        if (Platform.OS !== 'ios') return;
        await new Promise((resolve) => setTimeout(resolve, IOS_RELEASE_MS));
      } finally {
        // Only now, because stopping sends the last chunk.
        subscriptions.forEach((subscription) => subscription.remove());
      }
    },

    faultOf: (error) => REFUSALS[(error as { code: string }).code] ?? 'busy',
  };
}
