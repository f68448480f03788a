import type { TFunction } from 'i18next';

import { spokenPattern, spokenToken } from '@/components/common/wording';
import {
  isSelfPaced,
  phaseOf,
  targetOf,
  targetToken,
  type Exercise,
} from '@/core/exercise/state';
import type { Verdict } from '@/core/exercise/verdict';
import type { Sign } from '@/core/morse/signs';

/** Why a keyed character was wrong, in a sentence or two. Empty if it was right. */
export function reasonText(
  t: TFunction<'exercise'>,
  { mistake, columns: [{ given }] }: Verdict,
): string {
  if (!mistake) return '';
  const cause =
    mistake.kind === 'count'
      ? t('mistakes.count', { count: mistake.wanted, keyed: mistake.keyed })
      : t(`mistakes.${mistake.kind}`, { press: mistake.press });
  return given ? `${t('keyedInstead', { char: given })} ${cause}` : cause;
}

export function meaningText(
  t: TFunction<'exercise'>,
  { prompt: { meaning } }: Exercise,
): string {
  return meaning
    ? t(`meanings.${meaning.phrase}`, { detail: meaning.detail })
    : '';
}

/** Letter by letter, or a screen reader would pronounce a group as a word. */
export function spelledOut(
  t: TFunction<'exercise'>,
  common: TFunction,
  signs: readonly Sign[],
): string {
  const names = signs.map((sign) => {
    if (sign === null) return t('unknownPattern');
    return sign === ' ' ? ',' : spokenToken(common, sign);
  });
  return names.join(' ') || t('nothing');
}

function spokenVerdict(
  t: TFunction<'exercise'>,
  common: TFunction,
  exercise: Exercise,
  verdict: Verdict,
): string {
  const char = spelledOut(t, common, targetOf(exercise));
  const given = verdict.columns.flatMap((column) =>
    column.given === undefined ? [] : [column.given],
  );
  const answer =
    reasonText(t, verdict) ||
    t('spokenAnswer', { text: spelledOut(t, common, given) });
  return [
    `${t(verdict.right ? 'right' : 'wrong')}.`,
    exercise.form.unit === 'word'
      ? `${char}.`
      : t('spokenCharacter', {
          char,
          pattern: spokenPattern(common, targetToken(exercise)),
        }),
    !verdict.right && answer,
    meaningText(t, exercise),
  ]
    .filter(Boolean)
    .join(' ');
}

/** What a screen reader is to say now. It never speaks over a signal. */
export function spokenState(
  t: TFunction<'exercise'>,
  common: TFunction,
  exercise: Exercise,
  screenReader: boolean,
): string | null {
  const { form, prompt, verdict, cue, nextCue } = exercise;
  if (cue || nextCue) return null;
  if (verdict && isSelfPaced(exercise, screenReader)) {
    return spokenVerdict(t, common, exercise, verdict);
  }
  return form.present === 'text' && phaseOf(exercise) === 'prompt'
    ? t('spokenPrompt', { text: spelledOut(t, common, prompt.target) })
    : null;
}
