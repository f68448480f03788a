import type { InputFault } from '@/core/reception/input';

import { CHUNK_MS } from './audioInput';
import type { Driver } from './capture';

/** Made for speech, all three take a steady tone for noise and remove it. */
const UNPROCESSED: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

/** Holds every pitch that the decoder looks for, in the fewest samples. */
const SAMPLE_RATE = 16_000;
const CHUNK_SAMPLES = (SAMPLE_RATE * CHUNK_MS) / 1000;

/** Runs on the audio thread, so a busy page loses no sound. */
const CHUNKER = `
registerProcessor('chunker', class extends AudioWorkletProcessor {
  chunk = new Float32Array(${CHUNK_SAMPLES});
  filled = 0;
  process([[samples = []]]) {
    for (const sample of samples) {
      this.chunk[this.filled++] = sample;
      if (this.filled < this.chunk.length) continue;
      this.port.postMessage(this.chunk);
      this.filled = 0;
    }
    return true;
  }
});`;

/** Any other error means that this browser or page has no capture to offer. */
const REFUSALS: Readonly<Record<string, InputFault | undefined>> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

async function createChunker(context: AudioContext): Promise<AudioWorkletNode> {
  const url = URL.createObjectURL(
    new Blob([CHUNKER], { type: 'text/javascript' }),
  );
  await context.audioWorklet
    .addModule(url)
    .finally(() => URL.revokeObjectURL(url));
  return new AudioWorkletNode(context, 'chunker', {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}

/** Not audio-studio, whose web capture cannot turn voice processing off. */
export function createBrowserDriver(): Driver {
  let tracks: MediaStreamTrack[] = [];
  let context: AudioContext | undefined;

  return {
    async open(listener) {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: UNPROCESSED,
      });
      tracks = stream.getTracks();
      tracks[0].onended = () => listener.failed('lost');
      tracks[0].onmute = () => listener.failed('interrupted');
      context = new AudioContext({ sampleRate: SAMPLE_RATE });
      const chunker = await createChunker(context);
      chunker.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
        listener.samples(data, SAMPLE_RATE);
      context.createMediaStreamSource(stream).connect(chunker);
    },

    async close() {
      tracks.forEach((track) => track.stop());
      if (context?.state !== 'closed') await context?.close();
    },

    faultOf: (error) => REFUSALS[(error as Error).name] ?? 'missing',
  };
}
