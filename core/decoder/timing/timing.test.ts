import { chanceFrom } from '@/bench/decoder/chance';
import { keyed, type Sender } from '@/bench/decoder/sender';
import { tokenOf } from '@/core/morse/table';
import { endOf, wpmAt } from '@/core/morse/timing';

import { dotMsOf } from './fist';
import { lettersUpTo } from './letters';
import { createTimingSearch } from './search';

/** Reads edges of which the detector was sure. */
function read(sent: string, sender: Sender) {
  const search = createTimingSearch(
    (start, end) => end.evidence - start.evidence,
  );
  const totals = {
    ms: 0,
    logOdds: 0,
    evidence: 0,
    presence: 0,
    power: 0,
    floor: 0,
  };
  for (const span of keyed(chanceFrom(1), sent, sender, 0)) {
    for (const down of [true, false]) {
      totals.ms = down ? span.startMs : endOf(span);
      totals.evidence += down ? -40 : 40;
      search.add({ ...totals, down, blurMs: 3, headroom: 1 });
    }
  }
  const { last, fist } = search.best({
    ...totals,
    ms: totals.ms + 5000,
    evidence: totals.evidence - 40,
  })!;
  const text = lettersUpTo(last, []).map(
    ({ startsWord, pattern }) => (startsWord ? ' ' : '') + tokenOf(pattern),
  );
  return { text: text.join('').trim(), wpm: wpmAt(dotMsOf(fist)) };
}

it.each<[string, Sender]>([
  ['2.5 WPM', { wpm: 2.5 }],
  ['40 WPM', { wpm: 40 }],
  ['Farnsworth at 25 over 4', { wpm: 25, overallWpm: 4 }],
  ['paddles, with gaps timed by hand', { wpm: 22, hand: { slack: 0.15 } }],
  ['a change of speed', { wpm: [8, 22] }],
  [
    'short taps with long gaps',
    {
      wpm: 15,
      hand: { dash: 5, gap: 3, letterGap: 10, wordGap: 25, jitter: 0.1 },
    },
  ],
  [
    'tight spacing',
    { wpm: 22, hand: { letterGap: 2, wordGap: 4.5, jitter: 0.08 } },
  ],
])('reads %s from the first letter', (_, sender) => {
  expect(read('TEA AT 7 2 9 PM', sender).text).toBe('TEA AT 7 2 9 PM');
});

it('measures the speed whatever the weight of the keying', () => {
  expect(
    read('PARIS PARIS', { wpm: 20, hand: { weight: 0.3 } }).wpm,
  ).toBeCloseTo(20, 0);
});

it('forgets old marks', () => {
  expect(
    read('PARIS '.repeat(30).trim(), { wpm: 20 }).text.length,
  ).toBeLessThan(60);
});
