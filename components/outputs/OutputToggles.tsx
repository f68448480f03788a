import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/common/Dialog';
import type { IconName } from '@/components/common/Icon';
import { useCompact } from '@/components/common/useCompact';
import {
  TOP_WPM,
  type Output,
  type OutputControls,
} from '@/core/outputs/outputs';
import { space } from '@/theme';

import { Toggle } from './Toggle';

const ICONS: Readonly<Record<Output, Record<'on' | 'off', IconName>>> = {
  sound: { on: 'volume-high', off: 'volume-mute' },
  vibration: { on: 'vibrate', off: 'phone-portrait-outline' },
  screen: { on: 'sunny', off: 'sunny-outline' },
  torch: { on: 'flashlight', off: 'flashlight-outline' },
};

interface Props {
  readonly outputs: OutputControls;
  /** More toggles, at the end of the row. */
  readonly children?: ReactNode;
}

export const OutputToggles = memo(function OutputToggles({
  outputs,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('playback');
  const compact = useCompact();
  const wpm = TOP_WPM.torch;
  return (
    <View style={[styles.row, compact && styles.tight]}>
      {outputs.offered.map((output) => {
        const on = outputs.on[output];
        const dark = output === 'torch' && outputs.torchTooFast;
        return (
          <Toggle
            key={output}
            icon={ICONS[output][on && !dark ? 'on' : 'off']}
            label={t(dark ? 'outputs.tooFast' : `outputs.${output}`)}
            spoken={dark ? t('outputs.torchDark', { wpm }) : undefined}
            on={on}
            onPress={() => outputs.toggle(output)}
          />
        );
      })}
      {children}
      {outputs.warning && (
        <Dialog
          harmless
          words={t('flashWarning', { returnObjects: true })}
          onKeep={() => outputs.answerWarning(false)}
          onDestroy={() => outputs.answerWarning(true)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
  tight: { gap: space.xs },
});
