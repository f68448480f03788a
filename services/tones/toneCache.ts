import type { Clip } from '@/core/tone/clips';
import type { Voice } from '@/core/tone/styles';
import { renderPcm, TONE_SAMPLE_RATE } from '@/core/tone/synthesis';
import { wavOf } from '@/core/tone/wav';

export interface ToneFiles {
  /** Returns the new file's URI. */
  write(bytes: Uint8Array<ArrayBuffer>): string;
  has(uri: string): boolean;
  remove(uri: string): void;
}

/** Room for the longest clip playing, the next one, and every character. */
export const CACHE_LIMIT_BYTES = 9_000_000;

/** Returns the URI of a WAV file of the clip, rendering it if need be. */
export type ToneCache = (clip: Clip, voice: Voice) => string;

export function createToneCache(folder: ToneFiles): ToneCache {
  // A Map keeps insertion order, so its first entry is the least recently used.
  const files = new Map<string, { uri: string; bytes: number }>();

  function render(clip: Clip, voice: Voice): { uri: string; bytes: number } {
    const pcm = renderPcm(clip.spans, clip.totalMs, voice);
    const wav = wavOf(pcm, TONE_SAMPLE_RATE);
    return { uri: folder.write(wav), bytes: wav.length };
  }

  function trim(): void {
    let total = [...files.values()].reduce((sum, file) => sum + file.bytes, 0);
    for (const [key, file] of files) {
      if (total <= CACHE_LIMIT_BYTES) return;
      folder.remove(file.uri);
      files.delete(key);
      total -= file.bytes;
    }
  }

  return (clip, voice) => {
    const key = JSON.stringify([
      voice.toneStyle,
      voice.frequencyHz,
      clip.spans,
      clip.totalMs,
    ]);
    const known = files.get(key);
    const file = known && folder.has(known.uri) ? known : render(clip, voice);
    files.delete(key);
    files.set(key, file);
    trim();
    return file.uri;
  };
}
