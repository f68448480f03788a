import type { Band, Frames } from './band';
import { clamp, TINY } from './math';
import { withinRange } from './pitch';
import { FRAME_MS } from './reading';
import { BIN_HZ, BINS, RING_MASK, rowOf, type Spectra } from './spectrogram';
import { besideOf } from './surroundings';

/** How far a tone's phase turns in a frame. */
const RADIANS_PER_HZ = (2 * Math.PI * FRAME_MS) / 1000;
/** Levels are averaged until the tone has this many times the noise's power. */
const WANTED_SNR = 150;
/** Makes up what a tone between two bins loses under a Hann window. */
const SCALLOP_GAIN = 0.71;
/** The tone's power is taken over about seven frames. */
const PEAK_FOLLOW = 0.15;

/** A complex value for each frame. */
interface Phasors {
  readonly xs: Float32Array;
  readonly ys: Float32Array;
}

/** Two bins stand in for one between them. Neighbours have opposite signs. */
function phasorsAt(
  { re, im }: Spectra,
  { from, to }: Frames,
  hz: number,
): Phasors {
  const bin = Math.floor(hz / BIN_HZ);
  const part = hz / BIN_HZ - bin;
  const gain = 1 + SCALLOP_GAIN * part * (1 - part);
  const lower = gain * (1 - part);
  const upper = -gain * part;
  const xs = new Float32Array(to - from);
  const ys = new Float32Array(to - from);
  for (
    let i = 0, at = rowOf(from) + bin;
    i < to - from;
    i++, at = (at + BINS) & RING_MASK
  ) {
    xs[i] = lower * re[at] + upper * re[at + 1];
    ys[i] = lower * im[at] + upper * im[at + 1];
  }
  return { xs, ys };
}

/** The phase's turn into each frame, against its usual turn, `radians`. */
function turnsOf({ xs, ys }: Phasors): Pick<Band, 'turnRe' | 'turnIm'> & {
  radians: number;
  peakPower: number;
} {
  const { length } = xs;
  const { sqrt } = Math;
  const turnRe = new Float32Array(length);
  const turnIm = new Float32Array(length);
  let sumRe = 0;
  let sumIm = 0;
  let recent = 0;
  let peakPower = TINY;
  for (let i = 0, lastX = 0, lastY = 0, lastPower = 0; i < length; i++) {
    const x = xs[i];
    const y = ys[i];
    const power = x * x + y * y;
    // Weighted by amplitude, not power, so one loud intruder cannot detune it.
    const weight = 1 / sqrt(power + lastPower + TINY);
    sumRe += weight * (turnRe[i] = x * lastX + y * lastY);
    sumIm += weight * (turnIm[i] = y * lastX - x * lastY);
    recent += PEAK_FOLLOW * (power - recent);
    if (recent > peakPower) peakPower = recent;
    lastX = x;
    lastY = y;
    lastPower = power;
  }
  const radians = Math.atan2(sumIm, sumRe);
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  for (let i = 0; i < length; i++) {
    const re = turnRe[i];
    const im = turnIm[i];
    turnRe[i] = re * cos + im * sin;
    turnIm[i] = im * cos - re * sin;
  }
  return { turnRe, turnIm, radians, peakPower };
}

/** The amplitude of each frame added in phase to those just before it. */
function levelsOf(
  { xs, ys }: Phasors,
  radians: number,
  smoothing: number,
): Float32Array {
  const { length } = xs;
  const { sqrt } = Math;
  const level = new Float32Array(length);
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  for (let i = 0; i < length; i++) {
    let at = i < smoothing ? 0 : i - smoothing + 1;
    let x = xs[at];
    let y = ys[at];
    while (at++ < i) {
      const turned = x * cos - y * sin;
      y = x * sin + y * cos + ys[at];
      x = turned + xs[at];
    }
    level[i] = sqrt(x * x + y * y) / smoothing;
  }
  return level;
}

/**
 * A band as narrow as the noise calls for. Frames are added in phase, so that
 * `maxSmoothing` of them pass that many times less noise than one.
 */
export function narrowBand(
  spectra: Spectra,
  frames: Frames,
  hz: number,
  maxSmoothing: number,
): Band {
  const phasors = phasorsAt(spectra, frames, hz);
  const { turnRe, turnIm, radians, peakPower } = turnsOf(phasors);
  const off = radians - hz * RADIANS_PER_HZ;
  const offHz = Math.atan2(Math.sin(off), Math.cos(off)) / RADIANS_PER_HZ;

  const { beside, total, floor, noiseGain } = besideOf(spectra, frames, hz, 0);
  const { length } = floor;
  const noisePower = noiseGain ** 2 * floor[length >> 1] * floor[length - 1];
  const wanted = (WANTED_SNR * noisePower) / peakPower;
  const smoothing = Math.round(clamp(wanted, 1, maxSmoothing));
  const quieter = 1 / Math.sqrt(smoothing);
  if (smoothing > 1) for (let i = 0; i < length; i++) floor[i] *= quieter;
  return {
    from: frames.from,
    tuning: { hz: withinRange(hz + offHz), mode: 'narrow' },
    level: levelsOf(phasors, radians, smoothing),
    floor,
    noiseGain,
    smoothing,
    beside,
    total,
    turnRe,
    turnIm,
  };
}

export function narrowLevelAt(
  spectra: Spectra,
  { tuning, smoothing }: Band,
  frame: number,
): number {
  const frames = { from: Math.max(0, frame + 1 - smoothing), to: frame + 1 };
  const phasors = phasorsAt(spectra, frames, tuning.hz);
  return levelsOf(phasors, tuning.hz * RADIANS_PER_HZ, smoothing)[
    frame - frames.from
  ];
}
