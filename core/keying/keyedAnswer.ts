import type { Sign } from '@/core/morse/signs';
import type { MorseMark } from '@/core/morse/table';
import { DOTS_PER, endOf, patternSpans } from '@/core/morse/timing';

import { isBounce, type KeyEvent } from './events';
import {
  readLetters,
  readPattern,
  signsOfLetters,
  type Press,
} from './letters';
import type { Gap, KeyLimits } from './limits';

/** The presses made so far for one prompt, or for the Key tab's open letter. */
export interface KeyedAnswer {
  readonly presses: readonly Press[];
  readonly downAtMs: number | null;
  /** Made with the Dot and Dash buttons, so no silence ends it. */
  readonly untimed: boolean;
  /** What comes before the next press, however long that takes. */
  readonly nextGap?: Gap;
}

/** The buttons that go with Dot and Dash. */
export type AnswerEdit = {
  readonly type: 'backspace' | 'endLetter' | 'space';
};

export const NOTHING_KEYED: KeyedAnswer = {
  presses: [],
  downAtMs: null,
  untimed: false,
};

const IDEAL_GAP_DOTS: Readonly<Record<Gap, number>> = {
  mark: 1,
  letter: DOTS_PER.letterGap,
  word: DOTS_PER.wordGap,
};

function beginPress(answer: KeyedAnswer, atMs: number): KeyedAnswer {
  const { presses, untimed } = answer;
  if (untimed) return { ...NOTHING_KEYED, downAtMs: atMs };
  const last = presses.at(-1);
  if (!last || !isBounce(atMs - endOf(last))) {
    return { ...answer, downAtMs: atMs };
  }
  return {
    untimed,
    presses: presses.slice(0, -1),
    downAtMs: last.startMs,
    nextGap: last.gapBefore,
  };
}

function addMark(
  { presses, nextGap: gapBefore = 'mark' }: KeyedAnswer,
  mark: MorseMark,
  dotMs: number,
): KeyedAnswer {
  const last = presses.at(-1);
  const fromMs = last ? endOf(last) + IDEAL_GAP_DOTS[gapBefore] * dotMs : 0;
  const [span] = patternSpans(mark, dotMs, fromMs);
  return {
    presses: [...presses, { ...span, mark, gapBefore }],
    downAtMs: null,
    untimed: true,
  };
}

/** An event that does not apply returns the very same answer. */
export function stepKeyedAnswer(
  answer: KeyedAnswer,
  event: KeyEvent | AnswerEdit,
  limits: KeyLimits,
): KeyedAnswer {
  const { presses, downAtMs, nextGap } = answer;
  switch (event.type) {
    case 'down':
      return downAtMs === null ? beginPress(answer, event.atMs) : answer;
    case 'up': {
      if (downAtMs === null) return answer;
      const durationMs = event.atMs - downAtMs;
      const press = { startMs: downAtMs, durationMs, gapBefore: nextGap };
      return { ...NOTHING_KEYED, presses: [...presses, press] };
    }
    case 'cancel': {
      const { fromMs = Infinity } = event;
      const kept = presses.filter(({ startMs }) => startMs < fromMs);
      return downAtMs === null && kept.length === presses.length
        ? answer
        : { ...answer, presses: kept, downAtMs: null };
    }
    case 'mark':
      return addMark(answer, event.mark, limits.dotMs);
    case 'backspace':
      return nextGap
        ? { ...answer, nextGap: undefined }
        : { ...answer, presses: presses.slice(0, -1) };
    case 'endLetter':
      return { ...answer, nextGap: 'letter' };
    case 'space':
      return { ...answer, nextGap: 'word' };
  }
}

/** The answer as one character: a pause inside it never splits it. */
export function answerPattern(answer: KeyedAnswer, limits: KeyLimits): string {
  return readPattern(answer.presses, limits);
}

/** The answer as text, parted into letters and words by its pauses. */
export function answerSigns(
  answer: KeyedAnswer,
  limits: KeyLimits,
): readonly Sign[] {
  return signsOfLetters(readLetters(answer.presses, limits));
}
