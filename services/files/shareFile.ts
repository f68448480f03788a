import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a JSON file to the system's share sheet. */
export async function shareJsonFile(name: string, text: string): Promise<void> {
  // Another app may read the file after the sheet has closed, so it stays until the next.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}
