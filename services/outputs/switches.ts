import type { Outputs } from '@/core/outputs/outputs';
import { logError } from '@/services/errorLog';

import { darkenScreen, lightScreen } from './screenLight';
import { switchTorch } from './torch';
import { startVibration, stopVibration } from './vibration';

/** What is on now. It is what gets switched off, whatever the settings become. */
let live: Outputs | null = null;

const torchListeners = new Set<() => void>();

function setTorch(on: boolean): void {
  switchTorch(on).catch((error) => {
    logError('torch.switch', error);
    // The call that failed may have been the one to put it out.
    switchTorch(false).catch((again) => logError('torch.off', again));
    torchListeners.forEach((listener) => listener());
  });
}

/** Reports a torch that refuses, as a hot or busy one does. Returns the undo. */
export function onTorchFailure(listener: () => void): () => void {
  torchListeners.add(listener);
  return () => void torchListeners.delete(listener);
}

/** Begins a mark on every output but sound. A held key's has no length yet. */
export function switchOn(outputs: Outputs, durationMs?: number): void {
  switchOff();
  live = outputs;
  if (outputs.vibration) startVibration(durationMs);
  if (outputs.torch) setTorch(true);
  if (outputs.screen !== 'off') lightScreen(outputs.screen);
}

export function switchOff(): void {
  if (!live) return;
  const outputs = live;
  live = null;
  if (outputs.vibration) stopVibration();
  if (outputs.torch) setTorch(false);
  if (outputs.screen !== 'off') darkenScreen();
}
