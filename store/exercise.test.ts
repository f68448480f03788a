import { COURSE_CHARACTERS, LEVELS } from '@/core/course/curriculum';
import { phaseOf, targetToken } from '@/core/exercise/state';
import { patternOf } from '@/core/morse/table';
import { endOf, patternSpans } from '@/core/morse/timing';
import { migrate } from '@/services/storage/database';
import { createSqlRepository } from '@/services/storage/sqlRepository';
import { seededRandom } from '@/test/random';
import { openSqlDatabase } from '@/test/sqlDatabase';

import { beginExercise, sendToExercise, useExerciseRun } from './exercise';
import { loadSaved, useSaved } from './saved';

it('takes a fallible learner through all 35 levels, and shows just what the file holds', async () => {
  const random = seededRandom(3);
  jest.spyOn(Math, 'random').mockImplementation(random);
  const database = await openSqlDatabase();
  await migrate(database);
  await loadSaved(createSqlRepository(database));
  const inHand = () => useExerciseRun.getState().exercise;
  const introduced = [];
  const outcomes = [];

  while (outcomes.at(-1)?.standing !== 'allUnlocked') {
    const { level } = useSaved.getState().course.progress;
    beginExercise(`lesson ${outcomes.length}`, { kind: 'lesson', level });
    sendToExercise({ type: 'resume' });
    while (phaseOf(inHand()) !== 'finished') {
      const token = targetToken(inHand());
      if (phaseOf(inHand()) === 'introduction') introduced.push(token);
      for (const span of patternSpans(
        random() < 0.1 ? '..--' : patternOf(token),
        80,
      )) {
        sendToExercise({ type: 'down', atMs: span.startMs });
        sendToExercise({ type: 'up', atMs: endOf(span) });
      }
      sendToExercise({ type: 'done' });
      sendToExercise({ type: 'next' });
    }
    await new Promise(setImmediate);
    expect(useExerciseRun.getState().save).toBe('saved');
    outcomes.push(useExerciseRun.getState().outcome);
  }

  const stored = await createSqlRepository(database).course();
  const passed = outcomes.filter(({ standing }) => standing !== 'failed');
  expect(passed.map(({ session }) => session.level)).toEqual(LEVELS);
  expect(outcomes.length).toBeGreaterThan(40);
  expect(introduced).toEqual(COURSE_CHARACTERS);
  expect(stored.stats.map(({ char }) => char)).toEqual(introduced.sort());
  expect(stored.progress).toMatchObject({
    level: 35,
    totalXp: outcomes.reduce((xp, { session }) => xp + session.xp, 0),
  });
  const unordered = (course) => ({
    ...course,
    stats: new Set(course.stats),
    bests: new Set(course.bests),
  });
  expect(unordered(useSaved.getState().course)).toEqual(unordered(stored));
  expect(
    await database.getAllAsync(
      'SELECT token, answered FROM Attempt ORDER BY sessionSeq, position',
      [],
    ),
  ).toEqual(
    outcomes.flatMap(({ attempts }) =>
      attempts.map(({ token, answered }) => ({ token, answered })),
    ),
  );
});
