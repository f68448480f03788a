import { courseAfter, NO_COURSE } from '@/core/course/course';
import { outcomeOf } from '@/core/course/outcome';
import { judgeText } from '@/core/exercise/verdict';
import { signsOf } from '@/core/morse/signs';

export const NOON = new Date(2027, 0, 6, 12);

export const answer = (wanted, given = wanted, more = {}) => ({
  columns: judgeText(signsOf(wanted), signsOf(given)).columns,
  helped: false,
  answerMs: 600,
  ...more,
});

/** Twenty answers to K and M in turn, the first `wrong` of them given as E. */
export const answersWith = (wrong = 0) =>
  Array.from({ length: 20 }, (_, index) =>
    answer('KM'[index % 2], index < wrong ? 'E' : 'KM'[index % 2]),
  );

/** The outcome of an exercise, which is a Lesson unless `kind` says otherwise. */
export function finishLesson({
  wrong = 0,
  course = NO_COURSE,
  before = {},
  kind = 'lesson',
  level = before.level ?? course.progress.level,
  picked = undefined,
  ...played
} = {}) {
  return outcomeOf(
    {
      id: 'one',
      plan: { kind, level, picked },
      startedAt: NOON,
      endedAt: NOON,
      overallWpm: 8,
      answers: answersWith(wrong),
      ...played,
    },
    { ...course, progress: { ...course.progress, ...before } },
  );
}

let sessions = 0;

/** The course after these exercises, each given as for `finishLesson`. */
export const after = (start, ...exercises) =>
  exercises.reduce(
    (course, played) =>
      courseAfter(
        course,
        finishLesson({ id: `${sessions++}`, course, ...played }),
      ),
    start,
  );

/** Each of these characters answered right, `times` times. */
export const allRight = (kind, tokens, times = 10, more = {}) => ({
  kind,
  answers: [...tokens].flatMap((token) =>
    Array(times).fill(answer(token, token, more)),
  ),
});
