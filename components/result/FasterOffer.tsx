import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import type { Speed } from '@/core/records/courseSettings';
import { colour } from '@/theme';

interface Props {
  readonly speed: Speed;
  readonly faster: Speed;
  readonly onAccept: (speed: Speed) => void;
}

export function FasterOffer({ speed, faster, onAccept }: Props): ReactElement {
  const { t } = useTranslation('result');
  return (
    <Card tint={colour.earned}>
      <Label kind="heading" tint={colour.earned}>
        {t('faster.title')}
      </Label>
      <Label kind="detail" tint={colour.second}>
        {t('faster.body', { wpm: speed.overallWpm })}
      </Label>
      <Button
        small
        icon="speedometer-outline"
        label={t('faster.action', { wpm: faster.overallWpm })}
        onPress={() => onAccept(faster)}
      />
    </Card>
  );
}
