import type { ReactElement } from 'react';

import { colour, space } from '@/theme';

import { Label } from './Label';

export function SectionTitle({
  title,
}: {
  readonly title: string;
}): ReactElement {
  return (
    <Label
      role="heading"
      aria-level={2}
      kind="caption"
      tint={colour.second}
      style={{
        marginTop: space.sm,
        marginLeft: space.xs,
        textTransform: 'uppercase',
      }}
    >
      {title}
    </Label>
  );
}
