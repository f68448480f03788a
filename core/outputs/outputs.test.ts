import * as fc from 'fast-check';
import * as v from 'valibot';

import { INITIAL_SETTINGS, SettingsSchema } from '@/core/records/settings';

import {
  fastestWpm,
  outputsFor,
  silenceOf,
  switchedOn,
  switchOutput,
} from './outputs';

const given = (change) => ({ ...INITIAL_SETTINGS, ...change });

it('neither silences nor buzzes prompts for settings that knew only the key’s outputs', () => {
  const stored = v.parse(SettingsSchema, { keySound: 0, vibration: 1 });
  const dark = { screen: 'off', torch: false };
  expect(outputsFor(stored, 'playback', 5)).toEqual({
    ...dark,
    sound: true,
    vibration: false,
  });
  expect(outputsFor(stored, 'key', 5)).toEqual({
    ...dark,
    sound: false,
    vibration: true,
  });
});

it('switches the key, what is played, or in an exercise both', () => {
  expect(
    ['key', 'playback', 'promptsAndKey'].map((use) =>
      switchOutput('sound', false, use),
    ),
  ).toEqual([
    { keySound: false },
    { playSound: false },
    { keySound: false, playSound: false },
  ]);
});

it.each([
  [7, 'whole', true],
  [8, 'lamp', true],
  [12, 'lamp', true],
  [13, 'lamp', false],
])('at %i WPM the screen is %s, and the torch %s', (wpm, screen, torch) => {
  expect(
    outputsFor(given({ screen: true, torch: true }), 'playback', wpm),
  ).toMatchObject({ screen, torch });
});

it.each([
  [{ torch: true }, Infinity, null],
  [{ volume: 0 }, Infinity, 'volumeZero'],
  [{ playSound: false }, Infinity, 'allOff'],
  [{ volume: 0, screen: true }, 20, null],
  [{ playSound: false, playVibration: true }, 12, null],
  [{ playSound: false, screen: true, torch: true }, 12, null],
])(
  'with %j plays up to %d WPM, and its silence is %s',
  (change, wpm, silence) => {
    expect([fastestWpm(given(change)), silenceOf(given(change))]).toEqual([
      wpm,
      silence,
    ]);
  },
);

it('either drives some output at any speed asked for, or names the silence', () => {
  const changes = fc.record({
    volume: fc.constantFrom(0, 0.5),
    playSound: fc.boolean(),
    playVibration: fc.boolean(),
    screen: fc.boolean(),
    torch: fc.boolean(),
  });
  fc.assert(
    fc.property(
      changes.map(given),
      fc.integer({ min: 5, max: 40 }),
      (settings, wanted) => {
        const wpm = Math.min(wanted, fastestWpm(settings));
        const { sound, vibration, screen, torch } = outputsFor(
          settings,
          'playback',
          wpm,
        );
        expect(sound || vibration || torch || screen !== 'off').toBe(
          silenceOf(settings) === null,
        );
      },
    ),
  );
});

it('shows Vibration as on in a keyed exercise while the key buzzes, until prompts depend on it', () => {
  const shown = (change, use) =>
    switchedOn({ ...INITIAL_SETTINGS, ...change }, use).vibration;
  expect([
    shown({}, 'promptsAndKey'),
    shown({}, 'prompts'),
    shown({ playSound: false }, 'promptsAndKey'),
  ]).toEqual([true, false, false]);
});
