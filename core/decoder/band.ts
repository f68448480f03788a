import { noiseFloor } from './floor';

/** Frames `from` up to, but not including, `to`. */
export interface Frames {
  readonly from: number;
  readonly to: number;
}

/**
 * Where and how to listen. A narrow band keeps out the most noise, a wide one
 * follows a pitch that differs from mark to mark, and clicks get through echo.
 */
export interface Tuning {
  readonly hz: number;
  readonly mode: 'narrow' | 'wide' | 'clicks';
}

/** The sound round one pitch. Each array has a value for every frame. */
export interface Band {
  readonly from: number;
  /** The tuning that was asked for, moved onto the tone. */
  readonly tuning: Tuning;
  /** The level and the noise floor, as amplitudes. */
  readonly level: Float32Array;
  readonly floor: Float32Array;
  /** The noise's typical amplitude over its floor. */
  readonly noiseGain: number;
  /** How many frames each level is averaged over. */
  readonly smoothing: number;
  /** The power just outside the band, which a pure tone leaves alone. */
  readonly beside: Float32Array;
  /** The power of all the sound, in the band and out of it. */
  readonly total: Float32Array;
  /** Each frame against the one before. A tone on pitch has no `turnIm`. */
  readonly turnRe: Float32Array;
  readonly turnIm: Float32Array;
  /** The power that keying throws further out. Only for reading clicks. */
  readonly splash?: Float32Array;
}

/** The recent past of what was heard, from which any band can be drawn. */
export interface Source {
  /** The likeliest pitches of a keyed tone, best first. */
  pitches(): number[];
  band(tuning: Tuning, frames: Frames, maxSmoothing: number): Band;
  /** Carries a band's level on to a later frame, for the meter. */
  levelAt(band: Band, frame: number): number;
}

/** Stored levels, which tell nothing of pitch, as the band of a pure tone. */
export function levelBand(level: Float32Array, from: number): Band {
  const power = level.map((amplitude) => amplitude ** 2);
  const nothing = new Float32Array(level.length);
  return {
    from,
    tuning: { hz: 0, mode: 'narrow' },
    level,
    floor: noiseFloor(power),
    noiseGain: 1,
    smoothing: 1,
    beside: nothing,
    total: power,
    turnRe: power,
    turnIm: nothing,
  };
}
