import { answerPattern, answerSigns } from '@/core/keying/keyedAnswer';
import type { KeyLimits } from '@/core/keying/limits';
import { patternOf } from '@/core/morse/table';

import {
  canJudge,
  isSelfPaced,
  phaseOf,
  playingMs,
  targetToken,
  type Conditions,
  type Exercise,
  type ExerciseEvent,
} from './state';
import { withoutSpaces } from './verdict';

/** The silence that ends a keyed answer. */
const SILENCE_MS = {
  answer: 1500,
  /** With letters still to come, the learner may be recalling the next. */
  unfinishedWord: 5000,
  /** Tries in an introduction follow each other closely. */
  try: 700,
} as const;

/** How long a verdict stays, once its sounds have ended and the key is still. */
const VERDICT_MS = {
  key: { right: 800, wrong: 1800 },
  pad: { right: 300, wrong: 1000 },
  word: { right: 1200, wrong: 3000 },
  withMeaning: { right: 3000, wrong: 4000 },
} as const;

const BETWEEN_CUES_MS = 400;
/** A sound that has not reported its end this long after it was due never will. */
const STALLED_AFTER_MS = 2000;

export function closingSilenceMs(
  exercise: Exercise,
  limits: KeyLimits,
): number {
  const { form, keyed, prompt } = exercise;
  if (phaseOf(exercise) === 'introduction') {
    const whole =
      answerPattern(keyed, limits) === patternOf(targetToken(exercise));
    return Math.max(limits.letterFromMs, whole ? 0 : SILENCE_MS.try);
  }
  const unfinished =
    form.unit === 'word' &&
    withoutSpaces(answerSigns(keyed, limits)).length <
      withoutSpaces(prompt.target).length;
  return Math.max(
    limits.letterFromMs,
    SILENCE_MS[unfinished ? 'unfinishedWord' : 'answer'],
  );
}

function verdictMs({ form, prompt, verdict }: Exercise): number {
  const words = prompt.meaning ? 'withMeaning' : 'word';
  const shown = VERDICT_MS[form.unit === 'word' ? words : form.respond];
  return verdict?.right ? shown.right : shown.wrong;
}

/** What happens by itself if nothing else does, and after how long. */
export function timeoutOf(
  exercise: Exercise,
  { limits, pace, screenReader }: Conditions,
): { readonly afterMs: number; readonly event: ExerciseEvent } | null {
  const { form, keyed, keyedAlong, cue, nextCue, pause } = exercise;
  if (pause) return null;
  if (form.respond === 'key' && !keyed.untimed && canJudge(exercise)) {
    return {
      afterMs: closingSilenceMs(exercise, limits),
      event: { type: 'done' },
    };
  }
  if (cue) {
    const afterMs = playingMs(cue, pace) + STALLED_AFTER_MS;
    return { afterMs, event: { type: 'stalled', cue } };
  }
  if (nextCue) return { afterMs: BETWEEN_CUES_MS, event: { type: 'nextCue' } };
  const movesOn =
    phaseOf(exercise) === 'verdict' &&
    keyedAlong.downAtMs === null &&
    !isSelfPaced(exercise, screenReader);
  return movesOn
    ? { afterMs: verdictMs(exercise), event: { type: 'next' } }
    : null;
}
