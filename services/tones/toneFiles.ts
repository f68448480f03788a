import { Directory, File, Paths } from 'expo-file-system';

import type { ToneFiles } from './toneCache';

/** Tone files live in the cache folder, which the system may empty at any time. */
export function openToneFiles(): ToneFiles {
  const folder = new Directory(Paths.cache, 'tones');
  // What an earlier run left is not counted toward the size limit, so it goes.
  if (folder.exists) folder.delete();
  let written = 0;
  return {
    write(bytes) {
      folder.create({ intermediates: true, idempotent: true });
      const file = new File(folder, `${written++}.wav`);
      file.write(bytes);
      return file.uri;
    },
    has: (uri) => new File(uri).exists,
    remove(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}
