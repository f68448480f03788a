import { after, answer, answersWith, finishLesson } from '@/test/lessons';

import { bestAt, NO_COURSE } from './course';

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
    helped: index < 5,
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

it('unlocks every character at level 35, with the bonus', () => {
  expect(finishLesson({ before: { level: 35 } })).toMatchObject({
    progress: { level: 35, totalXp: 220 },
    standing: 'allUnlocked',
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
    session: { endedAt: endedAt.toISOString() },
    day: { date: '2027-01-06' },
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
    course: after(NO_COURSE, {
      answers: [...'KKKKM'].map((given) => answer('K', given)),
    }),
  });
  expect(outcome.session.errors).toEqual({ K: 2, M: 1 });
  expect(outcome.stats).toMatchObject([
    { char: 'K', attempts: 15, correct: 12 },
    { char: 'M', attempts: 10, correct: 9 },
  ]);
});

it.each(['listen', 'send', 'copyWords', 'sendWords'])(
  'counts %s for XP, the streak and its medal, but not for the level',
  (kind) => {
    expect(finishLesson({ kind, wrong: 1 })).toMatchObject({
      session: { kind, xp: 210 },
      progress: { level: 1, streak: 1 },
      best: { level: 1, kind, accuracy: 0.95 },
      standing: 'passed',
    });
  },
);

it('keeps the best result as the medal, and gives Practice none', () => {
  const kind = 'listen';
  const course = after(
    NO_COURSE,
    { kind, wrong: 4 },
    { kind, wrong: 9 },
    { kind, picked: ['K', 'M'] },
  );
  expect(bestAt(course, 1, kind)).toBe(0.8);
});

it.each([
  [[answer('PARIS'), answer('CQ DE K', 'CQDEM')], 9, 200],
  [[answer('PARIS', 'PRIS'), answer('MORSE', 'MORSES')], 8, 160],
  [[answer('PARIS'), answer('MORSE', 'KKKKKKKKKKKK')], 5, 100],
  [[answer('PARIS'), answer('MORSE', 'MORSE', { helped: true })], 10, 120],
])(
  'scores Words by edit distance, as a share of 200 XP (%#)',
  (answers, correct, xp) => {
    expect(finishLesson({ kind: 'copyWords', answers }).session).toMatchObject({
      prompts: 10,
      correct,
      xp,
    });
  },
);
