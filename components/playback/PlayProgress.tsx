import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { ProgressPill } from '@/components/common/ProgressPill';
import { Row, stretch } from '@/components/common/Row';
import { colour } from '@/theme';

interface Props {
  readonly percent: number;
  /** What is left while it plays, and otherwise the whole length. */
  readonly seconds: number;
  readonly playing: boolean;
}

export function PlayProgress({
  percent,
  seconds,
  playing,
}: Props): ReactElement {
  const { t } = useTranslation('playback');
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Row>
      <ProgressPill
        done={percent}
        total={100}
        label={t('progress')}
        style={stretch}
      />
      <Label
        testID="play-time"
        kind="rowTitle"
        tint={colour.second}
        tight
        style={styles.time}
      >
        {playing ? t('timeLeft', { time }) : time}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 64, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
