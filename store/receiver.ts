import { create } from 'zustand';

import { createDecoder, type Decoder } from '@/core/decoder/decoder';
import {
  SILENCE_DB,
  type Reading,
  type TraceFrame,
} from '@/core/decoder/reading';
import type { MorseSymbol } from '@/core/morse/transcript';
import {
  needsPermission,
  type InputFault,
  type ReceptionStatus,
} from '@/core/records/reception';
import { microphone } from '@/services/microphone';
import {
  INPUT_SAMPLE_RATE,
  type InputListener,
} from '@/services/microphone/audioInput';

/** What changes a few times a message. */
export interface Receiver {
  /** `asking` lasts while the permission dialog may be up. */
  readonly phase: 'off' | 'asking' | 'opening' | 'on';
  readonly fault: InputFault | null;
  readonly status: ReceptionStatus;
  readonly text: string;
  readonly wpm: number | null;
  readonly pitchHz: number | null;
}

/** What changes with every chunk of sound, apart so that little is redrawn. */
interface Signal {
  readonly trace: readonly TraceFrame[];
  readonly symbols: readonly MorseSymbol[];
}

export const useReceiver = create<Receiver>(() => ({
  phase: 'off',
  fault: null,
  status: 'off',
  text: '',
  wpm: null,
  pitchHz: null,
}));

export const useSignal = create<Signal>(() => ({ trace: [], symbols: [] }));

const PITCH_STEP_HZ = 10;

/** One for the app's whole run, so text and speed outlast every stop. */
let shared: Decoder | undefined;
/** Stands for the latest tap, so that an earlier one's answers are ignored. */
let current: InputListener | null = null;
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

function publish(
  change: Partial<Pick<Receiver, 'phase' | 'fault'>> = {},
): void {
  const reading = decoder().read();
  const { text, wpm, pitchHz, trace, symbols } = reading;
  const phase = change.phase ?? useReceiver.getState().phase;
  const resting = phase === 'off' ? 'off' : 'starting';
  useSignal.setState({ trace, symbols });
  useReceiver.setState({
    ...change,
    status: phase === 'on' ? statusOf(reading) : resting,
    text,
    wpm: wpm && Math.round(wpm),
    pitchHz: pitchHz && Math.round(pitchHz / PITCH_STEP_HZ) * PITCH_STEP_HZ,
  });
}

function newListener(): InputListener {
  return {
    samples(samples) {
      decoder().push(samples);
      publish();
    },
    levels(levelsDb) {
      decoder().pushLevels(levelsDb);
      publish();
    },
    betweenMessages: () => decoder().read().idle,
    failed: stopListening,
  };
}

export async function startListening(): Promise<void> {
  if (current) return;
  const listener = (current = newListener());
  textAtStart = decoder().read().text;
  publish({ phase: 'asking', fault: null });
  const refusal = await microphone.ask().catch((): InputFault => 'denied');
  if (current !== listener) return;
  if (refusal) return stopListening(refusal);
  publish({ phase: 'opening' });
  const fault = await microphone.start(listener);
  if (current !== listener) return;
  if (fault) return stopListening(fault);
  publish({ phase: 'on' });
}

/** Frees the microphone and closes the last letter. */
export function stopListening(fault: InputFault | null = null): void {
  if (!current) return;
  current = null;
  void microphone.stop();
  decoder().stop();
  publish({ phase: 'off', fault });
}

/** Takes a refusal off the screen once the system settings have lifted it. */
export async function recheckPermission(): Promise<void> {
  const refused = (): boolean => needsPermission(useReceiver.getState().fault);
  if (!refused()) return;
  const allowed = await microphone.allowed().catch(() => false);
  if (allowed && refused()) publish({ fault: null });
}

export function clearReceived(): void {
  decoder().clear();
  textAtStart = '';
  publish();
}

export function applySensitivity(sensitivity: number): void {
  decoder().setSensitivity(sensitivity);
}
