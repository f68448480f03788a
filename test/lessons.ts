import { outcomeOf } from '@/core/course/outcome';
import { NO_PROGRESS } from '@/core/records/progress';

/** Twenty answers to K and M in turn, the first `wrong` of them missed. */
export const answersWith = (wrong = 0) =>
  Array.from({ length: 20 }, (_, index) => ({
    char: 'KM'[index % 2],
    right: index >= wrong,
    replayed: false,
  }));

export function finishLesson({
  wrong = 0,
  before = {},
  stats = [],
  ...lesson
} = {}) {
  const progress = { ...NO_PROGRESS, ...before };
  const noon = new Date(2027, 0, 6, 12);
  return outcomeOf(
    {
      id: 'one',
      startedAt: noon,
      endedAt: noon,
      level: progress.level,
      answers: answersWith(wrong),
      ...lesson,
    },
    progress,
    stats,
  );
}
