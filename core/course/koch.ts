import { isToken, type Token } from '@/core/morse/table';

const KOCH_ORDER = 'KMRSUAPTLOWINJEF0YVG5Q9ZH38B427C1D6X';

const COURSE: readonly Token[] = [...KOCH_ORDER].filter(isToken);

export const LAST_LEVEL = COURSE.length - 1;

export function charactersAt(level: number): Token[] {
  return COURSE.slice(0, level + 1);
}

export function newestAt(level: number): Token {
  return COURSE[level];
}

/** The characters that a level adds: two at level 1, then one. */
export function introducedAt(level: number): Token[] {
  return level === 1 ? charactersAt(1) : [newestAt(level)];
}
