import * as fc from 'fast-check';

import { record } from '@/bench/decoder/recording';
import { endOf, paceAt, textSpans, type Span } from '@/core/morse/timing';

import { levelBand, type Band, type Tuning } from './band';
import { pulsesFromClicks } from './clicks';
import { FLOOR_FRAMES, noiseFloor } from './floor';
import type { Mark } from './marks';
import { amplitudeOf, dbOf } from './math';
import { findPulses } from './pulses';
import { createResampler, WORK_RATE } from './resampler';
import { findStrokes } from './rhythm';
import { createSampleInput } from './sources';
import { fistAt } from './speed';
import { spell, wordGapFromDots } from './spelling';
import { keepMorse } from './verdict';
import { weighPulses, type WeighedPulse } from './weigh';

const LINE = new Float32Array(400).fill(amplitudeOf(16));

function bandOf(
  samples: Float32Array,
  tuning: Tuning,
): { band: Band; pitches: number[] } {
  const input = createSampleInput(16_000);
  let to = 0;
  input.push(samples, 0, () => to++);
  return {
    band: input.band(tuning, { from: 0, to }, 3),
    pitches: input.pitches(),
  };
}

/** Clean marks at 15 WPM, each `biasMs` too long. */
function marksOf(spans: Span[], biasMs = 0): Mark[] {
  const sound = {
    levelDb: -20,
    snrDb: 40,
    shareDb: 0,
    standoutDb: 35,
    steadiness: 1,
    ripple: 0,
    spill: 0,
  };
  return spans.map((span) => ({
    ...sound,
    startMs: span.startMs,
    endMs: endOf(span) + biasMs,
    roughDotMs: 80,
  }));
}

const PARIS = textSpans('PARIS', paceAt(15));

describe('from samples to levels', () => {
  it('resamples any rate to the working rate, keeping the level', () => {
    fc.assert(
      fc.property(fc.integer({ min: 8000, max: 48_000 }), (rate) => {
        const out = createResampler(rate)(new Float32Array(rate).fill(0.5));
        expect(out).toHaveLength(WORK_RATE);
        expect(out[100]).toBeCloseTo(0.5, 3);
      }),
      { numRuns: 10 },
    );
  });

  it('nominates the pitch of a keyed tone under louder noise, and tunes onto it', () => {
    const { samples } = record({
      text: 'PARIS',
      wpm: 15,
      hz: 737,
      snrDb: -6,
      tailSeconds: 0,
    });
    const { band, pitches } = bandOf(samples, { hz: 728, mode: 'narrow' });
    expect(Math.abs(pitches[0] - 737)).toBeLessThan(12);
    expect(Math.abs(band.tuning.hz - 737)).toBeLessThan(2);
    expect(band.smoothing).toBe(3);
  });

  it('takes the floor as the 10th percentile of the last 2 s', () => {
    const levels = fc.array(fc.integer({ min: -90, max: 0 }), {
      minLength: 100,
      maxLength: 300,
    });
    fc.assert(
      fc.property(levels, (levelsDb) => {
        const floor = noiseFloor(
          Float32Array.from(levelsDb, (db) => amplitudeOf(db) ** 2),
        );
        const sorted = levelsDb.slice(-FLOOR_FRAMES).sort((a, b) => a - b);
        expect(dbOf(floor[floor.length - 1])).toBeCloseTo(sorted[10], 3);
      }),
    );
  });
});

describe('from levels to pulses', () => {
  const quiet = new Array<number>(20).fill(0.001);
  const bandWith = (...levels: number[]): Band =>
    levelBand(Float32Array.from([...quiet, ...levels, ...quiet]), 0);

  it('places edges between frames, at half the height', () => {
    const [pulse] = findPulses(bandWith(0.5, 1, 1, 1, 1, 0.25), LINE);
    expect(pulse.startMs).toBeCloseTo(400, 0);
    expect(pulse.endMs).toBeCloseTo(493, 0);
  });

  it('parts pulses whose gap is filled with echo above the line', () => {
    expect(
      findPulses(bandWith(1, 1, 1, 0.4, 0.3, 0.2, 1, 1, 1), LINE),
    ).toHaveLength(2);
  });

  it("weighs an echo as no mark, against the tone's peak", () => {
    const band = bandWith(1, 1, 1, 1, 0.05, 0.35, 0.35, 0.01, 1, 1, 1, 1);
    const signs = weighPulses(band, findPulses(band, LINE)).map(
      ({ down }) => down > 0,
    );
    expect(signs.filter(Boolean)).toHaveLength(2);
  });

  it('finds marks by their clicks when echo outweighs the tone', () => {
    const room = { decaySeconds: 0.5, directDb: -2 };
    const { samples, spans } = record({
      text: 'PARIS',
      wpm: 12,
      room,
      tailSeconds: 1,
    });
    const { band } = bandOf(samples, { hz: 600, mode: 'clicks' });
    const pulses = pulsesFromClicks(band, band.splash!, LINE);
    expect(pulses).toHaveLength(spans.length);
    pulses.forEach(({ pulse }, i) => {
      expect(
        Math.abs(pulse.endMs - pulse.startMs - spans[i].durationMs),
      ).toBeLessThan(25);
    });
  });
});

describe('from pulses to marks', () => {
  const pulse = (
    startMs: number,
    endMs: number,
    down = 8,
    upBefore = 8,
  ): WeighedPulse => ({
    pulse: {
      startMs,
      endMs,
      first: 0,
      last: 0,
      level: 1,
      noise: 0,
      loud: true,
      open: false,
    },
    down,
    upBefore,
  });
  const strokesOf = (...pulses: WeighedPulse[]): number[][] =>
    findStrokes(pulses, { dotMs: 80, firm: true }, 0).strokes.map(
      ({ first, last }) => [first, last],
    );

  it('joins a dash that a shallow dip has cut', () => {
    expect(
      strokesOf(
        pulse(0, 80),
        pulse(160, 270),
        pulse(290, 400, 8, 1),
        pulse(480, 560),
      ),
    ).toEqual([
      [0, 0],
      [1, 2],
      [3, 3],
    ]);
  });

  it('drops a weak blip that fits no rhythm', () => {
    expect(
      strokesOf(pulse(0, 240), pulse(330, 355, 1), pulse(480, 560)),
    ).toEqual([
      [0, 0],
      [2, 2],
    ]);
  });

  it('keeps marks that are keyed like Morse, but not two alone or at random levels', () => {
    const marks = marksOf(PARIS);
    const uneven = marks.map((mark, i) => ({
      ...mark,
      levelDb: 9 * (i % 2),
      standoutDb: 15,
      spill: 0.5,
      ripple: 0.2,
    }));
    expect(keepMorse(marks, [], 0).marks).toEqual(marks);
    expect(keepMorse(marks.slice(0, 2), [], 0).marks).toEqual([]);
    expect(keepMorse(uneven, [], 0).marks).toEqual([]);
  });
});

describe('from marks to symbols', () => {
  it('corrects the median dot by the short gaps, and has dashes from two dots', () => {
    const fist = fistAt(marksOf(PARIS, 20), 0, 0);
    expect(fist).toMatchObject({ dotMs: 80, biasMs: 20 });
    expect(fist.dashFromMs).toBeLessThanOrEqual(2 * 80 + 20);
    expect(fist.dashFromMs).toBeGreaterThan(1.75 * 80 + 20);
  });

  it('learns word gaps apart from the dot', () => {
    expect(wordGapFromDots([3, 3, 7, 3])).toBeCloseTo(4.7, 1);
    expect(wordGapFromDots([10, 10, 23, 10])).toBeCloseTo(15.8, 1);
  });

  it('closes the letter, then the word, as the silence grows', () => {
    const marks = marksOf(PARIS);
    const closings = [100, 200, 500].map((ms) =>
      spell(marks, 0, 0, marks[marks.length - 1].endMs + ms).closing.join(''),
    );
    expect(closings).toEqual(['', ' ', ' /']);
  });
});
