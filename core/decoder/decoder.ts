import { dotMsAt, markOf, wpmAt } from '@/core/morse/timing';
import {
  EMPTY_TRANSCRIPT,
  transcribe,
  type MorseSymbol,
} from '@/core/morse/transcript';

import {
  FRAME_MS,
  SILENCE_DB,
  TRACE_FRAMES,
  type Reading,
  type TraceFrame,
} from './reading';
import { SENSITIVITY, thresholdDbAt } from './sensitivity';

export type { Reading } from './reading';

export interface DecoderOptions {
  /** In hertz, from 8000 to 48000. */
  readonly sampleRate: number;
  readonly sensitivity?: number;
}

export interface Decoder {
  /** Takes mono samples from -1 to 1, in chunks of any size. */
  push(samples: Float32Array): void;
  /** Takes stored levels, one for every 20 ms, in place of samples. */
  pushLevels(levelsDb: ArrayLike<number>): void;
  setSensitivity(sensitivity: number): void;
  /** Closes the last letter. More sound may follow, as a new word. */
  stop(): void;
  /** Forgets the text and the symbols, but keeps the pitch and the speed. */
  clear(): void;
  read(): Reading;
}

export function createDecoder({
  sampleRate,
  sensitivity = SENSITIVITY.default,
}: DecoderOptions): Decoder {
  const frameLength = Math.round((sampleRate * FRAME_MS) / 1000);
  const dotMs = dotMsAt(15);
  let transcript = EMPTY_TRANSCRIPT;
  let symbols: MorseSymbol[] = [];
  let trace: TraceFrame[] = [];
  let energy = 0;
  let count = 0;
  let runMs = 0;

  function emit(symbol: MorseSymbol): void {
    transcript = transcribe(transcript, symbol);
    symbols = [...symbols.slice(-79), symbol];
  }

  function takeLevel(levelDb: number): void {
    const recent = trace.slice(-100).map((frame) => frame.levelDb);
    const floorDb = recent.sort((a, b) => a - b)[recent.length >> 3] ?? levelDb;
    const thresholdDb = floorDb + thresholdDbAt(sensitivity);
    const mark = levelDb > thresholdDb;
    if (mark !== (trace.at(-1)?.mark ?? false)) {
      if (!mark) emit(markOf(runMs, dotMs));
      runMs = 0;
    }
    runMs += FRAME_MS;
    if (!mark && runMs === 2 * dotMs && transcript.open) emit(' ');
    if (!mark && runMs === 5 * dotMs && symbols.at(-1) === ' ') emit('/');
    trace = [...trace.slice(1 - TRACE_FRAMES), { levelDb, thresholdDb, mark }];
  }

  return {
    push(samples) {
      for (const sample of samples) {
        energy += sample * sample || 0;
        if (++count < frameLength) continue;
        takeLevel(Math.max(SILENCE_DB, 10 * Math.log10((2 * energy) / count)));
        energy = count = 0;
      }
    },
    pushLevels: (levelsDb) => Array.from(levelsDb).forEach(takeLevel),
    setSensitivity(next) {
      sensitivity = next;
    },
    stop() {
      if (transcript.open) emit(' ');
    },
    clear() {
      transcript = EMPTY_TRANSCRIPT;
      symbols = [];
    },
    read: () => ({
      text: transcript.text,
      symbols,
      wpm: symbols.length > 0 ? wpmAt(dotMs) : null,
      pitchHz: null,
      tooFast: false,
      idle: runMs >= 10_000,
      faint: false,
      levelDb: trace.at(-1)?.levelDb ?? SILENCE_DB,
      thresholdDb: trace.at(-1)?.thresholdDb ?? SILENCE_DB,
      trace,
    }),
  };
}
