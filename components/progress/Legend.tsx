import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { colour, radius, space } from '@/theme';

interface Props {
  readonly entries: readonly { name: string; tint: string; hollow?: boolean }[];
}

export function Legend({ entries }: Props): ReactElement {
  return (
    <Row wraps aria-hidden style={styles.legend}>
      {entries.map(({ name, tint, hollow }) => (
        <Row key={name} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              { borderColor: tint },
              !hollow && { backgroundColor: tint },
            ]}
          />
          <Label kind="caption" tint={colour.second}>
            {name}
          </Label>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.lg },
  entry: { gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 2 },
});
