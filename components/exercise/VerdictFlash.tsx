import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/theme';

const FLOOD_OPACITY = 0.3;

/**
 * Floods its card with each verdict's colour, then fades. It stays mounted, so
 * that the first verdict does not wait for the animation library to load.
 */
export function VerdictFlash({
  tint,
}: {
  readonly tint: string | undefined;
}): ReactElement {
  const opacity = useSharedValue(FLOOD_OPACITY);
  useEffect(
    () => opacity.set(tint ? withTiming(0, { duration: 600 }) : FLOOD_OPACITY),
    [tint, opacity],
  );
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.flash, { backgroundColor: tint }, fading]} />
  );
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    pointerEvents: 'none',
  },
});
