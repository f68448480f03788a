import {
  SILENCE_DB,
  TRACE_FRAMES,
  type TraceFrame,
} from '@/core/decoder/reading';

/** From 0 for silence to 1 for the loudest that a microphone gives. */
export function shareOf(levelDb: number): number {
  return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB));
}

interface TraceShapes {
  /** SVG paths. */
  readonly level: string;
  readonly line: string;
  /** Each run of frames that was read as a dot or a dash. */
  readonly marks: readonly { readonly x: number; readonly width: number }[];
}

/** Lays the trace out with its newest frame at the right edge. */
export function traceShapes(
  trace: readonly TraceFrame[],
  width: number,
  height: number,
): TraceShapes {
  const step = width / TRACE_FRAMES;
  const xOf = (index: number): number => width - (trace.length - index) * step;
  const point = (index: number, db: number): string =>
    `${Math.round(xOf(index + 1) * 10) / 10} ${Math.round(height * (1 - shareOf(db)))}`;
  const levels = trace.map((frame, index) => point(index, frame.levelDb));
  const lines = trace.map((frame, index) => point(index, frame.thresholdDb));

  const marks: { x: number; width: number }[] = [];
  trace.forEach(({ mark }, index) => {
    if (!mark) return;
    if (!trace[index - 1]?.mark) marks.push({ x: xOf(index), width: 0 });
    marks[marks.length - 1].width += step;
  });

  const [from, to] = [-1, trace.length - 1].map((at) => point(at, SILENCE_DB));
  return {
    level: `M${[from, ...levels, to].join('L')}`,
    line: `M${lines.join('L')}`,
    marks,
  };
}
