import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colour, radius, size } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
  readonly disabled?: boolean;
  readonly testID?: string;
}

/** A disc with an icon. */
export function IconButton({ icon, label, ...rest }: Props): ReactElement {
  return (
    <Tappable aria-label={label} style={styles.disc} {...rest}>
      <Icon name={icon} tint={colour.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    backgroundColor: colour.accentWash,
  },
});
