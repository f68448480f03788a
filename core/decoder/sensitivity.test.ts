import { chanceFrom } from '@/bench/decoder/chance';
import { inRoom, record } from '@/bench/decoder/recording';
import { decode, stream, type Sound } from '@/scripts/decodeSound';

import { createDecoder } from './decoder';
import { TRACE_FRAMES } from './reading';
import { demandsAt, thresholdDbAt } from './sensitivity';

const FAINT = record({
  text: 'CQ CQ DE K7X',
  wpm: 8,
  snrDb: -12.5,
  toneDb: -40,
});

function adviceThrough(sound: Sound, sensitivity: number) {
  const decoder = createDecoder({ ...sound, sensitivity });
  const given = new Set();
  stream(decoder, sound, () => given.add(decoder.read().advice));
  given.delete(null);
  return [...given];
}

describe('the sensitivity', () => {
  it('puts the line from 24 dB at 1 to 6 dB at 10, and no further', () => {
    expect([1, 5, 10, -3, 99, NaN].map(thresholdDbAt)).toEqual([
      24, 16, 6, 24, 6, 16,
    ]);
  });

  it('asks for a weaker tone at every step', () => {
    for (let step = 2; step <= 10; step++) {
      expect(demandsAt(step).meanOverFloor).toBeLessThan(
        demandsAt(step - 1).meanOverFloor,
      );
    }
  });

  it.each([
    [-4, 1, 4],
    [-9, 3, 5],
    [-12.5, 5, 10],
  ])('misses a tone of %d dB at %d, and reads it at %d', (snrDb, low, high) => {
    const sound = record({ text: 'CQ CQ', wpm: 8, snrDb });
    expect(decode(sound, low).text).toBe('');
    expect(decode(sound, high).text).toBe('CQ CQ');
  });

  it('loses no whole message at -10 dB by default', () => {
    for (let seed = 1; seed <= 20; seed++) {
      const take = { text: 'AT OVER 73 OVER', wpm: 22, snrDb: -10 };
      const { text } = decode(record(take, chanceFrom(seed)));
      expect(text.length).toBeGreaterThan(10);
    }
  });

  it('keeps what was read when it is lowered', () => {
    const decoder = createDecoder({ sampleRate: 16_000 });
    stream(decoder, record({ text: 'PARIS', wpm: 15, snrDb: -6 }));
    decoder.setSensitivity(1);
    stream(decoder, record({ text: 'MORE', wpm: 15, snrDb: -6 }));
    expect(decoder.read().text).toBe('PARIS ');
  });
});

describe('advice', () => {
  it('leads from no text to the right text', () => {
    const decoder = createDecoder(FAINT);
    stream(decoder, FAINT);
    const { text, advice, advisedSensitivity } = decoder.read();
    expect({ text, advice }).toEqual({ text: '', advice: 'raise' });
    decoder.setSensitivity(advisedSensitivity!);
    expect(decoder.read()).toMatchObject({
      text: 'CQ CQ DE K7X ',
      advice: null,
    });
  });

  it.each([
    ['a loud tone', inRoom('PARIS PARIS', 15, { toneDb: -6 })],
    ['hiss', record({ text: '', wpm: 15, leadSeconds: 10 })],
    [
      'speech',
      record({ text: '', wpm: 15, leadSeconds: 10, noisesDb: { speech: 10 } }),
    ],
  ])('is not given on %s', (_, sound) => {
    for (const sensitivity of [1, 5])
      expect(adviceThrough(sound, sensitivity)).toEqual([]);
  });
});

describe('the trace', () => {
  it('shows each mark, and each mark crosses the line', () => {
    const sound = inRoom('PARIS K', 20, { snrDb: 0, tailSeconds: 0.4 });
    const { trace, levelDb } = decode(sound);
    expect(trace).toHaveLength(TRACE_FRAMES);
    expect(levelDb).toBe(trace[TRACE_FRAMES - 1].levelDb);
    const drawn = trace
      .map((frame) =>
        !frame.mark ? ' ' : frame.levelDb > frame.thresholdDb ? '#' : '_',
      )
      .join('')
      .trim()
      .split(/ +/);
    expect(drawn).toHaveLength(sound.spans.length);
    for (const mark of drawn) expect(mark).toContain('#');
  });

  it("measures the tone's own level, with a full-scale sine at 0 dB", () => {
    const { trace } = decode(
      record({ text: 'MOM', wpm: 15, hz: 615, toneDb: -23, tailSeconds: 0.5 }),
    );
    expect(Math.max(...trace.map(({ levelDb }) => levelDb))).toBeCloseTo(
      -20,
      0,
    );
  });

  it('is not changed by later sound', () => {
    const sound = inRoom('PARIS', 15, { tailSeconds: 0 });
    const decoder = createDecoder(sound);
    stream(decoder, sound);
    const reading = decoder.read();
    const copy = JSON.stringify(reading);
    stream(decoder, sound, () => decoder.read());
    expect(JSON.stringify(reading)).toBe(copy);
  });
});
