import { Vibration } from 'react-native';

/** Android has no "until cancelled", so this outlasts any real hold. */
const LONGEST_HOLD_MS = 600_000;

export function startVibration(): void {
  Vibration.vibrate(LONGEST_HOLD_MS);
}

export function stopVibration(): void {
  Vibration.cancel();
}
