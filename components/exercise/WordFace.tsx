import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { PatternBars } from '@/components/common/SpanBars';
import type { Exercise } from '@/core/exercise/state';
import { withoutSpaces } from '@/core/exercise/verdict';
import { answerSigns } from '@/core/keying/keyedAnswer';
import type { KeyLimits } from '@/core/keying/limits';
import { textOf } from '@/core/morse/signs';
import { colour, size as sizes, space } from '@/theme';

import { AlignedAnswer } from './AlignedAnswer';
import { LINE_HEIGHT, type Room } from './Stage';
import { spelledOut } from './verdictText';

/** The width of a wide capital in heavy type, for its size. */
const LETTER_WIDTH = 0.95;

interface Props {
  readonly exercise: Exercise;
  readonly limits: KeyLimits;
  readonly room: Room;
  readonly signalIcon: IconName;
}

/** A word to copy or to send, the answer so far, and then the two aligned. */
export function WordFace({
  exercise,
  limits,
  room,
  signalIcon,
}: Props): ReactElement {
  const { t } = useTranslation('exercise');
  const { t: common } = useTranslation();
  const { form, prompt, keyed, typed, verdict, helped, cue } = exercise;
  if (verdict) {
    return (
      <AlignedAnswer
        {...room}
        target={prompt.target}
        columns={verdict.columns}
      />
    );
  }
  const sending = form.present === 'text';
  const given = sending ? withoutSpaces(answerSigns(keyed, limits)) : typed;
  const largest = Math.min(44, room.height / (sending ? 3.2 : 2.3));
  const fitted = (text: string): object => ({
    fontSize: Math.min(largest, room.width / LETTER_WIDTH / text.length),
    lineHeight: largest * LINE_HEIGHT,
    minHeight: largest * LINE_HEIGHT,
  });
  const [target, answer] = [textOf(prompt.target), textOf(given.slice(-20))];
  return (
    <>
      {sending ? (
        <>
          <Label testID="prompt-text" kind="letter" style={fitted(target)}>
            {target}
          </Label>
          <Row wraps style={styles.patterns}>
            {helped &&
              withoutSpaces(prompt.target).map((token, index) => (
                <PatternBars
                  key={index}
                  char={token}
                  dot={4}
                  tint={colour.accent}
                />
              ))}
          </Row>
        </>
      ) : (
        <Icon
          name={signalIcon}
          tint={cue ? colour.accent : colour.disabled}
          size={Math.min(72, 0.4 * room.height)}
        />
      )}
      <View
        accessible
        role="group"
        aria-label={t('typed', { text: spelledOut(t, common, given) })}
        style={styles.line}
      >
        <Label
          testID="typed"
          kind="letter"
          tint={colour.earned}
          style={fitted(answer)}
        >
          {answer}
        </Label>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  patterns: {
    minHeight: 24,
    justifyContent: 'center',
    alignContent: 'center',
    columnGap: space.md,
    rowGap: 6,
  },
  line: {
    minWidth: '60%',
    alignItems: 'center',
    borderBottomWidth: sizes.outline,
    borderColor: colour.outline,
  },
});
