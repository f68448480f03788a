import { endOf, type Span } from '@/core/morse/timing';
import type { Outputs } from '@/core/outputs/outputs';
import { TAIL_MS } from '@/core/tone/clips';
import { tones } from '@/services/tones';
import type { Ending, Sound } from '@/services/tones/toneSource';

import { darkenScreen, hideLamp, hideLampSoon } from './screenLight';
import { switchOff, switchOn } from './switches';
import {
  followTimeline,
  freeClock,
  type Clock,
  type OnProgress,
} from './timeline';

/** Time for the eye to find the lamp, where no sound calls it there. */
const SILENT_LEAD_MS = 400;
/** Light and touch come about half a frame after they are asked for. */
const AHEAD_OF_SOUND_MS = 8;

export interface Signal {
  /** Never rejects. Every output is off by the time that it resolves. */
  readonly ending: Promise<Ending>;
  stop(): void;
}

/** What sets a signal's pace, and can end it. */
interface Pacer {
  readonly clock: Clock;
  lastMarkEnded?(): void;
  release(): void;
}

type End = (ending: Ending) => void;

function soundPacer(spans: readonly Span[], sound: Sound, end: End): Pacer {
  let sounding = true;
  void tones.play(spans, sound).then((ending) => {
    sounding = false;
    end(ending);
  });
  return {
    clock() {
      const atMs = tones.positionMs();
      return atMs === null ? null : atMs + AHEAD_OF_SOUND_MS;
    },
    release: () => sounding && tones.stop(),
  };
}

/** A muted file would keep time too, but would stop the user's music. */
function silentPacer(spans: readonly Span[], end: End): Pacer {
  const unwatch = tones.onInterruption(() => end('interrupted'));
  let tail: ReturnType<typeof setTimeout> | undefined;
  const finishSoon = (): void => {
    tail = setTimeout(() => end('finished'), TAIL_MS);
  };
  if (spans.length === 0) finishSoon();
  return {
    clock: freeClock(Math.min(0, (spans[0]?.startMs ?? 0) - SILENT_LEAD_MS)),
    lastMarkEnded: finishSoon,
    release() {
      unwatch();
      clearTimeout(tail);
    },
  };
}

let playing: Signal | null = null;
const keyTimers = new Set<ReturnType<typeof setTimeout>>();

/**
 * Plays one timeline on all the outputs, in place of whatever was playing. They
 * are asked for at each mark, so a light that is switched off stops at once.
 */
export function playSignal(
  spans: readonly Span[],
  outputsNow: () => Outputs,
  sound: Sound,
  progress?: OnProgress,
): Signal {
  playing?.stop();
  keyOutputs.up();
  let resolve: End;
  const signal: Signal = {
    ending: new Promise((settle) => (resolve = settle)),
    stop: () => end('stopped'),
  };
  const pacer = outputsNow().sound
    ? soundPacer(spans, sound, end)
    : silentPacer(spans, end);
  const unfollow = followTimeline(spans, pacer.clock, {
    progress,
    rise: (leftMs) => switchOn(outputsNow(), leftMs),
    fall(index) {
      switchOff();
      if (index === spans.length - 1) pacer.lastMarkEnded?.();
    },
  });

  function end(ending: Ending): void {
    if (playing !== signal) return;
    playing = null;
    unfollow();
    switchOff();
    hideLamp();
    pacer.release();
    resolve(ending);
  }

  if (outputsNow().screen !== 'off') darkenScreen();
  playing = signal;
  return signal;
}

function afterMs(delayMs: number, act: () => void): void {
  if (delayMs <= 0) return act();
  const timer = setTimeout(() => {
    keyTimers.delete(timer);
    act();
  }, delayMs);
  keyTimers.add(timer);
}

function endKeyedMark(): void {
  if (playing) return;
  switchOff();
  hideLampSoon();
}

/** The key's vibration and light. Its tone belongs to `tones`. */
export const keyOutputs = {
  down(outputs: Outputs): void {
    playing?.stop();
    switchOn(outputs);
  },

  /** Also drops the elements that have not begun. */
  up(): void {
    keyTimers.forEach((timer) => clearTimeout(timer));
    keyTimers.clear();
    endKeyedMark();
  },

  /** A mark of known length, whose start counts from now. */
  element(outputs: Outputs, span: Span): void {
    playing?.stop();
    const leftMs = Math.min(span.durationMs, endOf(span));
    if (leftMs <= 0) return;
    afterMs(span.startMs, () => switchOn(outputs, leftMs));
    afterMs(endOf(span), endKeyedMark);
  },
};
