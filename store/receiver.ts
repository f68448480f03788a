import { create } from 'zustand';

import { createDecoder, type Decoder } from '@/core/decoder/decoder';
import {
  SILENCE_DB,
  type Reading,
  type TraceFrame,
} from '@/core/decoder/reading';
import type { Sign } from '@/core/morse/signs';
import type { CodeElement } from '@/core/morse/transcript';
import {
  INPUT_SAMPLE_RATE,
  type InputFault,
  type ReceptionStatus,
} from '@/core/reception/input';
import type { InputListener } from '@/services/microphone/audioInput';

/** What changes a few times a message. */
export interface Receiver {
  /** `asking` lasts while the permission dialog may be up. */
  readonly phase: 'off' | 'asking' | 'opening' | 'on';
  readonly fault: InputFault | null;
  readonly status: ReceptionStatus;
  readonly text: string;
  readonly signs: readonly Sign[];
  readonly wpm: number | null;
  readonly pitchHz: number | null;
}

/** What changes with every chunk of sound, apart so that little is redrawn. */
interface Signal {
  readonly trace: readonly TraceFrame[];
  readonly symbols: readonly CodeElement[];
}

export const useReceiver = create<Receiver>(() => ({
  phase: 'off',
  fault: null,
  status: 'off',
  text: '',
  signs: [],
  wpm: null,
  pitchHz: null,
}));

export const useSignal = create<Signal>(() => ({ trace: [], symbols: [] }));

const PITCH_STEP_HZ = 10;

/** One for the app's whole run, so text and speed outlast every stop. */
let shared: Decoder | undefined;
/** Until the text grows, the speed is that of an earlier sender. */
let textAtStart = '';

function decoder(): Decoder {
  return (shared ??= createDecoder({ sampleRate: INPUT_SAMPLE_RATE }));
}

function statusOf(reading: Reading): ReceptionStatus {
  const { text, tooFast, faint, idle, trace } = reading;
  if (tooFast && text !== textAtStart) return 'tooFast';
  if (faint) return 'faint';
  if (!idle) return trace.some(({ mark }) => mark) ? 'receiving' : 'waiting';
  return trace.every(({ levelDb }) => levelDb <= SILENCE_DB) ? 'muted' : 'idle';
}

export function publish(
  change: Partial<Pick<Receiver, 'phase' | 'fault'>> = {},
): void {
  const reading = decoder().read();
  const { text, signs, wpm, pitchHz, trace, symbols } = reading;
  const phase = change.phase ?? useReceiver.getState().phase;
  const resting = phase === 'off' ? 'off' : 'starting';
  useSignal.setState({ trace, symbols });
  useReceiver.setState({
    ...change,
    status: phase === 'on' ? statusOf(reading) : resting,
    text,
    signs,
    wpm: wpm && Math.round(wpm),
    pitchHz: pitchHz && Math.round(pitchHz / PITCH_STEP_HZ) * PITCH_STEP_HZ,
  });
}

/** Gives the decoder what the microphone hears. */
export const decoderInput: Omit<InputListener, 'failed'> = {
  samples(samples) {
    decoder().push(samples);
    publish();
  },
  ended() {
    decoder().stop();
    publish();
  },
};

export function beginReception(): void {
  textAtStart = decoder().read().text;
  publish({ phase: 'asking', fault: null });
}

export function endReception(fault: InputFault | null): void {
  publish({ phase: 'off', fault });
}

export function clearReceived(): void {
  decoder().clear();
  textAtStart = '';
  publish();
}

export function applySensitivity(sensitivity: number): void {
  decoder().setSensitivity(sensitivity);
}
