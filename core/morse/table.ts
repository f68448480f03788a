export type MorseMark = '.' | '-';

/** What a pattern that is not in the table reads as. */
export const UNKNOWN = '?';

/** Letters, then digits. */
export const CHARACTERS: readonly string[] = [
  ...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789',
];

// prettier-ignore
const PATTERNS: Readonly<Record<string, string>> = {
  A: '.-', B: '-...', C: '-.-.', D: '-..', E: '.', F: '..-.', G: '--.',
  H: '....', I: '..', J: '.---', K: '-.-', L: '.-..', M: '--', N: '-.',
  O: '---', P: '.--.', Q: '--.-', R: '.-.', S: '...', T: '-', U: '..-',
  V: '...-', W: '.--', X: '-..-', Y: '-.--', Z: '--..',
  0: '-----', 1: '.----', 2: '..---', 3: '...--', 4: '....-',
  5: '.....', 6: '-....', 7: '--...', 8: '---..', 9: '----.',
};

const BY_PATTERN = new Map(CHARACTERS.map((char) => [PATTERNS[char], char]));

export function isCharacter(text: string): boolean {
  return CHARACTERS.includes(text);
}

/** `char` must be one of CHARACTERS. */
export function patternOf(char: string): string {
  return PATTERNS[char];
}

export function charOf(pattern: string): string {
  return BY_PATTERN.get(pattern) ?? UNKNOWN;
}

export function marksOf(pattern: string): MorseMark[] {
  return [...pattern] as MorseMark[];
}
