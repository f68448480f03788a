import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Keyboard } from '@/components/course/Keyboard';
import { KeyCap } from '@/components/course/KeyCap';
import { FORMS, tokensOf, type Plan } from '@/core/course/plan';
import type { ExerciseEvent } from '@/core/exercise/state';
import { colour } from '@/theme';

interface Props {
  readonly plan: Plan;
  readonly send: (event: ExerciseEvent) => void;
}

/** It knows nothing of the prompt, so an answer never has to redraw it. */
export const AnswerPad = memo(function AnswerPad({
  plan,
  send,
}: Props): ReactElement {
  const { t } = useTranslation('exercise');
  const words = FORMS[plan.kind].unit === 'word';
  return (
    <Keyboard
      label={t('pad')}
      lit={tokensOf(plan)}
      onPress={(sign) => send({ type: 'type', sign })}
      left={
        words && (
          <KeyCap
            lit={false}
            aria-label={t('space')}
            onPress={() => send({ type: 'type', sign: ' ' })}
          >
            <View style={styles.spaceMark} />
          </KeyCap>
        )
      }
      right={
        words && (
          <KeyCap
            lit={false}
            aria-label={t('backspace')}
            onPress={() => send({ type: 'backspace' })}
          >
            <Icon name="backspace-outline" tint={colour.text} />
          </KeyCap>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  spaceMark: {
    width: 20,
    height: 7,
    marginTop: 6,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colour.text,
  },
});
