import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { useKeyer } from '@/store/keyer';
import {
  control,
  key,
  keyPattern,
  launch,
  openTab,
  setAppState,
  tap,
  tones,
  touch,
  wait,
} from '@/test/phone';

const keyedText = () =>
  screen.getByTestId('keyed-text', { includeHiddenElements: true }).props
    .children;
const vibrate = jest
  .spyOn(Vibration, 'vibrate')
  .mockImplementation(() => undefined);
const cancelVibration = jest
  .spyOn(Vibration, 'cancel')
  .mockImplementation(() => undefined);
let repository;

beforeEach(async () => {
  repository = await launch();
  expect(tones.log.awake).toBeNull();
  await openTab('key');
});

it('reads a dot and a dash as A, lights its path, and saves it trimmed', async () => {
  expect(control('Copy')).toBeDisabled();
  await key(60, 80, 300, 400);
  expect(keyedText()).toBe('A ');
  expect(screen.getByLabelText('Morse tree, path to A')).toBeOnTheScreen();
  expect(
    tones.log.keyed.map(({ startMs, stopMs }) => stopMs - startMs),
  ).toEqual([60, 300]);
  await tap('Save message');
  expect(await repository.messages(9)).toMatchObject([
    { text: 'A', source: 'keyed' },
  ]);
});

it('sounds before any state changes', () => {
  const order = [];
  const unsubscribe = useKeyer.subscribe(() =>
    order.push(tones.log.keyed.length),
  );
  touch('Grant');
  unsubscribe();
  expect(order).toEqual([1]);
});

it('vibrates as the platform can, and only while the setting is on', async () => {
  const calls = () =>
    [vibrate, cancelVibration, impactAsync].map(
      (mock) => mock.mock.calls.length,
    );
  const android = Platform.OS === 'android';
  touch('Grant');
  expect(calls()).toEqual(android ? [1, 0, 0] : [0, 0, 1]);
  touch('Release');
  expect(calls()).toEqual(android ? [1, 1, 0] : [0, 0, 1]);
  await tap('Key vibration', 'switch');
  await keyPattern('.');
  expect(calls()[0] + calls()[2]).toBe(1);
});

it.each([
  ['a cancelled touch', () => touch('Terminate')],
  ['a tab change', () => openTab('settings')],
  ['the background', () => setAppState('background')],
  ['a call', () => act(async () => tones.interrupt())],
])('stops tone and vibration for %s, and adds nothing', async (_, cancel) => {
  touch('Grant');
  await wait(500);
  await cancel();
  expect(tones.log.keyed[0].stopMs).not.toBeNull();
  expect(cancelVibration).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
  await wait(1000);
  expect(keyedText()).toBe('');
});

it('offers the tier that fits a slow hand', async () => {
  for (let letter = 0; letter < 4; letter++)
    await key(180, 130, 540, 130, 180, 500);
  expect(screen.getByText(/dots are long enough/)).toBeOnTheScreen();
  await tap('Switch to Relaxed');
  await tap('Clear');
  await key(180, 130, 540, 130, 180, 300);
  expect(keyedText()).toBe('R');
  expect((await repository.settings()).tier).toBe('relaxed');
});

it('does not let Farnsworth change the key’s thresholds', async () => {
  await openTab('settings');
  await tap('Farnsworth spacing', 'switch');
  await openTab('key');
  await key(60, 170, 60, 410, 60, 170);
  expect(keyedText()).toBe('EE E');
});

it('refuses to save more than 500 characters, and keeps them', async () => {
  act(() =>
    useKeyer.setState({ transcript: { text: 'E'.repeat(501), open: '' } }),
  );
  await tap('Save message');
  expect(screen.getByText(/500 characters at most/)).toBeOnTheScreen();
  expect([await repository.messages(9), keyedText().length]).toEqual([[], 501]);
});
