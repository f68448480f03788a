import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colour, space } from '@/theme';

import { Button } from './Button';
import { Icon } from './Icon';
import { Label } from './Label';
import { Page } from './Page';

interface Props {
  readonly title: string;
  readonly body: string;
  readonly action: string;
  readonly onAction: () => void;
}

/** Shown in place of the app when it cannot go on. */
export function FaultPage({
  title,
  body,
  action,
  onAction,
}: Props): ReactElement {
  return (
    <Page scrolls pushed footer={<Button label={action} onPress={onAction} />}>
      <View
        role="alert"
        style={{ margin: 'auto', alignItems: 'center', gap: space.lg }}
      >
        <Icon name="alert-circle-outline" tint={colour.wrong} size={56} />
        <Label role="heading" kind="title" centred>
          {title}
        </Label>
        <Label tint={colour.second} centred>
          {body}
        </Label>
      </View>
    </Page>
  );
}
