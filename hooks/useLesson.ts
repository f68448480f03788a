import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  acceptsKey,
  currentChar,
  timeoutOf,
  type Lesson,
} from '@/core/course/lesson';
import type { KeyControls } from '@/core/keying/controls';
import { tones } from '@/services/tones';
import { beginLesson, sendToLesson, useLessonRun } from '@/store/lesson';
import { useSaved } from '@/store/saved';

import { useForeground } from './useForeground';
import { useKey, type KeyTarget } from './useKey';
import { usePlayer } from './usePlayer';
import { useStayAwake } from './useStayAwake';
import { useStoreTimer, type Due } from './useStoreTimer';

interface LessonInHand {
  readonly level: number;
  readonly lesson: Lesson;
  readonly controls: KeyControls;
  /** Why the lesson waits for the learner, if it does. */
  readonly hold: 'muted' | 'interrupted' | null;
  resume(): void;
}

const TARGET: KeyTarget = {
  accepts: () => acceptsKey(useLessonRun.getState().lesson),
  send: sendToLesson,
};

function lessonDue({ lesson }: { readonly lesson: Lesson }): Due | null {
  const timeout = timeoutOf(lesson);
  return timeout && { ...timeout, fire: () => sendToLesson(timeout.event) };
}

export function startLesson(level: number): void {
  beginLesson(randomUUID(), level);
}

/** Runs the lesson in the store: its sounds, its timers and its pauses. */
export function useLesson(covered: boolean): LessonInHand {
  const { id, level, lesson } = useLessonRun();
  const { playChar, stop } = usePlayer();
  const muted = useSaved((saved) => saved.settings.volume === 0);
  const [interrupted, setInterrupted] = useState(false);
  const paused = !useForeground() || covered || muted || interrupted;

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

  useEffect(() => {
    sendToLesson({ type: paused ? 'pause' : 'resume' });
    if (paused) stop();
  }, [id, paused, stop]);

  useEffect(() => {
    if (lesson.cue === 0) return;
    void playChar(currentChar(useLessonRun.getState().lesson)).then(
      (ending) => {
        if (ending === 'interrupted') setInterrupted(true);
        else if (ending !== 'stopped') sendToLesson({ type: 'heard' });
      },
    );
  }, [lesson.cue, playChar]);

  useStoreTimer(useLessonRun, lessonDue);
  useStayAwake(!paused);

  return {
    level,
    lesson,
    controls: useKey(TARGET, paused),
    hold: muted ? 'muted' : interrupted ? 'interrupted' : null,
    resume: () => setInterrupted(false),
  };
}
