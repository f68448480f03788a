import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { within, type Range } from '@/core/records/range';
import { colour, size } from '@/theme';

import { Label } from './Label';
import { Row, stretch } from './Row';
import { SettingCard, type SettingText } from './SettingCard';

/** Screen readers' actions on a phone, and the arrow keys in a browser. */
const STEPS: Readonly<Record<string, number | undefined>> = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

interface Props extends SettingText {
  readonly range: Range;
  readonly value: number;
  readonly format: (value: number) => string;
  /** Called once, when the finger lifts. */
  readonly onCommit: (value: number) => void;
  /** Called at each step of a drag. */
  readonly onDrag?: (value: number) => void;
  /** On one row, with no card of its own. */
  readonly inline?: boolean;
}

export function SliderCard(props: Props): ReactElement {
  const { title, detail, range, value, format, onCommit, onDrag, inline } =
    props;
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = dragged ?? value;

  const commit = (next: number): void => {
    setDragged(null);
    onCommit(within(range, next));
  };
  const stepBy = (action: string): void => {
    const steps = STEPS[action];
    if (steps) commit(value + steps * range.step);
  };
  const keys = {
    onKeyDown: (event: KeyboardEvent): void => {
      if (STEPS[event.key]) event.preventDefault();
      stepBy(event.key);
    },
  };

  const figure = (
    <Label kind="counter" tint={colour.second}>
      {format(shown)}
    </Label>
  );
  // The library's slider gives no value and takes no keys in a browser.
  const slider = (
    <View
      accessible
      style={inline && stretch}
      // iOS gives no adjustable trait for `role="slider"`.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={Math.round((range.max - range.min) / range.step)}
      aria-valuenow={Math.round((shown - range.min) / range.step)}
      aria-valuetext={format(shown)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={(event) => stepBy(event.nativeEvent.actionName)}
      {...keys}
    >
      <View aria-hidden>
        <Slider
          style={{ height: size.touch }}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          value={shown}
          tapToSeek
          minimumTrackTintColor={colour.accent}
          maximumTrackTintColor={colour.outline}
          thumbTintColor={colour.accent}
          onValueChange={(next) => {
            setDragged(within(range, next));
            onDrag?.(within(range, next));
          }}
          onSlidingComplete={commit}
        />
      </View>
    </View>
  );
  return inline ? (
    <Row>
      <Label kind="rowTitle" tight>
        {title}
      </Label>
      {slider}
      <View style={{ minWidth: 24, alignItems: 'flex-end' }}>{figure}</View>
    </Row>
  ) : (
    <SettingCard title={title} detail={detail} aside={figure}>
      {slider}
    </SettingCard>
  );
}
