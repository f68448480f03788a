import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Label } from '@/components/common/Label';
import { ProgressPill } from '@/components/common/ProgressPill';
import { Row, stretch } from '@/components/common/Row';
import type { RecordingProgress } from '@/core/reception/recording';
import { colour, space } from '@/theme';

import { usePanelHeight } from './MicPanel';

function clockText(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

interface Props extends RecordingProgress {
  readonly onCancel: () => void;
}

/** Takes the microphone's place while a recording is read. */
export function RecordingPanel({
  name,
  doneS,
  totalS,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation('receive');
  const total = Math.round(totalS);
  const done = Math.floor(doneS);
  return (
    <Row style={[styles.panel, { minHeight: usePanelHeight() }]}>
      <View style={[stretch, styles.progress]}>
        <Label kind="rowTitle" tight numberOfLines={1}>
          {name}
        </Label>
        <ProgressPill
          done={Math.min(done, total)}
          total={Math.max(1, total)}
          label={t('status.reading.title')}
        />
        <Label kind="caption" tint={colour.quiet} tight>
          {total > 0
            ? t('progress', { done: clockText(done), total: clockText(total) })
            : clockText(done)}
        </Label>
      </View>
      <Button small look="secondary" label={t('cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.lg, paddingHorizontal: space.sm },
  progress: { gap: space.xs },
});
