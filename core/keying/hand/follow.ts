import {
  classifyGap,
  classifyPress,
  handLimits,
  ratioOf,
  type Hand,
} from '../limits';
import { SLIP } from './fit';
import type { Sample } from './samples';

/** The share of its error by which one length moves its own kind. */
const PULL: Readonly<Record<keyof Hand, number>> = {
  dotMs: 0.06,
  dashMs: 0.06,
  markGapMs: 0.06,
  letterGapMs: 0.1,
  wordGapMs: 0.15,
};
/** And by which a press moves all kinds, since a hand speeds up as a whole. */
const TEMPO_PULL = 0.04;
/** A word gap has no longest length, so one over this ratio is a pause. */
const LONGEST_WORD_GAP = 1.3;
/** Kinds that met could never be told apart again. */
const LEAST_RATIO = { dash: 2, letterGap: 1.7, wordGap: 1.6 } as const;

/** The hand with its kinds in order and apart, whatever was stored or keyed. */
export function keptApart(hand: Hand): Hand {
  const { dotMs, markGapMs } = hand;
  const letterGapMs = Math.max(
    hand.letterGapMs,
    LEAST_RATIO.letterGap * markGapMs,
  );
  return {
    dotMs,
    dashMs: Math.max(hand.dashMs, LEAST_RATIO.dash * dotMs),
    markGapMs,
    letterGapMs,
    wordGapMs: Math.max(hand.wordGapMs, LEAST_RATIO.wordGap * letterGapMs),
  };
}

/** Moves a hand a little towards one more press, as its own limits read that. */
export function followHand(hand: Hand, { durationMs, gapMs }: Sample): Hand {
  const limits = handLimits(hand);
  const next = { ...hand };
  const mark = classifyPress(durationMs, limits) === '.' ? 'dotMs' : 'dashMs';
  if (ratioOf(durationMs, hand[mark]) < SLIP) {
    const error = durationMs / hand[mark];
    for (const kind of Object.keys(PULL) as (keyof Hand)[]) {
      next[kind] *= error ** TEMPO_PULL;
    }
    next[mark] *= error ** PULL[mark];
  }
  const gap = `${classifyGap(gapMs, limits)}GapMs` as const;
  const error = gapMs / hand[gap];
  if (
    error > 1 / SLIP &&
    error < (gap === 'wordGapMs' ? LONGEST_WORD_GAP : SLIP)
  ) {
    next[gap] *= error ** PULL[gap];
    // Word gaps are too rare to keep up by themselves.
    if (gap === 'letterGapMs') next.wordGapMs *= error ** (PULL[gap] / 2);
  }
  return keptApart(next);
}
