import type { Sign } from '@/core/morse/signs';
import type { CodeElement } from '@/core/morse/transcript';

/** The decoder takes one level this often. */
export const FRAME_MS = 20;

/** The level of silence. A full-scale sine is 0 dB. */
export const SILENCE_DB = -100;

/** A full trace is this many frames long: 4 s. */
export const TRACE_FRAMES = 200;

export interface TraceFrame {
  readonly levelDb: number;
  readonly thresholdDb: number;
  /** Whether the frame was read as part of a dot or a dash. */
  readonly mark: boolean;
}

/** One place in the copy. */
export interface Copied {
  readonly sign: Sign;
  /** Its marks or gaps could well have been read another way. */
  readonly unsure: boolean;
}

/** What was copied between two long pauses. It may end in one space. */
export type Line = readonly Copied[];

/**
 * `raise`: Morse is heard that a higher sensitivity would print. `lower`: loud
 * sound is being printed that the default would refuse. `notMorse`: a tone is
 * heard that is not keyed like Morse.
 */
export type Advice = 'raise' | 'lower' | 'notMorse';

/** A snapshot: later sound never changes it. */
export interface Reading {
  /** Its last few seconds may still be revised. It may end in one space. */
  readonly text: string;
  /** The same text. A line is the same array for as long as it is unchanged. */
  readonly lines: readonly Line[];
  readonly advice: Advice | null;
  /** The setting to move to, while the advice is `raise` or `lower`. */
  readonly advisedSensitivity: number | null;
  /** The latest symbols, oldest first, bounded in number. */
  readonly symbols: readonly CodeElement[];
  /** The speed of the characters, or null until Morse was heard. */
  readonly wpm: number | null;
  /** Null until Morse was heard. */
  readonly pitchHz: number | null;
  readonly tooFast: boolean;
  /** No Morse for 10 s of sound. */
  readonly idle: boolean;
  /** The level round the pitch, from SILENCE_DB to about 0. */
  readonly levelDb: number;
  /** The line, on the scale of `levelDb`: noise floor plus threshold. */
  readonly thresholdDb: number;
  /** Up to TRACE_FRAMES of the latest frames, oldest first. */
  readonly trace: readonly TraceFrame[];
}
