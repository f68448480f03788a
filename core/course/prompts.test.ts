import * as fc from 'fast-check';

import { seededRandom } from '@/test/random';

import { charactersAt, introducedAt, LAST_LEVEL, newestAt } from './koch';
import { masteryOf } from './mastery';
import { choosePrompts } from './prompts';

const NOW = new Date('2027-01-06T12:00:00Z');
const stat = (char, correct = 50, lastSeen = NOW.toISOString()) => ({
  char,
  attempts: 50,
  correct,
  lastSeen,
});

it('follows the Koch order without its punctuation, n + 1 characters at level n', () => {
  expect(charactersAt(4).join('')).toBe('KMRSU');
  expect(LAST_LEVEL).toBe(35);
  expect(charactersAt(35).join('')).toBe(
    'KMRSUAPTLOWINJEF0YVG5Q9ZH38B427C1D6X',
  );
  expect([introducedAt(1), introducedAt(2)]).toEqual([['K', 'M'], ['R']]);
});

it('asks the newest character exactly 10 times of 20, never more than 3 alike in a row', () => {
  const chance = fc.array(
    fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 35 }), chance, (level, values) => {
      let calls = 0;
      const prompts = choosePrompts(
        level,
        [],
        NOW,
        () => values[calls++ % values.length],
      );
      expect(prompts).toHaveLength(20);
      expect(prompts.filter((char) => char === newestAt(level))).toHaveLength(
        10,
      );
      expect(charactersAt(level)).toEqual(expect.arrayContaining(prompts));
      expect(prompts.join('')).not.toMatch(/(.)\1{3}/);
    }),
  );
});

it('has no guessable order: each place is a coin toss, and so is a change', () => {
  const random = seededRandom(1);
  const lessons = Array.from({ length: 400 }, () =>
    choosePrompts(1, [], NOW, random),
  );
  expect(new Set(lessons.map(String)).size).toBeGreaterThan(390);
  for (let place = 1; place < 20; place++) {
    const share = (test) => lessons.filter(test).length / lessons.length;
    expect(
      Math.abs(share((prompts) => prompts[place] === 'K') - 0.5),
    ).toBeLessThan(0.1);
    expect(
      Math.abs(
        share((prompts) => prompts[place] !== prompts[place - 1]) - 0.55,
      ),
    ).toBeLessThan(0.15);
  }
});

it('favours characters often missed or long unseen', () => {
  const stats = [
    stat('K'),
    stat('M', 25),
    stat('R', 50, '2026-12-01T00:00:00Z'),
  ];
  const random = seededRandom(2);
  const asked = Array.from({ length: 100 }, () =>
    choosePrompts(3, stats, NOW, random),
  ).flat();
  const [known, missed, unseen] = [...'KMR'].map(
    (char) => asked.filter((other) => other === char).length,
  );
  expect(known).toBeGreaterThan(50);
  expect(Math.min(missed, unseen)).toBeGreaterThan(2.5 * known);
});

it('grades how well a character is known', () => {
  expect(
    [undefined, stat('K', 34), stat('K', 35), stat('K', 45)].map(masteryOf),
  ).toEqual(['new', 'weak', 'fair', 'strong']);
});
