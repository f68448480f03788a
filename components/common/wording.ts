import type { TFunction } from 'i18next';

import { marksOf, patternOf } from '@/core/morse/table';

/** A character's pattern in words, for screen readers. */
export function spokenPattern(t: TFunction, char: string): string {
  return marksOf(patternOf(char))
    .map((mark) => t(mark === '.' ? 'dot' : 'dash'))
    .join(' ');
}

export function whenText(t: TFunction, storedDate: string): string {
  const date = new Date(storedDate);
  return Number.isNaN(date.getTime()) ? t('unknownDate') : t('when', { date });
}
