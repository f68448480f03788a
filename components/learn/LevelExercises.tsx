import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Label } from '@/components/common/Label';
import { Row } from '@/components/common/Row';
import { exerciseName, suggestionReason } from '@/components/course/courseText';
import { KIND_ICONS } from '@/components/course/looks';
import { Medal } from '@/components/course/Medal';
import { bestAt, type Course } from '@/core/course/course';
import type { Plan } from '@/core/course/plan';
import type { Suggestion } from '@/core/course/suggestion';
import { colour, space } from '@/theme';

const BESIDE_THE_LESSON = [
  ['listen', 'start-listen'],
  ['send', 'start-send'],
  ['copyWords', 'start-words'],
  ['sendWords', 'start-send-words'],
] as const;

interface Props {
  readonly course: Course;
  readonly suggestion: Suggestion;
  readonly onStart: (plan: Plan) => void;
}

/** The suggested step with its reason, then the current level's exercises. */
export function LevelExercises({
  course,
  suggestion,
  onStart,
}: Props): ReactElement {
  const { t } = useTranslation('course');
  const { t: learn } = useTranslation('learn');
  const { t: common } = useTranslation();
  const { level } = course.progress;
  const { plan } = suggestion;
  const lessonNext = plan.kind === 'lesson';
  const lesson = (
    <Button
      icon="play"
      look={lessonNext ? 'primary' : 'secondary'}
      label={learn('start')}
      onPress={() => onStart({ kind: 'lesson', level })}
    />
  );
  return (
    <>
      <Card testID="suggestion" style={styles.card}>
        <View>
          <Label
            kind="caption"
            tint={colour.earned}
            centred
            style={styles.capitals}
          >
            {t('suggested')}
          </Label>
          <Label kind="detail" centred>
            {course.sessions.length === 0 && lessonNext
              ? learn('firstLesson')
              : suggestionReason(t, common, suggestion)}
          </Label>
        </View>
        {lessonNext ? (
          lesson
        ) : (
          <Button
            icon={KIND_ICONS[plan.kind]}
            label={exerciseName(t, plan)}
            onPress={() => onStart(plan)}
          />
        )}
      </Card>
      {!lessonNext && lesson}
      <Row style={styles.medals}>
        {BESIDE_THE_LESSON.map(([kind, testID]) => (
          <Medal
            key={kind}
            testID={testID}
            plan={{ kind, level }}
            best={bestAt(course, level, kind)}
            onStart={onStart}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  capitals: { textTransform: 'uppercase', marginBottom: 2 },
  medals: { justifyContent: 'space-evenly' },
});
