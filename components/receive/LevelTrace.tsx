import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useCompact } from '@/components/common/useCompact';
import {
  SILENCE_DB,
  TRACE_FRAMES,
  type TraceFrame,
} from '@/core/decoder/reading';
import { colour, DISABLED_OPACITY, radius, space, wash } from '@/theme';

import { shareOf, traceShapes } from './traceShapes';

const MARK_HEIGHT = 4;
const METER_WIDTH = 14;

/** Before any sound: no level, and the line where a quiet room would put it. */
const AT_REST: readonly TraceFrame[] = new Array(TRACE_FRAMES).fill({
  levelDb: SILENCE_DB,
  thresholdDb: -60,
  mark: false,
});

function Meter({ levelDb, thresholdDb }: TraceFrame): ReactElement {
  const { t } = useTranslation('receive');
  const level = Math.round(100 * shareOf(levelDb));
  const above = levelDb > thresholdDb;
  return (
    <View
      accessible
      role="meter"
      aria-label={t('meter')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={level}
      aria-valuetext={t(above ? 'aboveLine' : 'belowLine')}
    >
      <View style={styles.track}>
        <View
          style={{
            height: `${level}%`,
            backgroundColor: above ? colour.accent : colour.disabled,
          }}
        />
      </View>
      <View
        testID="threshold"
        style={[styles.line, { bottom: `${100 * shareOf(thresholdDb)}%` }]}
      />
    </View>
  );
}

interface Props {
  readonly trace: readonly TraceFrame[];
  /** The last trace stays after a stop, dimmed. */
  readonly live: boolean;
}

/** The last seconds of sound, scrolling into a meter on the same scale. */
export function LevelTrace({ trace, live }: Props): ReactElement {
  const [box, setBox] = useState<LayoutRectangle | null>(null);
  const height = useCompact() ? 36 : 60;
  const frames = trace.length > 0 ? trace : AT_REST;
  const newest = frames[frames.length - 1];
  const shapes = box && traceShapes(frames, box.width, box.height);
  return (
    <View style={[styles.row, { height }, !live && styles.dimmed]}>
      <View
        testID="trace"
        aria-hidden
        style={styles.plot}
        onLayout={(event) => setBox(event.nativeEvent.layout)}
      >
        {shapes && (
          <Svg width={box.width} height={box.height} style={styles.drawing}>
            <Path
              d={shapes.level}
              fill={wash(colour.accent, 0.16)}
              stroke={colour.accent}
              strokeWidth={1.5}
              strokeLinejoin="round"
            />
            <Path
              d={shapes.line}
              fill="none"
              stroke={colour.text}
              strokeWidth={1.5}
              strokeDasharray="5 5"
            />
            {shapes.marks.map((mark, index) => (
              <Rect
                key={index}
                {...mark}
                y={1}
                height={MARK_HEIGHT}
                rx={MARK_HEIGHT / 2}
                fill={colour.earned}
              />
            ))}
          </Svg>
        )}
      </View>
      <Meter {...newest} levelDb={live ? newest.levelDb : SILENCE_DB} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  dimmed: { opacity: DISABLED_OPACITY },
  plot: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: space.sm,
    backgroundColor: colour.control,
  },
  drawing: { position: 'absolute' },
  track: {
    flex: 1,
    width: METER_WIDTH,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colour.outline,
  },
  line: {
    position: 'absolute',
    left: -space.xs,
    right: -space.xs,
    height: 2,
    marginBottom: -1,
    backgroundColor: colour.text,
  },
});
