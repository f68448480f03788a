import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colour, radius, space } from '@/theme';

import { Label } from './Label';
import { Row } from './Row';
import { SettingCard, type SettingText } from './SettingCard';
import { Tappable } from './Tappable';

interface Props<Option> extends SettingText {
  readonly options: readonly Option[];
  readonly chosen: Option;
  readonly nameOf: (option: Option) => string;
  readonly onChoose: (option: Option) => void;
}

export function ChoiceCard<Option extends string>({
  options,
  chosen,
  nameOf,
  onChoose,
  ...text
}: Props<Option>): ReactElement {
  return (
    <SettingCard {...text}>
      <Row wraps role="radiogroup" aria-label={text.title}>
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === chosen}
            onPress={() => onChoose(option)}
            style={[styles.chip, option === chosen && styles.chosen]}
          >
            <Label
              kind="rowTitle"
              tint={option === chosen ? colour.accent : colour.second}
            >
              {nameOf(option)}
            </Label>
          </Tappable>
        ))}
      </Row>
    </SettingCard>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colour.outline,
    backgroundColor: colour.control,
  },
  chosen: { borderColor: colour.accent, backgroundColor: colour.accentWash },
});
