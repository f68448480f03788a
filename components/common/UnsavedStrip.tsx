import { createContext, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colour, wash } from '@/theme';

import { Label } from './Label';

export const UnsavedContext = createContext(false);

/** A line along the top of every page, for as long as there is no database. */
export function UnsavedStrip(): ReactElement | null {
  const { t } = useTranslation();
  if (!use(UnsavedContext)) return null;
  return (
    <Label
      kind="caption"
      tint={colour.wrong}
      centred
      tight
      style={{ paddingVertical: 2, backgroundColor: wash(colour.wrong, 0.12) }}
    >
      {t('unsaved')}
    </Label>
  );
}
