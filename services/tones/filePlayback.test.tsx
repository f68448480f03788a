import { createAudioPlayer } from 'expo-audio';

import { paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';
import { clipsOf } from '@/core/tone/clips';

import { playFiles } from './filePlayback';

// As BaseAudioPlayer.kt: `paused` is "not playing", and a pause is reported
// only if it changes that.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: jest.fn(() => {
    let report;
    const player = {
      isLoaded: true,
      paused: true,
      currentTime: 0,
      play: jest.fn(),
      pause: jest.fn(),
      remove: jest.fn(),
      release: jest.fn(),
      addListener: (_, listener) => ((report = listener), { remove() {} }),
      reach: (ms) =>
        Object.assign(player, { paused: false, currentTime: ms / 1000 }),
      finish: () => report({ didJustFinish: true, playing: false }),
      unplug() {
        if (player.paused) return;
        player.paused = true;
        report({
          playing: false,
          isBuffering: false,
          currentTime: player.currentTime,
        });
      },
    };
    return player;
  }),
}));

const SOUND = { toneStyle: 'sine', frequencyHz: 600, volume: 0.5 };
const SPANS = textSpans('PARIS '.repeat(6), paceAt(5));
const [FIRST, SECOND] = clipsOf(SPANS);

async function start() {
  jest.useFakeTimers();
  createAudioPlayer.mockClear();
  const playback = playFiles(SPANS, SOUND);
  await jest.advanceTimersByTimeAsync(0);
  return [
    playback,
    ...createAudioPlayer.mock.results.map(({ value }) => value),
  ];
}

it.each([
  ['in a tone', 200],
  ['in the gap before the next file', FIRST.totalMs - 400],
  ['before the file has begun', 0],
])('ends for good when headphones are unplugged %s', async (_, atMs) => {
  const [playback, first, second] = await start();
  if (atMs > 0) first.reach(atMs);
  first.unplug();
  await jest.advanceTimersByTimeAsync(atMs > 0 ? 0 : 3000);
  expect(first.release).toHaveBeenCalled();
  expect(second.play).not.toHaveBeenCalled();
  expect(await playback.ending).toBe('interrupted');
});

it('gives its place in the whole timeline, and none while no file runs', async () => {
  const [playback, first, second] = await start();
  expect(playback.positionMs()).toBeNull();
  first.reach(FIRST.spans[3].startMs);
  expect(playback.positionMs()).toBeCloseTo(SPANS[3].startMs);
  first.finish();
  await jest.advanceTimersByTimeAsync(0);
  expect(playback.positionMs()).toBeNull();
  second.reach(SECOND.spans[0].startMs);
  expect(playback.positionMs()).toBeCloseTo(SPANS[FIRST.spans.length].startMs);
});
