import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

import { paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';
import { audioApi, keySounds, runningContexts } from '@/test/audioApi';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => undefined),
  createAudioPlayer: jest.fn(() => {
    const player = {
      isLoaded: true,
      paused: true,
      currentTime: 0.16,
      play: jest.fn(() => void (player.paused = false)),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
      addListener: (_, listener) => (
        (player.report = listener),
        { remove: jest.fn() }
      ),
    };
    return player;
  }),
}));

jest.mock(
  'react-native-audio-api',
  () => jest.requireActual('@/test/audioApi').audioApi,
);

const { tones } = jest.requireActual('@/services/tones');
const { AudioManager } = audioApi;
const SOUND = { toneStyle: 'sine', frequencyHz: 600, volume: 0.5 };
const SOS = textSpans('SOS', paceAt(20));
const players = () => createAudioPlayer.mock.results.map(({ value }) => value);
const wait = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => {
  jest.useFakeTimers();
  createAudioPlayer.mockClear();
});

it('plays a cached WAV file in silent mode, and writes it again if the system took it', async () => {
  for (const emptied of [false, true]) {
    if (emptied) new Directory(Paths.cache, 'tones').delete();
    const ending = tones.play(SOS, SOUND);
    await wait();
    const [{ uri }, options] = createAudioPlayer.mock.lastCall;
    expect(
      Buffer.from(await new File(uri).bytes()).toString('latin1', 0, 4),
    ).toBe('RIFF');
    expect(options).toEqual({ keepAudioSessionActive: true });
    players().at(-1).report({ didJustFinish: true });
    expect(await ending).toBe('finished');
  }
  const mode = { playsInSilentMode: true, interruptionMode: 'doNotMix' };
  expect(setAudioModeAsync.mock.calls.flat()).toMatchObject(
    Platform.OS === 'ios' ? [mode, mode] : [],
  );
});

it('takes a pause by the system as an interruption, and frees the player so that it cannot resume', async () => {
  const ending = tones.play(SOS, SOUND);
  await wait();
  const [player] = players();
  player.paused = true;
  player.report({ playing: false, currentTime: 0.4 });
  expect(await ending).toBe('interrupted');
  expect(player.remove).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
});

it('fades one sound out for the next', async () => {
  const first = tones.play(SOS, SOUND);
  await wait();
  void tones.play(SOS, SOUND);
  await wait(60);
  expect(players()[0].volume).toBeGreaterThan(0);
  expect(players()[0].volume).toBeLessThan(0.5);
  await wait(70);
  expect(players()[0].volume).toBe(0);
  await wait(100);
  expect(await first).toBe('stopped');
  expect(players().map(({ release }) => release.mock.calls.length)).toEqual([
    1, 0,
  ]);
  tones.stop();
  await wait(600);
});

it('stops as soon as the file reaches a gap', async () => {
  void tones.play(SOS, SOUND);
  await wait();
  const [player] = players();
  tones.stop();
  await wait(100);
  expect(player.release).not.toHaveBeenCalled();
  player.currentTime = 0.5;
  await wait(10);
  expect(player.volume).toBe(0);
  await wait(100);
  expect(player.release).toHaveBeenCalled();
});

it('frees a player at once in the background, where no timer would', async () => {
  void tones.play(SOS, SOUND);
  await wait();
  AppState.currentState = 'background';
  tones.stop();
  AppState.currentState = 'active';
  expect(players()[0].release).toHaveBeenCalled();
});

it('plays the longest message with two players at most', async () => {
  const ending = tones.play(textSpans('0'.repeat(500), paceAt(5)), SOUND);
  const live = () =>
    players().filter(({ release }) => release.mock.calls.length === 0);
  for (await wait(1000); live().length > 0; await wait(1000)) {
    expect(live().length).toBeLessThanOrEqual(2);
    live()[0].report({ didJustFinish: true });
  }
  expect(await ending).toBe('finished');
  expect(players().length).toBeGreaterThan(44);
  expect(players().every(({ play }) => play.mock.calls.length === 1)).toBe(
    true,
  );
});

it('leaves the session to expo-audio, sounds at once, keeps within 64 events, and rests', async () => {
  tones.wakeKey(SOUND);
  await wait();
  expect(AudioManager.disableSessionManagement).toHaveBeenCalled();
  const [context] = runningContexts();
  for (let press = 0; press < 100; press++) {
    tones.keyDown(100 * press);
    tones.keyUp(100 * press + 50);
  }
  expect(context.step.offset.events.slice(0, 2)).toEqual([
    { value: 1, atS: context.currentTime },
    { value: 0, atS: context.currentTime + 0.015 },
  ]);
  expect(context.step.offset.events.length).toBeLessThan(64);
  expect(keySounds()).toBe(false);
  tones.restKey();
  await wait(1000);
  expect(context.state).toBe('suspended');
});

it('queues elements on the audio clock, and withdraws only those not begun', async () => {
  tones.wakeKey(SOUND);
  await wait();
  const [{ pulses }] = runningContexts();
  const queued = [240, 80, 240].map((lengthMs) =>
    tones.keyElement(lengthMs, 80),
  );
  queued.forEach((withdraw) => withdraw());
  tones.keyElement(240, 80);
  expect(pulses.map(({ atS, buffer }) => [atS, buffer.length / 48])).toEqual([
    [1, 240],
    [1.32, 240],
  ]);
  tones.restKey();
});

it('does not take its own file for a call on Android', async () => {
  const listener = jest.fn();
  tones.onInterruption(listener);
  const [, began] = AudioManager.addSystemEventListener.mock.lastCall;
  began({ type: 'began' });
  void tones.play(SOS, SOUND);
  began({ type: 'began' });
  expect(listener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 2);
});
