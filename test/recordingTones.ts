import { endOf } from '@/core/morse/timing';
import type { ToneSource } from '@/services/tones/toneSource';

/** A ToneSource that makes no sound, and notes when tones start and stop. */
export function createRecordingTones() {
  let end = null;
  let startedMs = 0;
  const listeners = new Set<() => void>();
  const log = { played: [], keyed: [], awake: null };
  const source: ToneSource = {
    play(spans, sound) {
      end?.('stopped');
      const played = { spans, sound, ending: null };
      log.played.push(played);
      startedMs = Date.now();
      return new Promise((resolve) => {
        const timer = setTimeout(() => end('finished'), endOf(spans.at(-1)));
        end = (ending) => {
          clearTimeout(timer);
          end = null;
          resolve((played.ending = ending));
        };
      });
    },
    positionMs: () => (end ? Date.now() - startedMs : null),
    stop: () => end?.('stopped'),
    wakeKey: (sound) => void (log.awake = sound),
    restKey: () => void (log.awake = null),
    keyDown() {
      end?.('stopped');
      log.keyed.push({ startMs: Date.now(), stopMs: null });
    },
    keyUp: () => void (log.keyed.at(-1).stopMs = Date.now()),
    keyElement(durationMs, gapAfterMs) {
      end?.('stopped');
      const startMs = Math.max(Date.now(), log.keyed.at(-1)?.freeAtMs ?? 0);
      const stopMs = startMs + durationMs;
      const tone = { startMs, stopMs, freeAtMs: stopMs + gapAfterMs };
      log.keyed.push(tone);
      return () => {
        if (startMs > Date.now())
          log.keyed = log.keyed.filter((other) => other !== tone);
      };
    },
    onInterruption(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...source,
    log,
    /** A phone call. */
    interrupt() {
      end?.('interrupted');
      listeners.forEach((listener) => listener());
    },
    reset() {
      end = null;
      Object.assign(log, { played: [], keyed: [], awake: null });
    },
  };
}
