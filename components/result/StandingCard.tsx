import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { CharTile } from '@/components/common/CharTile';
import { Label } from '@/components/common/Label';
import { stretch } from '@/components/common/Row';
import { percentText } from '@/components/common/wording';
import { CourseClaim } from '@/components/course/CourseClaim';
import type { Course } from '@/core/course/course';
import { newestAt } from '@/core/course/curriculum';
import { leftToMaster } from '@/core/course/mastery';
import type { Outcome } from '@/core/course/outcome';
import { FORMS } from '@/core/course/plan';
import { PASS_ACCURACY } from '@/core/course/scoring';
import type { Token } from '@/core/morse/table';
import { colour, space } from '@/theme';

interface Props {
  readonly outcome: Outcome;
  readonly course: Course;
  readonly onHear: (char: Token) => void;
}

/** What the exercise did for the course. */
export function StandingCard({ outcome, course, onHear }: Props): ReactElement {
  const { t } = useTranslation('result');
  const { t: common } = useTranslation();
  const { standing, progress } = outcome;
  const nowReads =
    outcome.mastered.length > 0 &&
    FORMS[outcome.plan.kind].skill === 'read' &&
    leftToMaster(course.stats, 'read').length === 0;
  if (standing === 'allUnlocked' || nowReads)
    return <CourseClaim course={course} />;
  const char = newestAt(progress.level);
  const tint = standing === 'failed' ? undefined : colour.earned;
  return (
    <Card tint={tint} style={styles.card}>
      <View style={stretch}>
        <Label kind="heading" tint={tint}>
          {t(`standings.${standing}.title`)}
        </Label>
        <Label kind="detail" tint={colour.second}>
          {t(`standings.${standing}.body`, {
            level: progress.level,
            char,
            pass: percentText(common, PASS_ACCURACY),
          })}
        </Label>
      </View>
      {standing === 'unlocked' && (
        <CharTile char={char} tint={tint} onPress={onHear} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
});
