import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colour, space } from '@/theme';

import { Icon } from './Icon';
import { Label } from './Label';
import { Page } from './Page';
import { useCompact } from './useCompact';

interface Props {
  readonly title: string;
  readonly body: string;
  readonly pushed?: boolean;
  /** The ways out. */
  readonly children: ReactNode;
}

/** Shown in place of a screen that cannot go on. */
export function FaultPage({
  title,
  body,
  pushed,
  children,
}: Props): ReactElement {
  const compact = useCompact();
  return (
    <Page scrolls pushed={pushed} footer={children}>
      <View
        role="alert"
        style={{
          margin: 'auto',
          alignItems: 'center',
          gap: compact ? space.sm : space.lg,
        }}
      >
        <Icon
          name="alert-circle-outline"
          tint={colour.wrong}
          size={compact ? 40 : 56}
        />
        <Label role="heading" kind={compact ? 'heading' : 'title'} centred>
          {title}
        </Label>
        <Label tint={colour.second} centred>
          {body}
        </Label>
      </View>
    </Page>
  );
}
