import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colour, radius, space, wash } from '@/theme';

interface Props extends ViewProps {
  /** Outlines and washes the card in this colour, in place of grey. */
  readonly tint?: string;
}

export function Card({ tint, style, ...rest }: Props): ReactElement {
  const tinted = tint && {
    borderColor: tint,
    backgroundColor: wash(tint, 0.08),
  };
  return <View style={[styles.card, tinted || null, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colour.outline,
    backgroundColor: colour.card,
  },
});
