import { create } from 'zustand';

import {
  courseAfter,
  NO_COURSE,
  type Course,
  type SessionRecord,
} from '@/core/course/course';
import type { SavedMessage } from '@/core/records/message';
import { INITIAL_SETTINGS, type Settings } from '@/core/records/settings';
import { logError } from '@/services/errorLog';
import type {
  DeletedMessage,
  OpenFault,
  Repository,
} from '@/services/storage/repository';

import { hideNotice, offerUndo, showError, showNotice } from './notice';

/** What the database holds, as last read. */
export interface Saved {
  /** Why nothing is being saved, if so. */
  readonly fault: OpenFault | null;
  readonly settings: Settings;
  readonly course: Course;
  /** The newest pages only. Null until they have been read. */
  readonly messages: readonly SavedMessage[] | null;
}

const MESSAGES_PER_PAGE = 12;

export const useSaved = create<Saved>(() => ({
  fault: null,
  settings: INITIAL_SETTINGS,
  course: NO_COURSE,
  messages: null,
}));

let repository: Repository | null = null;
let messagesWanted = MESSAGES_PER_PAGE;
let hasOlderMessages = true;
/** The settings to fall back to if a write fails. */
let storedSettings = INITIAL_SETTINGS;

export function openedRepository(): Repository | null {
  return repository;
}

export function goWithoutStorage(fault: OpenFault): void {
  repository = null;
  useSaved.setState({ fault });
}

export async function loadSaved(opened: Repository): Promise<void> {
  try {
    const settings = await opened.settings();
    const course = await opened.course();
    repository = opened;
    storedSettings = settings;
    messagesWanted = MESSAGES_PER_PAGE;
    hasOlderMessages = true;
    useSaved.setState({ fault: null, settings, course, messages: null });
    // The first screen does not wait for these.
    void readMessages();
  } catch (error) {
    logError('storage.load', error);
    goWithoutStorage('unreadable');
  }
}

/** After a failure. Damage in a part that start-up does not read shows only then. */
export async function checkForDamage(): Promise<void> {
  if (await repository?.isDamaged()) goWithoutStorage('unreadable');
}

async function written(
  write: (to: Repository) => Promise<void>,
): Promise<boolean> {
  if (!repository) {
    showError('notices.noStorage');
    return false;
  }
  try {
    await write(repository);
    hideNotice('notices.writeFailed');
    return true;
  } catch (error) {
    logError('storage.write', error);
    showError('notices.writeFailed');
    void checkForDamage();
    return false;
  }
}

/**
 * Takes effect at once, and is taken back if its write fails. With no database
 * it lasts until the app is closed.
 */
export async function changeSettings(change: Partial<Settings>): Promise<void> {
  const settings = { ...useSaved.getState().settings, ...change };
  useSaved.setState({ settings });
  if (!repository) return;
  if (await written((to) => to.saveSettings(settings))) {
    storedSettings = settings;
  } else if (useSaved.getState().settings === settings) {
    useSaved.setState({ settings: storedSettings });
  }
}

export async function saveSession(record: SessionRecord): Promise<boolean> {
  if (!(await written((to) => to.saveSession(record)))) return false;
  useSaved.setState(({ course }) => ({ course: courseAfter(course, record) }));
  return true;
}

export async function resetCourse(): Promise<void> {
  if (!(await written((to) => to.resetCourse()))) return;
  useSaved.setState({ course: NO_COURSE });
  showNotice('notices.progressReset');
}

async function readMessages(): Promise<void> {
  if (!repository) return;
  try {
    const count = messagesWanted;
    const messages = await repository.messages(count);
    hasOlderMessages = messages.length === count;
    useSaved.setState({ messages });
    hideNotice('notices.readFailed');
  } catch (error) {
    logError('storage.messages', error);
    showError('notices.readFailed', {
      action: { label: 'tryAgain', run: readMessages },
    });
    void checkForDamage();
  }
}

export async function loadOlderMessages(): Promise<void> {
  if (!hasOlderMessages) return;
  const shown = useSaved.getState().messages?.length ?? 0;
  messagesWanted = shown + MESSAGES_PER_PAGE;
  await readMessages();
}

async function writeMessages(
  write: (to: Repository) => Promise<void>,
): Promise<boolean> {
  const done = await written(write);
  if (done) await readMessages();
  return done;
}

export function addMessage(message: SavedMessage): Promise<boolean> {
  return writeMessages((to) => to.addMessage(message));
}

async function restoreMessage(deleted: DeletedMessage): Promise<void> {
  if (await writeMessages((to) => to.restoreMessage(deleted))) return;
  const run = (): void => void restoreMessage(deleted);
  showError('notices.writeFailed', { action: { label: 'tryAgain', run } });
}

export function deleteMessage(id: string): Promise<boolean> {
  return writeMessages(async (from) => {
    const deleted = await from.deleteMessage(id);
    if (deleted)
      offerUndo('notices.messageDeleted', () => restoreMessage(deleted));
  });
}
