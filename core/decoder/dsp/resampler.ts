/** The rates that the decoder takes, in hertz. */
const SAMPLE_RATES = { min: 4000, max: 384_000 } as const;

/** Every later stage works at this rate, whatever the microphone's is. */
export const WORK_RATE = 12_000;

const DOUBLE_RATE = 2 * WORK_RATE;
const FILTER_MEMORY = 10;

/** Every second sample, behind an 11-tap half-band low-pass. */
function halve(x: Float32Array, length: number): Float32Array {
  const count = (length - FILTER_MEMORY) >> 1;
  const out = new Float32Array(count);
  for (let i = 0, at = FILTER_MEMORY / 2; i < count; i++, at += 2) {
    const value =
      0.5 * x[at] +
      0.305 * (x[at - 1] + x[at + 1]) -
      0.072 * (x[at - 3] + x[at + 3]) +
      0.017 * (x[at - 5] + x[at + 5]);
    // NaN fails both comparisons, so it becomes silence like any wild value.
    out[i] = value > -4 && value < 4 ? value : 0;
  }
  return out;
}

/**
 * Brings any rate to WORK_RATE in two cheap steps: averaging to twice that
 * rate, then halving behind a short filter. What little folds over is keyed
 * like its source, so it does no harm.
 */
export function createResampler(
  sampleRate: number,
): (samples: Float32Array) => Float32Array {
  const { min, max } = SAMPLE_RATES;
  if (!(sampleRate >= min && sampleRate <= max)) {
    throw new RangeError(
      `expected ${min} to ${max} Hz, found ${sampleRate} Hz`,
    );
  }
  const rate = Math.round(sampleRate);
  let carried = { area: 0, missing: rate, x: new Float32Array(FILTER_MEMORY) };

  return (samples) => {
    // Locals, because Hermes is slow to reach a closure's variables.
    const [inputSpan, outputSpan, { length }] = [DOUBLE_RATE, rate, samples];
    const perSpan = 1 / outputSpan;
    let { area, missing } = carried;
    let count = carried.x.length;
    const x = new Float32Array(
      count + Math.ceil((length * inputSpan) / outputSpan),
    );
    x.set(carried.x);
    for (let i = 0; i < length; i++) {
      // The same in half the time, at the 48 kHz that phones record at.
      if (missing === 2 * inputSpan && missing === outputSpan) {
        for (; i < length - 2; i += 2)
          x[count++] = (samples[i] + samples[i + 1]) / 2;
      }
      const sample = samples[i];
      let left = inputSpan;
      while (left >= missing) {
        x[count++] = (area + sample * missing) * perSpan;
        left -= missing;
        area = 0;
        missing = outputSpan;
      }
      area += sample * left;
      missing -= left;
    }
    const out = halve(x, count);
    carried = { area, missing, x: x.slice(2 * out.length, count) };
    return out;
  };
}
