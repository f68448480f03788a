/** An hour, and the padding that an encoder adds to one. */
export const LONGEST_RECORDING_S = 3601;

/** Why a file gave no sound. */
export type FileFault =
  | 'notSound'
  /** Sound in a form that this platform has no decoder for. */
  | 'unsupported'
  /** Gone, or not to be had from where it is stored. */
  | 'unreadable';

export type RecordingOutcome =
  | FileFault
  | 'tooLong'
  /** It broke off part of the way through. */
  | 'damaged'
  | 'cancelled'
  | 'noMorse'
  /** It holds Morse that a higher sensitivity would print. */
  | 'tooFaint'
  | 'finished';

export interface RecordingProgress {
  readonly name: string;
  readonly doneS: number;
  /** 0 while it is not known. */
  readonly totalS: number;
}

/** The mean of interleaved channels. */
export function mixDown(samples: Float32Array, channels: number): Float32Array {
  if (channels === 1) return samples;
  const mono = new Float32Array(samples.length / channels);
  for (let frame = 0, at = 0; frame < mono.length; frame++) {
    let sum = 0;
    for (let channel = 0; channel < channels; channel++) sum += samples[at++];
    mono[frame] = sum / channels;
  }
  return mono;
}
