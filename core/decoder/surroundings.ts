import type { Band, Frames } from './band';
import { NOISE_GAIN, noiseFloor } from './floor';
import { SKIRT_BINS } from './pitch';
import { binOf, BINS, RING_MASK, rowOf, type Spectra } from './spectrogram';

/** A click is looked for from the tone's skirt out to this many bins. */
const CLICK_BINS = 7;

/**
 * The sound just outside a band that reaches `reach` bins to each side. The
 * floor is taken there, since in the band a tone and its echo can hide the
 * noise for seconds.
 */
export function besideOf(
  { power, totals }: Spectra,
  { from, to }: Frames,
  hz: number,
  reach: number,
): Pick<Band, 'beside' | 'total' | 'floor' | 'noiseGain'> {
  const bin = binOf(hz);
  const off = reach + SKIRT_BINS;
  const beside = new Float32Array(to - from);
  const total = new Float32Array(to - from);
  // Averaging the sides would narrow the noise's spread, and lift its floor.
  const eitherSide = new Float32Array(to - from);
  for (
    let i = 0, at = rowOf(from) + bin;
    i < to - from;
    i++, at = (at + BINS) & RING_MASK
  ) {
    const lower = power[at - off];
    const upper = power[at + off];
    beside[i] = (lower + upper) / 2;
    total[i] = totals[(at - bin) / BINS];
    eitherSide[i] = (from + i) & 1 ? lower : upper;
  }
  return {
    beside,
    total,
    floor: noiseFloor(eitherSide),
    noiseGain: NOISE_GAIN,
  };
}

/** The power that each edge of a tone throws to both sides of its pitch. */
export function splashOf(
  { power }: Spectra,
  { from, to }: Frames,
  hz: number,
): Float32Array {
  const bin = binOf(hz);
  const splash = new Float32Array(to - from);
  for (let frame = from; frame < to; frame++) {
    const at = rowOf(frame) + bin;
    let total = 0;
    // Farther bins get less of a click, so they are given more weight.
    for (let off = SKIRT_BINS; off <= CLICK_BINS; off++) {
      total += off * (power[at - off] + power[at + off]);
    }
    splash[frame - from] = total;
  }
  return splash;
}
