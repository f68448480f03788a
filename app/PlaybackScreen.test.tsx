import { fireEvent, screen } from '@testing-library/react-native';

import { lengthOf } from '@/core/morse/timing';
import {
  control,
  lastHeard,
  launch,
  openTab,
  setAppState,
  tap,
  tones,
  wait,
} from '@/test/phone';

let repository;

beforeEach(async () => {
  repository = await launch();
  await openTab('key');
  await tap('Playback');
  fireEvent.changeText(screen.getByLabelText('Message'), 'sos');
});

it('plays at the slider’s speed, and starts again when that changes', async () => {
  await tap('Play');
  fireEvent(control('Speed', 'slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await wait();
  expect(lastHeard()).toBe('...---...');
  expect(
    tones.log.played.map(({ spans, ending }) => [lengthOf(spans), ending]),
  ).toEqual([
    [27 * 80, 'stopped'],
    [27 * 75, null],
  ]);
  expect(tones.log.awake).toBeNull();
});

it('stops in the background, and does not resume', async () => {
  await tap('Play');
  await setAppState('background');
  await setAppState('active');
  expect(tones.log.played).toMatchObject([{ ending: 'stopped' }]);
  expect(control('Stop')).toBeDisabled();
});

it('saves a typed message, and keeps it on the list if deleting fails', async () => {
  await tap('Save message');
  expect(await repository.messages(9)).toMatchObject([
    { text: 'sos', source: 'typed' },
  ]);
  jest
    .spyOn(repository, 'deleteMessage')
    .mockRejectedValueOnce(new Error('disk full'));
  await tap('Delete message');
  expect(
    screen.getByText('Could not save. Nothing was changed.'),
  ).toBeOnTheScreen();
  await tap('Delete message');
  expect(screen.getByText('No saved messages yet.')).toBeOnTheScreen();
});
