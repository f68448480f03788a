import { isCharacter } from '@/core/morse/table';

const KOCH_ORDER = 'KMRSUAPTLOWI.NJEF0YV,G5/Q9ZH38B?427C1D6X';

const COURSE: readonly string[] = [...KOCH_ORDER].filter(isCharacter);

export const LAST_LEVEL = COURSE.length - 1;

export function charactersAt(level: number): string[] {
  return COURSE.slice(0, level + 1);
}

export function newestAt(level: number): string {
  return COURSE[level];
}

/** The characters that a level adds: two at level 1, then one. */
export function introducedAt(level: number): string[] {
  return level === 1 ? charactersAt(1) : [newestAt(level)];
}
