import * as fc from 'fast-check';

import { FORMS } from '@/core/course/plan';
import { scoreOf } from '@/core/course/scoring';
import { keyLimitsOf } from '@/core/keying/limits';
import { signsOf, textOf } from '@/core/morse/signs';
import { endOf, paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';
import { INITIAL_SETTINGS } from '@/core/records/settings';
import { TAIL_MS } from '@/core/tone/clips';

import { advance, newExercise } from './machine';
import { canJudge, phaseOf, targetOf } from './state';
import { timeoutOf } from './timeouts';

let conditions;

beforeEach(() => {
  conditions = {
    nowMs: 0,
    limits: keyLimitsOf(INITIAL_SETTINGS),
    pace: paceAt(15),
    screenReader: false,
  };
});

/** A number lets that many ms pass. `timer` fires the exercise's own timeout. */
function step(exercise, event) {
  if (typeof event === 'number') {
    conditions.nowMs += event;
    return exercise;
  }
  if (event === 'timer') return step(exercise, timer(exercise).event);
  if (event === 'played')
    return step(exercise, { type: event, cue: exercise.cue });
  return advance(
    exercise,
    typeof event === 'string' ? { type: event } : event,
    conditions,
  );
}
const timer = (exercise) => timeoutOf(exercise, conditions);
const play = (exercise, ...events) => events.flat().reduce(step, exercise);
const start = (kind, texts, toIntroduce = '') =>
  play(
    newExercise({
      form: { ...FORMS[kind], prompts: texts.length },
      source: (answers) => ({ target: signsOf(texts[answers.length]) }),
      toIntroduce: [...toIntroduce],
    }),
    'resume',
  );
const lesson = (texts = 'MK', toIntroduce = '') =>
  play(start('lesson', texts, toIntroduce), 'played');
/** Presses and releases at these times. */
const keyed = (...timesMs) =>
  timesMs.map((atMs, i) => ({ type: i % 2 ? 'up' : 'down', atMs }));
const sent = (text, fromMs = 0) =>
  keyed(
    ...textSpans(text, paceAt(15)).flatMap((span) => [
      fromMs + span.startMs,
      fromMs + endOf(span),
    ]),
  );
const typed = (text) => signsOf(text).map((sign) => ({ type: 'type', sign }));
const buttons = (pattern) =>
  [...pattern].map((mark) => ({ type: 'mark', mark }));
const playing = ({ cue }) => cue && textOf(cue.signs);
const M = sent('M');

describe('the introduction', () => {
  it('sounds each new character, and scores no try', () => {
    expect(playing(start('lesson', 'MK', 'KM'))).toBe('K');
    const tried = play(lesson('MK', 'KM'), M, 'done');
    expect(tried).toMatchObject({
      answers: [],
      verdict: { columns: [{ wanted: 'K', given: 'M' }] },
    });
    expect(timer(tried)).toBeNull();
    expect(play(tried, keyed(9000, 9080))).toMatchObject({
      verdict: null,
      keyed: { presses: [{ durationMs: 80 }] },
    });
    const second = play(tried, 'next');
    expect([phaseOf(second), playing(second)]).toEqual(['introduction', 'M']);
    expect(phaseOf(play(second, 'next'))).toBe('prompt');
  });

  it.each([1000, 1720])(
    'takes K keyed every %i ms as three right tries',
    (everyMs) => {
      const tries = [0, 1, 2].flatMap((i) => sent('K', i * everyMs));
      expect(play(lesson('MK', 'K'), tries, 'timer')).toMatchObject({
        rightTries: 3,
        verdict: { right: true },
      });
    },
  );

  it('parts a wrong try from the next, but not the presses of a slow one', () => {
    const slowK = keyed(1500, 1800, 2200, 2300, 2700, 3000);
    expect(play(lesson('MK', 'K'), sent('N'), slowK, 'timer').rightTries).toBe(
      1,
    );
  });

  it('reads a wrong try again when the limits change, but never a scored answer', () => {
    const slowK = keyed(0, 500, 650, 830, 980, 1480);
    const tried = ['K', ''].map((toIntroduce) =>
      play(lesson('KM', toIntroduce), slowK, 'done'),
    );
    conditions.limits = keyLimitsOf({ ...INITIAL_SETTINGS, tier: 'relaxed' });
    expect(
      tried.map((each) => play(each, 'limitsChanged').verdict.right),
    ).toEqual([true, false]);
  });

  it('can be skipped straight to prompt 1, and its replays are free', () => {
    const skipped = play(lesson('MK', 'KM'), 'help', 'skip');
    expect([phaseOf(skipped), playing(skipped), skipped.helped]).toEqual([
      'prompt',
      'M',
      false,
    ]);
  });
});

describe.each(['lesson', 'send'])('a keyed character in %s', (kind) => {
  const begin = (texts = 'MK') => {
    const exercise = start(kind, texts);
    return exercise.cue ? play(exercise, 'played') : exercise;
  };

  it('has unlimited thinking time, and cannot be Done while empty', () => {
    const exercise = begin();
    expect([timer(exercise), canJudge(exercise)]).toEqual([null, false]);
    expect(play(exercise, 'done')).toBe(exercise);
  });

  it('is judged 1.5 s after each release, never while the key is down', () => {
    expect(timer(play(begin(), keyed(0, 240)))).toEqual({
      afterMs: 1500,
      event: { type: 'done' },
    });
    const held = play(begin(), keyed(0, 240, 320));
    expect(timer(held)).toBeNull();
    expect(play(held, 'done')).toBe(held);
  });

  it('is not split by a pause', () => {
    expect(play(begin(), keyed(0, 240, 640, 880), 'done').verdict.right).toBe(
      true,
    );
  });

  it('ends on the timestamps when the timer is late', () => {
    const exercise = play(begin(), M, keyed(2060, 2140));
    expect(exercise.verdict.right).toBe(true);
    expect(exercise.keyed.presses).toHaveLength(2);
  });

  it('leaves out a cancelled press', () => {
    expect(play(begin(), M, keyed(700), 'cancel', 'done').verdict.right).toBe(
      true,
    );
  });

  it('has no time limit from the Dot and Dash buttons, and nor has its verdict', () => {
    const exercise = play(begin(), buttons('--'));
    const judged = play(exercise, 'done');
    expect([timer(exercise), timer(judged), judged.verdict.right]).toEqual([
      null,
      null,
      true,
    ]);
  });

  it('takes back a slip on the buttons, but not a press of the key', () => {
    expect(
      play(begin(), buttons('-.'), 'backspace', buttons('-'), 'done').verdict
        .right,
    ).toBe(true);
    expect(play(begin(), sent('G'), 'backspace', 'done').verdict.right).toBe(
      false,
    );
  });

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
  ])('says why an answer is wrong (%#)', (presses, mistake, given, wanted) => {
    expect(play(begin(wanted), presses, 'done').verdict).toEqual({
      right: false,
      columns: [{ wanted, given }],
      mistake,
    });
  });

  it('shows a right verdict for 0.8 s, with no replay', () => {
    const exercise = play(begin(), M, 'done');
    expect([exercise.cue, timer(exercise)]).toEqual([
      null,
      { afterMs: 800, event: { type: 'next' } },
    ]);
  });

  it('plays the character after a wrong answer, which is not a second try', () => {
    const exercise = play(begin(), keyed(0, 80), 'done');
    expect([playing(exercise), timer(exercise).event.type]).toEqual([
      'M',
      'stalled',
    ]);
    expect(timer(play(exercise, 'played')).afterMs).toBeGreaterThan(1500);
    expect(play(exercise, 'played', M, 'done').answers).toEqual(
      exercise.answers,
    );
  });

  it('charges help to that prompt only', () => {
    const helped = play(begin('MM'), 'help');
    expect(playing(helped)).toBe('M');
    const { answers } = play(helped, M, 'done', 'next', M, 'done');
    expect(answers.map((answer) => answer.helped)).toEqual([true, false]);
  });

  it('stands still for a call, and starts the prompt again free', () => {
    const paused = play(begin(), keyed(0, 240, 320), {
      type: 'pause',
      pause: 'interruption',
    });
    expect(timer(paused)).toBeNull();
    expect(play(paused, M)).toBe(paused);
    const resumed = play(paused, 'resume');
    expect(resumed).toMatchObject({
      helped: false,
      keyed: { presses: [], downAtMs: null },
    });
    expect(playing(resumed)).toBe(kind === 'lesson' ? 'M' : null);
  });
});

describe.each(['lesson', 'send', 'sendWords'])(
  'keying along with a verdict in %s',
  (kind) => {
    it('holds the next prompt until the key is still, and is no part of its answer', () => {
      const along = play(
        start(kind, 'KM'),
        sent('E'),
        'done',
        keyed(900, 1140, 1220),
        'played',
      );
      expect(timer(along)).toBeNull();
      const next = play(along, { type: 'up', atMs: 5000 }, 'timer');
      expect([phaseOf(next), next.keyed.presses]).toEqual(['prompt', []]);
      expect(play(next, sent('M', 9000), 'done').verdict.right).toBe(true);
    });
  },
);

describe.each(Object.keys(FORMS))('%s', (kind) => {
  const give = (text) =>
    FORMS[kind].respond === 'pad' ? [200, ...typed(text)] : sent(text);

  it('comes back from the exit dialog as it stood, with no undo and no free replay', () => {
    const begun = play(start(kind, 'KM'), give('E'), 'played');
    const back = play(
      begun,
      { type: 'pause', pause: 'dialog' },
      60_000,
      'resume',
    );
    expect(back).toEqual({ ...begun, disturbed: true });
    expect(scoreOf(play(back, 'done').answers).errors).toEqual({ K: 1 });
  });

  it('moves on even if no sound ever reports its end', () => {
    let exercise = play(start(kind, 'KM'), give('E'), 'done');
    for (let timers = 0; timers < 4 && exercise.verdict; timers++)
      exercise = play(exercise, 'timer');
    expect([phaseOf(exercise), targetOf(exercise)]).toEqual(['prompt', ['M']]);
  });

  it('waits for Next with a screen reader, and times nothing', () => {
    conditions.screenReader = true;
    const exercise = play(start(kind, 'KM'), 5000, give('K'), 'done');
    expect([timer(exercise), exercise.answers[0].answerMs]).toEqual([
      null,
      null,
    ]);
  });

  it('answers each prompt once and in order, and can be finished, whatever happens', () => {
    const event = fc.oneof(
      fc.constantFrom(
        ...'done help played next nextCue skip resume cancel backspace endLetter'.split(
          ' ',
        ),
      ),
      fc.record({ type: fc.constantFrom('down', 'up'), atMs: fc.nat(5000) }),
      fc.record({
        type: fc.constant('pause'),
        pause: fc.constantFrom('dialog', 'interruption'),
      }),
      fc.constantFrom(...buttons('.'), ...typed('K '), 500),
    );
    fc.assert(
      fc.property(
        fc.array(event, { maxLength: 120, size: 'max' }),
        (events) => {
          const begun = start(kind, 'KMR', kind === 'lesson' ? 'R' : '');
          let exercise = play(begun, events, 'resume', 'cancel', 'skip');
          for (let i = 0; i < 4; i++)
            exercise = play(
              exercise,
              500,
              buttons('-'),
              typed('K'),
              'done',
              'next',
            );
          expect(phaseOf(exercise)).toBe('finished');
          const asked = exercise.answers.flatMap(({ columns }) =>
            columns.map(({ wanted }) => wanted),
          );
          expect(asked.join('')).toBe('KMR');
        },
      ),
    );
  });
});

describe('Listen', () => {
  const heard = () => play(start('listen', 'KM'), 1000, 'played');

  it('sounds nothing more after a right tap, and moves on within half a second', () => {
    const exercise = play(start('listen', 'KM'), 700, typed('K'));
    expect([exercise.cue, timer(exercise).event.type]).toEqual([null, 'next']);
    expect(timer(exercise).afterMs).toBeLessThanOrEqual(500);
  });

  it('plays the right character and then the tapped one after a wrong tap', () => {
    const wrong = play(heard(), typed('M'));
    expect(wrong.cue).toEqual({ signs: ['K'], role: 'target' });
    expect(play(wrong, 'played', 'timer').cue).toEqual({
      signs: ['M'],
      role: 'given',
    });
  });

  it('does not take the second half of a double tap as the next answer', () => {
    expect(
      play(heard(), typed('K'), 300, 'timer', 99, typed('K')).answers,
    ).toHaveLength(1);
  });

  it.each([
    ['from the end of the sound', [400], 400 + TAIL_MS],
    [
      'from the first hearing, in spite of a replay',
      [400, 'help', 1000, 'played', 100],
      1500 + TAIL_MS,
    ],
    ['not after a pause', [{ type: 'pause', pause: 'dialog' }, 'resume'], null],
  ])('times an answer %s', (_, events, answerMs) => {
    expect(play(heard(), events, typed('K')).answers).toMatchObject([
      { answerMs },
    ]);
  });
});

it('shows a character to Send with no sound, and times it to the first touch', () => {
  const shown = start('send', 'MK');
  expect(shown.cue).toBeNull();
  expect(
    play(shown, 900, M[0], 2000, M.slice(1), 'done').answers,
  ).toMatchObject([{ answerMs: 900 }]);
});

describe('Words', () => {
  it('can be typed and mended while the word still plays', () => {
    const exercise = play(
      start('copyWords', ['CQ DE']),
      500,
      typed(' CQ  DX'),
      'backspace',
      typed('E'),
    );
    expect([playing(exercise), textOf(exercise.typed)]).toEqual([
      'CQ DE',
      'CQ DE',
    ]);
    expect(play(exercise, 'done').verdict.right).toBe(true);
  });

  it('takes an empty copy only once the word has ended', () => {
    const exercise = start('copyWords', ['ARM']);
    expect(canJudge(exercise)).toBe(false);
    expect(scoreOf(play(exercise, 'played', 'done').answers).correct).toBe(0);
  });

  it('keeps what was typed through a replay and a call', () => {
    const exercise = play(
      start('copyWords', ['ARM']),
      500,
      typed('AR'),
      'help',
    );
    expect(
      play(exercise, { type: 'pause', pause: 'interruption' }, 'resume').typed,
    ).toEqual(['A', 'R']);
  });

  it('leaves a sender time to think between letters', () => {
    const begun = play(start('sendWords', ['ARM']), sent('A'), sent('R', 4000));
    expect(begun.verdict).toBeNull();
    const whole = play(begun, sent('M', 8000));
    expect(timer(whole).afterMs).toBe(1500);
    expect(play(whole, 'timer').verdict.right).toBe(true);
  });

  it('can be sent with the buttons and End letter', () => {
    const exercise = play(
      start('sendWords', ['AM']),
      buttons('.-'),
      'endLetter',
      buttons('--'),
      'done',
    );
    expect(exercise.verdict.right).toBe(true);
  });
});
