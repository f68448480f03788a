import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MESSAGE_LIMIT } from '@/core/records/message';
import { NOTICE_IS_ERROR } from '@/core/records/notice';
import { announce } from '@/services/screenReader';
import { hideNotice, useNotice } from '@/store/notice';

const SHOWN_MS = { news: 2000, error: 5000 } as const;

/** The notice to show now. It is read out, and goes away by itself. */
export function useNoticeBar(): { text: string; error: boolean } | null {
  const { t } = useTranslation();
  const { notice } = useNotice();
  const text = notice && t(`notices.${notice.kind}`, { limit: MESSAGE_LIMIT });
  const error = notice !== null && NOTICE_IS_ERROR[notice.kind];
  useEffect(() => {
    if (!text) return undefined;
    announce(text);
    const timer = setTimeout(hideNotice, SHOWN_MS[error ? 'error' : 'news']);
    return () => clearTimeout(timer);
  }, [notice, text, error]);
  return text ? { text, error } : null;
}
