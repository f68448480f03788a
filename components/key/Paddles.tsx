import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { paddleMark, type KeyControls } from '@/core/keying/controls';

import { HeldLight } from './HeldLight';
import { keyStyles } from './keyStyles';
import { MarkFace } from './MarkFace';
import { Contact } from './TouchSurface';

interface Props {
  readonly controls: KeyControls;
  readonly disabled?: boolean;
}

function Paddle({
  side,
  controls: { contacts, paddlesSwapped },
  disabled,
}: Props & { readonly side: 'left' | 'right' }): ReactElement {
  const { t } = useTranslation('key');
  const mark = paddleMark(side, paddlesSwapped);
  const name = mark === '.' ? 'dot' : 'dash';
  return (
    <Contact
      lever={side}
      contacts={contacts}
      testID={`paddle-${name}`}
      accessible
      role="button"
      aria-label={t(`paddles.${name}`)}
      aria-disabled={disabled}
      style={[keyStyles.plate, disabled && keyStyles.disabled]}
    >
      <HeldLight lever={side} contacts={contacts} style={keyStyles.held} />
      <MarkFace mark={mark} />
    </Contact>
  );
}

export const Paddles = memo(function Paddles(props: Props): ReactElement {
  return (
    <View style={keyStyles.pair}>
      <Paddle side="left" {...props} />
      <Paddle side="right" {...props} />
    </View>
  );
});
