import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { Tappable } from '@/components/common/Tappable';
import { MASTERY_LOOKS } from '@/components/course/looks';
import { charactersAt } from '@/core/course/curriculum';
import {
  MASTERIES,
  masteryOf,
  statsIn,
  type Mastery,
} from '@/core/course/mastery';
import type { CharStat } from '@/core/records/history';
import type { Token } from '@/core/morse/table';
import { colour, radius, size, space, wash } from '@/theme';

interface Props {
  readonly level: number;
  readonly stats: readonly CharStat[];
  readonly onHear: (char: Token) => void;
}

interface TileProps extends Pick<Props, 'onHear'> {
  readonly char: Token;
  readonly mastery: Mastery;
}

const Tile = memo(function Tile({
  char,
  mastery,
  onHear,
}: TileProps): ReactElement {
  const { t } = useTranslation(['learn', 'course']);
  const { tint, icon } = MASTERY_LOOKS[mastery];
  return (
    <Tappable
      aria-label={t('hearKnown', {
        char,
        mastery: t(`course:mastery.${mastery}`),
      })}
      onPress={() => onHear(char)}
      style={[
        styles.tile,
        { borderColor: tint, backgroundColor: wash(tint, 0.08) },
      ]}
    >
      <Label kind="title" tint={tint}>
        {char}
      </Label>
      <Icon name={icon} tint={tint} size={11} />
    </Tappable>
  );
});

/** The level's characters, tinted by how well each is read by ear. */
export const KnownCharacters = memo(function KnownCharacters({
  level,
  stats,
  onHear,
}: Props): ReactElement {
  const { t } = useTranslation(['learn', 'course']);
  const reading = statsIn(stats, 'read');
  return (
    <>
      <Row wraps>
        {charactersAt(level).map((char) => (
          <Tile
            key={char}
            char={char}
            mastery={masteryOf(reading.get(char))}
            onHear={onHear}
          />
        ))}
      </Row>
      <Row wraps aria-hidden style={styles.legend}>
        {MASTERIES.map((mastery) => (
          <View key={mastery} style={styles.entry}>
            <Icon
              name={MASTERY_LOOKS[mastery].icon}
              tint={MASTERY_LOOKS[mastery].tint}
              size={12}
            />
            <Label kind="caption" tint={colour.quiet}>
              {t(`course:mastery.${mastery}`)}
            </Label>
          </View>
        ))}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 53,
    minHeight: 56,
    borderRadius: radius.control,
    borderWidth: size.outline,
  },
  legend: { columnGap: space.md, marginLeft: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
