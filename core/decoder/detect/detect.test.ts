import { inRoom, record, type Take } from '@/bench/decoder/recording';
import { endOf } from '@/core/morse/timing';

import { BIN_HZ, createSpectrogram } from '../dsp/spectrogram';
import { createPitchTracker } from '../track/tracker';

import { createKeyDetector } from './detector';
import { createEdgeFinder, type Edge } from './edges';

it('finds every edge of a word to within 15 ms, through echo', () => {
  const { samples, sampleRate, spans } = inRoom('PARIS', 15);
  const spectra = createSpectrogram(sampleRate);
  const tracker = createPitchTracker(spectra, Math.round(600 / BIN_HZ), 0.07);
  const detector = createKeyDetector(spectra, tracker, 0);
  const edges: Edge[] = [];
  spectra.push(samples, () => edges.push(...detector.advance()));
  const found = (ms: number, down: boolean) =>
    edges.some((edge) => edge.down === down && Math.abs(edge.ms - ms) < 15);
  expect(
    spans.filter(
      (span) => !found(span.startMs, true) || !found(endOf(span), false),
    ),
  ).toEqual([]);
});

it('offers a doubtful bump too, with the evidence against it', () => {
  const finder = createEdgeFinder(0);
  const [start, end] = [-6, -6, -6, -1, -1, -1, -6, -6, -6, -6].flatMap(
    (logOdds) => finder.add(logOdds, 0, 1, 1) ?? [],
  );
  expect([start.down, end.down]).toEqual([true, false]);
  expect([start.ms, end.ms]).toEqual([26, 54]);
  expect(end.evidence).toBeLessThan(start.evidence);
});

describe('the matched filter', () => {
  /** Its evidence for the last five dashes, and for as long after the message. */
  function evidenceIn(take: Partial<Take>) {
    const sound = record({ text: 'O 0', wpm: 15, hz: 600, ...take });
    const spectra = createSpectrogram(sound.sampleRate);
    const tracker = createPitchTracker(spectra, Math.round(600 / BIN_HZ), 0.07);
    const detector = createKeyDetector(spectra, tracker, 0);
    spectra.push(sound.samples, detector.advance);
    const at = (ms: number) => ({ ...detector.totals(), ms });
    const over = (ms: number) => detector.evidenceOf(at(ms), at(ms + 240));
    const dashes = sound.spans.slice(-5);
    return {
      dashes: dashes.map(({ startMs }) => over(startMs)),
      silence: over(endOf(dashes[4]) + 100),
    };
  }

  it('tells the dashes of a faint, steady tone from noise', () => {
    const { dashes, silence } = evidenceIn({ snrDb: -10 });
    expect(Math.min(...dashes)).toBeGreaterThan(8);
    expect(silence).toBeLessThan(-8);
  });

  it.each<[string, Partial<Take>]>([
    ['loud', { snrDb: 10 }],
    ['wavering', { snrDb: -8, scoop: 0.01, vibrato: 0.025 }],
  ])('leaves a %s tone to the network', (_, take) => {
    expect(evidenceIn(take).dashes).toEqual([0, 0, 0, 0, 0]);
  });
});
