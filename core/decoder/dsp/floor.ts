import { amplitudeOf } from '../math';
import { FRAME_MS, SILENCE_DB } from '../reading';

const FLOOR_FRAMES = 2000 / FRAME_MS;
/** Low, because only 24% of a run of zeros at 5 WPM is silent. */
const PERCENTILE = 0.1;

/** The mean power of noise in a narrow band, over its floor. */
export const NOISE_OVER_FLOOR = -1 / Math.log(1 - PERCENTILE);

/** A float's leading bits are a logarithm that costs nothing: 8 steps to 3 dB. */
const STEP_BITS = 20;
const [LOWEST_STEP, HIGHEST_STEP] = new Int32Array(
  Float32Array.of(amplitudeOf(SILENCE_DB) ** 2, 1).buffer,
).map((bits) => bits >> STEP_BITS);
const STEPS = HIGHEST_STEP - LOWEST_STEP + 1;
const POWERS = new Float32Array(
  Int32Array.from(
    { length: STEPS },
    (_, step) => (LOWEST_STEP + step + 0.5) * 2 ** STEP_BITS,
  ).buffer,
);

/**
 * Keeps in `floors` the 10th percentile of each bin's power over the last 2 s.
 * The function that it returns takes one spectrum a frame.
 */
export function trackFloors(
  floors: Float32Array,
): (power: Float32Array) => void {
  const bins = floors.length;
  // A histogram makes each frame cost the same few steps, with no sorting.
  const state = {
    counts: new Uint8Array(bins * STEPS),
    history: new Uint16Array(bins * FLOOR_FRAMES),
    floorSteps: new Uint8Array(bins),
    countsBelow: new Uint8Array(bins),
    bits: new Int32Array(bins),
  };
  const asFloats = new Float32Array(state.bits.buffer);
  let frames = 0;

  return (power) => {
    const { counts, history, floorSteps, countsBelow, bits } = state;
    const [top, lowest, powers] = [STEPS - 1, LOWEST_STEP, POWERS];
    asFloats.set(power);
    const row = (frames % FLOOR_FRAMES) * bins;
    const full = frames++ >= FLOOR_FRAMES;
    const rank = Math.floor((Math.min(frames, FLOOR_FRAMES) - 1) * PERCENTILE);
    for (let bin = 0, base = 0; bin < bins; bin++, base += top + 1) {
      const exact = (bits[bin] >> STEP_BITS) - lowest;
      const step = exact > top ? top : exact > 0 ? exact : 0;
      let at = floorSteps[bin];
      let below = countsBelow[bin];
      counts[base + step]++;
      if (step < at) below++;
      if (full) {
        const old = history[row + bin];
        counts[base + old]--;
        if (old < at) below--;
      }
      history[row + bin] = step;
      while (below > rank) below -= counts[base + --at];
      while (below + counts[base + at] <= rank) below += counts[base + at++];
      floorSteps[bin] = at;
      countsBelow[bin] = below;
      floors[bin] = powers[at];
    }
  };
}

/**
 * Writes the mean power of the noise in each bin. A tone and its echo can hide
 * the noise in their own bin for seconds, so each floor is held between those
 * just below and just above the bin.
 */
export function estimateNoise(floors: Float32Array, noise: Float32Array): void {
  const { max, min } = Math;
  const last = floors.length - 2;
  const round = (bin: number): number =>
    (floors[bin - 1] + floors[bin] + floors[bin + 1]) / 3;
  for (let bin = 0; bin < floors.length; bin++) {
    const lower = round(max(1, bin - 4));
    const upper = round(min(last, bin + 4));
    noise[bin] =
      NOISE_OVER_FLOOR *
      max(min(lower, upper), min(max(lower, upper), floors[bin]));
  }
}
