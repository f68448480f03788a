import { createStore } from 'zustand/vanilla';

import {
  flashDelayMs,
  withFlash,
  type ScreenLight,
} from '@/core/outputs/screenLight';

/** The key's lamp stays through a pause, so that the eye keeps its place. */
const LINGER_MS = 1500;

export const screenLight = createStore<ScreenLight>(() => 'hidden');

let flashesMs: readonly number[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

function show(light: ScreenLight): void {
  clearTimeout(timer);
  screenLight.setState(light);
}

function flashWhole(): void {
  const nowMs = performance.now();
  const delayMs = flashDelayMs(flashesMs, nowMs);
  if (delayMs > 0) {
    show('lamp');
    timer = setTimeout(flashWhole, delayMs);
  } else {
    flashesMs = withFlash(flashesMs, nowMs);
    show('whole');
  }
}

export function lightScreen(size: 'lamp' | 'whole'): void {
  if (size === 'whole') flashWhole();
  else show('lamp');
}

/** Shows the lamp, unlit. */
export function darkenScreen(): void {
  show('dark');
}

export function hideLamp(): void {
  show('hidden');
}

export function hideLampSoon(): void {
  if (screenLight.getState() !== 'dark') return;
  clearTimeout(timer);
  timer = setTimeout(hideLamp, LINGER_MS);
}
