import type { LessonRecord } from '@/core/course/outcome';
import type { SavedMessage } from '@/core/records/message';
import type {
  CharStat,
  LessonSession,
  Progress,
} from '@/core/records/progress';
import type { Settings } from '@/core/records/settings';

export const RECENT_SESSIONS = 10;

export interface Course {
  readonly progress: Progress;
  readonly stats: readonly CharStat[];
  /** The last RECENT_SESSIONS, newest first. */
  readonly sessions: readonly LessonSession[];
  /** The highest level with a completed lesson, or 0. */
  readonly highestPlayed: number;
}

/** Every read and write. A write that rejects has changed nothing. */
export interface Repository {
  settings(): Promise<Settings>;
  saveSettings(settings: Settings): Promise<void>;
  course(): Promise<Course>;
  /** Returns the course as it now is. Saving a lesson again changes nothing. */
  saveLesson(record: LessonRecord): Promise<Course>;
  resetCourse(): Promise<Course>;
  /** The newest `count`, newest first. */
  messages(count: number): Promise<SavedMessage[]>;
  addMessage(message: SavedMessage): Promise<void>;
  deleteMessage(id: string): Promise<void>;
}

/** Why the database is not open. It is left as it was in every case. */
export type OpenFault = 'newerVersion' | 'inUse' | 'unreadable';

export type Opened =
  { readonly repository: Repository } | { readonly fault: OpenFault };
