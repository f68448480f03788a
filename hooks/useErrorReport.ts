import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { errorLogText, logError } from '@/services/errorLog';

import { useCopy } from './useTextActions';

export function logCrash(error: unknown): void {
  logError('render', error);
}

/** Returns what copies the error log, for a bug report. */
export function useErrorReport(): () => void {
  const { t } = useTranslation('settings');
  const copy = useCopy();
  const system =
    Platform.OS === 'web'
      ? navigator.userAgent
      : `${Platform.OS} ${Platform.Version}`;
  return () =>
    copy(`${t('name')}, ${system}\n${errorLogText() || t('noErrors')}`);
}
