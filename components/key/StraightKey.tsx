import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Label } from '@/components/common/Label';
import type { KeyControls } from '@/core/keying/controls';
import { DASH_FROM_DOTS, DOTS_PER } from '@/core/morse/timing';
import { colour, DISABLED_OPACITY, glow, radius, size, space } from '@/theme';

const DOT = 22;

const IN_A_BROWSER: object = {
  onContextMenu: (event: Event) => event.preventDefault(),
  // Else each tap is followed by mouse events, which on a busy thread arrive
  // among the next touches and would key again.
  onPointerDown(event: PointerEvent): void {
    if (event.pointerType === 'touch') event.preventDefault();
  },
};

/** A dot that fills its dash-shaped outline at the moment it becomes one. */
function HeldMark({
  held,
  dotMs,
}: Pick<KeyProps, 'held' | 'dotMs'>): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = {
      duration: DASH_FROM_DOTS * dotMs,
      easing: Easing.linear,
      // This is a clock, not decoration: skipping it would show a false dash.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(held ? withTiming(1, timing) : 0);
  }, [held, dotMs, progress]);
  const dash = useAnimatedStyle(() => ({
    opacity: progress.get() < 1 ? 0 : 1,
  }));
  return (
    <View style={styles.slot}>
      {held && <View style={styles.dot} />}
      <Animated.View testID="held-dash" style={[styles.dash, dash]} />
    </View>
  );
}

export interface KeyProps {
  readonly controls: KeyControls;
  readonly held: boolean;
  readonly dotMs: number;
  readonly disabled?: boolean;
  /** Drawn along the top of the key. */
  readonly children?: ReactNode;
}

/**
 * A bare responder, because Pressable delays short releases. It is granted at
 * the first finger and released at the last, wherever that one has slid to.
 */
export function StraightKey({
  controls,
  held,
  dotMs,
  disabled,
  children,
}: KeyProps): ReactElement {
  const { t } = useTranslation('key');
  return (
    <View
      testID="key"
      accessible
      role="button"
      aria-label={t('key')}
      aria-disabled={disabled}
      style={[styles.key, held && styles.held, disabled && styles.disabled]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        controls.down(event.nativeEvent.timestamp);
        // On Android this keeps native parents from taking the touch.
        return true;
      }}
      onResponderRelease={(event) => controls.up(event.nativeEvent.timestamp)}
      onResponderTerminate={controls.cancel}
      {...IN_A_BROWSER}
    >
      <View style={styles.face}>
        {children}
        <View style={styles.middle}>
          <HeldMark held={held} dotMs={dotMs} />
          <Label kind="heading" centred tight>
            {t('howToKey')}
          </Label>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    borderRadius: radius.key,
    borderWidth: size.outline,
    borderColor: colour.accentOutline,
    backgroundColor: colour.control,
  },
  held: {
    borderColor: colour.accent,
    backgroundColor: colour.controlHeld,
    boxShadow: glow.control,
  },
  disabled: { opacity: DISABLED_OPACITY },
  // A touch must not land on a child, which may be gone before the release.
  face: { flex: 1, padding: space.md, pointerEvents: 'none' },
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
  },
  slot: {
    width: DOTS_PER.dash * DOT,
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: colour.outline,
  },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: radius.pill,
    backgroundColor: colour.earned,
  },
  dash: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colour.earned,
  },
});
