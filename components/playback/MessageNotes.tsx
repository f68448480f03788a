import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Label } from '@/components/common/Label';
import type { Message } from '@/core/morse/message';
import { colour } from '@/theme';

/** Says what in a message is not sent as its writer may expect. */
export function MessageNotes({
  message: { glyphs, stray },
}: {
  readonly message: Message;
}): ReactElement | null {
  const { t } = useTranslation('playback');
  const kinds = new Set(glyphs.map((glyph) => glyph.kind));
  const notes = [
    stray !== null && t('nearlyMorse', { stray }),
    kinds.has('unknown') && t('unknownGroups'),
    kinds.has('unsupported') && t('skipped'),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Label kind="detail" tint={colour.quiet}>
      {notes.join(' ')}
    </Label>
  );
}
