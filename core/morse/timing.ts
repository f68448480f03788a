import { type Sendable } from './signs';
import { marksOf, patternOf, type MorseMark } from './table';

/** Lengths in dots. */
export const DOTS_PER = { dash: 3, letterGap: 3, wordGap: 7 } as const;

/** A mark of this many dots or more is a dash. */
export const DASH_FROM_DOTS = 2;

/** The overall speed under the Farnsworth setting. */
export const FARNSWORTH_WPM = 8;

const DOT_MS_AT_1_WPM = 1200;
/** PARIS, the standard word, is 50 dots long, of which 19 are spacing. */
const PARIS_DOTS = { all: 50, spacing: 19 } as const;

/** A stretch of key-down time. */
export interface Span {
  readonly startMs: number;
  readonly durationMs: number;
}

export interface Pace {
  readonly dotMs: number;
  readonly letterGapMs: number;
  readonly wordGapMs: number;
}

export function dotMsAt(wpm: number): number {
  return DOT_MS_AT_1_WPM / wpm;
}

export function wpmAt(dotMs: number): number {
  return DOT_MS_AT_1_WPM / dotMs;
}

export function endOf(span: Span): number {
  return span.startMs + span.durationMs;
}

/** From the first start to the last end. */
export function lengthOf(spans: readonly Span[]): number {
  const last = spans.at(-1);
  return last ? endOf(last) - spans[0].startMs : 0;
}

function dotsIn(mark: MorseMark): number {
  return mark === '.' ? 1 : DOTS_PER.dash;
}

/** Stretches the spacing until PARIS takes as long as at `overallWpm`. */
export function paceAt(wpm: number, overallWpm = wpm): Pace {
  const dotMs = dotMsAt(wpm);
  const { all, spacing } = PARIS_DOTS;
  const stretchedMs =
    (all * dotMsAt(overallWpm) - (all - spacing) * dotMs) / spacing;
  const gapDotMs = overallWpm < wpm ? stretchedMs : dotMs;
  return {
    dotMs,
    letterGapMs: DOTS_PER.letterGap * gapDotMs,
    wordGapMs: DOTS_PER.wordGap * gapDotMs,
  };
}

/** The ideal tones of one pattern. */
export function patternSpans(
  pattern: string,
  dotMs: number,
  fromMs = 0,
): Span[] {
  let startMs = fromMs;
  return marksOf(pattern).map((mark) => {
    const span = { startMs, durationMs: dotsIn(mark) * dotMs };
    startMs = endOf(span) + dotMs;
    return span;
  });
}

/** Stands between the patterns of two words. */
export const WORD_BREAK = '/';

/** The tones of a list of patterns and word breaks. */
export function codeSpans(
  code: readonly string[],
  pace: Pace,
  fromMs = 0,
): Span[] {
  const spans: Span[] = [];
  code.forEach((pattern, index) => {
    if (pattern === WORD_BREAK) return;
    const last = spans.at(-1);
    const gapMs =
      code[index - 1] === WORD_BREAK ? pace.wordGapMs : pace.letterGapMs;
    const startMs = last ? endOf(last) + gapMs : fromMs;
    spans.push(...patternSpans(pattern, pace.dotMs, startMs));
  });
  return spans;
}

/** The tones of a message. */
export function messageSpans(signs: readonly Sendable[], pace: Pace): Span[] {
  const code = signs.map((sign) =>
    sign === ' ' ? WORD_BREAK : patternOf(sign),
  );
  return codeSpans(code, pace);
}
