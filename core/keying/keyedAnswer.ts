import type { Sign } from '@/core/morse/signs';
import type { MorseMark } from '@/core/morse/table';
import { endOf, patternSpans, type Span } from '@/core/morse/timing';
import {
  EMPTY_TRANSCRIPT,
  transcribe,
  type CodeElement,
} from '@/core/morse/transcript';

import type { KeyEvent } from './events';
import type { KeyLimits } from './limits';

/** The presses made so far for one prompt of an exercise. */
export interface KeyedAnswer {
  readonly presses: readonly Span[];
  readonly downAtMs: number | null;
  /** Made with the Dot and Dash buttons, so no silence ends it. */
  readonly untimed: boolean;
  /** The gap that End letter or Space has put before the next button. */
  readonly nextGapMs: number | null;
}

/** The buttons that go with Dot and Dash. */
export type AnswerEdit = {
  readonly type: 'backspace' | 'endLetter' | 'space';
};

export const NOTHING_KEYED: KeyedAnswer = {
  presses: [],
  downAtMs: null,
  untimed: false,
  nextGapMs: null,
};

/** An event that does not apply returns the very same answer. */
export function stepKeyedAnswer(
  answer: KeyedAnswer,
  event: KeyEvent | AnswerEdit,
  limits: KeyLimits,
): KeyedAnswer {
  const { presses, downAtMs, untimed, nextGapMs } = answer;
  switch (event.type) {
    case 'down':
      return { ...(untimed ? NOTHING_KEYED : answer), downAtMs: event.atMs };
    case 'up': {
      if (downAtMs === null) return answer;
      const press = { startMs: downAtMs, durationMs: event.atMs - downAtMs };
      return { ...answer, presses: [...presses, press], downAtMs: null };
    }
    case 'cancel':
      return downAtMs === null ? answer : { ...answer, downAtMs: null };
    case 'mark': {
      const last = presses.at(-1);
      const fromMs = last ? endOf(last) + (nextGapMs ?? limits.dotMs) : 0;
      const added = patternSpans(event.mark, limits.dotMs, fromMs);
      return {
        ...NOTHING_KEYED,
        presses: [...presses, ...added],
        untimed: true,
      };
    }
    case 'backspace':
      return nextGapMs === null
        ? { ...answer, presses: presses.slice(0, -1) }
        : { ...answer, nextGapMs: null };
    case 'endLetter':
      return { ...answer, nextGapMs: limits.letterFromMs + limits.dotMs };
    case 'space':
      return { ...answer, nextGapMs: limits.wordFromMs + 2 * limits.dotMs };
  }
}

function markAt(press: Span, limits: KeyLimits): MorseMark {
  return press.durationMs < limits.dashFromMs ? '.' : '-';
}

/** The answer as one character: a pause inside it never splits it. */
export function answerPattern(answer: KeyedAnswer, limits: KeyLimits): string {
  return answer.presses.map((press) => markAt(press, limits)).join('');
}

/** The answer as text, parted into letters and words by its pauses. */
export function answerSigns(
  { presses }: KeyedAnswer,
  limits: KeyLimits,
): readonly Sign[] {
  const elements = presses.flatMap((press, index): CodeElement[] => {
    const mark = markAt(press, limits);
    const next = presses[index + 1];
    if (!next) return [mark, ' '];
    const gapMs = next.startMs - endOf(press);
    if (gapMs >= limits.wordFromMs) return [mark, '/'];
    return gapMs >= limits.letterFromMs ? [mark, ' '] : [mark];
  });
  return elements.reduce(transcribe, EMPTY_TRANSCRIPT).signs;
}
