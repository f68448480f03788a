import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Pause } from '@/core/exercise/state';
import { tones } from '@/services/tones';
import { sendToExercise, useExerciseRun } from '@/store/exercise';

import { useForeground } from './useForeground';

interface ExercisePause {
  readonly paused: boolean;
  /** A call took the sound, and the exercise waits for Resume. */
  readonly interrupted: boolean;
  setInterrupted(interrupted: boolean): void;
}

/** Pauses the exercise for a call, the background, or the screen's own reason. */
export function useExercisePause(wanted: Pause | null): ExercisePause {
  const id = useExerciseRun((run) => run.id);
  const [interrupted, setInterrupted] = useState(false);
  const pause = !useForeground() || interrupted ? 'interruption' : wanted;

  useEffect(() => {
    const unwatch = tones.onInterruption(() => setInterrupted(true));
    // Coming back to the app is as good as tapping Resume.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') setInterrupted(false);
    });
    return () => {
      unwatch();
      returns.remove();
    };
  }, []);

  useEffect(
    () => sendToExercise(pause ? { type: 'pause', pause } : { type: 'resume' }),
    [id, pause],
  );

  return { paused: pause !== null, interrupted, setInterrupted };
}
