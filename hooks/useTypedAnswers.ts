import { useEffect } from 'react';

import { tokensOf } from '@/core/course/plan';
import { mainAction } from '@/core/exercise/state';
import type { Sendable } from '@/core/morse/signs';
import { watchTyping } from '@/services/typing';
import type { TypingListener } from '@/services/typingListener';
import { sendToExercise, useExerciseRun } from '@/store/exercise';

const LISTENER: TypingListener = {
  character(text) {
    const { plan, exercise } = useExerciseRun.getState();
    const offered: Sendable[] = [' ', ...tokensOf(plan)];
    const sign = offered.find((each) => each === text.toUpperCase());
    if (!sign || exercise.form.respond !== 'pad') return false;
    sendToExercise({ type: 'type', sign });
    return true;
  },
  backspace: () => sendToExercise({ type: 'backspace' }),
  enter() {
    const { exercise, screenReader } = useExerciseRun.getState();
    sendToExercise({ type: mainAction(exercise, screenReader) });
  },
};

/** Lets a real keyboard stand in for the pad, Backspace, Done and Next. */
export function useTypedAnswers(active: boolean): void {
  useEffect(() => (active ? watchTyping(LISTENER) : undefined), [active]);
}
