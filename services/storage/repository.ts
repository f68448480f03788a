import type { Backup, OnProgress } from '@/core/backup/backup';
import type { Course, SessionRecord } from '@/core/course/course';
import type { SavedMessage } from '@/core/records/message';
import type { Settings } from '@/core/records/settings';

/** With its place in the list. */
export type DeletedMessage = SavedMessage & { readonly seq: number };

/** Every read and write. A write that rejects has changed nothing. */
export interface Repository {
  settings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
  course(): Promise<Course>;
  /** Saving a session again changes nothing. */
  saveSession(record: SessionRecord): Promise<void>;
  resetCourse(): Promise<void>;
  /** The newest `count`, newest first. */
  messages(count: number): Promise<SavedMessage[]>;
  /** Adds nothing if the newest message has the same text. */
  addMessage(message: SavedMessage): Promise<void>;
  /** Null if it was gone already. */
  deleteMessage(id: string): Promise<DeletedMessage | null>;
  restoreMessage(deleted: DeletedMessage): Promise<void>;
  readAll(onProgress: OnProgress): Promise<Backup>;
  replaceAll(backup: Backup, onProgress: OnProgress): Promise<void>;
  /** Checks the whole file, and never rejects. */
  isDamaged(): Promise<boolean>;
}

/** Why the database is not open. It is left as it was in every case. */
export type OpenFault = 'newerVersion' | 'inUse' | 'unreadable';

export type Opened =
  { readonly repository: Repository } | { readonly fault: OpenFault };
