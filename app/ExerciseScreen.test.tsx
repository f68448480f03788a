import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { INITIAL_SETTINGS } from '@/core/records/settings';
import { finishLesson } from '@/test/lessons';
import { createMemoryRepository } from '@/test/memoryRepository';
import {
  control,
  keyPattern,
  lastHeard,
  launch,
  setAppState,
  tap,
  tones,
  touch,
  wait,
} from '@/test/phone';

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const figure = (label) =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

async function firstPrompt(options) {
  const repository = await launch(options);
  await tap('Start lesson');
  await tap('Skip');
  return repository;
}

/** Answers by ear, and lets the lesson's own timers do the rest. */
async function answerAll(wrong = 0) {
  for (let index = 0; index < 20; index++) {
    await wait(800);
    await keyPattern(index < wrong ? '.' : lastHeard());
    await wait(1500);
    shows(index < wrong ? 'Wrong' : 'Correct');
    await wait(800);
    if (index < wrong) await wait(1800);
  }
}

it('takes a beginner from K and M to level 2, and Retry repeats level 1', async () => {
  const repository = await launch();
  shows('Your first lesson takes about 3 minutes.');
  await tap('Start lesson');
  for (const [char, pattern] of [
    ['K', '-.-'],
    ['M', '--'],
  ]) {
    expect(screen.getByTestId('letter')).toHaveTextContent(char);
    expect(lastHeard()).toBe(pattern);
    await tap('Next');
  }
  expect(screen.queryByTestId('letter')).toBeNull();
  expect(control('Done')).toBeDisabled();
  await answerAll(1);
  ['95%', '+210 XP', 'Level unlocked', 'Level 2 adds R.'].forEach(shows);
  await tap(/1× missed/);
  expect((await repository.course()).progress).toMatchObject({
    level: 2,
    totalXp: 210,
    streak: 1,
  });

  await tap('Retry');
  ['Level 1', 'Key what you hear'].forEach(shows);
  await answerAll();
  await tap('Continue');
  shows('Level 2 of 35');
  figure('Total XP: 430');
});

it('lets a press cut the prompt short, and counts it', async () => {
  await firstPrompt();
  await keyPattern(lastHeard());
  await tap('Done');
  expect(tones.log.played.at(-1).ending).toBe('stopped');
  shows('Correct');
  const sounded = tones.log.keyed.length;
  touch('Grant');
  expect(tones.log.keyed).toHaveLength(sounded);
});

it('asks before leaving, by the button or by Back, and a discarded lesson writes nothing', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const repository = await firstPrompt();
  await keyPattern(lastHeard());
  await tap('Done');
  act(() => void listen.mock.calls.at(-1)[1]());
  shows('Leave this lesson?');
  await wait(60_000);
  await tap('Keep going');
  shows('1/20');
  await tap('Exit lesson');
  await tap('Leave');
  shows('Level 1 of 35');
  expect(await repository.course()).toEqual(
    await createMemoryRepository().course(),
  );
  expect(tones.log.awake).toBeNull();
});

it.each([
  [
    'the background',
    () => setAppState('background'),
    () => setAppState('active'),
  ],
  ['a call', () => act(async () => tones.interrupt()), () => tap('Resume')],
])(
  'pauses for %s, and replays the prompt free on return',
  async (_, leave, comeBack) => {
    await firstPrompt();
    const prompt = lastHeard();
    await keyPattern('.');
    touch('Grant');
    await leave();
    expect(tones.log.keyed.at(-1).stopMs).not.toBeNull();
    const played = tones.log.played.length;
    await wait(60_000);
    shows('0/20');
    await comeBack();
    expect([tones.log.played.length, lastHeard()]).toEqual([
      played + 1,
      prompt,
    ]);
    await keyPattern(prompt);
    await tap('Done');
    shows('+10 XP');
  },
);

it('says that the volume is 0 before any prompt, and can raise it', async () => {
  const repository = createMemoryRepository();
  await repository.saveSettings({ ...INITIAL_SETTINGS, volume: 0 });
  await launch({ repository });
  await tap('Start lesson');
  shows('The volume is at zero');
  expect(tones.log.played).toEqual([]);
  await tap('Turn volume up');
  expect(tones.log.played).toMatchObject([{ sound: { volume: 0.8 } }]);
});

it('keeps a result that failed to save on screen, and saves it once', async () => {
  const repository = await firstPrompt();
  const save = jest
    .spyOn(repository, 'saveSession')
    .mockRejectedValueOnce(new Error('disk full'));
  await answerAll();
  [
    '100%',
    'This result is not saved yet.',
    'Could not save. Nothing was changed.',
  ].forEach(shows);
  await tap('Continue');
  await tap('Stay');
  const { onClick } = control('Save again').props;
  await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  expect(save).toHaveBeenCalledTimes(2);
  await tap('Continue');
  figure('Total XP: 220');
});

it('can be done whole with a screen reader, which never speaks over a prompt', async () => {
  const spoken = [];
  AccessibilityInfo.announceForAccessibility.mockImplementation((text) =>
    spoken.push({ text, overSound: tones.log.played.at(-1).ending === null }),
  );
  await firstPrompt({ screenReader: true });
  expect(screen.queryByTestId('key')).toBeNull();
  for (let index = 0; index < 20; index++) {
    for (const mark of index === 0 ? '.' : lastHeard()) {
      await tap(mark === '.' ? 'Dot' : 'Dash');
      await wait(10_000);
    }
    await tap('Done');
    await wait(10_000);
    await tap('Next');
  }
  shows('95%');
  expect(spoken).toHaveLength(20);
  expect(spoken[0].text).toMatch(
    /^Wrong\. (K: dash dot dash|M: dash dash)\. You keyed E\./,
  );
  expect(spoken.filter(({ overSound }) => overSound)).toEqual([]);
});

it('refreshes Home at midnight and on return, and showing writes nothing', async () => {
  const repository = createMemoryRepository();
  await repository.saveSession(finishLesson());
  const stored = await repository.course();
  await launch({ repository });
  ['XP today: 220', 'Day streak: 1'].forEach(figure);
  await wait(12 * 3_600_000);
  ['XP today: 0', 'Day streak: 1'].forEach(figure);
  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 9));
  await setAppState('active');
  figure('Day streak: 0');
  expect(await repository.course()).toEqual(stored);
});

it('has saved the lesson by the twentieth verdict, and Exit then shows its result', async () => {
  const repository = await firstPrompt();
  for (let index = 0; index < 20; index++) {
    await wait(800);
    await keyPattern(lastHeard());
    await tap('Done');
  }
  shows('Correct');
  expect((await repository.course()).progress).toMatchObject({
    level: 2,
    totalXp: 220,
  });
  await tap('Exit lesson');
  await tap('Continue');
  figure('Total XP: 220');
});

it('lets the learner key along with a correction, past its end, at no cost', async () => {
  await firstPrompt();
  await keyPattern('.');
  await tap('Done');
  const correction = tones.log.played.at(-1);
  await keyPattern('-.--.--.--.--.-');
  expect([correction.ending, tones.log.played.at(-1)]).toEqual([
    'finished',
    correction,
  ]);
  await wait(1800);
  await keyPattern(lastHeard());
  await tap('Done');
  shows('Correct');
});

it('comes back from Exit to the wrong answer as it stood, and plays nothing', async () => {
  await firstPrompt();
  await wait(1000);
  await keyPattern('.');
  const played = tones.log.played.length;
  await tap('Exit lesson');
  await wait(60_000);
  await tap('Keep going');
  expect(tones.log.played).toHaveLength(played);
  await wait(1500);
  shows('Wrong');
});

it('goes on when a correction never reports its end', async () => {
  await firstPrompt();
  await keyPattern('.');
  jest.spyOn(tones, 'play').mockReturnValueOnce(new Promise(() => undefined));
  await tap('Done');
  await wait(5000);
  ['1/20', 'Key what you hear'].forEach(shows);
});
