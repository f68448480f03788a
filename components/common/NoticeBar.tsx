import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colour, size, space } from '@/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Label } from './Label';
import { stretch } from './Row';

interface Props {
  readonly text: string;
  readonly error: boolean;
}

/** A short message over the top of the screen. Touches pass through it. */
export function NoticeBar({ text, error }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const tint = error ? colour.wrong : colour.right;
  return (
    <View style={[styles.layer, { top }]}>
      <Card testID="notice" style={[styles.bar, { borderColor: tint }]}>
        <Icon name={error ? 'alert-circle' : 'checkmark-circle'} tint={tint} />
        <Label kind="rowTitle" style={stretch}>
          {text}
        </Label>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: 0,
    right: 0,
    padding: space.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bar: {
    width: '100%',
    maxWidth: size.column,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
