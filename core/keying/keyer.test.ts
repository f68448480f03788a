import * as fc from 'fast-check';

import { endOf, paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';
import { seededRandom } from '@/test/random';

import {
  answerPattern,
  answerSigns,
  NOTHING_KEYED,
  stepKeyedAnswer,
} from './keyedAnswer';
import {
  allLetters,
  litPattern,
  newKeyer,
  shownLetters,
  silenceWaitMs,
  stepKeyer,
} from './keyer';
import { signsOfLetters } from './letters';
import { keyLimitsOf } from './limits';
import { TIER_WPM, TIERS } from './tiers';

const STANDARD = keyLimitsOf({ tier: 'standard' });
const relaxed = (from) => ({
  type: 'limits',
  limits: keyLimitsOf({ tier: 'relaxed' }),
  from,
});
const [dot, dash] = [...'.-'].map((mark) => ({ type: 'mark', mark }));

const eventsOf = (events) =>
  events
    .flat()
    .map((event) => (typeof event === 'string' ? { type: event } : event));
const run = (keyer, ...events) => eventsOf(events).reduce(stepKeyer, keyer);
const standard = (...events) => run(newKeyer(STANDARD), ...events);
const answerOf = (...events) =>
  eventsOf(events).reduce(
    (answer, event) => stepKeyedAnswer(answer, event, STANDARD),
    NOTHING_KEYED,
  );
const keyed = (...timesMs) =>
  timesMs.map((atMs, i) => ({ type: i % 2 ? 'up' : 'down', atMs }));
const textOf = (keyer, lettersOf = shownLetters) =>
  signsOfLetters(lettersOf(keyer))
    .map((sign) => sign ?? '?')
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
          let keyer = newKeyer(keyLimitsOf({ tier }));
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
      standard(keyed(0, 200), relaxed('next'), keyed(210, 410), 'silence'),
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
  expect(erased.map((keyer) => textOf(keyer))).toEqual(['A ', 'A', '']);
  expect(erased.map(litPattern)).toEqual(['.-', '.-', '']);
});

it('takes Dot and Dash buttons with no time limit', () => {
  expect(silenceWaitMs(standard(dot))).toBeNull();
  expect(
    textOf(standard(dot, dash, 'endLetter', dash, 'space', dot, 'endLetter')),
  ).toBe('AT E');
});

it('counts the open letter in the whole text, but does not show it yet', () => {
  const keyer = standard(dash, 'endLetter', dot, dash);
  expect([textOf(keyer), textOf(keyer, allLetters)]).toEqual(['T', 'TA']);
});

it('makes a space of a long pause after Backspace, or after a change of tier', () => {
  const erased = standard(hand('HELLOT', 15), 'backspace');
  expect(silenceWaitMs(erased)).toBe(2400);
  expect(textOf(run(erased, 'silence', hand('WORLD', 15), 'silence'))).toBe(
    'HELLO WORLD',
  );
  expect(textOf(run(erased, 'silence', 'backspace'))).toBe('HELL');
  expect(
    textOf(standard(keyed(0, 60), relaxed('next'), keyed(900, 960), 'silence')),
  ).toBe('E E');
});

it('sets no time limit after Backspace among the buttons', () => {
  expect(
    silenceWaitMs(standard(dot, 'endLetter', dot, 'backspace')),
  ).toBeNull();
});

it('puts cleared text back in front of what came since', () => {
  const letters = allLetters(standard(hand('CQ', 15), 'silence', 'silence'));
  expect(
    textOf(standard(hand('DE', 15), { type: 'restore', letters }, 'silence')),
  ).toBe('CQ DE');
});

describe('reading the text again', () => {
  it('mends letters and spaces, and leaves the last letter open', () => {
    const before = standard(hand('SOS AN', 7));
    expect(textOf(before, allLetters)).toBe('TTT TTT TTT TT TT');
    const after = run(before, relaxed('text'));
    expect([textOf(after), litPattern(after)]).toEqual(['SOS A', '-.']);
  });

  it('keeps what the buttons wrote, and the join that Backspace made', () => {
    const later = hand('I', 7).map((event) => ({
      ...event,
      atMs: event.atMs + 9000,
    }));
    const keyer = standard(
      dash,
      'space',
      hand('HE', 7),
      'backspace',
      'backspace',
      later,
    );
    expect(textOf(run(keyer, relaxed('text')), allLetters)).toBe('T HI');
  });
});

describe('on the Key tab and in an answer alike', () => {
  const bothOf = (...events) => [
    textOf(standard(...events), allLetters),
    answerSigns(answerOf(...events), STANDARD).join(''),
  ];

  it.each([
    ['a bounce as a dash closes', [0, 2, 4, 240], 'T'],
    ['a break of 7.9 ms', [0, 100, 107.9, 200], 'T'],
    ['a break of 8 ms', [0, 100, 108, 200], 'I'],
    ['presses and gaps of 15 ms', [0, 15, 30, 45, 60, 75], 'S'],
  ])('reads %s', (_, timesMs, text) => {
    expect(bothOf(keyed(...timesMs))).toEqual([text, text]);
  });

  it('reads any text through bounces at every edge', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[A-Z]{1,5}( [A-Z0-9]{1,5})?$/),
        fc.nat(),
        (text, seed) => {
          const random = seededRandom(seed);
          const timesMs = hand(text, 15).flatMap(({ atMs }) => [
            atMs,
            ...Array.from(
              { length: 2 * Math.floor(3 * random()) },
              () => (atMs += 4 * random()),
            ),
          ]);
          expect(bothOf(keyed(...timesMs))).toEqual([text, text]);
        },
      ),
    );
  });

  it('takes back the presses from a given time', () => {
    expect(
      bothOf(keyed(0, 80, 160, 240, 320), { type: 'cancel', fromMs: 160 }),
    ).toEqual(['E', 'E']);
  });

  it('parts letters and words with the buttons', () => {
    expect(bothOf(dot, dash, 'endLetter', dash, 'space', dot)).toEqual([
      'AT E',
      'AT E',
    ]);
  });
});

it('never splits a one-character answer at a pause', () => {
  expect(answerPattern(answerOf(keyed(0, 240, 640, 880)), STANDARD)).toBe('--');
});
