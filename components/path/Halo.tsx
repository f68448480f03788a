import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colour, glow, radius, size } from '@/theme';

const HALF_BREATH_MS = 900;
/** It then rests, so that nothing moves for good or runs under an exercise. */
const HALF_BREATHS = 4;

/** Breathes round the medal that is suggested next. */
export function Halo(): ReactElement {
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    const fade = withTiming(0.15, { duration: HALF_BREATH_MS });
    opacity.set(withRepeat(fade, HALF_BREATHS, true));
  }, [opacity]);
  const breathing = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View testID="halo" style={[styles.halo, breathing]} />;
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    inset: -7,
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colour.accent,
    boxShadow: glow.control,
    pointerEvents: 'none',
  },
});
