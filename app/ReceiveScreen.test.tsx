import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { microphone } from '@/services/microphone';
import { hideNotice } from '@/store/notice';
import { clearReceived, setPhase } from '@/store/receiver';
import { control, launch, openTab, setAppState, tap, wait } from '@/test/phone';
import { FAINT_DB, levelsOf, type createReplayInput } from '@/test/replayInput';
import { textIn } from '@/test/textIn';

jest.mock('@/services/microphone', () => ({
  microphone: jest.requireActual('@/test/replayInput').createReplayInput(),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const input = microphone as ReturnType<typeof createReplayInput>;
const received = () => textIn('received-text').trim();
const says = (text) => screen.queryByText(text) !== null;

async function replay(levels, thenMs = 1500) {
  input.state.levels = levels;
  await wait(levels.length * 20 + thenMs);
}

async function stepSensitivity(actionName, times) {
  for (let step = 0; step < times; step++) {
    fireEvent(control('Sensitivity', 'adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await wait();
  }
}

let repository;

beforeEach(async () => {
  input.reset();
  clearReceived();
  hideNotice();
  setPhase('off');
  repository = await launch();
  await openTab('receive');
});

describe('listening', () => {
  beforeEach(() => tap('Start listening'));

  it('reads replayed PARIS and its speed, then copies, saves and clears it', async () => {
    expect(control('Copy')).toBeDisabled();
    await replay(levelsOf('PARIS'));
    expect(received()).toBe('PARIS');
    expect(textIn('received-wpm')).toMatch(/^1[3-7] WPM$/);
    expect(says('Receiving')).toBe(true);
    await tap('Copy');
    expect(setStringAsync).toHaveBeenCalledWith('PARIS');
    await tap('Save message');
    expect(await repository.messages(9)).toMatchObject([
      { text: 'PARIS', source: 'received' },
    ]);
    await tap('Clear');
    await wait(2000);
    expect(received()).toBe('');
    expect(control('Clear')).toBeDisabled();
  });

  it('closes the last letter on Stop, and adds to the text after a restart', async () => {
    await replay(levelsOf('PARIS'), 100);
    await tap('Stop listening');
    expect(received()).toBe('PARIS');
    await tap('Start listening');
    await replay(levelsOf('CQ'));
    expect(received()).toBe('PARIS CQ');
  });

  it('says "Listening…" only after 10 s without a signal', async () => {
    await replay(levelsOf('PARIS'), 9500);
    expect(says('Listening…')).toBe(false);
    await wait(1000);
    expect(says('Listening…')).toBe(true);
  });

  it('points to a muted microphone when there is no sound at all', async () => {
    await replay(new Array(600).fill(-100), 0);
    expect(says(/muted or in use/)).toBe(true);
  });

  it('suggests more sensitivity for a faint tone, which works at once and is saved', async () => {
    await stepSensitivity('decrement', 4);
    await wait(11_000);
    await replay(levelsOf('PARIS PARIS', { overRoomDb: FAINT_DB }), 0);
    expect(received()).toBe('');
    expect(says(/Raise the sensitivity/)).toBe(true);
    await stepSensitivity('increment', 5);
    await wait(1500);
    expect(received()).toBe('PARIS PARIS');
    expect(says('Faint signal')).toBe(false);
    expect((await repository.settings()).sensitivity).toBe(6);
  });

  it('puts cleared text back in front of what has come since', async () => {
    await replay(levelsOf('PARIS'));
    await tap('Clear');
    await replay(levelsOf('CQ'));
    expect(received()).toBe('CQ');
    await tap('Undo');
    await replay(levelsOf('DX'));
    expect(received()).toBe('PARIS CQ DX');
  });

  it('keeps the screen awake until Stop', async () => {
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await tap('Stop listening');
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the background', () => setAppState('background')],
    ['another tab', () => openTab('chart')],
    [
      'a call',
      () => act(async () => input.state.listener.failed('interrupted')),
    ],
  ])('frees the microphone for %s, and keeps the text', async (_, leave) => {
    await replay(levelsOf('PARIS'));
    await leave();
    await setAppState('active');
    await openTab('receive');
    expect(input.state.listener).toBeNull();
    expect(control('Start listening')).toBeOnTheScreen();
    expect(received()).toBe('PARIS');
  });

  it('goes on under the notification shade', async () => {
    await setAppState('inactive');
    expect(input.state.listener).not.toBeNull();
  });

  it('warns of 30 WPM, and not of 24 or of the sender before a restart', async () => {
    await replay(levelsOf('PARIS PARIS', { wpm: 24 }), 0);
    expect(says('Signal too fast')).toBe(false);
    await wait(11_000);
    await replay(levelsOf('PARIS PARIS PARIS', { wpm: 30 }), 0);
    expect(says('Signal too fast')).toBe(true);
    await tap('Stop listening');
    await tap('Start listening');
    await wait(500);
    expect(says('Signal too fast')).toBe(false);
  });
});

describe('permission', () => {
  function holdDialog() {
    let answer;
    input.ask.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    return (refusal) => act(async () => answer(refusal));
  }

  it('is first asked for by the tap, and its dialog does not cancel that tap', async () => {
    expect(input.ask).not.toHaveBeenCalled();
    const answer = holdDialog();
    await tap('Start listening');
    await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
    await setAppState('active');
    await answer(null);
    expect(input.state.listener).not.toBeNull();
  });

  it('starts nothing if the tab was left before the answer', async () => {
    const answer = holdDialog();
    await tap('Start listening');
    await openTab('chart');
    await answer(null);
    expect(input.state.listener).toBeNull();
  });

  it.each(['denied', 'blocked'])(
    'explains being %s until the settings allow it',
    async (refusal) => {
      input.state.refusal = refusal;
      await tap('Start listening');
      await tap('Open settings');
      expect(input.openSettings).toHaveBeenCalledTimes(1);
      await setAppState('background');
      await setAppState('active');
      expect(says(/needs the microphone to hear Morse/)).toBe(true);
      await setAppState('background');
      input.state.refusal = null;
      await setAppState('active');
      expect(says(/needs the microphone to hear Morse/)).toBe(false);
      expect(input.state.listener).toBeNull();
    },
  );
});
