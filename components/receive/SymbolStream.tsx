import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpanBars } from '@/components/common/SpanBars';
import { endOf, paceAt, patternSpans, type Span } from '@/core/morse/timing';
import type { CodeElement } from '@/core/morse/transcript';
import { colour } from '@/theme';

const DOT = 7;
/** Enough to fill a tablet's column. */
const SYMBOLS_SHOWN = 40;
/** Any speed will do, since only the proportions are drawn. */
const PACE = paceAt(20);

function spansOf(symbols: readonly CodeElement[]): Span[] {
  const spans: Span[] = [];
  let gapMs = 0;
  for (const symbol of symbols) {
    if (symbol === '/') gapMs = PACE.wordGapMs;
    else if (symbol === ' ') gapMs = Math.max(gapMs, PACE.letterGapMs);
    else {
      const last = spans.at(-1);
      const fromMs = last ? endOf(last) + gapMs : 0;
      spans.push(...patternSpans(symbol, PACE.dotMs, fromMs));
      gapMs = PACE.dotMs;
    }
  }
  return spans;
}

interface Props {
  readonly symbols: readonly CodeElement[];
}

/** The dots and dashes behind the text. The oldest run off to the left. */
export function SymbolStream({ symbols }: Props): ReactElement {
  return (
    <View testID="received-symbols" style={styles.window}>
      <SpanBars
        spans={spansOf(symbols.slice(-SYMBOLS_SHOWN))}
        dpPerMs={DOT / PACE.dotMs}
        thickness={DOT}
        tint={colour.earned}
      />
      <View style={styles.rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  rest: { flexGrow: 1 },
});
