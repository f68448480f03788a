import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { colour, glow, radius } from '@/theme';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  /** Read out in place of the label. */
  readonly spoken?: string;
  readonly on: boolean;
  readonly disabled?: boolean;
  readonly role?: 'switch' | 'button';
  readonly onPress: () => void;
}

/** An icon over its name. Six fit in a row of 320 dp. */
export function Toggle({
  icon,
  label,
  spoken = label,
  on,
  role = 'switch',
  ...rest
}: Props): ReactElement {
  const tint = on ? colour.accent : colour.second;
  // A browser knows a button as pressed, and a phone as selected.
  const state =
    role === 'switch'
      ? { 'aria-checked': on }
      : { 'aria-pressed': on, accessibilityState: { selected: on } };
  return (
    <Tappable
      role={role}
      aria-label={spoken}
      style={[styles.toggle, on && styles.on]}
      {...state}
      {...rest}
    >
      <Icon name={icon} tint={tint} size={20} />
      <Label
        kind="tag"
        tint={tint}
        numberOfLines={1}
        adjustsFontSizeToFit
        tight
      >
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 104,
    borderRadius: radius.toggle,
    borderWidth: 1.5,
    borderColor: colour.outline,
    backgroundColor: colour.control,
  },
  on: {
    borderColor: colour.accent,
    backgroundColor: colour.accentWash,
    boxShadow: glow.control,
  },
});
