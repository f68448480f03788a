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
