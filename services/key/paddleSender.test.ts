import * as fc from 'fast-check';

import { newIambic, runIambic, stepIambic } from '@/core/keying/iambic';
import {
  answerPattern,
  NOTHING_KEYED,
  stepKeyedAnswer,
} from '@/core/keying/keyedAnswer';
import { keyLimitsOf } from '@/core/keying/limits';

import { createPaddleSender } from './paddleSender';

const LIMITS = keyLimitsOf({ tier: 'standard', paddles: true, paddleWpm: 12 });
const { dotMs } = LIMITS;
/** The events' clock is not the timers'. */
const BOOT_MS = 5_000_000;

beforeEach(() => jest.useFakeTimers());

/** Each touch is a paddle, with when it goes down and up. */
const eventsOf = (touches) =>
  touches
    .flatMap(([mark, downMs, upMs]) => [
      { mark, down: true, atMs: BOOT_MS + downMs },
      { mark, down: false, atMs: BOOT_MS + upMs },
    ])
    .sort((a, b) => a.atMs - b.atMs);

function play(mode, events, lateMs = () => 0, finish = () => undefined) {
  const zeroMs = performance.now();
  let answer = NOTHING_KEYED;
  let tones = [];
  const sender = createPaddleSender(
    { mode, dotMs },
    {
      sound({ mark, durationMs }) {
        const startMs = Math.max(performance.now(), tones.at(-1)?.freeMs ?? 0);
        const tone = { mark, freeMs: startMs + durationMs + dotMs };
        tones.push(tone);
        return () => {
          if (startMs >= performance.now())
            tones = tones.filter((other) => other !== tone);
        };
      },
      show: () => undefined,
      send: (event) => (answer = stepKeyedAnswer(answer, event, LIMITS)),
    },
  );
  events.forEach((event, index) => {
    const dueMs = zeroMs + event.atMs - BOOT_MS + lateMs(index);
    jest.advanceTimersByTime(Math.max(0, dueMs - performance.now()));
    sender.move(event);
  });
  finish(sender);
  jest.advanceTimersByTime(20 * dotMs);
  return {
    answer,
    pattern: answerPattern(answer, LIMITS),
    heard: tones.map(({ mark }) => mark).join(''),
  };
}

// prettier-ignore
it.each([
  ['a held dot paddle', [['.', 0, 450]], '...', '...'],
  ['a brief tap', [['-', 0, 5]], '-', '-'],
  ['a squeeze let go in its third element', [['-', 0, 700], ['.', 50, 700]], '-.-', '-.-.'],
  ['a squeeze let go in a gap', [['.', 0, 550], ['-', 20, 550]], '.-', '.-.'],
  ['a dot tapped during a dash', [['-', 0, 50], ['.', 100, 130]], '-.', '-.'],
  ['a dot tapped into held dashes', [['-', 0, 1100], ['.', 500, 550]], '--.-', '--.-'],
  ['a second tap during its own element', [['-', 0, 60], ['-', 200, 260]], '--', '--'],
  ['two taps during one element', [['-', 0, 40], ['-', 90, 140], ['.', 200, 240]], '--.', '--.'],
  ['a paddle that bounces', [['.', 0, 2], ['.', 4, 60], ['.', 62, 64]], '.', '.'],
])('sends %s', (_, touches, inA, inB) => {
  for (const [mode, pattern] of [['A', inA], ['B', inB]]) {
    expect(play(mode, eventsOf(touches))).toMatchObject({ pattern, heard: pattern });
  }
});

const touchesOn = (mark) =>
  fc
    .array(
      fc.tuple(
        fc.integer({ min: 1, max: 900 }),
        fc.integer({ min: 1, max: 900 }),
      ),
      { maxLength: 6 },
    )
    .map((lengths) => {
      let atMs = 0;
      return lengths.map(([restMs, holdMs]) => [
        mark,
        (atMs += restMs),
        (atMs += holdMs),
      ]);
    });
const anyEvents = fc
  .tuple(touchesOn('.'), touchesOn('-'))
  .map((touches) => eventsOf(touches.flat()));
const anyMode = fc.constantFrom('A', 'B');

it('sends what the timestamps say, however late the events come, and then rests', () => {
  fc.assert(
    fc.property(
      anyMode,
      anyEvents,
      fc.func(fc.nat(400)),
      (mode, events, lateMs) => {
        let iambic = newIambic({ mode, dotMs });
        const elements = events.flatMap((event) => {
          const step = stepIambic(iambic, event);
          iambic = step.iambic;
          return step.begun;
        });
        elements.push(...runIambic(iambic, Infinity).begun);
        const { answer } = play(mode, events, lateMs);
        expect(answer).toEqual({
          ...NOTHING_KEYED,
          presses: elements.map(({ startMs, durationMs }) => ({
            startMs,
            durationMs,
          })),
        });
        expect(jest.getTimerCount()).toBe(0);
      },
    ),
    { numRuns: 500 },
  );
});

it('sounds exactly what it sends when the events are on time', () => {
  fc.assert(
    fc.property(anyMode, anyEvents, (mode, events) => {
      const { heard, pattern } = play(mode, events);
      expect(heard).toBe(pattern);
    }),
    { numRuns: 300 },
  );
});

it('leaves no tone, timer or press behind a cancel, wherever that comes', () => {
  fc.assert(
    fc.property(anyMode, anyEvents, fc.nat(24), (mode, events, count) => {
      const { answer, heard, pattern } = play(
        mode,
        events.slice(0, count),
        undefined,
        (sender) => {
          sender.cancel();
          expect(jest.getTimerCount()).toBe(0);
        },
      );
      expect(answer.downAtMs).toBeNull();
      expect(heard.length - pattern.length).toBeLessThanOrEqual(1);
    }),
    { numRuns: 300 },
  );
});
