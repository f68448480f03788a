import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/theme';

/** Floods its card with a colour, then fades. */
export function VerdictFlash({
  tint,
}: {
  readonly tint: string;
}): ReactElement {
  const opacity = useSharedValue(0.3);
  useEffect(() => opacity.set(withTiming(0, { duration: 600 })), [opacity]);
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
