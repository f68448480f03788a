import { FRAME_MS } from '@/core/decoder/reading';
import { endOf, paceAt, textSpans } from '@/core/morse/timing';
import type { InputFault } from '@/core/records/reception';
import type {
  AudioInput,
  InputListener,
} from '@/services/microphone/audioInput';

const ROOM_DB = -70;
const LEVELS_PER_CHUNK = 5;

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
      const next = () => state.levels.shift() ?? ROOM_DB;
      timer = setInterval(
        () => listener.levels(Array.from({ length: LEVELS_PER_CHUNK }, next)),
        LEVELS_PER_CHUNK * FRAME_MS,
      );
      return null;
    },
    async stop() {
      clearInterval(timer);
      state.listener = null;
    },
  };
  return { ...input, state, reset: () => Object.assign(state, atRest()) };
}
