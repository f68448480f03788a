import * as fc from 'fast-check';

import { endOf, lengthOf, paceAt } from '@/core/morse/timing';
import { textSpans } from '@/test/textSpans';

import { clipsOf, HANDOVER_MS, LEAD_MS, LONGEST_CLIP_MS } from './clips';
import { harmonicsOf, TONE_STYLES } from './styles';
import { renderPcm, TONE_SAMPLE_RATE as RATE } from './synthesis';
import { wavOf } from './wav';

const SINE = { toneStyle: 'sine', frequencyHz: 600 };
const steady = (voice) =>
  renderPcm([{ startMs: 0, durationMs: 1100 }], 1200, voice).subarray(
    RATE / 20,
    RATE / 20 + RATE,
  );
const power = (pcm) =>
  pcm.reduce((sum, sample) => sum + (sample / 32767) ** 2, 0) / pcm.length;

function amplitudeAt(pcm, hz) {
  const part = (wave) =>
    pcm.reduce(
      (sum, sample, i) => sum + sample * wave((2 * Math.PI * hz * i) / RATE),
      0,
    );
  return (2 * Math.hypot(part(Math.sin), part(Math.cos))) / pcm.length / 32767;
}

/** Finds the tones in the samples, without the timeline's help. */
function tonesIn(pcm) {
  const runs = [];
  pcm.forEach((sample, i) => {
    if (sample === 0) return;
    if (runs.length > 0 && i - runs.at(-1).last < RATE / 500)
      runs.at(-1).last = i;
    else runs.push({ first: i, last: i });
  });
  return runs.map(({ first, last }) => ({
    startMs: Math.round((1000 * first) / RATE),
    durationMs: Math.round((1000 * (last - first)) / RATE) - 5,
  }));
}

function render(text, pace) {
  const [clip] = clipsOf(textSpans(text, pace));
  return renderPcm(clip.spans, clip.totalMs, SINE);
}

describe('rendered samples', () => {
  it.each([5, 20, 40])('hold every tone whole and on time at %i WPM', (wpm) => {
    const dot = 1200 / wpm;
    const pcm = render('AN E', paceAt(wpm));
    const dots = [
      [0, 1],
      [2, 3],
      [8, 3],
      [12, 1],
      [20, 1],
    ];
    expect(tonesIn(pcm)).toEqual(
      dots.map(([start, length]) => ({
        startMs: LEAD_MS + start * dot,
        durationMs: length * dot,
      })),
    );
    expect(pcm.subarray(-RATE / 20).every((sample) => sample === 0)).toBe(true);
  });

  it.each([
    [false, [180, 420]],
    [true, [891, 2078]],
  ])('space "EE E" at 20 WPM, Farnsworth %s', (farnsworth, expected) => {
    const [a, b, c] = tonesIn(render('EE E', paceAt(20, farnsworth ? 8 : 20)));
    expect(Math.abs(b.startMs - endOf(a) - expected[0])).toBeLessThanOrEqual(1);
    expect(Math.abs(c.startMs - endOf(b) - expected[1])).toBeLessThanOrEqual(1);
  });

  it('ramp over 5 ms, so that no step exceeds the steady tone’s', () => {
    const step = (pcm) =>
      pcm.reduce(
        (most, sample, i) =>
          Math.max(most, Math.abs(sample - (pcm[i - 1] ?? sample))),
        0,
      );
    const pcm = render('5', paceAt(37));
    expect(step(pcm)).toBeLessThan(1.02 * step(steady(SINE)));
    const firstHalfOfRamp = pcm.subarray(0, ((LEAD_MS + 2.5) * RATE) / 1000);
    expect(Math.max(...firstHalfOfRamp)).toBeLessThan(
      0.5 * Math.max(...steady(SINE)),
    );
  });
});

describe.each([400, 600, 610, 1000])('the styles at %i Hz', (frequencyHz) => {
  it.each(TONE_STYLES)(
    '%s holds its harmonics and nothing else: no aliasing or clipping',
    (toneStyle) => {
      const voice = { toneStyle, frequencyHz };
      const pcm = steady(voice);
      const levels = harmonicsOf(voice).map((level, index) => {
        const measured = amplitudeAt(pcm, (index + 1) * frequencyHz);
        expect(measured).toBeCloseTo(Math.abs(level), 3);
        return measured ** 2 / 2;
      });
      expect(levels.reduce((a, b) => a + b) / power(pcm)).toBeCloseTo(1, 4);
    },
  );

  it('are close to each other in power', () => {
    const decibels = TONE_STYLES.map(
      (toneStyle) => 10 * Math.log10(power(steady({ toneStyle, frequencyHz }))),
    );
    // At 400 Hz the ear favours the overtones, so the bright styles get less.
    expect(Math.max(...decibels) - Math.min(...decibels)).toBeLessThan(
      frequencyHz === 400 ? 4 : 3,
    );
  });

  it('differ from each other by at least a tenth in some overtone', () => {
    const shapes = TONE_STYLES.map((toneStyle) =>
      harmonicsOf({ toneStyle, frequencyHz }).map((level, _, all) =>
        Math.abs(level / all[0]),
      ),
    );
    shapes.forEach((a, index) =>
      shapes
        .slice(index + 1)
        .forEach((b) =>
          expect(
            Math.max(...a.map((level, n) => Math.abs(level - b[n]))),
          ).toBeGreaterThan(0.1),
        ),
    );
  });
});

describe('clips', () => {
  const words = fc.array(fc.stringMatching(/^[A-Z0-9]{1,60}$/), {
    minLength: 1,
    maxLength: 40,
    size: 'max',
  });

  it('are bounded, and rejoin into the same timeline', () => {
    fc.assert(
      fc.property(
        words,
        fc.integer({ min: 5, max: 40 }),
        fc.boolean(),
        (text, wpm, farnsworth) => {
          const spans = textSpans(
            text.join(' '),
            paceAt(wpm, farnsworth ? 8 : wpm),
          );
          let offsetMs = -LEAD_MS;
          const starts = clipsOf(spans).flatMap((clip) => {
            expect(lengthOf(clip.spans)).toBeLessThan(LONGEST_CLIP_MS + 1);
            expect(clip.totalMs - endOf(clip.spans.at(-1))).toBeGreaterThan(5);
            expect(clip.fromMs).toBeCloseTo(offsetMs);
            const own = clip.spans.map((span) => span.startMs + offsetMs);
            offsetMs += clip.totalMs + HANDOVER_MS;
            return own;
          });
          expect(starts).toHaveLength(spans.length);
          expect(
            starts.every(
              (startMs, i) => Math.abs(startMs - spans[i].startMs) < 0.01,
            ),
          ).toBe(true);
        },
      ),
      { numRuns: 30 },
    );
  });

  it('hold the pause before a timeline that begins late', () => {
    const [clip] = clipsOf([{ startMs: 900, durationMs: 60 }]);
    expect([clip.fromMs, clip.spans[0].startMs]).toEqual([0, 900]);
  });

  it.each([
    ['words', 'PARIS '.repeat(80), 14],
    ['letters, in one long word', '0'.repeat(500), 5],
  ])('are cut between %s', (_, text, tonesEach) => {
    const clips = clipsOf(textSpans(text, paceAt(13)));
    expect(clips.length).toBeGreaterThan(3);
    expect(clips.filter((clip) => clip.spans.length % tonesEach !== 0)).toEqual(
      [],
    );
  });
});

it('writes a standard WAV header', () => {
  expect(Buffer.from(wavOf(Int16Array.of(1, -2), 24_000)).toString('hex')).toBe(
    '524946462800000057415645666d74201000000001000100c05d000080bb00000200100064617461040000000100feff',
  );
});
