import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import {
  MESSAGE_LIMIT,
  messageLength,
  type MessageSource,
} from '@/core/records/message';
import { logError } from '@/services/errorLog';
import { showError, showNotice } from '@/store/notice';
import { addMessage } from '@/store/saved';

async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch((error) =>
    logError('clipboard.copy', error),
  );
  if (copied) showNotice('notices.copied');
  else showError('notices.copyFailed');
}

async function saveText(text: string, source: MessageSource): Promise<void> {
  if (messageLength(text) > MESSAGE_LIMIT) {
    const values = { limit: MESSAGE_LIMIT };
    return showError('notices.messageTooLong', { values });
  }
  const createdAt = new Date().toISOString();
  if (await addMessage({ id: randomUUID(), text, source, createdAt })) {
    showNotice(source === 'typed' ? 'notices.saved' : 'notices.savedElsewhere');
  }
}

type TextAction = (text: string) => void;

export function useCopy(): TextAction {
  return copyText;
}

/** Copy and Save message, for text that came from `source`. */
export function useTextActions(
  source: MessageSource,
): Record<'onCopy' | 'onSave', TextAction> {
  return useMemo(
    () => ({ onCopy: copyText, onSave: (text) => saveText(text, source) }),
    [source],
  );
}
