import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { SpanBars } from '@/components/common/SpanBars';
import { useCompact } from '@/components/common/useCompact';
import { patternOf, type Token } from '@/core/morse/table';
import { endOf, lengthOf, patternSpans, type Span } from '@/core/morse/timing';
import { colour, space } from '@/theme';

/** The longest pattern of the course, that of zero, in dots. */
const TRACK_DOTS = 19;

/** A longer pause, as under the exit dialog, would squeeze the marks to nothing. */
const LONGEST_GAP_MS = 1500;

function closedUp(presses: readonly Span[]): Span[] {
  let cutMs = 0;
  return presses.map((press, index) => {
    const gapMs = index && press.startMs - endOf(presses[index - 1]);
    cutMs += Math.max(0, gapMs - LONGEST_GAP_MS);
    return { ...press, startMs: press.startMs - cutMs };
  });
}

interface Props {
  /** Null while the character is a secret. */
  readonly target: Token | null;
  readonly presses: readonly Span[];
  readonly dotMs: number;
  readonly tint: string;
}

/** The target above what was keyed, on one scale and from one left edge. */
export function PatternComparison({
  target,
  presses,
  dotMs,
  tint,
}: Props): ReactElement {
  const { t } = useTranslation('exercise');
  const dot = useCompact() ? 11 : 13;
  const track = TRACK_DOTS * dot;
  const keyed = closedUp(presses);
  const ideal = patternSpans(target ? patternOf(target) : '', dotMs);
  const dpPerMs =
    track / Math.max(TRACK_DOTS * dotMs, lengthOf(ideal), lengthOf(keyed));
  const rows = [
    ['target', ideal, colour.accent],
    ['you', keyed, tint],
  ] as const;
  return (
    <View aria-hidden style={styles.rows}>
      {rows.map(([name, spans, rowTint]) => (
        <Row key={name} style={spans.length === 0 && styles.empty}>
          <Label kind="caption" tint={colour.quiet} tight style={styles.name}>
            {t(name)}
          </Label>
          <View
            testID={`bars-${name}`}
            style={{ width: track, overflow: 'hidden' }}
          >
            <SpanBars
              spans={spans}
              dpPerMs={dpPerMs}
              thickness={dot}
              tint={rowTint}
            />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs, pointerEvents: 'none' },
  name: { width: 52, textAlign: 'right' },
  empty: { opacity: 0 },
});
