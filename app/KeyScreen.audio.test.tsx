import { act } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { changeSettings } from '@/store/saved';
import { device, keySounds, runningContexts } from '@/test/audioApi';
import { key, launch, openTab, tap, touch, wait } from '@/test/phone';

jest.mock(
  'react-native-audio-api',
  () => jest.requireActual('@/test/audioApi').audioApi,
);
jest.mock('@/services/tones', () => ({
  tones: { ...jest.requireActual('@/services/tones').tones, reset() {} },
}));

beforeEach(async () => {
  device.busy = false;
  // The last test's timers never ran, so its engine was not put to rest.
  for (const context of device.contexts) await context.suspend();
  await launch();
});

async function pressIsHeard() {
  touch('Grant');
  await wait(100);
  const heard = keySounds();
  touch('Release');
  await wait(100);
  expect(keySounds()).toBe(false);
  return heard;
}

it.each([{ keySound: false }, { volume: 0 }])(
  'leaves the user’s music alone with %o',
  async (change) => {
    await act(() => changeSettings(change));
    await openTab('key');
    await key(60, 500);
    expect([device.hasFocus, runningContexts()]).toEqual([false, []]);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  },
);

it('gives the audio back when the key’s sound is switched off', async () => {
  await openTab('key');
  expect([device.hasFocus, runningContexts().length]).toEqual([true, 1]);
  await tap('Sound', 'switch');
  await wait(500);
  expect([device.hasFocus, runningContexts()]).toEqual([false, []]);
});

it('sounds the very press that finds the route lost', async () => {
  await openTab('key');
  const [lost] = runningContexts();
  lost.hasStream = false;
  expect(await pressIsHeard()).toBe(true);
  expect(lost.state).toBe('closed');
});

it('sounds again after a resume that failed during a call, with no context left open', async () => {
  device.busy = true;
  for (const context of device.contexts) context.hasStream = false;
  await openTab('key');
  expect(await pressIsHeard()).toBe(false);
  device.busy = false;
  expect(await pressIsHeard()).toBe(true);
  expect(device.contexts.filter(({ closed }) => !closed)).toHaveLength(1);
});
