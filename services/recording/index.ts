import {
  LONGEST_RECORDING_S,
  type RecordingOutcome,
  type RecordingProgress,
} from '@/core/reception/recording';
import type { PickedFile } from '@/services/files/pickedFile';

import { readSound } from './readSound';
import type { SoundChunk } from './soundReader';

/** So little sound at once that even a slow phone decodes it within a frame or two. */
const SLICE_S = 0.25;
/** After this much work, touches and drawing get their turn. */
const TURN_MS = 25;
const PROGRESS_MS = 200;

export interface RecordingListener {
  samples(samples: Float32Array, sampleRate: number): void;
  progress(progress: RecordingProgress): void;
}

interface RecordingStream {
  /** The listener hears nothing once this has settled. Never rejects. */
  readonly outcome: Promise<RecordingOutcome>;
  cancel(): void;
}

/** Hands a file's sound over as fast as it is taken, without freezing the screen. */
export function streamRecording(
  file: PickedFile,
  listener: RecordingListener,
): RecordingStream {
  const reading = new AbortController();
  let doneS = 0;
  let turnEndsMs = 0;
  let progressDueMs = 0;
  let settle: (outcome: RecordingOutcome) => void;
  const outcome = new Promise<RecordingOutcome>(
    (resolve) => (settle = resolve),
  );

  /** The first ending counts, and does not wait for the reader to wind down. */
  function end(ending: RecordingOutcome): void {
    reading.abort();
    settle(ending);
  }

  async function giveWay(totalS: number): Promise<void> {
    if (performance.now() >= progressDueMs) {
      listener.progress({ name: file.name, doneS, totalS });
      progressDueMs = performance.now() + PROGRESS_MS;
    }
    await new Promise((resolve) => setTimeout(resolve));
    turnEndsMs = performance.now() + TURN_MS;
  }

  async function take({
    samples,
    sampleRate,
    totalS,
  }: SoundChunk): Promise<void> {
    if (totalS > LONGEST_RECORDING_S) end('tooLong');
    const step = Math.ceil(SLICE_S * sampleRate);
    for (
      let at = 0;
      at < samples.length && !reading.signal.aborted;
      at += step
    ) {
      const slice = samples.subarray(at, at + step);
      listener.samples(slice, sampleRate);
      doneS += slice.length / sampleRate;
      if (performance.now() >= turnEndsMs) await giveWay(totalS);
    }
  }

  void readSound(file, reading.signal, take).then((fault) => {
    if (doneS === 0) end(fault ?? 'notSound');
    else end(fault ? 'damaged' : 'finished');
  });
  return { outcome, cancel: () => end('cancelled') };
}
