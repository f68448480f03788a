export type MorseMark = '.' | '-';

// prettier-ignore
const LETTER_PATTERNS = {
  A: '.-', B: '-...', C: '-.-.', D: '-..', E: '.', F: '..-.', G: '--.',
  H: '....', I: '..', J: '.---', K: '-.-', L: '.-..', M: '--', N: '-.',
  O: '---', P: '.--.', Q: '--.-', R: '.-.', S: '...', T: '-', U: '..-',
  V: '...-', W: '.--', X: '-..-', Y: '-.--', Z: '--..',
} as const;

// prettier-ignore
const DIGIT_PATTERNS = {
  '0': '-----', '1': '.----', '2': '..---', '3': '...--', '4': '....-',
  '5': '.....', '6': '-....', '7': '--...', '8': '---..', '9': '----.',
} as const;

// prettier-ignore
const PUNCTUATION_PATTERNS = {
  '.': '.-.-.-', ',': '--..--', ':': '---...', '?': '..--..', "'": '.----.',
  '-': '-....-', '/': '-..-.', '(': '-.--.', ')': '-.--.-', '"': '.-..-.',
  '=': '-...-', '+': '.-.-.', '@': '.--.-.', '!': '-.-.--',
} as const;

// prettier-ignore
const PROSIGN_PATTERNS = {
  '<SK>': '...-.-', '<SOS>': '...---...', '<KA>': '-.-.-', '<AS>': '.-...',
  '<SN>': '...-.', '<BK>': '-...-.-',
} as const;

/** Prosigns that share a punctuation mark's pattern, and are printed as it. */
const PROSIGN_ALIASES = { '<AR>': '+', '<BT>': '=', '<KN>': '(' } as const;

const PATTERNS = {
  ...LETTER_PATTERNS,
  ...DIGIT_PATTERNS,
  ...PUNCTUATION_PATTERNS,
  ...PROSIGN_PATTERNS,
};

/** An entry of the table, as it is printed. A prosign is one token. */
export type Token = keyof typeof PATTERNS;

export type Punctuation = keyof typeof PUNCTUATION_PATTERNS;

/** A prosign as it is typed. */
export type ProsignName =
  keyof typeof PROSIGN_PATTERNS | keyof typeof PROSIGN_ALIASES;

export const LETTERS = Object.keys(LETTER_PATTERNS) as readonly Token[];
export const DIGITS = Object.keys(DIGIT_PATTERNS) as readonly Token[];
export const PUNCTUATION = Object.keys(
  PUNCTUATION_PATTERNS,
) as readonly Token[];
export const PROSIGNS = Object.keys(PROSIGN_PATTERNS) as readonly Token[];
export const PROSIGN_NAMES = [
  ...PROSIGNS,
  ...Object.keys(PROSIGN_ALIASES),
] as readonly ProsignName[];

export const TOKENS: readonly Token[] = [
  ...LETTERS,
  ...DIGITS,
  ...PUNCTUATION,
  ...PROSIGNS,
];

const BY_PATTERN = new Map(TOKENS.map((token) => [patternOf(token), token]));

export function isToken(text: string): text is Token {
  return Object.hasOwn(PATTERNS, text);
}

export function isPunctuation(token: Token): token is Punctuation {
  return Object.hasOwn(PUNCTUATION_PATTERNS, token);
}

export function isProsignName(text: string): text is ProsignName {
  return PROSIGN_NAMES.includes(text as ProsignName);
}

export function prosignNamed(name: ProsignName): Token {
  return isToken(name) ? name : PROSIGN_ALIASES[name];
}

export function patternOf(token: Token): string {
  return PATTERNS[token];
}

/** Null for a pattern that is not in the table. */
export function tokenOf(pattern: string): Token | null {
  return BY_PATTERN.get(pattern) ?? null;
}

export function marksOf(pattern: string): MorseMark[] {
  return [...pattern] as MorseMark[];
}
