import { distance } from 'fastest-levenshtein';

import { idealHand, jitter, keyTab, randomHand, timesOf } from '@/test/hands';
import { seededRandom } from '@/test/random';

import { keyLimitsOf } from '../limits';
import { tierDotMs, TIERS } from '../tiers';
import { mean } from './samples';
import { matchedWpm } from './speed';

const TEXT = 'THE QUICK BROWN FOX JUMPS OVER 12 LAZY DOGS';
const SLOW = {
  ...idealHand(150),
  markGapMs: 190,
  letterGapMs: 600,
  wordGapMs: 1400,
};

const eachSeed = (count, run) =>
  Array.from({ length: count }, (_, seed) => run(seededRandom(1000 * seed)));

function wrongAfterOneTap(hand, vary) {
  const tab = keyTab();
  tab.key(timesOf('SOS SOS', hand, vary));
  tab.match();
  tab.clear();
  tab.key(timesOf(TEXT, hand, vary));
  return distance(tab.text(), TEXT) / TEXT.length;
}

it('reads 99% of 200 hands after two SOS and at most one tap', () => {
  const wrong = eachSeed(200, (random) =>
    wrongAfterOneTap(randomHand(random), jitter(random, 0.2)),
  );
  expect(mean(wrong)).toBeLessThan(0.01);
});

it.each([
  ['9 WPM, each length ±25%', idealHand(133), 0.25],
  ['long gaps', SLOW, 0],
  [
    'Standard, but for the gaps between letters',
    { ...idealHand(80), letterGapMs: 600, wordGapMs: 1400 },
    0.1,
  ],
])('mends the text of a hand of %s', (_, hand, share) => {
  eachSeed(20, (random) => {
    const tab = keyTab();
    tab.key(timesOf('SOS ANNA', hand, jitter(random, share)));
    expect([tab.match(), tab.text()]).toEqual([true, 'SOS ANNA']);
  });
});

it.each(TIERS)('says nothing to a hand that %s reads well', (tier) => {
  for (const text of [
    'SOS SOS THE TEAM MEETS AT 1500',
    'K M R S U A P',
    'I AM A TEE',
  ]) {
    eachSeed(20, (random) => {
      const tab = keyTab(tier);
      tab.key(timesOf(text, idealHand(tierDotMs(tier)), jitter(random, 0.22)));
      expect([tab.text(), tab.everAdvised]).toEqual([text, false]);
    });
  }
});

it('reads 88% of sloppy hands, whose lengths have long tails', () => {
  const wrong = eachSeed(60, (random) => {
    const normal = () =>
      Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
    return wrongAfterOneTap(
      randomHand(random),
      (ms) => ms * Math.exp(0.2 * normal()),
    );
  });
  expect(mean(wrong)).toBeLessThan(0.12);
});

it('says nothing of one slip', () => {
  const tab = keyTab();
  const timesMs = timesOf('SOS SOS', idealHand(80));
  timesMs[2] = 190;
  tab.key(timesMs);
  expect([tab.text(), tab.everAdvised]).toEqual(['ROS SOS', false]);
});

it('offers no match for presses of every length', () => {
  const tab = keyTab();
  tab.key(Array.from({ length: 36 }, (_, at) => 25 * 1.12 ** ((at * 11) % 36)));
  expect(tab.match()).toBe(false);
});

it('finds the hand behind some first presses made in play', () => {
  const tab = keyTab();
  tab.key([3000, 500, 20, 90, 1800, 2000, 700, 40, 45, 5000]);
  tab.clear();
  tab.key(timesOf('SOS SOS', SLOW));
  expect([tab.match(), tab.text()]).toEqual([true, 'SOS SOS']);
});

it.each([
  ['dotsReadAsDashes', idealHand(170)],
  ['dashesReadAsDots', idealHand(50)],
  ['lettersFallApart', SLOW],
  ['lettersRunTogether', { ...idealHand(60), letterGapMs: 140 }],
  ['wordsFallApart', idealHand(140)],
  ['wordsRunTogether', { ...idealHand(60), wordGapMs: 380 }],
])('says %s, stops when the hand mends, and says it again', (fault, hand) => {
  const tab = keyTab();
  for (const [keyed, said] of [[hand, fault], [idealHand(80)], [hand, fault]]) {
    tab.key(timesOf('SOS SOS', keyed));
    expect(tab.advice()?.fault).toBe(said);
  }
});

it('leaves the words of another hand as they were read', () => {
  const tab = keyTab();
  tab.key(timesOf('CQ DE', { ...idealHand(80), wordGapMs: 2000 }));
  tab.key(timesOf('SOS SOS', SLOW));
  expect([tab.match(), tab.text()]).toEqual([true, 'CQ DE SOS SOS']);
});

it('coaches a hand that leaves no gaps, which no limits could read', () => {
  const tab = keyTab();
  tab.key(timesOf('PARIS', { ...idealHand(80), letterGapMs: 80 }));
  expect(tab.advice()).toEqual({ fault: 'lettersRunTogether', hand: null });
});

it('follows a matched hand from 6 to 18 WPM', () => {
  eachSeed(10, (random) => {
    const tab = keyTab();
    tab.key(timesOf('SOS SOS', idealHand(200), jitter(random, 0.15)));
    tab.match();
    tab.clear();
    const words = `${TEXT} ${TEXT} ${TEXT}`.split(' ');
    words.forEach((word, at) => {
      const dotMs = 200 / 3 ** ((at + 1) / words.length);
      tab.key(timesOf(word, idealHand(dotMs), jitter(random, 0.15)));
    });
    expect(tab.text()).toBe(words.join(' '));
    expect(matchedWpm({ tier: 'standard', hand: tab.hand() })).toBeGreaterThan(
      15,
    );
  });
});

it('keeps a matched hand through single letters, and offers anew to another hand', () => {
  const tab = keyTab();
  tab.key(timesOf('SOS SOS', SLOW));
  tab.match();
  tab.key(timesOf('E T E T A B C D E F G H PARIS', SLOW));
  expect(tab.text()).toBe('SOS SOS E T E T A B C D E F G H PARIS');
  tab.clear();
  tab.key(timesOf('SOS SOS', idealHand(60)));
  expect([tab.match(), tab.text()]).toEqual([true, 'SOS SOS']);
});

describe('in a lesson of K and M', () => {
  const answer = (tab, char, hand, vary) => {
    tab.clear();
    tab.key(timesOf(char, { ...hand, wordGapMs: 3000 }, vary));
  };

  it('offers a match for dots of 133 ± 45 ms by the second wrong verdict, and then none is wrong', () => {
    eachSeed(50, (random) => {
      const tab = keyTab('standard', 'character');
      const wrong = { before: 0, after: 0 };
      const vary = (ms, kind) => {
        const lengthMs = ms + 45 * (2 * random() - 1);
        if (kind === 'dotMs' && lengthMs >= tab.limits().dashFromMs)
          wrong[tab.hand() ? 'after' : 'before']++;
        return lengthMs;
      };
      for (const char of 'KMMKMKKMKM'.repeat(3)) {
        answer(tab, char, idealHand(133), vary);
        if (!tab.hand()) tab.match();
      }
      expect(wrong.before).toBeLessThanOrEqual(2);
      expect(wrong.after).toBe(0);
    });
  });

  it('offers it after two tries at K', () => {
    const tab = keyTab('standard', 'character');
    for (const char of 'KK') answer(tab, char, idealHand(200));
    expect(tab.match()).toBe(true);
  });

  it('says nothing of long gaps, which never split an answer', () => {
    const tab = keyTab('standard', 'character');
    for (const char of 'KMKKMK')
      answer(tab, char, { ...idealHand(80), markGapMs: 400 });
    expect(tab.everAdvised).toBe(false);
  });
});

it('gives paddles their own speed, and only the pauses of a matched hand, to scale', () => {
  const keying = { tier: 'standard', paddles: true, hand: SLOW };
  expect(keyLimitsOf(keying)).toEqual(keyLimitsOf({ tier: 'standard' }));
  const paddleHand = { ...idealHand(80), letterGapMs: 720, wordGapMs: 2000 };
  expect(keyLimitsOf({ ...keying, paddleHand, paddleWpm: 30 })).toEqual({
    dotMs: 40,
    dashFromMs: 80,
    letterFromMs: 120,
    wordFromMs: 600,
  });
});
