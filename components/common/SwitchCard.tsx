import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colour, radius } from '@/theme';

import { SettingCard, type SettingText } from './SettingCard';
import { Tappable } from './Tappable';

interface Props extends SettingText {
  readonly on: boolean;
  readonly onChange: (on: boolean) => void;
}

/** The whole card is the switch. */
export function SwitchCard({ on, onChange, ...text }: Props): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={text.title}
      accessibilityHint={text.detail}
      aria-checked={on}
      onPress={() => onChange(!on)}
    >
      <SettingCard
        {...text}
        aside={
          <View style={[styles.track, on && styles.trackOn]}>
            <View style={[styles.knob, on && styles.knobOn]} />
          </View>
        }
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colour.outline,
  },
  trackOn: { backgroundColor: colour.accent, alignItems: 'flex-end' },
  knob: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    backgroundColor: colour.quiet,
  },
  knobOn: { backgroundColor: colour.page },
});
