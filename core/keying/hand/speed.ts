import { lengthOf, patternSpans, wpmAt } from '@/core/morse/timing';

import type { KeyedLetter } from '../letters';
import { handSettingOf, paddleWpmOf, type Keying } from '../limits';
import { mean } from './samples';

/** The speed inside the letters; the pauses between them do not count. */
export function measuredWpm(letters: readonly KeyedLetter[]): number | null {
  const keyedMs = mean(letters.map(({ presses }) => lengthOf(presses)));
  const dots = mean(
    letters.map(({ pattern }) => lengthOf(patternSpans(pattern, 1))),
  );
  return keyedMs > 0 ? wpmAt(keyedMs / dots) : null;
}

/** The matched hand's speed, in whole words a minute. Null if none is in use. */
export function matchedWpm(keying: Keying): number | null {
  const hand = keying[handSettingOf(keying)];
  if (!hand) return null;
  if (keying.paddles) return paddleWpmOf(keying);
  // Inside its letters, PARIS has 10 dots, 4 dashes and 9 gaps: 31 dots in all.
  const parisMs = 10 * hand.dotMs + 4 * hand.dashMs + 9 * hand.markGapMs;
  return Math.round(wpmAt(parisMs / 31));
}
