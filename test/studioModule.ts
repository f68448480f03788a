import type {
  RecordingConfig,
  RecordingInterruptionEvent,
  StartRecordingResult,
} from '@siteed/expo-audio-studio';
import { Platform } from 'react-native';

import { nativeSource } from './nativeSource';

const ios = Platform.OS === 'ios';
const source = (file) => nativeSource(`@siteed/audio-studio/${file}`);

/** JavaScript's numbers reach Swift as Doubles, which `as? Int` turns into nil. */
const IGNORES_INTERVAL =
  ios && source('ios/RecordingSettings.swift').includes('["interval"] as? Int');
/** With no analysis, nothing empties the buffer that is kept for it. */
const RETAINS_SOUND =
  ios &&
  /^\s*accumulatedAnalysisData\.append/m.test(
    source('ios/AudioStreamManager.swift'),
  );
/** The `val` of the same name only tries the format out. */
const FILTERS_NOISE =
  !ios &&
  /(?<!val )audioRecord = AudioRecord\(\s*MediaRecorder\.AudioSource\.MIC/.test(
    source(
      'android/src/main/java/net/siteed/audiostudio/AudioRecorderManager.kt',
    ),
  );
/** About how soon a noise filter takes a steady sound for noise. */
const FILTER_SETTLES_S = 0.3;

const listeners = new Set<{ event: string; listener(payload): void }>();

export function emit(name: string, payload) {
  [...listeners]
    .filter(({ event }) => event === name)
    .forEach(({ listener }) => listener(payload));
}

const refusal = (code: string) => Object.assign(new Error(code), { code });

const atRest = () => ({
  permission: { granted: true, canAskAgain: true },
  /** What the user will choose in the dialog. */
  answer: { granted: true, canAskAgain: true },
  /** The code that the next starts are refused with. */
  refuses: null as string | null,
  /** The capture that is running. */
  config: null as RecordingConfig | null,
  /** Captured since the start, and not yet sent. */
  captured: 0,
  unsent: [] as number[],
  retainedBytes: 0,
  /** The audio session's buffer, which outlives the capture on iOS. */
  ioBufferMs: 0,
});

function sendChunk() {
  const chunk = phone.unsent.splice(0);
  emit('AudioData', { pcmFloat32: ios ? chunk : Float32Array.from(chunk) });
}

/** The phone behind the module, for a test to set and to drive. */
export const phone = {
  ...atRest(),
  reset: () => void Object.assign(phone, atRest()),
  listenerCount: () => listeners.size,
  interrupt: (event: RecordingInterruptionEvent) =>
    emit('onRecordingInterrupted', event),
  /** Sound is sent at the end of a buffer, if the interval has passed. */
  hear(samples: Float32Array) {
    if (!phone.config) return;
    const { sampleRate, interval, bufferDurationSeconds } = phone.config;
    const due = ((IGNORES_INTERVAL ? 1000 : interval) * sampleRate) / 1000;
    if (RETAINS_SOUND) phone.retainedBytes += 2 * samples.length;
    samples.forEach((sample, at) => {
      const filtered = FILTERS_NOISE && at > FILTER_SETTLES_S * sampleRate;
      phone.unsent.push(filtered ? sample / 10 : sample);
      const full =
        ++phone.captured % (bufferDurationSeconds * sampleRate) === 0;
      if (full && phone.unsent.length >= due) sendChunk();
    });
  },
};

/** audio-studio's native module, as its types, Swift and Kotlin describe it. */
export const AudioStudioModule = {
  getPermissionsAsync: jest.fn(async () => phone.permission),

  requestPermissionsAsync: jest.fn(async () => {
    phone.permission = phone.answer;
    return { ...phone.answer, canAskAgain: ios || phone.answer.canAskAgain };
  }),

  startRecording: jest.fn(
    async (config: RecordingConfig): Promise<StartRecordingResult> => {
      if (!phone.permission.granted) throw refusal('PERMISSION_DENIED');
      if (phone.config) throw refusal('ALREADY_RECORDING');
      if (phone.refuses) throw refusal(phone.refuses);
      phone.config = config;
      phone.captured = 0;
      // Android's first chunk opens with a WAV header.
      phone.unsent = new Array(ios ? 0 : 22).fill(0.6);
      if (ios) phone.ioBufferMs = (1024 * 1000) / config.sampleRate;
      return { fileUri: '', mimeType: 'audio/wav' };
    },
  ),

  stopRecording: jest.fn(async () => {
    if (!phone.config) throw refusal('NOT_RECORDING');
    if (phone.unsent.length > 0) sendChunk();
    phone.config = null;
    if (ios) return;
    phone.interrupt({ reason: 'recordingStopped', isPaused: false });
  }),

  addListener(event: string, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};
