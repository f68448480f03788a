import { INITIAL_SETTINGS } from '@/core/records/settings';
import { after, allRight } from '@/test/lessons';

import { NO_COURSE } from './course';
import { charactersAt } from './curriculum';
import { leftToMaster } from './mastery';
import { fasterSpeed, playedSpeed } from './speed';
import { allUnlocked, suggest } from './suggestion';

const next = (course, today = '2027-01-06') => {
  const { plan, reason } = suggest(course, today);
  return `${plan.kind} ${plan.level} ${reason}`;
};

/** Follows the suggestions without a miss, and lists them. */
function follow(steps, more) {
  let course = NO_COURSE;
  const taken = Array.from({ length: steps }, () => {
    const { kind, level } = suggest(course, '2027-01-06').plan;
    const step = next(course);
    course = after(course, {
      ...allRight(kind, charactersAt(level), 10, more),
      level,
    });
    return step;
  });
  return { course, taken };
}

it('points someone who only echoes to Listen all the way, and calls nothing Strong', () => {
  let course = NO_COURSE;
  for (let level = 1; level <= 35; level++) {
    expect(allUnlocked(course)).toBe(false);
    course = after(course, allRight('lesson', charactersAt(level)));
    expect(next(course)).toBe(`listen ${level} unread`);
  }
  expect([course.progress.level, allUnlocked(course)]).toEqual([35, true]);
  expect(leftToMaster(course.stats, 'read')).toHaveLength(36);
  expect(leftToMaster(course.stats, 'send')).toHaveLength(36);
});

it('leads through Lesson, Listen, Send and each challenge, and ends in Words', () => {
  const { taken } = follow(110);
  expect(taken.slice(0, 4)).toEqual([
    'lesson 1 meet',
    'listen 1 unread',
    'send 1 unsent',
    'lesson 2 meet',
  ]);
  expect(
    taken
      .filter((step) => step.endsWith('challenge'))
      .map((step) => step.split(' ')[1])
      .join(),
  ).toBe('5,10,15,20,25,30,35');
  expect(taken.slice(-2).sort()).toEqual([
    'copyWords 35 speed',
    'sendWords 35 fist',
  ]);
});

it('lets someone who is right but slow go on to the last level', () => {
  expect(allUnlocked(follow(150, { answerMs: 4000 }).course)).toBe(true);
});

it('asks for the characters that are due on a later day', () => {
  const { course } = follow(3);
  expect([next(course), next(course, '2027-01-07')]).toEqual([
    'lesson 2 meet',
    'listen 1 due',
  ]);
});

describe('the speed of Words', () => {
  const copy = (wrong, overallWpm = 8) => ({
    kind: 'copyWords',
    wrong,
    overallWpm,
  });

  it('starts at the tier’s speed and 8 WPM, and Practice has its own', () => {
    const settings = {
      ...INITIAL_SETTINGS,
      tier: 'fast',
      practiceSpeed: { wpm: 12, overallWpm: 30 },
    };
    const plan = { kind: 'copyWords', level: 3 };
    expect(playedSpeed(settings, plan)).toEqual({ wpm: 20, overallWpm: 8 });
    expect(playedSpeed(settings, { ...plan, picked: ['K', 'M'] })).toEqual({
      wpm: 12,
      overallWpm: 12,
    });
  });

  it.each([
    [[copy(0)], [15, 8], null],
    [[copy(0), copy(2)], [15, 8], { wpm: 15, overallWpm: 9 }],
    [[copy(0), copy(0), copy(3)], [15, 8], null],
    [[copy(0, 7), copy(0)], [15, 8], null],
    [[copy(0, 15), copy(0, 15)], [15, 15], { wpm: 16, overallWpm: 16 }],
    [[copy(0, 40), copy(0, 40)], [40, 40], null],
  ])(
    'is offered faster after two passes (%#)',
    (copies, [wpm, overallWpm], offer) => {
      expect(
        fasterSpeed(after(NO_COURSE, ...copies), { wpm, overallWpm }),
      ).toEqual(offer);
    },
  );
});
