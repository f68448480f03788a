import { levelBand, type Source } from './band';
import { amplitudeOf, clamp } from './math';
import { narrowBand, narrowLevelAt } from './narrowBand';
import { createPitchFinder } from './pitch';
import { SILENCE_DB } from './reading';
import { createSpectrogram, HISTORY_FRAMES } from './spectrogram';
import { splashOf } from './surroundings';
import { wideBand } from './wideBand';

/** A source that is fed. It calls `onFrame` after storing each frame. */
interface Input<Chunk> extends Source {
  push(chunk: Chunk, nextFrame: number, onFrame: () => void): void;
}

export function createSampleInput(sampleRate: number): Input<Float32Array> {
  const spectra = createSpectrogram(sampleRate);
  const finder = createPitchFinder(spectra);
  return {
    push: (samples, nextFrame, onFrame) =>
      spectra.push(samples, nextFrame, (frame) => {
        finder.add(frame);
        onFrame();
      }),
    pitches: finder.pitches,
    band({ hz, mode }, frames, maxSmoothing) {
      if (mode === 'wide') return wideBand(spectra, frames, hz);
      if (mode === 'narrow')
        return narrowBand(spectra, frames, hz, maxSmoothing);
      const band = narrowBand(spectra, frames, hz, 1);
      const tuning = { ...band.tuning, mode };
      return { ...band, tuning, splash: splashOf(spectra, frames, tuning.hz) };
    },
    levelAt: (band, frame) =>
      band.tuning.mode === 'wide'
        ? wideBand(spectra, { from: frame, to: frame + 1 }, band.tuning.hz)
            .level[0]
        : narrowLevelAt(spectra, band, frame),
  };
}

/** Levels in dB, as one band with the pitch 0. */
export function createLevelInput(): Input<ArrayLike<number>> {
  const history = new Float32Array(HISTORY_FRAMES);
  const levelAt = (frame: number): number => history[frame % HISTORY_FRAMES];
  return {
    push(levelsDb, nextFrame, onFrame) {
      for (let i = 0; i < levelsDb.length; i++) {
        const db = Number.isNaN(levelsDb[i]) ? SILENCE_DB : levelsDb[i];
        history[(nextFrame + i) % HISTORY_FRAMES] = amplitudeOf(
          clamp(db, SILENCE_DB, -SILENCE_DB),
        );
        onFrame();
      }
    },
    pitches: () => [0],
    band: (_, { from, to }) =>
      levelBand(
        new Float32Array(to - from).map((_zero, i) => levelAt(from + i)),
        from,
      ),
    levelAt: (_, frame) => levelAt(frame),
  };
}
