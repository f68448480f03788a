import { record, type Take } from '@/bench/decoder/recording';

import { createSpectrogram } from '../dsp/spectrogram';

import { createSelection } from './selection';

/** The pitches of the channels that are open when the sound ends. */
function pitchesIn(take: Partial<Take>): number[] {
  const { samples, sampleRate } = record({
    text: 'MOM',
    wpm: 15,
    tailSeconds: 0,
    ...take,
  });
  const spectra = createSpectrogram(sampleRate);
  const select = createSelection(spectra, (tracker, hop) => ({
    tracker,
    hop,
    merit: 0.5,
  }));
  let pitches: number[] = [];
  spectra.push(samples, () => {
    pitches = select().map((channel) => {
      while (channel.hop < spectra.hops) channel.tracker.follow(channel.hop++);
      return channel.tracker.hz;
    });
  });
  return pitches;
}

it('finds a faint tone to within 5 Hz', () => {
  expect(pitchesIn({ hz: 777, snrDb: -10 })).toContainEqual(
    expect.closeTo(777, -1),
  );
});

it('follows a pitch that slides', () => {
  const [hz] = pitchesIn({ hz: 700, drift: { hzPerSecond: 100, seconds: 60 } });
  expect(Math.abs(hz - 1000)).toBeLessThan(60);
});

it('opens no channel for a tone that never stops', () => {
  expect(pitchesIn({ rhythmMs: [12_000], leadSeconds: 0 })).not.toContainEqual(
    expect.closeTo(600, -2),
  );
});
