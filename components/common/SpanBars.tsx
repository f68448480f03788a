import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { patternOf, type Token } from '@/core/morse/table';
import { endOf, patternSpans, type Span } from '@/core/morse/timing';
import { radius } from '@/theme';

interface Props {
  readonly spans: readonly Span[];
  readonly dpPerMs: number;
  readonly thickness: number;
  readonly tint: string;
}

/** Tones as pills, at their true lengths and distances. */
export function SpanBars({
  spans,
  dpPerMs,
  thickness,
  tint,
}: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.row, { height: thickness }]}>
      {spans.map((span, index) => (
        <View
          key={index}
          style={{
            width: Math.max(2, span.durationMs * dpPerMs),
            marginLeft:
              index && (span.startMs - endOf(spans[index - 1])) * dpPerMs,
            borderRadius: radius.pill,
            backgroundColor: tint,
          }}
        />
      ))}
    </View>
  );
}

interface PatternProps {
  readonly char: Token;
  /** The size of a dot. */
  readonly dot: number;
  readonly tint: string;
}

/** A character's ideal pattern. */
export function PatternBars({ char, dot, tint }: PatternProps): ReactElement {
  const spans = patternSpans(patternOf(char), 1);
  return <SpanBars spans={spans} dpPerMs={dot} thickness={dot} tint={tint} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
