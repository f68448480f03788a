import { memo, useCallback, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useCompact } from '@/components/common/useCompact';
import type { Glyph } from '@/core/morse/glyphs';
import { space } from '@/theme';

import { CELL_HEIGHT, GlyphCell, type Reveal } from './GlyphCell';

interface Props {
  readonly glyphs: readonly Glyph[];
  /** The index of the glyph being sent. */
  readonly lit: number | null;
}

/** Each character over its Morse. The row being sent is kept in sight. */
export const CodePreview = memo(function CodePreview({
  glyphs,
  lit,
}: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const cells = useRef<View>(null);
  const reveal = useCallback<Reveal>((cell) => {
    if (!cells.current) return;
    cell.measureLayout(cells.current, (_, y) =>
      scroller.current?.scrollTo({ y, animated: false }),
    );
  }, []);
  // Half a row shows that there is more.
  const rows = useCompact() ? 1.5 : 3.5;
  return (
    <ScrollView
      ref={scroller}
      testID="code-preview"
      tabIndex={0}
      nestedScrollEnabled
      style={{
        minHeight: CELL_HEIGHT,
        maxHeight: rows * (CELL_HEIGHT + space.xs),
      }}
    >
      <View ref={cells} collapsable={false} style={styles.cells}>
        {glyphs.map((glyph, index) => (
          <GlyphCell
            key={index}
            {...glyph}
            lit={index === lit}
            onLit={reveal}
          />
        ))}
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
