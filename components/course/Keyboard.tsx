import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { spokenToken } from '@/components/common/wording';
import { signsOf } from '@/core/morse/signs';
import type { Token } from '@/core/morse/table';
import { colour } from '@/theme';

import { KeyCap } from './KeyCap';

const rowsOf = (...rows: string[]): Token[][] =>
  rows.map((row) => signsOf(row) as Token[]);

const SIGN_ROWS = rowsOf('()"@<KA><AS><SN><BK><SK><SOS>', ".,?/=+-:'!");
const MAIN_ROWS = rowsOf('1234567890', 'QWERTYUIOP', 'ASDFGHJKL', 'ZXCVBNM');
const COLUMNS = 10;

interface KeyProps {
  readonly token: Token;
  readonly lit: boolean;
  readonly picking: boolean;
  readonly onPress: (token: Token) => void;
}

const TokenKey = memo(function TokenKey({
  token,
  lit,
  picking,
  onPress,
}: KeyProps): ReactElement {
  const { t } = useTranslation();
  const prosign = token.length > 1;
  return (
    <KeyCap
      lit={lit}
      testID={`${picking ? 'pick' : 'answer'}-${token}`}
      aria-label={spokenToken(t, token)}
      role={picking ? 'checkbox' : 'button'}
      aria-checked={picking ? lit : undefined}
      disabled={!picking && !lit}
      onPress={() => onPress(token)}
    >
      <Label
        kind="heading"
        tint={lit ? colour.text : colour.quiet}
        tight
        allowFontScaling={!prosign}
        style={prosign && styles.prosign}
      >
        {prosign ? token.slice(1, -1) : token}
      </Label>
    </KeyCap>
  );
});

interface Props extends Pick<KeyProps, 'onPress'> {
  readonly label: string;
  readonly lit: readonly Token[];
  /** Every key toggles. Otherwise only the lit ones can be pressed. */
  readonly picking?: boolean;
  /** At the ends of the bottom row. */
  readonly left?: ReactNode;
  readonly right?: ReactNode;
}

/** Every character in its place. Punctuation adds rows above, so none moves. */
export function Keyboard({
  label,
  lit,
  picking = false,
  onPress,
  left,
  right,
}: Props): ReactElement {
  const signRows = SIGN_ROWS.findIndex(
    (row) => picking || row.some((token) => lit.includes(token)),
  );
  const rows = [
    ...(signRows < 0 ? [] : SIGN_ROWS.slice(signRows)),
    ...MAIN_ROWS,
  ];
  return (
    <View testID="keyboard" role="group" aria-label={label}>
      {rows.map((row) => {
        const last = row === rows.at(-1);
        const end = row.length < COLUMNS && [
          styles.row,
          { flex: (COLUMNS - row.length) / 2 },
        ];
        return (
          <View key={row[0]} style={styles.row}>
            {end && <View style={end}>{last && left}</View>}
            {row.map((token) => (
              <TokenKey
                key={token}
                token={token}
                lit={lit.includes(token)}
                picking={picking}
                onPress={onPress}
              />
            ))}
            {end && <View style={end}>{last && right}</View>}
          </View>
        );
      })}
    </View>
  );
}

/** Whether these characters need more than the four usual rows. */
export function needsSignRows(tokens: readonly Token[]): boolean {
  return SIGN_ROWS.flat().some((token) => tokens.includes(token));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  prosign: { fontSize: 10 },
});
