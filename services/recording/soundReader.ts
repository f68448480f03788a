import type { FileFault } from '@/core/reception/recording';
import type { PickedFile } from '@/services/files/pickedFile';

export interface SoundChunk {
  /** Mono, from -1 to 1. */
  readonly samples: Float32Array;
  readonly sampleRate: number;
  /** The whole file's length, or 0 while it is not known. */
  readonly totalS: number;
}

/**
 * Streams a file's sound. The next chunk waits for `onChunk`, so memory does
 * not grow with the file. Null at its end or once aborted. Never rejects.
 */
export type SoundReader = (
  file: PickedFile,
  signal: AbortSignal,
  onChunk: (chunk: SoundChunk) => Promise<void>,
) => Promise<FileFault | null>;
