import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { textOf, type Sign } from '@/core/morse/signs';
import { colour } from '@/theme';

import { Label } from './Label';
import { useCompact } from './useCompact';

interface Props {
  readonly signs: readonly Sign[];
  readonly placeholder: string;
  readonly testID: string;
}

/** Text that grows at its end, and scrolls to keep that in view. */
export const DecodedText = memo(function DecodedText({
  signs,
  placeholder,
  testID,
}: Props): ReactElement {
  const text = textOf(signs);
  const compact = useCompact();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      nestedScrollEnabled
      style={styles.scroller}
      contentContainerStyle={styles.content}
      onContentSizeChange={() =>
        scroller.current?.scrollToEnd({ animated: false })
      }
    >
      {text === '' && (
        <Label kind="detail" tint={colour.quiet} tight>
          {placeholder}
        </Label>
      )}
      <Label
        testID={testID}
        kind={compact ? 'heading' : 'title'}
        selectable
        style={text === '' ? styles.empty : styles.text}
      >
        {text}
      </Label>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flex: 1, alignSelf: 'stretch' },
  content: { flexGrow: 1, justifyContent: 'center' },
  text: { letterSpacing: 1.5 },
  empty: { height: 0 },
});
