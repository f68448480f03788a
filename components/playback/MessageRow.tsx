import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { whenText } from '@/components/common/wording';
import type { SavedMessage } from '@/core/records/message';
import { colour, radius, space } from '@/theme';

interface Props {
  readonly message: SavedMessage;
  readonly onLoad: (text: string) => void;
  /** Resolves to whether the message is gone. */
  readonly onDelete: (id: string) => Promise<boolean>;
}

function deleteWell(): ReactElement {
  return (
    <View style={styles.well}>
      <Icon name="trash" tint={colour.page} />
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  message,
  onLoad,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation('playback');
  const { t: common } = useTranslation();
  const row = useRef<SwipeableMethods>(null);
  // With a mouse, the end of a swipe also counts as a press.
  const swiping = useRef(false);
  const remove = async (): Promise<void> => {
    if (!(await onDelete(message.id))) row.current?.close();
  };
  const card = (
    <Card testID="message" style={styles.card}>
      <Tappable
        style={styles.load}
        onPress={() => swiping.current || onLoad(message.text)}
      >
        <Label kind="counter" numberOfLines={2}>
          {message.text.trim().replace(/\s*\n\s*/g, '\n')}
        </Label>
        <Label kind="detail" tint={colour.quiet}>
          {`${t(`sources.${message.source}`)} · ${whenText(common, message.createdAt)}`}
        </Label>
      </Tappable>
      <Tappable
        aria-label={t('delete')}
        onPress={() => swiping.current || remove()}
      >
        <Icon name="trash-outline" tint={colour.second} />
      </Tappable>
    </Card>
  );
  return (
    <Swipeable
      ref={row}
      renderLeftActions={deleteWell}
      renderRightActions={deleteWell}
      leftThreshold={WELL_WIDTH}
      rightThreshold={WELL_WIDTH}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={remove}
    >
      {card}
    </Swipeable>
  );
});

const WELL_WIDTH = 80;

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  load: { flex: 1, alignItems: 'stretch' },
  well: {
    width: WELL_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colour.wrong,
  },
});
