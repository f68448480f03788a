import type { KeyEvent } from '@/core/keying/events';
import type { Token } from '@/core/morse/table';
import { endOf, withIdealMark, type Span } from '@/core/morse/timing';

import type { Answer } from './scoring';
import { judge, type Verdict } from './verdict';

const LESSON_WAIT_MS = {
  /** The silence that ends an answer. */
  answer: 1500,
  right: 800,
  /** After the replay of a missed prompt, to compare the two patterns. */
  wrong: 1800,
} as const;

export interface Lesson {
  readonly dotMs: number;
  /** The characters still to be introduced. The first is on screen. */
  readonly toIntroduce: readonly Token[];
  readonly prompts: readonly Token[];
  readonly answers: readonly Answer[];
  readonly presses: readonly Span[];
  readonly downAtMs: number | null;
  /** Keyed with the Dot and Dash buttons, so only Done ends the answer. */
  readonly untimed: boolean;
  readonly replayed: boolean;
  readonly verdict: Verdict | null;
  readonly paused: boolean;
  /** Goes up each time the current character is to sound. */
  readonly cue: number;
  /** The replay of a missed prompt has not ended yet. */
  readonly correcting: boolean;
}

export type LessonEvent =
  | KeyEvent
  | {
      readonly type:
        | 'done'
        | 'replay'
        /** The sound of the last cue has ended. */
        | 'heard'
        /** Go on from an introduction or a verdict. */
        | 'next'
        | 'skip'
        | 'pause'
        | 'resume';
    };

type LessonPhase = 'introduction' | 'prompt' | 'verdict' | 'finished';

const BLANK = { presses: [], downAtMs: null, verdict: null } as const;

/** A lesson begins paused; resuming sounds its first character. */
export function newLesson(
  setup: Pick<Lesson, 'dotMs' | 'toIntroduce' | 'prompts'>,
): Lesson {
  return {
    ...setup,
    ...BLANK,
    answers: [],
    untimed: false,
    replayed: false,
    paused: true,
    cue: 0,
    correcting: false,
  };
}

export function phaseOf(lesson: Lesson): LessonPhase {
  if (lesson.toIntroduce.length > 0) return 'introduction';
  if (lesson.verdict) return 'verdict';
  return lesson.answers.length < lesson.prompts.length ? 'prompt' : 'finished';
}

/** The character being introduced, asked or judged. */
export function currentChar(lesson: Lesson): Token {
  const index = Math.min(lesson.answers.length, lesson.prompts.length - 1);
  return lesson.toIntroduce[0] ?? lesson.verdict?.char ?? lesson.prompts[index];
}

export function acceptsKey(lesson: Lesson): boolean {
  const phase = phaseOf(lesson);
  return !lesson.paused && (phase === 'introduction' || phase === 'prompt');
}

export function canJudge(lesson: Lesson): boolean {
  const { presses, downAtMs, verdict, paused } = lesson;
  return presses.length > 0 && downAtMs === null && !verdict && !paused;
}

/** What happens by itself if nothing else does, and after how long. */
export function timeoutOf(
  lesson: Lesson,
): { readonly afterMs: number; readonly event: LessonEvent } | null {
  if (lesson.paused || lesson.untimed || lesson.correcting) return null;
  if (canJudge(lesson)) {
    return { afterMs: LESSON_WAIT_MS.answer, event: { type: 'done' } };
  }
  if (phaseOf(lesson) !== 'verdict') return null;
  const afterMs = LESSON_WAIT_MS[lesson.verdict?.mistake ? 'wrong' : 'right'];
  return { afterMs, event: { type: 'next' } };
}

function sounded(lesson: Lesson): Lesson {
  return { ...lesson, cue: lesson.cue + 1 };
}

/** Clears the answer and sounds the current character. */
function asked(lesson: Lesson): Lesson {
  const next = { ...lesson, ...BLANK, correcting: false };
  return phaseOf(next) === 'finished' ? next : sounded(next);
}

function judged(lesson: Lesson): Lesson {
  const char = currentChar(lesson);
  const verdict = judge(char, lesson.presses, lesson.dotMs);
  if (phaseOf(lesson) === 'introduction') return { ...lesson, verdict };
  const right = !verdict.mistake;
  const answers = [
    ...lesson.answers,
    { char, right, replayed: lesson.replayed },
  ];
  const next = { ...lesson, verdict, answers, correcting: !right };
  return right ? next : sounded(next);
}

function keyed(lesson: Lesson, event: KeyEvent): Lesson {
  if (!acceptsKey(lesson)) return lesson;
  // In an introduction, keying after a verdict starts a fresh try.
  const open = lesson.verdict ? { ...lesson, ...BLANK } : lesson;
  const { presses, downAtMs, dotMs } = open;
  switch (event.type) {
    case 'down': {
      const last = presses.at(-1);
      // The timestamps decide, even when the timer is running late.
      const overdue =
        last &&
        !open.untimed &&
        event.atMs - endOf(last) >= LESSON_WAIT_MS.answer;
      if (overdue) return keyed(judged(open), event);
      const kept = open.untimed ? [] : presses;
      return { ...open, presses: kept, downAtMs: event.atMs, untimed: false };
    }
    case 'up': {
      if (downAtMs === null) return lesson;
      const press = { startMs: downAtMs, durationMs: event.atMs - downAtMs };
      return { ...open, presses: [...presses, press], downAtMs: null };
    }
    case 'cancel':
      return downAtMs === null ? lesson : { ...open, downAtMs: null };
    case 'mark':
      return {
        ...open,
        presses: withIdealMark(presses, event.mark, dotMs),
        untimed: true,
      };
  }
}

function resumed(lesson: Lesson): Lesson {
  const next = { ...lesson, paused: false };
  if (phaseOf(next) !== 'verdict') return asked(next);
  return next.verdict?.mistake ? sounded({ ...next, correcting: true }) : next;
}

/** An event that does not apply returns the very same lesson. */
export function advance(lesson: Lesson, event: LessonEvent): Lesson {
  const phase = phaseOf(lesson);
  if (phase === 'finished') return lesson;
  if (lesson.paused) return event.type === 'resume' ? resumed(lesson) : lesson;
  switch (event.type) {
    case 'pause':
      return { ...lesson, paused: true, downAtMs: null };
    case 'resume':
      return lesson;
    case 'done':
      return canJudge(lesson) ? judged(lesson) : lesson;
    case 'replay':
      if (phase === 'verdict') return lesson;
      return asked({ ...lesson, replayed: phase === 'prompt' });
    case 'heard':
      return lesson.correcting ? { ...lesson, correcting: false } : lesson;
    case 'skip':
      if (phase !== 'introduction') return lesson;
      return asked({ ...lesson, toIntroduce: [] });
    case 'next':
      if (phase === 'prompt') return lesson;
      return asked({
        ...lesson,
        toIntroduce: lesson.toIntroduce.slice(1),
        replayed: false,
      });
    default:
      return keyed(lesson, event);
  }
}
