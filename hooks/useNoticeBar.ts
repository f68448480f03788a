import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { announce } from '@/services/screenReader';
import {
  hideNotice,
  useNotice,
  type Notice,
  type TextKey,
} from '@/store/notice';

interface WordedNotice {
  readonly text: string;
  readonly error: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

type Translate = (key: TextKey, values?: Notice['values']) => string;

function shownMs({ text, action, error }: WordedNotice): number {
  if (action) return 20_000;
  return error ? Math.max(5000, 90 * text.length) : 2500;
}

function worded(notice: Notice, t: Translate): WordedNotice {
  const { text, values, error, action } = notice;
  return {
    text: t(text, values),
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
  useEffect(() => {
    if (!shown) return undefined;
    announce(shown.text);
    const timer = setTimeout(() => hideNotice(), shownMs(shown));
    return () => clearTimeout(timer);
  }, [shown]);
  return shown;
}
