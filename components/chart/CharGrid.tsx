import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CharTile } from '@/components/common/CharTile';
import { DIGITS, LETTERS, type Token } from '@/core/morse/table';
import { colour, space } from '@/theme';

interface Props {
  readonly chosen: Token | null;
  readonly onChoose: (char: Token) => void;
}

export function CharGrid({ chosen, onChoose }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      {[...LETTERS, ...DIGITS].map((char) => (
        <CharTile
          key={char}
          char={char}
          tint={char === chosen ? colour.accent : undefined}
          onPress={onChoose}
          style={styles.cell}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm - 2 },
  // Three or four to a row, either of which divides the 36 evenly.
  cell: { flexGrow: 1, flexBasis: '22%' },
});
