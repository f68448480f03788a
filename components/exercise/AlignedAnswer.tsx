import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { matches, type Column } from '@/core/exercise/alignment';
import { UNKNOWN_MARK, type Sendable } from '@/core/morse/signs';
import { colour, wash } from '@/theme';

/** A runaway answer is drawn only this far. */
const COLUMNS_DRAWN = 24;
const WIDEST_COLUMN = 46;
/** Blank, since any stroke would be taken for a dash. */
const GAP_MARK = '\u00a0';

/** Puts the target's spaces back between the columns, as nulls. */
function withSpaces(
  columns: readonly Column[],
  target: readonly Sendable[],
): (Column | null)[] {
  let place = 0;
  return columns.flatMap((column) => {
    if (!column.wanted) return [column];
    const afterSpace = target[place] === ' ';
    place += afterSpace ? 2 : 1;
    return afterSpace ? [null, column] : [column];
  });
}

/** In the width of one letter. A prosign takes more, and a space less. */
function widthOf(column: Column | null): number {
  if (!column) return 0.5;
  const longest = Math.max(
    column.wanted?.length ?? 1,
    column.given?.length ?? 1,
  );
  return Math.max(1, 0.65 * longest);
}

interface Props {
  readonly target: readonly Sendable[];
  readonly columns: readonly Column[];
  readonly width: number;
  readonly height: number;
}

/** The text, with the answer under it character by character. */
export function AlignedAnswer({
  target,
  columns,
  width,
  height,
}: Props): ReactElement {
  const drawn = withSpaces(columns, target).slice(0, COLUMNS_DRAWN);
  const units = drawn.reduce((sum, column) => sum + widthOf(column), 0);
  const unit = Math.min(WIDEST_COLUMN, width / units, height / 2.2);
  const letter = { fontSize: 0.85 * unit, lineHeight: 1.1 * unit };
  return (
    <View testID="aligned" style={styles.columns}>
      {drawn.map((column, index) => {
        const right = !column || matches(column);
        return (
          <View
            key={index}
            accessible={column !== null}
            style={[
              styles.column,
              !right && styles.wrong,
              { width: unit * widthOf(column) },
            ]}
          >
            {column && (
              <>
                <Label kind="letter" style={letter}>
                  {column.wanted ?? GAP_MARK}
                </Label>
                <Label
                  kind="letter"
                  tint={right ? colour.right : colour.wrong}
                  style={letter}
                >
                  {column.given === null
                    ? UNKNOWN_MARK
                    : (column.given ?? GAP_MARK)}
                </Label>
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { alignItems: 'center', borderRadius: 6 },
  wrong: { backgroundColor: wash(colour.wrong, 0.14) },
});
