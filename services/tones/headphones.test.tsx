import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';
import { nativeSource } from '@/test/nativeSource';

import { playFiles } from './filePlayback';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: jest.fn(),
}));

const PAUSES_WHEN_UNPLUGGED =
  Platform.OS === 'ios'
    ? /case \.oldDeviceUnavailable:\s*pauseAllPlayers/.test(
        nativeSource('expo-audio/ios/AudioModule.swift'),
      )
    : nativeSource(
        'expo-audio/android/src/main/java/expo/modules/audio/AudioPlayer.kt',
      ).includes('.setHandleAudioBecomingNoisy(true)');

function createPlayer() {
  let report;
  const player = {
    isLoaded: true,
    paused: true,
    currentTime: 0.2,
    play: () => (player.paused = false),
    pause: () => (player.paused = true),
    remove() {},
    release() {},
    addListener: (_, listener) => ((report = listener), { remove() {} }),
    unplug() {
      if (!PAUSES_WHEN_UNPLUGGED) return;
      player.pause();
      report({ playing: false, isBuffering: false, currentTime: 0.2 });
    },
  };
  return player;
}

it('stops when the headphones are unplugged, instead of going on aloud', async () => {
  jest.useFakeTimers();
  const player = createPlayer();
  createAudioPlayer.mockReturnValue(player);
  const sound = { toneStyle: 'sine', frequencyHz: 600, volume: 0.5 };
  const { ending } = playFiles(textSpans('SOS', paceAt(20)), sound);
  await jest.advanceTimersByTimeAsync(200);
  expect(player.paused).toBe(false);
  player.unplug();
  expect(player.paused).toBe(true);
  expect(await ending).toBe('interrupted');
});
