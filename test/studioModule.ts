import type {
  RecordingConfig,
  RecordingInterruptionEvent,
  StartRecordingResult,
} from '@siteed/expo-audio-studio';
import { Platform } from 'react-native';

const listeners = new Set<{ event: string; listener(payload): void }>();

function emit(name: string, payload) {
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
  headerDue: false,
});

/** The phone behind the module, for a test to set and to drive. */
export const phone = {
  ...atRest(),
  reset: () => void Object.assign(phone, atRest()),
  listenerCount: () => listeners.size,
  interrupt: (event: RecordingInterruptionEvent) =>
    emit('onRecordingInterrupted', event),
  /** iOS sends a plain array. Android's first chunk opens with a WAV header. */
  hear(samples: Float32Array) {
    if (!phone.config) return;
    const header = new Array(phone.headerDue ? 22 : 0).fill(0.6);
    phone.headerDue = false;
    const all = header.concat(Array.from(samples));
    emit('AudioData', {
      pcmFloat32: Platform.OS === 'ios' ? all : Float32Array.from(all),
    });
  },
};

/** audio-studio's native module, as its types, Swift and Kotlin describe it. */
export const AudioStudioModule = {
  getPermissionsAsync: jest.fn(async () => phone.permission),

  requestPermissionsAsync: jest.fn(async () => {
    phone.permission = phone.answer;
    const ios = Platform.OS === 'ios';
    return { ...phone.answer, canAskAgain: ios || phone.answer.canAskAgain };
  }),

  startRecording: jest.fn(
    async (config: RecordingConfig): Promise<StartRecordingResult> => {
      if (!phone.permission.granted) throw refusal('PERMISSION_DENIED');
      if (phone.config) throw refusal('ALREADY_RECORDING');
      if (phone.refuses) throw refusal(phone.refuses);
      phone.config = config;
      phone.headerDue = Platform.OS === 'android';
      return { fileUri: '', mimeType: 'audio/wav' };
    },
  ),

  stopRecording: jest.fn(async () => {
    if (!phone.config) throw refusal('NOT_RECORDING');
    phone.config = null;
    if (Platform.OS !== 'android') return;
    phone.interrupt({ reason: 'recordingStopped', isPaused: false });
  }),

  addListener(event: string, listener) {
    const entry = { event, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
};
