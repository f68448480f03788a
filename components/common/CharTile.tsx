import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ProsignName, Token } from '@/core/morse/table';
import { colour, radius, space, wash } from '@/theme';

import { Label } from './Label';
import { PatternBars } from './SpanBars';
import { Tappable } from './Tappable';
import { spokenPattern, spokenToken } from './wording';

interface Props {
  readonly char: Token;
  /** Shown in place of the token, for a prosign that shares its pattern. */
  readonly name?: Token | ProsignName;
  readonly onPress: (char: Token) => void;
  readonly tint?: string;
  readonly note?: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** A character over its pattern. A tap plays it. */
export const CharTile = memo(function CharTile({
  char,
  name = char,
  onPress,
  tint,
  note,
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const spoken = [
    t('hear', { char: spokenToken(t, name) }),
    spokenPattern(t, char),
    note,
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPress(char)}
      style={[
        styles.tile,
        tint ? { borderColor: tint, backgroundColor: wash(tint, 0.08) } : null,
        style,
      ]}
    >
      <Label kind="title" tint={tint}>
        {name}
      </Label>
      <PatternBars char={char} dot={3.6} tint={tint ?? colour.accent} />
      {note && (
        <Label kind="caption" tint={colour.second} centred tight>
          {note}
        </Label>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  tile: {
    minWidth: 84,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colour.outline,
    backgroundColor: colour.card,
  },
});
