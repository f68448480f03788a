import {
  BIN_HZ,
  BINS,
  HOPS_PER_BLOCK,
  RING_MASK,
  type Spectrogram,
} from '../dsp/spectrogram';

/** The bins of 200 and 4500 Hz. */
export const LOWEST_BIN = Math.floor(200 / BIN_HZ);
export const HIGHEST_BIN = Math.ceil(4500 / BIN_HZ) + 1;

/** Over a block, noise alone seldom has this many times its mean power. */
const NOISE_PEAK = 1.45;
const SETTLING_HOPS = 100;
/** A steady tone stays within this many times its floor. A keyed one does not. */
const STEADY_SPREAD = 2.5;
/** A peak is forgotten in about 1.5 s. */
const KEPT_PER_BLOCK = 0.93;
/** One block of a clear tone reaches this, or several of a faint one. */
const LEAST_SALIENCE = 1.8;

function meanPower({ ring, hops }: Spectrogram, mean: Float32Array): void {
  const [bins, share] = [BINS, 1 / HOPS_PER_BLOCK];
  mean.fill(0);
  for (let hop = hops - HOPS_PER_BLOCK; hop < hops; hop += 2) {
    const first = ring[hop & RING_MASK].power;
    const second = ring[(hop + 1) & RING_MASK].power;
    for (let bin = 0; bin < bins; bin++) {
      mean[bin] += share * (first[bin] + second[bin]);
    }
  }
}

/** How many times a bin stands over the noise, its flanks and its own floor. */
function prominence(
  { noise, floors }: Spectrogram,
  mean: Float32Array,
  bin: number,
): number {
  const { max, min } = Math;
  const rise = (at: number): number => (at > 0 ? mean[at] / noise[at] : 0);
  // The farther flank lets a whistle be as wide as its trill makes it.
  const flanks =
    (min(rise(bin - 3), rise(bin - 6)) + min(rise(bin + 3), rise(bin + 6))) / 2;
  return min(
    rise(bin) / max(1, flanks),
    mean[bin] / (STEADY_SPREAD * floors[bin]),
  );
}

/**
 * Finds narrow peaks that come and go. Call the result once a block: it gives
 * the bins of those that sound now, the strongest of late first.
 */
export function createCandidateFinder(spectra: Spectrogram): () => number[] {
  const mean = new Float32Array(BINS);
  const salience = new Float32Array(BINS);
  const strength = new Float32Array(BINS);
  const round = (values: Float32Array, bin: number): number =>
    values[bin - 1] + values[bin] + values[bin + 1];

  return () => {
    const { noise } = spectra;
    const found: number[] = [];
    // The first floors rest on few frames, and are often too low.
    const least = NOISE_PEAK * (1 + SETTLING_HOPS / spectra.hops);
    meanPower(spectra, mean);
    for (let bin = LOWEST_BIN; bin <= HIGHEST_BIN; bin++) {
      salience[bin] *= KEPT_PER_BLOCK;
      strength[bin] *= KEPT_PER_BLOCK;
      const power = mean[bin];
      if (power < least * noise[bin]) continue;
      if (power < mean[bin - 1] || power < mean[bin + 1]) continue;
      const nats = Math.log(prominence(spectra, mean, bin) / least);
      if (nats <= 0) continue;
      salience[bin] += nats;
      strength[bin] += Math.min(nats, 3) * Math.sqrt(power);
      if (round(salience, bin) > LEAST_SALIENCE) found.push(bin);
    }
    return found.sort((a, b) => round(strength, b) - round(strength, a));
  };
}
