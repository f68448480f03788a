import { inRoom } from '@/bench/decoder/recording';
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
