import { amplitudeOf } from './math';
import { FRAME_MS, SILENCE_DB } from './reading';

export const FLOOR_FRAMES = 2000 / FRAME_MS;
const PERCENTILE = 0.1;

/** The typical amplitude of noise in a narrow band, over its floor. */
export const NOISE_GAIN = Math.sqrt(-1 / Math.log(1 - PERCENTILE));

const STEP_DB = 0.5;
const STEPS = 1 - SILENCE_DB / STEP_DB;
const STEPS_PER_NEPER = 10 / Math.LN10 / STEP_DB;
const SILENT_POWER = amplitudeOf(SILENCE_DB) ** 2;
const AMPLITUDES = Float32Array.from({ length: STEPS }, (_, step) =>
  amplitudeOf(SILENCE_DB + step * STEP_DB),
);

/**
 * The noise floor at each frame, as an amplitude: the 10th percentile of the
 * last 2 s of `power`. The first 2 s share one floor, so that a tone that was
 * already sounding at the start is not taken for noise.
 */
export function noiseFloor(power: Float32Array): Float32Array {
  const { length } = power;
  const span = Math.min(length, FLOOR_FRAMES);
  const rank = Math.floor(span * PERCENTILE);
  const floor = new Float32Array(length);
  // A histogram makes each frame cost the same few steps, with no sorting.
  const counts = new Uint8Array(STEPS);
  const steps = new Uint8Array(length);
  const { log } = Math;
  let at = 0;
  let below = 0;
  for (let i = 0; i < length; i++) {
    const exact = log(power[i] / SILENT_POWER) * STEPS_PER_NEPER + 0.5;
    const step = exact >= STEPS ? STEPS - 1 : exact > 0 ? exact | 0 : 0;
    steps[i] = step;
    counts[step]++;
    if (step < at) below++;
    if (i >= span) {
      const old = steps[i - span];
      counts[old]--;
      if (old < at) below--;
    }
    if (i < span - 1) continue;
    while (below > rank) below -= counts[--at];
    while (below + counts[at] <= rank) below += counts[at++];
    floor[i] = AMPLITUDES[at];
  }
  return floor.fill(floor[span - 1], 0, span);
}
