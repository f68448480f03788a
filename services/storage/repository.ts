import type { Course, SessionRecord } from '@/core/course/course';
import type { SavedMessage } from '@/core/records/message';
import type { Settings } from '@/core/records/settings';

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
  addMessage(message: SavedMessage): Promise<void>;
  deleteMessage(id: string): Promise<void>;
}

/** Why the database is not open. It is left as it was in every case. */
export type OpenFault = 'newerVersion' | 'inUse' | 'unreadable';

export type Opened =
  { readonly repository: Repository } | { readonly fault: OpenFault };
