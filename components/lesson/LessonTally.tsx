import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Label } from '@/components/common/Label';
import { ProgressPill } from '@/components/common/ProgressPill';
import { Row, stretch } from '@/components/common/Row';
import type { Lesson } from '@/core/course/lesson';
import { answerXp } from '@/core/course/scoring';
import { colour } from '@/theme';

export function LessonTally({
  lesson,
}: {
  readonly lesson: Lesson;
}): ReactElement {
  const { t } = useTranslation(['lesson', 'common']);
  const [done, total] = [lesson.answers.length, lesson.prompts.length];
  const xp = answerXp(lesson.answers);
  return (
    <Row>
      <Label
        testID="answered"
        kind="counter"
        centred
        tight
        style={styles.count}
      >
        {`${done}/${total}`}
      </Label>
      <ProgressPill
        done={done}
        total={total}
        label={t('progress')}
        style={stretch}
      />
      <Label
        kind="counter"
        tint={xp > 0 ? colour.earned : colour.quiet}
        centred
        tight
        style={styles.xp}
      >
        {t('common:xp', { xp })}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({ count: { width: 60 }, xp: { width: 84 } });
