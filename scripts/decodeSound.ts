import {
  createDecoder,
  type Decoder,
  type Reading,
} from '@/core/decoder/decoder';

export interface Sound {
  readonly samples: Float32Array;
  readonly sampleRate: number;
}

/** Pushes sound as a microphone would. `after` gets each chunk's end time. */
export function stream(
  decoder: Decoder,
  { samples, sampleRate }: Sound,
  after?: (ms: number) => void,
  chunkMs = 100,
): void {
  const size = Math.round((sampleRate * chunkMs) / 1000);
  for (let at = 0; at < samples.length; at += size) {
    decoder.push(samples.subarray(at, at + size));
    after?.((1000 * (at + size)) / sampleRate);
  }
}

/** What a fresh decoder has read once the sound is over and it is stopped. */
export function decode(sound: Sound, sensitivity?: number): Reading {
  const decoder = createDecoder({ sampleRate: sound.sampleRate, sensitivity });
  stream(decoder, sound);
  decoder.stop();
  const reading = decoder.read();
  return { ...reading, text: reading.text.trim() };
}
