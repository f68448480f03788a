import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

import { logError } from '@/services/errorLog';

/** Two frames, which is as fine as React Native's timers run evenly. */
const IMPACT_EVERY_MS = 33;

let impacts: ReturnType<typeof setInterval> | undefined;

function impact(): void {
  impactAsync(ImpactFeedbackStyle.Rigid).catch((error) =>
    logError('vibration.impact', error),
  );
}

export function canVibrate(): boolean {
  return Platform.OS === 'ios' && !Platform.isPad;
}

/**
 * iOS cannot hold a vibration. One impact marks a press of the key, and a run
 * of them fills a mark of known length, so that a dash feels longer than a dot.
 */
export function startVibration(durationMs?: number): void {
  impact();
  if (durationMs) impacts = setInterval(impact, IMPACT_EVERY_MS);
}

export function stopVibration(): void {
  clearInterval(impacts);
}
