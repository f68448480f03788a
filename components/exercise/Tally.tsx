import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { ProgressPill } from '@/components/common/ProgressPill';
import { Row, stretch } from '@/components/common/Row';
import { percentText } from '@/components/common/wording';
import { answerXp, scoreOf } from '@/core/course/scoring';
import type { Exercise } from '@/core/exercise/state';
import { colour } from '@/theme';

export const Tally = memo(function Tally({
  form,
  answers,
}: Pick<Exercise, 'form' | 'answers'>): ReactElement {
  const { t } = useTranslation('exercise');
  const { t: common } = useTranslation();
  // What a word pays depends on the length of those still to come.
  const words = form.unit === 'word';
  const earned = words
    ? scoreOf(answers).accuracy || 0
    : answerXp(answers, form.prompts);
  return (
    <Row>
      <Label
        testID="answered"
        kind="counter"
        centred
        tight
        style={styles.count}
      >
        {`${answers.length}/${form.prompts}`}
      </Label>
      <ProgressPill
        done={answers.length}
        total={form.prompts}
        label={t('progress')}
        style={stretch}
      />
      <Label
        kind="counter"
        tint={earned > 0 ? colour.earned : colour.quiet}
        centred
        tight
        style={styles.xp}
      >
        {words ? percentText(common, earned) : common('xp', { xp: earned })}
      </Label>
    </Row>
  );
});

const styles = StyleSheet.create({ count: { width: 60 }, xp: { width: 84 } });
