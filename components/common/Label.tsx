import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colour, type } from '@/theme';

interface Props extends TextProps {
  readonly kind?: keyof typeof type;
  readonly tint?: string;
  readonly centred?: boolean;
  /** In a slot of fixed size, where large system text has less room to grow. */
  readonly tight?: boolean;
}

/** As on the phones' own screens, what is already large grows least. */
function largestScale(fontSize: number, tight: boolean): number {
  if (fontSize >= type.score.fontSize) return 1;
  return tight || fontSize >= type.mode.fontSize ? 1.2 : 2;
}

/** All of the app's text. */
export function Label({
  kind = 'body',
  tint = colour.text,
  centred = false,
  tight = false,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={largestScale(type[kind].fontSize, tight)}
      style={[
        type[kind],
        { color: tint },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
