/** The rates that the decoder is made for, in hertz. */
export const SAMPLE_RATES = { min: 8000, max: 48_000 } as const;

/** Every later stage works at this rate, whatever the microphone's is. */
export const WORK_RATE = 8000;

const DOUBLE_RATE = 2 * WORK_RATE;

/** A half-band low-pass, by distance from its centre. Even taps are zero. */
const TAP_0 = 0.5;
const TAP_1 = 0.305;
const TAP_3 = -0.072;
const TAP_5 = 0.017;
const FILTER_MEMORY = 10;

/**
 * Brings any rate to WORK_RATE in two cheap steps: averaging to twice that
 * rate, then halving behind a short filter. What little folds over is keyed
 * like its source, so it does no harm.
 */
export function createResampler(
  sampleRate: number,
): (samples: Float32Array) => Float32Array {
  if (!(sampleRate >= 1 && sampleRate < Infinity)) {
    throw new RangeError(`Not a sample rate: ${sampleRate}`);
  }
  const inputSpan = Math.round(sampleRate);
  let area = 0;
  let missing = inputSpan;
  let carried = new Float32Array(FILTER_MEMORY);

  function toDoubleRate(samples: Float32Array): Float32Array {
    const room = Math.ceil((samples.length * DOUBLE_RATE) / inputSpan);
    const out = new Float32Array(carried.length + room);
    out.set(carried);
    if (inputSpan === DOUBLE_RATE) {
      out.set(samples, carried.length);
      return out;
    }
    let count = carried.length;
    for (let i = 0; i < samples.length; i++) {
      let left = DOUBLE_RATE;
      while (left >= missing) {
        out[count++] = (area + samples[i] * missing) / inputSpan;
        left -= missing;
        area = 0;
        missing = inputSpan;
      }
      area += samples[i] * left;
      missing -= left;
    }
    return out.subarray(0, count);
  }

  return (samples) => {
    const x = toDoubleRate(samples);
    const count = (x.length - FILTER_MEMORY) >> 1;
    const out = new Float32Array(count);
    for (let i = 0, at = FILTER_MEMORY / 2; i < count; i++, at += 2) {
      const value =
        TAP_0 * x[at] +
        TAP_1 * (x[at - 1] + x[at + 1]) +
        TAP_3 * (x[at - 3] + x[at + 3]) +
        TAP_5 * (x[at - 5] + x[at + 5]);
      // NaN fails both comparisons, so it becomes silence like any wild value.
      out[i] = value > -2 && value < 2 ? value : 0;
    }
    carried = x.slice(2 * count);
    return out;
  };
}
