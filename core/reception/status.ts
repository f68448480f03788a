import { SILENCE_DB, type Advice, type Reading } from '@/core/decoder/reading';

import type { RecordingOutcome } from './recording';

type LiveStatus =
  | Advice
  | 'waiting'
  | 'receiving'
  | 'tooFast'
  | 'idle'
  /** Idle, with not even the room's noise: the system has muted the input. */
  | 'muted';

/** What the Receive tab says about the sound. */
export type ReceptionStatus =
  'off' | 'starting' | LiveStatus | 'reading' | RecordingOutcome;

/** Until something is copied, the speed is that of an earlier sender. */
export function liveStatus(
  reading: Reading,
  copiedSinceStart: boolean,
): LiveStatus {
  const { advice, tooFast, idle, trace } = reading;
  if (advice) return advice;
  if (tooFast && copiedSinceStart) return 'tooFast';
  if (!idle) return trace.some(({ mark }) => mark) ? 'receiving' : 'waiting';
  return trace.every(({ levelDb }) => levelDb <= SILENCE_DB) ? 'muted' : 'idle';
}
