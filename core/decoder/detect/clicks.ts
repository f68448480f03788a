import { RING_HOPS, RING_MASK, type Spectrum } from '../dsp/spectrogram';
import { TINY } from '../math';

/** A click's power fades from memory in a second. The least are shares of it and of the tone's. */
const CLICK = { kept: 0.985, least: 0.2, ofPeak: 0.01 };

export interface Clicks {
  /** The splash's amplitude against that of recent clicks. */
  readonly click: Float32Array;
  /** Up to 1 at a click that undoes what the last did to the tone: a release. */
  readonly release: Float32Array;
}

/**
 * What is left beside `bin` once a steady tone is cancelled with the hop before.
 * Echo can cancel a tone or outlast it, but its clicks still come on time.
 */
export function splashOf(
  { re, im }: Spectrum,
  { re: lastRe, im: lastIm }: Spectrum,
  gains: Float32Array,
  bin: number,
  cos: number,
  sin: number,
): number {
  let total = 0;
  for (let at = bin > 6 ? bin - 5 : 2; at <= bin + 5; at++) {
    const weight = (at - bin) * (at - bin);
    if (weight < 4) continue;
    const lastX = lastRe[at];
    const lastY = lastIm[at];
    const x = re[at] - lastX * cos + lastY * sin;
    const y = im[at] - lastX * sin - lastY * cos;
    total += weight * gains[at] * (x * x + y * y);
  }
  return total;
}

/** From the running sum of one part of the tone, its change over three hops. */
function stepOf(sums: Float64Array, hop: number): number {
  const now = sums[hop & RING_MASK] - sums[(hop - 1) & RING_MASK];
  return now - sums[(hop - 3) & RING_MASK] + sums[(hop - 4) & RING_MASK];
}

export function createClicks(
  splash: Float32Array,
  sumRe: Float64Array,
  sumIm: Float64Array,
): Clicks & { addClick(hop: number, peak: number): void } {
  const click = new Float32Array(RING_HOPS);
  const release = new Float32Array(RING_HOPS);
  let [usual, lastRe, lastIm] = [0, 0, 0];

  function addClick(hop: number, peak: number): void {
    const before = (hop - 1) & RING_MASK;
    const power = splash[hop & RING_MASK];
    usual = Math.max(power, CLICK.kept * usual, CLICK.ofPeak * peak ** 2);
    click[hop & RING_MASK] = Math.sqrt(power / usual);
    release[before] = 0;
    const sides = Math.max(power, splash[(hop - 2) & RING_MASK]);
    if (splash[before] < Math.max(sides, CLICK.least * usual)) return;
    const [re, im] = [stepOf(sumRe, hop), stepOf(sumIm, hop)];
    const both = re * re + im * im + lastRe * lastRe + lastIm * lastIm;
    release[before] = (-2 * (re * lastRe + im * lastIm)) / (both + TINY);
    [lastRe, lastIm] = [re, im];
  }

  return { click, release, addClick };
}
