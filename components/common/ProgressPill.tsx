import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colour, radius, wash } from '@/theme';

interface Props {
  readonly done: number;
  readonly total: number;
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function ProgressPill({
  done,
  total,
  label,
  style,
}: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${(100 * done) / total}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 10,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: wash(colour.earned, 0.2),
  },
  fill: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colour.earned,
  },
});
