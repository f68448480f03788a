import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';

import { colour, WEB_FONT } from '@/theme';

/** A small label on a chart's axis. */
export function ChartText(props: TextProps): ReactElement {
  return (
    <Text
      fill={colour.quiet}
      fontSize={11}
      fontFamily={Platform.OS === 'web' ? WEB_FONT : undefined}
      {...props}
    />
  );
}
