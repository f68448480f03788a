import { currentChar, phaseOf } from '@/core/course/lesson';
import { DIGITS, LETTERS, patternOf } from '@/core/morse/table';
import { endOf, patternSpans } from '@/core/morse/timing';
import { migrate } from '@/services/storage/database';
import { createSqlRepository } from '@/services/storage/sqlRepository';
import { seededRandom } from '@/test/random';
import { openSqlDatabase } from '@/test/sqlDatabase';

import { beginLesson, sendToLesson, useLessonRun } from './lesson';
import { loadSaved, useSaved } from './saved';

it('takes a fallible learner through all 35 levels and all 36 characters', async () => {
  const random = seededRandom(3);
  jest.spyOn(Math, 'random').mockImplementation(random);
  const database = await openSqlDatabase();
  await migrate(database);
  await loadSaved(createSqlRepository(database));
  const introduced = [];
  const outcomes = [];

  while (outcomes.at(-1)?.standing !== 'courseComplete') {
    beginLesson(
      `lesson ${outcomes.length}`,
      useSaved.getState().course.progress.level,
    );
    sendToLesson({ type: 'resume' });
    for (
      let run = useLessonRun.getState();
      phaseOf(run.lesson) !== 'finished';
      run = useLessonRun.getState()
    ) {
      const char = currentChar(run.lesson);
      if (phaseOf(run.lesson) === 'introduction') introduced.push(char);
      for (const span of patternSpans(
        random() < 0.1 ? '..--' : patternOf(char),
        80,
      )) {
        sendToLesson({ type: 'down', atMs: span.startMs });
        sendToLesson({ type: 'up', atMs: endOf(span) });
      }
      sendToLesson({ type: 'done' });
      sendToLesson({ type: 'next' });
    }
    await new Promise(setImmediate);
    expect(useLessonRun.getState().save).toBe('saved');
    outcomes.push(useLessonRun.getState().outcome);
  }

  const { progress, stats } = await createSqlRepository(database).course();
  const passed = outcomes.filter(({ standing }) => standing !== 'failed');
  expect(passed.map(({ session }) => session.level)).toEqual(
    Array.from({ length: 35 }, (_, i) => i + 1),
  );
  expect(outcomes.length).toBeGreaterThan(40);
  expect(introduced.sort()).toEqual([...LETTERS, ...DIGITS].sort());
  expect(stats.map(({ char }) => char)).toEqual(introduced);
  expect(progress).toMatchObject({
    level: 35,
    totalXp: outcomes.reduce((xp, { session }) => xp + session.xp, 0),
  });
});
