import type { InputFault } from '@/core/reception/input';
import { logError } from '@/services/errorLog';
import type { SerialQueue } from '@/services/serialQueue';

import type { AudioInput, InputListener } from './audioInput';

/** One platform's microphone. Its calls never overlap. */
export interface Driver {
  open(listener: Omit<InputListener, 'ended'>): Promise<void>;
  /** Delivers the last samples and frees what `open` took, also if that failed. */
  close(): Promise<void>;
  faultOf(error: unknown): InputFault;
}

interface Capture extends Pick<AudioInput, 'start' | 'stop'> {
  /** Whether the latest call was a start. */
  wanted(): boolean;
}

const CHECK_MS = 1000;
/** Counted in checks, so that one long freeze of our own thread is no stall. */
const CHECKS_UNTIL_LOST = 3;

/** Keeps to one capture or none, and notices one that has dried up. */
export function createCapture(driver: Driver, queue: SerialQueue): Capture {
  let wanted: InputListener | null = null;
  let opened: InputListener | null = null;
  let emptyChecks = 0;
  let watchdog: ReturnType<typeof setInterval> | undefined;

  async function close(): Promise<void> {
    const listener = opened;
    if (!listener) return;
    clearInterval(watchdog);
    // A capture that the system has ended already refuses to be stopped.
    await driver.close().catch((error) => logError('microphone.close', error));
    opened = null;
    listener.ended();
  }

  async function open(listener: InputListener): Promise<InputFault | null> {
    await close();
    if (wanted !== listener) return null;
    const failed = (fault: InputFault): void => {
      if (wanted === listener) listener.failed(fault);
    };
    const samples = (chunk: Float32Array, sampleRate: number): void => {
      emptyChecks = 0;
      if (opened === listener) listener.samples(chunk, sampleRate);
    };
    opened = listener;
    try {
      await driver.open({ samples, failed });
    } catch (error) {
      logError('microphone.open', error);
      await close();
      return driver.faultOf(error);
    }
    emptyChecks = 0;
    watchdog = setInterval(() => {
      if (++emptyChecks > CHECKS_UNTIL_LOST) failed('lost');
    }, CHECK_MS);
    return null;
  }

  return {
    start(listener) {
      wanted = listener;
      return queue(() => open(listener));
    },
    stop() {
      wanted = null;
      return queue(close);
    },
    wanted: () => wanted !== null,
  };
}
