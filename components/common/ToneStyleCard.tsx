import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TONE_STYLES, type ToneStyle } from '@/core/tone/styles';

import { ChoiceCard } from './ChoiceCard';

interface Props {
  readonly chosen: ToneStyle;
  readonly onChoose: (style: ToneStyle) => void;
  readonly detail?: string;
}

export function ToneStyleCard(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceCard
      title={t('toneStyle')}
      options={TONE_STYLES}
      nameOf={(style) => t(`toneStyles.${style}`)}
      {...props}
    />
  );
}
