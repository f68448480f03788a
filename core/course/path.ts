import type { ExerciseKind } from '@/core/records/history';

import { bestAt, type Course } from './course';
import { CHALLENGE_EVERY, LEVELS } from './curriculum';
import { passes } from './scoring';

/** A card of the path: a level, or the Words challenge that follows it. */
export interface Stop {
  readonly level: number;
  readonly challenge: boolean;
  /** One for each of its medals. */
  readonly kinds: readonly ExerciseKind[];
}

export const PATH: readonly Stop[] = LEVELS.flatMap((level): Stop[] => {
  const stop: Stop = {
    level,
    challenge: false,
    kinds: ['lesson', 'listen', 'send'],
  };
  return level % CHALLENGE_EVERY === 0
    ? [stop, { level, challenge: true, kinds: ['copyWords'] }]
    : [stop];
});

/** For each medal of a stop, whether it is gold. */
export function goldAt(course: Course, { level, kinds }: Stop): boolean[] {
  return kinds.map((kind) => passes(bestAt(course, level, kind)));
}
