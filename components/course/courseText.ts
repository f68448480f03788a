import type { TFunction } from 'i18next';

import { percentText } from '@/components/common/wording';
import { PASS_ACCURACY } from '@/core/course/scoring';
import type { Suggestion } from '@/core/course/suggestion';
import type { ExerciseKind } from '@/core/records/history';

const TOKENS_NAMED = 6;

export function exerciseName(
  t: TFunction<'course'>,
  {
    kind,
    level,
    practice,
  }: { kind: ExerciseKind; level: number; practice?: boolean },
): string {
  return t(practice ? 'inPractice' : 'atLevel', {
    kind: t(`kinds.${kind}`),
    level,
  });
}

export function suggestionReason(
  t: TFunction<'course'>,
  common: TFunction,
  { reason, tokens }: Suggestion,
): string {
  const some = tokens.slice(0, TOKENS_NAMED).join(' ');
  const more = tokens.length - TOKENS_NAMED;
  return t(`reasons.${reason}`, {
    tokens: more > 0 ? t('andMore', { some, count: more }) : some,
    count: tokens.length,
    pass: percentText(common, PASS_ACCURACY),
  });
}
