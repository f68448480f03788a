import type { Form } from '@/core/course/plan';
import type { Answer } from '@/core/course/scoring';
import type { KeyEvent } from '@/core/keying/events';
import type { AnswerEdit, KeyedAnswer } from '@/core/keying/keyedAnswer';
import type { KeyLimits } from '@/core/keying/limits';
import type { Sendable } from '@/core/morse/signs';
import type { Token } from '@/core/morse/table';
import { lengthOf, messageSpans, type Pace } from '@/core/morse/timing';
import type { PromptSource } from '@/core/prompts/sources';
import type { Prompt } from '@/core/prompts/words';
import { LEAD_MS } from '@/core/tone/clips';

import type { Verdict } from './verdict';

/** Something to be played. Each playing is a new object. */
export interface Cue {
  readonly signs: readonly Sendable[];
  /** `given` is the character that was tapped in place of the target. */
  readonly role: 'target' | 'given';
}

/**
 * A dialog leaves the exercise as it stands. A call or the background takes the
 * sound away, so the prompt starts again.
 */
export type Pause = 'dialog' | 'interruption';

export interface Exercise {
  readonly form: Form;
  readonly source: PromptSource;
  /** The characters still to be introduced. The first is on screen. */
  readonly toIntroduce: readonly Token[];
  /** How often that one has been keyed right. */
  readonly rightTries: number;
  /** The scored prompt that is being asked or judged, or that comes first. */
  readonly prompt: Prompt;
  readonly answers: readonly Answer[];
  readonly keyed: KeyedAnswer;
  readonly typed: readonly Sendable[];
  readonly helped: boolean;
  readonly verdict: Verdict | null;
  /** What is keyed during a verdict, which belongs to no answer. */
  readonly keyedAlong: KeyedAnswer;
  readonly cue: Cue | null;
  readonly nextCue: Cue | null;
  readonly pause: Pause | 'start' | null;
  readonly shownAtMs: number;
  /** When the prompt's first playing ended, or its text appeared. */
  readonly askedAtMs: number;
  readonly touchedAtMs: number | null;
  /** The prompt was paused or its sound stalled, so its times mean nothing. */
  readonly disturbed: boolean;
}

export type ExerciseEvent =
  | KeyEvent
  | AnswerEdit
  | { readonly type: 'type'; readonly sign: Sendable }
  | { readonly type: 'pause'; readonly pause: Pause }
  | { readonly type: 'played' | 'stalled'; readonly cue: Cue }
  | {
      readonly type:
        | 'done'
        /** Replay, or Show me. */
        | 'help'
        | 'nextCue'
        /** Gives a wrong try in an introduction another look. */
        | 'limitsChanged'
        /** Go on from an introduction or a verdict. */
        | 'next'
        | 'skip'
        | 'resume';
    };

/** What the exercise takes from outside. It may change between two events. */
export interface Conditions {
  readonly nowMs: number;
  readonly limits: KeyLimits;
  readonly pace: Pace;
  readonly screenReader: boolean;
}

type Phase = 'introduction' | 'prompt' | 'verdict' | 'finished';

/** True from the last judgement on, while its verdict may still be showing. */
export function allAnswered({ answers, form }: Exercise): boolean {
  return answers.length === form.prompts;
}

export function phaseOf(exercise: Exercise): Phase {
  if (exercise.toIntroduce.length > 0) return 'introduction';
  if (exercise.verdict) return 'verdict';
  return allAnswered(exercise) ? 'finished' : 'prompt';
}

/** What is being introduced, asked or judged. */
export function targetOf({
  toIntroduce,
  prompt,
}: Exercise): readonly Sendable[] {
  return toIntroduce.length > 0 ? toIntroduce.slice(0, 1) : prompt.target;
}

export function targetCue(exercise: Exercise): Cue {
  return { signs: targetOf(exercise), role: 'target' };
}

/** The target of an exercise that asks single characters. */
export function targetToken(exercise: Exercise): Token {
  return targetOf(exercise)[0] as Token;
}

export function canJudge(exercise: Exercise): boolean {
  const { form, keyed, typed, cue, verdict, pause } = exercise;
  if (verdict || pause) return false;
  if (form.respond === 'key') {
    return keyed.presses.length > 0 && keyed.downAtMs === null;
  }
  // Someone who caught nothing of a word can say so, once it has ended.
  return form.unit === 'word' && (typed.length > 0 || cue === null);
}

/** From the request to play until the end of the last tone. */
export function playingMs({ signs }: Cue, pace: Pace): number {
  return LEAD_MS + lengthOf(messageSpans(signs, pace));
}

/** Only a verdict that waits for Next can be spoken clear of the next prompt. */
export function isSelfPaced(
  { keyed }: Exercise,
  screenReader: boolean,
): boolean {
  return screenReader || keyed.untimed;
}

/**
 * What the main button and Enter do. A verdict that a silence can bring offers
 * no Next, or a tap on Done that came a moment late would skip it.
 */
export function mainAction(
  exercise: Exercise,
  screenReader: boolean,
): 'done' | 'next' {
  const { form, keyed, verdict } = exercise;
  if (phaseOf(exercise) === 'introduction') {
    return keyed.untimed && canJudge(exercise) ? 'done' : 'next';
  }
  if (form.respond === 'pad' && form.unit === 'character') return 'next';
  const offersNext =
    form.respond === 'pad' || isSelfPaced(exercise, screenReader);
  return verdict && offersNext ? 'next' : 'done';
}
