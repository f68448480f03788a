import { record } from '@/bench/decoder/recording';

import { trackFloors } from './floor';
import { BIN_HZ, createSpectrogram } from './spectrogram';

function spectraOf(samples: Float32Array, sampleRate: number) {
  const spectra = createSpectrogram(sampleRate);
  spectra.push(samples, () => {});
  return spectra;
}

function sine(hz: number, rate: number): Float32Array {
  return Float32Array.from({ length: rate / 2 }, (_, i) =>
    Math.sin((2 * Math.PI * hz * i) / rate),
  );
}

it.each([8000, 44_100, 48_000, 96_000])(
  'gives a full-scale sine at %d Hz a power of 1 in its bin',
  (rate) => {
    const { hops, ring } = spectraOf(sine(12 * BIN_HZ, rate), rate);
    expect(hops).toBe(50);
    for (const { power, total } of ring.slice(10, 12)) {
      expect(power[12]).toBeCloseTo(1, 1);
      expect(total).toBeCloseTo(1, 1);
    }
  },
);

it('keeps a tone far above its range from folding in', () => {
  expect(spectraOf(sine(11_000, 48_000), 48_000).ring[10].total).toBeLessThan(
    1e-4,
  );
});

it('takes the floor as the 10th percentile of the last 2 s', () => {
  const floors = new Float32Array(1);
  const add = trackFloors(floors);
  for (let frame = 0; frame < 100; frame++) add(Float32Array.of(1e-9));
  for (let frame = 0; frame < 100; frame++)
    add(Float32Array.of(10 ** (-frame / 10)));
  expect(10 * Math.log10(floors[0])).toBeCloseTo(-90, 0);
});

it('sees the noise under a steady tone', () => {
  const { samples, sampleRate } = record({
    text: '',
    wpm: 15,
    rhythmMs: [3000],
    tailSeconds: 0,
  });
  const { noise, floors } = spectraOf(samples, sampleRate);
  const bin = Math.round(600 / BIN_HZ);
  expect(noise[bin]).toBeLessThan(floors[bin] / 1000);
});
