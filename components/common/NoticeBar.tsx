import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { colour, size, space } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Label } from './Label';
import { stretch } from './Row';

interface Notice {
  readonly id: number;
  readonly text: string;
  readonly error: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export const NoticeContext = createContext<Notice | null>(null);

interface Props extends Notice {
  readonly place: ViewStyle;
}

function NoticeBar({
  id,
  text,
  error,
  action,
  place,
}: Props): ReactElement | null {
  const tint = error ? colour.wrong : colour.right;
  if (!useIsFocused()) return null;
  return (
    <View style={place}>
      <Card testID="notice" style={[styles.bar, { borderColor: tint }]}>
        <Icon name={error ? 'alert-circle' : 'checkmark-circle'} tint={tint} />
        <Label kind="rowTitle" tight style={stretch}>
          {text}
        </Label>
        {action && <Button key={id} small look="secondary" {...action} />}
      </Card>
    </View>
  );
}

/** A row of its own for the notice, under a page's content. */
export function NoticeRow(): ReactElement | null {
  const notice = use(NoticeContext);
  return notice && <NoticeBar {...notice} place={styles.row} />;
}

/**
 * Lays the notice over the top of its parent, which must hold no control there.
 * It is for a page on which nothing may move: see `Page`'s `placesNotice`.
 */
export function NoticeOverlay(): ReactElement | null {
  const notice = use(NoticeContext);
  return notice && <NoticeBar {...notice} place={styles.overlay} />;
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    padding: space.sm,
  },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
});
