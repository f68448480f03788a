import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { COURSE_CHARACTERS } from '@/core/course/curriculum';
import { allRight, answer, finishLesson } from '@/test/lessons';
import { createMemoryRepository } from '@/test/memoryRepository';
import { control, launch, tap, tones, wait } from '@/test/phone';
import { patternsOf, textOfTones } from '@/test/readTones';

const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const heard = () => textOfTones(tones.log.played.at(-1).spans);

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await wait();
}

async function launchAfter(...exercises) {
  const repository = createMemoryRepository();
  for (const [id, played] of Object.entries(exercises)) {
    const course = await repository.course();
    await repository.saveSession(finishLesson({ id, course, ...played }));
  }
  return launch({ repository });
}

async function typeHeard() {
  for (const char of heard()) await press(`answer-${char}`);
}

async function keyShown() {
  const patterns = patternsOf(screen.getByTestId('prompt-text').props.children);
  for (const pattern of patterns) {
    for (const mark of pattern) await tap(mark === '.' ? 'Dot' : 'Dash');
    if (patterns.length > 1) await tap('End letter');
  }
}

it.each([
  ['listen', 20, typeHeard, /^Correct\. (K: dash dot dash|M: dash dash)\.$/],
  ['send', 20, keyShown, /^Key [KM]\.$/],
  ['words', 10, typeHeard, /^Correct\.( [KM])+\.$/],
  ['send-words', 10, keyShown, /^Key( [KM])+\.$/],
])(
  '%s can be done whole with a screen reader, untimed',
  async (name, prompts, give, firstSaid) => {
    const spoken = [];
    AccessibilityInfo.announceForAccessibility.mockImplementation((text) =>
      spoken.push(text),
    );
    const repository = await launch({ screenReader: true });
    await press(`start-${name}`);
    for (let index = 0; index < prompts; index++) {
      await wait(10_000);
      await give();
      if (name !== 'listen') await tap('Done');
      await wait(10_000);
      await tap('Next');
    }
    ['100%', '+220 XP', 'Now Strong'].forEach(shows);
    expect(spoken[0]).toMatch(firstSaid);
    expect(spoken.filter((text) => text.startsWith('Correct'))).toHaveLength(
      prompts,
    );
    expect(await repository.course()).toMatchObject({
      progress: { level: 1, streak: 1 },
      stats: [{ medianMs: null }, { medianMs: null }],
    });
  },
);

it('shows that level 35 was passed, and names what is left to read', async () => {
  await launchAfter(
    { before: { level: 35 } },
    allRight('listen', COURSE_CHARACTERS.slice(0, -2)),
  );
  [
    'Level 35 passed',
    'Every character is unlocked',
    'Not Strong by ear yet: 6 X',
  ].forEach(shows);
  expect(screen.queryByText('You can read Morse')).toBeNull();
});

it('says that the learner can read Morse once all 36 are Strong', async () => {
  await launchAfter(
    { before: { level: 35 } },
    allRight('listen', COURSE_CHARACTERS),
  );
  shows('You can read Morse');
});

it('lists an exercise by its kind, under the day on which it ended', async () => {
  await launchAfter({
    kind: 'listen',
    startedAt: new Date(2026, 11, 31, 23, 59),
    endedAt: new Date(2027, 0, 1, 0, 2),
  });
  expect(screen.getByTestId('session')).toHaveTextContent(
    /Listen, level 1.*2027/,
  );
});

it('plays any reached level again from the path, but no locked one', async () => {
  await launchAfter({}, { kind: 'listen', level: 1, wrong: 5 });
  await tap('Path');
  expect(control('Lesson, level 1, gold, best 100%')).toBeEnabled();
  expect(control('Send, level 3, locked')).toBeDisabled();
  await tap('Listen, level 1, best 75%');
  shows('Level 1');
  expect(screen.getByTestId('answer-M')).toBeEnabled();
  expect(screen.getByTestId('answer-R')).toBeDisabled();
});

it('drills a confused pair with one tap from Progress', async () => {
  await launchAfter({
    kind: 'listen',
    answers: [answer('S', 'H'), answer('H', 'S')],
  });
  await tap('Progress');
  expect(
    screen.getByLabelText('S. Reading: Weak, 0% right, 0.6 s. Sending: New'),
  ).toBeOnTheScreen();
  await tap('Drill H and S, mixed up 2 times');
  const live = within(screen.getByTestId('keyboard')).getAllByRole('button', {
    disabled: false,
  });
  expect(live.map(({ props }) => props.testID)).toEqual([
    'answer-S',
    'answer-H',
  ]);
});

it('offers the next speed after a second pass in Words, and keeps it', async () => {
  const repository = await launchAfter({ kind: 'copyWords' });
  await press('start-words');
  for (let index = 0; index < 10; index++) {
    await wait(1000);
    await typeHeard();
    await tap('Done');
    await wait(1200);
  }
  await tap('Go to 9 WPM');
  expect((await repository.settings()).wordsSpeed).toEqual({
    wpm: 15,
    overallWpm: 9,
  });
  expect(screen.queryByText('Ready for more speed')).toBeNull();
});
