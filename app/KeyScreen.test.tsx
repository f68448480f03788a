import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import { sendToKeyer, useKeyer } from '@/store/keyer';
import { changeSettings } from '@/store/saved';
import { timesOf } from '@/test/hands';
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
import { textIn } from '@/test/textIn';
import { loseFingers, putFinger } from '@/test/touchScreen';

const keyedText = () => textIn('keyed-text');
const toneLengths = () =>
  tones.log.keyed.map(({ startMs, stopMs }) => stopMs - startMs);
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
  expect(toneLengths()).toEqual([60, 300]);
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
  await tap('Vibration', 'switch');
  await keyPattern('.');
  expect(calls()[0] + calls()[2]).toBe(1);
});

it.each([
  ['a cancelled touch', () => touch('Terminate')],
  [
    'a release that never came',
    () => {
      loseFingers();
      putFinger('keyed-text');
    },
  ],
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

it('matches a slow hand in one tap, even after Clear, and can be turned off', async () => {
  const slow = {
    dotMs: 150,
    dashMs: 450,
    markGapMs: 190,
    letterGapMs: 600,
    wordGapMs: 1500,
  };
  await key(...timesOf('SOS', slow));
  await tap('Clear');
  await key(...timesOf('SOS', slow));
  expect(keyedText()).toBe('EEE TTT EEE ');
  expect(screen.getByText(/letters fall apart/)).toBeOnTheScreen();
  await tap('Match my hand');
  await key(...timesOf('AN', slow));
  expect(keyedText()).toBe('SOS AN ');
  expect(screen.queryByText('Match my hand')).toBeNull();
  expect((await repository.settings()).hand).toMatchObject({ dotMs: 150 });
  await tap(/My hand 7 WPM/);
  expect((await repository.settings()).hand).toBeNull();
  await tap('Undo');
  expect(control(/My hand 7 WPM/)).toBeOnTheScreen();
});

it('undoes Clear, until more keying needs the tree', async () => {
  await key(60, 80, 300, 400);
  await tap('Clear');
  await key(60, 200);
  await tap('Undo');
  expect(keyedText()).toBe('A E');
  await tap('Clear');
  await key(60, 200, 60, 200, 60, 200);
  expect(screen.queryByText('Undo')).toBeNull();
});

describe('a resting thumb', () => {
  it.each(['keyed-text', 'tab-chart'])(
    'on %s leaves the key working',
    async (place) => {
      putFinger(place);
      await key(60, 80, 300, 200);
      expect([keyedText(), toneLengths()]).toEqual(['A', [60, 300]]);
    },
  );

  it('that lands during a press does not hold the key down', async () => {
    touch('Grant');
    await wait(30);
    putFinger('keyed-text');
    await wait(30);
    touch('Release');
    await wait(80);
    await key(300, 200);
    expect([keyedText(), toneLengths()]).toEqual(['A', [60, 300]]);
  });
});

describe('paddles', () => {
  beforeEach(() => tap('Paddles'));

  it.each([
    ['A', 'K ', [240, 80, 240]],
    ['B', 'C ', [240, 80, 240, 80]],
  ])(
    'squeezed by two fingers in mode %s send %s',
    async (iambicMode, text, lengths) => {
      await act(() => changeSettings({ iambicMode }));
      const liftDash = putFinger('paddle-dash');
      await wait(40);
      const liftDot = putFinger('paddle-dot');
      await wait(540);
      liftDash();
      liftDot();
      await wait(1000);
      expect([keyedText(), toneLengths()]).toEqual([text, lengths]);
    },
  );

  it('change sides and speed', async () => {
    await act(() => changeSettings({ paddlesSwapped: true, paddleWpm: 30 }));
    expect(
      screen.getAllByTestId(/^paddle/).map(({ props }) => props.testID),
    ).toEqual(['paddle-dash', 'paddle-dot']);
    const lift = putFinger('paddle-dot');
    await wait(180);
    lift();
    await wait(1000);
    expect([keyedText(), toneLengths()]).toEqual(['S ', [40, 40, 40]]);
  });

  it('stop for the background, though a finger stays', async () => {
    putFinger('paddle-dot');
    await wait(100);
    await setAppState('background');
    await wait(2000);
    expect([keyedText(), toneLengths()]).toEqual(['E ', [80]]);
  });
});

it('sounds each quick tap of Dash in full, and saves the letter that is still open', async () => {
  await tap('Dot and Dash buttons', 'switch');
  for (let taps = 0; taps < 3; taps++) await tap('Dash');
  const [first, second] = tones.log.keyed;
  expect([toneLengths(), second.startMs - first.stopMs]).toEqual([
    [240, 240, 240],
    80,
  ]);
  await tap('Save message');
  expect(await repository.messages(9)).toMatchObject([{ text: 'O' }]);
});

it('does not let Farnsworth change the key’s thresholds', async () => {
  await openTab('settings');
  await tap('Farnsworth spacing', 'switch');
  await openTab('key');
  await key(60, 170, 60, 410, 60, 170);
  expect(keyedText()).toBe('EE E');
});

it('refuses to save more than 500 characters, and keeps them', async () => {
  act(() => {
    for (let letter = 0; letter < 501; letter++) {
      sendToKeyer({ type: 'mark', mark: '.' });
      sendToKeyer({ type: 'endLetter' });
    }
  });
  await tap('Save message');
  expect(screen.getByText(/500 characters at most/)).toBeOnTheScreen();
  expect([await repository.messages(9), keyedText().length]).toEqual([[], 501]);
});
