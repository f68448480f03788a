import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { stretch } from '@/components/common/Row';
import { percentText, whenText } from '@/components/common/wording';
import { passes } from '@/core/course/scoring';
import type { LessonSession } from '@/core/records/progress';
import { colour, space } from '@/theme';

function SessionRow({
  session,
}: {
  readonly session: LessonSession;
}): ReactElement {
  const { t } = useTranslation();
  const passed = passes(session.accuracy);
  const tint = passed ? colour.earned : colour.accent;
  return (
    <Card accessible testID="session" style={styles.row}>
      <Icon
        name={passed ? 'checkmark-circle' : 'refresh-circle'}
        tint={tint}
        size={32}
      />
      <View style={stretch}>
        <Label kind="counter">{t('level', { level: session.level })}</Label>
        <Label kind="detail" tint={colour.quiet}>
          {whenText(t, session.startedAt)}
        </Label>
      </View>
      <View style={styles.score}>
        <Label kind="heading" tint={tint} tight>
          {percentText(t, session.accuracy)}
        </Label>
        <Label kind="detail" tint={colour.second} tight>
          {t('xp', { xp: session.xp })}
        </Label>
      </View>
    </Card>
  );
}

export const RecentLessons = memo(function RecentLessons({
  sessions,
}: {
  readonly sessions: readonly LessonSession[];
}): ReactElement {
  const { t } = useTranslation('learn');
  if (sessions.length === 0) {
    return (
      <Card style={styles.empty}>
        <Icon name="headset-outline" tint={colour.accent} size={32} />
        <Label kind="counter" centred>
          {t('firstLesson')}
        </Label>
        <Label kind="detail" tint={colour.second} centred>
          {t('howItWorks')}
        </Label>
      </Card>
    );
  }
  return (
    <>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    gap: space.md,
  },
  score: { alignItems: 'flex-end' },
  empty: { alignItems: 'center' },
});
