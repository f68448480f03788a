import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import * as totals from '@/components/learn/Totals';
import { openRepository, rescueDatabase, startFresh } from '@/services/storage';
import { backupOf } from '@/test/backups';
import { createMemoryRepository } from '@/test/memoryRepository';
import { control, launch, openTab, tap, wait } from '@/test/phone';
import { touchedView } from '@/test/touchedView';

jest.mock('expo-clipboard', () => ({
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function repositoryWith(backup) {
  const repository = createMemoryRepository();
  await repository.replaceAll(backup);
  return repository;
}

it.each([
  ['newerVersion', 'This app is too old for your data'],
  ['unreadable', 'Your progress could not be opened'],
])(
  'works without a database that is %s, and can try again',
  async (fault, title) => {
    openRepository.mockResolvedValueOnce({ fault });
    await launch();
    expect(screen.getByText(title)).toBeOnTheScreen();
    await openTab('key');
    expect(screen.getByTestId('key')).toBeOnTheScreen();
    expect(screen.getByText(/Nothing is being saved/)).toBeOnTheScreen();
    await openTab('learn');
    await tap('Try again');
    expect(screen.getByText('Level 1 of 35')).toBeOnTheScreen();
    expect(screen.queryByText(/Nothing is being saved/)).toBeNull();
  },
);

it('starts fresh with what was rescued, once that has been shown', async () => {
  openRepository.mockResolvedValueOnce({ fault: 'unreadable' });
  rescueDatabase.mockResolvedValue(backupOf(3));
  startFresh.mockImplementation(repositoryWith);
  await launch();
  await tap('Start fresh…');
  expect(screen.getByLabelText('XP. Readable: 630')).toBeOnTheScreen();
  expect(startFresh).not.toHaveBeenCalled();
  await tap('Start fresh');
  expect(screen.getByText('Level 2 of 35')).toBeOnTheScreen();
});

it('exports through the share sheet, imports through the picker, and undoes that', async () => {
  const repository = await launch({
    repository: await repositoryWith(backupOf(3)),
  });
  await openTab('settings');
  await tap('Export…');
  await wait(500);
  const [[uri, options]] = shareAsync.mock.calls;
  expect([uri, options]).toEqual([
    expect.stringMatching(/morse-backup-2027-01-06.json$/),
    { mimeType: 'application/json' },
  ]);
  for (const name of ['Reset progress', 'Reset']) await tap(name);
  const reset = await repository.readAll();

  const picker = jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ result: new File(uri), canceled: false });
  fireEvent.press(control('Import…'));
  await tap('Import…');
  await wait(10);
  expect(picker).toHaveBeenCalledTimes(1);
  await tap('Replace');
  expect(await repository.readAll()).toEqual(backupOf(3));
  await tap('Undo');
  expect(await repository.readAll()).toEqual(reset);
});

it('takes a stray touch before any control can, and leaves the others', async () => {
  await launch();
  const { props } = screen.root;
  const taken = (target, timestamp) => {
    const event = {
      target,
      nativeEvent: { pageX: 20, pageY: 20, timestamp },
      stopPropagation: jest.fn(),
    };
    const captured = props.onStartShouldSetResponderCapture(event);
    props.onTouchStartCapture(event);
    props.onTouchEndCapture(event);
    expect(event.stopPropagation).toHaveBeenCalledTimes(Number(captured));
    return captured;
  };
  const root = touchedView([0, 0, 400, 800]);
  const [reset, confirm] = [1, 2].map(() => touchedView([0, 0, 99, 44], root));
  expect([
    taken(reset, 0),
    taken(confirm, 250),
    taken(confirm, 900),
    taken(confirm, 950),
  ]).toEqual([false, true, false, false]);
});

it('lets a screen reader adjust a slider', async () => {
  const repository = await launch();
  await openTab('settings');
  const slider = screen.getByLabelText('Tone frequency');
  // iOS reads `role` in place of `accessibilityRole`, and has no trait for "slider".
  expect(slider.props.role ?? slider.props.accessibilityRole).toBe(
    'adjustable',
  );
  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await wait();
  expect((await repository.settings()).frequencyHz).toBe(610);
  expect(slider).toHaveAccessibilityValue({ text: '610 Hz' });
});

it('shows a way back from a render error, whose cause About can copy', async () => {
  const quiet = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  const broken = jest.spyOn(totals, 'Totals').mockImplementation(() => {
    throw new Error('cannot draw');
  });
  await launch();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  [broken, quiet].forEach((mock) => mock.mockRestore());
  await tap('Back to Learn');
  expect(screen.getByText('Level 1 of 35')).toBeOnTheScreen();
  await openTab('settings');
  await tap('Copy error log');
  expect(setStringAsync).toHaveBeenCalledWith(
    expect.stringContaining('render: Error cannot draw'),
  );
});
