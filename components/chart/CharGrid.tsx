import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CharTile } from '@/components/common/CharTile';
import { Label } from '@/components/common/Label';
import { SectionTitle } from '@/components/common/SectionTitle';
import {
  DIGITS,
  LETTERS,
  PROSIGN_NAMES,
  prosignNamed,
  PUNCTUATION,
  type Token,
} from '@/core/morse/table';
import { colour, space } from '@/theme';

interface Props {
  readonly chosen: Token | null;
  readonly onChoose: (token: Token) => void;
  /** Off for the first frame, in which only letters and digits are in sight. */
  readonly whole: boolean;
}

export function CharGrid({ chosen, onChoose, whole }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const tintOf = (token: Token): string | undefined =>
    token === chosen ? colour.accent : undefined;
  const grid = (tokens: readonly Token[]): ReactElement => (
    <View style={styles.grid}>
      {tokens.map((token) => (
        <CharTile
          key={token}
          char={token}
          tint={tintOf(token)}
          onPress={onChoose}
          style={styles.cell}
        />
      ))}
    </View>
  );
  return (
    <ScrollView contentContainerStyle={styles.sections}>
      {grid([...LETTERS, ...DIGITS])}
      {whole && (
        <>
          <SectionTitle title={t('punctuation')} />
          {grid(PUNCTUATION)}
          <SectionTitle title={t('prosigns')} />
          <Label kind="detail" tint={colour.second}>
            {t('aboutProsigns')}
          </Label>
          <View style={styles.grid}>
            {PROSIGN_NAMES.map((name) => (
              <CharTile
                key={name}
                char={prosignNamed(name)}
                name={name}
                note={t(`meanings.${name}`)}
                tint={tintOf(prosignNamed(name))}
                onPress={onChoose}
                style={styles.wide}
              />
            ))}
          </View>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm - 2 },
  // Three or four to a row, either of which divides the 36 evenly.
  cell: { flexGrow: 1, flexBasis: '22%' },
  wide: { flexGrow: 1, flexBasis: '40%' },
});
