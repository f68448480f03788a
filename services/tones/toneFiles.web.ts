import type { ToneFiles } from './toneCache';

/** A browser has no cache folder, so tone files are blobs. */
export function openToneFiles(): ToneFiles {
  return {
    write: (bytes) =>
      URL.createObjectURL(new Blob([bytes], { type: 'audio/wav' })),
    has: () => true,
    remove: (uri) => URL.revokeObjectURL(uri),
  };
}
