import { createSerialQueue } from '@/services/serialQueue';

import type { AudioInput } from './audioInput';
import { createBrowserDriver } from './browserDriver';
import { createCapture } from './capture';

const { start, stop } = createCapture(
  createBrowserDriver(),
  createSerialQueue(),
);

export const microphone: AudioInput = {
  async allowed() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'granted';
  },
  // A browser asks when the capture starts.
  ask: async () => null,
  start,
  stop,
  openSettings: async () => false,
};
