import { act, fireEvent, screen } from '@testing-library/react-native';

import { lengthOf } from '@/core/morse/timing';
import { changeSettings } from '@/store/saved';
import {
  control,
  keyPattern,
  lastHeard,
  launch,
  openTab,
  setAppState,
  tap,
  tones,
  wait,
} from '@/test/phone';

let repository;

async function type(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await wait();
}

const endings = () => tones.log.played.map(({ ending }) => ending);

beforeEach(async () => {
  repository = await launch();
  await openTab('key');
  await tap('Playback');
  // The saved messages follow the first frame.
  await wait(50);
  await type('sos');
});

it('plays at the slider’s speed, and starts again when that changes', async () => {
  await tap('Play');
  fireEvent(control('Speed', 'adjustable'), 'accessibilityAction', {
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

it('lights the letter that sounds, and counts the time down', async () => {
  expect(screen.getByTestId('play-time')).toHaveTextContent('0:03');
  await tap('Play');
  await wait(1200);
  expect(screen.getByTestId('sounding')).toHaveTextContent('O –––');
  expect(screen.getByTestId('play-time')).toHaveTextContent('0:01 left');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 56 });
  expect(control('Play')).toBeDisabled();
  await wait(1000);
  expect(screen.queryByTestId('sounding')).toBeNull();
  expect(control('Play')).toBeEnabled();
});

it('does not point to Playback once it is open', async () => {
  await tap('Back');
  await wait(500);
  await keyPattern('-.-');
  await wait(500);
  await tap('Save message');
  expect(screen.getByText(/Find it in Playback/)).toBeOnTheScreen();
  await tap('Playback');
  expect(screen.queryByText(/Find it in Playback/)).toBeNull();
});

it('stops when the text is edited or a saved message is loaded', async () => {
  await type('\n\n\n  first');
  await tap('Save message');
  await tap('Play');
  await type('second');
  await tap('Play');
  // The row shows its text from the first line that has any.
  fireEvent.press(screen.getByText('first', { normalizer: (text) => text }));
  await wait();
  expect(endings()).toEqual(['stopped', 'stopped']);
});

it('repeats until Stop, and never after a call', async () => {
  await tap('Repeat', 'switch');
  await tap('Play');
  await wait(3000);
  await tap('Stop');
  await tap('Play');
  await act(async () => tones.interrupt());
  await wait(9000);
  expect(endings()).toEqual(['finished', 'stopped', 'interrupted']);
});

it('shows written Morse as text, and plays a group that is no character as written', async () => {
  await type('·– / ········');
  expect(screen.getByTestId('translation')).toHaveTextContent('A ?');
  expect(screen.getByTestId('unknown-group')).toHaveTextContent('? ••••••••');
  await tap('Play');
  expect(lastHeard()).toBe('.-........');
});

it('says why Playback, the Chart and the previews are silent at volume 0', async () => {
  const ways = [
    () => tap('Play'),
    () =>
      tap('Back')
        .then(() => openTab('chart'))
        .then(() => wait(50))
        .then(() => tap(/^Hear prosign SK, .*End of contact/)),
    () => openTab('settings').then(() => tap('Buzz', 'radio')),
  ];
  for (const play of ways) {
    await act(() => changeSettings({ volume: 0 }));
    await play();
    expect(screen.getByText(/The volume is at 0/)).toBeOnTheScreen();
    await tap('Turn sound on');
    expect(await repository.settings()).toMatchObject({ volume: 0.8 });
    expect(screen.queryByText(/The volume is at 0/)).toBeNull();
  }
});
