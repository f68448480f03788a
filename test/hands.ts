import type { Reading } from '@/core/keying/hand/advice';
import { handToSave, newHandWatch, watchHand } from '@/core/keying/hand/watch';
import { allLetters, newKeyer, stepKeyer } from '@/core/keying/keyer';
import { signsOfLetters } from '@/core/keying/letters';
import { keyLimitsOf, type Hand, type Keying } from '@/core/keying/limits';
import type { Tier } from '@/core/keying/tiers';
import { signsOf, textOf } from '@/core/morse/signs';
import { patternOf } from '@/core/morse/table';

export const idealHand = (dotMs: number): Hand => ({
  dotMs,
  dashMs: 3 * dotMs,
  markGapMs: dotMs,
  letterGapMs: 3 * dotMs,
  wordGapMs: 7 * dotMs,
});

/** 4 to 25 WPM, with dashes of 2.5 to 6 dots and gaps of its own. */
export function randomHand(random: () => number): Hand {
  const between = (least: number, most: number) =>
    least + (most - least) * random();
  const dotMs = 1200 / between(4, 25);
  const markGapMs = dotMs * between(0.7, 1.8);
  const letterGapMs = markGapMs * between(2.2, 4.5);
  return {
    dotMs,
    dashMs: dotMs * between(2.5, 6),
    markGapMs,
    letterGapMs,
    wordGapMs: letterGapMs * between(1.9, 3),
  };
}

/** Holds and rests in turn, ending on a word gap. `vary` changes each length. */
export function timesOf(
  text: string,
  hand: Hand,
  vary: (ms: number, kind: keyof Hand) => number = (ms) => ms,
) {
  const kinds = signsOf(text).flatMap((sign, index, signs) => {
    if (sign === ' ') return [];
    const after = (signs[index + 1] ?? ' ') === ' ' ? 'word' : 'letter';
    return [...patternOf(sign)].flatMap((mark, at, marks): (keyof Hand)[] => [
      mark === '.' ? 'dotMs' : 'dashMs',
      at + 1 < marks.length ? 'markGapMs' : `${after}GapMs`,
    ]);
  });
  return kinds.map((kind) => vary(hand[kind], kind));
}

export const jitter = (random: () => number, share: number) => (ms: number) =>
  ms * (1 + share * (2 * random() - 1));

/** The Key tab's rules with no screen: a keyer, and a watch on the hand. */
export function keyTab(tier: Tier = 'standard', reading: Reading = 'text') {
  let keying: Keying = { tier, hand: null };
  let keyer = newKeyer(keyLimitsOf(keying));
  let watch = newHandWatch(reading);
  let atMs = 0;
  const adopt = (hand: Hand, from: 'open' | 'text') => {
    keying = { tier, hand };
    const limits = keyLimitsOf(keying);
    keyer = stepKeyer(keyer, { type: 'limits', limits, from });
  };
  const tab = {
    everAdvised: false,
    advice: () => watch.advice,
    hand: () => keying.hand,
    limits: () => keyer.limits,
    text: () => textOf(signsOfLetters(allLetters(keyer))),
    clear: () => void (keyer = stepKeyer(keyer, { type: 'clear' })),
    key(timesMs: number[]) {
      timesMs.forEach((ms, index) => {
        const event = { type: index % 2 ? 'up' : 'down', atMs } as const;
        atMs += ms;
        keyer = stepKeyer(keyer, event);
        watch = watchHand(watch, event, keying);
        tab.everAdvised ||= watch.advice !== null;
        const moved = handToSave(watch, keying);
        if (moved) adopt(moved, 'open');
      });
    },
    /** Taps "Match my hand", if it is offered. */
    match() {
      if (!watch.advice?.hand) return false;
      adopt(watch.advice.hand, 'text');
      watch = { ...watch, advice: null, followed: null };
      return true;
    },
  };
  return tab;
}
