import { File, Paths } from 'expo-file-system';

/** For the little that must outlive the app without the database. Empty if never written. */
export function readSmallFile(name: string): string {
  const file = new File(Paths.document, name);
  return file.exists ? file.textSync() : '';
}

export function writeSmallFile(name: string, text: string): void {
  new File(Paths.document, name).write(text);
}
