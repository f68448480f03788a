import type { KeyEvent } from '../events';
import {
  NOTHING_KEYED,
  stepKeyedAnswer,
  type KeyedAnswer,
} from '../keyedAnswer';
import {
  handLimits,
  handSettingOf,
  keyLimitsOf,
  limitsApart,
  type Hand,
  type Keying,
} from '../limits';
import { adviseOn, PRESSES, type Advice, type Reading } from './advice';
import { followHand } from './follow';
import { PAUSE_MS, sampleOf, type Sample } from './samples';

/** What the last presses, on any screen, say of the hand that made them. */
export interface HandWatch {
  /** How the screen that is open reads presses. */
  readonly reading: Reading;
  readonly keyed: KeyedAnswer;
  readonly samples: readonly Sample[];
  readonly advice: Advice | null;
  /** The matched hand, moved by every press since it was saved. */
  readonly followed: Hand | null;
}

export function newHandWatch(reading: Reading): HandWatch {
  return {
    reading,
    keyed: NOTHING_KEYED,
    samples: [],
    advice: null,
    followed: null,
  };
}

/** In an exercise a longer silence lies between two answers. */
const PAUSE_BY_READING_MS = { character: 1200, text: PAUSE_MS } as const;
/** The limits in use are changed when the hand has moved by this ratio. */
const WORTH_SAVING = 1.06;
/** A matched hand that has moved less is followed, and not offered a new match. */
const WORTH_OFFERING = 1.3;

function handsApart(a: Hand, b: Hand): number {
  return limitsApart(handLimits(a), handLimits(b));
}

export function watchHand(
  watch: HandWatch,
  event: KeyEvent,
  keying: Keying,
): HandWatch {
  const { reading } = watch;
  if (event.type === 'mark') return watch;
  const limits = keyLimitsOf(keying);
  const stepped = stepKeyedAnswer(watch.keyed, event, limits);
  const presses = stepped.presses.slice(-PRESSES.measured);
  const keyed = { ...stepped, presses };
  if (event.type !== 'up' || stepped === watch.keyed) {
    // A bounce, or a late release of a paddle, may have taken presses back.
    const lastMs = presses.at(-1)?.startMs ?? -Infinity;
    const samples = watch.samples.filter(({ startMs }) => startMs <= lastMs);
    return { ...watch, keyed, samples };
  }
  const sample = sampleOf(
    presses[presses.length - 1],
    presses.at(-2),
    PAUSE_BY_READING_MS[reading],
  );
  const samples = [...watch.samples, sample].slice(-PRESSES.measured);
  const matched = keying[handSettingOf(keying)];
  const advice = adviseOn(samples, limits, reading, watch.advice);
  const sameHand =
    matched &&
    advice?.hand &&
    handsApart(matched, advice.hand) < WORTH_OFFERING;
  return {
    reading,
    keyed,
    samples,
    advice: sameHand ? null : advice,
    followed: matched ? followHand(watch.followed ?? matched, sample) : null,
  };
}

/** The followed hand, once it has left the saved one behind. */
export function handToSave(watch: HandWatch, keying: Keying): Hand | null {
  const matched = keying[handSettingOf(keying)];
  const { followed, advice } = watch;
  // A hand that is misread has jumped, and would be followed the wrong way.
  if (!matched || !followed || advice) return null;
  return handsApart(matched, followed) >= WORTH_SAVING ? followed : null;
}
