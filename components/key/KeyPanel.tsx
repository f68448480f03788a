import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyControls } from '@/core/keying/controls';
import type { HandOffer } from '@/core/keying/hand/advice';
import type { OutputControls } from '@/core/outputs/outputs';
import { size, space } from '@/theme';

import { ADVICE_HEIGHT, HandAdvice } from './HandAdvice';
import { KeyToggles } from './KeyToggles';
import { MarkButtons } from './MarkButtons';
import { Paddles } from './Paddles';
import { StraightKey } from './StraightKey';

const TOGGLES_HEIGHT = size.touch + space.sm;

interface Props {
  readonly controls: KeyControls;
  readonly outputs: OutputControls;
  /** The key's own height. It gives way when the screen is too short. */
  readonly height: number;
  readonly disabled?: boolean;
  readonly advice?: HandOffer | null;
  /** Shown under the Dot and Dash buttons. */
  readonly moreButtons?: ReactNode;
  /** Shown over the paddles. */
  readonly paddleOptions?: ReactNode;
  /** Drawn along the top of the straight key. */
  readonly children?: ReactNode;
}

/** The straight key, the paddles or the buttons, under their toggles. */
export function KeyPanel(props: Props): ReactElement {
  const { controls, disabled, advice, children } = props;
  const { kind } = controls;
  return (
    <View style={[styles.panel, { height: props.height + TOGGLES_HEIGHT }]}>
      <KeyToggles controls={controls} outputs={props.outputs} />
      {kind === 'paddles' && props.paddleOptions}
      <View style={styles.key}>
        {kind === 'straight' && (
          <StraightKey controls={controls} disabled={disabled}>
            {advice ? <View style={{ height: ADVICE_HEIGHT }} /> : children}
          </StraightKey>
        )}
        {kind === 'paddles' && (
          <Paddles controls={controls} disabled={disabled} />
        )}
        {kind === 'buttons' ? (
          <MarkButtons onMark={controls.mark} disabled={disabled} />
        ) : (
          advice && <HandAdvice {...advice} />
        )}
      </View>
      {kind === 'buttons' && props.moreButtons}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: space.sm,
    minHeight: TOGGLES_HEIGHT + 3 * size.touch,
  },
  key: { flex: 1 },
});
