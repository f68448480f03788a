import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Row, stretch } from '@/components/common/Row';
import type { Course } from '@/core/course/course';
import { leftToMaster } from '@/core/course/mastery';
import { allUnlocked } from '@/core/course/suggestion';
import { colour, space } from '@/theme';

/** The end of the course: reading Morse, or what is still in its way. */
export function CourseClaim({
  course,
}: {
  readonly course: Course;
}): ReactElement | null {
  const { t } = useTranslation('course');
  const left = leftToMaster(course.stats, 'read');
  const reads = left.length === 0;
  if (!reads && !allUnlocked(course)) return null;
  const claim = reads ? 'reads' : 'unlocked';
  const tint = reads ? colour.earned : colour.accent;
  return (
    <Card accessible tint={tint}>
      <Row style={{ gap: space.md }}>
        <Icon name={reads ? 'trophy' : 'lock-open'} tint={tint} size={32} />
        <View style={stretch}>
          <Label kind="heading" tint={tint}>
            {t(`claims.${claim}.title`)}
          </Label>
          <Label kind="detail" tint={colour.second}>
            {t(`claims.${claim}.body`, { left: left.join(' ') })}
          </Label>
        </View>
      </Row>
    </Card>
  );
}
