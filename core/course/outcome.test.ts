import { answersWith, finishLesson } from '@/test/lessons';

it.each([
  [1, 210, 2, 'unlocked'],
  [2, 200, 2, 'unlocked'],
  [3, 170, 1, 'failed'],
  [5, 150, 1, 'failed'],
])(
  'with %i wrong pays %i XP and ends at level %i',
  (wrong, xp, level, standing) => {
    expect(finishLesson({ wrong })).toMatchObject({
      session: { xp, correct: 20 - wrong, accuracy: (20 - wrong) / 20 },
      progress: { level, totalXp: xp, xpToday: xp, streak: 1 },
      standing,
    });
  },
);

it('counts a replayed prompt for accuracy, bonus and unlock, but not for XP', () => {
  const answers = answersWith().map((answer, index) => ({
    ...answer,
    replayed: index < 5,
  }));
  expect(finishLesson({ answers })).toMatchObject({
    session: { xp: 170, accuracy: 1 },
    standing: 'unlocked',
  });
});

it('pays for a level passed again, but skips none', () => {
  expect(finishLesson({ level: 1, before: { level: 2 } })).toMatchObject({
    progress: { level: 2, totalXp: 220 },
    standing: 'passedAgain',
  });
});

it('completes the course at level 35, with the bonus', () => {
  expect(finishLesson({ before: { level: 35 } })).toMatchObject({
    progress: { level: 35, totalXp: 220 },
    standing: 'courseComplete',
  });
});

it('belongs to the day on which it ends', () => {
  const [startedAt, endedAt] = [
    new Date(2027, 0, 5, 23, 59),
    new Date(2027, 0, 6, 0, 2),
  ];
  const outcome = finishLesson({
    startedAt,
    endedAt,
    before: { streak: 3, lastActiveDate: '2027-01-05' },
  });
  expect(outcome).toMatchObject({
    progress: { streak: 4, lastActiveDate: '2027-01-06' },
    streakGrew: true,
  });
});

it('raises the level even when the clock went backwards', () => {
  const outcome = finishLesson({
    before: { streak: 3, lastActiveDate: '2027-01-07' },
  });
  expect(outcome).toMatchObject({
    progress: { level: 2, streak: 3 },
    streakGrew: false,
  });
});

it('lists the errors and adds to each character’s totals', () => {
  const outcome = finishLesson({
    wrong: 3,
    stats: [{ char: 'K', attempts: 5, correct: 4, lastSeen: '' }],
  });
  expect(outcome.session.errors).toEqual({ K: 2, M: 1 });
  expect(outcome.stats).toMatchObject([
    { char: 'K', attempts: 15, correct: 12 },
    { char: 'M', attempts: 10, correct: 9 },
  ]);
});
