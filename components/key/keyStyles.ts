import { StyleSheet } from 'react-native';

import { colour, DISABLED_OPACITY, radius, size, space } from '@/theme';

/** The look that the key, the paddles and the Dot and Dash buttons share. */
export const keyStyles = StyleSheet.create({
  plate: {
    flex: 1,
    borderRadius: radius.key,
    borderWidth: size.outline,
    borderColor: colour.accentOutline,
    backgroundColor: colour.control,
  },
  held: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.key - size.outline,
    outlineWidth: size.outline,
    outlineStyle: 'solid',
    outlineColor: colour.accent,
    backgroundColor: colour.controlHeld,
  },
  disabled: { opacity: DISABLED_OPACITY },
  // A touch must not land on a child, which may be gone before the release.
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
  pair: { flex: 1, flexDirection: 'row', gap: space.sm },
});
