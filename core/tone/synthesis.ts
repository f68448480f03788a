import type { Span } from '@/core/morse/timing';

import { harmonicsOf, RAMP_MS, type Voice } from './styles';

export const TONE_SAMPLE_RATE = 24_000;

const FULL_SCALE = 32_767;

function greatestDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestDivisor(b, a % b);
}

/** The shortest run of samples after which a whole-hertz tone repeats. */
function toneCycle(voice: Voice, sampleRate: number): Float32Array {
  const { frequencyHz } = voice;
  const cycle = new Float32Array(
    sampleRate / greatestDivisor(sampleRate, frequencyHz),
  );
  const radiansPerSample = (2 * Math.PI * frequencyHz) / sampleRate;
  harmonicsOf(voice).forEach((amplitude, index) => {
    if (amplitude === 0) return;
    const step = (index + 1) * radiansPerSample;
    for (let i = 0; i < cycle.length; i++) {
      cycle[i] += amplitude * Math.sin(step * i);
    }
  });
  return cycle;
}

function renderTone(
  cycle: Float32Array,
  length: number,
  ramp: number,
): Int16Array {
  const tone = new Int16Array(length + ramp);
  for (let i = 0; i < tone.length; i++) {
    const gain = Math.min(1, i / ramp, (tone.length - i) / ramp);
    tone[i] = Math.round(FULL_SCALE * gain * cycle[i % cycle.length]);
  }
  return tone;
}

/**
 * Renders tones as 16-bit PCM. As on the live key, a tone rises from its start
 * and falls from its end, so it has its exact length at half height, and
 * `totalMs` must leave RAMP_MS after the last one.
 */
export function renderPcm(
  spans: readonly Span[],
  totalMs: number,
  voice: Voice,
  sampleRate = TONE_SAMPLE_RATE,
): Int16Array {
  const samplesIn = (ms: number): number =>
    Math.round((ms * sampleRate) / 1000);
  const cycle = toneCycle(voice, sampleRate);
  const pcm = new Int16Array(samplesIn(totalMs));
  const tones = new Map<number, Int16Array>();
  for (const { startMs, durationMs } of spans) {
    const length = samplesIn(durationMs);
    const tone =
      tones.get(length) ?? renderTone(cycle, length, samplesIn(RAMP_MS));
    tones.set(length, tone);
    pcm.set(tone, samplesIn(startMs));
  }
  return pcm;
}
