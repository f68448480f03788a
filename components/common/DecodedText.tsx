import { memo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Sign } from '@/core/morse/signs';
import { colour } from '@/theme';

import { CopiedLines } from './CopiedLines';
import { Label } from './Label';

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
  const line = signs.map((sign) => ({ sign, unsure: false }));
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
      {signs.length === 0 && (
        <Label kind="detail" tint={colour.quiet} tight>
          {placeholder}
        </Label>
      )}
      <CopiedLines testID={testID} lines={[line]} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scroller: { flex: 1, alignSelf: 'stretch' },
  content: { flexGrow: 1, justifyContent: 'center' },
});
