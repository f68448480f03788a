import type { KeyEvent } from '@/core/keying/events';
import {
  answerPattern,
  answerSigns,
  NOTHING_KEYED,
  stepKeyedAnswer,
  type AnswerEdit,
} from '@/core/keying/keyedAnswer';
import type { Sendable } from '@/core/morse/signs';
import { endOf } from '@/core/morse/timing';
import { LEAD_MS } from '@/core/tone/clips';

import {
  canJudge,
  phaseOf,
  targetCue,
  targetToken,
  type Conditions,
  type Cue,
  type Exercise,
} from './state';
import { closingSilenceMs } from './timeouts';
import { judgePattern, judgeText, type Verdict } from './verdict';

/** Well over the longest phrase. */
const LONGEST_TYPED = 20;

/** Plays what was missed, and on the pad what was tapped in its place. */
export function requestCorrection(exercise: Exercise): Exercise {
  const { form, verdict, typed } = exercise;
  if (verdict?.right) return { ...exercise, cue: null };
  const compares = form.respond === 'pad' && form.unit === 'character';
  const nextCue: Cue | null = compares ? { signs: typed, role: 'given' } : null;
  return { ...exercise, cue: targetCue(exercise), nextCue };
}

function verdictOn(exercise: Exercise, { limits }: Conditions): Verdict {
  const { form, prompt, keyed, typed } = exercise;
  if (form.respond === 'pad') return judgeText(prompt.target, typed);
  return form.unit === 'word'
    ? judgeText(prompt.target, answerSigns(keyed, limits))
    : judgePattern(targetToken(exercise), answerPattern(keyed, limits));
}

export function judgeAnswer(
  exercise: Exercise,
  conditions: Conditions,
): Exercise {
  const { form, helped, askedAtMs, touchedAtMs, disturbed } = exercise;
  const verdict = verdictOn(exercise, conditions);
  if (phaseOf(exercise) === 'introduction') {
    const rightTries = exercise.rightTries + Number(verdict.right);
    return { ...exercise, verdict, rightTries };
  }
  const timed =
    form.unit === 'character' && !disturbed && !conditions.screenReader;
  const answerMs =
    timed && touchedAtMs !== null
      ? Math.max(0, Math.round(touchedAtMs - askedAtMs))
      : null;
  const answers = [
    ...exercise.answers,
    { columns: verdict.columns, helped, answerMs },
  ];
  return requestCorrection({ ...exercise, verdict, answers });
}

/** The timestamps decide where an answer ends, even when the timer runs late. */
function comesTooLate(
  exercise: Exercise,
  atMs: number,
  { limits }: Conditions,
): boolean {
  const { keyed, disturbed } = exercise;
  const last = keyed.presses.at(-1);
  if (!last || keyed.untimed || disturbed || !canJudge(exercise)) return false;
  return atMs - endOf(last) >= closingSilenceMs(exercise, limits);
}

export function takeKey(
  exercise: Exercise,
  event: KeyEvent | AnswerEdit,
  conditions: Conditions,
): Exercise {
  const { nowMs, limits } = conditions;
  if (event.type === 'down' && comesTooLate(exercise, event.atMs, conditions)) {
    return takeKey(judgeAnswer(exercise, conditions), event, conditions);
  }
  if (phaseOf(exercise) === 'verdict') {
    const keyedAlong = stepKeyedAnswer(exercise.keyedAlong, event, limits);
    return { ...exercise, keyedAlong };
  }
  // Only what the buttons put in can be taken back: a press was the answer.
  if (event.type === 'backspace' && !exercise.keyed.untimed) return exercise;
  // In an introduction, keying after a verdict starts a fresh try.
  const open = exercise.verdict ? NOTHING_KEYED : exercise.keyed;
  const keyed = stepKeyedAnswer(open, event, limits);
  if (keyed === open) return exercise;
  const touchedAtMs = exercise.touchedAtMs ?? nowMs;
  return { ...exercise, keyed, touchedAtMs, verdict: null };
}

export function takeTyped(
  exercise: Exercise,
  sign: Sendable,
  conditions: Conditions,
): Exercise {
  const { form, typed, verdict, shownAtMs } = exercise;
  const { nowMs } = conditions;
  if (form.respond !== 'pad' || verdict) return exercise;
  const needless = sign === ' ' && (typed.at(-1) ?? ' ') === ' ';
  if (needless || typed.length === LONGEST_TYPED) return exercise;
  // Before anything has sounded, a tap is left over from the last answer.
  if (nowMs - shownAtMs < LEAD_MS) return exercise;
  const next = { ...exercise, typed: [...typed, sign], touchedAtMs: nowMs };
  return form.unit === 'word' ? next : judgeAnswer(next, conditions);
}
