import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';

import { errorLogText } from '@/services/errorLog';
import { hideNotice } from '@/store/notice';
import { clearReceived, setPhase } from '@/store/receiver';
import { changeSettings } from '@/store/saved';
import { control, launch, openTab, tap, wait } from '@/test/phone';
import { createRenderer, FAINT_DB, levelsOf } from '@/test/replayInput';
import { storage } from '@/test/studioFiles';
import { AudioStudioModule, phone } from '@/test/studioModule';
import { textIn } from '@/test/textIn';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));

const URI = 'file:///picked/secret-memo.m4a';
const received = () => textIn('received-text').trim();
const status = () => textIn('received-status');

/** The Morse is on the last channel alone, and its last mark ends the file. */
const recordingOf = (
  text,
  { channels = 1, sampleRate = 8000, ...sender } = {},
) => ({
  sampleRate,
  channelsAt(rate) {
    const sound = createRenderer(rate)(levelsOf(text, sender));
    return [
      ...new Array(channels - 1).fill(new Float32Array(sound.length)),
      sound,
    ];
  },
});

async function open(file, thenMs = 2000) {
  storage.files.set(URI, file);
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ result: new File(URI), canceled: false });
  await tap('Open a recording');
  await wait(thenMs);
}

beforeEach(async () => {
  phone.reset();
  clearReceived();
  hideNotice();
  setPhase('off');
  await launch();
  await openTab('receive');
});

afterEach(async () => {
  await wait(200);
  expect(storage.decoders.size).toBe(0);
  expect(phone.listenerCount()).toBe(0);
});

it.each([
  [1, 8000],
  [2, 44_100],
  [6, 48_000],
])(
  'reads %d channels at %d Hz, without the microphone',
  async (channels, sampleRate) => {
    phone.permission = { granted: false, canAskAgain: true };
    await open(recordingOf('PARIS', { channels, sampleRate }));
    expect(received()).toBe('PARIS');
    expect(status()).toBe('End of the recording');
    expect(textIn('received-wpm')).toBe('15 WPM');
    expect(AudioStudioModule.requestPermissionsAsync).not.toHaveBeenCalled();
  },
);

it('stops the microphone, and keeps what it heard to the last chunk', async () => {
  await tap('Start listening');
  await act(async () => phone.hear(createRenderer(48_000)(levelsOf('PARIS'))));
  await open(recordingOf('CQ DX'));
  expect(phone.config).toBeNull();
  await tap('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('PARIS\nCQ DX');
});

it('shows its progress, and Cancel keeps the text so far', async () => {
  await open(recordingOf('PARIS '.repeat(10)), 700);
  const { 'aria-valuenow': now, 'aria-valuemax': max } =
    screen.getByRole('progressbar').props;
  expect(max).toBe(40);
  expect(now).toBeGreaterThan(5);
  expect(now).toBeLessThan(20);
  await tap('Cancel');
  expect(status()).toMatch(/^Cancelled/);
  const atCancel = received();
  expect(atCancel).toMatch(/^PARIS PARIS .{1,12}$/);
  await wait(3000);
  expect(received()).toBe(atCancel);
  expect(control('Start listening')).toBeOnTheScreen();
});

it.each([
  ['Not a sound file', {}],
  ['Cannot open the file', undefined],
  ['Recording too long', { ...recordingOf('SOS SOS'), durationS: 3660 }],
  [
    'No Morse found',
    { sampleRate: 8000, channelsAt: (rate) => [new Float32Array(rate)] },
  ],
])('says "%s" at once, and loses no text', async (message, file) => {
  await open(recordingOf('PARIS'));
  await open(file, 200);
  expect(status()).toContain(message);
  expect(received()).toBe('PARIS');
  expect(errorLogText()).not.toContain('secret');
});

it('keeps the text up to where a file is damaged', async () => {
  await open({ ...recordingOf('PARIS PARIS'), damagedAtS: 5 });
  expect(status()).toContain('The recording is damaged');
  expect(received()).toBe('PARIS');
});

it('reads a faint recording again at the advised sensitivity', async () => {
  await act(() => changeSettings({ sensitivity: 1 }));
  await open(recordingOf('PARIS PARIS', { overRoomDb: FAINT_DB }));
  expect(received()).toBe('');
  expect(status()).toContain('Faint signal');
  await tap(/^Set to/);
  await wait(2000);
  expect(received()).toBe('PARIS PARIS');
});

it('changes nothing if the picker is closed', async () => {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ result: null, canceled: true });
  await tap('Open a recording');
  expect(status()).toBe('Microphone off');
});
