import { create } from 'zustand';

import {
  courseAfter,
  NO_COURSE,
  type Course,
  type SessionRecord,
} from '@/core/course/course';
import type { SavedMessage } from '@/core/records/message';
import { INITIAL_SETTINGS, type Settings } from '@/core/records/settings';
import type { Repository } from '@/services/storage/repository';

import { showError, showNotice } from './notice';

/** What the database holds, as last read. */
interface Saved {
  readonly settings: Settings;
  readonly course: Course;
  /** The newest pages only. Null until they have been read. */
  readonly messages: readonly SavedMessage[] | null;
}

const MESSAGES_PER_PAGE = 12;

export const useSaved = create<Saved>(() => ({
  settings: INITIAL_SETTINGS,
  course: NO_COURSE,
  messages: null,
}));

let repository: Repository;
let messagesWanted = MESSAGES_PER_PAGE;
/** The settings to fall back to if a write fails. */
let storedSettings = INITIAL_SETTINGS;

export async function loadSaved(opened: Repository): Promise<void> {
  repository = opened;
  messagesWanted = MESSAGES_PER_PAGE;
  storedSettings = await repository.settings();
  const course = await repository.course();
  useSaved.setState({ settings: storedSettings, course, messages: null });
  // The first screen does not wait for these.
  void readMessages();
}

async function written(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    showError('notices.writeFailed');
    return false;
  }
}

/** Takes effect at once, and is taken back if it cannot be saved. */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  const settings = { ...useSaved.getState().settings, ...change };
  useSaved.setState({ settings });
  if (await written(repository.saveSettings(settings))) {
    storedSettings = settings;
  } else if (useSaved.getState().settings === settings) {
    useSaved.setState({ settings: storedSettings });
  }
}

export async function saveSession(record: SessionRecord): Promise<boolean> {
  if (!(await written(repository.saveSession(record)))) return false;
  useSaved.setState(({ course }) => ({ course: courseAfter(course, record) }));
  return true;
}

export async function resetCourse(): Promise<void> {
  if (!(await written(repository.resetCourse()))) return;
  useSaved.setState({ course: NO_COURSE });
  showNotice('notices.progressReset');
}

async function readMessages(): Promise<void> {
  try {
    useSaved.setState({ messages: await repository.messages(messagesWanted) });
  } catch {
    showError('notices.readFailed');
  }
}

export async function loadOlderMessages(): Promise<void> {
  if (useSaved.getState().messages?.length !== messagesWanted) return;
  messagesWanted += MESSAGES_PER_PAGE;
  await readMessages();
}

async function writeMessages(write: Promise<void>): Promise<boolean> {
  const done = await written(write);
  if (done) await readMessages();
  return done;
}

export function addMessage(message: SavedMessage): Promise<boolean> {
  return writeMessages(repository.addMessage(message));
}

export function deleteMessage(id: string): Promise<boolean> {
  return writeMessages(repository.deleteMessage(id));
}
