import type { Token } from '@/core/morse/table';
import type { ExerciseKind, Session, Skill } from '@/core/records/history';

import type { LocalDate } from './calendar';
import { bestAt, type Course } from './course';
import {
  CHALLENGE_EVERY,
  charactersAt,
  introducedAt,
  LAST_LEVEL,
} from './curriculum';
import {
  ANSWERS_TO_BE_FAMILIAR,
  isDue,
  leftToMaster,
  masteryOf,
  statsIn,
  type Mastery,
} from './mastery';
import type { Plan } from './plan';
import { passes } from './scoring';

type Reason =
  | 'meet'
  | 'pass'
  | 'unread'
  | 'weak'
  | 'due'
  | 'notStrong'
  | 'unfamiliar'
  | 'unsent'
  | 'challenge'
  | 'words'
  | 'speed'
  | 'fist';

export interface Suggestion {
  readonly plan: Plan;
  readonly reason: Reason;
  /** The characters that the reason speaks of. */
  readonly tokens: readonly Token[];
}

/** How many characters make an exercise worth its twenty prompts. */
const WORTH_IT = { due: 5, weak: 3, unsent: 3 } as const;

/** After this many at one level, a stubborn character or two can come along. */
const LISTENS_A_LEVEL = 2;

export function allUnlocked(course: Course): boolean {
  return passes(bestAt(course, LAST_LEVEL, 'lesson'));
}

function sinceLastLesson({ sessions }: Course): readonly Session[] {
  const lesson = sessions.findIndex(({ kind }) => kind === 'lesson');
  return lesson < 0 ? sessions : sessions.slice(0, lesson);
}

/** The one thing to do next. Reading comes first, and a new character last. */
export function suggest(course: Course, today: LocalDate): Suggestion {
  const { level } = course.progress;
  const begun = bestAt(course, level, 'lesson') !== null;
  const lesson: Suggestion = {
    plan: { kind: 'lesson', level },
    reason: begun ? 'pass' : 'meet',
    tokens: introducedAt(level),
  };
  // The last level whose character has been introduced.
  const met = begun ? level : level - 1;
  if (met === 0) return lesson;

  const known = charactersAt(met);
  const those = (skill: Skill, mastery: Mastery): Token[] => {
    const stats = statsIn(course.stats, skill);
    return known.filter((token) => masteryOf(stats.get(token)) === mastery);
  };
  /** A step for these characters, if there are enough of them. */
  const step = (
    kind: ExerciseKind,
    reason: Reason,
    tokens: readonly Token[],
    fewest = 1,
  ): Suggestion | false =>
    tokens.length >= Math.min(fewest, known.length) && {
      plan: { kind, level: met },
      reason,
      tokens,
    };
  const words = (kind: ExerciseKind, reason: Reason, at = met): Suggestion => ({
    plan: { kind, level: at },
    reason,
    tokens: [],
  });
  const lately = sinceLastLesson(course);
  const count = (kind: ExerciseKind, among: readonly Session[]): number =>
    among.filter((session) => session.kind === kind).length;

  const reading = statsIn(course.stats, 'read');
  const due = known.filter((token) => isDue(reading.get(token), today));
  const persisted = count('listen', lately) >= LISTENS_A_LEVEL;
  const listening =
    step('listen', 'unread', those('read', 'new')) ||
    step(
      'listen',
      'weak',
      those('read', 'weak'),
      persisted ? WORTH_IT.weak : 1,
    ) ||
    step('listen', 'due', due, WORTH_IT.due);
  if (listening) return listening;

  const challenge = met - (met % CHALLENGE_EVERY);
  const copying =
    challenge > 0 &&
    (bestAt(course, challenge, 'copyWords') === null
      ? words('copyWords', 'challenge', challenge)
      : count('copyWords', course.sessions) === 0 &&
        words('copyWords', 'words'));
  if (!allUnlocked(course)) {
    return (
      step('send', 'unsent', those('send', 'new'), WORTH_IT.unsent) ||
      copying ||
      lesson
    );
  }

  const rare = known.filter(
    (token) => (reading.get(token)?.attempts ?? 0) < ANSWERS_TO_BE_FAMILIAR,
  );
  const sending =
    step('send', 'unsent', leftToMaster(course.stats, 'send')) ||
    words('sendWords', 'fist');
  return (
    copying ||
    step('listen', 'notStrong', leftToMaster(course.stats, 'read')) ||
    step('listen', 'unfamiliar', rare) ||
    (lately.at(0)?.kind === 'copyWords' ? sending : words('copyWords', 'speed'))
  );
}
