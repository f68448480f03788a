import { create } from 'zustand';

import { bestAt } from '@/core/course/course';
import { introducedAt, newestAt } from '@/core/course/curriculum';
import { outcomeOf, type Outcome } from '@/core/course/outcome';
import { FORMS, type Plan } from '@/core/course/plan';
import { playedSpeed } from '@/core/course/speed';
import { advance, newExercise } from '@/core/exercise/machine';
import {
  allAnswered,
  type Conditions,
  type Exercise,
  type ExerciseEvent,
} from '@/core/exercise/state';
import { keyLimitsOf } from '@/core/keying/limits';
import type { Token } from '@/core/morse/table';
import { paceAt } from '@/core/morse/timing';
import { promptSource } from '@/core/prompts/sources';

import { hideNotice } from './notice';
import { saveSession, useSaved } from './saved';

interface Run {
  readonly id: string;
  readonly plan: Plan;
  readonly startedAt: Date;
  readonly exercise: Exercise;
  /** The level's character, if nothing has asked for it yet. */
  readonly unmet: Token | null;
}

/** The exercise in hand. Nothing of it is stored until its last answer. */
interface ExerciseRun extends Run {
  readonly screenReader: boolean;
  /** Outlives its exercise, so the result screen can fade out over the next. */
  readonly outcome: Outcome | null;
  readonly save: 'saving' | 'saved' | 'failed';
}

function newRun(id: string, plan: Plan): Run {
  const { course } = useSaved.getState();
  const { kind, level } = plan;
  const startedAt = new Date();
  const introduces = kind === 'lesson' && bestAt(course, level, kind) === null;
  const exercise = newExercise({
    form: FORMS[kind],
    toIntroduce: introduces ? introducedAt(level) : [],
    source: promptSource(plan, course.stats, startedAt, Math.random),
  });
  const newest = newestAt(level);
  const met = course.stats.some(({ char }) => char === newest);
  const unmet = met || plan.picked || level === 1 ? null : newest;
  return { id, plan, startedAt, exercise, unmet };
}

export const useExerciseRun = create<ExerciseRun>(() => ({
  ...newRun('', { kind: 'lesson', level: 1 }),
  screenReader: false,
  outcome: null,
  save: 'saved',
}));

export function beginExercise(id: string, plan: Plan): void {
  // An older notice would lie over the prompt.
  hideNotice();
  useExerciseRun.setState(newRun(id, plan));
}

export function conditionsNow(): Conditions {
  const { settings } = useSaved.getState();
  const { plan, screenReader } = useExerciseRun.getState();
  const { wpm, overallWpm } = playedSpeed(settings, plan);
  return {
    nowMs: performance.now(),
    limits: keyLimitsOf(settings),
    pace: paceAt(wpm, overallWpm),
    screenReader,
  };
}

async function saveOutcome(outcome: Outcome): Promise<void> {
  useExerciseRun.setState({ outcome, save: 'saving' });
  const saved = await saveSession(outcome);
  useExerciseRun.setState({ save: saved ? 'saved' : 'failed' });
}

export function sendToExercise(event: ExerciseEvent): void {
  const run = useExerciseRun.getState();
  const exercise = advance(run.exercise, event, conditionsNow());
  if (exercise === run.exercise) return;
  useExerciseRun.setState({ exercise });
  // Saved at the last judgement, since the app may be closed during its verdict.
  if (allAnswered(run.exercise) || !allAnswered(exercise)) return;
  const { settings, course } = useSaved.getState();
  const { overallWpm } = playedSpeed(settings, run.plan);
  const { answers } = exercise;
  void saveOutcome(
    outcomeOf({ ...run, answers, overallWpm, endedAt: new Date() }, course),
  );
}

export function saveOutcomeAgain(): void {
  const { outcome, save } = useExerciseRun.getState();
  if (outcome && save === 'failed') void saveOutcome(outcome);
}
