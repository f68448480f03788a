import { OFF, ON, setStateAsync } from 'expo-torch';

import { logError } from '@/services/errorLog';

/** With an "on" and an "off" still waiting, the camera has fallen behind. */
const LONGEST_BACKLOG = 2;

let backlog = 0;

/** expo-torch tells only by refusing, so this also puts a lit torch out. */
export async function findTorch(): Promise<boolean> {
  try {
    await setStateAsync(OFF);
    return true;
  } catch (error) {
    const missing = (error as { code?: string }).code === 'E_TORCH_UNAVAILABLE';
    if (!missing) logError('torch.find', error);
    return !missing;
  }
}

/** The calls run in order. A slow camera loses a flash, and never an "off". */
export async function switchTorch(on: boolean): Promise<void> {
  if (on && backlog >= LONGEST_BACKLOG) return;
  backlog++;
  try {
    await setStateAsync(on ? ON : OFF);
  } finally {
    backlog--;
  }
}
