import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCompact } from '@/components/common/useCompact';
import type { ScreenLight } from '@/core/outputs/screenLight';
import { colour, radius, size, space } from '@/theme';

/** A small lamp over the header's title, and the flash of the whole screen. */
export function Lamp({ light }: { readonly light: ScreenLight }): ReactElement {
  const { top } = useSafeAreaInsets();
  const place = useCompact()
    ? { marginTop: top + space.md, width: 116, height: 44 }
    : { marginTop: top + space.lg, width: 136, height: 52 };
  return (
    <View aria-hidden style={styles.layer}>
      <View testID="lamp-housing" style={[styles.housing, place]}>
        {light !== 'dark' && <View testID="lamp" style={styles.lit} />}
      </View>
      {light === 'whole' && (
        <View testID="screen-flash" style={[styles.lit, styles.whole]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  housing: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: size.outline,
    borderColor: colour.disabled,
    backgroundColor: colour.page,
  },
  lit: { ...StyleSheet.absoluteFill, backgroundColor: colour.lamp },
  // Stop can still be found through it.
  whole: { opacity: 0.92 },
});
