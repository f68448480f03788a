import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { setStateAsync, torch } from 'expo-torch';
import { Platform, Vibration } from 'react-native';

import { INITIAL_SETTINGS } from '@/core/records/settings';
import { useDraft } from '@/store/draft';
import { createMemoryRepository } from '@/test/memoryRepository';
import {
  control,
  key,
  launch,
  openTab,
  setAppState,
  tap,
  tones,
  wait,
} from '@/test/phone';
import { textOfTones } from '@/test/readTones';
import { putFinger } from '@/test/touchScreen';

const ALL_ON = {
  playVibration: true,
  screen: true,
  torch: true,
  flashAccepted: true,
  playbackWpm: 12,
};

/** When the torch was switched, and the stretches that a hand would feel. */
let torchEdgesMs, buzzes;
let zeroMs;
const sinceZero = () => Date.now() - zeroMs;

function buzz(forMs) {
  const [last, atMs] = [buzzes.at(-1), sinceZero()];
  if (last?.[1] >= atMs) last[1] = atMs + forMs;
  else buzzes.push([atMs, atMs + forMs]);
}

const switchTorch = setStateAsync.getMockImplementation();
setStateAsync.mockImplementation((state) => {
  torchEdgesMs?.push(sinceZero());
  return switchTorch(state);
});
/** Impacts this close together are felt as one. */
const IMPACT_MS = 35;
impactAsync.mockImplementation(async () => buzz(IMPACT_MS));
jest.spyOn(Vibration, 'vibrate').mockImplementation(buzz);
jest
  .spyOn(Vibration, 'cancel')
  .mockImplementation(() => void (buzzes.at(-1)[1] = sinceZero()));

const shown = (id) =>
  screen.queryByTestId(id, { includeHiddenElements: true }) !== null;

async function openApp(settings, refusal = null) {
  Object.assign(torch, { refusal, lit: false });
  const repository = createMemoryRepository();
  await repository.saveSettings({ ...INITIAL_SETTINGS, ...settings });
  await launch({ repository });
  return repository;
}

async function openPlayback(...phone) {
  const repository = await openApp(...phone);
  await openTab('key');
  await tap('Playback');
  return repository;
}

function startWatching() {
  [torchEdgesMs, buzzes, zeroMs] = [[], [], Date.now()];
}

async function play(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  startWatching();
  await tap('Play');
}

it.each([
  ['with the sound', true, 0],
  ['alone, leaving the audio to other apps', false, 400],
])('signals by torch and vibration %s', async (_, playSound, leadMs) => {
  await openPlayback({ ...ALL_ON, playSound });
  await play('A E');
  await wait(3000);
  const idealMs = [0, 100, 200, 500, 1200, 1300].map((ms) => ms + leadMs);
  const worstMs = (edgesMs) =>
    Math.max(...idealMs.map((ms, edge) => Math.abs(edgesMs[edge] - ms)));
  expect([torchEdgesMs.length, buzzes.length]).toEqual([6, 3]);
  expect(worstMs(torchEdgesMs)).toBeLessThan(10);
  expect(worstMs(buzzes.flat())).toBeLessThanOrEqual(IMPACT_MS);
  expect(
    Platform.OS === 'ios' ? Vibration.vibrate : impactAsync,
  ).not.toHaveBeenCalled();
  expect(tones.log.played).toHaveLength(playSound ? 1 : 0);
  expect([torch.lit, shown('lamp-housing')]).toEqual([false, false]);
  expect(control('Stop')).toBeDisabled();
});

async function expectAllOffAfter(end) {
  await play('00');
  await wait(450);
  expect([torch.lit, shown('lamp'), buzzes.at(-1)[1] > 450]).toEqual([
    true,
    true,
    true,
  ]);
  await end();
  // No time has passed, since a phone runs no timers in the background.
  expect([torch.lit, shown('lamp-housing')]).toEqual([false, false]);
  await wait(5000);
  expect(torchEdgesMs.at(-1)).toBe(450);
  expect(buzzes.at(-1)[1]).toBeLessThanOrEqual(450 + IMPACT_MS);
}

it.each([true, false])(
  'ends dark and still after Stop, a call, the background and Back (sound: %s)',
  async (playSound) => {
    await openPlayback({ ...ALL_ON, playSound });
    await tap('Repeat', 'switch');
    await expectAllOffAfter(() => tap('Stop'));
    await expectAllOffAfter(() => act(async () => tones.interrupt()));
    await expectAllOffAfter(() => setAppState('background'));
    await setAppState('active');
    await expectAllOffAfter(() => tap('Back'));
  },
);

it('ends dark and still when the sound fails, and when a screen crashes', async () => {
  await openPlayback(ALL_ON);
  let settle;
  jest.spyOn(tones, 'play').mockImplementationOnce((...sound) => {
    void tones.play(...sound);
    return new Promise((resolve) => (settle = resolve));
  });
  await expectAllOffAfter(async () => {
    await act(async () => settle('failed'));
    expect(screen.getByText('Could not play the sound.')).toBeOnTheScreen();
  });

  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await expectAllOffAfter(() =>
    act(async () => useDraft.setState({ text: null })),
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  logged.mockRestore();
});

it('puts out and gives up a torch that fails, and goes on without it', async () => {
  await openPlayback(ALL_ON);
  await play('00');
  await wait(250);
  setStateAsync.mockRejectedValueOnce({ code: 'E_TORCH_FAILURE' });
  await wait(200);
  expect([torch.lit, shown('lamp')]).toEqual([false, true]);
  expect(control('Torch', 'switch')).not.toBeChecked();
  expect(screen.getByText(/The torch is not available/)).toBeOnTheScreen();
});

it('keeps the torch dark above 12 WPM and the screen small above 7, and offers those speeds', async () => {
  await openPlayback({ ...ALL_ON, playbackWpm: 13 });
  const lights = () => [torch.lit, shown('lamp'), shown('screen-flash')];
  await play('0');
  await wait(50);
  expect(lights()).toEqual([false, true, false]);
  await tap('Slow to 12 WPM for the torch');
  await wait(50);
  expect(lights()).toEqual([true, true, false]);
  await tap('Slow to 7 WPM for the whole screen');
  await wait(50);
  expect(lights()).toEqual([true, true, true]);
});

it('warns once that light flashes, before it is first used', async () => {
  await openPlayback({});
  await tap('Screen', 'switch');
  await tap('Leave it off');
  expect(control('Screen', 'switch')).not.toBeChecked();
  await tap('Screen', 'switch');
  await tap('Turn it on');
  await tap('Torch', 'switch');
  expect(control('Screen', 'switch')).toBeChecked();
  expect(control(/^Torch/, 'switch')).toBeChecked();
});

it('does not offer a torch that the device lacks, nor count on it', async () => {
  await openPlayback({ playSound: false, torch: true }, 'E_TORCH_UNAVAILABLE');
  expect(screen.queryByRole('switch', { name: /Torch/ })).toBeNull();
  await play('E');
  expect(
    screen.getByText('Sound, vibration and light are all off.'),
  ).toBeOnTheScreen();
});

it('leaves alone a torch that the user lit, once it has been found', async () => {
  const repository = await openPlayback({});
  screen.unmount();
  torch.lit = true;
  await launch({ repository });
  await openTab('key');
  await tap('Playback');
  await play('E');
  await wait(1000);
  expect([torch.lit, control('Torch', 'switch') !== null]).toEqual([
    true,
    true,
  ]);
});

it('lights and vibrates for as long as the key is held', async () => {
  await openPlayback({ ...ALL_ON, tier: 'relaxed' });
  await tap('Back');
  startWatching();
  await key(120, 120, 360);
  expect(torchEdgesMs).toEqual([0, 120, 240, 600]);
  expect(buzzes.map(([fromMs]) => fromMs)).toEqual([0, 240]);
  putFinger('key');
  expect([torch.lit, shown('lamp')]).toEqual([true, true]);
  await setAppState('background');
  expect([torch.lit, shown('lamp')]).toEqual([false, false]);
});

/** Reads a prompt at 12 WPM, to which the Standard tier is slowed. */
async function feelPrompt() {
  do await wait(500);
  while (!(sinceZero() - buzzes.at(-1)?.[1] > 1000));
  const marks = buzzes.map(([startMs, endMs]) => ({
    startMs,
    durationMs: endMs - startMs,
  }));
  const longestMs = Math.max(...marks.map(({ durationMs }) => durationMs));
  expect(Math.abs(longestMs - 300)).toBeLessThanOrEqual(IMPACT_MS);
  return textOfTones(marks, 100);
}

it.each([
  ['listen', 20],
  ['words', 10],
])('lets %s be finished by touch alone', async (kind, prompts) => {
  await openApp({ playSound: false, playVibration: true });
  startWatching();
  fireEvent.press(screen.getByTestId(`start-${kind}`));
  for (let prompt = 0; prompt < prompts; prompt++) {
    for (const token of await feelPrompt())
      fireEvent.press(screen.getByTestId(`answer-${token}`));
    if (kind === 'words') fireEvent.press(screen.getByText('Done'));
    startWatching();
  }
  await wait(3000);
  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(tones.log.played).toEqual([]);
});
