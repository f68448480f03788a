import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import { paddleWpmOf } from '@/core/keying/limits';
import { PADDLE_WPM } from '@/core/records/keySettings';

import type { SettingsProps } from './KeySettingCards';

/** The paddles' settings in one row, to be changed between two letters. */
export function PaddleOptions({
  settings,
  onChange,
}: SettingsProps): ReactElement {
  const { t } = useTranslation(['key', 'common']);
  const { iambicMode: mode, paddlesSwapped } = settings;
  const wpm = paddleWpmOf(settings);
  return (
    <Row>
      <IconButton
        icon="remove"
        label={t('paddles.slower')}
        disabled={wpm <= PADDLE_WPM.min}
        onPress={() => onChange({ paddleWpm: wpm - PADDLE_WPM.step })}
      />
      <Label kind="rowTitle" centred tight style={stretch}>
        {t('common:wpm', { wpm })}
      </Label>
      <IconButton
        icon="add"
        label={t('paddles.faster')}
        disabled={wpm >= PADDLE_WPM.max}
        onPress={() => onChange({ paddleWpm: wpm + PADDLE_WPM.step })}
      />
      <Button
        small
        look="quiet"
        label={t('paddles.modeName', { mode })}
        spoken={t('paddles.modeChip', { mode })}
        onPress={() => onChange({ iambicMode: mode === 'A' ? 'B' : 'A' })}
      />
      <Button
        small
        look="quiet"
        label={t('paddles.swap')}
        spoken={t('paddles.swapped')}
        onPress={() => onChange({ paddlesSwapped: !paddlesSwapped })}
      />
    </Row>
  );
}
