import type { TFunction } from 'i18next';

import { marksOf, patternOf, type Token } from '@/core/morse/table';

/** A character's pattern in words, for screen readers. */
export function spokenPattern(t: TFunction, char: Token): string {
  return marksOf(patternOf(char))
    .map((mark) => t(mark === '.' ? 'dot' : 'dash'))
    .join(' ');
}

export function percentText(t: TFunction, share: number): string {
  return t('percent', { percent: Math.round(100 * share) });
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
