import { create } from 'zustand';

import { introducedAt } from '@/core/course/koch';
import {
  advance,
  newLesson,
  phaseOf,
  type Lesson,
  type LessonEvent,
} from '@/core/course/lesson';
import { outcomeOf, type Outcome } from '@/core/course/outcome';
import { choosePrompts } from '@/core/course/prompts';
import { tierDotMs } from '@/core/keying/tiers';

import { saveLesson, useSaved } from './saved';

type SaveState = 'saving' | 'saved' | 'failed';

/** The lesson in hand. Nothing of it is stored until its last answer. */
interface LessonRun {
  readonly id: string;
  readonly level: number;
  readonly startedAt: Date;
  readonly lesson: Lesson;
  /** Outlives its lesson, so the result screen can fade out over the next. */
  readonly outcome: Outcome | null;
  readonly save: SaveState;
}

export const useLessonRun = create<LessonRun>(() => ({
  id: '',
  level: 1,
  startedAt: new Date(),
  lesson: newLesson({ dotMs: 0, toIntroduce: [], prompts: [] }),
  outcome: null,
  save: 'saved',
}));

export function beginLesson(id: string, level: number): void {
  const { settings, course } = useSaved.getState();
  const startedAt = new Date();
  const lesson = newLesson({
    dotMs: tierDotMs(settings.tier),
    toIntroduce: level > course.highestPlayed ? introducedAt(level) : [],
    prompts: choosePrompts(level, course.stats, startedAt, Math.random),
  });
  useLessonRun.setState({ id, level, startedAt, lesson });
}

async function saveOutcome(outcome: Outcome): Promise<void> {
  useLessonRun.setState({ outcome, save: 'saving' });
  const saved = await saveLesson(outcome);
  useLessonRun.setState({ save: saved ? 'saved' : 'failed' });
}

export function sendToLesson(event: LessonEvent): void {
  const run = useLessonRun.getState();
  const lesson = advance(run.lesson, event);
  if (lesson === run.lesson) return;
  useLessonRun.setState({ lesson });
  if (phaseOf(lesson) !== 'finished') return;
  const { progress, stats } = useSaved.getState().course;
  const played = { ...run, answers: lesson.answers, endedAt: new Date() };
  void saveOutcome(outcomeOf(played, progress, stats));
}

export function saveOutcomeAgain(): void {
  const { outcome, save } = useLessonRun.getState();
  if (outcome && save === 'failed') void saveOutcome(outcome);
}
