import type { Band } from './band';
import type { Mark } from './marks';
import { dbOf } from './math';
import { FRAME_MS, SILENCE_DB, TRACE_FRAMES, type TraceFrame } from './reading';

/** The latest levels and lines as amplitudes, ready to be drawn. */
interface Meter {
  add(level: number, line: number): void;
  /** Shows the past as it was read, in place of how it first looked. */
  redraw(band: Band, line: Float32Array): void;
  /** `soundingFromMs` is when a tone that is not yet a mark began. */
  trace(marks: readonly Mark[], soundingFromMs: number): TraceFrame[];
}

function shownDb(amplitude: number): number {
  return Math.max(SILENCE_DB, dbOf(amplitude));
}

export function createMeter(): Meter {
  const levels = new Float32Array(TRACE_FRAMES);
  const lines = new Float32Array(TRACE_FRAMES);
  /** Frames are built when first read, and kept until they change. */
  const built = new Array<TraceFrame | undefined>(TRACE_FRAMES).fill(undefined);
  let frames = 0;
  let lagFrames = 0;

  function put(frame: number, level: number, line: number): void {
    const at = frame % TRACE_FRAMES;
    levels[at] = level;
    lines[at] = line;
    built[at] = undefined;
  }

  return {
    add: (level, line) => put(frames++, level, line),
    redraw({ from, level, floor, smoothing }, line) {
      lagFrames = (smoothing - 1) / 2;
      for (
        let i = Math.max(0, level.length - TRACE_FRAMES);
        i < level.length;
        i++
      ) {
        put(from + i, level[i], floor[i] * line[i]);
      }
    },
    trace(marks, soundingFromMs) {
      const trace: TraceFrame[] = [];
      let next = 0;
      for (
        let frame = Math.max(0, frames - TRACE_FRAMES);
        frame < frames;
        frame++
      ) {
        const at = frame % TRACE_FRAMES;
        const ms = (frame - lagFrames) * FRAME_MS;
        while (next < marks.length && marks[next].endMs < ms) next++;
        const mark =
          next < marks.length
            ? marks[next].startMs <= ms
            : soundingFromMs <= ms && levels[at] > lines[at];
        const old = built[at];
        trace.push(
          (built[at] =
            old?.mark === mark
              ? old
              : {
                  levelDb: shownDb(levels[at]),
                  thresholdDb: shownDb(lines[at]),
                  mark,
                }),
        );
      }
      return trace;
    },
  };
}
