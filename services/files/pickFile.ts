import { File } from 'expo-file-system';

import type { PickedFile } from './pickedFile';

let picking = false;

/** Opens the system's file picker. Null if the user chose nothing. */
export async function pickFile(
  mimeTypes: readonly string[] = ['*/*'],
): Promise<PickedFile | null> {
  // The picker is slow to cover the screen, and a double tap would open two.
  if (picking) return null;
  picking = true;
  const { result } = await File.pickFileAsync({
    mimeTypes: [...mimeTypes],
  }).finally(() => (picking = false));
  return result && { name: result.name, uri: result.uri, content: result };
}
