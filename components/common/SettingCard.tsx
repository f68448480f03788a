import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colour, radius, space } from '@/theme';

import { Label } from './Label';
import { Row, stretch } from './Row';

export interface SettingText {
  readonly title: string;
  readonly detail?: string;
}

interface Props extends SettingText {
  /** To the right of the title. */
  readonly aside?: ReactNode;
  readonly children?: ReactNode;
}

export function SettingCard({
  title,
  detail,
  aside,
  children,
}: Props): ReactElement {
  return (
    <View style={styles.card}>
      <Row>
        <View style={[stretch, styles.words]}>
          <Label kind="rowTitle">{title}</Label>
          {detail && (
            <Label kind="detail" tint={colour.second}>
              {detail}
            </Label>
          )}
        </View>
        {aside}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colour.hairline,
    backgroundColor: colour.row,
  },
  words: { gap: space.xs, paddingVertical: space.xs },
});
