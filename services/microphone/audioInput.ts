import type { InputFault } from '@/core/reception/input';

/** About how much sound comes at once. Chunks are uneven on a phone. */
export const CHUNK_MS = 64;

export interface InputListener {
  /** Mono, from -1 to 1. */
  samples(samples: Float32Array, sampleRate: number): void;
  /** No more sound will come. The input still has to be stopped. */
  failed(fault: InputFault): void;
  /** The capture is closed, and its last samples have been delivered. */
  ended(): void;
}

export interface AudioInput {
  /** Whether permission is granted. Never shows a dialog. */
  allowed(): Promise<boolean>;
  /** Shows the permission dialog if need be. Null means go ahead. */
  ask(): Promise<InputFault | null>;
  /** Replaces any capture. Null once sound is flowing, or if overtaken. */
  start(listener: InputListener): Promise<InputFault | null>;
  /** Sound that was already captured still reaches the listener. Never rejects. */
  stop(): Promise<void>;
  /** False where there is no way to open them, as in a browser. */
  openSettings(): Promise<boolean>;
}
