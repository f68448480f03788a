import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Label } from '@/components/common/Label';
import { useCompact } from '@/components/common/useCompact';
import { percentText } from '@/components/common/wording';
import { Ring } from '@/components/course/Ring';
import { passes, type Score } from '@/core/course/scoring';
import { colour } from '@/theme';

export function ScoreRing({ score }: { readonly score: Score }): ReactElement {
  const { t } = useTranslation('result');
  const { t: common } = useTranslation();
  const compact = useCompact();
  const { accuracy, correct, prompts } = score;
  const tint = passes(accuracy) ? 'earned' : 'accent';
  return (
    <Ring
      share={accuracy}
      across={compact ? 156 : 200}
      tint={tint}
      style={{ marginVertical: 'auto' }}
    >
      <Label kind={compact ? 'display' : 'score'} tint={colour[tint]}>
        {percentText(common, accuracy)}
      </Label>
      <Label kind="detail" tint={colour.second} tight>
        {t('correct', { correct, prompts })}
      </Label>
    </Ring>
  );
}
