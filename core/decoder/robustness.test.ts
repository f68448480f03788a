import * as fc from 'fast-check';

import {
  addInto,
  SAMPLE_RATE,
  samplesIn,
  signal,
} from '@/bench/decoder/acoustics';
import { chanceFrom } from '@/bench/decoder/chance';
import { BEEPERS } from '@/bench/decoder/everyday';
import { inRoom, record } from '@/bench/decoder/recording';
import { decode, stream } from '@/scripts/decodeSound';

import { createDecoder, type Decoder, type Reading } from './decoder';
import { TRACE_FRAMES } from './reading';

const PARIS = inRoom('PARIS', 25, { leadSeconds: 0.3, tailSeconds: 0.5 });

function tone(
  seconds: number,
  hz: number,
  isOn = (_: number) => true,
): Float32Array {
  return signal(samplesIn(seconds), (t) =>
    isOn(t) ? 0.1 * Math.sin(2 * Math.PI * hz * t) : 0,
  );
}

function expectSane({
  levelDb,
  thresholdDb,
  wpm,
  pitchHz,
  trace,
}: Reading): void {
  const levels = trace.flatMap((frame) => [frame.levelDb, frame.thresholdDb]);
  expect(
    [levelDb, thresholdDb, wpm ?? 0, pitchHz ?? 0, ...levels].every(
      Number.isFinite,
    ),
  ).toBe(true);
}

describe('other sounds', () => {
  it.each([
    ['a steady tone', tone(10, 700, (t) => t > 1 && t < 9)],
    ['one beep', tone(4, 700, (t) => t > 1 && t < 1.2)],
    ['an alarm', tone(10, 2000, (t) => t % 0.4 < 0.2)],
  ])('prints nothing for %s', (_, samples) => {
    expect(decode({ samples, sampleRate: SAMPLE_RATE })).toMatchObject({
      text: '',
      wpm: null,
    });
  });

  it('says that a held tone is not Morse', () => {
    const decoder = createDecoder({ sampleRate: SAMPLE_RATE });
    decoder.push(tone(5, 700, (t) => t > 1));
    expect(decoder.read().advice).toBe('notMorse');
  });

  it.each(Object.keys(BEEPERS))(
    'never prints for %s, and says that it is not Morse',
    (name) => {
      const sound = inRoom('', 15, {
        rhythmMs: BEEPERS[name](chanceFrom(1)),
        hz: 2000,
      });
      const decoder = createDecoder(sound);
      const readings: Reading[] = [];
      stream(decoder, sound, () => readings.push(decoder.read()));
      decoder.stop();
      expect(
        [...readings, decoder.read()].map(({ text }) => text).join(''),
      ).toBe('');
      expect(new Set(readings.map(({ advice }) => advice))).toEqual(
        new Set([null, 'notMorse']),
      );
    },
  );

  it.each(['speech', 'music', 'birds', 'drums', 'knocks'])(
    'prints nothing for %s that crosses the line',
    (name) => {
      const sound = record({
        text: '',
        wpm: 15,
        leadSeconds: 12,
        noisesDb: { [name]: 0 },
      });
      const decoder = createDecoder(sound);
      let crossed = false;
      stream(decoder, sound, () => {
        const { levelDb, thresholdDb } = decoder.read();
        crossed ||= levelDb > thresholdDb + 10;
      });
      decoder.stop();
      expect(crossed).toBe(true);
      expect(decoder.read().text).toBe('');
    },
  );

  it('reads Morse beside a louder steady tone', () => {
    const sound = inRoom('PARIS', 15, { toneDb: -40 });
    addInto(sound.samples, tone(8, 1000));
    expect(decode(sound).text).toBe('PARIS');
  });

  it('follows the louder of two senders', () => {
    const sound = record({
      text: 'LOUD ONE HERE',
      wpm: 15,
      hz: 600,
      tailSeconds: 1,
    });
    const weak = record({
      text: 'QRM QRM QRM QRM QRM',
      wpm: 20,
      hz: 1100,
      toneDb: -42,
      leadSeconds: 0.6,
    });
    addInto(sound.samples, weak.samples);
    expect(decode(sound).text).toBe('LOUD ONE HERE');
  });
});

describe('bad input', () => {
  it('reads a clipped tone', () => {
    const samples = PARIS.samples.map((value) =>
      Math.max(-1, Math.min(1, 60 * value)),
    );
    expect(decode({ ...PARIS, samples }).text).toBe('PARIS');
  });

  it('refuses a sample rate that is none', () => {
    for (const sampleRate of [0, -1, NaN, Infinity]) {
      expect(() => createDecoder({ sampleRate })).toThrow(RangeError);
    }
  });

  it('gives the same reading however the sound is cut into chunks', () => {
    const sizes = fc.array(fc.integer({ min: 0, max: 9000 }), {
      maxLength: 12,
    });
    fc.assert(
      fc.property(
        fc.constantFrom(16_000, 22_050, 11_025),
        sizes,
        (sampleRate, cuts) => {
          const [whole, cut] = [
            createDecoder({ sampleRate }),
            createDecoder({ sampleRate }),
          ];
          whole.push(PARIS.samples);
          let at = 0;
          for (const size of [1, ...cuts, Infinity]) {
            cut.push(PARIS.samples.subarray(at, (at += size)));
            cut.read();
          }
          expect(whole.read().text).not.toBe('');
          expect(cut.read()).toEqual(whole.read());
        },
      ),
      { numRuns: 8, seed: 1 },
    );
  });

  it('never throws or sticks, whatever came before', () => {
    const wild = fc.oneof(
      fc.constantFrom(0, 1, -1, NaN, Infinity, -Infinity, 1e30),
      fc.float(),
    );
    const chunk = fc
      .tuple(fc.array(wild, { minLength: 1, maxLength: 40 }), fc.nat(5000))
      .map(([values, length]) =>
        Float32Array.from({ length }, (_, i) => values[i % values.length]),
      );
    const step = fc.oneof(
      chunk.map((samples) => (decoder: Decoder) => decoder.push(samples)),
      wild.map((value) => (decoder: Decoder) => decoder.setSensitivity(value)),
      fc
        .constantFrom('stop', 'clear')
        .map((name) => (decoder: Decoder) => decoder[name]()),
    );
    fc.assert(
      fc.property(fc.array(step, { maxLength: 12, size: 'max' }), (steps) => {
        const decoder = createDecoder(PARIS);
        for (const take of steps) {
          take(decoder);
          expectSane(decoder.read());
        }
        decoder.setSensitivity(5);
        decoder.push(new Float32Array(samplesIn(2)));
        decoder.clear();
        stream(decoder, PARIS);
        decoder.stop();
        expect(decoder.read().text).toBe('PARIS ');
      }),
      { numRuns: 15, seed: 1 },
    );
  });

  it('keeps its reading bounded, and all of the text, in a long session', () => {
    const decoder = createDecoder(PARIS);
    for (let i = 0; i < 20; i++) stream(decoder, PARIS);
    const { text, symbols, trace } = decoder.read();
    expect(text.trim()).toBe('PARIS '.repeat(20).trim());
    expect(symbols.length).toBeLessThanOrEqual(120);
    expect(trace).toHaveLength(TRACE_FRAMES);
  });
});
