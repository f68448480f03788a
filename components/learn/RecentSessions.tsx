import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { stretch } from '@/components/common/Row';
import { percentText, whenText } from '@/components/common/wording';
import { exerciseName } from '@/components/course/courseText';
import { KIND_ICONS } from '@/components/course/looks';
import { passes } from '@/core/course/scoring';
import type { Session } from '@/core/records/history';
import { colour, space } from '@/theme';

const SessionRow = memo(function SessionRow({
  session,
}: {
  readonly session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const { t: course } = useTranslation('course');
  const passed = passes(session.accuracy);
  const tint = passed ? colour.earned : colour.accent;
  return (
    <Card accessible testID="session" style={styles.row}>
      <Icon name={KIND_ICONS[session.kind]} tint={tint} size={26} />
      <View style={stretch}>
        <Label kind="counter">{exerciseName(course, session)}</Label>
        <Label kind="detail" tint={colour.quiet}>
          {whenText(t, session.endedAt ?? session.startedAt)}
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
});

export const RecentSessions = memo(function RecentSessions({
  sessions,
}: {
  readonly sessions: readonly Session[];
}): ReactElement {
  const { t } = useTranslation('learn');
  if (sessions.length === 0) {
    return (
      <Card style={styles.empty}>
        <Icon name="headset-outline" tint={colour.accent} size={32} />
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
