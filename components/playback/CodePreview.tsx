import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { isToken, patternOf } from '@/core/morse/table';
import type { Glyph } from '@/core/morse/typedText';
import { colour, space } from '@/theme';

/** One text a character, so that a line never breaks inside a pattern. */
const Cell = memo(function Cell({ kind, text }: Glyph): ReactElement {
  if (isToken(text)) {
    return (
      <Label kind="heading" tint={colour.accent} style={styles.pattern}>
        {patternOf(text).replaceAll('.', '•').replaceAll('-', '–')}
      </Label>
    );
  }
  return kind === 'gap' ? (
    <Label kind="heading" tint={colour.quiet}>
      /
    </Label>
  ) : (
    <Label
      testID="skipped"
      kind="heading"
      tint={colour.wrong}
      style={styles.struck}
    >
      {text}
    </Label>
  );
});

export const CodePreview = memo(function CodePreview({
  glyphs,
}: {
  readonly glyphs: readonly Glyph[];
}): ReactElement {
  const { t } = useTranslation('playback');
  return (
    <>
      <ScrollView
        testID="code-preview"
        tabIndex={0}
        nestedScrollEnabled
        style={styles.window}
        contentContainerStyle={styles.cells}
      >
        {glyphs.map((glyph, index) => (
          <Cell key={index} {...glyph} />
        ))}
      </ScrollView>
      {glyphs.some((glyph) => glyph.kind === 'unsupported') && (
        <Label kind="detail" tint={colour.quiet}>
          {t('skipped')}
        </Label>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  window: { minHeight: 24, maxHeight: 120 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  pattern: { letterSpacing: 2 },
  struck: { textDecorationLine: 'line-through' },
});
