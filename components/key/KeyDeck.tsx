import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCompact } from '@/components/common/useCompact';
import { size, space } from '@/theme';

import { KeyToggles } from './KeyToggles';
import { MarkButtons } from './MarkButtons';
import { StraightKey, type KeyProps } from './StraightKey';

interface Props extends KeyProps {
  /** The key's own height. It gives way when the screen is too short. */
  readonly height: number;
  /** Shown under the Dot and Dash buttons. */
  readonly moreButtons?: ReactNode;
}

/** The key, or the buttons that stand in for it, with its toggles. */
export function KeyDeck({ height, moreButtons, ...key }: Props): ReactElement {
  const compact = useCompact();
  const { controls, disabled } = key;
  const togglesHeight = compact ? 0 : size.touch + space.md;
  return (
    <View
      style={[
        styles.deck,
        compact && styles.beside,
        { height: height + togglesHeight },
      ]}
    >
      <KeyToggles controls={controls} stacked={compact} />
      {controls.buttons ? (
        <MarkButtons onMark={controls.mark} disabled={disabled}>
          {moreButtons}
        </MarkButtons>
      ) : (
        <StraightKey {...key} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  deck: {
    flexShrink: 1,
    gap: space.md,
    minHeight: 3 * size.touch + 2 * space.sm,
  },
  beside: { flexDirection: 'row-reverse', gap: space.sm },
});
