import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { announce } from '@/services/screenReader';
import {
  hideNotice,
  useNotice,
  type Notice,
  type TextKey,
} from '@/store/notice';

import { useScreenReader } from './useScreenReader';

interface WordedNotice {
  /** Tells one Undo from the next, so that a double tap cannot press both. */
  readonly id: number;
  readonly shownMs: number;
  readonly text: string;
  readonly error: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

type Translate = (key: TextKey, values?: Notice['values']) => string;

/** A screen reader's user has to find the button first. */
const WITH_SCREEN_READER_MS = 60_000;

let lastId = 0;

function usualMs({ action, error }: Notice, text: string): number {
  if (action) return 10_000;
  return error ? Math.max(5000, 90 * text.length) : 2500;
}

function worded(notice: Notice, t: Translate): WordedNotice {
  const { error, action } = notice;
  const text = t(notice.text, notice.values);
  return {
    id: ++lastId,
    shownMs: notice.shownMs ?? usualMs(notice, text),
    text,
    error,
    action: action && {
      label: t(action.label),
      onPress() {
        hideNotice();
        action.run();
      },
    },
  };
}

/** The notice to show now. It is read out, and goes away by itself. */
export function useNoticeBar(): WordedNotice | null {
  const t = useTranslation().t as Translate;
  const { notice } = useNotice();
  const shown = useMemo(() => notice && worded(notice, t), [notice, t]);
  const screenReader = useScreenReader();
  useEffect(() => {
    if (!shown) return undefined;
    announce(shown.text);
    const waits = screenReader && shown.action;
    const timer = setTimeout(
      () => hideNotice(),
      waits ? WITH_SCREEN_READER_MS : shown.shownMs,
    );
    return () => clearTimeout(timer);
  }, [shown, screenReader]);
  return shown;
}
