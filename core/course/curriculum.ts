import type { Token } from '@/core/morse/table';

/**
 * What each level adds, in Koch order. A level's number is its id in stored
 * progress, so an entry is never renumbered or given other characters.
 */
// prettier-ignore
const ADDED_AT: Readonly<Record<number, readonly Token[]>> = {
  1: ['K', 'M'], 2: ['R'], 3: ['S'], 4: ['U'], 5: ['A'],
  6: ['P'], 7: ['T'], 8: ['L'], 9: ['O'], 10: ['W'],
  11: ['I'], 12: ['N'], 13: ['J'], 14: ['E'], 15: ['F'],
  16: ['0'], 17: ['Y'], 18: ['V'], 19: ['G'], 20: ['5'],
  21: ['Q'], 22: ['9'], 23: ['Z'], 24: ['H'], 25: ['3'],
  26: ['8'], 27: ['B'], 28: ['4'], 29: ['2'], 30: ['7'],
  31: ['C'], 32: ['1'], 33: ['D'], 34: ['6'], 35: ['X'],
};

export const LEVELS: readonly number[] = Object.keys(ADDED_AT).map(Number);

export const LAST_LEVEL = LEVELS.length;

/** A Words challenge follows every level that this divides. */
export const CHALLENGE_EVERY = 5;

export function introducedAt(level: number): readonly Token[] {
  return ADDED_AT[level];
}

export function charactersAt(level: number): Token[] {
  return LEVELS.slice(0, level).flatMap(introducedAt);
}

export function newestAt(level: number): Token {
  const added = introducedAt(level);
  return added[added.length - 1];
}

export const COURSE_CHARACTERS: readonly Token[] = charactersAt(LAST_LEVEL);
