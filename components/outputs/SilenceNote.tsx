import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import type { OutputControls } from '@/core/outputs/outputs';
import { colour } from '@/theme';

/** Says why nothing would be heard, felt or seen, with the way out. */
export function SilenceNote({
  outputs,
}: {
  readonly outputs: OutputControls;
}): ReactElement | null {
  const { t } = useTranslation('playback');
  return (
    outputs.silence && (
      <Row>
        <Label role="alert" kind="detail" tint={colour.wrong} style={stretch}>
          {t(`silence.${outputs.silence}`)}
        </Label>
        <Button
          small
          look="secondary"
          label={t('silence.restore')}
          onPress={outputs.restoreSound}
        />
      </Row>
    )
  );
}
