import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';

import { Button } from '@/components/common/Button';

/** Within this of the end counts as at it. */
const END_SLACK = 12;

/** Keeps the end of a growing text in view, unless the user has scrolled back. */
export function CopyScroller({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('receive');
  const scroller = useRef<ScrollView>(null);
  const lastOffset = useRef(0);
  const [following, setFollowing] = useState(true);

  const toEnd = (): void => scroller.current?.scrollToEnd({ animated: false });
  const follow = (): void => void (following && toEnd());

  function onScroll(event: NativeScrollEvent): void {
    const offset = event.contentOffset.y;
    const below =
      event.contentSize.height - event.layoutMeasurement.height - offset;
    // New text also moves the end away, so only a move upwards lets go of it.
    if (below <= END_SLACK) setFollowing(true);
    else if (offset < lastOffset.current) setFollowing(false);
    lastOffset.current = offset;
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        testID="received-scroller"
        tabIndex={0}
        nestedScrollEnabled
        scrollEventThrottle={16}
        style={StyleSheet.absoluteFill}
        onScroll={(event) => onScroll(event.nativeEvent)}
        onLayout={follow}
        onContentSizeChange={follow}
      >
        {children}
      </ScrollView>
      {!following && (
        <Button
          small
          look="secondary"
          icon="arrow-down"
          label={t('latest')}
          onPress={() => {
            setFollowing(true);
            toEnd();
          }}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The text takes the room that is left, and never makes its page longer.
  frame: { flexGrow: 1, minHeight: 32 },
  latest: { position: 'absolute', right: 0, bottom: 0 },
});
