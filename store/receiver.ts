import { create } from 'zustand';
import { shallow } from 'zustand/shallow';

import { createDecoder, type Decoder } from '@/core/decoder/decoder';
import type { Line, Reading, TraceFrame } from '@/core/decoder/reading';
import type { CodeElement } from '@/core/morse/transcript';
import type { InputFault } from '@/core/reception/input';
import type {
  RecordingOutcome,
  RecordingProgress,
} from '@/core/reception/recording';
import { liveStatus, type ReceptionStatus } from '@/core/reception/status';
import type { InputListener } from '@/services/microphone/audioInput';
import type { RecordingListener } from '@/services/recording';

import { offerUndo } from './notice';

/** What changes a few times a message. */
export interface Receiver {
  /** The microphone's. `asking` lasts while the permission dialog may be up. */
  readonly phase: 'off' | 'asking' | 'opening' | 'on';
  readonly fault: InputFault | null;
  readonly status: ReceptionStatus;
  /** The setting that the status suggests, if it does. */
  readonly advisedSensitivity: number | null;
  readonly wpm: number | null;
  readonly pitchHz: number | null;
}

/** What changes with the sound, apart so that little is redrawn. */
interface Signal {
  readonly lines: readonly Line[];
  readonly trace: readonly TraceFrame[];
  readonly symbols: readonly CodeElement[];
  /** Null unless a recording is being read. */
  readonly progress: RecordingProgress | null;
}

export const useReceiver = create<Receiver>(() => ({
  phase: 'off',
  fault: null,
  status: 'off',
  advisedSensitivity: null,
  wpm: null,
  pitchHz: null,
}));

export const useSignal = create<Signal>(() => ({
  lines: [],
  trace: [],
  symbols: [],
  progress: null,
}));

const PITCH_STEP_HZ = 10;

/** The microphone keeps its decoder across stops. Each recording gets its own. */
let source: { readonly decoder: Decoder; readonly sampleRate: number } | null =
  null;
/** What earlier decoders copied, and what Undo brought back. */
let earlierLines: readonly Line[] = [];
let sensitivity: number | undefined;
let textAtStart = '';

function decode(samples: Float32Array, sampleRate: number): Decoder {
  if (source?.sampleRate !== sampleRate) closeSource();
  source ??= {
    decoder: createDecoder({ sampleRate, sensitivity }),
    sampleRate,
  };
  source.decoder.push(samples);
  return source.decoder;
}

function showLines(newest: readonly Line[] = []): void {
  const lines = [...earlierLines, ...newest];
  if (!shallow(lines, useSignal.getState().lines))
    useSignal.setState({ lines });
}

function show({ lines, trace, symbols, wpm, pitchHz }: Reading): void {
  showLines(lines);
  useSignal.setState({ trace, symbols });
  useReceiver.setState({
    wpm: wpm && Math.round(wpm),
    pitchHz: pitchHz && Math.round(pitchHz / PITCH_STEP_HZ) * PITCH_STEP_HZ,
  });
}

/** Closes the last letter, and gives the lines that the source has copied. */
function stopSource(): readonly Line[] {
  if (!source) return [];
  source.decoder.stop();
  const reading = source.decoder.read();
  show(reading);
  return reading.lines;
}

function closeSource(): readonly Line[] {
  const lines = stopSource();
  earlierLines = [...earlierLines, ...lines];
  source = null;
  return lines;
}

export function setPhase(
  phase: Receiver['phase'],
  fault: InputFault | null = null,
): void {
  if (phase === 'asking') textAtStart = source?.decoder.read().text ?? '';
  const status =
    phase === 'off' ? 'off' : phase === 'on' ? 'waiting' : 'starting';
  useReceiver.setState({ phase, fault, status, advisedSensitivity: null });
}

export const microphoneListener: Omit<InputListener, 'failed'> = {
  samples(samples, sampleRate) {
    const reading = decode(samples, sampleRate).read();
    show(reading);
    if (useReceiver.getState().phase !== 'on') return;
    useReceiver.setState({
      status: liveStatus(reading, reading.text !== textAtStart),
      advisedSensitivity: reading.advisedSensitivity,
    });
  },
  ended: stopSource,
};

/** Copies a recording on new lines, after whatever is there. */
export function beginRecording(
  name: string,
): RecordingListener & { end(outcome: RecordingOutcome): void } {
  closeSource();
  useReceiver.setState({ ...useReceiver.getInitialState(), status: 'reading' });
  useSignal.setState({
    trace: [],
    symbols: [],
    progress: { name, doneS: 0, totalS: 0 },
  });
  let raiseTo = 0;
  let sinceAdviceS = 0;

  return {
    samples(samples, sampleRate) {
      const decoder = decode(samples, sampleRate);
      sinceAdviceS += samples.length / sampleRate;
      if (sinceAdviceS < 1) return;
      sinceAdviceS = 0;
      const { advice, advisedSensitivity } = decoder.read();
      if (advice === 'raise')
        raiseTo = Math.max(raiseTo, advisedSensitivity ?? 0);
    },
    progress(progress) {
      if (source) show(source.decoder.read());
      useSignal.setState({ progress });
    },
    end(outcome) {
      // A phone tells a file's length only after its first second of sound.
      if (outcome === 'tooLong') source?.decoder.clear();
      const copied = closeSource().length > 0;
      const found = raiseTo > 0 ? 'tooFaint' : copied ? 'finished' : 'noMorse';
      const status = outcome === 'finished' ? found : outcome;
      useSignal.setState({ progress: null });
      useReceiver.setState({
        status,
        advisedSensitivity: status === 'tooFaint' ? raiseTo : null,
      });
    },
  };
}

export function clearReceived(): void {
  const cleared = useSignal.getState().lines;
  source?.decoder.clear();
  earlierLines = [];
  textAtStart = '';
  useSignal.setState({ lines: [], symbols: [] });
  if (cleared.length === 0) return;
  offerUndo('notices.cleared', () => {
    earlierLines = [...cleared, ...earlierLines];
    showLines(source?.decoder.read().lines);
  });
}

export function applySensitivity(next: number): void {
  sensitivity = next;
  source?.decoder.setSensitivity(next);
}
