import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { Tappable } from '@/components/common/Tappable';
import { useCompact } from '@/components/common/useCompact';
import { colour, glow, radius, size, space } from '@/theme';

interface ReadoutProps {
  readonly name: string;
  readonly value: string | null;
  readonly tint?: string;
  readonly testID: string;
}

function Readout({ name, value, tint, testID }: ReadoutProps): ReactElement {
  const { t } = useTranslation('receive');
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${value ?? t('notKnown')}`}
      style={styles.readout}
    >
      <Label
        testID={testID}
        kind={useCompact() ? 'heading' : 'title'}
        tint={value ? tint : colour.quiet}
        centred
        tight
      >
        {value ?? '–'}
      </Label>
      <Label kind="caption" tint={colour.quiet} centred tight>
        {name}
      </Label>
    </View>
  );
}

export function usePanelHeight(): number {
  return useCompact() ? 64 : 88;
}

interface Props {
  readonly on: boolean;
  readonly wpm: number | null;
  readonly pitchHz: number | null;
  readonly tooFast: boolean;
  readonly onToggle: () => void;
}

/** The big button, under the thumb, between the speed and the pitch heard. */
export function MicPanel(props: Props): ReactElement {
  const { on, wpm, pitchHz, tooFast, onToggle } = props;
  const { t } = useTranslation(['receive', 'common']);
  const across = usePanelHeight();
  return (
    <Row>
      <Readout
        testID="received-wpm"
        name={t('speed')}
        value={wpm === null ? null : t('common:wpm', { wpm })}
        tint={tooFast ? colour.wrong : colour.text}
      />
      <Tappable
        testID="mic"
        aria-label={t(on ? 'stop' : 'start')}
        onPress={onToggle}
        style={[styles.mic, on && styles.on, { width: across, height: across }]}
      >
        <Icon
          name={on ? 'stop' : 'mic'}
          tint={on ? colour.accent : colour.page}
          size={across * (on ? 0.375 : 0.5)}
        />
      </Tappable>
      <Readout
        testID="received-pitch"
        name={t('pitch')}
        value={pitchHz === null ? null : t('hertz', { hz: pitchHz })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, gap: space.xs / 2 },
  mic: {
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colour.accent,
    backgroundColor: colour.accent,
  },
  on: { backgroundColor: colour.controlHeld, boxShadow: glow.header },
});
