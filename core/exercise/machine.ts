import { NOTHING_KEYED } from '@/core/keying/keyedAnswer';
import { TAIL_MS } from '@/core/tone/clips';

import {
  judgeAnswer,
  requestCorrection,
  takeKey,
  takeTyped,
} from './answering';
import {
  allAnswered,
  canJudge,
  phaseOf,
  playingMs,
  targetCue,
  type Conditions,
  type Exercise,
  type ExerciseEvent,
  type Pause,
} from './state';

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
    case 'limitsChanged':
      return phase === 'introduction' && exercise.verdict?.right === false
        ? judgeAnswer(exercise, conditions)
        : exercise;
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
