import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import type { KeyControls } from '@/core/keying/controls';
import { colour, glow, radius, space } from '@/theme';

interface Props {
  readonly controls: KeyControls;
  readonly stacked: boolean;
}

export const KeyToggles = memo(function KeyToggles({
  controls,
  stacked,
}: Props): ReactElement {
  const { t } = useTranslation('key');
  const { sound, vibration, buttons, buttonsForced } = controls;
  const toggles = [
    ['keySound', sound ? 'volume-high' : 'volume-mute', sound],
    ['vibration', 'vibrate', vibration],
    ['keyButtons', 'dot-dash', buttons],
  ] as const;
  return (
    <View style={stacked ? styles.column : styles.row}>
      {toggles.map(([name, icon, on]) => (
        <Tappable
          key={name}
          role="switch"
          aria-label={t(`toggles.${name}`)}
          aria-checked={on}
          disabled={name === 'keyButtons' && buttonsForced}
          onPress={() => controls.toggle(name)}
          style={[styles.toggle, on && styles.on]}
        >
          <Icon name={icon} tint={on ? colour.accent : colour.quiet} />
        </Tappable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xl },
  column: { justifyContent: 'center', gap: space.sm },
  toggle: {
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colour.outline,
    backgroundColor: colour.control,
  },
  on: {
    borderColor: colour.accent,
    backgroundColor: colour.accentWash,
    boxShadow: glow.control,
  },
});
