import * as fc from 'fast-check';

import { endOf, paceAt, textSpans } from '@/core/morse/timing';
import { seededRandom } from '@/test/random';

import {
  litPattern,
  newKeyer,
  shownTranscript,
  silenceWaitMs,
  stepKeyer,
} from './keyer';
import { measuredWpm, rhythmHint } from './rhythm';
import { TIER_WPM, tierDotMs, TIERS } from './tiers';

const eventOf = (event) =>
  typeof event === 'string' ? { type: event } : event;
const run = (keyer, ...events) =>
  events.flat().map(eventOf).reduce(stepKeyer, keyer);
const standard = (...events) => run(newKeyer(80), ...events);
const keyed = (...timesMs) =>
  timesMs.map((atMs, i) => ({ type: i % 2 ? 'up' : 'down', atMs }));
const textOf = (keyer) =>
  shownTranscript(keyer)
    .signs.map((sign) => sign ?? '?')
    .join('');

/** Keys text with each press and gap passed through `shape`. */
function hand(text, wpm, shape = (ms) => ms) {
  let atMs = 0;
  return textSpans(text, paceAt(wpm)).flatMap((span, i, spans) => [
    {
      type: 'down',
      atMs: (atMs += i && shape(span.startMs - endOf(spans[i - 1]), 'gap')),
    },
    { type: 'up', atMs: (atMs += shape(span.durationMs, 'press')) },
  ]);
}

it.each(TIERS)(
  'reads random text back at %s, with 25%% jitter and events up to 100 ms late',
  (tier) => {
    const words = fc.array(fc.stringMatching(/^[A-Z0-9]{1,8}$/), {
      minLength: 1,
      maxLength: 6,
    });
    fc.assert(
      fc.property(
        words,
        fc.nat(),
        fc.constantFrom(0, 100),
        (text, seed, lateMs) => {
          const random = seededRandom(seed);
          let keyer = newKeyer(tierDotMs(tier));
          let nowMs = 0;
          const runTimersUntil = (untilMs) => {
            for (
              let waitMs;
              (waitMs = silenceWaitMs(keyer)) !== null &&
              nowMs + waitMs <= untilMs;
              nowMs += waitMs
            ) {
              keyer = run(keyer, 'silence');
            }
            nowMs = Math.max(nowMs, untilMs);
          };
          for (const event of hand(
            text.join(' '),
            TIER_WPM[tier],
            (ms) => ms * (0.75 + random() / 2),
          )) {
            runTimersUntil(event.atMs + random() * lateMs);
            keyer = run(keyer, event);
          }
          runTimersUntil(Infinity);
          expect(textOf(keyer)).toBe(`${text.join(' ')} `);
        },
      ),
    );
  },
);

describe('gaps', () => {
  it.each([
    [159, 'I'],
    [160, 'EE'],
    [399, 'EE'],
    [400, 'E E'],
  ])('of %i ms at Standard give %s, whatever the timers did', (gapMs, text) => {
    for (const timers of [[], ['silence'], ['silence', 'silence']]) {
      expect(
        textOf(
          standard(
            keyed(0, 60),
            timers,
            keyed(60 + gapMs, 120 + gapMs),
            'silence',
          ),
        ),
      ).toBe(text);
    }
  });

  it('show after 2d and 5d of silence, and then no timer runs', () => {
    const released = standard(keyed(0, 60));
    expect(
      [
        released,
        run(released, 'silence'),
        run(released, 'silence', 'silence'),
      ].map(silenceWaitMs),
    ).toEqual([160, 240, null]);
    expect(silenceWaitMs(run(released, keyed(100)))).toBeNull();
  });
});

it('takes a hold of any length as one dash', () => {
  expect(textOf(standard(keyed(0, 600_000), 'silence'))).toBe('T');
});

it('gives one "?" for a path that leaves the tree', () => {
  const eightDots = keyed(...Array.from({ length: 16 }, (_, i) => i * 80));
  expect(textOf(standard(eightDots, 'silence'))).toBe('?');
});

it('adds nothing for a cancelled press', () => {
  expect(
    textOf(
      standard(
        keyed(0, 60, 140),
        'cancel',
        { type: 'up', atMs: 900 },
        'silence',
      ),
    ),
  ).toBe('E');
});

it('keeps the last letter lit until the next press', () => {
  const idle = standard(hand('A', 15), 'silence', 'silence');
  expect([litPattern(idle), litPattern(run(idle, keyed(5000)))]).toEqual([
    '.-',
    '',
  ]);
});

it('closes the open letter under the old tier when the tier changes', () => {
  expect(
    textOf(
      standard(
        keyed(0, 200),
        { type: 'speed', dotMs: 120 },
        keyed(210, 410),
        'silence',
      ),
    ),
  ).toBe('TE');
});

it('backspaces a letter with the space that a pause added, so the word goes on', () => {
  const fixed = standard(
    hand('HX', 15),
    'silence',
    'silence',
    'backspace',
    hand('I', 15),
    'silence',
  );
  expect(textOf(fixed)).toBe('HI');
  const words = standard(hand('A B', 15), 'backspace');
  const erased = [
    words,
    run(words, 'backspace'),
    run(words, 'backspace', 'backspace', 'backspace'),
  ];
  expect(erased.map(textOf)).toEqual(['A ', 'A', '']);
  expect(erased.map(litPattern)).toEqual(['.-', '.-', '']);
});

it('takes Dot and Dash buttons with no time limit', () => {
  const [dot, dash] = [...'.-'].map((mark) => ({ type: 'mark', mark }));
  expect(silenceWaitMs(standard(dot))).toBeNull();
  expect(
    textOf(standard(dot, dash, 'endLetter', dash, 'space', dot, 'endLetter')),
  ).toBe('AT E');
});

describe('the rhythm coach', () => {
  const TEXT = 'CQ PARIS CALLING';
  const hintFor = (tier, events) =>
    rhythmHint(run(newKeyer(tierDotMs(tier)), events).letters, tier);

  it('measures the speed inside the letters', () => {
    expect(measuredWpm(standard(hand(TEXT, 12)).letters)).toBeCloseTo(12);
    expect(measuredWpm([])).toBeNull();
  });

  it.each([
    ['dotsReadAsDashes', 'standard', 'relaxed', hand(TEXT, 7)],
    ['dotsReadAsDashes', 'relaxed', null, hand(TEXT, 4)],
    ['dashesReadAsDots', 'relaxed', 'fast', hand(TEXT, 20)],
    [
      'lettersRunTogether',
      'standard',
      'fast',
      hand('PARISCALLING', 20, (ms, kind) =>
        kind === 'gap' ? Math.min(ms, 140) : ms,
      ),
    ],
    [
      'lettersFallApart',
      'standard',
      'relaxed',
      hand(TEXT, 12, (ms, kind) => (kind === 'gap' ? ms * 1.9 : ms)),
    ],
  ])('says %s at %s, and offers %s', (fault, tier, offered, events) => {
    expect(hintFor(tier, events)).toEqual({ fault, tier: offered });
  });

  it('keeps quiet for a hand that fits, and for a few slips', () => {
    fc.assert(
      fc.property(fc.constantFrom(...TIERS), fc.nat(), (tier, seed) => {
        const random = seededRandom(seed);
        expect(
          hintFor(
            tier,
            hand(
              'THE TEAM MEETS AT 1500',
              TIER_WPM[tier],
              (ms) => ms * (0.75 + random() / 2),
            ),
          ),
        ).toBeNull();
      }),
    );
    expect(hintFor('standard', hand('CQ', 7))).toBeNull();
  });
});
