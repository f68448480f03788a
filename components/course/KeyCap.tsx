import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/common/Tappable';
import { useCompact } from '@/components/common/useCompact';
import { colour, size } from '@/theme';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'style'> {
  readonly lit: boolean;
}

/**
 * Ten to a row are narrower than other controls, as on the phone's own
 * keyboard. So the gap round a key is part of it, and no tap falls between two.
 */
export function KeyCap({ lit, children, ...rest }: Props): ReactElement {
  const height = useCompact() ? size.touch : size.touch + 10;
  return (
    <Tappable {...rest} style={[styles.cell, { height }]}>
      <View style={[styles.cap, lit && styles.lit]}>{children}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, paddingHorizontal: 1.5, paddingVertical: 2.5 },
  cap: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    borderWidth: 1.5,
    borderColor: colour.outline,
    backgroundColor: colour.control,
  },
  lit: {
    borderColor: colour.accentOutline,
    backgroundColor: colour.accentWash,
  },
});
