import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import { Label } from '@/components/common/Label';
import type { Glyph } from '@/core/morse/glyphs';
import { colour } from '@/theme';

interface Props {
  readonly glyphs: readonly Glyph[];
  /** The index of the glyph being sent. */
  readonly lit: number | null;
}

/** Plain stretches stay whole strings, so that a long text is a few nodes. */
function runsOf({ glyphs, lit }: Props): ReactNode[] {
  const runs: ReactNode[] = [];
  let plain = '';
  glyphs.forEach(({ kind, text }, index) => {
    if (index !== lit && kind !== 'unknown') {
      plain += text;
      return;
    }
    runs.push(
      plain,
      <Text key={index} style={index === lit ? styles.lit : styles.unknown}>
        {text}
      </Text>,
    );
    plain = '';
  });
  return [...runs, plain];
}

/** The text that written Morse stands for. */
export const Translation = memo(function Translation(
  props: Props,
): ReactElement {
  const { t } = useTranslation('playback');
  return (
    <View>
      <Label kind="caption" tint={colour.second}>
        {t('translation')}
      </Label>
      <ScrollView tabIndex={0} nestedScrollEnabled style={styles.window}>
        <Label testID="translation" kind="heading" selectable>
          {runsOf(props)}
        </Label>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  window: { maxHeight: 76 },
  lit: { color: colour.page, backgroundColor: colour.earned },
  unknown: { color: colour.page, backgroundColor: colour.wrong },
});
