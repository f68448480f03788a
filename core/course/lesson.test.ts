import * as fc from 'fast-check';

import {
  acceptsKey,
  advance,
  canJudge,
  currentChar,
  newLesson,
  phaseOf,
  timeoutOf,
} from './lesson';

const eventOf = (event) =>
  typeof event === 'string' ? { type: event } : event;
const play = (lesson, ...events) =>
  events.flat().map(eventOf).reduce(advance, lesson);
const begin = (prompts = 'MK', toIntroduce = '') =>
  play(
    newLesson({
      dotMs: 80,
      prompts: [...prompts],
      toIntroduce: [...toIntroduce],
    }),
    'resume',
  );
/** Presses and releases at these times. */
const keyed = (...timesMs) =>
  timesMs.map((atMs, i) => ({ type: i % 2 ? 'up' : 'down', atMs }));
const M = keyed(0, 240, 320, 560);

describe('the introduction', () => {
  it('sounds each new character, and scores no try', () => {
    const tried = play(begin('MK', 'KM'), M, 'done');
    expect(tried).toMatchObject({
      cue: 1,
      answers: [],
      verdict: { char: 'K', keyedInstead: 'M' },
    });
    expect(timeoutOf(tried)).toBeNull();
    expect(play(tried, keyed(9000, 9080))).toMatchObject({
      verdict: null,
      presses: [{ durationMs: 80 }],
    });
    const second = play(tried, 'next');
    expect([phaseOf(second), currentChar(second), second.cue]).toEqual([
      'introduction',
      'M',
      2,
    ]);
    expect(phaseOf(play(second, 'next'))).toBe('prompt');
  });

  it('can be skipped straight to prompt 1, and its replays are free', () => {
    const skipped = play(begin('MK', 'KM'), 'replay', 'skip');
    expect([phaseOf(skipped), currentChar(skipped), skipped.replayed]).toEqual([
      'prompt',
      'M',
      false,
    ]);
  });
});

describe('an answer', () => {
  it('has unlimited thinking time, and cannot be Done while empty', () => {
    const lesson = begin();
    expect([timeoutOf(lesson), canJudge(lesson)]).toEqual([null, false]);
    expect(play(lesson, 'done')).toBe(lesson);
  });

  it('is judged 1.5 s after each release, never while the key is down', () => {
    expect(timeoutOf(play(begin(), keyed(0, 240)))).toEqual({
      afterMs: 1500,
      event: { type: 'done' },
    });
    const held = play(begin(), keyed(0, 240, 320));
    expect(timeoutOf(held)).toBeNull();
    expect(play(held, 'done')).toBe(held);
  });

  it('is not split by a pause', () => {
    expect(play(begin(), keyed(0, 240, 640, 880), 'done').answers).toEqual([
      { char: 'M', right: true, replayed: false },
    ]);
  });

  it('ends on the timestamps when the timer is late', () => {
    const lesson = play(begin(), M, keyed(2060, 2140));
    expect(lesson).toMatchObject({
      verdict: { mistake: null },
      downAtMs: null,
    });
    expect(lesson.presses).toHaveLength(2);
  });

  it('leaves out a cancelled press', () => {
    expect(
      play(begin(), M, keyed(700), 'cancel', 'done').verdict.mistake,
    ).toBeNull();
  });

  it('leaves out a press that began during the verdict before it', () => {
    expect(
      play(begin(), M, 'done', keyed(700), 'next', { type: 'up', atMs: 1700 })
        .presses,
    ).toEqual([]);
  });

  it('has no time limit from the Dot and Dash buttons, and nor has its verdict', () => {
    const dash = { type: 'mark', mark: '-' };
    const lesson = play(begin(), dash, dash);
    const judged = play(lesson, 'done');
    expect([
      timeoutOf(lesson),
      timeoutOf(judged),
      judged.verdict.mistake,
    ]).toEqual([null, null, null]);
  });
});

describe('a verdict', () => {
  it.each([
    [keyed(0, 240, 320, 400), { kind: 'tooShort', press: 2 }, 'N', 'M'],
    [
      keyed(0, 240, 320, 480, 560, 800),
      { kind: 'tooLong', press: 2 },
      'O',
      'K',
    ],
    [keyed(0, 80), { kind: 'count', keyed: 1, wanted: 2 }, 'E', 'M'],
    [
      keyed(0, 200, 300, 500, 600, 800, 900, 1100),
      { kind: 'count', keyed: 4, wanted: 2 },
      null,
      'M',
    ],
  ])(
    'says why an answer is wrong (%#)',
    (presses, mistake, keyedInstead, char) => {
      expect(play(begin(char), presses, 'done').verdict).toEqual({
        char,
        mistake,
        keyedInstead,
      });
    },
  );

  it('lasts 0.8 s when right, with no replay', () => {
    const lesson = play(begin(), M, 'done');
    expect([lesson.cue, timeoutOf(lesson)]).toEqual([
      1,
      { afterMs: 800, event: { type: 'next' } },
    ]);
  });

  it('waits out the replay when wrong, which is not a second try', () => {
    const lesson = play(begin(), keyed(0, 80), 'done');
    expect([lesson.cue, timeoutOf(lesson), acceptsKey(lesson)]).toEqual([
      2,
      null,
      false,
    ]);
    expect(timeoutOf(play(lesson, 'heard')).afterMs).toBeGreaterThan(1500);
    expect(play(lesson, 'heard', M, 'done').answers).toEqual([
      { char: 'M', right: false, replayed: false },
    ]);
  });
});

it('charges a Replay to that prompt only', () => {
  const lesson = play(begin('MM'), 'replay', M, 'done', 'next', M, 'done');
  expect(lesson.answers.map(({ replayed }) => replayed)).toEqual([true, false]);
});

it('stands still while paused, and replays free on return', () => {
  const paused = play(begin(), keyed(0, 240, 320), 'pause');
  expect([timeoutOf(paused), acceptsKey(paused)]).toEqual([null, false]);
  expect(play(paused, 'resume')).toMatchObject({
    cue: 2,
    replayed: false,
    presses: [],
    downAtMs: null,
  });
});

it('answers each prompt once and in order, and can be finished, whatever happens', () => {
  const event = fc.oneof(
    fc.constantFrom(
      'done',
      'replay',
      'heard',
      'next',
      'skip',
      'pause',
      'resume',
      'cancel',
    ),
    fc.record({ type: fc.constantFrom('down', 'up'), atMs: fc.nat(5000) }),
    fc.constant({ type: 'mark', mark: '.' }),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 120, size: 'max' }), (events) => {
      let lesson = play(begin('KMR', 'R'), events, 'resume', 'cancel', 'skip');
      for (let i = 0; i < 4; i++)
        lesson = play(lesson, { type: 'mark', mark: '-' }, 'done', 'next');
      expect(phaseOf(lesson)).toBe('finished');
      expect(lesson.answers.map(({ char }) => char).join('')).toBe('KMR');
    }),
  );
});
