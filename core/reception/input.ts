/**
 * The hardware's own rate. iOS makes its buffer 1024 samples long at the rate
 * asked for, and keeps it afterwards, so a lower rate would delay the key.
 */
export const INPUT_SAMPLE_RATE = 48_000;

/** Why the microphone did not start, or stopped without being asked to. */
export type InputFault =
  | 'denied'
  /** Denied for good: the system shows its dialog no more. */
  | 'blocked'
  | 'missing'
  | 'busy'
  | 'lost'
  | 'interrupted';

export function needsPermission(fault: InputFault | null): boolean {
  return fault === 'denied' || fault === 'blocked';
}

/** What the Receive tab says about the sound. */
export type ReceptionStatus =
  | 'off'
  | 'starting'
  | 'waiting'
  | 'receiving'
  | 'tooFast'
  | 'faint'
  | 'idle'
  /** Idle, with not even the room's noise: the system has muted the input. */
  | 'muted';
