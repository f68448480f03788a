import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { Glyph } from '@/core/morse/glyphs';
import { WORD_BREAK } from '@/core/morse/timing';
import { colour, radius, space, type, wash } from '@/theme';

const LINE_HEIGHT = 18;
export const CELL_HEIGHT = 2 * (LINE_HEIGHT + space.xs);

export type Reveal = (cell: Text) => void;

interface Props extends Glyph {
  readonly lit: boolean;
  readonly onLit: Reveal;
}

/** One text a character, so that a line never breaks inside a pattern. */
export const GlyphCell = memo(function GlyphCell({
  kind,
  text,
  pattern,
  lit,
  onLit,
}: Props): ReactElement {
  const cell = useRef<Text>(null);
  useEffect(() => {
    if (lit && cell.current) onLit(cell.current);
  }, [lit, onLit]);
  const drawn = pattern.replaceAll('.', '•').replaceAll('-', '–');
  return (
    <Text
      ref={cell}
      testID={lit ? 'sounding' : TEST_IDS[kind]}
      maxFontSizeMultiplier={1.5}
      style={[styles.cell, LOOKS[kind], lit && styles.lit]}
    >
      {text}
      {kind !== 'unsupported' && (
        <Text style={[styles.code, kind === 'token' && !lit && styles.known]}>
          {`\n${drawn || WORD_BREAK}`}
        </Text>
      )}
    </Text>
  );
});

const TEST_IDS: Partial<Record<Glyph['kind'], string>> = {
  unknown: 'unknown-group',
  unsupported: 'skipped',
};

const LOOKS = StyleSheet.create({
  token: { color: colour.text },
  gap: { color: colour.quiet },
  unknown: { color: colour.wrong, backgroundColor: wash(colour.wrong, 0.12) },
  unsupported: { color: colour.wrong, textDecorationLine: 'line-through' },
});

const styles = StyleSheet.create({
  cell: {
    ...type.counter,
    maxWidth: '100%',
    lineHeight: LINE_HEIGHT,
    paddingVertical: space.xs,
    paddingHorizontal: space.xs + 1,
    textAlign: 'center',
    borderRadius: radius.mark,
  },
  code: { ...type.heading, letterSpacing: 2 },
  known: { color: colour.accent },
  lit: { color: colour.page, backgroundColor: colour.earned },
});
