import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import type { Summary } from '@/core/backup/backup';
import { colour, space } from '@/theme';

const FIGURES = [
  'level',
  'totalXp',
  'sessions',
  'messages',
  'lastActiveDate',
] as const;

interface Props {
  readonly columns: readonly {
    readonly title: string;
    readonly summary: Summary;
  }[];
}

/** What backups hold, side by side. The last is the one on offer. */
export function SummaryTable({ columns }: Props): ReactElement {
  const { t } = useTranslation('settings');
  const cell = (text: string, index: number): ReactElement => (
    <Label
      key={index}
      kind="rowTitle"
      tight
      tint={index === columns.length - 1 ? colour.accent : colour.text}
      style={styles.cell}
    >
      {text}
    </Label>
  );
  return (
    <View>
      <Row aria-hidden style={styles.row}>
        <View style={styles.name} />
        {columns.map(({ title }) => title).map(cell)}
      </Row>
      {FIGURES.map((figure) => {
        const name = t(`summary.${figure}`);
        const values = columns.map(
          ({ summary }) =>
            summary[figure]?.toLocaleString() ?? t('summary.never'),
        );
        const spoken = columns.map(({ title }, i) => `${title}: ${values[i]}`);
        return (
          <Row
            key={figure}
            accessible
            role="group"
            aria-label={[name, ...spoken].join('. ')}
            style={styles.row}
          >
            <Label kind="detail" tight tint={colour.second} style={styles.name}>
              {name}
            </Label>
            {values.map(cell)}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colour.hairline,
  },
  name: { flex: 1 },
  cell: { flex: 1.1, textAlign: 'right' },
});
