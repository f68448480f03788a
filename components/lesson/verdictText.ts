import type { TFunction } from 'i18next';

import { spokenPattern } from '@/components/common/wording';
import type { Verdict } from '@/core/course/verdict';

/** Why an answer was wrong, in a sentence or two. Empty if it was right. */
export function reasonText(
  t: TFunction<'lesson'>,
  { mistake, keyedInstead }: Verdict,
): string {
  if (!mistake) return '';
  const cause =
    mistake.kind === 'count'
      ? t('mistakes.count', { count: mistake.wanted, keyed: mistake.keyed })
      : t(`mistakes.${mistake.kind}`, { press: mistake.press });
  return keyedInstead
    ? `${t('keyedInstead', { char: keyedInstead })} ${cause}`
    : cause;
}

export function spokenVerdict(
  t: TFunction<'lesson'>,
  common: TFunction,
  verdict: Verdict,
): string {
  return t('spokenVerdict', {
    outcome: t(verdict.mistake ? 'wrong' : 'right'),
    char: verdict.char,
    pattern: spokenPattern(common, verdict.char),
    reason: reasonText(t, verdict),
  });
}
