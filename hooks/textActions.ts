import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';

import {
  MESSAGE_LIMIT,
  messageLength,
  type MessageSource,
} from '@/core/records/message';
import { logError } from '@/services/errorLog';
import { showError, showNotice } from '@/store/notice';
import { addMessage } from '@/store/saved';

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch((error) =>
    logError('clipboard.copy', error),
  );
  if (copied) showNotice('notices.copied');
  else showError('notices.copyFailed');
}

/** A second tap this soon after the first is the same wish. */
const DOUBLE_TAP_MS = 600;

let lastSave = { text: '', atMs: -Infinity };

export async function saveText(
  text: string,
  source: MessageSource,
): Promise<void> {
  if (messageLength(text) > MESSAGE_LIMIT) {
    const values = { limit: MESSAGE_LIMIT };
    return showError('notices.messageTooLong', { values });
  }
  const atMs = performance.now();
  if (text === lastSave.text && atMs - lastSave.atMs < DOUBLE_TAP_MS) return;
  lastSave = { text, atMs };
  const createdAt = new Date().toISOString();
  if (await addMessage({ id: randomUUID(), text, source, createdAt })) {
    showNotice(source === 'typed' ? 'notices.saved' : 'notices.savedElsewhere');
  } else {
    lastSave = { text: '', atMs };
  }
}
