import { setAudioModeAsync } from 'expo-audio';
import { AppState, Linking, Platform } from 'react-native';

import { AudioStudioModule, phone } from '@/test/studioModule';

import { microphone } from '.';

const ios = Platform.OS === 'ios';
const { startRecording, stopRecording, requestPermissionsAsync } =
  AudioStudioModule;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const newListener = () => ({
  samples: jest.fn(),
  ended: jest.fn(),
  failed: jest.fn(),
});

async function settled(promise) {
  await wait(500);
  return promise;
}

const tone = (ms) =>
  Float32Array.from(
    { length: (ms * 48_000) / 1000 },
    (_, at) => 0.5 * Math.sin((2 * Math.PI * 600 * at) / 48_000),
  );
const heard = () =>
  listener.samples.mock.calls.flatMap(([chunk]) => [...chunk]);

let listener;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  phone.reset();
  AppState.currentState = 'active';
  listener = newListener();
});

afterEach(async () => {
  await settled(microphone.stop());
  expect(phone.config).toBeNull();
  expect(phone.listenerCount()).toBe(0);
});

it('streams unprocessed sound, and writes no file', async () => {
  expect(await microphone.start(listener)).toBeNull();
  expect(phone.config).toMatchObject({
    channels: 1,
    encoding: 'pcm_16bit',
    streamFormat: 'float32',
    keepAwake: false,
    output: { primary: { enabled: false }, compressed: { enabled: false } },
    ios: { audioSession: { mode: 'Measurement' } },
  });
  phone.hear(tone(200));
  expect(heard()).toEqual([...tone(200)]);
  expect(listener.samples.mock.lastCall[1]).toBe(phone.config.sampleRate);
});

it('delivers sound ten times a second', async () => {
  await microphone.start(listener);
  phone.hear(tone(2000));
  expect(listener.samples).toHaveBeenCalledTimes(20);
});

it('delivers the last chunk after Stop, and only then ends', async () => {
  let heardAtEnd;
  listener.ended = () => (heardAtEnd = heard());
  await microphone.start(listener);
  phone.hear(tone(150));
  await settled(microphone.stop());
  expect(heardAtEnd).toEqual([...tone(150)]);
});

it('leaves no long buffer behind to delay the key', async () => {
  await microphone.start(listener);
  await settled(microphone.stop());
  expect(phone.ioBufferMs).toBeLessThan(22);
});

it('hears a long dash at full level to its end', async () => {
  await microphone.start(listener);
  phone.hear(tone(700));
  expect(Math.max(...heard().slice(-480))).toBeCloseTo(0.5, 2);
});

it('gives iOS its speaker back once the session is released, and stays silent after Stop', async () => {
  await microphone.start(listener);
  void microphone.stop();
  await wait(100);
  phone.hear(tone(100));
  expect(phone.config).toBeNull();
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  await wait(10_000);
  expect(setAudioModeAsync.mock.calls).toEqual(
    ios ? [[expect.objectContaining({ allowsRecording: false })]] : [],
  );
  expect(heard()).toEqual([]);
  expect(listener.failed).not.toHaveBeenCalled();
});

it.each([0, 1, 150])(
  'leaves one capture after taps %d ms apart, in its recording mode',
  async (gapMs) => {
    for (let tap = 0; tap < 5; tap++) {
      void microphone.start(newListener());
      if (gapMs) await wait(gapMs);
      void microphone.stop();
      if (gapMs) await wait(gapMs);
    }
    const started = microphone.start(listener);
    setAudioModeAsync.mockClear();
    expect(await settled(started)).toBeNull();
    expect(
      startRecording.mock.calls.length - stopRecording.mock.calls.length,
    ).toBe(1);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
    phone.hear(tone(100));
    expect(listener.samples).toHaveBeenCalledTimes(1);
  },
);

it.each([
  ['PERMISSION_DENIED', 'denied'],
  ['INITIALIZATION_FAILED', 'missing'],
  ['AUDIO_FOCUS_ERROR', 'busy'],
  ['ERROR', 'busy'],
])(
  'takes a start refused with %s as %s, and can start afterwards',
  async (code, fault) => {
    phone.refuses = code;
    expect(await microphone.start(listener)).toBe(fault);
    phone.refuses = null;
    expect(await microphone.start(listener)).toBeNull();
  },
);

it.each([
  ['audioFocusLoss', ['interrupted']],
  ['deviceDisconnected', ['lost']],
  ['audioFocusGain', []],
])('takes the event %s as %j', async (reason, faults) => {
  await microphone.start(listener);
  phone.interrupt({ reason, isPaused: true });
  expect(listener.failed.mock.calls.flat()).toEqual(faults);
});

it('reports a capture that dries up with no event', async () => {
  await microphone.start(listener);
  for (let second = 0; second < 10; second++) {
    phone.hear(tone(100));
    await wait(1000);
  }
  expect(listener.failed).not.toHaveBeenCalled();
  await wait(3000);
  expect(listener.failed).toHaveBeenCalledWith('lost');
});

it('holds no sound in memory while it listens', async () => {
  await microphone.start(listener);
  phone.hear(tone(5000));
  expect(phone.retainedBytes).toBe(0);
});

it('shows no dialog once permission is granted', async () => {
  expect(await microphone.ask()).toBeNull();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it.each([
  [{ granted: true, canAskAgain: true }, null],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('takes the answer %j as %s', async (answer, fault) => {
  phone.permission = { granted: false, canAskAgain: true };
  phone.answer = answer;
  expect(await microphone.ask()).toBe(fault);
  expect(await microphone.allowed()).toBe(answer.granted);
});

it('answers only once the app is in front again', async () => {
  phone.permission = { granted: false, canAskAgain: true };
  AppState.currentState = 'background';
  const answered = jest.fn();
  void microphone.ask().then(answered);
  await wait(1000);
  expect(answered).not.toHaveBeenCalled();
  AppState.addEventListener.mock.lastCall[1]('active');
  await wait(0);
  expect(answered).toHaveBeenCalledWith(null);
});

it('says whether the system settings opened', async () => {
  Linking.openSettings
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error());
  expect(await microphone.openSettings()).toBe(true);
  expect(await microphone.openSettings()).toBe(false);
});
