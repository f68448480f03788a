import { File } from 'expo-file-system';

import type { PickedFile } from './pickedFile';

/** Opens the system's file picker. Null if the user chose nothing. */
export async function pickFile(
  mimeTypes: readonly string[] = ['*/*'],
): Promise<PickedFile | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: [...mimeTypes] });
  return result && { name: result.name, uri: result.uri, content: result };
}
