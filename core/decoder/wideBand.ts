import type { Band, Frames } from './band';
import { TINY } from './math';
import { withinRange } from './pitch';
import { BIN_HZ, binOf, HANN_SPREAD, rowOf, type Spectra } from './spectrogram';
import { besideOf } from './surroundings';

/** A wide band reaches this share of its pitch to either side. */
export const WIDE_SHARE = 0.025;

/** A band that takes, in each frame, the strongest bin near the pitch. */
export function wideBand(spectra: Spectra, frames: Frames, hz: number): Band {
  const { re, im, power } = spectra;
  const { sqrt } = Math;
  const { from } = frames;
  const length = frames.to - from;
  const centre = binOf(hz);
  const reach = Math.ceil((WIDE_SHARE * hz) / BIN_HZ);
  const level = new Float32Array(length);
  const turnRe = new Float32Array(length);
  const turnIm = new Float32Array(length);
  let moment = 0;
  let total = TINY;
  for (let i = 0, before = rowOf(from) + centre; i < length; i++) {
    const middle = rowOf(from + i) + centre;
    let at = middle - reach;
    for (let next = at + 1; next <= middle + reach; next++) {
      if (power[next] > power[at]) at = next;
    }
    const lower = power[at - 1];
    const upper = power[at + 1];
    const own = lower + power[at] + upper;
    const last = at - middle + before;
    level[i] = sqrt(own / HANN_SPREAD);
    turnRe[i] = re[at] * re[last] + im[at] * im[last];
    turnIm[i] = im[at] * re[last] - re[at] * im[last];
    moment += own * (at - middle) + upper - lower;
    total += own;
    before = middle;
  }
  return {
    from,
    tuning: {
      hz: withinRange(BIN_HZ * (centre + moment / total)),
      mode: 'wide',
    },
    level,
    smoothing: 1,
    turnRe,
    turnIm,
    ...besideOf(spectra, frames, hz, reach),
  };
}
