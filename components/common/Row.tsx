import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface Props extends ViewProps {
  readonly wraps?: boolean;
}

export function Row({ wraps, style, ...rest }: Props): ReactElement {
  return <View style={[styles.row, wraps && styles.wraps, style]} {...rest} />;
}

/** Takes the room that is left in a row or a column. */
export const stretch = StyleSheet.create({ rest: { flex: 1 } }).rest;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wraps: { flexWrap: 'wrap' },
});
