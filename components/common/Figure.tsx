import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colour, space } from '@/theme';

import { Card } from './Card';
import { Label } from './Label';
import { Row } from './Row';

interface Props {
  readonly icon: ReactNode;
  readonly value: string | number;
  readonly name: string;
}

/** One number on a card, for a row of them. */
export function Figure({ icon, value, name }: Props): ReactElement {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${name}: ${value}`}
      style={styles.card}
    >
      <Row wraps style={styles.number}>
        {icon}
        <Label kind={String(value).length > 4 ? 'heading' : 'title'} tight>
          {value}
        </Label>
      </Row>
      <Label kind="caption" tint={colour.quiet} centred tight>
        {name}
      </Label>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    gap: 2,
  },
  number: { justifyContent: 'center', gap: space.xs },
});
