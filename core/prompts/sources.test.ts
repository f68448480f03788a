import * as fc from 'fast-check';

import { NO_COURSE } from '@/core/course/course';
import {
  charactersAt,
  introducedAt,
  LAST_LEVEL,
  newestAt,
} from '@/core/course/curriculum';
import { FORMS } from '@/core/course/plan';
import { textOf } from '@/core/morse/signs';
import { TOKENS } from '@/core/morse/table';
import { after, allRight, answer, NOON } from '@/test/lessons';
import { seededRandom } from '@/test/random';

import { promptSource } from './sources';
import { COMMON_WORDS } from './wordList';

/** An exercise's prompts, for a learner who answers as `reply` says. */
function promptsOf(
  plan,
  random,
  { course = NO_COURSE, reply = (text) => text, now = NOON } = {},
) {
  const source = promptSource(plan, course.stats, now, random);
  const answers = [];
  return Array.from({ length: FORMS[plan.kind].prompts }, (_, index) => {
    const prompt = source(answers);
    const text = textOf(prompt.target);
    answers.push(answer(text, reply(text, index)));
    return { ...prompt, text };
  });
}
const textsOf = (...args) => promptsOf(...args).map(({ text }) => text);
const seeds = (count) =>
  Array.from({ length: count }, (_, seed) => seededRandom(seed));
const timesIn = (texts, char) => texts.filter((text) => text === char).length;
/** Any run of luck, however unlikely. */
const chance = fc
  .array(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }), {
    minLength: 1,
  })
  .map((values) => {
    let calls = 0;
    return () => values[calls++ % values.length];
  });

it('follows the Koch order without its punctuation, n + 1 characters at level n', () => {
  expect(charactersAt(4).join('')).toBe('KMRSU');
  expect(LAST_LEVEL).toBe(35);
  expect(charactersAt(35).join('')).toBe(
    'KMRSUAPTLOWINJEF0YVG5Q9ZH38B427C1D6X',
  );
  expect([introducedAt(1), introducedAt(2)]).toEqual([['K', 'M'], ['R']]);
});

describe('a Lesson', () => {
  it('asks the newest character exactly 10 times of 20, never more than 3 alike in a row', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 35 }),
        chance,
        fc.boolean(),
        (level, random, misses) => {
          const texts = textsOf({ kind: 'lesson', level }, random, {
            reply: (text) => (misses ? '' : text),
          });
          expect(timesIn(texts, newestAt(level))).toBe(10);
          expect(charactersAt(level)).toEqual(expect.arrayContaining(texts));
          expect(texts.join('')).not.toMatch(/(.)\1{3}/);
        },
      ),
    );
  });
});

it.each(['lesson', 'listen'])(
  '%s has no guessable order: each place is a coin toss, and so is a change',
  (kind) => {
    const random = seededRandom(1);
    const runs = Array.from({ length: 400 }, () =>
      textsOf({ kind, level: 1 }, random),
    );
    const share = (test) => runs.filter(test).length / runs.length;
    expect(new Set(runs.map(String)).size).toBeGreaterThan(390);
    for (let place = 1; place < 20; place++) {
      expect(
        Math.abs(share((texts) => texts[place] === 'K') - 0.5),
      ).toBeLessThan(0.1);
      expect(
        Math.abs(share((texts) => texts[place] !== texts[place - 1]) - 0.55),
      ).toBeLessThan(0.15);
    }
  },
);

describe.each(['lesson', 'listen', 'send'])(
  'the choice by need in %s',
  (kind) => {
    const plan = { kind, level: 9 };
    const known = after(NO_COURSE, allRight(kind, charactersAt(9), 20));
    const missing = (wanted, given) => ({
      kind,
      answers: Array(4).fill(answer(wanted, given)),
    });

    it.each([
      ['often missed', missing('R', '')],
      ['slow', allRight(kind, 'R', 10, { answerMs: 2500 })],
      [
        'long unseen',
        { ...allRight(kind, 'R'), endedAt: new Date(2026, 11, 1) },
      ],
    ])('favours a character that is %s', (_, played) => {
      const course = after(known, played);
      const texts = seeds(30).flatMap((random) =>
        textsOf(plan, random, { course }).slice(0, 4),
      );
      expect(timesIn(texts, 'R')).toBeGreaterThan(2.5 * timesIn(texts, 'K'));
      expect(timesIn(texts, 'K')).toBeGreaterThan(0);
    });

    it('brings a miss back after a few other prompts', () => {
      for (const random of seeds(30)) {
        let missed;
        const reply = (text, index) =>
          text !== 'O' && (missed ??= index) === index ? '' : text;
        const texts = textsOf(plan, random, { course: known, reply });
        const others = texts.indexOf(texts[missed], missed + 1) - missed - 1;
        expect(others).toBeGreaterThanOrEqual(2);
        // In a Lesson, a run of the newest character can come between.
        expect(others).toBeLessThanOrEqual(kind === 'lesson' ? 7 : 4);
      }
    });

    it('puts a confused pair side by side', () => {
      const count = (given) => {
        const course = after(known, missing('R', given));
        const runs = seeds(30).map((random) =>
          textsOf(plan, random, { course }).join(''),
        );
        return runs.join(' ').split('RL').length - 1;
      };
      expect(count('L')).toBeGreaterThan(3 * count(''));
    });
  },
);

describe('Words', () => {
  it('has over 1,000 words, each once', () => {
    expect(new Set(COMMON_WORDS).size).toBe(COMMON_WORDS.length);
    expect(
      COMMON_WORDS.filter((word) => /^[A-Z]{2,}$/.test(word)).length,
    ).toBeGreaterThan(1000);
  });

  it('uses only the characters met or picked', () => {
    const tokens = fc.oneof(
      fc.integer({ min: 1, max: 35 }).map(charactersAt),
      fc.subarray([...TOKENS], { minLength: 1 }),
    );
    fc.assert(
      fc.property(tokens, chance, (picked, random) => {
        for (const { target } of promptsOf(
          { kind: 'copyWords', level: 1, picked },
          random,
        )) {
          expect(target.length).toBeGreaterThan(1);
          expect([' ', ...picked]).toEqual(expect.arrayContaining(target));
        }
      }),
    );
  });

  it.each([
    [1, ['group']],
    [5, ['group', 'word']],
    [16, ['callSign', 'group', 'word']],
    [35, ['callSign', 'group', 'phrase', 'word']],
  ])('at level %i asks %j', (level, materials) => {
    const prompts = seeds(10).flatMap((random) =>
      promptsOf({ kind: 'copyWords', level }, random),
    );
    expect(
      [...new Set(prompts.map(({ material }) => material))].sort(),
    ).toEqual(materials);
    for (const { material, text, meaning } of prompts) {
      if (material === 'callSign')
        expect(text).toMatch(/^([A-Z]{1,2}|\d[A-Z])\d[A-Z]{2,3}$/);
      if (material === 'word') expect(COMMON_WORDS).toContain(text);
      expect(meaning !== undefined).toBe(material === 'phrase');
    }
  });

  it('favours a character that is often missed', () => {
    const known = after(NO_COURSE, allRight('listen', charactersAt(25), 20));
    const weak = after(known, {
      kind: 'listen',
      answers: Array(6).fill(answer('J', '')),
    });
    const count = (course) =>
      seeds(10)
        .flatMap((random) =>
          textsOf({ kind: 'copyWords', level: 25 }, random, { course }),
        )
        .join('')
        .split('J').length;
    expect(count(weak)).toBeGreaterThan(4 * count(known));
  });
});
