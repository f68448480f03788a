import { useEffect, useEffectEvent } from 'react';

import type { Plan } from '@/core/course/plan';
import { playedSpeed } from '@/core/course/speed';
import {
  phaseOf,
  type Cue,
  type Exercise,
  type Pause,
} from '@/core/exercise/state';
import { timeoutOf } from '@/core/exercise/timeouts';
import { keyLimitsOf, type KeyLimits } from '@/core/keying/limits';
import type { Token } from '@/core/morse/table';
import { messageSpans } from '@/core/morse/timing';
import {
  audible,
  type OutputControls,
  type Silence,
} from '@/core/outputs/outputs';
import {
  conditionsNow,
  sendToExercise,
  useExerciseRun,
} from '@/store/exercise';
import { useSaved } from '@/store/saved';

import { useExercisePause } from './useExercisePause';
import type { KeyTarget } from './useKey';
import { useOutputs } from './useOutputs';
import { usePlayer } from './usePlayer';
import { useScreenReader } from './useScreenReader';
import { useStayAwake } from './useStayAwake';
import { useStoreTimer, type Due } from './useStoreTimer';
import { useTypedAnswers } from './useTypedAnswers';

export interface ExerciseInHand {
  readonly plan: Plan;
  readonly exercise: Exercise;
  readonly unmet: Token | null;
  readonly limits: KeyLimits;
  readonly outputs: OutputControls;
  readonly audible: boolean;
  readonly screenReader: boolean;
  readonly paused: boolean;
  /** Why the exercise waits for the learner, if it does. */
  readonly hold: Silence | 'interrupted' | null;
  /** Takes away the reason for the hold. */
  release(): void;
}

const inStore = (): Exercise => useExerciseRun.getState().exercise;

export const EXERCISE_KEY: KeyTarget = {
  accepts: () => !inStore().pause && phaseOf(inStore()) !== 'finished',
  // So that the learner can key along with a correction without cutting it off.
  silent: () => phaseOf(inStore()) === 'verdict',
  send: sendToExercise,
};

function exerciseDue({
  exercise,
}: {
  readonly exercise: Exercise;
}): Due | null {
  const timeout = timeoutOf(exercise, conditionsNow());
  return timeout && { ...timeout, fire: () => sendToExercise(timeout.event) };
}

/** Runs the exercise in the store: its signals, its timers and its pauses. */
export function useExercise(covered: boolean): ExerciseInHand {
  const { plan, exercise, unmet } = useExerciseRun();
  const settings = useSaved((saved) => saved.settings);
  const screenReader = useScreenReader() || settings.screenReader;
  const { wpm } = playedSpeed(settings, plan);
  const limits = keyLimitsOf(settings);
  const { play, stop } = usePlayer();
  const outputs = useOutputs(
    exercise.form.respond === 'key' ? 'promptsAndKey' : 'prompts',
    wpm,
  );
  const silence = exercise.form.present === 'signal' ? outputs.silence : null;
  const wanted: Pause | null =
    silence || outputs.warning ? 'interruption' : covered ? 'dialog' : null;
  const { paused, interrupted, setInterrupted } = useExercisePause(wanted);

  useEffect(() => useExerciseRun.setState({ screenReader }), [screenReader]);
  useEffect(
    () => sendToExercise({ type: 'limitsChanged' }),
    [limits.dashFromMs],
  );

  const playCue = useEffectEvent(async (cue: Cue) => {
    const ending = await play(
      messageSpans(cue.signs, conditionsNow().pace),
      wpm,
    );
    if (ending === 'interrupted') setInterrupted(true);
    else sendToExercise({ type: 'played', cue });
  });
  useEffect(() => {
    if (!exercise.cue) return undefined;
    void playCue(exercise.cue);
    return stop;
  }, [exercise.cue, stop]);

  useStoreTimer(useExerciseRun, exerciseDue);
  useTypedAnswers(!paused);
  useStayAwake(!paused);

  return {
    plan,
    exercise,
    unmet,
    limits,
    outputs,
    audible: audible(settings),
    screenReader,
    paused,
    hold: silence ?? (interrupted ? 'interrupted' : null),
    release: silence ? outputs.restoreSound : () => setInterrupted(false),
  };
}
