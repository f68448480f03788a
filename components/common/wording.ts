import type { TFunction } from 'i18next';

import {
  isProsignName,
  isPunctuation,
  marksOf,
  patternOf,
  type ProsignName,
  type Punctuation,
  type Token,
} from '@/core/morse/table';

// prettier-ignore
const PUNCTUATION_NAMES = {
  '.': 'fullStop', ',': 'comma', ':': 'colon', '?': 'question',
  "'": 'apostrophe', '-': 'hyphen', '/': 'slash', '(': 'open', ')': 'close',
  '"': 'quote', '=': 'equals', '+': 'plus', '@': 'at', '!': 'exclamation',
} as const satisfies Record<Punctuation, string>;

/** A token's name, since screen readers pass over bare punctuation. */
export function spokenToken(t: TFunction, token: Token | ProsignName): string {
  if (isProsignName(token)) {
    return t('prosign', { ns: 'chart', letters: token.slice(1, -1) });
  }
  return isPunctuation(token)
    ? t(`punctuationNames.${PUNCTUATION_NAMES[token]}`, { ns: 'chart' })
    : token;
}

/** A character's pattern in words, for screen readers. */
export function spokenPattern(t: TFunction, char: Token): string {
  return marksOf(patternOf(char))
    .map((mark) => t(mark === '.' ? 'dot' : 'dash'))
    .join(' ');
}

/** In binary, 100 × 0.29 falls just short of 29. */
const ROUNDING_SLACK = 1e-9;

/** Rounds down, so that a score under the pass mark never reads as the mark. */
export function percentText(t: TFunction, share: number): string {
  return t('percent', { percent: Math.floor(100 * share + ROUNDING_SLACK) });
}

/** Kept, because making one takes milliseconds and i18next makes one a date. */
let dateFormat: Intl.DateTimeFormat | undefined;

export function whenText(t: TFunction, storedDate: string): string {
  const date = new Date(storedDate);
  if (Number.isNaN(date.getTime())) return t('unknownDate');
  dateFormat ??= new Intl.DateTimeFormat(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return dateFormat.format(date);
}
