import { Platform, Vibration } from 'react-native';

/** Android has no "until cancelled", so this outlasts any real hold. */
const LONGEST_HOLD_MS = 600_000;

/** A desktop's browser has the call too, with no motor behind it. */
export function canVibrate(): boolean {
  return (
    Platform.OS !== 'web' ||
    ('vibrate' in navigator && navigator.maxTouchPoints > 0)
  );
}

/** Given a length, the system ends the buzz, however busy the app is. */
export function startVibration(durationMs = LONGEST_HOLD_MS): void {
  Vibration.vibrate(Math.ceil(durationMs));
}

export function stopVibration(): void {
  Vibration.cancel();
}
