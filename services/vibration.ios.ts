import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** iOS cannot hold a vibration, so an impact marks the press. */
export function startVibration(): void {
  impactAsync(ImpactFeedbackStyle.Rigid).catch(() => undefined);
}

/** An impact ends by itself. */
export function stopVibration(): void {}
