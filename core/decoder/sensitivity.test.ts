import { inRoom, record } from '@/bench/decoder/recording';
import { decode, stream } from '@/bench/decoder/stream';
import { endOf, paceAt, textSpans } from '@/core/morse/timing';

import { createDecoder, type Reading } from './decoder';
import { FRAME_MS, TRACE_FRAMES } from './reading';
import { thresholdDbAt } from './sensitivity';

const FLOOR_DB = -60;

/** The stored levels of `text` at 15 WPM, `overDb` above a steady floor. */
function levelsOf(text: string, overDb: number, leadMs = 1000): number[] {
  const spans = textSpans(text, paceAt(15));
  const length = (leadMs + endOf(spans[spans.length - 1]) + 1000) / FRAME_MS;
  return Array.from({ length }, (_, frame) => {
    const ms = frame * FRAME_MS - leadMs;
    return (
      FLOOR_DB +
      (spans.some((span) => span.startMs <= ms && ms < endOf(span))
        ? overDb
        : 0)
    );
  });
}

function replay(levels: number[], sensitivity?: number): Reading {
  const decoder = createDecoder({ sampleRate: 16_000, sensitivity });
  decoder.pushLevels(levels);
  return decoder.read();
}

describe('the line', () => {
  it('runs from 24 dB at 1 to 6 dB at 10, and no further', () => {
    expect([1, 5, 10, -3, 99, NaN].map(thresholdDbAt)).toEqual([
      24, 16, 6, 24, 6, 16,
    ]);
  });

  it.each([1, 5, 10])(
    'decodes levels over it and none under it at sensitivity %d',
    (sensitivity) => {
      const lineDb = thresholdDbAt(sensitivity);
      const over = replay(levelsOf('PARIS', lineDb + 1), sensitivity);
      expect(over.text).toBe('PARIS ');
      expect(over.thresholdDb).toBeCloseTo(FLOOR_DB + lineDb, 1);
      expect(replay(levelsOf('PARIS', lineDb - 1), sensitivity).text).toBe('');
    },
  );

  it('reports a tone just under it as faint, until the sensitivity is raised', () => {
    const sound = record({
      text: 'PARIS PARIS',
      wpm: 20,
      snrDb: -8,
      tailSeconds: 1,
    });
    const decoder = createDecoder({ ...sound, sensitivity: 1 });
    stream(decoder, sound);
    expect(decoder.read().faint).toBe(true);
    expect(decoder.read().text).not.toContain('PARIS');
    decoder.clear();
    decoder.setSensitivity(6);
    stream(decoder, sound);
    expect(decoder.read()).toMatchObject({
      faint: false,
      text: expect.stringContaining('PARIS'),
    });
  });

  it('reports neither a clear tone nor plain noise as faint', () => {
    expect(decode(inRoom('PARIS', 15), 1).faint).toBe(false);
    expect(
      decode(record({ text: '', wpm: 15, leadSeconds: 10 }), 1).faint,
    ).toBe(false);
  });

  it('keeps what was read when the sensitivity is lowered', () => {
    const decoder = createDecoder({ sampleRate: 16_000 });
    decoder.pushLevels(levelsOf('PARIS', 20));
    decoder.setSensitivity(1);
    decoder.pushLevels(levelsOf('MORE', 20));
    expect(decoder.read().text).toBe('PARIS ');
  });
});

describe('replayed levels', () => {
  it.each([0, 1000])('read PARIS at 15 WPM after %d ms of quiet', (leadMs) => {
    const reading = replay(levelsOf('PARIS', 40, leadMs));
    expect(reading).toMatchObject({
      text: 'PARIS ',
      pitchHz: null,
      tooFast: false,
    });
    expect(reading.wpm).toBeCloseTo(15, 0);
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
