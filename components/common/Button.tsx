import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colour, radius, size, space } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Label } from './Label';
import { Tappable } from './Tappable';

const LOOKS = {
  primary: { fill: colour.accent, edge: colour.accent, ink: colour.page },
  secondary: { fill: colour.page, edge: colour.accent, ink: colour.accent },
  quiet: { fill: colour.control, edge: colour.outline, ink: colour.text },
  danger: { fill: colour.page, edge: colour.destructive, ink: colour.wrong },
} as const;

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly look?: keyof typeof LOOKS;
  readonly icon?: IconName;
  readonly small?: boolean;
  readonly disabled?: boolean;
  /** Read out in place of the label. */
  readonly spoken?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly testID?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  small = false,
  disabled = false,
  spoken,
  style,
  testID,
}: Props): ReactElement {
  const { fill, edge, ink } = LOOKS[disabled ? 'quiet' : look];
  return (
    <Tappable
      testID={testID}
      onPress={onPress}
      disabled={disabled}
      aria-label={spoken}
      style={[
        styles.button,
        small ? styles.small : styles.large,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
    >
      {icon && <Icon name={icon} tint={ink} size={small ? 16 : 22} />}
      <Label
        kind={small ? 'rowTitle' : 'heading'}
        tint={ink}
        centred
        tight
        style={styles.label}
      >
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', borderRadius: radius.pill },
  large: {
    minHeight: 56,
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderWidth: size.outline,
  },
  small: { gap: space.xs, paddingHorizontal: space.md, borderWidth: 1.5 },
  label: { flexShrink: 1 },
});
