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
import { LEAD_MS, TAIL_MS } from '@/core/tone/clips';

import {
  allAnswered,
  canJudge,
  phaseOf,
  playingMs,
  targetOf,
  targetToken,
  type Conditions,
  type Cue,
  type Exercise,
  type ExerciseEvent,
  type Pause,
} from './state';
import { closingSilenceMs } from './timeouts';
import { judgePattern, judgeText, type Verdict } from './verdict';

/** Well over the longest phrase. */
const LONGEST_TYPED = 20;

const UNANSWERED = {
  keyed: NOTHING_KEYED,
  keyedAlong: NOTHING_KEYED,
  verdict: null,
  cue: null,
  nextCue: null,
} as const;

const UNASKED = {
  ...UNANSWERED,
  typed: [],
  rightTries: 0,
  helped: false,
  touchedAtMs: null,
  disturbed: false,
} as const;

/** An exercise begins paused; resuming presents its first prompt. */
export function newExercise(
  setup: Pick<Exercise, 'form' | 'source' | 'toIntroduce'>,
): Exercise {
  return {
    ...setup,
    ...UNASKED,
    prompt: setup.source([]),
    answers: [],
    pause: 'start',
    shownAtMs: 0,
    askedAtMs: 0,
  };
}

function targetCue(exercise: Exercise): Cue {
  return { signs: targetOf(exercise), role: 'target' };
}

function startPrompt(
  exercise: Exercise,
  { nowMs, pace }: Conditions,
): Exercise {
  const cue = exercise.form.present === 'signal' ? targetCue(exercise) : null;
  const askedAtMs = nowMs + (cue ? playingMs(cue, pace) : 0);
  return { ...exercise, ...UNANSWERED, cue, shownAtMs: nowMs, askedAtMs };
}

function moveOn(exercise: Exercise, conditions: Conditions): Exercise {
  const { toIntroduce, source, answers } = exercise;
  const next = { ...exercise, ...UNASKED, toIntroduce: toIntroduce.slice(1) };
  if (allAnswered(exercise)) return next;
  const prompt = answers.length > 0 ? source(answers) : exercise.prompt;
  return startPrompt({ ...next, prompt }, conditions);
}

/** Plays what was missed, and on the pad what was tapped in its place. */
function requestCorrection(exercise: Exercise): Exercise {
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

function judgeAnswer(exercise: Exercise, conditions: Conditions): Exercise {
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

function takeKey(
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

function takeTyped(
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

/** The time of an answer still runs from the first hearing. */
function giveHelp(exercise: Exercise): Exercise {
  const phase = phaseOf(exercise);
  if (phase === 'verdict') return exercise;
  const cue = targetCue(exercise);
  return { ...exercise, ...UNANSWERED, cue, helped: phase === 'prompt' };
}

function endCue(exercise: Exercise, { nowMs }: Conditions): Exercise {
  const firstHearing = !exercise.helped && !exercise.verdict;
  const askedAtMs =
    firstHearing && exercise.touchedAtMs === null
      ? nowMs - TAIL_MS
      : exercise.askedAtMs;
  return { ...exercise, cue: null, askedAtMs };
}

function startPause(exercise: Exercise, pause: Pause): Exercise {
  if (exercise.pause && exercise.pause !== 'dialog') return exercise;
  const paused = {
    ...exercise,
    pause,
    disturbed: true,
    keyed: { ...exercise.keyed, downAtMs: null },
    keyedAlong: NOTHING_KEYED,
  };
  // Under a dialog the sound plays on, so there is nothing to make up for.
  return pause === 'dialog' ? paused : { ...paused, cue: null, nextCue: null };
}

function endPause(exercise: Exercise, conditions: Conditions): Exercise {
  if (!exercise.pause) return exercise;
  const next = { ...exercise, pause: null };
  if (exercise.pause === 'dialog') return next;
  return phaseOf(next) === 'verdict'
    ? requestCorrection(next)
    : startPrompt(next, conditions);
}

/** An event that does not apply returns the very same exercise. */
export function advance(
  exercise: Exercise,
  event: ExerciseEvent,
  conditions: Conditions,
): Exercise {
  const phase = phaseOf(exercise);
  if (phase === 'finished') return exercise;
  if ('cue' in event) {
    if (event.cue !== exercise.cue) return exercise;
    return event.type === 'played'
      ? endCue(exercise, conditions)
      : { ...exercise, cue: null, disturbed: true };
  }
  if (event.type === 'pause') return startPause(exercise, event.pause);
  const finishes = event.type === 'next' && allAnswered(exercise);
  if (exercise.pause && event.type !== 'resume' && !finishes) return exercise;
  switch (event.type) {
    case 'resume':
      return endPause(exercise, conditions);
    case 'type':
      return takeTyped(exercise, event.sign, conditions);
    case 'done':
      return canJudge(exercise) ? judgeAnswer(exercise, conditions) : exercise;
    case 'help':
      return giveHelp(exercise);
    case 'nextCue':
      return { ...exercise, cue: exercise.nextCue, nextCue: null };
    case 'skip':
      if (phase !== 'introduction') return exercise;
      return moveOn({ ...exercise, toIntroduce: [] }, conditions);
    case 'next':
      return phase === 'prompt' ? exercise : moveOn(exercise, conditions);
    default:
      if (exercise.form.respond === 'key')
        return takeKey(exercise, event, conditions);
      return event.type === 'backspace' && phase === 'prompt'
        ? { ...exercise, typed: exercise.typed.slice(0, -1) }
        : exercise;
  }
}
