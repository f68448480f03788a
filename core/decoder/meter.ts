import type { Channel } from './channel';
import { NOISE_OVER_FLOOR } from './dsp/floor';
import {
  BIN_HZ,
  HOPS_PER_FRAME,
  RING_MASK,
  type Spectrogram,
} from './dsp/spectrogram';
import { FRAME_MS, SILENCE_DB, TRACE_FRAMES, type TraceFrame } from './reading';
import type { Mark } from './timing/paths';

/** The meter's bin while there is no tone at all. */
const RESTING_BIN = Math.round(600 / BIN_HZ);

export interface Meter {
  /** Adds the new frames. Another channel than the last also redraws the past. */
  update(channel: Channel | undefined, line: number): void;
  /** `soundingFromMs` is when a tone that is not yet a mark began. */
  trace(marks: readonly Mark[], soundingFromMs: number): TraceFrame[];
}

function shownDb(power: number): number {
  return Math.max(SILENCE_DB, 10 * Math.log10(power));
}

export function createMeter(spectra: Spectrogram): Meter {
  const ring: TraceFrame[] = [];
  let frames = 0;
  let metered: Channel | undefined;

  return {
    update(channel, line) {
      const end = spectra.hops / HOPS_PER_FRAME;
      if (channel && channel !== metered) {
        frames = Math.max(end - TRACE_FRAMES, channel.fromHop / HOPS_PER_FRAME);
      }
      metered = channel;
      for (; frames < end; frames++) {
        const at = (frames * HOPS_PER_FRAME + 1) & RING_MASK;
        const power =
          channel?.levels.metered[at] ?? spectra.ring[at].power[RESTING_BIN];
        const floor =
          channel?.levels.floor[at] ??
          spectra.noise[RESTING_BIN] / NOISE_OVER_FLOOR;
        ring[frames % TRACE_FRAMES] = {
          levelDb: shownDb(power),
          thresholdDb: shownDb(floor * line),
          mark: false,
        };
      }
    },
    trace(marks, soundingFromMs) {
      const trace: TraceFrame[] = [];
      let next = 0;
      for (
        let index = Math.max(0, frames - TRACE_FRAMES);
        index < frames;
        index++
      ) {
        const at = index % TRACE_FRAMES;
        const { levelDb, thresholdDb, mark: was } = ring[at];
        const ms = index * FRAME_MS;
        while (next < marks.length && marks[next].end.ms < ms) next++;
        const mark =
          next < marks.length
            ? marks[next].start.ms <= ms
            : soundingFromMs <= ms && levelDb > thresholdDb;
        if (mark !== was) ring[at] = { levelDb, thresholdDb, mark };
        trace.push(ring[at]);
      }
      return trace;
    },
  };
}
