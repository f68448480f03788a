import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CharTile } from '@/components/common/CharTile';
import { CHARACTERS } from '@/core/morse/table';
import { colour, space } from '@/theme';

interface Props {
  readonly chosen: string | null;
  readonly onChoose: (char: string) => void;
}

export function CharGrid({ chosen, onChoose }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.grid}>
      {CHARACTERS.map((char) => (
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
