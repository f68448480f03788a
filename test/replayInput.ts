import { FRAME_MS } from '@/core/decoder/reading';
import { endOf, paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';
import type { InputFault } from '@/core/reception/input';
import type {
  AudioInput,
  InputListener,
} from '@/services/microphone/audioInput';

import { seededRandom } from './random';

const ROOM_DB = -70;
/** A tone this far over the room is missed at sensitivity 1, and read at 5. */
export const FAINT_DB = 10;
const SAMPLE_RATE = 12_000;
const TONE_HZ = 600;
const LEVELS_PER_CHUNK = 5;
const { PI, sin } = Math;

/** The levels of a message, one for every 20 ms, after a second of quiet. */
export function levelsOf(text: string, { wpm = 15, overRoomDb = 40 } = {}) {
  const spans = textSpans(text, paceAt(wpm));
  const frames = Math.ceil((1000 + endOf(spans.at(-1))) / FRAME_MS);
  return Array.from({ length: frames }, (_, frame) => {
    const ms = (frame + 0.5) * FRAME_MS - 1000;
    const on = spans.some((span) => span.startMs <= ms && ms < endOf(span));
    return ROOM_DB + (on ? overRoomDb : 0);
  });
}

/** Turns levels into sound: hiss at the room's level, and a tone above it. */
export function createRenderer(sampleRate: number) {
  const random = seededRandom(1);
  const frame = (sampleRate * FRAME_MS) / 1000;
  // Uniform noise with a sine's power in the 50 Hz that one frame resolves.
  const hiss = 10 ** (ROOM_DB / 20) * Math.sqrt(0.75 * frame);
  let phase = 0;
  return (levels: number[]) => {
    const samples = new Float32Array(levels.length * frame);
    levels.forEach((db, index) => {
      if (db < ROOM_DB) return;
      const tone = db > ROOM_DB ? 10 ** (db / 20) : 0;
      for (let at = index * frame; at < (index + 1) * frame; at++) {
        phase += (2 * PI * TONE_HZ) / sampleRate;
        samples[at] = tone * sin(phase) + hiss * (2 * random() - 1);
      }
    });
    return samples;
  };
}

/** An AudioInput that replays stored levels in real time, then a quiet room. */
export function createReplayInput() {
  const atRest = () => ({
    levels: [] as number[],
    refusal: null as InputFault | null,
    listener: null as InputListener | null,
  });
  const state = atRest();
  let timer;

  const input: AudioInput = {
    allowed: async () => state.refusal === null,
    ask: jest.fn(async () => state.refusal),
    openSettings: jest.fn(async () => true),
    async start(listener) {
      clearInterval(timer);
      state.listener = listener;
      const render = createRenderer(SAMPLE_RATE);
      const next = () => state.levels.shift() ?? ROOM_DB;
      timer = setInterval(
        () =>
          listener.samples(
            render(Array.from({ length: LEVELS_PER_CHUNK }, next)),
            SAMPLE_RATE,
          ),
        LEVELS_PER_CHUNK * FRAME_MS,
      );
      return null;
    },
    async stop() {
      clearInterval(timer);
      state.listener?.ended();
      state.listener = null;
    },
  };
  return { ...input, state, reset: () => Object.assign(state, atRest()) };
}
