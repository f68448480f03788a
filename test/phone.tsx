import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { Root } from '@/app/Root';
import { openRepository } from '@/services/storage';
import { tones as toneSource } from '@/services/tones';
import { useDraft } from '@/store/draft';
import { useHandWatch } from '@/store/hand';
import { sendToKeyer } from '@/store/keyer';
import { hideNotice } from '@/store/notice';

import { createMemoryRepository } from './memoryRepository';
import type { createRecordingTones } from './recordingTones';
import { cancelFingers, putFinger } from './touchScreen';

export const tones = toneSource as ReturnType<typeof createRecordingTones>;

const appStateListeners = new Set<(state: string) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) });
  jest.clearAllMocks();
  tones.reset();
  hideNotice();
  sendToKeyer({ type: 'clear' });
  useHandWatch.setState(useHandWatch.getInitialState());
  useDraft.setState(useDraft.getInitialState());
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
});

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Draws the whole app on the stand-ins, as a phone would on launch. */
export async function launch({
  repository = createMemoryRepository(),
  screenReader = false,
} = {}) {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(screenReader);
  openRepository.mockResolvedValue({ repository });
  render(<Root />);
  await wait();
  await wait(50);
  return repository;
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () =>
    [...appStateListeners].forEach((listener) => listener(state)),
  );
}

export const control = (name, role = 'button') =>
  screen.getByRole(role, { name });

export async function tap(name, role = 'button') {
  fireEvent.press(control(name, role));
  await wait();
}

export async function openTab(name) {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await wait();
}

let lift;

/** One finger on the straight key. */
export function touch(phase: 'Grant' | 'Release' | 'Terminate', timestamp?) {
  if (phase === 'Grant') lift = putFinger('key', timestamp);
  else if (phase === 'Release') lift(timestamp);
  else cancelFingers();
}

/** Holds and rests in turn, for these times. */
export async function key(...timesMs) {
  for (const [index, ms] of timesMs.entries()) {
    if (index % 2 === 0) touch('Grant');
    await wait(ms);
    if (index % 2 === 0) touch('Release');
  }
}

export const keyPattern = (pattern) =>
  key(
    ...[...pattern]
      .flatMap((mark) => [mark === '.' ? 80 : 240, 80])
      .slice(0, -1),
  );

/** The pattern of the last sound, known only from its tones. */
export const lastHeard = () =>
  tones.log.played
    .at(-1)
    .spans.map(({ durationMs }) => (durationMs < 160 ? '.' : '-'))
    .join('');
