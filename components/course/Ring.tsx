import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { colour } from '@/theme';

const BOX = 220;
const STROKE = 18;
const CIRCLE = {
  cx: BOX / 2,
  cy: BOX / 2,
  r: (BOX - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * CIRCLE.r;

interface Props extends ViewProps {
  /** How much of it is filled, from 0 to 1. */
  readonly share: number;
  readonly across: number;
  readonly tint: 'earned' | 'accent';
}

/** A ring that fills clockwise from twelve, round its children. */
export function Ring({
  share,
  across,
  tint,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const gradient = useId();
  return (
    <View
      accessible
      style={[styles.ring, { width: across, height: across }, style]}
      {...rest}
    >
      <Svg
        viewBox={`0 0 ${BOX} ${BOX}`}
        width={across}
        height={across}
        style={styles.fromTwelve}
      >
        <Defs>
          <LinearGradient id={gradient} x1="1" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={colour[tint]} />
            <Stop offset="1" stopColor={colour[`${tint}Deep`]} />
          </LinearGradient>
        </Defs>
        <Circle {...CIRCLE} stroke={colour.outline} />
        {share > 0 && (
          <Circle
            {...CIRCLE}
            stroke={`url(#${gradient})`}
            strokeLinecap="round"
            strokeDasharray={[share * AROUND, AROUND]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  fromTwelve: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
